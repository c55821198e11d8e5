import { completeTask } from '@/utils/task';
import { compareRanges, divideRange, getDurationMs } from '@/utils/timeRanges';
import { createLap, isPoolLength, LEG_SPORTS } from '@/workout/model/laps';
import type { MetricSample, SampledMetricKind, TotalMetricKind } from '@/workout/model/metric';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutAttributes, WorkoutContent } from '@/workout/model/workout';
import { getSamples, setSamples } from '@/workout/series/contentSeries';
import { getAmountInRange } from '@/workout/series/curve';
import { createTotalCurve } from '@/workout/series/totalCurve';
import { createValueReader } from '@/workout/series/valueAtTime';
import type { Recording, WorkoutSeed } from '../fakes/InMemoryHealthStore';
import type { WorkoutPlan } from './workoutPlan';
import { createSeedContent, createWorkoutSeed } from './workoutSeed';

const RESTING_KCAL_PER_SEC = 0.021;
const GPS_SHORTFALL = 0.93;
const POOL_LENGTH_M = 25;
const LENGTHS_PER_SET = 4;
/** Of the time of one set. */
const REST_FRACTION = 0.15;

/** Changes a tidy seed into what one kind of source stores. */
type SeedConverter = (seed: WorkoutSeed) => WorkoutSeed;

function convertSeed(
  seed: WorkoutSeed,
  attributes: Partial<WorkoutAttributes>,
  convertRecording: (content: WorkoutContent) => Recording = (content) => content,
): WorkoutSeed {
  const converted = { ...seed, attributes: { ...seed.attributes, ...attributes } };
  const createRecording = (): Recording => {
    const { series, route } = convertRecording(createSeedContent(converted));
    return { series, route };
  };
  return { ...converted, createRecording };
}

function resampleHeartRate(content: WorkoutContent, intervalMs: number): WorkoutContent {
  const getValue = createValueReader(getSamples(content, 'heartRate'));
  const samples = divideRange(content, intervalMs).flatMap(({ startMs }) => {
    const value = getValue(startMs);
    return value === null ? [] : { startMs, endMs: startMs, value: Math.round(value) };
  });
  return setSamples(content, 'heartRate', samples);
}

function divideTotal(
  content: WorkoutContent,
  kind: TotalMetricKind,
  intervalMs: number,
): MetricSample[] {
  if (!content.totals[kind]) return [];
  const curve = completeTask(createTotalCurve(content, kind));
  const ranges = divideRange(content, Math.min(intervalMs, content.endMs - content.startMs));
  return ranges.map((range) => ({ value: getAmountInRange(curve, range), ...range }));
}

/** Resting energy, overlapping segments, an auto-pause at each pause, and a heart rate every 5 s. */
const convertToWatch: SeedConverter = (seed) => {
  const { attributes } = seed;
  const { totals, pauses } = attributes;
  const segments = [300_000, 480_000]
    .flatMap((lengthMs) => divideRange(attributes, lengthMs))
    .map((range) => createLap({ ...range, kind: 'segment' }));
  const autoPauses = pauses.map((range) => createLap({ ...range, kind: 'autoPause' }));
  const laps = [...attributes.laps, ...segments, ...autoPauses].sort(compareRanges);
  const restingEnergy = Math.round((getActiveMs(attributes) / 1000) * RESTING_KCAL_PER_SEC);
  return convertSeed(seed, { totals: { ...totals, restingEnergy }, laps }, (content) =>
    setSamples(
      resampleHeartRate(content, 5000),
      'restingEnergy',
      divideTotal(content, 'restingEnergy', 60_000),
    ),
  );
};

/** No route, one distance and one energy sample, and a heart rate every 2 minutes. */
const convertToSyncApp: SeedConverter = (seed) => {
  const { distance, energy } = seed.attributes.totals;
  const converted = convertSeed(seed, { totals: { distance, energy }, laps: [] }, (content) => {
    let result: WorkoutContent = { ...content, route: [], series: {} };
    result = setSamples(
      result,
      'heartRate',
      getSamples(resampleHeartRate(content, 120_000), 'heartRate'),
    );
    result = setSamples(result, 'distance', divideTotal(content, 'distance', Infinity));
    return setSamples(result, 'energy', divideTotal(content, 'energy', Infinity));
  });
  return { ...converted, needsRouteConsent: false };
};

/** A route that is shorter than the stated distance, and no samples. */
const convertToRouteOnly: SeedConverter = (seed) => {
  const { distance = 0, energy, elevation } = seed.attributes.totals;
  const totals = { distance: Math.round(distance / GPS_SHORTFALL), energy, elevation };
  return convertSeed(seed, { totals, laps: [] }, ({ route }) => ({ route, series: {} }));
};

/** A duration that leaves out a stop, and no pause events. */
const convertToMovingTime: SeedConverter = (seed) => ({
  ...convertSeed(seed, { pauses: [] }),
  durationSec: getActiveMs(seed.attributes) / 1000,
});

/** The last sixth of the recording lies after the end. */
const convertToOverrun: SeedConverter = (seed) => {
  const { startMs, endMs } = seed.attributes;
  return convertSeed(seed, {
    endMs: endMs - Math.round((endMs - startMs) / 6000) * 1000,
    laps: [],
  });
};

/** Sets of pool lengths, each followed by a rest. */
const convertToPoolLengths: SeedConverter = (seed) => {
  const { startMs, endMs, totals } = seed.attributes;
  const lengthCount = (totals.distance ?? 0) / POOL_LENGTH_M;
  const setMs = Math.ceil(((endMs - startMs) * LENGTHS_PER_SET) / lengthCount);
  const laps = divideRange(seed.attributes, setMs).flatMap((set, setIndex) => {
    const lengthMs = Math.round(
      (setMs * (1 - REST_FRACTION - 0.02 * (setIndex % 3))) / LENGTHS_PER_SET,
    );
    const swim = { startMs: set.startMs, endMs: set.startMs + lengthMs * LENGTHS_PER_SET };
    const stroke = setIndex % 3 === 0 ? 'breaststroke' : 'freestyle';
    return [
      createLap({ ...swim, distanceM: POOL_LENGTH_M * LENGTHS_PER_SET, stroke }),
      ...divideRange(swim, lengthMs).map((range) =>
        createLap({ ...range, kind: 'length', distanceM: POOL_LENGTH_M, stroke }),
      ),
      createLap({ startMs: swim.endMs, endMs: set.endMs, kind: 'rest', distanceM: 0 }),
    ];
  });
  const divideByLength = (total = 0): MetricSample[] =>
    laps
      .filter(isPoolLength)
      .map((lap) => ({ startMs: lap.startMs, endMs: lap.endMs, value: total / lengthCount }));
  return convertSeed(seed, { laps, poolLengthM: POOL_LENGTH_M }, (content) =>
    setSamples(
      setSamples(content, 'distance', divideByLength(totals.distance)),
      'swimStrokes',
      divideByLength(totals.swimStrokes),
    ),
  );
};

/** One distance record for the workout, beside one for each minute, as Health Connect can hold. */
const convertToTotalAndMinutes: SeedConverter = (seed) =>
  convertSeed(seed, {}, (content) =>
    setSamples(
      content,
      'distance',
      [Infinity, 60_000].flatMap((intervalMs) => divideTotal(content, 'distance', intervalMs)),
    ),
  );

/** A triathlon of three equally long legs, whose distance and speed HealthKit holds by sport. */
const convertToMultisport: SeedConverter = (seed) => {
  const { attributes } = seed;
  const legs = divideRange(attributes, Math.ceil(getDurationMs(attributes) / 3)).map(
    (range, index) => createLap({ ...range, kind: 'segment', sport: LEG_SPORTS[index] }),
  );
  const laps = [...attributes.laps, ...legs].sort(compareRanges);
  return convertSeed(seed, { activityType: 'other', laps }, (content) => {
    const getLegSamples = (kind: SampledMetricKind, legIndex: number): MetricSample[] =>
      getSamples(content, kind).filter(
        ({ startMs }) => startMs >= legs[legIndex].startMs && startMs < legs[legIndex].endMs,
      );
    let result = setSamples(content, 'swimDistance', getLegSamples('distance', 0));
    result = setSamples(result, 'rideDistance', getLegSamples('distance', 1));
    result = setSamples(result, 'footDistance', getLegSamples('distance', 2));
    return setSamples(result, 'runSpeed', getLegSamples('speed', 2));
  });
};

export const SOURCE_STYLES = {
  watch: convertToWatch,
  syncApp: convertToSyncApp,
  routeOnly: convertToRouteOnly,
  movingTime: convertToMovingTime,
  overrun: convertToOverrun,
  poolLengths: convertToPoolLengths,
  totalAndMinutes: convertToTotalAndMinutes,
  multisport: convertToMultisport,
};

export type SourceStyle = keyof typeof SOURCE_STYLES;

/** Returns the seed of `plan` as its source stores it. */
export function createSourceSeed(plan: WorkoutPlan): WorkoutSeed {
  const seed = createWorkoutSeed(plan);
  return plan.sourceStyle ? SOURCE_STYLES[plan.sourceStyle](seed) : seed;
}
