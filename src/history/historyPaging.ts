import type { WorkoutSummary } from '@/workout/model/workout';
import type { HealthStore, WorkoutQuery } from '@/workout/store/healthStore';

/** The first page is small so that it shows at once. Later pages double, to save store calls. */
export const FIRST_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 500;

export interface PageQuery extends WorkoutQuery {
  limit: number;
}

export interface HistoryPage {
  query: PageQuery;
  summaries: readonly WorkoutSummary[];
  /** Null after the oldest workout in the range of `query`. */
  nextQuery: PageQuery | null;
}

export async function readHistoryPage(store: HealthStore, query: PageQuery): Promise<HistoryPage> {
  const summaries = await store.listWorkouts(query);
  if (summaries.length < query.limit) return { query, summaries, nextQuery: null };

  // More workouts can start at `toMs`, so the next page repeats those that this one holds. Its limit
  // grows by their count, which guarantees progress through any number of equal start times.
  const toMs = summaries[summaries.length - 1].startMs;
  const repeatedCount = summaries.filter(({ startMs }) => startMs === toMs).length;
  const limit = Math.min(2 * query.limit, MAX_PAGE_SIZE) + repeatedCount;
  return { query, summaries, nextQuery: { ...query, toMs, limit } };
}

/** Returns true when `page` holds every stored workout that starts at `startMs`. */
function isCoveredByPage(startMs: number, { query, nextQuery }: HistoryPage): boolean {
  const { fromMs = -Infinity, toMs = Infinity } = query;
  return startMs >= fromMs && startMs <= toMs && startMs > (nextQuery?.toMs ?? -Infinity);
}

function isSameSummary(first: WorkoutSummary, second: WorkoutSummary | undefined): boolean {
  const fieldNames = Object.keys(first) as (keyof WorkoutSummary)[];
  return fieldNames.every((fieldName) => first[fieldName] === second?.[fieldName]);
}

/**
 * Replaces the part of `summaries` that `page` covers and keeps the rest, so the list never shrinks
 * during a reload. Returns `summaries` itself when the page changes nothing.
 */
export function mergeHistoryPage(
  summaries: readonly WorkoutSummary[],
  page: HistoryPage,
): readonly WorkoutSummary[] {
  const pageSummariesById = new Map(page.summaries.map((summary) => [summary.id, summary]));
  const newer: WorkoutSummary[] = [];
  const replaced: WorkoutSummary[] = [];
  const older: WorkoutSummary[] = [];
  for (const summary of summaries) {
    const { id, startMs } = summary;
    if (pageSummariesById.has(id) || isCoveredByPage(startMs, page)) replaced.push(summary);
    else if (startMs > (page.query.toMs ?? Infinity)) newer.push(summary);
    else older.push(summary);
  }

  const isUnchanged =
    replaced.length === page.summaries.length &&
    replaced.every((summary) => isSameSummary(summary, pageSummariesById.get(summary.id)));
  return isUnchanged ? summaries : newer.concat(page.summaries, older);
}
