import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { setEntry } from '@/utils/setEntry';
import { scaleTotal } from '@/workout/edits/scaleTotal';
import { shiftWorkout } from '@/workout/edits/shiftWorkout';
import type { WorkoutContent } from '@/workout/model/workout';
import { changeDraftActivity } from './changeDraftActivity';
import { changeStats } from './changeStats';
import { copyMetric } from './copyMetric';
import type { DraftEdit, DraftWorkout, EditContext } from './draft';
import { resizeDraft } from './resizeDraft';
import { updateDerivedValues } from './updateDerivedValues';

async function runEdit(
  draft: DraftWorkout,
  edit: DraftEdit,
  context: EditContext,
): Promise<DraftWorkout | null> {
  const { content } = draft;
  const { yieldControl } = context;
  const changeContent = (changes: Partial<WorkoutContent>): DraftWorkout => ({
    ...draft,
    content: { ...content, ...changes },
  });

  switch (edit.type) {
    case 'activity':
      return changeDraftActivity(draft, edit.activityType, context);
    case 'start': {
      const offsetMs = differenceInMilliseconds(edit.startMs, content.startMs);
      if (offsetMs === 0) return draft;
      const shifted = await shiftWorkout(content, offsetMs, yieldControl);
      return { ...draft, content: shifted, defaultEndMs: null };
    }
    case 'end':
    case 'duration':
    case 'pace':
      return resizeDraft(draft, edit, yieldControl);
    case 'timeZone':
      return changeContent({ timeZone: edit.timeZone });
    case 'effort':
      return changeContent({ effortScore: edit.effortScore });
    case 'total':
      return changeContent(await scaleTotal(content, edit.kind, edit.total, yieldControl));
    case 'stats':
      return changeStats(draft, edit.kind, edit.stats, context);
    case 'removeRecording':
      return changeContent({ series: setEntry(content.series, edit.kind, null) });
    case 'copyMetric':
      return copyMetric(draft, edit.kind, edit.source, yieldControl);
  }
}

/** Returns `draft` after `edit`, or null if a recording cannot be rescaled as `edit` requires. */
export async function reduceDraft(
  draft: DraftWorkout,
  edit: DraftEdit,
  context: EditContext,
): Promise<DraftWorkout | null> {
  const edited = await runEdit(draft, edit, context);
  if (edited === null || edited === draft) return edited;
  return updateDerivedValues(draft, edited, context);
}
