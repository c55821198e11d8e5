import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import { fitTrack } from '@/workout/edits/fitTrack';
import { findRecordingEnd, moveEnd } from '@/workout/edits/moveEnd';
import { shiftWorkout } from '@/workout/edits/shiftWorkout';
import { stretchWorkout } from '@/workout/edits/stretchWorkout';
import { trimWorkout } from '@/workout/edits/trimWorkout';
import { getActiveMs, getTimeAtActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent, WorkoutTimeline } from '@/workout/model/workout';
import type { DraftWorkout, ResizeEdit } from './draft';

function getNewEndMs(timeline: WorkoutTimeline, edit: ResizeEdit): number {
  const { startMs, endMs } = timeline;
  if (edit.type === 'end') return startMs + edit.elapsedMs;
  const activeMs = getActiveMs(timeline);
  if (edit.mode === 'fit' && activeMs > 0) {
    return startMs + Math.round(((endMs - startMs) * edit.activeMs) / activeMs);
  }
  return getTimeAtActiveMs(timeline, edit.activeMs);
}

/** Returns the start and end that `resizeDraft` gives, without walking any samples. */
export function getResizedRange(
  { content, defaultEndMs }: DraftWorkout,
  edit: ResizeEdit,
): TimeRange {
  const endMs = getNewEndMs(content, edit);
  const isEndLimited = defaultEndMs !== null && edit.type !== 'end';
  const excessMs = isEndLimited ? Math.max(0, endMs - defaultEndMs) : 0;
  return { startMs: content.startMs - excessMs, endMs: endMs - excessMs };
}

/** The times of an untimed route are generated, so it is not part of the recording. */
function getRecording({ content, isRouteUntimed }: DraftWorkout): WorkoutContent {
  return isRouteUntimed ? { ...content, route: [] } : content;
}

/** Returns how far the recording passes the end that `edit` sets, or 0 if it does not. */
export function* measureOverrunMs(draft: DraftWorkout, edit: ResizeEdit): Task<number> {
  if (edit.mode === 'fit') return 0;
  const recordingEndMs = yield* findRecordingEnd(getRecording(draft));
  return Math.max(0, recordingEndMs - getNewEndMs(draft.content, edit));
}

function* resizeContent(draft: DraftWorkout, edit: ResizeEdit): Task<WorkoutContent> {
  const { content } = draft;
  const range = { startMs: content.startMs, endMs: getNewEndMs(content, edit) };
  if (edit.mode === 'fit') return yield* stretchWorkout(content, range);

  const resized =
    edit.mode === 'cut'
      ? yield* trimWorkout(getRecording(draft), range)
      : moveEnd(getRecording(draft), range.endMs);
  if (!draft.isRouteUntimed) return resized;
  const { route } = yield* fitTrack({ ...content, series: {} }, resized);
  return { ...resized, route };
}

/** Applies a new end, duration or pace. */
export function* resizeDraft(draft: DraftWorkout, edit: ResizeEdit): Task<DraftWorkout> {
  if (getNewEndMs(draft.content, edit) === draft.content.endMs) return draft;
  if (edit.mode === 'keep' && (yield* measureOverrunMs(draft, edit)) > 0) {
    return yield* resizeDraft(draft, { ...edit, mode: 'fit' });
  }
  const resized = yield* resizeContent(draft, edit);
  const offsetMs = getResizedRange(draft, edit).startMs - resized.startMs;
  return {
    ...draft,
    content: yield* shiftWorkout(resized, offsetMs),
    defaultEndMs: edit.type === 'end' ? null : draft.defaultEndMs,
  };
}
