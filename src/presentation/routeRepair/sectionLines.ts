import type { Coordinate } from '@/types/coordinate';
import type { RouteLines } from '@/types/routeMap';
import type { TimeRange } from '@/types/time';
import { mapInBatches } from '@/utils/batches';
import { offsetCoordinate } from '@/utils/geo';
import type { Task } from '@/utils/task';
import { clipRange, getOverlapMs, mergeRanges, subtractRanges } from '@/utils/timeRanges';
import type { RoutePoint } from '@/workout/model/route';
import type { WorkoutContent } from '@/workout/model/workout';
import type { PathPoint } from '@/workout/route/path';
import { buildRouteLines } from '@/workout/route/routeLines';
import {
  sliceLines,
  getPositionAtTime,
  getRouteRange,
  sliceRoute,
} from '@/workout/route/routeSlices';

/** A map shows at least this much around each end of a section. */
const MIN_MARGIN_M = 60;
/** With a free end, it shows where the athlete can have been at this many meters per second. */
const FREE_END_SPEED = 2;

export interface SectionLines {
  /** The route outside the section. */
  keptLines: RouteLines;
  /** The section as it was recorded. */
  recordedLines: RouteLines;
  /** What a map that shows the section fits. */
  fittedLines: RouteLines;
}

/** Returns `points` simplified for drawing, as one line. */
export function* buildPathLines(points: readonly PathPoint[]): Task<RouteLines> {
  const route = yield* mapInBatches(points, ({ lat, lon }) => ({
    lat,
    lon,
    timeMs: 0,
    altM: null,
    hAcc: null,
  }));
  return yield* buildRouteLines(route, []);
}

/** Returns two opposite corners of the square that reaches `radiusM` from `center`. */
function getSquareCorners(center: Coordinate, radiusM: number): Coordinate[] {
  return [-radiusM, radiusM].map((offsetM) => offsetCoordinate(center, offsetM, offsetM));
}

/** `lines`, the whole route, are too coarse for a map of `range`, so those near it are built again. */
export function* buildSectionLines(
  { route, pauses }: WorkoutContent,
  lines: readonly RoutePoint[][],
  range: TimeRange,
): Task<SectionLines> {
  const buildDetailedLines = (part: TimeRange): Task<RouteLines> =>
    buildPathLines(
      [getPositionAtTime(route, part.startMs)].concat(
        sliceRoute(route, part),
        getPositionAtTime(route, part.endMs),
      ),
    );

  const durationMs = range.endMs - range.startMs;
  const nearRange = { startMs: range.startMs - durationMs, endMs: range.endMs + durationMs };
  const routeRange = getRouteRange(route);
  const keptLines: (readonly Coordinate[])[] = subtractRanges(routeRange, [nearRange]).flatMap(
    (part) => sliceLines(lines, part),
  );
  for (const part of subtractRanges(
    clipRange(nearRange, routeRange),
    mergeRanges([range, ...pauses]),
  )) {
    keptLines.push(...(yield* buildDetailedLines(part)));
  }

  const recordedLines = yield* buildDetailedLines(range);
  const unroutedSec = (durationMs - getOverlapMs(range, routeRange)) / 1000;
  const marginM = Math.max(unroutedSec * FREE_END_SPEED, MIN_MARGIN_M);
  const margins = [range.startMs, range.endMs].map((timeMs) =>
    getSquareCorners(getPositionAtTime(route, timeMs), marginM),
  );
  return { keptLines, recordedLines, fittedLines: [...recordedLines, ...margins] };
}
