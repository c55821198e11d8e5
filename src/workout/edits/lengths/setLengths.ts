import { mapInBatches } from '@/utils/batches';
import { mergeSorted } from '@/utils/mergeSorted';
import type { Task } from '@/utils/task';
import { compareRanges, mergeRanges, subtractRanges } from '@/utils/timeRanges';
import { createLap, isPoolLength, selectLengths, type WorkoutLap } from '@/workout/model/laps';
import type { MetricSample } from '@/workout/model/metric';
import type { WorkoutContent } from '@/workout/model/workout';
import {
  getCommonStroke,
  listLengths,
  sumDistances,
  type PoolLength,
} from '@/workout/pool/poolLengths';
import { setSamples } from '@/workout/series/contentSeries';
import { getAmountInRange } from '@/workout/series/curve';
import { isSameTotal } from '@/workout/series/isSameTotal';
import { scaleSamples, sumSamples } from '@/workout/series/samples';
import { createTotalCurve } from '@/workout/series/totalCurve';

/** A smaller difference between a distance and the sum of its lengths comes from rounding. */
const MIN_UNCOUNTED_DISTANCE_M = 5;

/** Returns `lap` after the lengths in it changed from `previous` to `current`. */
function updateSet(
  lap: WorkoutLap,
  previous: readonly PoolLength[],
  current: readonly PoolLength[],
): WorkoutLap {
  if (previous.length === 0) return lap;
  const distanceM =
    lap.distanceM && lap.distanceM + (sumDistances(current) - sumDistances(previous));
  if (lap.kind !== 'lap') return { ...lap, distanceM };
  if (current.length === 0) {
    const { startMs, endMs, energyKcal } = lap;
    return (distanceM ?? 0) < MIN_UNCOUNTED_DISTANCE_M
      ? createLap({ kind: 'rest', startMs, endMs, energyKcal, distanceM: 0 })
      : { ...lap, distanceM };
  }
  const [{ startMs }, { endMs }] = [current[0], current[current.length - 1]];
  const stroke = getCommonStroke(current);
  return {
    ...lap,
    distanceM,
    startMs: startMs > previous[0].startMs ? startMs : lap.startMs,
    endMs: endMs < previous[previous.length - 1].endMs ? endMs : lap.endMs,
    stroke: stroke === getCommonStroke(previous) ? lap.stroke : stroke,
  };
}

/** Returns the laps of `content` with `lengths` in place of its own, and each set updated. */
export function* replaceLengthLaps(
  content: WorkoutContent,
  lengths: readonly PoolLength[],
): Task<WorkoutLap[]> {
  const previous = yield* listLengths(content);
  const otherLaps = yield* mapInBatches(
    content.laps.filter((lap) => !isPoolLength(lap)),
    (lap) => updateSet(lap, selectLengths(previous, lap), selectLengths(lengths, lap)),
  );
  return yield* mergeSorted(otherLaps, lengths, compareRanges);
}

/** Returns the distance that no length counts, such as a logged drill, in the time between them. */
function* listUncountedSamples(
  content: WorkoutContent,
  lengths: readonly PoolLength[],
): Task<readonly MetricSample[]> {
  const previous = yield* listLengths(content);
  const uncountedM = (content.totals.distance ?? 0) - sumDistances(previous);
  if (uncountedM < MIN_UNCOUNTED_DISTANCE_M) return [];
  const gaps = subtractRanges(content, mergeRanges([...previous, ...lengths]));
  const curve = yield* createTotalCurve(content, 'distance');
  const measuredGaps = gaps
    .map((gap) => ({ ...gap, value: getAmountInRange(curve, gap) }))
    .filter(({ value }) => value > 0);
  const weights =
    measuredGaps.length > 0
      ? measuredGaps
      : gaps.map((gap) => ({ ...gap, value: gap.endMs - gap.startMs }));
  return yield* scaleSamples(weights, uncountedM / (yield* sumSamples(weights)));
}

/**
 * Replaces the lengths of `content`. Each gets one distance sample, because HealthKit stores no
 * distance with a lap. The caller ends with `updateDependents`.
 */
export function* setLengths(
  content: WorkoutContent,
  lengths: readonly PoolLength[],
): Task<WorkoutContent> {
  const samples = yield* mergeSorted(
    yield* mapInBatches(lengths, ({ startMs, endMs, distanceM }) => ({
      startMs,
      endMs,
      value: distanceM,
    })),
    yield* listUncountedSamples(content, lengths),
    compareRanges,
  );
  const sum = yield* sumSamples(samples);
  const { distance = 0 } = content.totals;
  const totals = { ...content.totals, distance: isSameTotal(sum, distance) ? distance : sum };
  const laps = yield* replaceLengthLaps(content, lengths);
  return setSamples({ ...content, totals, laps }, 'distance', samples, false);
}
