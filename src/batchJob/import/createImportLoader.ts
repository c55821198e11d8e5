import { createTrackContent } from '@/editor/trackImport/trackContent';
import { readTrackFile } from '@/formats/readTrackFile';
import { readFileChunks } from '@/utils/fileChunks';
import { runTask } from '@/utils/task';
import type { BatchServices, ItemLoader } from '../batchServices';
import type { ImportItem } from './importItem';

export function createImportLoader(
  { batchFiles, yieldControl }: BatchServices,
  batchId: string,
): ItemLoader<ImportItem> {
  return {
    async loadItem({ workout, fileName, trackIndex }) {
      const chunks = readFileChunks(batchFiles, `${batchId}/${fileName}`);
      const track = (await readTrackFile(chunks, yieldControl))[trackIndex];
      const content = await runTask(createTrackContent(track, workout.activityType), yieldControl);
      return { outputs: [content], originals: [] };
    },
    close: () => Promise.resolve(),
  };
}
