import { setEntry } from '@/utils/setEntry';
import type { Task } from '@/utils/task';
import type { SeriesMetricKind, StatsByKind } from '@/workout/model/metric';
import { SERIES_METRIC_KINDS } from '@/workout/model/metrics';
import { computeSeriesStats } from '@/workout/series/seriesStats';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { isCadenceStoredAsSteps } from '@/workout/store/metricAvailability';
import type { DraftWorkout } from './draft';
import { linkStepsAndCadence } from './linkStepsAndCadence';

/** Removes a typed average, so that the total which implies one applies instead. */
function removeManualAverage(draft: DraftWorkout, kind: SeriesMetricKind): DraftWorkout {
  const max = draft.manualStats[kind]?.max ?? null;
  const manual = max === null ? null : { avg: null, max };
  return { ...draft, manualStats: setEntry(draft.manualStats, kind, manual) };
}

/** Recomputes the statistics of changed series. A recording replaces typed figures. */
function* updateStats(previous: DraftWorkout, draft: DraftWorkout): Task<DraftWorkout> {
  const { series, pauses } = draft.content;
  const recordedStats: StatsByKind = {};
  const manualStats = { ...draft.manualStats };
  for (const kind of SERIES_METRIC_KINDS) {
    if (!series[kind]) continue;
    const isUnchanged =
      series[kind] === previous.content.series[kind] && pauses === previous.content.pauses;
    recordedStats[kind] = isUnchanged
      ? previous.recordedStats[kind]
      : yield* computeSeriesStats(series[kind], pauses);
    delete manualStats[kind];
  }
  return { ...draft, recordedStats, manualStats };
}

/** Updates all that depends on the values which differ between `previous` and `edited`. */
export function* updateDerivedValues(
  previous: DraftWorkout,
  edited: DraftWorkout,
  capabilities: StoreCapabilities,
): Task<DraftWorkout> {
  const { totals, activityType } = edited.content;
  const previousTotals = previous.content.totals;
  let draft = edited;
  if (totals.distance !== previousTotals.distance) draft = removeManualAverage(draft, 'speed');
  if (isCadenceStoredAsSteps(activityType, capabilities)) {
    if (totals.steps !== previousTotals.steps) draft = removeManualAverage(draft, 'cadence');
    draft = { ...draft, content: yield* linkStepsAndCadence(previous, draft) };
  }
  return yield* updateStats(previous, draft);
}
