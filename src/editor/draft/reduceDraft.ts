import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { setEntry } from '@/utils/setEntry';
import type { Task } from '@/utils/task';
import { scaleTotal } from '@/workout/edits/scaleTotal';
import { shiftWorkout } from '@/workout/edits/shiftWorkout';
import type { WorkoutContent } from '@/workout/model/workout';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { changeDraftActivity } from './changeDraftActivity';
import { changeStats } from './changeStats';
import { copyMetric } from './copyMetric';
import type { DraftEdit, DraftWorkout } from './draft';
import { resizeDraft } from './resizeDraft';
import { updateDerivedValues } from './updateDerivedValues';

function* runEdit(
  draft: DraftWorkout,
  edit: DraftEdit,
  capabilities: StoreCapabilities,
): Task<DraftWorkout | null> {
  const { content } = draft;
  const changeContent = (changes: Partial<WorkoutContent>): DraftWorkout => ({
    ...draft,
    content: { ...content, ...changes },
  });

  switch (edit.type) {
    case 'activity':
      return yield* changeDraftActivity(draft, edit.activityType, capabilities);
    case 'start': {
      const offsetMs = differenceInMilliseconds(edit.startMs, content.startMs);
      if (offsetMs === 0) return draft;
      const shifted = yield* shiftWorkout(content, offsetMs);
      return { ...draft, content: shifted, defaultEndMs: null };
    }
    case 'end':
    case 'duration':
    case 'pace':
      return yield* resizeDraft(draft, edit);
    case 'timeZone':
      return changeContent({ timeZone: edit.timeZone });
    case 'effort':
      return changeContent({ effortScore: edit.effortScore });
    case 'total':
      return changeContent(yield* scaleTotal(content, edit.kind, edit.total));
    case 'stats':
      return yield* changeStats(draft, edit.kind, edit.stats, capabilities);
    case 'removeRecording':
      return changeContent({ series: setEntry(content.series, edit.kind, null) });
    case 'copyMetric':
      return yield* copyMetric(draft, edit.kind, edit.source);
  }
}

/** Returns `draft` after `edit`, or null if a recording cannot be rescaled as `edit` requires. */
export function* reduceDraft(
  draft: DraftWorkout,
  edit: DraftEdit,
  capabilities: StoreCapabilities,
): Task<DraftWorkout | null> {
  const edited = yield* runEdit(draft, edit, capabilities);
  if (edited === null || edited === draft) return edited;
  return yield* updateDerivedValues(draft, edited, capabilities);
}
