import type { RoutePoint } from '@/types/route';
import type { TimeRange, YieldControl } from '@/types/time';
import { filterInBatches, mapInBatches } from '@/utils/batches';
import { toIsoTime, toLengthInput } from './conversions';
import { ensureSorted } from './ensureSorted';
import type { LocationInput, LocationResult } from './library';

export function buildLocationInput(point: RoutePoint): LocationInput {
  return {
    time: toIsoTime(point.timeMs),
    latitude: point.lat,
    longitude: point.lon,
    altitude: toLengthInput(point.altM),
    horizontalAccuracy: toLengthInput(point.hAcc),
  };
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
  const points = await mapInBatches(locations, parseLocation, yieldControl);
  await ensureSorted(points, (first, second) => first.timeMs - second.timeMs, yieldControl);
  const isInside = ({ timeMs }: RoutePoint): boolean => timeMs >= startMs && timeMs <= endMs;
  return filterInBatches(points, isInside, yieldControl);
}
