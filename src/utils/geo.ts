import type { Coordinate, RoutePoint } from '@/types/route';
import type { TimeRange, YieldControl } from '@/types/time';
import { mapInBatches } from './batches';
import { getPausedMs } from './timeline';

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
/** The length of one degree of latitude. */
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the haversine distance. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosines * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine < 1 ? haversine : 1));
}

/** Wraps `degrees` into the range from -180 to 180. */
export function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** Returns the distance from the start at each point. A step across a pause adds none. */
export function computeCumulativeDistances(
  route: readonly RoutePoint[],
  pauses: readonly TimeRange[],
  yieldControl: YieldControl,
): Promise<number[]> {
  let distanceM = 0;
  const addStep = (point: RoutePoint, index: number): number => {
    if (index === 0) return 0;
    const previous = route[index - 1];
    const isPaused = getPausedMs(previous.timeMs, point.timeMs, pauses) > 0;
    if (!isPaused) distanceM += getDistanceM(previous, point);
    return distanceM;
  };
  return mapInBatches(route, addStep, yieldControl);
}
