import type { DateFilter } from '@kingstinct/react-native-healthkit';
import type { YieldControl } from '@/types/time';
import { runTask } from '@/utils/task';
import type { ActivityType } from '@/workout/model/activity';
import type { MetricSeries, SampledMetricKind } from '@/workout/model/metric';
import type { RoutePoint } from '@/workout/model/route';
import type { WorkoutAttributes, WorkoutSummary } from '@/workout/model/workout';
import { convertStepsToCadence } from '@/workout/series/stepCadence';
import type {
  AccessStatus,
  HealthStore,
  StoreCapabilities,
  StoredWorkout,
  WorkoutQuery,
} from '@/workout/store/healthStore';
import { createNotFoundError, HealthStoreError } from '@/workout/store/healthStoreError';
import {
  assertAccess,
  assertHistoryAccess,
  promptForAccess,
  readAccessStatus,
  ROUTE_TYPE,
  WORKOUT_TYPE,
} from './authorization';
import { createHealthKitCapabilities } from './capabilities';
import { deleteOwnWorkout } from './deletion';
import { translateErrors } from './errors';
import type { NativeHealthKit, NativeWorkout, WorkoutProxy } from './nativeTypes';
import { findMetricType } from './quantityTypes';
import { readRoute, saveRoute } from './routes';
import { buildColumns, readSeries, writeSeries } from './samples';
import { readStoredWorkout } from './storedWorkout';
import { buildWorkoutInput, parseSummary } from './workoutMapping';

interface OpenWorkout {
  proxy: WorkoutProxy;
  workout: NativeWorkout;
  summary: WorkoutSummary;
  isOwn: boolean;
}

function buildDateFilter({ fromMs = -Infinity, toMs = Infinity }: WorkoutQuery): DateFilter {
  return {
    strictStartDate: true,
    startDate: Number.isFinite(fromMs) ? new Date(fromMs) : undefined,
    // HealthKit excludes `endDate`, and `toMs` is inclusive.
    endDate: Number.isFinite(toMs) ? new Date(toMs + 1) : undefined,
  };
}

function throwNotFound(id: string): never {
  throw createNotFoundError(id);
}

export class HealthKitStore implements HealthStore {
  readonly capabilities: StoreCapabilities;
  readonly ownSourceId: string;

  constructor(
    private readonly native: NativeHealthKit,
    private readonly yieldControl: YieldControl,
  ) {
    this.capabilities = createHealthKitCapabilities(native.iosMajorVersion);
    this.ownSourceId = native.wrapper.currentAppSource().bundleIdentifier;
  }

  getAccessStatus(activityType?: ActivityType): Promise<AccessStatus> {
    return translateErrors(() => readAccessStatus(this.native, activityType));
  }

  async requestAccess(): Promise<AccessStatus> {
    await translateErrors(() => promptForAccess(this.native));
    return this.getAccessStatus();
  }

  /** HealthKit authorizes all routes at once, so `getRoute` never asks for consent. */
  async requestRouteConsent(): Promise<boolean> {
    return true;
  }

  listWorkouts(query: WorkoutQuery): Promise<WorkoutSummary[]> {
    return this.runWithAccess(async () => {
      // The wrapper reads a limit of 0 as no limit.
      if (query.limit === 0) return [];
      const date = buildDateFilter(query);
      const proxies = await this.native.wrapper.queryWorkoutSamples({
        filter: date.startDate || date.endDate ? { date } : undefined,
        limit: query.limit ?? 0,
        ascending: false,
      });
      const summaries: WorkoutSummary[] = [];
      for (const proxy of proxies) {
        summaries.push(parseSummary(proxy.toJSON(), this.ownSourceId));
        proxy.dispose();
        await this.yieldControl();
      }
      assertAccess(this.native, WORKOUT_TYPE);
      return summaries;
    });
  }

  getWorkout(id: string): Promise<StoredWorkout | null> {
    return this.runOnWorkout<StoredWorkout | null>(
      id,
      ({ workout, summary, isOwn }) => readStoredWorkout(this.native, workout, summary, isOwn),
      () => null,
    );
  }

  getSeries(id: string, kind: SampledMetricKind): Promise<MetricSeries | null> {
    const { native, yieldControl } = this;
    return this.runOnWorkout(id, async ({ summary, isOwn }) => {
      if (this.capabilities.getMetricStorage(summary.activityType, kind) !== 'steps') {
        return readSeries(native, summary, kind, isOwn, yieldControl);
      }
      const steps = await readSeries(native, summary, 'steps', isOwn, yieldControl);
      return steps && runTask(convertStepsToCadence(steps), yieldControl);
    });
  }

  getRoute(id: string): Promise<readonly RoutePoint[]> {
    return this.runOnWorkout(id, ({ proxy }) => readRoute(proxy, this.yieldControl));
  }

  writeWorkout(saveId: string, attributes: WorkoutAttributes): Promise<string> {
    const { extras, iosMajorVersion } = this.native;
    const { activityType, startMs, endMs, effortScore } = attributes;
    return this.runWithAccess(async () => {
      const effortType = findMetricType(iosMajorVersion, activityType, 'effortScore');
      const hasEffort = effortType !== undefined && effortScore !== null;
      if (hasEffort) assertAccess(this.native, effortType);
      await assertHistoryAccess(this.native, startMs);
      const id = await extras.saveWorkout(buildWorkoutInput(saveId, attributes));
      if (hasEffort) {
        const columns = buildColumns({
          samples: [{ startMs, endMs, value: effortScore }],
          isManual: false,
        });
        await extras.addSamples({ ...effortType, workoutId: id }, columns);
      }
      return id;
    });
  }

  writeSamples(id: string, series: MetricSeries): Promise<void> {
    return this.runOnWorkout(id, ({ summary }) => writeSeries(this.native, summary, series));
  }

  writeRoute(id: string, route: readonly RoutePoint[]): Promise<string> {
    return this.runOnWorkout(id, async ({ proxy }) => {
      assertAccess(this.native, ROUTE_TYPE);
      await saveRoute(proxy, route, this.yieldControl);
      return id;
    });
  }

  deleteWorkout(id: string): Promise<void> {
    const deleteIfOwn = async ({ proxy, summary, isOwn }: OpenWorkout): Promise<void> => {
      if (!isOwn) throw new HealthStoreError('notOwner', `Workout ${id} belongs to another app`);
      await deleteOwnWorkout(this.native, proxy, summary);
    };
    return this.runOnWorkout(id, deleteIfOwn, () => undefined);
  }

  private runWithAccess<Result>(operation: () => Promise<Result>): Promise<Result> {
    return translateErrors(() => {
      assertAccess(this.native, WORKOUT_TYPE);
      return operation();
    });
  }

  /** The proxy that `operation` receives is valid until it settles. */
  private runOnWorkout<Result>(
    id: string,
    operation: (openWorkout: OpenWorkout) => Promise<Result>,
    handleMissing: (id: string) => Result = throwNotFound,
  ): Promise<Result> {
    return this.runWithAccess(async () => {
      // The wrapper drops a malformed UUID from a filter, so the result's id is compared too.
      const options = { filter: { uuids: [id] }, limit: 1 };
      const proxy = (await this.native.wrapper.queryWorkoutSamples(options)).at(0);
      try {
        if (proxy?.uuid !== id) {
          // A query during which access was revoked finds nothing, and reports no error.
          assertAccess(this.native, WORKOUT_TYPE);
          return handleMissing(id);
        }
        const workout = proxy.toJSON();
        const summary = parseSummary(workout, this.ownSourceId);
        const isOwn = summary.sourceBundleId === this.ownSourceId;
        return await operation({ proxy, workout, summary, isOwn });
      } finally {
        proxy?.dispose();
      }
    });
  }
}
