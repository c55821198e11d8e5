import type { PaceLine, RouteMapProps } from '@/types/routeMap';
import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import { clipRange, getOverlapMs } from '@/utils/timeRanges';
import type { RoutePoint } from '@/workout/model/route';
import type { WorkoutContent } from '@/workout/model/workout';
import { buildRouteLines } from '@/workout/route/routeLines';
import { getPositionAtTime, getRouteRange, sliceRoute } from '@/workout/route/routeSlices';
import type { TotalCurve } from '@/workout/series/totalCurve';
import { createPaceScale, getPaceFraction, listPacedParts } from './paceScale';

/** Adjacent steps are hard to tell apart, and adjacent parts of the same step share one line. */
const COLOR_STEP_COUNT = 20;

export type PacedRoute = Required<Pick<RouteMapProps, 'lines' | 'paceLines'>>;

interface ColorRun extends TimeRange {
  fraction: number;
}

function listColorRuns(content: WorkoutContent, distanceCurve: TotalCurve): ColorRun[] {
  const scale = createPaceScale(content, distanceCurve);
  if (!scale) return [];
  const runs: ColorRun[] = [];
  for (const { startMs, endMs, speed } of listPacedParts(content, distanceCurve)) {
    const fraction =
      Math.round(getPaceFraction(speed, scale) * COLOR_STEP_COUNT) / COLOR_STEP_COUNT;
    const previous = runs.at(-1);
    if (previous?.fraction === fraction) previous.endMs = endMs;
    else runs.push({ startMs, endMs, fraction });
  }
  // A stored route can have points outside the workout's times.
  runs[0].startMs = -Infinity;
  runs[runs.length - 1].endMs = Infinity;
  return runs;
}

/**
 * Divides `lines`, the result of `buildRouteLines` for `content`, by pace. Returns no lines where
 * `distanceCurve` does not show how the pace varied.
 */
export function* buildPaceLines(
  content: WorkoutContent,
  distanceCurve: TotalCurve,
  lines: readonly RoutePoint[][],
): Task<PaceLine[]> {
  const runs = listColorRuns(content, distanceCurve);
  const paceLines: PaceLine[] = [];
  for (const line of lines) {
    const lineRange = getRouteRange(line);
    for (const run of runs.filter((candidate) => getOverlapMs(candidate, lineRange) > 0)) {
      const range = clipRange(run, lineRange);
      // A simplified line has no points along a straight stretch, so it cannot locate a time.
      const coordinates = [
        getPositionAtTime(content.route, range.startMs),
        ...sliceRoute(line, range),
        getPositionAtTime(content.route, range.endMs),
      ];
      paceLines.push({ coordinates, fraction: run.fraction });
    }
    yield;
  }
  return paceLines;
}

export function* buildPacedRoute(
  content: WorkoutContent,
  distanceCurve: TotalCurve,
): Task<PacedRoute> {
  const lines = yield* buildRouteLines(content.route, content.pauses);
  return { lines, paceLines: yield* buildPaceLines(content, distanceCurve, lines) };
}
