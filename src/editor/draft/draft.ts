import type { SeriesMetricKind, SeriesStats, SummaryStats } from '@/workout/model/metric';
import type { WorkoutContent, WorkoutRecord } from '@/workout/model/workout';

export type RouteOrigin = 'original' | 'gpx' | 'none';

/** A workout in the editor. Immutable: a command returns a new object. */
export interface DraftWorkout {
  content: WorkoutContent;
  /** The statistics of `content.series`, cached so that a keystroke walks no samples. */
  recordedStats: Partial<Record<SeriesMetricKind, SeriesStats>>;
  /** Typed values to which a recording cannot be rescaled. They show with an error, and block Save. */
  unscalableStats: Partial<Record<SeriesMetricKind, Partial<SummaryStats>>>;
  routeOrigin: RouteOrigin;
  /** True when the route's times were generated, so it follows each change of the duration. */
  isRouteUntimed: boolean;
  /** Set while a new workout has its default start: a longer duration then moves the start back. */
  defaultEndMs: number | null;
  /** True until a new workout gets a duration. It then takes that of any file. */
  hasDefaultDuration: boolean;
  /** True once the athlete has picked a time zone, which no file then replaces. */
  isTimeZonePicked: boolean;
  /** The later workout of a split. */
  secondPart: WorkoutContent | null;
  /** Empty for a new workout; more than one after a join. */
  originals: readonly WorkoutRecord[];
}
