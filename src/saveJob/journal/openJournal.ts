import { createStorageErrorHandler } from '@/utils/storageError';
import type { SaveServices } from '../saveServices';
import { migrateVersion1 } from './migrateVersion1';

/** Loads all that jobs depend on, once. The caller must hold the job lock. */
export async function openJournal(services: SaveServices): Promise<void> {
  const { journal, jobHooks } = services;
  if (journal.isOpen) return;
  await journal.loadTables();
  await jobHooks.loadTables();
  await migrateVersion1(services).catch(createStorageErrorHandler('Migrating version 1 failed'));
  journal.isOpen = true;
}
