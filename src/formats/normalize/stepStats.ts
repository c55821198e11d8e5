import { getDistanceM } from '@/utils/geo';
import { getMedian } from '@/utils/math';
import { hasPosition, type RawPoint, type TimedPoint } from '../rawTrack';

/** Sorting every value of a long recording would block the thread. */
const MAX_MEDIAN_SAMPLE_COUNT = 500;

/** The typical step from one point to the next. */
export interface StepStats {
  medianIntervalMs: number;
  /** In meters per second, over the steps that move. Null when none does. */
  medianSpeed: number | null;
}

/** Returns the median of the positive values at evenly spaced indexes below `count`, or null. */
export function estimateMedian(count: number, getValue: (index: number) => number): number | null {
  const sampleCount = Math.min(count, MAX_MEDIAN_SAMPLE_COUNT);
  const values: number[] = [];
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex += 1) {
    const value = getValue(Math.floor((sampleIndex * count) / sampleCount));
    if (value > 0) values.push(value);
  }
  return getMedian(values);
}

/** Returns 0 when the points have neither positions nor device distances. */
export function getStepDistanceM(from: RawPoint, to: RawPoint): number {
  if (hasPosition(from) && hasPosition(to)) return getDistanceM(from, to);
  if (from.distanceM === null || to.distanceM === null) return 0;
  return Math.max(to.distanceM - from.distanceM, 0);
}

export function getStepSpeed(from: TimedPoint, to: TimedPoint): number {
  return (getStepDistanceM(from, to) * 1000) / (to.timeMs - from.timeMs);
}

/** The times of `points` must increase strictly. */
export function computeStepStats(points: readonly TimedPoint[]): StepStats {
  const stepCount = points.length - 1;
  const getIntervalMs = (index: number): number => points[index + 1].timeMs - points[index].timeMs;
  return {
    medianIntervalMs: estimateMedian(stepCount, getIntervalMs) ?? 0,
    medianSpeed: estimateMedian(stepCount, (index) =>
      getStepSpeed(points[index], points[index + 1]),
    ),
  };
}
