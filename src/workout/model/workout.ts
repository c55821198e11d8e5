import type { TimeRange, TimeZoneId } from '@/types/time';
import type { ActivityType } from './activity';
import type { WorkoutLap } from './laps';
import type { MetricKind, SeriesByKind, SummaryStatsByKind, TotalsByKind } from './metric';
import type { PassthroughFields } from './passthrough';
import type { RoutePoint } from './route';

export interface DeviceInfo {
  /** Can hold a person's name, so it never enters an export. */
  name: string | null;
  model: string | null;
  manufacturer: string | null;
}

export interface WorkoutTimeline extends TimeRange {
  /** Sorted, not overlapping, and inside the workout. */
  pauses: readonly TimeRange[];
}

/** A workout without its samples and route. */
export interface WorkoutAttributes extends WorkoutTimeline {
  activityType: ActivityType;
  timeZone: TimeZoneId;
  title: string | null;
  notes: string | null;
  /** A total can exist without samples. A total from the store can differ from their sum. */
  totals: TotalsByKind;
  effortScore: number | null;
  /** The device's estimate. It stands in `effortScore` too until the athlete changes that. */
  estimatedEffortScore?: number;
  /** Laps of every kind, sorted by `startMs`. */
  laps: readonly WorkoutLap[];
  poolLengthM: number | null;
  device: DeviceInfo | null;
  passthrough: PassthroughFields;
}

/** Everything that is written for one workout. Immutable: an edit returns a new object. */
export interface WorkoutContent extends WorkoutAttributes {
  series: SeriesByKind;
  /** Holds no kind that `series` has. */
  summaryStats: SummaryStatsByKind;
  /** Sorted by `timeMs`. Empty when there is no route. */
  route: readonly RoutePoint[];
}

/** A part of a workout that the store reads, writes and authorizes separately. */
export type WorkoutPart = MetricKind | 'route';

export type UnreadableReason = 'accessDenied' | 'consentRequired' | 'failed';

/** Parts that may exist but could not be read. A part in neither this nor the content is absent. */
export type UnreadableParts = Partial<Record<WorkoutPart, UnreadableReason>>;

export interface WorkoutSummary extends TimeRange {
  id: string;
  /** The id that `writeWorkout` was given; null for another app's workout. */
  saveId: string | null;
  activityType: ActivityType;
  timeZone: TimeZoneId;
  title: string | null;
  notes: string | null;
  /** Active time. Below the elapsed time less pauses when the source stored no event for a pause. */
  durationSec: number;
  distanceM: number | null;
  energyKcal: number | null;
  sourceName: string;
  sourceBundleId: string;
  deviceName: string | null;
  deviceModel: string | null;
  /** Null when the store cannot tell without loading the route. */
  hasRoute: boolean | null;
  /** The number of different sports in its legs. Absent without legs. */
  sportCount?: number;
}

/**
 * What a copy cannot have, and the athlete could miss.
 * - `multisportLegs`: Fitness's summary of each leg. The legs' times and sports stay, as segments.
 * - `otherSamples`: samples of a type that has no `MetricKind`.
 * - `sourceDetails`: metadata that is neither a listed key nor a plain value of the source app.
 */
export type UncopyablePart = 'multisportLegs' | 'otherSamples' | 'sourceDetails';

/** All that the store holds about one workout. */
export interface WorkoutRecord {
  summary: WorkoutSummary;
  content: WorkoutContent;
  unreadableParts: UnreadableParts;
  uncopyableParts: readonly UncopyablePart[];
}
