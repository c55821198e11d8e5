import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PickedPhoto } from '@/types/services';
import { deleteTemporaryFile, moveToTemporaryFile } from './temporaryFiles';

/** The system's picker runs outside the app, so it needs no permission to read the library. */
export async function pickPhoto(): Promise<PickedPhoto | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  if (!assets) return null;
  const [{ uri: pickedUri }] = assets;
  const { uri } = await moveToTemporaryFile(pickedUri, `photo${new File(pickedUri).extension}`);
  return { uri, dispose: async () => deleteTemporaryFile(uri) };
}
