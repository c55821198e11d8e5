import type { WorkoutAttributes } from './workout';

/**
 * Returns the only text from the store that enters an export: device and source names can hold a
 * person's name. Control characters are removed, because XML cannot represent them.
 */
export function getDeviceModel({ device }: WorkoutAttributes): string | undefined {
  return device?.model?.replace(/[^\x20-\ufffd]/g, '').trim() || undefined;
}
