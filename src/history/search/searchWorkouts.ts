import type { UnitSystem } from '@/types/settings';
import { matchCondition } from './matchCondition';
import { parseSearch } from './parseSearch';
import type { IndexedWorkout } from './searchIndex';
import type { SearchCondition, SearchContext, SearchTerm } from './searchTerm';

export interface SearchResult {
  matches: readonly IndexedWorkout[];
  /** How the text was understood. Each term keeps the readings that found a match, or its first. */
  terms: readonly SearchTerm[];
}

function filterByConditions(
  workouts: readonly IndexedWorkout[],
  conditions: readonly SearchCondition[],
  units: UnitSystem,
): IndexedWorkout[] {
  const predicates = conditions.map((condition) => matchCondition(condition, units));
  return workouts.filter(
    predicates.reduce((first, second) => (workout) => first(workout) || second(workout)),
  );
}

/** Returns each of `conditions` that one of `matches` meets while it meets no earlier one. */
function listUsedConditions(
  matches: readonly IndexedWorkout[],
  conditions: readonly SearchCondition[],
  units: UnitSystem,
): SearchCondition[] {
  if (matches.length === 0) return conditions.slice(0, 1);
  let remainingMatches = matches;
  return conditions.filter((condition, index) => {
    // The last condition is the slow text search, and every remaining match must satisfy it.
    if (index === conditions.length - 1) return remainingMatches.length > 0;
    const isMatch = matchCondition(condition, units);
    const previousCount = remainingMatches.length;
    remainingMatches = remainingMatches.filter((workout) => !isMatch(workout));
    return remainingMatches.length < previousCount;
  });
}

/** Finds the workouts that match every term of `searchText`. */
export function searchWorkouts(
  workouts: readonly IndexedWorkout[],
  searchText: string,
  context: SearchContext,
): SearchResult {
  const { units } = context.format;
  let matches = workouts;
  const appliedTerms: SearchTerm[] = [];
  const applyTerm = ({ text, conditions, fallback }: SearchTerm): void => {
    if (conditions.length === 0) return;
    const termMatches = filterByConditions(matches, conditions, units);
    if (termMatches.length === 0 && fallback) return applyTerm({ text, conditions: fallback });
    matches = termMatches;
    appliedTerms.push({ text, conditions });
  };
  parseSearch(searchText, context).forEach(applyTerm);
  const terms = appliedTerms.map(({ text, conditions }) => ({
    text,
    conditions: listUsedConditions(matches, conditions, units),
  }));
  return { matches, terms };
}
