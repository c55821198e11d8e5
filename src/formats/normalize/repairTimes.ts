import { forEachIndex } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { countPoints, filterPoints, getPointDistanceM, selectPoints, type Points } from '../points';
import { MAX_CONTINUOUS_DISTANCE_M, MAX_SPEED_RATIO, MIN_PAUSE_GAP_MS } from './detectPauses';
import { estimateMedianSpeed, getStepDistanceM } from './stepStats';
import { findTrustedTimes } from './trustedTimes';

/** In meters per second. Keeps a recording that mostly stands still from extrapolating for hours. */
const MIN_ASSUMED_SPEED = 0.5;

/** Returns the time from the first point to each point at `speed`, with at least 1 ms a step. */
function* estimateOffsetsMs(points: Points, speed: number): Task<Float64Array> {
  const offsetsMs = new Float64Array(countPoints(points));
  yield* forEachIndex(offsetsMs.length - 1, (index) => {
    const distanceM = getPointDistanceM(points, index, index + 1) ?? 0;
    offsetsMs[index + 1] = offsetsMs[index] + Math.max((distanceM * 1000) / speed, 1);
  });
  return offsetsMs;
}

/** Returns the factor that fits `estimatedMs` into `gapMs`, or 1 if the gap also holds a pause. */
function getTimeScale(gapMs: number, estimatedMs: number): number {
  const includesPause =
    gapMs - estimatedMs > MIN_PAUSE_GAP_MS && gapMs > estimatedMs * MAX_SPEED_RATIO;
  return includesPause ? 1 : gapMs / estimatedMs;
}

/** Interpolates between the trusted points by distance, and extrapolates at their median speed. */
function* fillTimes(points: Points, trustedIndexes: readonly number[]): Task<void> {
  const { timeMs } = points;
  const medianSpeed = estimateMedianSpeed(yield* selectPoints(points, trustedIndexes));
  const offsetsMs = yield* estimateOffsetsMs(points, Math.max(medianSpeed ?? 0, MIN_ASSUMED_SPEED));
  let passedCount = 0;
  let originMs = timeMs[trustedIndexes[0]];
  let originOffsetMs = offsetsMs[trustedIndexes[0]];
  let scale = 1;
  const moveOrigin = (index: number): void => {
    originMs = timeMs[index];
    originOffsetMs = offsetsMs[index];
    passedCount += 1;
    const nextIndex = trustedIndexes[passedCount];
    const isLast = passedCount === trustedIndexes.length;
    scale = isLast
      ? 1
      : getTimeScale(timeMs[nextIndex] - originMs, offsetsMs[nextIndex] - originOffsetMs);
  };

  let previousMs = -Infinity;
  yield* forEachIndex(timeMs.length, (index) => {
    if (index === trustedIndexes[passedCount]) moveOrigin(index);
    const estimateMs = Math.round(originMs + (offsetsMs[index] - originOffsetMs) * scale);
    previousMs = Math.max(estimateMs, previousMs + 1);
    timeMs[index] = previousMs;
  });
}

/**
 * Gives `points` strictly increasing times without reordering them: a missing, duplicate or
 * outlying time is overwritten. Returns null when the points have no usable times.
 */
export function* repairTimes(points: Points): Task<Points | null> {
  const trustedTimes = yield* findTrustedTimes(points.timeMs);
  if (!trustedTimes) return null;
  const { trustedIndexes, leadingOutliers, trailingOutliers } = trustedTimes;
  if (trustedIndexes.length === countPoints(points)) return points;

  // An outlier with a distant position is a fix left over from another day.
  const isDistantFrom =
    (neighborIndex: number) =>
    (index: number): boolean =>
      getStepDistanceM(points, index, neighborIndex) > MAX_CONTINUOUS_DISTANCE_M;
  const distantOutliers = [
    ...leadingOutliers.filter(isDistantFrom(trustedIndexes[0])),
    ...trailingOutliers.filter(isDistantFrom(trustedIndexes[trustedIndexes.length - 1])),
  ];
  // Without its position, an outlier adds no time to the points beyond it.
  for (const index of distantOutliers) points.lat[index] = NaN;
  yield* fillTimes(points, trustedIndexes);
  return yield* filterPoints(points, (index) => !distantOutliers.includes(index));
}
