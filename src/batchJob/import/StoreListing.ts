import { readHistoryPage, type PageQuery } from '@/history/historyPaging';
import { isOwnWorkout } from '@/saveJob/ownWorkouts';
import { getWorkoutKey } from '@/saveJob/workoutRef';
import type { TimeRange } from '@/types/time';
import { filterInBatches } from '@/utils/batches';
import { RangeIndex } from '@/utils/RangeIndex';
import { runTask } from '@/utils/task';
import { getDurationMs, getEnclosingRange, getOverlapMs } from '@/utils/timeRanges';
import { MAX_DURATION_MS } from '@/workout/model/metrics';
import type { WorkoutSummary } from '@/workout/model/workout';
import type { BatchServices } from '../batchServices';
import { LIMITED_HISTORY_MS } from '../findReadableStart';

const PAGE_SIZE = 500;
/** Files and apps round the start of one recording to seconds, each in its own way. */
const START_TOLERANCE_MS = 2000;
/** Some apps end a workout after its active time, without its pauses. */
const MIN_OVERLAP_FRACTION = 0.7;

/** Resolves the time before which the store may be hiding other apps' workouts. */
async function findVisibleStart(services: BatchServices): Promise<number> {
  const store = services.saveServices.healthStore;
  if (!(await store.getAccessStatus()).isHistoryLimited) return -Infinity;
  const summaries = await store.listWorkouts({});
  const oldest = summaries.filter((summary) => !isOwnWorkout(store, summary)).at(-1);
  // In Apple Health, the athlete chooses the limit.
  const isHealthConnect = store.capabilities.platform === 'healthConnect';
  const limitMs = services.getNowMs() - (isHealthConnect ? LIMITED_HISTORY_MS : 0);
  return Math.min(oldest?.startMs ?? Infinity, limitMs);
}

/** Resolves `range`, widened to the workouts that were moved out of it. */
async function includeMovedWorkouts(
  { formerTimes, yieldControl }: BatchServices,
  range: TimeRange,
): Promise<TimeRange> {
  await formerTimes.loadRows();
  const workouts = await runTask(
    filterInBatches(formerTimes.listValues(), ({ formerRanges }) =>
      formerRanges.some((formerRange) => getOverlapMs(formerRange, range) > 0),
    ),
    yieldControl,
  );
  return workouts.reduce(getEnclosingRange, range);
}

/** An overlap alone is not enough: another effort can have been at a time that was a mistake. */
function isSameRecording(first: TimeRange, second: TimeRange): boolean {
  const minOverlapMs = MIN_OVERLAP_FRACTION * getDurationMs(getEnclosingRange(first, second));
  return (
    Math.abs(first.startMs - second.startMs) <= START_TOLERANCE_MS &&
    getOverlapMs(first, second) >= minOverlapMs
  );
}

/** Every version of each workout that is in `range`, or was before an edit. Replaced originals too. */
export class StoreListing {
  private readonly summaries = new RangeIndex<WorkoutSummary>();
  private readonly formerRanges = new RangeIndex<TimeRange & { summary: WorkoutSummary }>();

  private constructor(
    readonly range: TimeRange,
    readonly visibleFromMs: number,
  ) {}

  static async listStore(services: BatchServices, range: TimeRange): Promise<StoreListing> {
    const listing = new StoreListing(range, await findVisibleStart(services));
    const listedIds = new Set<string>();
    const { startMs, endMs } = await includeMovedWorkouts(services, range);
    const fromMs = startMs - MAX_DURATION_MS;
    let query: PageQuery | null = { fromMs, toMs: endMs, limit: PAGE_SIZE };
    while (query) {
      const page = await readHistoryPage(services.saveServices.healthStore, query);
      for (const summary of page.summaries) {
        const retimed = services.formerTimes.getValue(getWorkoutKey(summary));
        if (!listedIds.has(summary.id)) listing.addWorkout(summary, retimed?.formerRanges ?? []);
        listedIds.add(summary.id);
        await services.yieldControl();
      }
      query = page.nextQuery;
    }
    return listing;
  }

  listOverlapping(range: TimeRange): WorkoutSummary[] {
    return this.summaries.listOverlapping(range);
  }

  /** Returns the workouts that edits have made of the recording at `range`. */
  listRetimed(range: TimeRange): WorkoutSummary[] {
    const summaries = this.formerRanges
      .listOverlapping(range)
      .filter((formerRange) => isSameRecording(formerRange, range))
      .map(({ summary }) => summary);
    return [...new Set(summaries)];
  }

  private addWorkout(summary: WorkoutSummary, formerRanges: readonly TimeRange[]): void {
    this.summaries.addItem(summary);
    for (const range of formerRanges) this.formerRanges.addItem({ ...range, summary });
  }
}
