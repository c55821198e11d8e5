import { millisecondsInSecond } from 'date-fns/constants';
import type { TimeRange } from '@/types/time';
import { filterInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { divideRange, getOverlapMs } from '@/utils/timeRanges';
import { createLimitReader } from '@/workout/detectors/speedLimits';
import { METRIC_DEFINITIONS } from '@/workout/model/metrics';
import type { WorkoutContent } from '@/workout/model/workout';
import { listRouteGaps } from '@/workout/route/routeGaps';
import { accumulateSamples, getAmountInRange, type CumulativeCurve } from '@/workout/series/curve';
import { getActiveTimeEvidence } from '@/workout/series/evidence';
import { createTotalCurve, type TotalCurve } from '@/workout/series/totalCurve';

/** A recorded distance that differs from the new line by more than this fraction measured another. */
const MAX_LENGTH_DIFFERENCE = 0.1;
/** A device that measured through a gap has at least this fraction of the line across it. */
const MIN_GAP_FRACTION = 0.5;
const SPEED_WINDOW_MS = 10_000;

export interface SectionPace {
  /** Grows in proportion to the distance that is covered along the new line. */
  progress: CumulativeCurve;
  isRecorded: boolean;
}

/** Returns the highest speed that is possible in a range of `content`, in meters per second. */
export function getMaxSpeed(content: WorkoutContent, { startMs, endMs }: TimeRange): number {
  const { spikeSpeed } = createLimitReader(content)(startMs, endMs);
  return Math.min(spikeSpeed, METRIC_DEFINITIONS.speed.max);
}

function* isRecordedPaceValid(
  content: WorkoutContent,
  curve: TotalCurve,
  range: TimeRange,
  lengthM: number,
): Task<boolean> {
  const differenceM = Math.abs(getAmountInRange(curve, range) - lengthM);
  if (curve.resolution !== 'fine' || differenceM >= lengthM * MAX_LENGTH_DIFFERENCE) return false;

  const hasUnmeasuredGap = (yield* listRouteGaps(content.route)).some(
    (gap) =>
      getOverlapMs(gap, range) > 0 &&
      getAmountInRange(curve, gap) < gap.distanceM * MIN_GAP_FRACTION,
  );
  const maxWindowM = (getMaxSpeed(content, range) * SPEED_WINDOW_MS) / millisecondsInSecond;
  const jumps = yield* filterInBatches(
    divideRange(range, SPEED_WINDOW_MS),
    (window) => getAmountInRange(curve, window) > maxWindowM,
  );
  return !hasUnmeasuredGap && jumps.length === 0;
}

/**
 * A line of `lengthM` keeps the recorded pace where the device measured it all the same, as a wheel
 * sensor does in a tunnel. Otherwise its pace is even.
 */
export function* createSectionPace(
  content: WorkoutContent,
  range: TimeRange,
  lengthM: number,
): Task<SectionPace> {
  const curve = yield* createTotalCurve(content, 'distance');
  if (yield* isRecordedPaceValid(content, curve, range, lengthM))
    return { progress: curve, isRecorded: true };
  const { samples } = yield* getActiveTimeEvidence(content);
  return { progress: yield* accumulateSamples(samples, content), isRecorded: false };
}
