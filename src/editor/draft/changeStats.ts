import { setEntry } from '@/utils/setEntry';
import type { Task } from '@/utils/task';
import { scaleTotal } from '@/workout/edits/scaleTotal';
import type { SeriesMetricKind } from '@/workout/model/metric';
import { rescaleSeries } from '@/workout/series/rescaleSeries';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import type { DraftWorkout, OptionalStats } from './draft';

function* changeManualStats(
  draft: DraftWorkout,
  kind: SeriesMetricKind,
  stats: Partial<OptionalStats>,
  capabilities: StoreCapabilities,
): Task<DraftWorkout> {
  const { avg = null, max = null } = { ...draft.manualStats[kind], ...stats };
  const manual = avg === null && max === null ? null : { avg, max };
  const isStepRate = capabilities.getMetricStorage(draft.content.activityType, kind) === 'steps';
  const content =
    isStepRate && stats.avg === null
      ? yield* scaleTotal(draft.content, 'steps', null)
      : draft.content;
  return { ...draft, content, manualStats: setEntry(draft.manualStats, kind, manual) };
}

/** Sets an average, a maximum or both. Returns null if the recording cannot be rescaled to them. */
export function* changeStats(
  draft: DraftWorkout,
  kind: SeriesMetricKind,
  stats: Partial<OptionalStats>,
  capabilities: StoreCapabilities,
): Task<DraftWorkout | null> {
  const { content } = draft;
  const recording = content.series[kind];
  const recorded = draft.recordedStats[kind];
  if (!recording || !recorded) return yield* changeManualStats(draft, kind, stats, capabilities);

  const target = { avg: stats.avg ?? recorded.avg, max: stats.max ?? recorded.max ?? recorded.avg };
  const rescaled = yield* rescaleSeries(recording, content.pauses, target);
  if (!rescaled) return null;
  return { ...draft, content: { ...content, series: setEntry(content.series, kind, rescaled) } };
}
