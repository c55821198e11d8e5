import type { StoredTexts } from '@/history/WorkoutTextTable';
import type { DisplayFormat } from '@/types/settings';
import type { WorkoutSummary } from '@/workout/model/workout';
import { MAX_TEXT_LENGTH } from '@/workout/model/workoutTexts';
import { formatCount } from '../format/textFormat';
import { isGenericName } from '../genericName';
import { getWorkoutName } from '../workoutName';

const MAX_LENGTHS = { title: 100, notes: MAX_TEXT_LENGTH };

export type TextField = keyof typeof MAX_LENGTHS;

type FormTexts = Record<TextField, string>;

interface TextReview {
  /** Only the fields that the athlete has changed. */
  changes: StoredTexts;
  errors: Record<TextField, string | null>;
  nameHint: string | null;
}

/** A generic name is shown nowhere, so its field starts empty. */
export function getInitialTexts({ title, notes, activityType }: WorkoutSummary): FormTexts {
  const name = title?.trim() ?? '';
  return { title: isGenericName(name, activityType) ? '' : name, notes: notes?.trim() ?? '' };
}

/** A text from a file can exceed its limit, and is valid for as long as it is unchanged. */
export function reviewTexts(
  texts: FormTexts,
  summary: WorkoutSummary,
  format: DisplayFormat,
): TextReview {
  const initialTexts = getInitialTexts(summary);
  const review: TextReview = { changes: {}, errors: { title: null, notes: null }, nameHint: null };
  for (const field of ['title', 'notes'] as const) {
    const text = texts[field].trim();
    if (text === initialTexts[field]) continue;
    review.changes[field] = text;
    const excessCount = text.length - MAX_LENGTHS[field];
    if (excessCount > 0)
      review.errors[field] = `Shorten this by ${formatCount(excessCount, 'character', format)}.`;
  }
  const { title } = review.changes;
  if (title && isGenericName(title, summary.activityType)) {
    const shownName = getWorkoutName({ ...summary, title });
    if (shownName !== title)
      review.nameHint = `Devices use this name for any workout, so it shows as “${shownName}”. Add a word to keep it.`;
  }
  return review;
}
