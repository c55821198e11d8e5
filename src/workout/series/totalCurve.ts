import { millisecondsInMinute } from 'date-fns/constants';
import { filterInBatches, forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { isLapOrRest, isPoolLength } from '../model/laps';
import type { MetricSample, TotalMetricKind } from '../model/metric';
import { getActiveMs } from '../model/timeline';
import type { WorkoutContent, WorkoutTimeline } from '../model/workout';
import { computeRouteLength } from '../route/routeLength';
import { accumulateSamples, type CumulativeCurve } from './curve';
import { divideAmount } from './divideAmount';
import {
  createLapEvidenceSource,
  excludeSwims,
  getActiveTimeEvidence,
  getCadenceEvidence,
  getClimbEvidence,
  getHeartRateEvidence,
  getPowerEvidence,
  getRouteEvidence,
  getSampleEvidence,
  getSpeedEvidence,
  type Evidence,
  type EvidenceSource,
} from './evidence';

/** Within a shorter part, the rate counts as constant. */
const MAX_UNDIVIDED_MS = 30_000;
/** A part with more active time than this does not tell how the pace varied. */
const MAX_FINE_PART_MS = 8 * millisecondsInMinute;
const MIN_FINE_FRACTION = 1 / 3;
/** A total that nothing divides, and the times before and after it. */
const MAX_BARE_PART_COUNT = 3;

/**
 * - `fine`: the recording shows how the rate varied.
 * - `coarse`: it has only long parts, such as laps, and each is spread evenly over its time.
 * - `none`: there is only the total.
 */
export type CurveResolution = 'fine' | 'coarse' | 'none';

export interface TotalCurve extends CumulativeCurve {
  total: number;
  resolution: CurveResolution;
}

function* getDistanceEvidence(content: WorkoutContent): Task<Evidence> {
  const parts = yield* divideTotal(content, 'distance', yield* getTotal(content, 'distance'));
  const { startMs, endMs } = content;
  // The zeros say that the time before and after the parts is known to have no distance.
  const samples = [{ startMs, endMs: startMs, value: 0 }].concat(parts, {
    startMs: endMs,
    endMs,
    value: 0,
  });
  return { samples, relation: 'proportional' };
}

/** What a total follows where its own samples do not divide it, the most reliable first. */
const EVIDENCE_SOURCES: Partial<Record<TotalMetricKind, readonly EvidenceSource[]>> = {
  distance: [
    createLapEvidenceSource(isLapOrRest),
    createLapEvidenceSource(isPoolLength),
    getRouteEvidence,
    getSpeedEvidence,
    getCadenceEvidence,
  ],
  energy: [createLapEvidenceSource(isLapOrRest), getHeartRateEvidence, getPowerEvidence],
  restingEnergy: [],
  elevation: [getClimbEvidence, getDistanceEvidence].map(excludeSwims),
  steps: [getCadenceEvidence, getDistanceEvidence],
};

/** True for an amount that other evidence, such as a lap, divides further. */
export function isDivisible({ startMs, endMs, value }: MetricSample): boolean {
  return value > 0 && endMs - startMs > MAX_UNDIVIDED_MS;
}

/** A workout without a stated distance is as long as its route. */
function* getTotal(content: WorkoutContent, kind: TotalMetricKind): Task<number> {
  return content.totals[kind] ?? (kind === 'distance' ? yield* computeRouteLength(content) : 0);
}

/** Divides each long one of `parts`. The evidence is computed only if there is one. */
function* divideParts(
  parts: readonly MetricSample[],
  content: WorkoutContent,
  getEvidence: () => Task<Evidence>,
): Task<readonly MetricSample[]> {
  const longParts = yield* filterInBatches(parts, isDivisible);
  if (longParts.length === 0) return parts;
  const evidence = yield* getEvidence();
  const dividedParts: MetricSample[] = [];
  let nextIndex = 0;
  const addParts = (added: readonly MetricSample[]): Task<void> =>
    forEachInBatches(added, (part) => dividedParts.push(part));
  for (const longPart of longParts) {
    const index = parts.indexOf(longPart, nextIndex);
    yield* addParts(parts.slice(nextIndex, index));
    yield* addParts(yield* divideAmount(longPart, evidence, content));
    nextIndex = index + 1;
  }
  yield* addParts(parts.slice(nextIndex));
  return dividedParts;
}

function* divideTotal(
  content: WorkoutContent,
  kind: TotalMetricKind,
  total: number,
): Task<readonly MetricSample[]> {
  const whole = { startMs: content.startMs, endMs: content.endMs, value: total };
  let parts = yield* divideAmount(whole, yield* getSampleEvidence(content, kind), content);
  for (const getEvidence of EVIDENCE_SOURCES[kind] ?? [getDistanceEvidence]) {
    parts = yield* divideParts(parts, content, () => getEvidence(content, kind));
  }
  return parts;
}

function* getResolution(
  parts: readonly MetricSample[],
  total: number,
  { pauses }: WorkoutTimeline,
): Task<CurveResolution> {
  let gainingCount = 0;
  let hasLongPart = false;
  let fineSum = 0;
  yield* forEachInBatches(parts, (part) => {
    if (part.value > 0) gainingCount += 1;
    const isLong = isDivisible(part);
    hasLongPart ||= isLong;
    if (!isLong || getActiveMs({ ...part, pauses }) <= MAX_FINE_PART_MS) fineSum += part.value;
  });
  const isBareTotal = gainingCount === 1 && hasLongPart && parts.length <= MAX_BARE_PART_COUNT;
  if (gainingCount === 0 || isBareTotal) return 'none';
  return fineSum >= total * MIN_FINE_FRACTION ? 'fine' : 'coarse';
}

/**
 * Returns how the total of `kind` accumulates from the start of the workout to its end. Splits,
 * laps, charts, cuts and exports all read this one function, so they agree with each other.
 */
export function* createTotalCurve(
  content: WorkoutContent,
  kind: TotalMetricKind,
): Task<TotalCurve> {
  const total = yield* getTotal(content, kind);
  const parts = yield* divideTotal(content, kind, total);
  const activeParts = yield* divideParts(parts, content, () => getActiveTimeEvidence(content));
  return {
    ...(yield* accumulateSamples(activeParts, content)),
    total,
    resolution: yield* getResolution(parts, total, content),
  };
}
