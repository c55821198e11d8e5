import type { YieldControl } from '@/types/time';
import type { WorkoutSummary } from '@/workout/model/workout';
import type { HealthStore, WorkoutQuery } from '@/workout/store/healthStore';
import { getStoreErrorCode, type HealthStoreErrorCode } from '@/workout/store/healthStoreError';
import {
  FIRST_PAGE_SIZE,
  readHistoryPage,
  type HistoryPage,
  type PageQuery,
} from './historyPaging';
import { LoadedSummaries } from './LoadedSummaries';

export interface WorkoutHistory {
  /** Newest first. */
  summaries: readonly WorkoutSummary[];
  /** True until the oldest workout has been read. A reload of a complete history leaves it false. */
  isLoading: boolean;
  /** Set when a page failed to load, so `summaries` may be incomplete. */
  errorCode: HealthStoreErrorCode | null;
}

export type StartTimeRange = Omit<WorkoutQuery, 'limit'>;

interface PendingRead {
  query: PageQuery;
  stopsWhenUnchanged: boolean;
}

export const INITIAL_HISTORY: WorkoutHistory = { summaries: [], isLoading: true, errorCode: null };

function createRead(range: StartTimeRange): PendingRead {
  return { query: { ...range, limit: FIRST_PAGE_SIZE }, stopsWhenUnchanged: false };
}

function isUnbounded({ fromMs, toMs }: StartTimeRange): boolean {
  return fromMs === undefined && toMs === undefined;
}

/**
 * Reads the workout summaries page by page, with as few store calls as it can, because Health
 * Connect has a call quota. Each method resolves after its first page and never rejects.
 */
export class HistoryLoader {
  private history = INITIAL_HISTORY;
  private loaded = new LoadedSummaries();
  private pendingReads: PendingRead[] = [];
  private latestLoadId = 0;
  private lastReloadedRange: StartTimeRange = {};

  constructor(
    private readonly store: HealthStore,
    private readonly onChange: (history: WorkoutHistory) => void,
    private readonly yieldControl: YieldControl,
    private readonly isListed: (summary: WorkoutSummary) => boolean = () => true,
  ) {}

  /** Reads every workout that starts in `range` again. */
  reloadRange(range: StartTimeRange = {}): Promise<void> {
    this.lastReloadedRange = range;
    const read = createRead(range);
    this.pendingReads = isUnbounded(range) ? [read] : [read, ...this.pendingReads];
    return this.resumeLoading();
  }

  /**
   * Reads from the newest workout back to the first page that holds no change. It also rereads
   * `watchedRanges` and the range of the last save, where the athlete may have just removed a workout.
   */
  loadRecentChanges(watchedRanges: readonly StartTimeRange[] = []): Promise<void> {
    if (!this.pendingReads.some(({ query }) => isUnbounded(query))) {
      this.pendingReads.unshift({ ...createRead({}), stopsWhenUnchanged: true });
    }
    if (!isUnbounded(this.lastReloadedRange)) {
      this.pendingReads.push(createRead(this.lastReloadedRange));
    }
    this.pendingReads.push(...watchedRanges.map(createRead));
    return this.resumeLoading();
  }

  /** Continues at the page that failed. The result of a read that is in progress is discarded. */
  async resumeLoading(): Promise<void> {
    if (this.pendingReads.length === 0) return;
    if (this.history.errorCode) this.updateHistory({ isLoading: true, errorCode: null });
    this.latestLoadId += 1;
    await this.loadPages(this.latestLoadId);
  }

  private async loadPages(loadId: number): Promise<void> {
    const isCurrent = (): boolean => loadId === this.latestLoadId;
    if (!isCurrent() || this.pendingReads.length === 0) return;
    try {
      const page = await readHistoryPage(this.store, this.pendingReads[0].query);
      if (isCurrent()) this.applyPage({ ...page, summaries: page.summaries.filter(this.isListed) });
      void this.yieldControl().then(() => this.loadPages(loadId));
    } catch (error) {
      if (isCurrent()) this.applyError(getStoreErrorCode(error));
    }
  }

  private applyPage(page: HistoryPage): void {
    const hasChanges = this.loaded.mergePage(page);
    const [read] = this.pendingReads;
    const nextQuery = read.stopsWhenUnchanged && !hasChanges ? null : page.nextQuery;
    if (nextQuery) read.query = nextQuery;
    else this.pendingReads.shift();

    // Each update makes its readers pass over the whole history, so one for each page is quadratic.
    const isMiddlePage = page.query.limit !== FIRST_PAGE_SIZE && nextQuery !== null;
    if (isMiddlePage && this.loaded.getCount() < 2 * this.history.summaries.length) return;
    this.updateHistory({ isLoading: this.history.isLoading && this.pendingReads.length > 0 });
  }

  private applyError(errorCode: HealthStoreErrorCode): void {
    if (errorCode !== 'accessDenied') return this.updateHistory({ isLoading: false, errorCode });
    // Health data must not stay on screen once access to it is revoked.
    this.pendingReads = [createRead({})];
    this.loaded = new LoadedSummaries();
    this.updateHistory({ isLoading: false, errorCode });
  }

  private updateHistory(changes: Partial<Omit<WorkoutHistory, 'summaries'>>): void {
    this.history = { ...this.history, ...changes, summaries: this.loaded.getSnapshot() };
    this.onChange(this.history);
  }
}
