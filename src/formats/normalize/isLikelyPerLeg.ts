import { secondsInMinute } from 'date-fns/constants';
import type { WorkoutContent } from '@/workout/model/workout';
import type { Points } from '../points';
import { estimateMedian, estimateMedianSpeed } from './stepStats';

const MIN_TWO_LEG_CADENCE = 115;
const MIN_TWO_LEG_WALKING_CADENCE = 90;
const MAX_WALKING_STEP_M = 1.05;

type CadenceEvidence = Pick<
  WorkoutContent,
  'startMs' | 'endMs' | 'series' | 'summaryStats' | 'totals'
>;

/** Tells whether the cadence, if it was recorded on foot, counts only one leg. An export's does. */
export function isLikelyPerLeg(
  { startMs, endMs, series, summaryStats, totals }: CadenceEvidence,
  points: Points,
  isOwnExport: boolean,
): boolean {
  const samples = series.cadence?.samples ?? [];
  const cadence =
    estimateMedian(samples.length, (index) => samples[index].value) ??
    summaryStats.cadence?.avg ??
    summaryStats.cadence?.max;
  if (!cadence) return false;
  if (isOwnExport || cadence < MIN_TWO_LEG_WALKING_CADENCE) return true;
  if (cadence >= MIN_TWO_LEG_CADENCE) return false;
  const meanSpeed = ((totals.distance ?? Infinity) * 1000) / (endMs - startMs);
  const stepM = ((estimateMedianSpeed(points) ?? meanSpeed) * secondsInMinute) / cadence;
  return stepM > MAX_WALKING_STEP_M;
}
