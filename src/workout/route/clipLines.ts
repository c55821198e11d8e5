import type { Coordinate } from '@/types/coordinate';
import type { RouteLines } from '@/types/routeMap';
import { forEachInBatches } from '@/utils/batches';
import { createPlaneProjector, type PlanePoint } from '@/utils/mapProjection';
import type { Task } from '@/utils/task';
import { interpolateCoordinate } from './routePosition';

/** The fractions of a step at which it enters and exits a circle. They can lie beyond 0 and 1. */
interface Crossing {
  entry: number;
  exit: number;
}

/** Returns null if the step stays outside the circle of `radius` around the origin. */
function findCrossing(from: PlanePoint, to: PlanePoint, radius: number): Crossing | null {
  const [stepX, stepY] = [to.x - from.x, to.y - from.y];
  const length = Math.hypot(stepX, stepY);
  if (length === 0) return Math.hypot(from.x, from.y) < radius ? { entry: 0, exit: 1 } : null;

  const nearestFraction = -(from.x * stepX + from.y * stepY) / length ** 2;
  const nearestDistance = Math.abs(from.x * stepY - from.y * stepX) / length;
  if (nearestDistance >= radius) return null;
  const halfChordFraction = Math.sqrt(radius ** 2 - nearestDistance ** 2) / length;
  const [entry, exit] = [nearestFraction - halfChordFraction, nearestFraction + halfChordFraction];
  return entry < 1 && exit > 0 ? { entry, exit } : null;
}

/** Returns the pieces of `lines` that lie at least `radiusM` from `center`. */
export function* clipLinesOutsideCircle(
  lines: RouteLines,
  center: Coordinate,
  radiusM: number,
): Task<RouteLines> {
  const projectToPlane = createPlaneProjector(center);
  const pieces: Coordinate[][] = [];
  for (const line of lines) {
    const addStep = (to: Coordinate, index: number): void => {
      const from = line[index];
      const piece = pieces[pieces.length - 1];
      const crossing = findCrossing(projectToPlane(from), projectToPlane(to), radiusM);
      if (!crossing) {
        piece.push(to);
        return;
      }
      if (crossing.entry > 0) piece.push(interpolateCoordinate(from, to, crossing.entry));
      pieces.push(crossing.exit < 1 ? [interpolateCoordinate(from, to, crossing.exit), to] : []);
    };
    pieces.push([line[0]]);
    yield* forEachInBatches(line.slice(1), addStep);
  }
  // The first point of a line that starts inside the circle is alone in its piece.
  return pieces.filter((piece) => piece.length > 1);
}
