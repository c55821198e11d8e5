import type { Coordinate } from '@/types/coordinate';
import type { TimeRange, TimeZoneId } from '@/types/time';
import type { ActivityType } from '@/workout/model/activity';
import type { WorkoutLap } from '@/workout/model/laps';
import type { PrimarySeriesKind, TotalsByKind } from '@/workout/model/metric';
import type { DeviceInfo } from '@/workout/model/workout';

/** One point as the file states it, in SI units. Each number is finite, and null is missing. */
export interface RawPoint extends Record<PrimarySeriesKind, number | null> {
  /** Changes at each boundary that the file draws between stretches of recording. */
  segmentIndex: number;
  timeMs: number | null;
  lat: number | null;
  lon: number | null;
  altM: number | null;
  hAcc: number | null;
  /** The device's cumulative distance. */
  distanceM: number | null;
}

export type RawPointField = Exclude<keyof RawPoint, 'segmentIndex'>;

export type TimedPoint = RawPoint & { timeMs: number };

export type RawLap = Pick<WorkoutLap, 'startMs' | 'distanceM'>;

/** What the reader of each format passes to `normalizeTrack`. */
export interface RawTrack {
  /** In file order. */
  points: RawPoint[];
  activityType: ActivityType | null;
  /** By `segmentIndex`. Overrides `activityType` for a workout that starts in that segment. */
  segmentActivityTypes: (ActivityType | null)[];
  timeZone: TimeZoneId;
  device: DeviceInfo | null;
  totals: TotalsByKind;
  laps: RawLap[];
  /** The start and end that the device states. */
  range: TimeRange | null;
  /** The active time that the device states. */
  timerMs: number | null;
  /** Sorted. Null when the file does not say when the timer stopped. */
  timerPauses: TimeRange[] | null;
  /** True for a file that this app exported. */
  isOwnExport: boolean;
  isTruncated: boolean;
}

export function createRawPoint(segmentIndex: number): RawPoint {
  return {
    segmentIndex,
    timeMs: null,
    lat: null,
    lon: null,
    altM: null,
    hAcc: null,
    distanceM: null,
    heartRate: null,
    cadence: null,
    power: null,
    speed: null,
    strideLength: null,
    verticalOscillation: null,
    groundContactTime: null,
  };
}

export function createRawTrack(): RawTrack {
  return {
    points: [],
    activityType: null,
    segmentActivityTypes: [],
    timeZone: null,
    device: null,
    totals: {},
    laps: [],
    range: null,
    timerMs: null,
    timerPauses: null,
    isOwnExport: false,
    isTruncated: false,
  };
}

/** Devices write (0, 0) while they have no GPS fix. */
export function hasPosition<Point extends RawPoint>(point: Point): point is Point & Coordinate {
  const { lat, lon } = point;
  if (lat === null || lon === null || (lat === 0 && lon === 0)) return false;
  return lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
}

export function hasTime(point: RawPoint): point is TimedPoint {
  return point.timeMs !== null;
}
