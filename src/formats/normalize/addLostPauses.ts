import type { TimeRange } from '@/types/time';
import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { mergeRanges } from '@/utils/timeRanges';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutTimeline } from '@/workout/model/workout';
import type { Points } from '../points';
import type { RawTrack } from '../rawTrack';

/** A shorter difference from a timer time is rounding. */
const MIN_LOST_PAUSE_MS = 5000;

/**
 * Gives a truncated FIT file the timer time of its session. The timer events after the last point are
 * lost, so each lap there gets one pause for the time that its own timer did not count.
 */
export function* addLostPauses(
  timeline: WorkoutTimeline,
  { isTruncated, hasStandardTimer, timerMs, laps }: RawTrack,
  { timeMs }: Points,
): Task<WorkoutTimeline> {
  if (!isTruncated || !hasStandardTimer || !timerMs) return timeline;
  const pauses = [...timeline.pauses];
  let remainingMs = getActiveMs(timeline) - timerMs;
  const addPause = (range: TimeRange, maxMs: number): void => {
    const startMs = Math.max(range.startMs, timeMs[timeMs.length - 1]);
    const pausedMs = Math.min(maxMs, remainingMs);
    if (pausedMs < MIN_LOST_PAUSE_MS) return;
    if (startMs + pausedMs >= Math.min(range.endMs, timeline.endMs)) return;
    pauses.push({ startMs, endMs: startMs + pausedMs });
    remainingMs -= pausedMs;
  };
  yield* forEachInBatches(laps.slice(0, -1), (lap, index) => {
    const range = { startMs: lap.startMs, endMs: laps[index + 1].startMs };
    addPause(range, getActiveMs({ ...timeline, ...range }) - lap.timerMs);
  });
  addPause({ startMs: (laps.at(-1) ?? timeline).startMs, endMs: timeline.endMs }, Infinity);
  return { ...timeline, pauses: mergeRanges(pauses) };
}
