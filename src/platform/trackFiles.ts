import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import type { TrackFile, TrackFileSource } from '@/types/services';
import { StorageError } from '@/utils/storageError';
import { copyContent } from '../../modules/android-extras';
import { createTemporaryFile, deleteTemporaryFile } from './temporaryFiles';

const CHUNK_SIZE_BYTES = 64 * 1024;
/** The name that another app gives a file is only displayed; it never forms a path. */
const COPY_FILE_NAME = 'track';
/** A copy that fails with less than this left has filled the disk. */
const MIN_FREE_BYTES = 10 * 1024 * 1024;
const MAX_REMOUNT_DELAY_MS = 2000;
const FILE_URI_PATTERN = /^(file|content):/;
/** modules/android-extras reports several shared files as this, with a `uri` parameter for each. */
const SHARED_FILES_URL = 'lapwright://shared-files?';

function createTrackFile(copy: File, name: string): TrackFile {
  return {
    name,
    uri: copy.uri,
    sizeBytes: copy.size,
    async *readChunks() {
      const handle = copy.open(FileMode.ReadOnly);
      try {
        let chunk = handle.readBytes(CHUNK_SIZE_BYTES);
        while (chunk.length > 0) {
          yield chunk;
          chunk = handle.readBytes(CHUNK_SIZE_BYTES);
        }
      } finally {
        handle.close();
      }
    },
    dispose: async () => deleteTemporaryFile(copy.uri),
  };
}

/** Resolves the file that `fillCopy` writes. Nothing is left of it after a failure. */
async function copyFile(name: string, fillCopy: (copy: File) => Promise<void>): Promise<TrackFile> {
  const copy = createTemporaryFile(COPY_FILE_NAME);
  try {
    await fillCopy(copy);
    return createTrackFile(copy, name);
  } catch (cause) {
    const isDiskFull = Paths.availableDiskSpace < MIN_FREE_BYTES;
    deleteTemporaryFile(copy.uri);
    throw isDiskFull ? new StorageError(`No space is left to copy ${name}`, { cause }) : cause;
  }
}

/**
 * The picker's own copy would block the main thread for as long as an archive takes. Without it,
 * Android gives a content:// URI, and iOS a copy that the system has made for the app.
 */
async function pickDocuments(multiple: boolean): Promise<TrackFile[]> {
  // A MIME type filter greys out GPX files, because few providers know their type.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false, multiple });
  const files: TrackFile[] = [];
  try {
    for (const { uri, name } of assets ?? []) {
      const fillCopy = (copy: File): Promise<void> =>
        uri.startsWith('content:') ? copyContent(uri, copy.uri) : new File(uri).move(copy);
      files.push(await copyFile(name, fillCopy));
    }
    return files;
  } catch (error) {
    for (const file of files) await file.dispose();
    throw error;
  }
}

/** iOS delivers a copy in the app's own Inbox directory, with or without a /private prefix. */
function isInboxFile(uri: string): boolean {
  return uri.includes(`${Paths.document.uri.replace('file://', '')}Inbox/`);
}

async function openFile(uri: string): Promise<TrackFile> {
  const source = new File(uri);
  // A content:// URI often ends in a database id instead of a file name.
  const name = source.extension ? source.name : 'Opened file';
  // `open` rejects a content:// URI, so the file is read from a copy.
  return copyFile(name, (copy) => {
    if (uri.startsWith('content:')) return copyContent(uri, copy.uri);
    return isInboxFile(uri) ? source.move(copy) : source.copy(copy);
  });
}

function listOpenedUris(url: string): string[] {
  if (!url.startsWith(SHARED_FILES_URL)) return FILE_URI_PATTERN.test(url) ? [url] : [];
  const uris = new URLSearchParams(url.slice(SHARED_FILES_URL.length)).getAll('uri');
  return uris.filter((uri) => uri.startsWith('content:'));
}

let lastLaunchUrl: string | null = null;
let subscriptionCount = 0;
let lastUnsubscribeMs = -Infinity;

/**
 * When the font or display size changes, Android recreates the activity at once, with the same launch
 * URL. An athlete who closes the app and opens the same file again takes longer than that.
 */
function isRemounting(): boolean {
  return subscriptionCount > 0 || performance.now() - lastUnsubscribeMs < MAX_REMOUNT_DELAY_MS;
}

function subscribeToOpenedFiles(onOpen: (...uris: string[]) => void): () => void {
  const handleUrl = (url: string | null): void => {
    const uris = listOpenedUris(url ?? '');
    if (uris.length > 0) onOpen(...uris);
  };
  const isRemount = isRemounting();
  subscriptionCount += 1;
  void Linking.getInitialURL().then((url) => {
    if (!isRemount || url !== lastLaunchUrl) handleUrl(url);
    lastLaunchUrl = url;
  });
  const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
  return () => {
    subscriptionCount -= 1;
    lastUnsubscribeMs = performance.now();
    subscription.remove();
  };
}

export const DEVICE_TRACK_FILES: TrackFileSource = {
  pickFile: async () => (await pickDocuments(false)).at(0) ?? null,
  pickFiles: () => pickDocuments(true),
  openFile,
  subscribeToOpenedFiles,
};
