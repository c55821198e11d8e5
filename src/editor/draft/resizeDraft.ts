import { millisecondsInSecond } from 'date-fns/constants';
import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import { extendWorkout, getRecordingEndMs, moveEnd } from '@/workout/edits/moveEnd';
import { getFullRange } from '@/workout/edits/outsideData';
import { shiftWorkout } from '@/workout/edits/shiftWorkout';
import { spreadRoute } from '@/workout/edits/spreadRoute';
import { stretchWorkout } from '@/workout/edits/stretchWorkout';
import { trimWorkout } from '@/workout/edits/trimWorkout';
import { getActiveMs, getTimeAtActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import type { ResizeCommand, ResizeMode } from '../commands/command';
import type { DraftWorkout } from './draft';

/** The athlete chose to cut or fit the whole recording, with any part after the workout's own end. */
function* includeLateData(draft: DraftWorkout, command: ResizeCommand): Task<DraftWorkout> {
  const { content } = draft;
  const range = { startMs: content.startMs, endMs: getFullRange(content).endMs };
  const isChoice = command.type !== 'pace' && command.mode !== 'keep';
  return isChoice && range.endMs > content.endMs
    ? { ...draft, content: yield* extendWorkout(content, range) }
    : draft;
}

function getNewEndMs(content: WorkoutContent, command: ResizeCommand): number {
  const { startMs, endMs, totals } = content;
  if (command.type === 'end') return startMs + command.elapsedMs;
  const newActiveMs =
    command.type === 'pace'
      ? Math.round(((totals.distance ?? 0) / command.speed) * millisecondsInSecond)
      : command.activeMs;
  const activeMs = getActiveMs(content);
  return command.mode === 'fit' && activeMs > 0
    ? startMs + Math.round(((endMs - startMs) * newActiveMs) / activeMs)
    : getTimeAtActiveMs(content, newActiveMs);
}

/** Returns where `draft` starts if it lasts `elapsedMs`. A default start keeps the end in the past. */
export function getStartForLength(
  { content, defaultEndMs }: DraftWorkout,
  elapsedMs: number,
): number {
  return Math.min(content.startMs, (defaultEndMs ?? Infinity) - elapsedMs);
}

/** Returns the start and end that `resizeDraft` gives, without walking any samples. */
export function getResizedRange(draft: DraftWorkout, command: ResizeCommand): TimeRange {
  const elapsedMs = getNewEndMs(draft.content, command) - draft.content.startMs;
  const startMs =
    command.type === 'end' ? draft.content.startMs : getStartForLength(draft, elapsedMs);
  return { startMs, endMs: startMs + elapsedMs };
}

/** The times of an untimed route are generated, so it is not part of the recording. */
function getRecording({ content, isRouteUntimed }: DraftWorkout): WorkoutContent {
  return isRouteUntimed ? { ...content, route: [] } : content;
}

/** Returns how far the recording passes the end that `command` sets, or 0 if it does not. */
export function getOverrunMs(draft: DraftWorkout, command: ResizeCommand): number {
  if (command.mode === 'fit') return 0;
  return Math.max(0, getRecordingEndMs(getRecording(draft)) - getNewEndMs(draft.content, command));
}

function* resizeContent(
  draft: DraftWorkout,
  endMs: number,
  mode: ResizeMode,
): Task<WorkoutContent> {
  const { content, isRouteUntimed } = draft;
  const range = { startMs: content.startMs, endMs };
  if (endMs === content.endMs) return content;
  if (mode === 'fit') return yield* stretchWorkout(content, range);
  const recording = getRecording(draft);
  const resized = yield* mode === 'cut' ? trimWorkout(recording, range) : moveEnd(recording, endMs);
  return isRouteUntimed
    ? { ...resized, route: yield* spreadRoute({ ...content, pauses: [] }, resized) }
    : resized;
}

/** Applies a new end, duration or pace. Returns null for a pace without a distance. */
export function* resizeDraft(
  given: DraftWorkout,
  command: ResizeCommand,
): Task<DraftWorkout | null> {
  if (command.mode === 'keep' && getOverrunMs(given, command) > 0) {
    return yield* resizeDraft(given, { ...command, mode: 'fit' });
  }
  const draft = yield* includeLateData(given, command);
  const endMs = getNewEndMs(draft.content, command);
  if (endMs <= draft.content.startMs) return null;
  const resized = yield* resizeContent(draft, endMs, command.mode);
  const offsetMs = getResizedRange(draft, command).startMs - resized.startMs;
  return {
    ...draft,
    content: yield* shiftWorkout(resized, offsetMs),
    defaultEndMs: command.type === 'end' ? null : draft.defaultEndMs,
    hasDefaultDuration: false,
  };
}
