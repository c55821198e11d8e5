import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import type { TrackFile, TrackFileSource } from '@/types/services';
import { copyContent } from '../../modules/android-extras';
import { createTemporaryFile, deleteTemporaryFile, moveToTemporaryFile } from './temporaryFiles';

const CHUNK_SIZE_BYTES = 64 * 1024;
/** The name that another app gives a file is only displayed; it never forms a path. */
const COPY_FILE_NAME = 'track';
const MAX_REMOUNT_DELAY_MS = 2000;
const FILE_URI_PATTERN = /^(file|content):/;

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

async function pickFile(): Promise<TrackFile | null> {
  // A MIME type filter greys out GPX files, because few providers know their type.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (!assets) return null;
  const [{ uri, name }] = assets;
  return createTrackFile(await moveToTemporaryFile(uri, COPY_FILE_NAME), name);
}

/** iOS delivers a copy in the app's own Inbox directory, with or without a /private prefix. */
function isInboxFile(uri: string): boolean {
  return uri.includes(`${Paths.document.uri.replace('file://', '')}Inbox/`);
}

async function openFile(uri: string): Promise<TrackFile> {
  const source = new File(uri);
  // `open` rejects a content:// URI, so the file is read from a copy.
  const copy = createTemporaryFile(COPY_FILE_NAME);
  await (uri.startsWith('content:') ? copyContent(uri, copy.uri) : source.copy(copy));

  if (isInboxFile(uri)) source.delete();

  // A content:// URI often ends in a database id instead of a file name.
  return createTrackFile(copy, source.extension ? source.name : 'Opened file');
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

function subscribeToOpenedFiles(onOpen: (uri: string) => void): () => void {
  const handleUrl = (url: string | null): void => {
    if (url && FILE_URI_PATTERN.test(url)) onOpen(url);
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

export const DEVICE_TRACK_FILES: TrackFileSource = { pickFile, openFile, subscribeToOpenedFiles };
