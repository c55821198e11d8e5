import { METRIC_DEFINITIONS } from '@/constants/metrics';
import type { WorkoutPart } from '@/types/workout';

/** "heart rate, cadence and power". */
export function formatWordList(words: readonly string[]): string {
  if (words.length < 2) return words.join('');
  return `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}

/** "10.24 km · 52:18". Empty entries are omitted. */
export function joinWithDots(texts: readonly (string | null | undefined | false)[]): string {
  return texts.filter(Boolean).join(' · ');
}

/** Returns the lower-case name of `part`, for use in a sentence. */
export function getPartName(part: WorkoutPart | 'workout'): string {
  if (part === 'workout') return 'workouts';
  return part === 'route' ? 'route' : METRIC_DEFINITIONS[part].label.toLowerCase();
}

/** "heart rate and route". */
export function formatPartNames(parts: readonly (WorkoutPart | 'workout')[]): string {
  return formatWordList(parts.map(getPartName));
}
