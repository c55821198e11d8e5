import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import { clipRange, getOverlapMs, mergeRanges } from '@/utils/timeRanges';
import { getActiveMs } from '../../model/timeline';
import type { WorkoutContent, WorkoutTimeline } from '../../model/workout';
import { combineWorkouts } from './combineWorkouts';
import { hasOnlyTotals } from './overlayTotals';

/** A recording that covers less than this fraction of a workout's active time lacks a part of it. */
const MIN_COVERED_FRACTION = 0.95;

export function coversWorkout(recording: WorkoutTimeline, workout: WorkoutTimeline): boolean {
  const overlap = clipRange(recording, workout);
  const pauses = mergeRanges([...workout.pauses, ...recording.pauses]);
  return getActiveMs({ ...overlap, pauses }) >= getActiveMs(workout) * MIN_COVERED_FRACTION;
}

/** True when `workout` has a recording that overlaps `range` and goes well beyond it. */
export function isRecordedBeyond(workout: WorkoutContent, { startMs, endMs }: TimeRange): boolean {
  const timeline = { startMs, endMs, pauses: [] };
  return (
    getOverlapMs(timeline, workout) > 0 &&
    !hasOnlyTotals(workout) &&
    !coversWorkout(timeline, workout)
  );
}

/** Adds what `workout` recorded beyond `recording`, which then replaces only its own time. */
export function* completeRecording(
  recording: WorkoutContent,
  workout: WorkoutContent,
): Task<WorkoutContent> {
  if (hasOnlyTotals(recording) || !isRecordedBeyond(workout, recording)) return recording;
  return yield* combineWorkouts({ base: recording, other: workout }, {});
}
