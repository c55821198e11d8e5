import type { TimeRange } from '@/types/time';
import { setEntry } from '@/utils/setEntry';
import type { Task } from '@/utils/task';
import { getEnclosingRange, mergeRanges, subtractRanges } from '@/utils/timeRanges';
import { isPoolLength } from '@/workout/model/laps';
import type { TotalMetricKind } from '@/workout/model/metric';
import { SERIES_METRIC_KINDS, TOTAL_METRIC_KINDS } from '@/workout/model/metrics';
import type { WorkoutContent, WorkoutTimeline } from '@/workout/model/workout';
import { followSportDistances } from '../dependents/followSportDistances';
import { updateDependents } from '../dependents/updateDependents';
import { joinDetails, selectEffort } from '../joinDetails';
import type { MergedPart } from '../mergeParts';
import { addZeroRestingEnergy, hasOnlyTotalEnergy, includeRestingEnergy } from '../totalEnergy';
import { combineLaps, listAddedLaps } from './combineLaps';
import {
  hasMergedPart,
  isCountedByLength,
  orderPair,
  type CombineSources,
  type OrderedPair,
  type RecordingPair,
} from './combineSources';
import { applyAltitudes, fillRoute } from './fillRoute';
import { fillSeries } from './fillSeries';
import { fillTotal } from './fillTotal';

/** The pace depends on the pauses, so `fallback` adds its own only outside the time of `source`. */
export function combineTimelines({ source, fallback }: OrderedPair): WorkoutTimeline {
  const addedPauses = fallback.pauses.flatMap((pause) => subtractRanges(pause, [source]));
  return {
    ...getEnclosingRange(source, fallback),
    pauses:
      addedPauses.length > 0 ? mergeRanges([...source.pauses, ...addedPauses]) : source.pauses,
  };
}

/** Returns where no total is added: in a pause, and in a pool outside the lengths that are added. */
function listUnfilledRanges(
  lapPair: OrderedPair,
  timeline: WorkoutTimeline,
  kind: TotalMetricKind,
): readonly TimeRange[] {
  return isCountedByLength(kind) && lapPair.source.laps.some(isPoolLength)
    ? subtractRanges(timeline, listAddedLaps(lapPair, timeline).filter(isPoolLength))
    : timeline.pauses;
}

/** Where the energy's source has only total calories, the other side fills them with its own total. */
function* matchEnergy(pair: RecordingPair, sources: CombineSources): Task<RecordingPair> {
  if (!hasOnlyTotalEnergy([orderPair(pair, sources, 'energy').source])) return pair;
  return {
    base: yield* includeRestingEnergy(pair.base),
    other: yield* includeRestingEnergy(pair.other),
  };
}

/** Resting energy must cover the time in which total calories have filled the active energy. */
function* extendRestingEnergy(
  combined: WorkoutContent,
  { source, fallback }: OrderedPair,
): Task<WorkoutContent> {
  const isFilled =
    hasOnlyTotalEnergy([fallback]) && combined.totals.energy !== source.totals.energy;
  return isFilled && combined.series.restingEnergy
    ? yield* addZeroRestingEnergy(combined, fallback)
    : combined;
}

/**
 * Returns one workout over the time of both overlapping recordings. Each part comes from one side,
 * and the other side adds only to the time in which that one did not record it.
 */
export function* combineWorkouts(
  recordings: RecordingPair,
  sources: CombineSources,
): Task<WorkoutContent> {
  const pair = yield* matchEnergy(recordings, sources);
  const { base, other } = pair;
  /** Orders the pair by the first of `parts` that either side has. */
  const orderBy = (...parts: MergedPart[]): OrderedPair =>
    orderPair(
      pair,
      sources,
      parts.find((part) => hasMergedPart(base, part) || hasMergedPart(other, part)) ?? parts[0],
    );
  const timelinePair = orderBy('distance', 'route');
  const timeline = combineTimelines(timelinePair);

  const route = yield* fillRoute(orderBy('route'), timeline.pauses);
  const combined: WorkoutContent = {
    ...base,
    ...timeline,
    ...joinDetails(base, other, [orderBy('energy').source]),
    ...selectEffort(base, other),
    route: yield* applyAltitudes(route, orderBy('elevation', 'route')),
  };
  for (const kind of SERIES_METRIC_KINDS) {
    const ordered = orderBy(kind);
    combined.series = setEntry(
      combined.series,
      kind,
      yield* fillSeries(ordered, kind, timeline.pauses),
    );
    combined.summaryStats = setEntry(
      combined.summaryStats,
      kind,
      ordered.source.summaryStats[kind],
    );
  }
  const lapPair = orderBy('laps', 'distance');
  for (const kind of TOTAL_METRIC_KINDS) {
    const filled = yield* fillTotal(
      orderBy(kind),
      kind,
      listUnfilledRanges(lapPair, timeline, kind),
    );
    combined.series = setEntry(combined.series, kind, filled.series[kind]);
    combined.totals = setEntry(combined.totals, kind, filled.totals[kind]);
  }
  combined.laps = yield* combineLaps(lapPair, combined);
  combined.poolLengthM = lapPair.source.poolLengthM ?? lapPair.fallback.poolLengthM;
  const updated = yield* updateDependents(
    timelinePair.source,
    yield* extendRestingEnergy(combined, orderBy('energy')),
  );
  // The sports can come from the side whose distance was not taken.
  return yield* followSportDistances(timelinePair.fallback, updated);
}
