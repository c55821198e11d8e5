import { z } from 'zod';
import type { JobRecord } from '@/saveJob/journal/journalEntry';
import type { JournalServices } from '@/saveJob/saveServices';
import { WORKOUT_REF_SCHEMA } from '@/saveJob/workoutRef';
import type { TimeRange } from '@/types/time';
import { StoredTable } from '@/utils/StoredTable';

const RETIMED_WORKOUT_SCHEMA = WORKOUT_REF_SCHEMA.extend({
  formerRanges: z.array(WORKOUT_REF_SCHEMA.omit({ key: true })),
});

/** A workout that was moved, trimmed, split or joined, with the times of its earlier versions. */
type RetimedWorkout = z.infer<typeof RETIMED_WORKOUT_SCHEMA>;

function formatRange({ startMs, endMs }: TimeRange): string {
  return `${startMs}/${endMs}`;
}

/** The retimed workouts by key, by which an import recognizes them. A writer must hold the job lock. */
export class FormerTimesTable extends StoredTable<RetimedWorkout> {
  constructor(private readonly journalServices: JournalServices) {
    super(journalServices, {
      name: 'lapwright.formerTimes',
      version: 1,
      schema: RETIMED_WORKOUT_SCHEMA,
    });
  }

  /** Gives each output of `job` the times of its originals. A restored one gets back those it had. */
  async saveOutputTimes({ outputs, originals }: JobRecord): Promise<void> {
    const originalRanges = originals.flatMap((ref) => [ref, ...this.getFormerRanges(ref.key)]);
    for (const { key, startMs, endMs, previousKey } of outputs) {
      const ranges = previousKey ? this.getFormerRanges(previousKey) : originalRanges;
      const rangesByText = new Map(ranges.map((range) => [formatRange(range), range]));
      rangesByText.delete(formatRange({ startMs, endMs }));
      if (rangesByText.size === 0) continue;
      const formerRanges = [...rangesByText.values()];
      await this.setValue(key, RETIMED_WORKOUT_SCHEMA.parse({ key, startMs, endMs, formerRanges }));
    }
  }

  /** Deletes the rows of workouts that are deleted and that no restore can bring back. */
  deleteUnusedRows(): Promise<void> {
    const { savedWorkouts, pendingJobs, finishedJobs } = this.journalServices.journal;
    const isUnused = (key: string): boolean =>
      !savedWorkouts.getValue(key) &&
      [pendingJobs, finishedJobs].every((jobs) => jobs.findValues(key).length === 0);
    return this.deleteValues([...this.getRows().keys()].filter(isUnused));
  }

  private getFormerRanges(key: string): TimeRange[] {
    return this.getValue(key)?.formerRanges ?? [];
  }
}
