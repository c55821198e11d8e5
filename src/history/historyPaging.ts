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
