import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { setEntry } from '@/utils/setEntry';
import type { Task } from '@/utils/task';
import { changeActivity, removeMetric } from '@/workout/edits/changeActivity';
import { correctTotal } from '@/workout/edits/correctTotal';
import { setStats } from '@/workout/edits/setStats';
import { shiftWorkout } from '@/workout/edits/shiftWorkout';
import type { MetricKind } from '@/workout/model/metric';
import type { WorkoutContent } from '@/workout/model/workout';
import { setSamples } from '@/workout/series/contentSeries';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { isCadenceStoredAsSteps, isKindTransferable } from '@/workout/store/metricAvailability';
import type { DraftWorkout } from '../draft/draft';
import { resizeDraft } from '../draft/resizeDraft';
import type { FieldCommand, MetricCommand, StatsCommand } from './command';

/**
 * Returns the metric that `command` removes beside its own. Resting energy has no field, so it goes
 * with the active energy. Where the store holds cadence as steps, the two are one value, and the
 * other goes if `command` would otherwise have no effect on what is stored.
 */
function getOverriddenKind(
  content: WorkoutContent,
  command: MetricCommand,
  capabilities: StoreCapabilities,
): MetricKind | null {
  const clearedKind = command.type === 'total' && !command.total ? command.kind : null;
  if (clearedKind === 'energy') return 'restingEnergy';
  if (!isCadenceStoredAsSteps(content.activityType, capabilities)) return null;
  if (command.type === 'total') return clearedKind === 'steps' ? 'cadence' : null;
  const isAverageTyped = 'avg' in command.stats && !content.series.cadence;
  return command.kind === 'cadence' && (isAverageTyped || command.isRecordingRemoved)
    ? 'steps'
    : null;
}

function* applyStatsCommand(
  draft: DraftWorkout,
  { kind, stats: typedStats, isRecordingRemoved }: StatsCommand,
): Task<DraftWorkout> {
  const stats = { ...draft.unscalableStats[kind], ...typedStats };
  const content = isRecordingRemoved ? setSamples(draft.content, kind, []) : draft.content;
  const edited = yield* setStats(content, kind, stats);
  return {
    ...draft,
    content: edited ?? content,
    unscalableStats: setEntry(draft.unscalableStats, kind, edited ? null : stats),
  };
}

function* applyMetricCommand(
  draft: DraftWorkout,
  command: MetricCommand,
  capabilities: StoreCapabilities,
): Task<DraftWorkout> {
  const { activityType } = draft.content;
  if (!isKindTransferable(command.kind, command.activityType, activityType, capabilities))
    return draft;
  const overriddenKind = getOverriddenKind(draft.content, command, capabilities);
  const content = overriddenKind
    ? yield* removeMetric(draft.content, overriddenKind)
    : draft.content;
  if (command.type === 'stats') return yield* applyStatsCommand({ ...draft, content }, command);
  return { ...draft, content: yield* correctTotal(content, command.kind, command.total) };
}

export function* applyFieldCommand(
  draft: DraftWorkout,
  command: FieldCommand,
  capabilities: StoreCapabilities,
): Task<DraftWorkout | null> {
  const { content } = draft;
  switch (command.type) {
    case 'activity':
      return {
        ...draft,
        content: yield* changeActivity(content, command.activityType, capabilities),
      };
    case 'start': {
      const offsetMs = differenceInMilliseconds(command.startMs, content.startMs);
      return { ...draft, content: yield* shiftWorkout(content, offsetMs), defaultEndMs: null };
    }
    case 'timeZone':
      return {
        ...draft,
        content: { ...content, timeZone: command.timeZone },
        isTimeZonePicked: true,
      };
    case 'effort':
      return { ...draft, content: { ...content, effortScore: command.effortScore } };
    case 'end':
    case 'duration':
    case 'pace':
      return yield* resizeDraft(draft, command);
    case 'total':
    case 'stats':
      return yield* applyMetricCommand(draft, command, capabilities);
  }
}
