import simplify from 'simplify-js';
import type { TimeRange } from '@/types/time';
import { filterInBatches, forEachBatch } from '@/utils/batches';
import { createPlaneProjector, getPlaneBounds } from '@/utils/mapProjection';
import type { Task } from '@/utils/task';
import type { RoutePoint } from '../model/route';
import { splitRouteAtPauses } from './routeSegments';

/** A drawn line deviates from the route by at most this fraction of the route's extent. */
const DRAWING_TOLERANCE_RATIO = 1 / 1500;
const EXTENT_SAMPLE_COUNT = 500;
/** Simplifying a zigzag takes quadratic time, so its batches are smaller than usual. */
const SIMPLIFY_BATCH_SIZE = 200;

/** Returns the points that keep the shape within `toleranceM`, always with the first and last. */
export function* simplifyLine(line: readonly RoutePoint[], toleranceM: number): Task<RoutePoint[]> {
  const simplifiedLine: RoutePoint[] = [];
  const simplifyBatch = (startIndex: number, endIndex: number): void => {
    const projectToPlane = createPlaneProjector(line[startIndex]);
    const vertices = line.slice(startIndex, endIndex).map((point) => {
      const { x, y } = projectToPlane(point);
      return { x, y, point };
    });
    // simplify-js returns a subset of the objects that it was given.
    const keptVertices = simplify(vertices, toleranceM) as typeof vertices;
    for (const { point } of keptVertices) simplifiedLine.push(point);
  };
  yield* forEachBatch(line.length, simplifyBatch, SIMPLIFY_BATCH_SIZE);
  return simplifiedLine;
}

/** Returns `route` simplified for drawing, with one line per stretch between pauses. */
export function* buildRouteLines(
  route: readonly RoutePoint[],
  pauses: readonly TimeRange[],
): Task<RoutePoint[][]> {
  if (route.length === 0) return [];
  const stride = Math.ceil(route.length / EXTENT_SAMPLE_COUNT);
  const sample = yield* filterInBatches(route, (_, index) => index % stride === 0);
  const { width, height } = getPlaneBounds(sample.map(createPlaneProjector(route[0])));
  const toleranceM = Math.max(width, height) * DRAWING_TOLERANCE_RATIO;

  const lines: RoutePoint[][] = [];
  for (const segment of splitRouteAtPauses(route, pauses)) {
    lines.push(yield* simplifyLine(segment, toleranceM));
  }
  return lines;
}
