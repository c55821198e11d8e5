import type { WorkoutAttributes } from './workout';

const MAX_TITLE_LENGTH = 200;
/** Keeps a page of `WorkoutTextTable` below the 2 MB that Android reads as one value. */
export const MAX_TEXT_LENGTH = 20_000;

/** Ends a text whose rest was left out. */
export const CUT_MARKER = ' […]';

/** A native string can end at a NUL, so this drops every control character but white space. */
export function cleanText(text: string | null): string | null {
  const cleaned = text?.replace(/[^\s -\uffff]/g, '').trim() ?? '';
  if (cleaned.length <= MAX_TEXT_LENGTH) return cleaned || null;
  return cleaned.slice(0, MAX_TEXT_LENGTH - CUT_MARKER.length) + CUT_MARKER;
}

/** Returns the name of a workout or a device, on one line. */
export function cleanTitle(text: string | null): string | null {
  return cleanText(text)?.replace(/\s+/g, ' ').slice(0, MAX_TITLE_LENGTH) ?? null;
}

export type TextFault = 'encoding' | 'length';

/** Returns why the texts that were read from a file differ from the file's own. */
export function listTextFaults({
  title,
  notes,
}: Pick<WorkoutAttributes, 'title' | 'notes'>): TextFault[] {
  const faults: TextFault[] = [];
  // `TextDecoder` gives U+FFFD for each byte that is not UTF-8.
  if ([title, notes].some((text) => text?.includes('\ufffd'))) faults.push('encoding');
  if (notes?.endsWith(CUT_MARKER)) faults.push('length');
  return faults;
}
