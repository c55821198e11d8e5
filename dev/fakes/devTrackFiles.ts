import { getDocumentAsync } from 'expo-document-picker';
import type { TrackFile, TrackFileSource } from '@/types/services';
import { showPrompt } from '../prompts/promptStore';
import { SAMPLE_FILES } from '../sampleData/sampleFiles';
import type { Scenario } from '../scenarios';
import { createMemoryTrackFile } from './memoryTrackFile';

const DISK_CHOICE = 'Choose a file from disk…';

async function pickFileFromDisk(): Promise<TrackFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets) return null;
  const response = await fetch(assets[0].uri);
  return createMemoryTrackFile(assets[0].name, new Uint8Array(await response.arrayBuffer()));
}

function delayChunks(file: TrackFile, delayMs: number): TrackFile {
  return {
    ...file,
    async *readChunks() {
      for await (const chunk of file.readChunks()) {
        await new Promise((resolve) => setTimeout(resolve, delayMs));
        yield chunk;
      }
    },
  };
}

/** A picker that offers generated files, and any file from disk. */
export function createDevTrackFiles({
  launchFileName,
  chunkDelayMs = 0,
}: Scenario): TrackFileSource {
  const openSampleFile = async (fileName: string): Promise<TrackFile> =>
    delayChunks(createMemoryTrackFile(fileName, SAMPLE_FILES[fileName](Date.now())), chunkDelayMs);

  return {
    openFile: openSampleFile,
    pickFile: async () => {
      const choices = [...Object.keys(SAMPLE_FILES), DISK_CHOICE];
      const choice = await showPrompt({ title: 'Choose a file', choices });
      if (choice === null) return null;
      return choice === DISK_CHOICE ? pickFileFromDisk() : openSampleFile(choice);
    },
    subscribeToOpenedFiles: (onOpen) => {
      const timeoutId = setTimeout(() => launchFileName && onOpen(launchFileName));
      return () => clearTimeout(timeoutId);
    },
  };
}
