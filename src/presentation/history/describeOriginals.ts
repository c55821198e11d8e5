import { millisecondsInDay } from 'date-fns/constants';
import type { ReplacedOriginal } from '@/history/links/replacedOriginals';
import type { DisplayFormat } from '@/types/settings';
import type { TimeRange } from '@/types/time';
import { findFirstIndex } from '@/utils/binarySearch';
import { containsRange } from '@/utils/timeRanges';
import type { WorkoutContent, WorkoutPart, WorkoutSummary } from '@/workout/model/workout';
import { listParts } from '@/workout/model/workoutParts';
import { listHeadlineTexts } from '../format/headlineStats';
import { formatPartNames, formatWordList, getPartName } from '../format/textFormat';

const MAIN_PARTS: readonly WorkoutPart[] = ['route', 'heartRate', 'distance', 'energy'];

export function countOriginalsToRemove(originals: readonly ReplacedOriginal[]): number {
  return originals.filter(({ state }) => state !== 'removed').length;
}

/** Returns the originals that are left, then those removed in the last day, each newest first. */
export function listChecklistRows(
  originals: readonly ReplacedOriginal[],
  nowMs: number,
): ReplacedOriginal[] {
  const sortedOriginals = [...originals].sort(
    (first, second) => second.link.original.startMs - first.link.original.startMs,
  );
  const isRecentlyRemoved = ({ state, link }: ReplacedOriginal): boolean =>
    state === 'removed' && (link.removedAtMs ?? 0) > nowMs - millisecondsInDay;
  return [
    ...sortedOriginals.filter(({ state }) => state !== 'removed'),
    ...sortedOriginals.filter(isRecentlyRemoved),
  ];
}

/** "Fixed: 10.42 km", or "Split in 2" for several copies. */
export function describeCopies(copies: readonly WorkoutSummary[], format: DisplayFormat): string {
  if (copies.length > 1) return `Split in ${copies.length}`;
  return `Fixed: ${listHeadlineTexts(copies[0], format)[0]}`;
}

/** A join has a route as soon as one part had, so it counts only within the time of `original`. */
export function omitOtherPartsRoute(copy: WorkoutContent, original: TimeRange): WorkoutContent {
  const { route } = copy;
  const nextPoint = route.at(findFirstIndex(route, ({ timeMs }) => timeMs > original.startMs));
  const hasRouteOfOriginal = nextPoint !== undefined && nextPoint.timeMs < original.endMs;
  return containsRange(copy, original) && !hasRouteOfOriginal ? { ...copy, route: [] } : copy;
}

interface CopiedPartTexts {
  copiedText: string | null;
  /** Also names a part that reached the original after the copy was made. */
  missingText: string | null;
}

export function describeCopiedParts(
  original: WorkoutContent,
  copies: readonly WorkoutContent[],
): CopiedPartTexts {
  const copyParts = copies.flatMap(listParts);
  const originalParts = listParts(original);
  const copiedParts = originalParts.filter((part) => copyParts.includes(part));
  const missingParts = originalParts.filter((part) => !copyParts.includes(part));
  const copiedNames = MAIN_PARTS.filter((part) => copiedParts.includes(part)).map(getPartName);
  if (copiedParts.length > copiedNames.length && missingParts.length === 0) {
    copiedNames.push(copiedNames.length > 0 ? 'other metrics' : 'metrics');
  }
  const subject = copies.length > 1 ? 'The copies have' : 'The copy has';
  return {
    copiedText: copiedNames.length > 0 ? `${subject} its ${formatWordList(copiedNames)}.` : null,
    missingText:
      missingParts.length > 0 ? `Only the original has ${formatPartNames(missingParts)}.` : null,
  };
}
