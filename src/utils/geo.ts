import type { Coordinate } from '@/types/coordinate';
import { clampValue } from './math';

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

/** Moves `origin` in the plane that touches the Earth there. */
export function offsetCoordinate(origin: Coordinate, eastM: number, northM: number): Coordinate {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    lat: clampValue(origin.lat + northM / METERS_PER_DEGREE, -90, 90),
    lon: wrapLongitude(origin.lon + eastM / metersPerLonDegree),
  };
}
