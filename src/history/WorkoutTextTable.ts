import { z } from 'zod';
import type { JobRecord } from '@/saveJob/journal/journalEntry';
import { StoredTable, type TableServices } from '@/utils/StoredTable';
import type { WorkoutAttributes } from '@/workout/model/workout';
import { MAX_TEXT_LENGTH } from '@/workout/model/workoutTexts';

const TEXT_FIELDS = ['title', 'notes'] as const;

const STORED_TEXTS_SCHEMA = z.object({ title: z.string().nullish(), notes: z.string().nullish() });

export type WorkoutTexts = Pick<WorkoutAttributes, (typeof TEXT_FIELDS)[number]>;

/** An absent field leaves the health store's value, and null hides it. */
export type StoredTexts = Partial<WorkoutTexts>;

/** Returns `workout` with `texts` in place of its own, or `workout` itself if they are the same. */
export function applyTexts<Workout extends WorkoutTexts>(
  workout: Workout,
  texts: StoredTexts | undefined,
): Workout {
  const { title = workout.title, notes = workout.notes } = texts ?? {};
  return title === workout.title && notes === workout.notes
    ? workout
    : { ...workout, title, notes };
}

/** The names and notes of workouts, by workout key. Changing one writes nothing to the health store. */
export class WorkoutTextTable extends StoredTable<StoredTexts> {
  constructor(services: TableServices) {
    super(services, { name: 'lapwright.workoutTexts', version: 1, schema: STORED_TEXTS_SCHEMA });
  }

  /** Changes only the fields that `changes` has. A blank text removes the name or note. */
  saveTexts(workoutKey: string, changes: StoredTexts): Promise<void> {
    const texts: StoredTexts = {};
    for (const field of TEXT_FIELDS) {
      if (changes[field] === undefined) continue;
      texts[field] = changes[field]?.trim() ? changes[field].slice(0, MAX_TEXT_LENGTH) : null;
    }
    return this.updateValue(workoutKey, (currentTexts) => ({ ...currentTexts, ...texts }));
  }

  /** Gives the workout of `toKey` the first name and the first notes that `fromKeys` have. */
  copyTexts(fromKeys: readonly string[], toKey: string): Promise<void> {
    const candidates = fromKeys.map((key) => this.getValue(key));
    return this.saveFirstTexts(toKey, candidates);
  }

  /** Stores the texts of each output of `job`. An output without one takes that of an original. */
  async saveOutputTexts(job: JobRecord, contents: readonly WorkoutTexts[]): Promise<void> {
    const originalTexts = job.originals.map(({ key }) => this.getValue(key));
    for (const [index, content] of contents.entries()) {
      await this.saveFirstTexts(job.outputs[index].key, [content, ...originalTexts]);
    }
  }

  private async saveFirstTexts(
    workoutKey: string,
    candidates: readonly (StoredTexts | undefined)[],
  ): Promise<void> {
    const [title, notes] = TEXT_FIELDS.map(
      (field) => candidates.find((texts) => texts?.[field])?.[field],
    );
    if (title || notes) await this.saveTexts(workoutKey, { title, notes });
  }
}
