import type { DisplayFormat } from '@/types/settings';
import { formatDecimal } from '@/utils/numberFormat';
import type { WorkoutPart } from '@/workout/model/workout';
import { METRIC_APPEARANCE } from '../metricAppearance';

/** "heart rate, cadence and power". */
export function formatWordList(words: readonly string[]): string {
  if (words.length < 2) return words.join('');
  return `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}

/** "10.24 km · 52:18". Empty entries are omitted. */
export function joinWithDots(texts: readonly (string | null | undefined | false)[]): string {
  return texts.filter(Boolean).join(' · ');
}

/** Keeps a line from breaking between a number and its unit, in a result of `joinWithDots`. */
export function attachUnits(text: string): string {
  return text.replace(/(\d) (?!·)/g, '$1\u00a0');
}

/** Returns the lower-case name of `part`, for use in a sentence. */
export function getPartName(part: WorkoutPart | 'workout'): string {
  if (part === 'workout') return 'workouts';
  return part === 'route' ? 'route' : METRIC_APPEARANCE[part].label.toLowerCase();
}

/** "heart rate and route". */
export function formatPartNames(parts: readonly (WorkoutPart | 'workout')[]): string {
  return formatWordList(parts.map(getPartName));
}

/** "1 pause" or "3,138 points". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string, format: DisplayFormat): string {
  return `${formatDecimal(count, 0, format)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "840 KB" or "1.3 MB", in the decimal units that both systems use for storage. */
export function formatFileSize(sizeBytes: number, format: DisplayFormat): string {
  const sizeKb = Math.ceil(sizeBytes / 1000);
  if (sizeKb < 1000) return `${sizeKb}\u00a0KB`;
  return `${formatDecimal(sizeKb / 1000, sizeKb < 10_000 ? 1 : 0, format)}\u00a0MB`;
}
