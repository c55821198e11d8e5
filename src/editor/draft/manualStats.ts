import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { setEntry } from '@/utils/setEntry';
import type { Task } from '@/utils/task';
import { mapSeriesTimes } from '@/workout/edits/mapWorkoutTimes';
import type { SeriesMetricKind } from '@/workout/model/metric';
import { SERIES_METRIC_KINDS } from '@/workout/model/metrics';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent, WorkoutTimeline } from '@/workout/model/workout';
import { generateManualSeries } from '@/workout/series/generateManualSeries';
import { computeSeriesStats } from '@/workout/series/seriesStats';
import { convertCadenceToSteps } from '@/workout/series/stepCadence';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { isCadenceStoredAsSteps } from '@/workout/store/metricAvailability';
import type { DraftWorkout, ManualStats } from './draft';

/** A constant cadence that is derived from step samples has floating-point errors. */
const CONSTANT_SERIES_TOLERANCE = 1e-6;

type ContentWithStats = Pick<DraftWorkout, 'content' | 'manualStats'>;

/** Returns the average that a total fixes: speed by the distance, and cadence by stored steps. */
export function getImpliedAverage(
  content: WorkoutContent,
  kind: SeriesMetricKind,
  capabilities: StoreCapabilities,
): number | null {
  const getRate = (total: number | undefined, unitMs: number): number | null => {
    const activeMs = getActiveMs(content);
    return total && activeMs > 0 ? (total * unitMs) / activeMs : null;
  };
  if (kind === 'speed') return getRate(content.totals.distance, millisecondsInSecond);
  if (kind === 'cadence' && isCadenceStoredAsSteps(content.activityType, capabilities)) {
    return getRate(content.totals.steps, millisecondsInMinute);
  }
  return null;
}

/** Replaces each series that an earlier save generated with the figures that it was made from. */
export function* extractManualStats(
  content: WorkoutContent,
  capabilities: StoreCapabilities,
): Task<ContentWithStats> {
  const { startMs, endMs, pauses } = content;
  const recordedSeries = { ...content.series };
  const manualStats: DraftWorkout['manualStats'] = {};
  for (const kind of SERIES_METRIC_KINDS) {
    const series = content.series[kind];
    if (!series?.isManual) continue;
    const { avg, max } = yield* computeSeriesStats(series, pauses);
    manualStats[kind] = {
      avg: getImpliedAverage(content, kind, capabilities) === null ? avg : null,
      max: max - avg > CONSTANT_SERIES_TOLERANCE ? max : null,
      stored: { series, timeline: { startMs, endMs, pauses } },
    };
    delete recordedSeries[kind];
  }
  return { content: { ...content, series: recordedSeries }, manualStats };
}

function listBoundaryOffsets({ startMs, endMs, pauses }: WorkoutTimeline): number[] {
  const boundariesMs = [...pauses.flatMap((pause) => [pause.startMs, pause.endMs]), endMs];
  return boundariesMs.map((timeMs) => timeMs - startMs);
}

/** True when `manual` is unchanged from the store, and `timeline` has at most moved as a whole. */
export function hasStoredSamples(
  manual: ManualStats | undefined,
  timeline: WorkoutTimeline,
): manual is Required<ManualStats> {
  if (!manual?.stored) return false;
  return (
    listBoundaryOffsets(manual.stored.timeline).join() === listBoundaryOffsets(timeline).join()
  );
}

/** The inverse of `extractManualStats`: returns the content with samples for all typed figures. */
export function* addManualSeries(
  { content, manualStats }: ContentWithStats,
  capabilities: StoreCapabilities,
): Task<WorkoutContent> {
  let series = { ...content.series };
  for (const kind of SERIES_METRIC_KINDS) {
    const manual = manualStats[kind];
    if (!manual) continue;
    if (hasStoredSamples(manual, content)) {
      const offsetMs = content.startMs - manual.stored.timeline.startMs;
      series[kind] = yield* mapSeriesTimes(manual.stored.series, (timeMs) => timeMs + offsetMs);
      continue;
    }
    const avg = manual.avg ?? getImpliedAverage(content, kind, capabilities);
    if (avg === null || getActiveMs(content) === 0) continue;

    const stats = { avg, max: manual.max ?? avg };
    const isStepRate = capabilities.getMetricStorage(content.activityType, kind) === 'steps';
    series[kind] = generateManualSeries(
      kind,
      stats,
      content,
      isStepRate ? 'intervals' : 'instants',
    );
    if (isStepRate) {
      const steps = yield* convertCadenceToSteps(series[kind], content);
      series = setEntry(series, 'steps', steps);
    }
  }
  return { ...content, series };
}
