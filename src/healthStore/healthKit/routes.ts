import type { LocationForSaving, WorkoutRouteLocation } from '@kingstinct/react-native-healthkit';
import type { YieldControl } from '@/types/time';
import { forEachInBatches, mapInBatches } from '@/utils/batches';
import { chunkItems } from '@/utils/collections';
import { ensureSorted } from '@/utils/ensureSorted';
import { runTask } from '@/utils/task';
import { comparePointTimes, type RoutePoint } from '@/workout/model/route';
import type { WorkoutProxy } from './nativeTypes';

/**
 * The wrapper converts the points of one call on the JavaScript thread and saves them as one
 * route. Other apps may read only a workout's first route, so 13 hours at 1 Hz stay in one.
 */
const POINTS_PER_ROUTE = 50_000;

/** Core Location's mark for an invalid accuracy, course or speed. */
const INVALID_MEASUREMENT = -1;

/**
 * A valid location needs an accuracy. This value stands for an unknown one and reads back as
 * null. It is exact in single precision too.
 */
const NOMINAL_ACCURACY_M = 4.9375;

function isKnownAccuracy(accuracyM: number): boolean {
  return accuracyM > 0 && accuracyM !== NOMINAL_ACCURACY_M;
}

/** An accuracy of 0 would mark an altitude as invalid, and reads back as unknown. */
export function normalizePoint(point: RoutePoint): RoutePoint {
  const isVerticalStored = point.vAcc === undefined || (point.altM !== null && point.vAcc > 0);
  if (isVerticalStored) return point.hAcc === 0 ? { ...point, hAcc: null } : point;
  const { vAcc, ...otherFields } = point;
  return normalizePoint(otherFields);
}

function buildLocationInput(point: RoutePoint): LocationForSaving {
  const { lat, lon, timeMs, altM, hAcc, vAcc = NOMINAL_ACCURACY_M } = point;
  return {
    latitude: lat,
    longitude: lon,
    date: new Date(timeMs),
    altitude: altM ?? 0,
    horizontalAccuracy: hAcc ?? NOMINAL_ACCURACY_M,
    verticalAccuracy: altM === null ? INVALID_MEASUREMENT : vAcc,
    course: point.course ?? INVALID_MEASUREMENT,
    speed: point.speed ?? INVALID_MEASUREMENT,
  };
}

function parseLocation(location: WorkoutRouteLocation): RoutePoint {
  const { altitude, horizontalAccuracy, verticalAccuracy, speed, course } = location;
  // An importer that knows no accuracy can write 0 beside a real altitude.
  const hasAltitude = verticalAccuracy > 0 || (verticalAccuracy === 0 && altitude !== 0);
  const point: RoutePoint = {
    lat: location.latitude,
    lon: location.longitude,
    timeMs: location.date.getTime(),
    altM: hasAltitude ? altitude : null,
    hAcc: isKnownAccuracy(horizontalAccuracy) ? horizontalAccuracy : null,
  };
  if (isKnownAccuracy(verticalAccuracy)) point.vAcc = verticalAccuracy;
  if (speed >= 0) point.speed = speed;
  if (course >= 0) point.course = course;
  return point;
}

function isValidLocation(location: WorkoutRouteLocation): boolean {
  return location.horizontalAccuracy >= 0;
}

/** Returns the points of all routes of a workout, sorted by time. */
async function readPoints(proxy: WorkoutProxy, yieldControl: YieldControl): Promise<RoutePoint[]> {
  const routes = (await proxy.getWorkoutRoutes())
    .map((route) => route.locations)
    .filter((locations) => locations.length > 0)
    .sort((first, second) => first[0].date.getTime() - second[0].date.getTime());

  const points: RoutePoint[] = [];
  for (const locations of routes) {
    // When every location is marked invalid, the source app did not know the accuracy.
    const reportsValidity = locations.some(isValidLocation);
    const addPoint = (location: WorkoutRouteLocation): void => {
      if (reportsValidity && !isValidLocation(location)) return;
      points.push(parseLocation(location));
    };
    await runTask(forEachInBatches(locations, addPoint), yieldControl);
  }
  await runTask(ensureSorted(points, comparePointTimes), yieldControl);
  return points;
}

export async function readRoute(
  proxy: WorkoutProxy,
  yieldControl: YieldControl,
): Promise<RoutePoint[]> {
  const points = await readPoints(proxy, yieldControl);
  const route: RoutePoint[] = [];
  const addPoint = (point: RoutePoint): void => {
    const { lat, lon, timeMs } = point;
    const previous = route.at(-1);
    const isRepeat = previous?.timeMs === timeMs && previous.lat === lat && previous.lon === lon;
    if (!isRepeat) route.push(point);
  };
  await runTask(forEachInBatches(points, addPoint), yieldControl);
  return route;
}

export async function saveRoute(
  proxy: WorkoutProxy,
  route: readonly RoutePoint[],
  yieldControl: YieldControl,
): Promise<void> {
  for (const points of chunkItems(route, POINTS_PER_ROUTE)) {
    await proxy.saveWorkoutRoute(
      await runTask(mapInBatches(points, buildLocationInput), yieldControl),
    );
  }
}
