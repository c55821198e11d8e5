import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { filterInBatches, forEachInBatches, mapInBatches } from '@/utils/batches';
import { mergeSorted } from '@/utils/mergeSorted';
import type { Task } from '@/utils/task';
import { compareRanges, getOverlapMs, subtractRanges } from '@/utils/timeRanges';
import { LAP_TOTALS, type WorkoutLap } from '../model/laps';
import { listLegs } from '../model/legs';
import type { MetricSample, TotalMetricKind } from '../model/metric';
import type { WorkoutContent } from '../model/workout';
import { hasGeneratedTimes } from '../route/generatedTimes';
import { listRouteSteps } from '../route/routeLength';
import { estimateRestingHeartRate } from './restingHeartRate';
import { mapSampleValues } from './samples';
import { integrateRates } from './sampleSpans';

/** Amounts that show how a total was spread over time. */
export interface Evidence {
  samples: readonly MetricSample[];
  /**
   * - `part`: they are parts of the total, in its unit.
   * - `estimate`: they measure the same quantity in another way, and can contradict the total.
   * - `proportional`: they are in another unit.
   */
  relation: 'part' | 'estimate' | 'proportional';
}

export type EvidenceSource = (content: WorkoutContent, kind: TotalMetricKind) => Task<Evidence>;

export function* getSampleEvidence(
  { series }: WorkoutContent,
  kind: TotalMetricKind,
): Task<Evidence> {
  return { samples: series[kind]?.samples ?? [], relation: 'part' };
}

export function createLapEvidenceSource(isIncluded: (lap: WorkoutLap) => boolean): EvidenceSource {
  return function* ({ laps }, kind) {
    const field = LAP_TOTALS.find(([lapKind]) => lapKind === kind)?.[1];
    const samples: MetricSample[] = [];
    yield* forEachInBatches(laps, (lap) => {
      const value = field && isIncluded(lap) ? lap[field] : null;
      if (value !== null) samples.push({ startMs: lap.startMs, endMs: lap.endMs, value });
    });
    return { samples, relation: 'part' };
  };
}

export function* getRouteEvidence(content: WorkoutContent): Task<Evidence> {
  const samples = hasGeneratedTimes(content) ? [] : yield* listRouteSteps(content, 'distance');
  return { samples, relation: 'estimate' };
}

export function* getClimbEvidence(content: WorkoutContent): Task<Evidence> {
  return { samples: yield* listRouteSteps(content, 'elevation'), relation: 'part' };
}

/** Returns a source like `getEvidence` that gives the swim of a triathlon no part of the total. */
export function excludeSwims(getEvidence: EvidenceSource): EvidenceSource {
  return function* (content, kind) {
    const evidence = yield* getEvidence(content, kind);
    const swims = listLegs(content).filter(({ sport }) => sport === 'swim');
    if (swims.length === 0) return evidence;
    const landSamples = yield* filterInBatches(evidence.samples, (sample) =>
      swims.every((swim) => getOverlapMs(swim, sample) === 0),
    );
    const zeros = swims.map(({ startMs, endMs }) => ({ startMs, endMs, value: 0 }));
    return { ...evidence, samples: yield* mergeSorted(landSamples, zeros, compareRanges) };
  };
}

export function* getSpeedEvidence(content: WorkoutContent): Task<Evidence> {
  const rates = content.series.speed?.samples ?? [];
  return {
    samples: yield* integrateRates(rates, content, millisecondsInSecond),
    relation: 'estimate',
  };
}

export function* getCadenceEvidence(content: WorkoutContent): Task<Evidence> {
  const rates = content.series.cadence?.samples ?? [];
  return {
    samples: yield* integrateRates(rates, content, millisecondsInMinute),
    relation: 'proportional',
  };
}

/** Active energy is about proportional to the heartbeats above the resting rate. */
export function* getHeartRateEvidence(content: WorkoutContent): Task<Evidence> {
  const heartRates = content.series.heartRate?.samples ?? [];
  const restingRate = estimateRestingHeartRate(heartRates);
  const rates = yield* mapSampleValues(heartRates, ({ value }) => Math.max(value - restingRate, 0));
  return {
    samples: yield* integrateRates(rates, content, millisecondsInMinute),
    relation: 'proportional',
  };
}

export function* getPowerEvidence(content: WorkoutContent): Task<Evidence> {
  const rates = content.series.power?.samples ?? [];
  return {
    samples: yield* integrateRates(rates, content, millisecondsInSecond),
    relation: 'proportional',
  };
}

export function* getActiveTimeEvidence(content: WorkoutContent): Task<Evidence> {
  const samples = yield* mapInBatches(subtractRanges(content, content.pauses), (range) => ({
    ...range,
    value: range.endMs - range.startMs,
  }));
  return { samples, relation: 'proportional' };
}
