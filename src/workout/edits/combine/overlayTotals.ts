import { clampValue } from '@/utils/math';
import type { Task } from '@/utils/task';
import { getDurationMs, getOverlapMs } from '@/utils/timeRanges';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { hasGeneratedTimes } from '@/workout/route/generatedTimes';
import { getRecordedRange } from '@/workout/series/contentSeries';
import { shiftWorkout } from '../shiftWorkout';
import { fitToTimeline } from '../stretchWorkout';
import { hasMergedPart, type CombineSide, type RecordingPair } from './combineSources';

/** A fraction of the shorter workout. With less overlap, the two are consecutive. */
const MIN_OVERLAP_FRACTION = 0.5;
/** A typed duration is rounded by up to this fraction. */
const DURATION_TOLERANCE = 0.05;

/** A route whose times were generated is no recording. */
export function hasOnlyTotals(content: WorkoutContent): boolean {
  const route = hasGeneratedTimes(content) ? [] : content.route;
  return getRecordedRange({ ...content, route }) === null && !hasMergedPart(content, 'laps');
}

/** Returns the side that has only totals, for about the time of the other side; null if none has. */
export function findOverlaidSide(pair: RecordingPair): CombineSide | null {
  const { base, other } = pair;
  const shorterMs = Math.min(getDurationMs(base), getDurationMs(other));
  if (getOverlapMs(base, other) <= shorterMs * MIN_OVERLAP_FRACTION) return null;
  return (['other', 'base'] as const).find((side) => hasOnlyTotals(pair[side])) ?? null;
}

/** The duration of `summary` may include the pauses of `recording`, or leave them out. */
function hasSameDuration(summary: WorkoutContent, recording: WorkoutContent): boolean {
  const durationMs = getActiveMs(summary);
  return (
    durationMs >= getActiveMs(recording) * (1 - DURATION_TOLERANCE) &&
    durationMs <= (recording.endMs - recording.startMs) * (1 + DURATION_TOLERANCE)
  );
}

/** Returns the least shift of `summary` after which one of the two contains the other. */
function getNestingShiftMs(summary: WorkoutContent, recording: WorkoutContent): number {
  const shiftsMs = [recording.startMs - summary.startMs, recording.endMs - summary.endMs];
  return clampValue(0, Math.min(...shiftsMs), Math.max(...shiftsMs));
}

/**
 * Moves the side that `findOverlaidSide` names onto the other. Its times were typed or rounded, and
 * no signal can line them up, so the time by which they miss would count twice.
 */
export function* overlayTotals(pair: RecordingPair): Task<RecordingPair> {
  const side = findOverlaidSide(pair);
  if (!side) return pair;
  const [summary, recording] = side === 'base' ? [pair.base, pair.other] : [pair.other, pair.base];
  const overlaid = hasSameDuration(summary, recording)
    ? yield* fitToTimeline(summary, recording)
    : yield* shiftWorkout(summary, getNestingShiftMs(summary, recording));
  return { ...pair, [side]: overlaid };
}
