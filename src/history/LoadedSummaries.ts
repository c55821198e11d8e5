import { findFirstIndex } from '@/utils/binarySearch';
import type { WorkoutSummary } from '@/workout/model/workout';
import type { HistoryPage } from './historyPaging';

export function isSameSummary(first: WorkoutSummary, second: WorkoutSummary | undefined): boolean {
  if (first === second) return true;
  const fieldNames = Object.keys(first) as (keyof WorkoutSummary)[];
  return fieldNames.every((fieldName) => first[fieldName] === second?.[fieldName]);
}

/** The summaries that have been read, newest first. Adding an older page costs only its length. */
export class LoadedSummaries {
  private readonly summaries: WorkoutSummary[] = [];
  private readonly summariesById = new Map<string, WorkoutSummary>();
  private snapshot: readonly WorkoutSummary[] | null = null;

  getCount(): number {
    return this.summaries.length;
  }

  /** Returns the same array until a page changes something. */
  getSnapshot(): readonly WorkoutSummary[] {
    this.snapshot ??= this.summaries.slice();
    return this.snapshot;
  }

  /**
   * Replaces the part that `page` covers and keeps the rest, so the list never shrinks during a
   * reload. Returns false when the page changes nothing.
   */
  mergePage({ query, summaries: pageSummaries, nextQuery }: HistoryPage): boolean {
    const { summaries, summariesById } = this;
    const { fromMs = -Infinity, toMs = Infinity } = query;
    // The next page can hold more workouts that start at its `toMs`.
    const isOlder = ({ startMs }: WorkoutSummary): boolean =>
      startMs < fromMs || startMs <= (nextQuery?.toMs ?? -Infinity);
    const coveredCount = findFirstIndex(summaries, isOlder) - this.findStartIndex(toMs);
    const uncoveredVersions = pageSummaries
      .flatMap(({ id }) => summariesById.get(id) ?? [])
      .filter((summary) => summary.startMs > toMs || isOlder(summary));

    const isUnchanged =
      coveredCount + uncoveredVersions.length === pageSummaries.length &&
      pageSummaries.every((summary) => isSameSummary(summary, summariesById.get(summary.id)));
    if (isUnchanged) return false;

    for (const summary of uncoveredVersions) {
      summaries.splice(summaries.indexOf(summary, this.findStartIndex(summary.startMs)), 1);
    }
    const replaced = summaries.splice(this.findStartIndex(toMs), coveredCount, ...pageSummaries);
    for (const { id } of replaced) summariesById.delete(id);
    for (const summary of pageSummaries) summariesById.set(summary.id, summary);
    this.snapshot = null;
    return true;
  }

  /** Returns the index of the newest summary that starts at or before `timeMs`. */
  private findStartIndex(timeMs: number): number {
    return findFirstIndex(this.summaries, ({ startMs }) => startMs <= timeMs);
  }
}
