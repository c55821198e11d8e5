import type { Coordinate } from '@/types/coordinate';
import type { RouteLines } from '@/types/routeMap';
import { getDistanceM } from '@/utils/geo';
import type { Task } from '@/utils/task';
import type { RoutePoint } from '../model/route';
import type { WorkoutContent } from '../model/workout';
import { clipLinesOutsideCircle } from './clipLines';
import { findPointsAfterJumps } from './findPointsAfterJumps';
import { buildRouteLines } from './routeLines';

/** 200 m, plus a margin for the error of the plane projection. */
const HIDDEN_RADIUS_M = 205;
/** A visible part that stays within this distance of its first point gives `shapeOnly`. */
const MIN_VISIBLE_EXTENT_M = 200;

/** A route as the card and the PDF draw it. */
export interface SharedRoute {
  /**
   * - `complete`: the whole route, with its ends marked.
   * - `endsHidden`: nothing near the start or the end.
   * - `shapeOnly`: the whole route, without map tiles or markers that would locate it.
   */
  kind: 'complete' | 'endsHidden' | 'shapeOnly';
  lines: RouteLines;
  /** Tells whether a marker may be drawn at `coordinate`. */
  canMark: (coordinate: Coordinate) => boolean;
}

/** The drawn ends differ from the recorded ones when the route starts or ends inside a pause. */
function* listEnds(route: readonly RoutePoint[], lines: RouteLines): Task<Coordinate[]> {
  const ends = [
    route.at(0),
    route.at(-1),
    lines.at(0)?.at(0),
    lines.at(-1)?.at(-1),
    ...(yield* findPointsAfterJumps(route, HIDDEN_RADIUS_M)),
    ...(yield* findPointsAfterJumps([...route].reverse(), HIDDEN_RADIUS_M)),
  ];
  return [...new Set(ends)].filter((end) => end !== undefined);
}

function hasMinimumExtent(lines: RouteLines): boolean {
  const isDistant = (coordinate: Coordinate): boolean =>
    getDistanceM(lines[0][0], coordinate) >= MIN_VISIBLE_EXTENT_M;
  return lines.some((line) => line.some(isDistant));
}

/** Returns null for a workout with no line to draw. */
export function* buildSharedRoute(
  { route, pauses }: Pick<WorkoutContent, 'route' | 'pauses'>,
  { areEndsHidden }: { areEndsHidden: boolean },
): Task<SharedRoute | null> {
  const lines: RouteLines = yield* buildRouteLines(route, pauses);
  if (!lines.some((line) => line.length > 1)) return null;
  if (!areEndsHidden) return { kind: 'complete', lines, canMark: () => true };

  // Simplifying after the clip could cut a corner back into a hidden circle.
  const ends = yield* listEnds(route, lines);
  let visibleLines = lines;
  for (const end of ends) {
    visibleLines = yield* clipLinesOutsideCircle(visibleLines, end, HIDDEN_RADIUS_M);
  }
  if (!hasMinimumExtent(visibleLines)) return { kind: 'shapeOnly', lines, canMark: () => false };
  return {
    kind: 'endsHidden',
    lines: visibleLines,
    canMark: (coordinate) => ends.every((end) => getDistanceM(end, coordinate) > HIDDEN_RADIUS_M),
  };
}
