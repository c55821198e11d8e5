import type { TimeZoneId, YieldControl } from '@/types/time';
import type { ActivityType } from '@/workout/model/activity';
import type {
  MetricKind,
  MetricSeries,
  SampledMetricKind,
  SeriesMetricKind,
  StatsByKind,
  TotalMetricKind,
} from '@/workout/model/metric';
import type { WorkoutContent, WorkoutRecord, WorkoutTimeline } from '@/workout/model/workout';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import type { RepairTool } from './repair';
import type { RouteOrigin } from './routeEdit';

export interface OptionalStats {
  avg: number | null;
  max: number | null;
}

/** The typed figures of a series without a recording. Its samples are generated at save time. */
export interface ManualStats extends OptionalStats {
  /** Samples from an earlier save. They are written again unless the duration or a pause changes. */
  stored?: { series: MetricSeries; timeline: WorkoutTimeline };
}

/** A workout in the editor. Immutable: an edit returns a new object. */
export interface DraftWorkout {
  /** Has no series for a kind that is in `manualStats`. */
  content: WorkoutContent;
  /** The statistics of `content.series`, cached so that a keystroke walks no samples. */
  recordedStats: StatsByKind;
  manualStats: Partial<Record<SeriesMetricKind, ManualStats>>;
  routeOrigin: RouteOrigin;
  isRouteUntimed: boolean;
  /** Set while a new workout has its default times: a longer duration then moves the start back. */
  defaultEndMs: number | null;
  /** The later workout of a split. */
  secondPart: WorkoutContent | null;
  /** Empty for a new workout; more than one after a join. */
  originals: readonly WorkoutRecord[];
}

/**
 * What happens to the recording when the end moves.
 * - `keep`: it stays where it is, unless it would pass the new end; then it is fitted.
 * - `cut`: it stays where it is, and the part after the new end is removed.
 * - `fit`: it is stretched or compressed with the workout.
 */
type ResizeMode = 'keep' | 'cut' | 'fit';

/** A `pace` edit is the duration that a typed pace or average speed gives. */
export type ResizeEdit =
  | { type: 'end'; elapsedMs: number; mode: ResizeMode }
  | { type: 'duration' | 'pace'; activeMs: number; mode: ResizeMode };

export type DraftEdit =
  | ResizeEdit
  | { type: 'activity'; activityType: ActivityType }
  | { type: 'start'; startMs: number }
  | { type: 'timeZone'; timeZone: TimeZoneId }
  | { type: 'effort'; kind: 'effortScore'; effortScore: number | null }
  | { type: 'total'; kind: TotalMetricKind; total: number | null }
  | { type: 'stats'; kind: SeriesMetricKind; stats: Partial<OptionalStats> }
  | { type: 'removeRecording'; kind: SeriesMetricKind }
  | { type: 'copyMetric'; kind: SampledMetricKind; source: DraftWorkout };

/** What one reset restores. `duration` includes the end. */
export type ResetTarget = MetricKind | 'activity' | 'start' | 'duration' | 'pace' | 'timeZone';

export interface LoggedEdit {
  edit: DraftEdit;
  /** The draft's activity type when `edit` was made, which decides what its value means. */
  activityType: ActivityType;
}

/** A change that replaces the content, so it is undone as a whole and never replayed. */
export type UndoableAction = RepairTool | 'import' | 'removeRoute';

/** A reset replays `log` without one field's edits, which restores that field exactly. */
export interface DraftHistory {
  /** The values that changes are shown against: the loaded workout, or the last repair's result. */
  baseline: DraftWorkout;
  /** `baseline`, or the result of the last route change. Neither can be replayed. */
  checkpoint: DraftWorkout;
  /** The edits that turn `checkpoint` into `draft`. */
  log: readonly LoggedEdit[];
  draft: DraftWorkout;
  lastAction: { type: UndoableAction; previousHistory: DraftHistory } | null;
}

export interface EditContext {
  capabilities: StoreCapabilities;
  yieldControl: YieldControl;
}
