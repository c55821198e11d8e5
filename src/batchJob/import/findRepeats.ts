import type { TimeRange } from '@/types/time';
import { forEachInBatches } from '@/utils/batches';
import { RangeIndex } from '@/utils/RangeIndex';
import type { Task } from '@/utils/task';
import { hasKnownTimes, isImportable, type ImportCandidate } from './importCandidate';
import { areOneEffort, findCoveringLeg } from './matchEfforts';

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
  /** For each repeat, the better or earlier recording of its effort, or null if that is its legs. */
  repeats: Map<ImportCandidate, ImportCandidate | null>;
  /** For a candidate that has repeats, its own title or else one of theirs. */
  titles: Map<ImportCandidate, string | null>;
}

export function* findRepeats(candidates: readonly ImportCandidate[]): Task<RepeatedEfforts> {
  const keptCandidates = new RangeIndex<ImportCandidate>();
  const repeats: RepeatedEfforts['repeats'] = new Map();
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
      .filter((other) => areOneEffort(other, candidate) && !areInOneBackup(other, candidate));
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
  yield* forEachInBatches(candidates, (candidate) => {
    if (candidate.activityType !== 'other' || !hasKnownTimes(candidate) || repeats.has(candidate))
      return;
    const others = keptCandidates
      .listOverlapping(candidate)
      .filter(
        (other) =>
          other !== candidate &&
          !other.problem &&
          isImportable(other) &&
          !areInOneBackup(other, candidate),
      );
    if (findCoveringLeg(candidate, others)) repeats.set(candidate, null);
  });
  return { repeats, titles };
}
