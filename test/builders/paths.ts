import type { Coordinate } from '@/types/coordinate';
import { createPlaneProjector } from '@/utils/mapProjection';
import { completeTask } from '@/utils/task';
import type { RoutePoint } from '@/workout/model/route';
import { getPathPosition, measurePath } from '@/workout/route/path';
import { buildRouteThrough } from './exports';
import { buildPoint } from './workouts';

/** Meters from the origin of `buildPoint`. */
type Corner = readonly [eastM: number, northM: number];

export function buildPath(...corners: Corner[]): Coordinate[] {
  return buildRouteThrough(corners).map(({ lat, lon }) => ({ lat, lon }));
}

/** The inverse of `buildPath`, in whole meters. */
export function getCorner(coordinate: Coordinate): Corner {
  const { x, y } = createPlaneProjector(buildPoint(0, 0))(coordinate);
  return [Math.round(x) || 0, Math.round(-y) || 0];
}

/** Returns a route through `corners` at `speed`, with one point a second. */
export function buildPacedRoute(corners: Corner[], speed = 4): RoutePoint[] {
  const path = completeTask(measurePath(buildPath(...corners)));
  return Array.from({ length: Math.round(path.lengthM / speed) + 1 }, (_, offsetSec) => ({
    ...buildPoint(offsetSec, 0),
    ...getPathPosition(path, offsetSec * speed),
  }));
}
