import type { TimeRange } from '@/types/time';
import { forEachInBatches } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import { sumBy } from '@/utils/collections';
import { mergeSorted } from '@/utils/mergeSorted';
import { setEntry } from '@/utils/setEntry';
import type { Task } from '@/utils/task';
import { compareStarts } from '@/utils/timeRanges';
import type { MetricSample } from '../model/metric';
import { SPORT_DISTANCE_KINDS, type SportDistanceKind } from '../model/sportKinds';
import type { WorkoutContent } from '../model/workout';
import { getSamples, hasRecording, setSamples } from './contentSeries';
import { accumulateSamples, getAmountInRange, type CumulativeCurve } from './curve';
import { isEstimateOf } from './divideAmount';
import { isSameTotal } from './isSameTotal';
import { createMixedSeries } from './sampleOrigins';
import { scaleSamples, sumSamples } from './samples';

// A triathlon's distance samples are stored by sport. Edits work on their sum, as on any distance.

/** Each sample takes up to six binary searches. */
const DIVISION_BATCH_SIZE = 100;

export function sumSportDistances({ totals }: WorkoutContent): number {
  return sumBy(SPORT_DISTANCE_KINDS, (kind) => totals[kind] ?? 0);
}

/** False where the sports' samples measure something else, such as the steps beside a horse. */
export function hasSportDistances(content: WorkoutContent): boolean {
  return isEstimateOf(sumSportDistances(content), content.totals.distance ?? 0);
}

function createCurve(
  samples: readonly MetricSample[],
  { endMs }: TimeRange,
): Task<CumulativeCurve> {
  return accumulateSamples(samples, { startMs: samples[0].startMs, endMs });
}

export function* setSportSamples(
  content: WorkoutContent,
  kind: SportDistanceKind,
  samples: readonly MetricSample[],
): Task<WorkoutContent> {
  const total = yield* sumSamples(samples);
  const totals = setEntry(content.totals, kind, total || null);
  return setSamples({ ...content, totals }, kind, total ? samples : []);
}

/** Returns the time between `range` and the nearest of `samples`: negative for an overlap. */
function getGapMs(samples: readonly MetricSample[], range: TimeRange): number {
  const index = findFirstIndex(samples, ({ startMs }) => startMs >= range.startMs);
  return Math.min(
    range.startMs - (samples[index - 1]?.endMs ?? -Infinity),
    (samples[index]?.startMs ?? Infinity) - range.endMs,
  );
}

/** Gives a distance that only its sports recorded their sum as samples, which do not overlap. */
export function* mergeSportDistances(content: WorkoutContent): Task<WorkoutContent> {
  const sports = SPORT_DISTANCE_KINDS.flatMap((kind) => content.series[kind] ?? []);
  if (sports.length === 0 || !hasSportDistances(content) || hasRecording(content, 'distance'))
    return content;
  let merged: MetricSample[] = [];
  for (const sport of sports) merged = yield* mergeSorted(merged, sport.samples, compareStarts);

  const { timesMs, amounts } = yield* createCurve(merged, content);
  const samples: MetricSample[] = [];
  yield* forEachInBatches(timesMs.slice(1), (endMs, index) => {
    const value = amounts[index + 1] - amounts[index];
    if (value > 0) samples.push({ startMs: timesMs[index], endMs, value });
  });
  if (samples.length === 0) return content;
  const distance = yield* createMixedSeries(
    { kind: 'distance', samples },
    (sample) => sports.find((sport) => getGapMs(sport.samples, sample) < 0) ?? sports[0],
  );
  return { ...content, series: { ...content.series, distance } };
}

/** Gives each distance sample to the sports that recorded its time, or else to the nearest. */
function* divideDistance(
  content: WorkoutContent,
  kinds: readonly SportDistanceKind[],
): Task<MetricSample[][]> {
  const curves: CumulativeCurve[] = [];
  for (const kind of kinds) curves.push(yield* createCurve(getSamples(content, kind), content));
  const sampleLists = kinds.map((): MetricSample[] => []);
  yield* forEachInBatches(
    getSamples(content, 'distance'),
    (sample) => {
      const amounts = curves.map((curve) => getAmountInRange(curve, sample));
      const sum = sumBy(amounts, (amount) => amount);
      if (sum === 0) {
        const gapsMs = kinds.map((kind) => getGapMs(getSamples(content, kind), sample));
        sampleLists[gapsMs.indexOf(Math.min(...gapsMs))].push(sample);
      }
      amounts.forEach((amount, index) => {
        if (amount > 0)
          sampleLists[index].push({ ...sample, value: sample.value * (amount / sum) });
      });
    },
    DIVISION_BATCH_SIZE,
  );
  return sampleLists;
}

/** Makes the sports' samples add up to the distance of `content`. */
export function* fitSportDistances(content: WorkoutContent): Task<WorkoutContent> {
  const kinds = SPORT_DISTANCE_KINDS.filter((kind) => content.series[kind] && content.totals[kind]);
  if (kinds.length === 0) return content;
  let fitted = content;
  if (!hasRecording(content, 'distance')) {
    const factor = (content.totals.distance ?? 0) / sumSportDistances(content);
    for (const kind of kinds) {
      fitted = yield* setSportSamples(
        fitted,
        kind,
        yield* scaleSamples(getSamples(content, kind), factor),
      );
    }
    return yield* mergeSportDistances(fitted);
  }
  for (const [index, samples] of (yield* divideDistance(content, kinds)).entries()) {
    const recorded = getSamples(content, kinds[index]);
    const isUnchanged =
      samples.length === recorded.length &&
      isSameTotal(yield* sumSamples(samples), yield* sumSamples(recorded));
    fitted = yield* setSportSamples(fitted, kinds[index], isUnchanged ? recorded : samples);
  }
  return fitted;
}
