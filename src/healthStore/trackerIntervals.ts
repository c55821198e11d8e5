import { millisecondsInMinute } from 'date-fns/constants';
import type { TimeRange } from '@/types/time';
import { getOverlapMs } from '@/utils/timeRanges';

/** The longest interval in which all-day trackers log distance, steps and energy. */
export const MAX_TRACKER_INTERVAL_MS = 15 * millisecondsInMinute;

/**
 * For a sample that was found by time alone. A long one that lies mostly outside the workout, such
 * as a daily total, is not its data.
 */
export function isWorkoutInterval(sample: TimeRange, workout: TimeRange): boolean {
  const durationMs = sample.endMs - sample.startMs;
  const overlapMs = getOverlapMs(sample, workout);
  return overlapMs > 0 && (durationMs <= MAX_TRACKER_INTERVAL_MS || overlapMs >= durationMs / 2);
}
