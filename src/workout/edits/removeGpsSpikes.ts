import type { TimeRange } from '@/types/time';
import { filterInBatches, mapInBatches } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import type { Task } from '@/utils/task';
import { findGpsSpikes } from '../detectors/findGpsSpikes';
import type { CleanUpResult } from '../detectors/findings';
import { getSpeedLimits } from '../detectors/speedLimits';
import type { MetricSample, SeriesByKind } from '../model/metric';
import type { WorkoutContent } from '../model/workout';
import { createRouteCurve, getCurveGain, type ProgressCurve } from '../series/progressCurves';
import { replaceSamples } from '../series/replaceSamples';
import { sumSampleValues } from '../series/samples';

/** A distance with a smaller fraction of the detour than this differs from the route by chance. */
const MIN_DETOUR_FRACTION = 0.25;
/** A speed sample shows a spike when it passes both this fraction of the limit and the next ratio. */
const MIN_SPEED_LIMIT_FRACTION = 0.5;
const MIN_TRUE_SPEED_RATIO = 1.5;
const SUM_TOLERANCE_M = 1;

interface SpikeContext {
  spikes: readonly TimeRange[];
  /** The distance along the route with the spikes, and without them. */
  recordedCurve: ProgressCurve;
  cleanCurve: ProgressCurve;
}

function findSpikeInRange(range: TimeRange, spikes: readonly TimeRange[]): TimeRange | null {
  const spike = spikes.at(findFirstIndex(spikes, ({ endMs }) => endMs >= range.startMs));
  return spike && spike.startMs <= range.endMs ? spike : null;
}

/** Subtracts only as much of the detours as `distanceM` holds: many watches already filter them. */
function correctDistance(distanceM: number, range: TimeRange, context: SpikeContext): number {
  if (!findSpikeInRange(range, context.spikes)) return distanceM;
  const cleanM = getCurveGain(context.cleanCurve, range);
  const detourM = getCurveGain(context.recordedCurve, range) - cleanM;
  const surplusM = distanceM - cleanM;
  const hasDetour = detourM > SUM_TOLERANCE_M && surplusM > detourM * MIN_DETOUR_FRACTION;
  return hasDetour ? distanceM - Math.min(surplusM, detourM) : distanceM;
}

function* correctAllDistances(
  content: WorkoutContent,
  context: SpikeContext,
): Task<WorkoutContent> {
  const totalM = content.totals.distance;
  if (totalM === undefined) return content;
  const recordedSamples = content.series.distance?.samples ?? [];
  const correctSample = (sample: MetricSample): MetricSample => {
    const value = correctDistance(sample.value, sample, context);
    return value === sample.value ? sample : { ...sample, value };
  };
  const samples = yield* mapInBatches(recordedSamples, correctSample);

  const recordedSumM = sumSampleValues(recordedSamples);
  const isSumOfSamples = Math.abs(totalM - recordedSumM) <= SUM_TOLERANCE_M;
  const distance = isSumOfSamples
    ? totalM - (recordedSumM - sumSampleValues(samples))
    : correctDistance(totalM, content, context);
  const laps = content.laps.map((lap) => ({
    ...lap,
    distanceM: lap.distanceM && correctDistance(lap.distanceM, lap, context),
  }));
  const series = replaceSamples(content.series, 'distance', samples);
  return { ...content, totals: { ...content.totals, distance }, laps, series };
}

function* removeSpikeSpeeds(
  { series, activityType }: WorkoutContent,
  { spikes, cleanCurve }: SpikeContext,
): Task<SeriesByKind> {
  const plausibleSpeed = getSpeedLimits(activityType).spikeSpeed * MIN_SPEED_LIMIT_FRACTION;
  const isValid = (sample: MetricSample): boolean => {
    const spike = sample.value > plausibleSpeed && findSpikeInRange(sample, spikes);
    if (!spike || series.speed?.isManual) return true;
    const trueSpeed = getCurveGain(cleanCurve, spike) / ((spike.endMs - spike.startMs) / 1000);
    return sample.value <= trueSpeed * MIN_TRUE_SPEED_RATIO;
  };
  const samples = yield* filterInBatches(series.speed?.samples ?? [], isValid);
  return replaceSamples(series, 'speed', samples);
}

/** Removes the points of each GPS spike, and what the spike added to the distance and the speed. */
export function* removeGpsSpikes(content: WorkoutContent): Task<CleanUpResult> {
  const { spikes, cleanRoute } = yield* findGpsSpikes(content);
  if (spikes.length === 0) return { content, faults: [] };
  const withCleanRoute = { ...content, route: cleanRoute };
  const context = {
    spikes,
    recordedCurve: yield* createRouteCurve(content, 'distance'),
    cleanCurve: yield* createRouteCurve(withCleanRoute, 'distance'),
  };
  const corrected = yield* correctAllDistances(withCleanRoute, context);
  const series = yield* removeSpikeSpeeds(corrected, context);
  return { content: { ...corrected, series }, faults: spikes };
}
