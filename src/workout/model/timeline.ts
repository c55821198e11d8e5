import { millisecondsInMinute } from 'date-fns/constants';
import type { TimeRange } from '@/types/time';
import { findFirstIndex } from '@/utils/binarySearch';
import { getOverlapMs } from '@/utils/timeRanges';
import type { WorkoutTimeline } from './workout';

/** Two devices that record one workout start and stop within this time of each other. */
export const MAX_DEVICE_OFFSET_MS = millisecondsInMinute;

/** Returns how much of the range from `startMs` to `endMs` lies in the sorted `pauses`. */
export function getPausedMs(startMs: number, endMs: number, pauses: readonly TimeRange[]): number {
  if (pauses.length === 0) return 0;
  let pausedMs = 0;
  let index = findFirstIndex(pauses, (pause) => pause.endMs > startMs);
  for (; index < pauses.length && pauses[index].startMs < endMs; index += 1) {
    const pause = pauses[index];
    // Without a call for each pause, the 170,000 of a 50 MB file fit in a frame.
    const isInside = pause.startMs >= startMs && pause.endMs <= endMs;
    pausedMs += isInside ? pause.endMs - pause.startMs : getOverlapMs({ startMs, endMs }, pause);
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

/** Returns the pauses, with the unbounded times before the start and after the end. */
export function listInactiveRanges({ startMs, endMs, pauses }: WorkoutTimeline): TimeRange[] {
  return [{ startMs: -Infinity, endMs: startMs }, ...pauses, { startMs: endMs, endMs: Infinity }];
}
