import type { TimeRange } from '@/types/time';
import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { getDurationMs, getEnclosingRange, getOverlapMs } from '@/utils/timeRanges';
import { MAX_DURATION_MS } from '@/workout/model/metrics';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutTimeline } from '@/workout/model/workout';
import type { Points } from '../points';
import type { RawTrack } from '../rawTrack';
import { addLostPauses } from './addLostPauses';
import { appendPause, createPauseTest, detectPauses, MAX_CONTINUOUS_GAP_MS } from './detectPauses';
import { isSegmentStart } from './splitPoints';
import { findUncountedTime } from './uncountedTime';

const MAX_UNCOUNTED_PAUSE_FRACTION = 0.05;

export function isPlausibleRange(range: TimeRange | null): range is TimeRange {
  return (
    range !== null && range.endMs > range.startMs && range.endMs - range.startMs <= MAX_DURATION_MS
  );
}

/** Returns the range of `points`, extended to `deviceRange` if that holds most of them. */
function getTrackRange({ timeMs }: Points, deviceRange: TimeRange | null): TimeRange {
  const range = { startMs: timeMs[0], endMs: timeMs[timeMs.length - 1] };
  if (!isPlausibleRange(deviceRange)) return range;
  if (getOverlapMs(range, deviceRange) < getDurationMs(range) / 2) return range;
  return getEnclosingRange(range, deviceRange);
}

/** Returns the parts of `pauses` that lie inside `range` and after the pause before them. */
function* clipPauses(pauses: readonly TimeRange[], range: TimeRange): Task<TimeRange[]> {
  const clippedPauses: TimeRange[] = [];
  const addPause = ({ startMs, endMs }: TimeRange): void => {
    const minStartMs = clippedPauses.at(-1)?.endMs ?? range.startMs;
    appendPause(clippedPauses, Math.max(startMs, minStartMs), Math.min(endMs, range.endMs));
  };
  yield* forEachInBatches(pauses, addPause);
  return clippedPauses;
}

/** The time between the final stop and saving the recording is not part of the workout. */
function removeFinalPause(timeline: WorkoutTimeline, points: Points): WorkoutTimeline {
  const lastPause = timeline.pauses.at(-1);
  if (lastPause?.endMs !== timeline.endMs) return timeline;
  const [previousMs, lastMs] = points.timeMs.subarray(-2);
  const lateMs = lastPause.startMs + MAX_CONTINUOUS_GAP_MS;
  // One late point was written on saving. More of them mean that a start event is missing.
  if (previousMs <= lateMs && lastMs > lateMs && getActiveMs(timeline) > 0) return timeline;
  const endMs = Math.max(lastPause.startMs, lastMs);
  return { ...timeline, endMs, pauses: timeline.pauses.slice(0, -1) };
}

/** Some swim watches write a stop event for each rest, and count the rests in `timerMs`. */
function removeCountedPauses(timeline: WorkoutTimeline, timerMs: number): WorkoutTimeline {
  const elapsedMs = timeline.endMs - timeline.startMs;
  const pausedMs = elapsedMs - getActiveMs(timeline);
  const isCounted = Math.abs(elapsedMs - timerMs) < pausedMs * MAX_UNCOUNTED_PAUSE_FRACTION;
  return isCounted ? { ...timeline, pauses: [] } : timeline;
}

/**
 * Takes the pauses from the best source that the file has: timer events, then the timer's total
 * time, then the gaps between `points`, of which there must be at least two.
 */
export function* buildTimeline(track: RawTrack, points: Points): Task<WorkoutTimeline> {
  const range = getTrackRange(points, track.range);
  const timerPauses = yield* clipPauses(track.timerPauses ?? [], range);
  const statedTimeline = { ...range, pauses: timerPauses };
  const isExact = track.isOwnExport && getActiveMs(statedTimeline) > 0;
  const recorded = isExact ? statedTimeline : removeFinalPause(statedTimeline, points);
  const timeline = yield* addLostPauses(recorded, track, points);
  if (timeline.pauses.length > 0) return removeCountedPauses(timeline, track.timerMs ?? 0);

  const pauses = yield* findUncountedTime(points, timeline, track.timerMs ?? 0);
  const byTimer = { ...timeline, pauses };
  if (track.timerPauses || (pauses.length > 0 && !track.isTruncated)) return byTimer;

  const isPause = track.isOwnExport
    ? (index: number): boolean => isSegmentStart(points, index)
    : createPauseTest(points);
  const byPoints = { ...timeline, pauses: yield* detectPauses(points, isPause) };
  if (pauses.length === 0) return byPoints;
  // After `removeLostEnd`, the last lap's time leaves out pauses even if the others' include them.
  return getActiveMs(byPoints) <= getActiveMs(byTimer) ? byPoints : byTimer;
}
