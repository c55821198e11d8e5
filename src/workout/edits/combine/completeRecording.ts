import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import { clipRange, getOverlapMs } from '@/utils/timeRanges';
import { TOTAL_METRIC_KINDS } from '@/workout/model/metrics';
import { hasRecording, setSamples } from '@/workout/series/contentSeries';
import { MIN_DROPOUT_MS } from '@/workout/series/sampleGaps';
import { getActiveMs } from '../../model/timeline';
import type { WorkoutContent } from '../../model/workout';
import { combineWorkouts } from './combineWorkouts';
import { hasOnlyTotals } from './overlayTotals';

/** A recording with less than this fraction of a workout's distance and time is a part of it. */
const MIN_WHOLE_FRACTION = 0.9;

/** True when `recording` is clearly shorter than `workout` in both distance and time. */
export function isMuchShorter(recording: WorkoutContent, workout: WorkoutContent): boolean {
  return (
    (recording.totals.distance ?? 0) < (workout.totals.distance ?? 0) * MIN_WHOLE_FRACTION &&
    getActiveMs(recording) < getActiveMs(workout) * MIN_WHOLE_FRACTION
  );
}

/** True when `workout` has a recording that overlaps `range` and goes beyond it by over `minMs`. */
export function isRecordedBeyond(
  workout: WorkoutContent,
  range: TimeRange,
  minMs = MIN_DROPOUT_MS,
): boolean {
  if (getOverlapMs(range, workout) === 0 || hasOnlyTotals(workout)) return false;
  const coveredMs = getActiveMs({ ...clipRange(range, workout), pauses: workout.pauses });
  return getActiveMs(workout) - coveredMs > minMs;
}

/** Adds what `workout` recorded beyond `recording`, which then replaces only its own time. */
export function* completeRecording(
  recording: WorkoutContent,
  workout: WorkoutContent,
): Task<WorkoutContent> {
  if (hasOnlyTotals(recording) || !isRecordedBeyond(workout, recording)) return recording;
  const combined = yield* combineWorkouts({ base: recording, other: workout }, {});
  // A total without samples stays one, so that it scales the workout's samples.
  return TOTAL_METRIC_KINDS.filter(
    (kind) => recording.totals[kind] && !hasRecording(recording, kind),
  ).reduce((content, kind) => setSamples(content, kind, []), combined);
}
