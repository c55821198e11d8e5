import type { Coordinate } from '@/types/coordinate';
import type { TimeRange } from '@/types/time';
import type { RoutePoint } from '../model/route';
import type { PathPoint } from './path';
import { getCoordinateAtTime } from './routePosition';

/** The positions at which a section joins the rest of the route. Null where the route ends in it. */
export interface SectionAnchors {
  start: Coordinate | null;
  end: Coordinate | null;
}

/** `route` must not be empty. */
export function getSectionAnchors(
  route: readonly RoutePoint[],
  { startMs, endMs }: TimeRange,
): SectionAnchors {
  return {
    start: route[0].timeMs < startMs ? getCoordinateAtTime(route, startMs) : null,
    end: route[route.length - 1].timeMs > endMs ? getCoordinateAtTime(route, endMs) : null,
  };
}

/** Returns the whole line of a section, from one anchor through `waypoints` to the other. */
export function joinAnchors(
  { start, end }: SectionAnchors,
  waypoints: readonly PathPoint[],
): PathPoint[] {
  return (start ? [start] : []).concat(waypoints, end ?? []);
}
