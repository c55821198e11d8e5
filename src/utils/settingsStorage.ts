import { z } from 'zod';
import type { KeyValueStorage } from '@/types/services';
import type { Settings, UnitSystem } from '@/types/settings';
import { parseStoredJson } from './storedJson';

const SETTINGS_KEY = 'lapwright.settings';

const STORED_SETTINGS_SCHEMA = z.object({
  version: z.literal(1),
  settings: z.object({
    units: z.enum(['metric', 'imperial']),
    defaultSaveMode: z.enum(['replace', 'keep']),
    permissionAsked: z.boolean(),
    maxHeartRateBpm: z.number().positive().optional(),
  }),
});

/** Resolves the initial settings when the stored ones are absent, damaged or unreadable. */
export async function readSettings(
  storage: KeyValueStorage,
  deviceUnits: UnitSystem,
): Promise<Settings> {
  const text = await storage.getItem(SETTINGS_KEY).catch(() => null);
  const stored = parseStoredJson(text, STORED_SETTINGS_SCHEMA);
  return (
    stored?.settings ?? { units: deviceUnits, defaultSaveMode: 'replace', permissionAsked: false }
  );
}

export function writeSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.setItem(SETTINGS_KEY, JSON.stringify({ version: 1, settings }));
}
