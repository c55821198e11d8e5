import { ArchiveReader } from '@/formats/archives/ArchiveReader';
import { createSourceReader } from '@/formats/archives/workoutSource';
import { applyBackupDetails } from '@/formats/backup/backupDetails';
import { readBackupDetails } from '@/formats/backup/backupKind';
import { runTask } from '@/utils/task';
import type { BatchRun } from '../batchRun';
import type { ItemLoader } from '../batchServices';
import { BatchItemError } from '../itemOutcome';
import { assertFullyReadable, readItemRecord } from '../readItemRecord';
import type { ImportItem } from './importItem';
import {
  createImportContext,
  importAsNewWorkout,
  importIntoWorkout,
  importWholeRecording,
} from './importTrack';

export function createImportLoader(
  run: Pick<BatchRun, 'services' | 'choices'>,
  batchId: string,
): ItemLoader<ImportItem> {
  const { batchFiles, yieldControl } = run.services;
  const reader = new ArchiveReader(batchFiles, batchId, yieldControl);
  const readSource = createSourceReader(reader);
  const context = createImportContext(run.services);
  return {
    async loadItem({ workout, source, enteredValues, workoutId, isCutShort = false }) {
      const original = workoutId === null ? null : await readItemRecord(run, workoutId);
      if (original) assertFullyReadable(original);
      const track = await readSource(source);
      if (source.type === 'backup' && !original) {
        const details = await readBackupDetails(source.detailsLocation, reader);
        return {
          outputs: [applyBackupDetails(track, details, context.capabilities.platform)],
          originals: [],
        };
      }
      const completeWorkout = isCutShort ? importWholeRecording : importIntoWorkout;
      const result = await runTask(
        original
          ? completeWorkout(track, original, context)
          : importAsNewWorkout({ ...track, title: workout.title }, source, enteredValues, context),
        yieldControl,
      );
      if (result?.invalidValue) throw new BatchItemError(result.invalidValue);
      return result && { outputs: [result.content], originals: original ? [original] : [] };
    },
  };
}
