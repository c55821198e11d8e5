import {
  filterInBatches,
  findIndexInBatches,
  forEachInBatches,
  mapInBatches,
} from '@/utils/batches';
import { clampValue } from '@/utils/math';
import type { Task } from '@/utils/task';
import { isLapOrRest, LAP_TOTALS } from '../model/laps';
import type { WorkoutContent } from '../model/workout';
import { listAmounts } from '../series/amountPatches';
import { getSamples, hasRecording, setSamples } from '../series/contentSeries';
import { getAmountInRange } from '../series/curve';
import { cutAmountsAtLaps } from '../series/cutAmountsAtLaps';
import { createTotalCurve, isDivisible } from '../series/totalCurve';
import type { StoreCapabilities } from './healthStore';

/** Cuts the long samples of `kind`, so that they give the amount that each lap states. */
function* storeLapAmountsAsSamples(
  content: WorkoutContent,
  [kind, field]: (typeof LAP_TOTALS)[number],
): Task<WorkoutContent> {
  const measuredLaps = content.laps.filter((lap) => lap[field] !== null);
  if (measuredLaps.length === 0) return content;
  if ((yield* findIndexInBatches(listAmounts(content, kind), isDivisible)) === -1) return content;
  const curve = yield* createTotalCurve(content, kind);
  const cut = yield* cutAmountsAtLaps(content, kind, measuredLaps, curve);
  if (cut === content) return content;
  const samples = yield* filterInBatches(getSamples(cut, kind), ({ value }) => value > 0);
  return setSamples(content, kind, samples, content.series[kind]?.isManual ?? true);
}

/** Gives the laps without a distance that of the samples, up to what the other laps leave. */
function* addLapDistances(content: WorkoutContent): Task<WorkoutContent> {
  if (!hasRecording(content, 'distance') || !content.laps.some(isLapOrRest)) return content;
  const curve = yield* createTotalCurve(content, 'distance');
  let [remainingM, sampledM] = [curve.total, 0];
  yield* forEachInBatches(content.laps.filter(isLapOrRest), (lap) => {
    if (lap.distanceM === null) sampledM += getAmountInRange(curve, lap);
    else remainingM -= lap.distanceM;
  });
  const factor = sampledM > 0 ? clampValue(remainingM / sampledM, 0, 1) : 0;
  const laps = yield* mapInBatches(content.laps, (lap) =>
    isLapOrRest(lap)
      ? { ...lap, distanceM: lap.distanceM ?? factor * getAmountInRange(curve, lap) }
      : lap,
  );
  return { ...content, laps };
}

/** Puts the distance and the energy of each lap where the store keeps them. */
export function* storeLapTotals(
  given: WorkoutContent,
  capabilities: StoreCapabilities,
): Task<WorkoutContent> {
  const hasDistanceType =
    capabilities.getMetricStorage(given.activityType, 'distance') === 'samples';
  let content = hasDistanceType ? given : yield* addLapDistances(given);
  for (const lapTotal of LAP_TOTALS) {
    const [kind] = lapTotal;
    // Samples would add a total that is stored without any to the daily totals.
    const isBareTotal =
      !content.series[kind] &&
      capabilities.listWorkoutTotalKinds(content.activityType).includes(kind);
    if (!isBareTotal && capabilities.sampledLapKinds.includes(kind))
      content = yield* storeLapAmountsAsSamples(content, lapTotal);
  }
  return content;
}
