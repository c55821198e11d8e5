import { millisecondsInWeek } from 'date-fns/constants';
import { listResultVersions, type PendingEntry } from '@/saveJob/journal/journalEntry';
import { getWorkoutKey, type WorkoutRef } from '@/saveJob/workoutRef';
import { areListsEqual } from '@/utils/collections';
import { mergeRanges } from '@/utils/timeRanges';
import type { WorkoutSummary } from '@/workout/model/workout';
import type { StartTimeRange } from '../HistoryLoader';
import type { ReplacementLink } from './ReplacementLinkTable';

export interface ReplacedOriginal {
  link: ReplacementLink;
  /** `hidden`: the store does not list it, and a denied or limited read could be why. */
  state: 'listed' | 'hidden' | 'removed';
  /** Null unless `state` is `listed`. */
  summary: WorkoutSummary | null;
  /** Never empty. */
  copies: readonly WorkoutSummary[];
}

export interface Replacements {
  /** Other apps' originals. */
  replacedOriginals: readonly ReplacedOriginal[];
  /** Also holds an original of this app whose delete is pending. */
  copiesByOriginalId: ReadonlyMap<string, readonly WorkoutSummary[]>;
}

/** An original counts as replaced only while `summaries` holds a copy of it. */
export function findReplacements(
  summaries: readonly WorkoutSummary[],
  links: Iterable<ReplacementLink>,
  pendingEntries: Iterable<PendingEntry>,
): Replacements {
  const summariesByKey = new Map<string, WorkoutSummary>();
  for (const summary of summaries) summariesByKey.set(getWorkoutKey(summary), summary);
  // This runs for each link during a render, where `map` and `filter` take 40% longer.
  const listSummaries = (refs: readonly WorkoutRef[]): WorkoutSummary[] => {
    const listedSummaries: WorkoutSummary[] = [];
    for (const { key } of refs) {
      const summary = summariesByKey.get(key);
      if (summary) listedSummaries.push(summary);
    }
    return listedSummaries;
  };

  const replacedOriginals: ReplacedOriginal[] = [];
  const copiesByOriginalId = new Map<string, readonly WorkoutSummary[]>();
  for (const link of links) {
    const copies = listSummaries(link.copies);
    if (copies.length === 0) continue;
    const summary = summariesByKey.get(link.original.key) ?? null;
    const unlistedState = link.removedAtMs === null ? 'hidden' : 'removed';
    replacedOriginals.push({ link, summary, copies, state: summary ? 'listed' : unlistedState });
    if (summary) copiesByOriginalId.set(summary.id, copies);
  }
  for (const entry of pendingEntries) {
    const copies = entry.step === 'removing' ? listSummaries(listResultVersions(entry)) : [];
    if (copies.length === 0) continue;
    for (const { id } of listSummaries(entry.originals)) copiesByOriginalId.set(id, copies);
  }
  return { replacedOriginals, copiesByOriginalId };
}

export function isSameReplacements(first: Replacements, second: Replacements): boolean {
  const isSameOriginal = (one: ReplacedOriginal, other: ReplacedOriginal): boolean =>
    one.link === other.link &&
    one.summary === other.summary &&
    areListsEqual(one.copies, other.copies);
  const [firstCopies, secondCopies] = [first.copiesByOriginalId, second.copiesByOriginalId];
  return (
    areListsEqual(first.replacedOriginals, second.replacedOriginals, isSameOriginal) &&
    areListsEqual([...firstCopies.keys()], [...secondCopies.keys()]) &&
    areListsEqual([...firstCopies.values()], [...secondCopies.values()], areListsEqual)
  );
}

/** Returns the ranges in which a deletion in the health app would change one of `links`. */
export function listWatchedRanges(links: readonly ReplacementLink[]): StartTimeRange[] {
  const weekIndexes = new Set<number>();
  const addWeek = ({ startMs }: WorkoutRef): void => {
    weekIndexes.add(Math.floor(startMs / millisecondsInWeek));
  };
  for (const { original, copies, removedAtMs } of links) {
    if (removedAtMs !== null) continue;
    addWeek(original);
    copies.forEach(addWeek);
  }
  // Adjacent weeks are read in one query, which saves Health Connect's quota.
  const ranges = Array.from(weekIndexes, (index) => ({
    startMs: index * millisecondsInWeek,
    endMs: (index + 1) * millisecondsInWeek,
  }));
  return mergeRanges(ranges).map(({ startMs, endMs }) => ({ fromMs: startMs, toMs: endMs }));
}
