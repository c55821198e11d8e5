import { getDocumentAsync } from 'expo-document-picker';
import type { TrackFile, TrackFileSource } from '@/types/services';
import { showPrompt } from '../prompts/promptStore';
import { SAMPLE_FILES } from '../sampleData/sampleFiles';
import type { Scenario } from '../scenarios';
import { createMemoryTrackFile } from './memoryTrackFile';

const DISK_CHOICE = 'Choose a file from disk…';

const SEVERAL_CHOICE = 'All the GPX files';

async function pickFromDisk(multiple: boolean): Promise<TrackFile[]> {
  const { assets } = await getDocumentAsync({ base64: false, multiple });
  const files = (assets ?? []).map(async ({ name, uri }) =>
    createMemoryTrackFile(name, new Uint8Array(await (await fetch(uri)).arrayBuffer())),
  );
  return Promise.all(files);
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

  const pickFiles = async (multiple: boolean): Promise<TrackFile[]> => {
    const fileNames = Object.keys(SAMPLE_FILES);
    const choices = [...fileNames, ...(multiple ? [SEVERAL_CHOICE] : []), DISK_CHOICE];
    const choice = await showPrompt({ title: 'Choose a file', choices });
    if (choice === DISK_CHOICE) return pickFromDisk(multiple);
    const isChosen = (name: string): boolean =>
      choice === SEVERAL_CHOICE ? name.endsWith('.gpx') : name === choice;
    return Promise.all(fileNames.filter(isChosen).map(openSampleFile));
  };

  return {
    openFile: openSampleFile,
    pickFile: async () => (await pickFiles(false)).at(0) ?? null,
    pickFiles: () => pickFiles(true),
    subscribeToOpenedFiles: (onOpen) => {
      const timeoutId = setTimeout(() => launchFileName && onOpen(launchFileName));
      return () => clearTimeout(timeoutId);
    },
  };
}
