import { SAMPLED_METRIC_KINDS, TOTAL_METRIC_KINDS } from '@/constants/metrics';
import type { StoreCapabilities } from '@/types/healthStore';
import type { MetricKind } from '@/types/metric';
import type { YieldControl } from '@/types/time';
import type { WorkoutContent } from '@/types/workout';
import { isRecordedSeries } from '@/utils/workoutParts';
import { isCadenceStoredAsSteps, isKindTransferable } from './metricAvailability';
import { trimWorkout } from './repair/trimWorkout';
import { scaleTotal } from './scaleTotal';

/** Removes the metrics of `existing` that the activity of `draft` lacks, or that would override it. */
function removeConflicts(
  existing: WorkoutContent,
  draft: WorkoutContent,
  capabilities: StoreCapabilities,
): WorkoutContent {
  const areStepsReplaced =
    isCadenceStoredAsSteps(draft.activityType, capabilities) &&
    isRecordedSeries(draft.series.cadence);
  const isConflict = (kind: MetricKind): boolean =>
    (kind === 'steps' && areStepsReplaced) ||
    !isKindTransferable(kind, existing.activityType, draft.activityType, capabilities);
  const series = { ...existing.series };
  const totals = { ...existing.totals };
  for (const kind of SAMPLED_METRIC_KINDS.filter(isConflict)) delete series[kind];
  for (const kind of TOTAL_METRIC_KINDS.filter(isConflict)) delete totals[kind];
  return { ...existing, series, totals };
}

/**
 * Returns a patch of `existing` with the times and values of the overlapping new workout `draft`.
 * What `draft` lacks stays as recorded, and a typed average does not replace a recorded curve.
 */
export async function mergeIntoWorkout(
  existing: WorkoutContent,
  draft: WorkoutContent,
  capabilities: StoreCapabilities,
  yieldControl: YieldControl,
): Promise<WorkoutContent> {
  let base = await trimWorkout(removeConflicts(existing, draft, capabilities), draft, yieldControl);
  for (const kind of TOTAL_METRIC_KINDS) {
    const total = draft.totals[kind];
    if (total !== undefined && !isRecordedSeries(draft.series[kind])) {
      base = await scaleTotal(base, kind, total, yieldControl);
    }
  }
  const series = { ...base.series };
  for (const draftSeries of Object.values(draft.series)) {
    const { kind } = draftSeries;
    if (isRecordedSeries(draftSeries) || !isRecordedSeries(series[kind]))
      series[kind] = draftSeries;
  }
  // A recording brings its own pauses, even when it has none.
  const hasDraftPauses =
    draft.pauses.length > 0 || Object.values(draft.series).some(isRecordedSeries);
  return {
    ...base,
    series,
    activityType: draft.activityType,
    totals: { ...base.totals, ...draft.totals },
    effortScore: draft.effortScore ?? base.effortScore,
    pauses: hasDraftPauses ? draft.pauses : base.pauses,
    laps: draft.laps.length > 0 ? draft.laps : base.laps,
    route: draft.route.length > 0 ? draft.route : base.route,
    device: base.device ?? draft.device,
    timeZone: base.timeZone ?? draft.timeZone,
  };
}
