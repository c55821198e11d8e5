import { format as formatWithPattern } from 'date-fns/format';
import { DETAILS_EXTENSION, splitBackupDetails } from '@/formats/backup/backupDetails';
import { formatIndexRow } from '@/formats/backup/backupIndex';
import { deflateEntry, type DeflatedEntry } from '@/formats/backup/writeZip';
import { exportWorkout, findExportError } from '@/formats/exportWorkout';
import { SaveJobError } from '@/saveJob/SaveJobError';
import { toWallClockDate } from '@/utils/timeZone';
import type { WorkoutContent, WorkoutRecord } from '@/workout/model/workout';
import { WORKOUT_PARTS } from '@/workout/model/workoutParts';
import type { ExportItem } from '../batchItem';
import { finishItem, type BatchRun, type QueuedItem } from '../batchRun';
import type { BatchServices } from '../batchServices';
import {
  BatchItemError,
  createFailedOutcome,
  type ItemOutcome,
  type ItemRemark,
} from '../itemOutcome';
import { readItemRecord } from '../readItemRecord';
import { writeStagedWorkout } from './stagedWorkout';

/** The first is the track file. */
type FileSources = [extension: string, chunks: DeflatedEntry['chunks']][];

/** "workouts/2026-05-09-0730-pool-swimming-12". It holds no text from the store. */
function getEntryPrefix(
  { startMs, timeZone, activityType }: WorkoutContent,
  itemIndex: number,
): string {
  const startText = formatWithPattern(toWallClockDate(startMs, timeZone), 'yyyy-MM-dd-HHmm');
  const activityName = activityType.replace(/[A-Z]/g, '-$&').toLowerCase();
  return `workouts/${startText}-${activityName}-${itemIndex + 1}`;
}

function listBackupFiles(
  { healthStore, yieldControl }: BatchServices,
  content: WorkoutContent,
): FileSources {
  const { trackContent, details } = splitBackupDetails(content, healthStore.capabilities.platform);
  const format = findExportError(trackContent, 'fit') ? 'tcx' : 'fit';
  return [
    [format, exportWorkout(trackContent, format, yieldControl)],
    [DETAILS_EXTENSION, [new TextEncoder().encode(JSON.stringify(details))]],
  ];
}

function listFiles(services: BatchServices, item: ExportItem, record: WorkoutRecord): FileSources {
  if (item.kind === 'backup') return listBackupFiles(services, record.content);
  const errorCode = findExportError(record.content, item.format);
  const routeError = record.unreadableParts.route;
  if (errorCode === 'noRoute' && routeError) {
    throw new SaveJobError(routeError, 'The route cannot be read', { parts: ['route'] });
  }
  if (errorCode) throw new BatchItemError({ type: 'export', errorCode });
  return [[item.format, exportWorkout(record.content, item.format, services.yieldControl)]];
}

async function exportItem(run: BatchRun, item: ExportItem, index: number): Promise<ItemOutcome> {
  const { services, batchId } = run;
  const record = await readItemRecord(run, item.workoutId);
  const { content, unreadableParts } = record;
  const entries: DeflatedEntry[] = [];
  for (const [extension, chunks] of listFiles(services, item, record)) {
    const name = `${getEntryPrefix(content, index)}.${extension}`;
    entries.push({ name, ...(await deflateEntry(chunks, services.yieldControl)) });
  }

  const missingParts = WORKOUT_PARTS.filter((part) => unreadableParts[part]);
  const notes = item.kind === 'backup' ? content.notes : null;
  const indexRow = formatIndexRow({ ...content, notes }, missingParts, entries[0].name);
  await writeStagedWorkout(services.batchFiles, batchId, index, { entries, indexRow });
  const remarks: ItemRemark[] = [];
  if (unreadableParts.route === 'consentRequired') remarks.push('routeConsent');
  if (item.kind === 'backup' && record.uncopyableParts.length > 0) remarks.push('uncopiedData');
  return { state: 'done', missingParts, remarks };
}

/** Writes the files of each of `items` into the directory of the batch. Rejects with a blocker. */
export async function exportItems(run: BatchRun, items: readonly QueuedItem[]): Promise<void> {
  for (const { item, index } of items) {
    if (run.isCanceled()) return;
    if (item.kind !== 'export' && item.kind !== 'backup') {
      throw new Error(`An item of kind "${item.kind}" cannot be exported`);
    }
    await finishItem(run, index, await exportItem(run, item, index).catch(createFailedOutcome));
  }
}
