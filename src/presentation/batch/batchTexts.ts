import { format as formatWithPattern } from 'date-fns/format';
import type { BatchKind } from '@/batchJob/batchItem';
import type { DisplayFormat } from '@/types/settings';
import { formatCalendarDate } from '../format/dateFormat';

interface BatchTexts {
  name: string;
  gerund: string;
  participle: string;
  recentHeading: string;
}

export const BATCH_TEXTS: Record<BatchKind, BatchTexts> = {
  import: {
    name: 'Import',
    gerund: 'Importing',
    participle: 'imported',
    recentHeading: 'Just saved',
  },
  edit: {
    name: 'Change',
    gerund: 'Changing',
    participle: 'changed',
    recentHeading: 'Just changed',
  },
  delete: {
    name: 'Deletion',
    gerund: 'Deleting',
    participle: 'deleted',
    recentHeading: 'Just deleted',
  },
  export: {
    name: 'Export',
    gerund: 'Exporting',
    participle: 'exported',
    recentHeading: 'Just added',
  },
  backup: {
    name: 'Backup',
    gerund: 'Backing up',
    participle: 'backed up',
    recentHeading: 'Just added',
  },
  undo: { name: 'Undo', gerund: 'Undoing', participle: 'undone', recentHeading: 'Just undone' },
};

export const BATCH_IN_PROGRESS_TEXT =
  'Lapwright is still working through other workouts. Let that finish, or stop it first.';

export const BATCH_STORAGE_TEXT =
  'Lapwright couldn’t start. Free up some space on your phone, then try again.';

/** "lapwright-backup-2027-01-08.zip". */
export function buildArchiveName(kind: BatchKind, nowMs: number): string {
  return `lapwright-${kind}-${formatWithPattern(nowMs, 'yyyy-MM-dd')}.zip`;
}

/** "2 Mar 2022 – 8 Jan 2027", or one date. */
export function formatDateSpan(firstMs: number, lastMs: number, format: DisplayFormat): string {
  const dateTexts = [firstMs, lastMs].map((timeMs) => formatCalendarDate(timeMs, null, format));
  return [...new Set(dateTexts)].join(' – ');
}
