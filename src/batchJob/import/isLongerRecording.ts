import { millisecondsInSecond } from 'date-fns/constants';
import type { TimeRange } from '@/types/time';
import { getDurationMs } from '@/utils/timeRanges';
import { MAX_DEVICE_OFFSET_MS } from '@/workout/model/timeline';
import type { WorkoutSummary } from '@/workout/model/workout';

const ROUNDING_TOLERANCE_MS = 2000;
/** Two devices' recordings of a whole effort differ by less than this fraction. */
export const DEVICE_TOLERANCE = 0.1;

type Recording = TimeRange & Pick<WorkoutSummary, 'durationSec' | 'distanceM'>;

/** Two with the same start are one device's recording, whose copies differ only by rounding. */
export function getTimeToleranceMs(first: TimeRange, second: TimeRange): number {
  const hasSameStart = Math.abs(first.startMs - second.startMs) <= ROUNDING_TOLERANCE_MS;
  return hasSameStart ? ROUNDING_TOLERANCE_MS : MAX_DEVICE_OFFSET_MS;
}

/**
 * True when `recording` exceeds `other` by the fraction `tolerance` in elapsed time, active time
 * and distance. A timer that was left running adds no distance, and a pause no active time.
 */
export function isLongerRecording(
  recording: Recording,
  other: Recording,
  tolerance = DEVICE_TOLERANCE,
): boolean {
  const toleranceMs = getTimeToleranceMs(recording, other);
  const isLonger = (durationMs: number, otherMs: number): boolean =>
    durationMs - otherMs > Math.max(toleranceMs, tolerance * otherMs);
  const isFarther =
    !recording.distanceM || recording.distanceM > (1 + tolerance) * (other.distanceM ?? 0);
  return (
    isFarther &&
    isLonger(getDurationMs(recording), getDurationMs(other)) &&
    isLonger(recording.durationSec * millisecondsInSecond, other.durationSec * millisecondsInSecond)
  );
}
