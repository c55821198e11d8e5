import { filterInBatches, forEachInBatches, forEachIndex } from '@/utils/batches';
import { ensureSorted } from '@/utils/ensureSorted';
import { clampValue } from '@/utils/math';
import type { Task } from '@/utils/task';
import { compareRanges, containsRange, getDurationMs, getEnclosingRange } from '@/utils/timeRanges';
import type { MetricSample, TotalMetricKind } from '@/workout/model/metric';
import { METRIC_DEFINITIONS } from '@/workout/model/metrics';
import type { WorkoutContent, WorkoutTimeline } from '@/workout/model/workout';
import { divideAmount } from '@/workout/series/divideAmount';
import { scaleSamples, sumSamples, sumSampleValues } from '@/workout/series/samples';
import { countIntervalsOnce, isWorkoutInterval } from '@/workout/store/matchByTime';
import { findRangeAt } from './recordFile';

const MAX_SHORT_SAMPLE_MS = 5000;
const JOINED_SAMPLE_MS = 30_000;
const PARTS_PER_BATCH = 100;
/** Samples whose sum is within this fraction of the total lack no part of the workout. */
const ROUNDING_TOLERANCE = 0.005;

/** A watch also counts during a pause, which is no part of the workout's totals. */
function* selectActiveSamples(
  candidates: MetricSample[],
  workout: WorkoutTimeline,
): Task<MetricSample[]> {
  yield* ensureSorted(candidates, compareRanges);
  const samples = yield* filterInBatches(candidates, (sample, index) => {
    const next = candidates.at(index + 1);
    if (next?.value === sample.value && compareRanges(sample, next) === 0) return false;
    const pause = findRangeAt(workout.pauses, sample.startMs);
    if (pause && containsRange(pause, sample)) return false;
    return containsRange(workout, sample) || isWorkoutInterval(sample, workout);
  });
  return yield* countIntervalsOnce(samples, workout);
}

/**
 * An export has times in whole seconds, so a watch's sample of 2.5 seconds has a rate that is off
 * by a fifth. Joins each sequence of such samples into parts of about `JOINED_SAMPLE_MS`.
 */
function* joinShortSamples(samples: readonly MetricSample[]): Task<MetricSample[]> {
  const sequences: MetricSample[][] = [];
  yield* forEachInBatches(samples, (sample, index) => {
    const isContinuation =
      index > 0 &&
      getDurationMs(samples[index - 1]) <= MAX_SHORT_SAMPLE_MS &&
      sample.endMs - samples[index - 1].endMs <= MAX_SHORT_SAMPLE_MS;
    if (isContinuation) sequences[sequences.length - 1].push(sample);
    else sequences.push([sample]);
  });

  const joined: MetricSample[] = [];
  for (const sequence of sequences) {
    const durationMs = sequence[sequence.length - 1].endMs - sequence[0].startMs;
    const partCount = clampValue(Math.round(durationMs / JOINED_SAMPLE_MS), 1, sequence.length);
    const getStartIndex = (partIndex: number): number =>
      Math.round((partIndex * sequence.length) / partCount);
    yield* forEachIndex(
      partCount,
      (partIndex) => {
        const part = sequence.slice(getStartIndex(partIndex), getStartIndex(partIndex + 1));
        const range = getEnclosingRange(part[0], part[part.length - 1]);
        joined.push({ ...range, value: sumSampleValues(part) });
      },
      PARTS_PER_BATCH,
    );
  }
  return joined;
}

/**
 * Returns the total of `kind` with samples that add up to it, or null if `candidates` give none or
 * contradict the stated total. A workout always states its distance and energy, but may omit a count.
 */
export function* selectAmounts(
  candidates: MetricSample[],
  kind: TotalMetricKind,
  workout: WorkoutTimeline & Pick<WorkoutContent, 'totals'>,
): Task<{ total: number; samples: readonly MetricSample[] } | null> {
  const { unit, max } = METRIC_DEFINITIONS[kind];
  const statedTotal = workout.totals[kind];
  if (statedTotal === undefined && unit !== 'count') return null;

  const samples = yield* joinShortSamples(yield* selectActiveSamples(candidates, workout));
  const sum = yield* sumSamples(samples);
  const total = statedTotal ?? Math.round(sum);
  if (total === 0 || total > max) return null;
  if (Math.abs(sum / total - 1) <= ROUNDING_TOLERANCE) {
    return { total, samples: yield* scaleSamples(samples, total / sum) };
  }
  const whole = { startMs: workout.startMs, endMs: workout.endMs, value: total };
  const parts = yield* divideAmount(whole, { samples, relation: 'estimate' }, workout);
  return parts[0] === whole ? null : { total, samples: parts };
}
