import type { TimeRange, YieldControl } from '@/types/time';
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
export async function measureOverrunMs(
  draft: DraftWorkout,
  edit: ResizeEdit,
  yieldControl: YieldControl,
): Promise<number> {
  if (edit.mode === 'fit') return 0;
  const recordingEndMs = await findRecordingEnd(getRecording(draft), yieldControl);
  return Math.max(0, recordingEndMs - getNewEndMs(draft.content, edit));
}

async function resizeContent(
  draft: DraftWorkout,
  edit: ResizeEdit,
  yieldControl: YieldControl,
): Promise<WorkoutContent> {
  const { content } = draft;
  const range = { startMs: content.startMs, endMs: getNewEndMs(content, edit) };
  if (edit.mode === 'fit') return stretchWorkout(content, range, yieldControl);

  const resized =
    edit.mode === 'cut'
      ? await trimWorkout(getRecording(draft), range, yieldControl)
      : moveEnd(getRecording(draft), range.endMs);
  if (!draft.isRouteUntimed) return resized;
  const { route } = await fitTrack({ ...content, series: {} }, resized, yieldControl);
  return { ...resized, route };
}

/** Applies a new end, duration or pace. */
export async function resizeDraft(
  draft: DraftWorkout,
  edit: ResizeEdit,
  yieldControl: YieldControl,
): Promise<DraftWorkout> {
  if (getNewEndMs(draft.content, edit) === draft.content.endMs) return draft;
  if (edit.mode === 'keep' && (await measureOverrunMs(draft, edit, yieldControl)) > 0) {
    return resizeDraft(draft, { ...edit, mode: 'fit' }, yieldControl);
  }
  const resized = await resizeContent(draft, edit, yieldControl);
  const offsetMs = getResizedRange(draft, edit).startMs - resized.startMs;
  return {
    ...draft,
    content: await shiftWorkout(resized, offsetMs, yieldControl),
    defaultEndMs: edit.type === 'end' ? null : draft.defaultEndMs,
  };
}
