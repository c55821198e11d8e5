import { isDuplicate } from '@/history/suggestions/findDuplicates';
import type { TimeRange } from '@/types/time';
import { RangeIndex } from '@/utils/RangeIndex';
import type { Task } from '@/utils/task';
import { hasKnownTimes, type ImportCandidate } from './importCandidate';

/** A recording that lasts less than this fraction of another one of the same effort stopped early. */
const MIN_WHOLE_FRACTION = 0.7;

function isMuchLonger(first: TimeRange, second: TimeRange): boolean {
  return second.endMs - second.startMs < MIN_WHOLE_FRACTION * (first.endMs - first.startMs);
}

/** The most important comes first. */
function listMerits(candidate: ImportCandidate, other: ImportCandidate): boolean[] {
  const { problem, missingFields, hasRoute, hasHeartRate, title, source } = candidate;
  return [
    problem === null,
    missingFields.length === 0,
    hasRoute || hasHeartRate,
    source.type === 'file' && Boolean(source.cropRange),
    isMuchLonger(candidate, other),
    hasHeartRate,
    hasRoute,
    // A device's own file has more parts than a GPX file made from it, and the device's totals.
    candidate.partCount > other.partCount,
    !candidate.outline.isTruncated,
    title !== null,
  ];
}

function isBetter(candidate: ImportCandidate, other: ImportCandidate): boolean {
  const otherMerits = listMerits(other, candidate);
  return listMerits(candidate, other).find((merit, index) => merit !== otherMerits[index]) ?? false;
}

/** A backup comes back as it was, also where it has two recordings of one effort. */
function areInOneBackup({ source }: ImportCandidate, { source: other }: ImportCandidate): boolean {
  if (source.type !== 'backup' || other.type !== 'backup') return false;
  return source.location.fileName === other.location.fileName;
}

interface RepeatedEfforts {
  /** For each candidate that is a repeat, the better or earlier recording of its effort. */
  repeats: Map<ImportCandidate, ImportCandidate>;
  /** For a candidate that has repeats, its own title or else one of theirs. */
  titles: Map<ImportCandidate, string | null>;
}

export function* findRepeats(candidates: readonly ImportCandidate[]): Task<RepeatedEfforts> {
  const keptCandidates = new RangeIndex<ImportCandidate>();
  const repeats = new Map<ImportCandidate, ImportCandidate>();
  const titles = new Map<ImportCandidate, string | null>();
  const getTitle = (candidate: ImportCandidate): string | null =>
    titles.get(candidate) ?? candidate.title;
  const addRepeat = (repeat: ImportCandidate, kept: ImportCandidate): void => {
    repeats.set(repeat, kept);
    titles.set(kept, getTitle(kept) ?? getTitle(repeat));
  };

  for (const candidate of candidates) {
    yield;
    if (!hasKnownTimes(candidate) || candidate.invalidValue) continue;
    const duplicates = keptCandidates
      .listOverlapping(candidate)
      .filter((other) => isDuplicate(other, candidate) && !areInOneBackup(other, candidate));
    const better = duplicates.find((other) => !isBetter(candidate, other));
    if (better) {
      addRepeat(candidate, better);
      continue;
    }
    for (const other of duplicates) {
      keptCandidates.deleteItem(other);
      addRepeat(other, candidate);
    }
    keptCandidates.addItem(candidate);
  }
  return { repeats, titles };
}
