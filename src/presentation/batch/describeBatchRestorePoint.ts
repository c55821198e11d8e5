import type { BatchRestorePoint } from '@/saveJob/saveJob';
import type { DisplayFormat } from '@/types/settings';
import { formatRelativeDateTime } from '../format/dateFormat';
import { formatCount, formatFileSize, formatWordList, joinWithDots } from '../format/textFormat';
import { describeExpiry } from '../saving/describeRestorePoint';
import { formatDateSpan } from './batchTexts';

type Change = keyof BatchRestorePoint['counts'];

const CHANGE_TEXTS: Record<Change, { done: string; undone: string; effect: string }> = {
  added: { done: 'imported', undone: 'brought back', effect: 'Added workouts are removed.' },
  replaced: {
    done: 'changed',
    undone: 'changed back',
    effect: 'Changed workouts go back to how they were.',
  },
  deleted: {
    done: 'deleted',
    undone: 'removed',
    effect: 'Deleted workouts come back with their routes and metrics.',
  },
};

interface BatchRestorePointTexts {
  /** "1,212 workouts imported". */
  title: string;
  /** The dates of the oldest and the newest workout. */
  dates: string;
  heading: string;
  availability: string;
  effect: string;
}

function getCauseLabel({ action, counts }: BatchRestorePoint): string {
  if (action === 'save') return counts.added > 0 ? 'Imported' : 'Changed';
  return action === 'delete' ? 'Deleted' : 'Undone';
}

export function describeBatchRestorePoint(
  point: BatchRestorePoint,
  format: DisplayFormat,
  nowMs: number,
): BatchRestorePointTexts {
  const { action, counts, sizeBytes } = point;
  const changes = (Object.keys(counts) as Change[]).filter((change) => counts[change] > 0);
  const describeChange = (change: Change): string =>
    `${formatCount(counts[change], 'workout', format)} ${CHANGE_TEXTS[change][action === 'restore' ? 'undone' : 'done']}`;
  return {
    title: formatWordList(changes.map(describeChange)),
    dates: formatDateSpan(point.firstStartMs, point.lastStartMs, format),
    heading: joinWithDots([
      getCauseLabel(point),
      formatRelativeDateTime(point.finishedAtMs, null, format, nowMs),
    ]),
    availability: joinWithDots([
      describeExpiry(point.expiresAtMs, format, nowMs),
      sizeBytes > 0 && formatFileSize(sizeBytes, format),
    ]),
    effect: changes.map((change) => CHANGE_TEXTS[change].effect).join(' '),
  };
}
