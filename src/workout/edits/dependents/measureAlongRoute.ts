import type { TimeRange } from '@/types/time';
import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import {
  clipRanges,
  compareRanges,
  containsRange,
  divideRange,
  getOverlapMs,
  subtractRanges,
} from '@/utils/timeRanges';
import { isLapOrRest } from '@/workout/model/laps';
import type { MetricSample } from '@/workout/model/metric';
import type { WorkoutContent } from '@/workout/model/workout';
import { getSamples, setSamples } from '@/workout/series/contentSeries';
import { getAmountInRange, type CumulativeCurve } from '@/workout/series/curve';
import { isNearTotal } from '@/workout/series/isSameTotal';
import { sumSamples } from '@/workout/series/samples';
import { createTotalCurve, type TotalCurve } from '@/workout/series/totalCurve';
import { createRouteCurve, type RouteKind } from './followRoute';

const SAMPLE_INTERVAL_MS = 10_000;

/** Returns a sample for each of `ranges` in which `curve` gains, multiplied by `factor`. */
function* sampleCurve(
  curve: CumulativeCurve,
  ranges: readonly TimeRange[],
  factor: number,
): Task<MetricSample[]> {
  const samples: MetricSample[] = [];
  yield* forEachInBatches(ranges, (range) => {
    const value = getAmountInRange(curve, range) * factor;
    if (value > 0) samples.push({ startMs: range.startMs, endMs: range.endMs, value });
  });
  return samples;
}

/** Adds one sample for what the total has before `samples`, and one for what it has after them. */
function* completeSamples(
  samples: readonly MetricSample[],
  workout: TimeRange,
  curve: TotalCurve,
): Task<readonly MetricSample[]> {
  if (isNearTotal(yield* sumSamples(samples), curve.total)) return samples;
  const { startMs, endMs } = workout;
  const earlierRange = { startMs, endMs: samples.at(0)?.startMs ?? endMs };
  const laterRange = { startMs: samples.at(-1)?.endMs ?? endMs, endMs };
  return (yield* sampleCurve(curve, [earlierRange], 1)).concat(
    samples,
    yield* sampleCurve(curve, [laterRange], 1),
  );
}

/** A long sample is divided by the laps, so it is also cut where the laps that change begin and end. */
function listKeptRanges(
  sample: TimeRange,
  range: TimeRange,
  { laps }: WorkoutContent,
): TimeRange[] {
  const changedLaps = laps.filter((lap) => isLapOrRest(lap) && getOverlapMs(lap, range) > 0);
  return subtractRanges(sample, [range])
    .flatMap((kept) => [...clipRanges(changedLaps, kept), ...subtractRanges(kept, changedLaps)])
    .sort(compareRanges);
}

/**
 * For a route that the athlete chose: makes the amount of `kind` in `range` that of the route,
 * whatever was recorded there. The amount at every other time stays.
 */
export function* measureAlongRoute(
  before: WorkoutContent,
  edited: WorkoutContent,
  kind: RouteKind,
  range: TimeRange,
): Task<WorkoutContent> {
  const recordedTotal = before.totals[kind];
  if (recordedTotal === undefined) return edited;
  const curve = yield* createTotalCurve(before, kind);
  const recorded = yield* completeSamples(getSamples(before, kind), before, curve);

  const earlier: MetricSample[] = [];
  const later: MetricSample[] = [];
  const keepSample = (sample: MetricSample): number =>
    (sample.startMs <= range.startMs ? earlier : later).push(sample);
  yield* forEachInBatches(recorded, (sample) => {
    if (sample.endMs <= range.startMs || sample.startMs >= range.endMs) keepSample(sample);
    else if (!containsRange(range, sample)) {
      const amount = getAmountInRange(curve, sample);
      for (const part of amount > 0 ? listKeptRanges(sample, range, before) : []) {
        keepSample({ ...part, value: (sample.value * getAmountInRange(curve, part)) / amount });
      }
    }
  });

  // Where the source's samples do not add up to its total, the new ones keep the same ratio.
  const sampleRatio = (recordedTotal && (yield* sumSamples(recorded)) / recordedTotal) || 1;
  const routeCurve = yield* createRouteCurve(edited, kind);
  const added: MetricSample[][] = [];
  for (const activeRange of subtractRanges(range, edited.pauses)) {
    added.push(
      yield* sampleCurve(routeCurve, divideRange(activeRange, SAMPLE_INTERVAL_MS), sampleRatio),
    );
  }
  const samples = earlier.concat(...added, later);
  const content = {
    ...edited,
    totals: { ...edited.totals, [kind]: (yield* sumSamples(samples)) / sampleRatio },
  };
  // Without samples a distance is spread over the whole route, which would move every split.
  return before.series[kind] || kind === 'distance'
    ? setSamples(content, kind, samples, before.series[kind]?.isManual ?? true)
    : content;
}
