import { setEntry } from '@/utils/setEntry';
import { scaleTotal } from '@/workout/edits/scaleTotal';
import type { SeriesMetricKind } from '@/workout/model/metric';
import { rescaleSeries } from '@/workout/series/rescaleSeries';
import type { DraftWorkout, EditContext, OptionalStats } from './draft';

async function changeManualStats(
  draft: DraftWorkout,
  kind: SeriesMetricKind,
  stats: Partial<OptionalStats>,
  { capabilities, yieldControl }: EditContext,
): Promise<DraftWorkout> {
  const { avg = null, max = null } = { ...draft.manualStats[kind], ...stats };
  const manual = avg === null && max === null ? null : { avg, max };
  const isStepRate = capabilities.getMetricStorage(draft.content.activityType, kind) === 'steps';
  const content =
    isStepRate && stats.avg === null
      ? await scaleTotal(draft.content, 'steps', null, yieldControl)
      : draft.content;
  return { ...draft, content, manualStats: setEntry(draft.manualStats, kind, manual) };
}

/** Sets an average, a maximum or both. Returns null if the recording cannot be rescaled to them. */
export async function changeStats(
  draft: DraftWorkout,
  kind: SeriesMetricKind,
  stats: Partial<OptionalStats>,
  context: EditContext,
): Promise<DraftWorkout | null> {
  const { content } = draft;
  const recording = content.series[kind];
  const recorded = draft.recordedStats[kind];
  if (!recording || !recorded) return changeManualStats(draft, kind, stats, context);

  const target = { avg: stats.avg ?? recorded.avg, max: stats.max ?? recorded.max };
  const rescaled = await rescaleSeries(recording, content.pauses, target, context.yieldControl);
  if (!rescaled) return null;
  return { ...draft, content: { ...content, series: setEntry(content.series, kind, rescaled) } };
}
