import type { ActivityType } from '@/workout/model/activity';
import type { WorkoutContent } from '@/workout/model/workout';

/** FIT timestamp 0x10000000. An earlier time counts from when the device was switched on. */
export const MIN_REAL_TIME_MS = Date.parse('1998-07-03T21:24:16Z');

/**
 * - `real`: the file states when the workout happened.
 * - `relative`: the intervals are real, but the device did not know the date.
 * - `absent`: the file has no usable times. The points are evenly spaced from the epoch, and the
 *   track has no distance samples, pauses or laps.
 */
export type TrackTiming = 'real' | 'relative' | 'absent';

/**
 * One workout read from a file. Every time is an integer from `startMs` to `endMs`, `endMs` is
 * greater than `startMs`, and route times increase strictly. `timeZone` is a fixed offset, or null
 * when the file states none. An export of this app is instead the workout as its store held it.
 */
export interface ImportedTrack extends Omit<
  WorkoutContent,
  'activityType' | 'effortScore' | 'passthrough'
> {
  /** Null when the file names no activity that the app knows. */
  activityType: ActivityType | null;
  /** Only an export of this app has one. */
  effortScore?: number | null;
  timing: TrackTiming;
  /** True for an unchanged export of this app, whose samples can lie outside their ranges. */
  isAsStored?: boolean;
  /** True when the cadence counts one leg if the activity is on foot; see `resolveTrack`. */
  isCadencePerLeg: boolean;
  /** Points whose position is missing or impossible. 0 for a workout with no route at all. */
  unpositionedPointCount: number;
  /** Samples outside the range that `METRIC_DEFINITIONS` gives for their kind. */
  droppedSampleCount: number;
  /** True when the file ends before the recording does, as after a dead battery. */
  isTruncated: boolean;
  /** True when the route covers clearly less than the device's totals. */
  isRoutePartial: boolean;
}
