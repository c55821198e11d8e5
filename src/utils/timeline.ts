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

/** Returns the first instant at which `activeMs` of active time have passed. */
export function getTimeAtActiveMs({ startMs, pauses }: WorkoutTimeline, activeMs: number): number {
  let timeMs = startMs + activeMs;
  for (let index = 0; index < pauses.length && pauses[index].startMs < timeMs; index += 1) {
    timeMs += pauses[index].endMs - pauses[index].startMs;
  }
  return timeMs;
}

/** Returns `ranges` sorted, with those that overlap or touch combined. */
export function mergeRanges(ranges: readonly TimeRange[]): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  for (const { startMs, endMs } of [...ranges].sort((a, b) => a.startMs - b.startMs)) {
    const previous = mergedRanges.at(-1);
    if (previous && startMs <= previous.endMs) previous.endMs = Math.max(previous.endMs, endMs);
    else mergedRanges.push({ startMs, endMs });
  }
  return mergedRanges;
}
