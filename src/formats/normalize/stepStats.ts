import { getMedian } from '@/utils/math';
import { getPointDistanceM, type Points } from '../points';

/** Sorting every value of a long recording would block the thread. */
const MAX_MEDIAN_SAMPLE_COUNT = 200;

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
export function getStepDistanceM(points: Points, fromIndex: number, toIndex: number): number {
  const { distanceM } = points;
  const deviceStepM = distanceM ? distanceM[toIndex] - distanceM[fromIndex] : 0;
  return getPointDistanceM(points, fromIndex, toIndex) ?? (deviceStepM > 0 ? deviceStepM : 0);
}

/** Returns the speed from the point before `index` to that point, in meters per second. */
export function getStepSpeed(points: Points, index: number): number {
  const durationMs = points.timeMs[index] - points.timeMs[index - 1];
  return (getStepDistanceM(points, index - 1, index) * 1000) / durationMs;
}

export function estimateMedianIntervalMs({ timeMs }: Points): number {
  return estimateMedian(timeMs.length - 1, (index) => timeMs[index + 1] - timeMs[index]) ?? 0;
}

/** Counts the steps that move, and returns null when none does. Times must increase strictly. */
export function estimateMedianSpeed(points: Points): number | null {
  return estimateMedian(points.timeMs.length - 1, (index) => getStepSpeed(points, index + 1));
}
