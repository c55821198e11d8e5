import { filterInBatches, mapInBatches } from '@/utils/batches';
import { getDistanceM } from '@/utils/geo';
import type { Task } from '@/utils/task';
import { hasPosition, type RawPoint, type TimedPoint } from '../rawTrack';
import { MAX_CONTINUOUS_DISTANCE_M, MAX_SPEED_RATIO, MIN_PAUSE_GAP_MS } from './detectPauses';
import { computeStepStats, getStepDistanceM } from './stepStats';
import { findTrustedTimes } from './trustedTimes';

/** In meters per second. Keeps a recording that mostly stands still from extrapolating for hours. */
const MIN_ASSUMED_SPEED = 0.5;

/** Returns the time from the first point to each point at `speed`, with at least 1 ms a step. */
function* estimateOffsetsMs(points: readonly RawPoint[], speed: number): Task<number[]> {
  let offsetMs = 0;
  const addStep = (to: RawPoint, index: number): number => {
    if (index === 0) return 0;
    const from = points[index - 1];
    const distanceM = hasPosition(from) && hasPosition(to) ? getDistanceM(from, to) : 0;
    offsetMs += Math.max((distanceM * 1000) / speed, 1);
    return offsetMs;
  };
  return yield* mapInBatches(points, addStep);
}

/** Returns the factor that fits `estimatedMs` into `gapMs`, or 1 if the gap also holds a pause. */
function getTimeScale(gapMs: number, estimatedMs: number): number {
  const hasPause = gapMs - estimatedMs > MIN_PAUSE_GAP_MS && gapMs > estimatedMs * MAX_SPEED_RATIO;
  return hasPause ? 1 : gapMs / estimatedMs;
}

/** Interpolates between `trustedPoints` by distance, and extrapolates at their median speed. */
function* fillTimes(
  points: readonly RawPoint[],
  trustedPoints: readonly TimedPoint[],
): Task<TimedPoint[]> {
  const speed = Math.max(computeStepStats(trustedPoints).medianSpeed ?? 0, MIN_ASSUMED_SPEED);
  const offsetsMs = yield* estimateOffsetsMs(points, speed);
  let nextTrustedIndex = 0;
  let originMs = trustedPoints[0].timeMs;
  let originOffsetMs = offsetsMs[points.indexOf(trustedPoints[0])];
  let scale = 1;
  const moveOrigin = (index: number): void => {
    originMs = trustedPoints[nextTrustedIndex].timeMs;
    originOffsetMs = offsetsMs[index];
    nextTrustedIndex += 1;
    const next = trustedPoints.at(nextTrustedIndex);
    scale = next
      ? getTimeScale(
          next.timeMs - originMs,
          offsetsMs[points.indexOf(next, index)] - originOffsetMs,
        )
      : 1;
  };

  let previousMs = -Infinity;
  const setTime = (point: RawPoint, index: number): TimedPoint => {
    if (point === trustedPoints[nextTrustedIndex]) moveOrigin(index);
    const estimateMs = Math.round(originMs + (offsetsMs[index] - originOffsetMs) * scale);
    previousMs = Math.max(estimateMs, previousMs + 1);
    return Object.assign(point, { timeMs: previousMs });
  };
  return yield* mapInBatches(points, setTime);
}

/** An outlier with a distant position is a fix left over from another day. */
function listDistantOutliers(outliers: readonly RawPoint[], neighbor: RawPoint): RawPoint[] {
  return outliers.filter(
    (outlier) => getStepDistanceM(outlier, neighbor) > MAX_CONTINUOUS_DISTANCE_M,
  );
}

/**
 * Gives `points` strictly increasing times without reordering them: a missing, duplicate or
 * outlying time is overwritten. Resolves null when the points have no usable times.
 */
export function* repairTimes(points: readonly RawPoint[]): Task<TimedPoint[] | null> {
  const trustedTimes = yield* findTrustedTimes(points);
  if (!trustedTimes) return null;
  const { trustedPoints, leadingOutliers, trailingOutliers } = trustedTimes;
  if (trustedPoints.length === points.length) return trustedPoints;

  const distantOutliers = [
    ...listDistantOutliers(leadingOutliers, trustedPoints[0]),
    ...listDistantOutliers(trailingOutliers, trustedPoints[trustedPoints.length - 1]),
  ];
  const isKept = (point: RawPoint): boolean => !distantOutliers.includes(point);
  return yield* fillTimes(yield* filterInBatches(points, isKept), trustedPoints);
}
