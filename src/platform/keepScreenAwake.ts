import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** On Android, both calls reject while the app has no activity, and so no screen to keep on. */
export function keepScreenAwake(): () => void {
  const tag = randomUUID();
  activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void deactivateKeepAwake(tag).catch(() => undefined);
}
