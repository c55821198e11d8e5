import type { Task } from '@/utils/task';
import type { ActivityType } from '../model/activity';
import type { MetricKind, MetricSeries, SampledMetricKind, TotalMetricKind } from '../model/metric';
import type { RoutePoint } from '../model/route';
import type {
  WorkoutAttributes,
  WorkoutContent,
  WorkoutPart,
  WorkoutRecord,
  WorkoutSummary,
} from '../model/workout';
import type { NormalizedWorkout } from './storeLoss';

export type HealthPlatform = 'healthKit' | 'healthConnect';

export type AccessState = 'granted' | 'denied' | 'notDetermined' | 'unavailable' | 'updateRequired';

export interface AccessStatus {
  /** Access to workouts themselves. */
  state: AccessState;
  /** Always empty on HealthKit, which hides read denial. */
  deniedReads: readonly WorkoutPart[];
  deniedWrites: readonly (WorkoutPart | 'workout')[];
  /** True when the store is known to hide older workouts. */
  isHistoryLimited: boolean;
  /** True when this phone has no permission that would lift that limit. */
  isHistoryLimitFixed?: boolean;
}

/**
 * - `samples`: as a series, through `writeSamples`.
 * - `attribute`: as one value of `WorkoutAttributes`; samples of this kind are not stored.
 * - `steps`: cadence only. It is never written; `getSeries` derives it from the step samples.
 */
export type MetricStorage = 'samples' | 'attribute' | 'steps';

export interface StoreCapabilities {
  platform: HealthPlatform;
  /** Returns null when the store cannot hold `kind` for `activityType`. */
  getMetricStorage(activityType: ActivityType, kind: MetricKind): MetricStorage | null;
  /** Activity types that the store lacks, each with the type that is stored instead. */
  activityFallbacks: Partial<Record<ActivityType, ActivityType>>;
  /** Kinds whose sample values are stored as positive integers. */
  integerKinds: readonly SampledMetricKind[];
  /** Kinds whose total is stored on the workout too, so it can differ from the sum of the samples. */
  listWorkoutTotalKinds(activityType: ActivityType): readonly TotalMetricKind[];
  /** The largest value of one sample of a total. A store with this limit requires a duration too. */
  maxIntervalValue?: number;
  maxRoutePointCount: number;
  /** True when a limited history ends 30 days back for the workouts of this app too. */
  hidesOwnHistory?: boolean;
  /** True when a route point must be earlier than the workout's `endMs`. */
  isRouteEndExclusive: boolean;
  /** False when only the UTC offset of a time zone is stored. */
  hasZoneNames: boolean;
  /** Kinds whose amount in a lap other apps can only compute from the samples. */
  sampledLapKinds: readonly TotalMetricKind[];
  /** False when a sample of a `SeriesMetricKind` is stored as the instant `startMs`. */
  hasSeriesIntervals: boolean;
  /** Returns `point` without the optional fields that the store drops. */
  normalizePoint(point: RoutePoint): RoutePoint;
  /** Applies the rules that only the adapter knows: those of laps, devices and passthrough fields. */
  normalizeFields(content: WorkoutContent): Task<NormalizedWorkout>;
}

/** Selects workouts by their start time. Both bounds are inclusive. */
export interface WorkoutQuery {
  fromMs?: number;
  toMs?: number;
  limit?: number;
}

export interface StoredWorkout extends Omit<WorkoutRecord, 'content'> {
  /** `totals` may omit a kind whose total is the sum of its samples; see `readStoredRecord`. */
  attributes: WorkoutAttributes;
}

export interface WorkoutWrite {
  saveId: string;
  attributes: WorkoutAttributes;
}

export interface SamplesWrite {
  id: string;
  series: MetricSeries;
}

export interface RouteWrite {
  id: string;
  route: readonly RoutePoint[];
}

/** The writes of `HealthStore`, for one workout or more. Ids are in the order of the argument. */
export interface GroupWrites {
  writeWorkouts(workouts: readonly WorkoutWrite[]): Promise<string[]>;
  /** Every series has the same kind. */
  writeSamples(parts: readonly SamplesWrite[]): Promise<void>;
  writeRoutes(parts: readonly RouteWrite[]): Promise<string[]>;
}

/** Shares native calls among workouts, which must be this app's. */
export interface GroupCalls extends GroupWrites {
  /** Like `readStoredRecord` for each. */
  readRecords(workouts: readonly WorkoutSummary[]): AsyncIterable<WorkoutRecord>;
  /** Like `deleteWorkout` for each, but can reject if one does not exist. */
  deleteWorkouts(workouts: readonly WorkoutSummary[]): Promise<void>;
}

/**
 * The device's health store. Every read and write checks access first, and every failure is a
 * `HealthStoreError`. A read that fails or is refused rejects; it never resolves as "no data".
 */
export interface HealthStore {
  readonly capabilities: StoreCapabilities;
  /** The `sourceBundleId` of workouts that this app wrote. */
  readonly ownSourceId: string;
  /** Present where calls count against a quota. */
  readonly groupCalls?: GroupCalls;

  /** With `activityType`, denied parts are limited to the store types which that activity uses. */
  getAccessStatus(activityType?: ActivityType): Promise<AccessStatus>;
  requestAccess(): Promise<AccessStatus>;
  /** Asks for a route that `getRoute` refused with `consentRequired`. Resolves true if granted. */
  requestRouteConsent(id: string): Promise<boolean>;

  /** Resolves the newest `limit` matches, newest first. */
  listWorkouts(query: WorkoutQuery): Promise<WorkoutSummary[]>;
  /** Resolves null when no workout has this `id`. */
  getWorkout(id: string): Promise<StoredWorkout | null>;
  /** Samples and route points that the store links to the workout can lie outside its times. */
  getSeries(id: string, kind: SampledMetricKind): Promise<MetricSeries | null>;
  getRoute(id: string): Promise<readonly RoutePoint[]>;

  /** Resolves the new workout's id. `listWorkouts` finds it by `saveId` if the process is killed. */
  writeWorkout(saveId: string, attributes: WorkoutAttributes): Promise<string>;
  writeSamples(id: string, series: MetricSeries): Promise<void>;
  /** Resolves the workout's id, which Health Connect may change. */
  writeRoute(id: string, route: readonly RoutePoint[]): Promise<string>;
  /**
   * Deletes the samples, route and effort, and the workout last, so that a second call completes an
   * interrupted one. Resolves when `id` does not exist, and rejects for another app's workout.
   */
  deleteWorkout(id: string): Promise<void>;
}
