import type { DisplayFormat } from '@/types/settings';
import type { WorkoutPredicate } from './searchIndex';

export interface SearchContext {
  format: DisplayFormat;
  nowMs: number;
}

/** Recognizes one kind of term at the start of the search text. */
export interface SearchRule {
  pattern: RegExp;
  /** `groups` holds "" for a group without a match. Null passes the text on to the next rule. */
  createPredicate: (groups: string[], context: SearchContext) => WorkoutPredicate | null;
}

/** `patternSource` must match whole words. */
export function defineRule(
  patternSource: string,
  createPredicate: SearchRule['createPredicate'],
): SearchRule {
  return { pattern: new RegExp(`^(?:${patternSource})(?: |$)`), createPredicate };
}

/** Returns null when `candidates` holds no predicate. */
export function matchAny(
  candidates: readonly (WorkoutPredicate | null)[],
): WorkoutPredicate | null {
  const predicates = candidates.filter((candidate) => candidate !== null);
  if (predicates.length === 0) return null;
  return (workout) => predicates.some((isMatch) => isMatch(workout));
}
