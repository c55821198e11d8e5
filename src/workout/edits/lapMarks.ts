import type { TimeRange } from '@/types/time';
import { clipRanges } from '@/utils/timeRanges';
import { isLapOrRest } from '../model/laps';
import { getActiveMs, getTimeAtActiveMs } from '../model/timeline';
import type { WorkoutAttributes, WorkoutTimeline } from '../model/workout';
import { getAmountAtTime, getAmountInRange, getTimeAtAmount } from '../series/curve';
import type { TotalCurve } from '../series/totalCurve';

// A mark is where one lap ends and the next starts, as an offset from the start of the workout.

/** Less active time between two marks is no lap. */
export const MIN_LAP_MS = 2000;

/** Returns the sorted `offsetsMs` without those that would leave too short a lap on either side. */
export function selectValidMarks(
  offsetsMs: readonly number[],
  { startMs, endMs, pauses }: WorkoutTimeline,
): number[] {
  const isLap = (fromMs: number, toMs: number): boolean =>
    getActiveMs({ startMs: startMs + fromMs, endMs: startMs + toMs, pauses }) >= MIN_LAP_MS;
  const selected: number[] = [];
  for (const offsetMs of offsetsMs) {
    if (isLap(selected.at(-1) ?? 0, offsetMs) && isLap(offsetMs, endMs - startMs))
      selected.push(offsetMs);
  }
  return selected;
}

export function areMarksValid(offsetsMs: readonly number[], timeline: WorkoutTimeline): boolean {
  return selectValidMarks(offsetsMs, timeline).length === offsetsMs.length;
}

/** Returns the marks between the laps of `workout`. Time that no lap covers lies between two. */
export function listMarkOffsets(workout: WorkoutAttributes): number[] {
  const offsetsMs = workout.laps
    .filter(isLapOrRest)
    .flatMap(({ startMs, endMs }) => [startMs - workout.startMs, endMs - workout.startMs]);
  return selectValidMarks(offsetsMs, workout);
}

/** Returns when half of the distance of `lap` was covered, or without one, half of its active time. */
export function findLapMiddleMs(
  lap: TimeRange,
  pauses: readonly TimeRange[],
  distanceCurve?: TotalCurve,
): number {
  const distanceM = distanceCurve ? getAmountInRange(distanceCurve, lap) : 0;
  if (distanceCurve && distanceM > 0) {
    return getTimeAtAmount(
      distanceCurve,
      getAmountAtTime(distanceCurve, lap.startMs) + distanceM / 2,
    );
  }
  const timeline = { ...lap, pauses: clipRanges(pauses, lap) };
  return getTimeAtActiveMs(timeline, Math.round(getActiveMs(timeline) / 2));
}
