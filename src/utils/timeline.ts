import type { TimeRange } from '@/types/time';
import type { WorkoutTimeline } from '@/types/workout';
import { findFirstIndex } from './binarySearch';

export function getOverlapMs(first: TimeRange, second: TimeRange): number {
  return Math.max(0, Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs));
}

/** Returns how much of the range from `startMs` to `endMs` lies in the sorted `pauses`. */
export function getPausedMs(startMs: number, endMs: number, pauses: readonly TimeRange[]): number {
  if (pauses.length === 0) return 0;
  let pausedMs = 0;
  let index = findFirstIndex(pauses, (pause) => pause.endMs > startMs);
  for (; index < pauses.length && pauses[index].startMs < endMs; index += 1) {
    pausedMs += getOverlapMs({ startMs, endMs }, pauses[index]);
  }
  return pausedMs;
}

/** Returns the elapsed time less pauses. */
export function getActiveMs({ startMs, endMs, pauses }: WorkoutTimeline): number {
  return endMs - startMs - getPausedMs(startMs, endMs, pauses);
}
