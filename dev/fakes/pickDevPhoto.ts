import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PickedPhoto } from '@/types/services';
import { showPrompt } from '../prompts/promptStore';
import { SAMPLE_PHOTOS } from '../sampleData/samplePhotos';

const DISK_CHOICE = 'Choose a photo from disk…';

async function pickUriFromDisk(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets && assets[0].uri;
}

/** A picker that offers drawn pictures, and any image from disk. */
export async function pickDevPhoto(): Promise<PickedPhoto | null> {
  const choices = [...Object.keys(SAMPLE_PHOTOS), DISK_CHOICE];
  const choice = await showPrompt({ title: 'Choose a photo', choices });
  if (choice === null) return null;
  const uri = choice === DISK_CHOICE ? await pickUriFromDisk() : SAMPLE_PHOTOS[choice]();
  return uri === null ? null : { uri, dispose: () => Promise.resolve() };
}
