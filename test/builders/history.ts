import { buildSearchIndex } from '@/history/search/searchIndex';
import { completeTask } from '@/utils/task';
import type { WorkoutContent, WorkoutSummary } from '@/workout/model/workout';
import type { InMemoryHealthStore, WorkoutSource } from '@dev/fakes/InMemoryHealthStore';
import { buildContent, buildRange, buildSummary } from './workouts';

const SECONDS_PER_DAY = 86_400;

/** Returns 50 minutes that start `dayCount` days before `START_MS`. */
export function buildPastRange(dayCount: number) {
  return buildRange(-dayCount * SECONDS_PER_DAY, -dayCount * SECONDS_PER_DAY + 3000);
}

/** Adds a 10 km run of 50 minutes, `dayCount` days before `START_MS`, and returns its id. */
export function seedPastRun(
  store: InMemoryHealthStore,
  dayCount: number,
  { source, ...overrides }: Partial<WorkoutContent> & { source?: WorkoutSource } = {},
) {
  const content = { ...buildPastRange(dayCount), totals: { distance: 10_000 }, ...overrides };
  return store.seedWorkout(buildContent(content), { source });
}

/** Adds one run a day, the newest on the day before `START_MS`, and returns their ids. */
export function seedDailyRuns(store: InMemoryHealthStore, runCount: number) {
  return Array.from({ length: runCount }, (_, index) => seedPastRun(store, index + 1));
}

/** Indexes an original and the copy that has replaced it. */
export function buildReplacedIndex(
  originalOverrides: Partial<WorkoutSummary>,
  copyOverrides: Partial<WorkoutSummary>,
) {
  const original = buildSummary({ id: 'original', ...originalOverrides });
  const copy = buildSummary({ id: 'copy', ...copyOverrides });
  return completeTask(buildSearchIndex([copy, original], new Map([[original.id, [copy]]])));
}

/** Indexes one summary for each entry. The keys become the ids. */
export function buildIndex(overridesById: Record<string, Partial<WorkoutSummary>>) {
  const summaries = Object.entries(overridesById).map(([id, overrides]) =>
    buildSummary({ id, ...overrides }),
  );
  return completeTask(buildSearchIndex(summaries));
}
