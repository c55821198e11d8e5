import type { TimeRange } from '@/types/time';
import { forEachInBatches, mapInBatches } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import type { Task } from '@/utils/task';
import { mergeRanges } from '@/utils/timeRanges';
import type { MetricSample } from '@/workout/model/metric';
import type { WorkoutContent } from '@/workout/model/workout';
import { listRouteSteps } from '@/workout/route/routeLength';
import { getSamples, setSamples } from '@/workout/series/contentSeries';
import { accumulateSamples, getAmountInRange, type CumulativeCurve } from '@/workout/series/curve';
import { isNearTotal } from '@/workout/series/isSameTotal';
import { mapSampleValues, scaleSamples, sumSamples } from '@/workout/series/samples';

/** An amount that holds less of the route's error than this differs from the route by chance. */
const MIN_ERROR_FRACTION = 0.25;
const MIN_ROUTE_CHANGE_M = 1;

export type RouteKind = 'distance' | 'elevation';

/** The amount along the route before the edit and after it. */
interface RouteCurves {
  previous: CumulativeCurve;
  current: CumulativeCurve;
}

export function* createRouteCurve(content: WorkoutContent, kind: RouteKind): Task<CumulativeCurve> {
  return yield* accumulateSamples(yield* listRouteSteps(content, kind), content);
}

/** Removes only as much of the route's error as `amount` holds: many watches filter it already. */
function correctAmount(
  amount: number,
  range: TimeRange,
  { previous, current }: RouteCurves,
): number {
  const routeAmount = getAmountInRange(current, range);
  const error = getAmountInRange(previous, range) - routeAmount;
  const fraction = (amount - routeAmount) / error;
  const hasError = Math.abs(error) > MIN_ROUTE_CHANGE_M && fraction > MIN_ERROR_FRACTION;
  return hasError ? amount - Math.min(fraction, 1) * error : amount;
}

/** Returns the indexes of the samples that overlap `range`. The second is exclusive. */
function findOverlappingIndexes(
  samples: readonly MetricSample[],
  range: TimeRange,
): [number, number] {
  return [
    findFirstIndex(samples, ({ endMs }) => endMs > range.startMs),
    findFirstIndex(samples, ({ startMs }) => startMs >= range.endMs),
  ];
}

/** A sample is one measurement, so it is compared with the route as a whole. */
function widenToSamples(samples: readonly MetricSample[], range: TimeRange): TimeRange {
  const overlapping = samples.slice(...findOverlappingIndexes(samples, range));
  return {
    startMs: Math.min(range.startMs, overlapping.at(0)?.startMs ?? Infinity),
    endMs: Math.max(range.endMs, overlapping.at(-1)?.endMs ?? -Infinity),
  };
}

function* correctSamples(
  samples: readonly MetricSample[],
  ranges: readonly TimeRange[],
  curves: RouteCurves,
): Task<readonly MetricSample[]> {
  const widenedRanges = yield* mapInBatches(ranges, (range) => widenToSamples(samples, range));
  const mergedRanges = mergeRanges(widenedRanges);
  yield;
  const corrected = samples.slice();
  let isChanged = false;
  for (const range of mergedRanges) {
    yield;
    const [startIndex, endIndex] = findOverlappingIndexes(samples, range);
    const recorded = samples.slice(startIndex, endIndex);
    const recordedSum = yield* sumSamples(recorded);
    const sum = correctAmount(recordedSum, range, curves);
    if (sum === recordedSum) continue;
    const alongRoute = yield* mapSampleValues(recorded, (sample) =>
      getAmountInRange(curves.current, sample),
    );
    const routeSum = yield* sumSamples(alongRoute);
    const [weights, weightSum] = routeSum > 0 ? [alongRoute, routeSum] : [recorded, recordedSum];
    const parts = yield* scaleSamples(weights, weightSum > 0 ? sum / weightSum : 1);
    yield* forEachInBatches(parts, (part, index) => (corrected[startIndex + index] = part));
    isChanged = true;
  }
  return isChanged ? corrected : samples;
}

/** Corrects the samples and the total of `kind` for a route that changed in `ranges`. */
export function* followRoute(
  before: WorkoutContent,
  edited: WorkoutContent,
  kind: RouteKind,
  ranges: readonly TimeRange[],
): Task<WorkoutContent> {
  const recordedTotal = edited.totals[kind];
  if (recordedTotal === undefined) return edited;
  const curves = {
    previous: yield* createRouteCurve(before, kind),
    current: yield* createRouteCurve(edited, kind),
  };
  const recordedSum = yield* sumSamples(getSamples(edited, kind));
  const samples = yield* correctSamples(getSamples(edited, kind), ranges, curves);
  const total =
    samples.length > 0 && isNearTotal(recordedSum, recordedTotal)
      ? recordedTotal + ((yield* sumSamples(samples)) - recordedSum)
      : correctAmount(recordedTotal, edited, curves);
  return setSamples({ ...edited, totals: { ...edited.totals, [kind]: total } }, kind, samples);
}
