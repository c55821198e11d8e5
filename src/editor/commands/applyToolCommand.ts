import type { Task } from '@/utils/task';
import { cleanUpWorkout } from '@/workout/edits/cleanUpWorkout';
import { copyAltitudes } from '@/workout/edits/copyAltitudes';
import { updateDependents } from '@/workout/edits/dependents/updateDependents';
import { excludeEdgePauses } from '@/workout/edits/edgePauses';
import { finishRoute } from '@/workout/edits/finishRoute';
import { fixSection } from '@/workout/edits/fixSection';
import { getJoinError } from '@/workout/edits/joinCandidates';
import { joinWorkouts } from '@/workout/edits/joinWorkouts';
import { editLengths } from '@/workout/edits/lengths/editLengths';
import { extendWorkout } from '@/workout/edits/moveEnd';
import { getFullRange } from '@/workout/edits/outsideData';
import { relapWorkout } from '@/workout/edits/relapWorkout';
import { setTotals } from '@/workout/edits/setTotal';
import { splitWorkout } from '@/workout/edits/splitWorkout';
import { trimWorkout } from '@/workout/edits/trimWorkout';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import type { DraftWorkout } from '../draft/draft';
import { applyTrack } from '../trackImport/applyTrack';
import { applyCombineCommand } from './applyCombineCommand';
import type { ToolCommand } from './command';

export function* applyToolCommand(
  draft: DraftWorkout,
  command: ToolCommand,
  capabilities: StoreCapabilities,
): Task<DraftWorkout | null> {
  const { content } = draft;
  const { startMs, endMs } = content;
  if ('elapsedMs' in command && command.elapsedMs !== endMs - startMs) return null;
  const withOwnTimes = { ...draft, defaultEndMs: null, hasDefaultDuration: false };

  switch (command.type) {
    case 'trim': {
      const range = { startMs: startMs + command.fromMs, endMs: startMs + command.toMs };
      const trimmed = yield* trimWorkout(content, excludeEdgePauses(range, content.pauses));
      return { ...withOwnTimes, content: yield* setTotals(trimmed, command.totals) };
    }
    case 'split': {
      const { offsetMs, activityTypes, firstTotals } = command;
      const parts = yield* splitWorkout(
        content,
        startMs + offsetMs,
        activityTypes,
        capabilities,
        firstTotals,
      );
      return { ...withOwnTimes, content: parts[0], secondPart: parts[1] };
    }
    case 'join': {
      const { record, activityType } = command;
      if (getJoinError(content, record.content)) return null;
      const joined = yield* joinWorkouts(content, record.content, activityType, capabilities);
      return {
        ...withOwnTimes,
        content: joined,
        isRouteUntimed: false,
        originals: [...draft.originals, record],
      };
    }
    case 'fixSection': {
      const range = { startMs: startMs + command.fromMs, endMs: startMs + command.toMs };
      const section = yield* fixSection(content, range, command);
      return section && { ...withOwnTimes, content: section.content };
    }
    case 'finishRoute': {
      const section = yield* finishRoute(content, command);
      return section && { ...withOwnTimes, content: section.content };
    }
    case 'cleanUp':
      return { ...draft, content: yield* cleanUpWorkout(content, command.kinds) };
    case 'combine':
      return yield* applyCombineCommand(withOwnTimes, command, capabilities);
    case 'laps': {
      const relapped = yield* relapWorkout(content, command.rule);
      return relapped && { ...withOwnTimes, content: relapped };
    }
    case 'lengths': {
      const edited = yield* editLengths(content, command);
      return edited && { ...withOwnTimes, content: edited };
    }
    case 'extend':
      return { ...draft, content: yield* extendWorkout(content, getFullRange(content)) };
    case 'import':
      return yield* applyTrack(draft, command, capabilities);
    case 'altitudes': {
      const result = yield* copyAltitudes(content, command.route);
      return result && { ...draft, content: result };
    }
    case 'removeRoute':
      return {
        ...draft,
        content: yield* updateDependents(content, { ...content, route: [] }),
        routeOrigin: 'none',
        isRouteUntimed: false,
      };
  }
}
