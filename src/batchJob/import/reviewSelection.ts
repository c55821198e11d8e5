import { isInDateRange } from '@/history/search/calendarDate';
import type { FilterSet } from '@/history/search/filter';
import { createWorkoutLabel, type WorkoutLabel } from '../workoutLabel';
import { isImportable, type ImportCandidate } from './importCandidate';
import type { ImportItem } from './importItem';
import type { ReviewEntry, ReviewGroup } from './reviewCandidates';
import type { StoreMatch } from './StoreMatcher';

export type ReviewFilter = Pick<FilterSet, 'from' | 'to' | 'activityTypes'>;

export const NO_FILTER: ReviewFilter = { from: null, to: null, activityTypes: [] };

/**
 * By candidate id, the group in which the athlete reversed its default. A choice does not follow a
 * candidate into another group, where it would mean something else.
 */
export type ReviewChoices = ReadonlyMap<number, ReviewGroup>;

export type EntriesByGroup = Record<ReviewGroup, ReviewEntry[]>;

/** A value that is still unknown matches any filter. */
function matchesFilter(candidate: ImportCandidate, filter: ReviewFilter): boolean {
  const { date, activityType, missingFields } = candidate;
  const isAnyActivity = filter.activityTypes.length === 0 || missingFields.includes('activityType');
  return (
    (isAnyActivity || filter.activityTypes.includes(activityType)) &&
    (date === null || isInDateRange(date, filter))
  );
}

export function groupEntries(
  entries: readonly ReviewEntry[],
  filter: ReviewFilter,
): EntriesByGroup {
  const groups: EntriesByGroup = {
    new: [],
    needsInput: [],
    unchecked: [],
    completable: [],
    longer: [],
    present: [],
    unreadable: [],
  };
  for (const entry of entries) {
    if (matchesFilter(entry.candidate, filter)) groups[entry.group].push(entry);
  }
  return groups;
}

export function isSelectable({ candidate, group }: ReviewEntry): boolean {
  return group === 'completable' || isImportable(candidate);
}

/** Only new workouts are selected by default. */
export function isSelected(entry: ReviewEntry, choices: ReviewChoices): boolean {
  const isReversed = choices.get(entry.candidate.id) === entry.group;
  return (entry.group === 'new') !== isReversed && isSelectable(entry);
}

export function setSelected(
  choices: ReviewChoices,
  entries: readonly ReviewEntry[],
  isOn: boolean,
): ReviewChoices {
  const nextChoices = new Map(choices);
  for (const entry of entries) {
    const { candidate, group } = entry;
    if (isOn === (group === 'new') || !isSelectable(entry)) nextChoices.delete(candidate.id);
    else nextChoices.set(candidate.id, group);
  }
  return nextChoices;
}

function createCompletedLabel(
  { summary, missingParts }: StoreMatch,
  { startMs, durationSec, distanceM }: ImportCandidate,
): WorkoutLabel {
  return {
    ...createWorkoutLabel(summary),
    ...(missingParts.includes('distance') && { distanceM }),
    ...(missingParts.includes('duration') && { startMs, durationSec, distanceM }),
  };
}

export function createImportItem({ candidate, group, match }: ReviewEntry): ImportItem {
  const { source, enteredValues } = candidate;
  const item = { kind: 'import', source, enteredValues } as const;
  if (group !== 'completable' || !match) {
    return { ...item, workout: createWorkoutLabel(candidate), workoutId: null };
  }
  return {
    ...item,
    workout: createCompletedLabel(match, candidate),
    workoutId: match.summary.id,
    isCutShort: match.missingParts.includes('duration'),
  };
}
