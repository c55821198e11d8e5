import { z } from 'zod';
import { listResultVersions, type JobRecord } from '@/saveJob/journal/journalEntry';
import type { JournalServices } from '@/saveJob/saveServices';
import { restartRetention } from '@/saveJob/snapshotRetention';
import { listKeys, WORKOUT_REF_SCHEMA, type WorkoutRef } from '@/saveJob/workoutRef';
import { StoredTable } from '@/utils/StoredTable';
import type { WorkoutTextTable } from '../WorkoutTextTable';

const LINK_SCHEMA = z.object({
  original: WORKOUT_REF_SCHEMA,
  /** Every version that has stood for the original. Restore can bring back one that is deleted. */
  copies: z.array(WORKOUT_REF_SCHEMA),
  /** The job that has the original's snapshot. */
  jobId: z.string(),
  /** Null until the original is known to be deleted. */
  removedAtMs: z.number().nullable(),
});

/** Ties another app's workout, which this app cannot delete, to the copy that replaced it. */
export type ReplacementLink = z.infer<typeof LINK_SCHEMA>;

function mergeRefs(refs: readonly WorkoutRef[]): WorkoutRef[] {
  return [...new Map(refs.map((ref) => [ref.key, WORKOUT_REF_SCHEMA.parse(ref)])).values()];
}

/**
 * The links by the key of their original. `findValues` takes the key of a copy. A writer must hold
 * the job lock.
 */
export class ReplacementLinkTable extends StoredTable<ReplacementLink> {
  constructor(
    private readonly journalServices: JournalServices,
    private readonly workoutTexts: WorkoutTextTable,
  ) {
    super(journalServices, {
      name: 'lapwright.replacementLinks',
      version: 1,
      schema: LINK_SCHEMA,
      getIndexKeys: (link) => listKeys(link.copies),
    });
  }

  /** True while the original is not known to be deleted, and one of its copies is not either. */
  isAwaitingRemoval(originalKey: string): boolean {
    const { savedWorkouts } = this.journalServices.journal;
    const link = this.getValue(originalKey);
    return link?.removedAtMs === null && link.copies.some(({ key }) => savedWorkouts.getValue(key));
  }

  /** Links the originals of other apps to the results of `job`, and passes its copies' links on. */
  async recordReplacement(job: JobRecord): Promise<void> {
    const { jobId, action, outputs, originals } = job;
    for (const output of outputs) {
      const previousKeys = action === 'restore' ? [output.previousKey ?? ''] : listKeys(originals);
      for (const link of previousKeys.flatMap((key) => this.findValues(key))) {
        const copies = mergeRefs([...link.copies, output]);
        await this.setValue(link.original.key, { ...link, copies });
      }
    }
    for (const original of mergeRefs(originals.filter(({ isOwn }) => !isOwn))) {
      const previousCopies = this.getValue(original.key)?.copies ?? [];
      const copies = mergeRefs([...previousCopies, ...listResultVersions(job)]);
      await this.setValue(original.key, { original, copies, jobId, removedAtMs: null });
    }
  }

  /**
   * An original whose last copy is deleted counts again, and no longer holds its snapshot. It takes
   * the name and notes of its copies, unless it is a later part of a join.
   */
  async recordDeletedCopies(copyKeys: readonly string[]): Promise<void> {
    for (const link of copyKeys.flatMap((key) => this.findValues(key))) {
      if (link.removedAtMs !== null || this.isAwaitingRemoval(link.original.key)) continue;
      await restartRetention(this.journalServices.journal, link.jobId);
      const isFirstPartOf = (copyKey: string): boolean =>
        this.findValues(copyKey).every(({ original }) => original.startMs >= link.original.startMs);
      const deletedKeys = listKeys(link.copies).filter((key) => copyKeys.includes(key));
      await this.workoutTexts.copyTexts(deletedKeys.filter(isFirstPartOf), link.original.key);
    }
  }

  /** Records that the original is deleted, which starts the period for which its snapshot is kept. */
  async markRemoved(originalKey: string): Promise<void> {
    const { journal, getNowMs } = this.journalServices;
    const link = this.getValue(originalKey);
    if (!link) return;
    await restartRetention(journal, link.jobId);
    await this.setValue(originalKey, { ...link, removedAtMs: getNowMs() });
  }

  /** Ends the link, so that the original and its copy both count. */
  async keepBoth(originalKey: string): Promise<void> {
    const link = this.getValue(originalKey);
    if (!link) return;
    await restartRetention(this.journalServices.journal, link.jobId);
    await this.deleteValues([originalKey]);
  }

  /** Deletes the links that have ended and that no restore can bring back. */
  deleteEndedLinks(): Promise<void> {
    const { finishedJobs } = this.journalServices.journal;
    const endedLinks = this.listValues().filter(
      ({ original, jobId }) =>
        !this.isAwaitingRemoval(original.key) && !finishedJobs.getValue(jobId),
    );
    return this.deleteValues(endedLinks.map(({ original }) => original.key));
  }
}
