import { mapInBatches } from '@/utils/batches';
import { ensureSorted } from '@/utils/ensureSorted';
import type { Task } from '@/utils/task';
import { comparePointTimes, type RoutePoint } from '@/workout/model/route';
import { ISO_BATCH_SIZE, toIsoTime, toLengthInput } from './conversions';
import type { LocationInput, LocationResult } from './library';

export function normalizePoint(point: RoutePoint): RoutePoint {
  if (point.speed === undefined && point.course === undefined) return point;
  const { speed, course, ...storedFields } = point;
  return storedFields;
}

function buildLocationInput(point: RoutePoint): LocationInput {
  return {
    time: toIsoTime(point.timeMs),
    latitude: point.lat,
    longitude: point.lon,
    altitude: toLengthInput(point.altM),
    horizontalAccuracy: toLengthInput(point.hAcc),
    verticalAccuracy: toLengthInput(point.vAcc ?? null),
  };
}

export function buildLocationInputs(route: readonly RoutePoint[]): Task<LocationInput[]> {
  return mapInBatches(route, buildLocationInput, ISO_BATCH_SIZE);
}

function parseLocation(location: LocationResult): RoutePoint {
  const point: RoutePoint = {
    lat: location.latitude,
    lon: location.longitude,
    timeMs: Date.parse(location.time),
    altM: location.altitude?.inMeters ?? null,
    hAcc: location.horizontalAccuracy?.inMeters ?? null,
  };
  if (location.verticalAccuracy) point.vAcc = location.verticalAccuracy.inMeters;
  return point;
}

/** Health Connect does not order `locations`. */
export function* parseRoute(locations: readonly LocationResult[]): Task<RoutePoint[]> {
  const points = yield* mapInBatches(locations, parseLocation, ISO_BATCH_SIZE);
  yield* ensureSorted(points, comparePointTimes);
  return points;
}
