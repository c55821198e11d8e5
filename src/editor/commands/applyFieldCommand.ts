import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import type { Task } from '@/utils/task';
import { changeActivity, removeMetric } from '@/workout/edits/changeActivity';
import { setStats } from '@/workout/edits/setStats';
import { setTotal } from '@/workout/edits/setTotal';
import { shiftWorkout } from '@/workout/edits/shiftWorkout';
import type { MetricKind } from '@/workout/model/metric';
import type { WorkoutContent } from '@/workout/model/workout';
import { setSamples } from '@/workout/series/contentSeries';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { isCadenceStoredAsSteps, isKindTransferable } from '@/workout/store/metricAvailability';
import type { DraftWorkout } from '../draft/draft';
import { resizeDraft } from '../draft/resizeDraft';
import type { FieldCommand, MetricCommand } from './command';

/**
 * Where the store holds cadence as steps, the two are one value. Returns the other of them if
 * `command` would otherwise have no effect on what is stored.
 */
function getOverriddenKind(
  content: WorkoutContent,
  command: MetricCommand,
  capabilities: StoreCapabilities,
): MetricKind | null {
  if (!isCadenceStoredAsSteps(content.activityType, capabilities)) return null;
  if (command.type === 'total')
    return command.kind === 'steps' && !command.total ? 'cadence' : null;
  const isAverageTyped = 'avg' in command.stats && !content.series.cadence;
  return command.kind === 'cadence' && (isAverageTyped || command.isRecordingRemoved)
    ? 'steps'
    : null;
}

function* applyMetricCommand(
  content: WorkoutContent,
  command: MetricCommand,
  capabilities: StoreCapabilities,
): Task<WorkoutContent | null> {
  if (!isKindTransferable(command.kind, command.activityType, content.activityType, capabilities))
    return content;
  const overriddenKind = getOverriddenKind(content, command, capabilities);
  const base = overriddenKind ? yield* removeMetric(content, overriddenKind) : content;
  if (command.type === 'total') return yield* setTotal(base, command.kind, command.total);
  const { kind, stats, isRecordingRemoved } = command;
  return yield* setStats(isRecordingRemoved ? setSamples(base, kind, []) : base, kind, stats);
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
    case 'stats': {
      const edited = yield* applyMetricCommand(content, command, capabilities);
      return edited && { ...draft, content: edited };
    }
  }
}
