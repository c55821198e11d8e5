import { forEachIndex } from '@/utils/batches';
import type { Task } from '@/utils/task';

/**
 * Makes `distancesM` cumulative if each value is the step from the point before, which OpenTracks
 * writes under the tag that others use for the running total. A running total hardly ever falls.
 */
export function* accumulateStepDistances(distancesM: Float64Array): Task<void> {
  let riseCount = 0;
  let fallCount = 0;
  let previousM = NaN;
  yield* forEachIndex(distancesM.length, (index) => {
    const distanceM = distancesM[index];
    if (distanceM > previousM) riseCount += 1;
    if (distanceM < previousM) fallCount += 1;
    if (!Number.isNaN(distanceM)) previousM = distanceM;
  });
  if (riseCount > 2 * fallCount + 1) return;

  let totalM = 0;
  yield* forEachIndex(distancesM.length, (index) => {
    totalM += distancesM[index] || 0;
    distancesM[index] = totalM;
  });
}
