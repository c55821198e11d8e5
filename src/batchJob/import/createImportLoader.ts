import { ArchiveReader } from '@/formats/archives/ArchiveReader';
import { createSourceReader } from '@/formats/archives/workoutSource';
import { runTask } from '@/utils/task';
import type { BatchRun } from '../batchRun';
import type { ItemLoader } from '../batchServices';
import { BatchItemError } from '../itemOutcome';
import { assertFullyReadable, readItemRecord } from '../readItemRecord';
import type { ImportItem } from './importItem';
import { createImportContext, importAsNewWorkout, importIntoWorkout } from './importTrack';

export function createImportLoader(
  run: Pick<BatchRun, 'services' | 'choices'>,
  batchId: string,
): ItemLoader<ImportItem> {
  const { batchFiles, yieldControl } = run.services;
  const readSource = createSourceReader(new ArchiveReader(batchFiles, batchId, yieldControl));
  const context = createImportContext(run.services);
  return {
    async loadItem({ source, enteredValues, workoutId }) {
      const original = workoutId === null ? null : await readItemRecord(run, workoutId);
      if (original) assertFullyReadable(original);
      const track = await readSource(source);
      const result = await runTask(
        original
          ? importIntoWorkout(track, original, context)
          : importAsNewWorkout(track, enteredValues, context),
        yieldControl,
      );
      if (result?.invalidValue) throw new BatchItemError(result.invalidValue);
      return result && { outputs: [result.content], originals: original ? [original] : [] };
    },
  };
}
