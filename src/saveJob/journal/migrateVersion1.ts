import { z } from 'zod';
import { parseStoredJson } from '@/utils/storedJson';
import { recordDeletedWorkouts } from '../finishJob';
import type { SaveServices } from '../saveServices';
import { readSnapshotVersion } from '../snapshots';
import { WORKOUT_REF_SCHEMA } from '../workoutRef';
import { ACTION_SCHEMA, JOB_ID_SCHEMA, type JobRecord } from './journalEntry';

const JOURNAL_KEY = 'lapwright.journal';

const ENTRY_SCHEMA = z.object({
  jobId: JOB_ID_SCHEMA,
  action: ACTION_SCHEMA,
  step: z.enum(['writing', 'removing', 'finished']),
  updatedAtMs: z.number(),
  outputs: z.array(WORKOUT_REF_SCHEMA),
  originals: z.array(WORKOUT_REF_SCHEMA),
  /** The store ids of the originals that the job deletes. Empty if it could not verify its outputs. */
  removalIds: z.array(z.string()),
  restoration: z.object({ jobId: JOB_ID_SCHEMA, previousKeys: z.array(z.string()) }).optional(),
});

const JOURNAL_SCHEMA = z.object({
  version: z.literal(1),
  entries: z.array(ENTRY_SCHEMA.nullable().catch(null)),
});

type Version1Entry = z.infer<typeof ENTRY_SCHEMA>;

/** An original whose snapshot is damaged counts as another app's, so that no job deletes it. */
async function convertEntry(services: SaveServices, entry: Version1Entry): Promise<JobRecord> {
  const { jobId, action, step, restoration } = entry;
  const originals: JobRecord['originals'] = [];
  for (const [index, ref] of entry.originals.entries()) {
    const version = await readSnapshotVersion(services, jobId, index).catch(() => null);
    originals.push({
      isOwn: false,
      isFixed: false,
      partCounts: {},
      ...version,
      ...ref,
    });
  }
  const outputs = entry.outputs.map((ref, index) => ({
    ...ref,
    // Version 1 stored no counts. It verified an output before it left step `writing`.
    partCounts: step === 'writing' ? null : {},
    isFixed: action === 'save' && originals.length > 0,
    previousKey: restoration?.previousKeys[index],
  }));
  return {
    jobId,
    action,
    // Unknown. Version 1 took a workout that the store did not list as deleted.
    isHistoryLimited: true,
    outputs,
    originals,
    restoration: restoration && { jobId: restoration.jobId, existing: [] },
  };
}

async function migrateEntry(services: SaveServices, entry: Version1Entry): Promise<void> {
  const { journal, jobHooks } = services;
  const job = await convertEntry(services, entry);
  if (entry.step !== 'finished') {
    await journal.setStep(job, entry.step);
    return;
  }
  for (const { key, isFixed } of job.outputs) {
    await journal.savedWorkouts.setValue(key, { parts: null, isFixed });
  }
  const ownOriginals = job.originals.filter((original) => original.isOwn);
  if (entry.removalIds.length === ownOriginals.length) {
    await jobHooks.onReplace(job);
    await recordDeletedWorkouts(services, ownOriginals);
  }
  await journal.finishedJobs.setValue(job.jobId, {
    ...job,
    sequenceNumber: journal.createSequenceNumber(),
    finishedAtMs: entry.updatedAtMs,
    retainedFromMs: entry.updatedAtMs,
    isIncomplete: false,
  });
}

/**
 * Converts the journal of version 1, which is one value, and moves each job's snapshot files into a
 * directory. The value is deleted last, so an interrupted migration runs again. One that cannot be
 * read stays, and its snapshots are listed without it.
 */
export async function migrateVersion1(services: SaveServices): Promise<void> {
  const { storage, snapshotFiles } = services;
  const text = await storage.getItem(JOURNAL_KEY);
  if (text === null) return;

  for (const fileName of await snapshotFiles.listFileNames()) {
    await snapshotFiles.moveFile(fileName, fileName.replace('.', '/'));
  }
  const entries = parseStoredJson(text, JOURNAL_SCHEMA)?.entries;
  if (!entries) return;
  for (const entry of entries) if (entry) await migrateEntry(services, entry);
  await storage.removeItem(JOURNAL_KEY);
}
