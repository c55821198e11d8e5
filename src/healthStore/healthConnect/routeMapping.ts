import type { TimeRange, YieldControl } from '@/types/time';
import { filterInBatches, forEachBatch } from '@/utils/batches';
import { ensureSorted } from '@/utils/ensureSorted';
import type { RoutePoint } from '@/workout/model/route';
import { ISO_BATCH_SIZE, toIsoTime, toLengthInput } from './conversions';
import type { LocationInput, LocationResult } from './library';

async function convertPoints<Point, Result>(
  points: readonly Point[],
  convertPoint: (point: Point) => Result,
  yieldControl: YieldControl,
): Promise<Result[]> {
  const results: Result[] = [];
  const convertBatch = (startIndex: number, endIndex: number): void => {
    results.push(...points.slice(startIndex, endIndex).map(convertPoint));
  };
  await forEachBatch(points.length, convertBatch, yieldControl, ISO_BATCH_SIZE);
  return results;
}

function buildLocationInput(point: RoutePoint): LocationInput {
  return {
    time: toIsoTime(point.timeMs),
    latitude: point.lat,
    longitude: point.lon,
    altitude: toLengthInput(point.altM),
    horizontalAccuracy: toLengthInput(point.hAcc),
  };
}

export function buildLocationInputs(
  route: readonly RoutePoint[],
  yieldControl: YieldControl,
): Promise<LocationInput[]> {
  return convertPoints(route, buildLocationInput, yieldControl);
}

function parseLocation(location: LocationResult): RoutePoint {
  return {
    lat: location.latitude,
    lon: location.longitude,
    timeMs: Date.parse(location.time),
    altM: location.altitude?.inMeters ?? null,
    hAcc: location.horizontalAccuracy?.inMeters ?? null,
  };
}

/** Returns the points inside the workout, sorted. Health Connect does not order `locations`. */
export async function parseRoute(
  locations: readonly LocationResult[],
  { startMs, endMs }: TimeRange,
  yieldControl: YieldControl,
): Promise<RoutePoint[]> {
  const points = await convertPoints(locations, parseLocation, yieldControl);
  await ensureSorted(points, (first, second) => first.timeMs - second.timeMs, yieldControl);
  const isInside = ({ timeMs }: RoutePoint): boolean => timeMs >= startMs && timeMs <= endMs;
  return filterInBatches(points, isInside, yieldControl);
}
