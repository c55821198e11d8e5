import type { DisplayFormat } from '@/types/settings';
import type { TimeRange } from '@/types/time';
import { interpolateValue } from '@/utils/math';
import type { Task } from '@/utils/task';
import type { RoutePoint } from '@/workout/model/route';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { findRouteStep } from '@/workout/route/routePosition';
import { createAverager } from '@/workout/series/seriesStats';
import {
  formatMetric,
  formatPaceOrSpeed,
  joinMeasurement,
  type Measurement,
} from '../format/metricFormat';

export interface SegmentBounds extends TimeRange {
  label: string;
  distanceM: number | null;
}

/** A split or a lap, with its figures in the athlete's units. A figure that it lacks is null. */
export interface WorkoutSegment {
  label: string;
  activeSec: number;
  /** In m/s, and 0 without a distance. */
  speed: number;
  distance: Measurement | null;
  /** Speed for wheels and snow. */
  pace: Measurement | null;
  /** The altitude at the end less that at the start, with its sign. */
  elevationChange: Measurement | null;
  heartRate: Measurement | null;
}

function getAltitudeAtTime(route: readonly RoutePoint[], timeMs: number): number | null {
  const step = findRouteStep(route, timeMs);
  if (!step || step.from.altM === null || step.to.altM === null) return null;
  return interpolateValue(step.from.altM, step.to.altM, step.fraction);
}

function formatElevationChange(
  { startMs, endMs }: TimeRange,
  { route, activityType }: WorkoutContent,
  format: DisplayFormat,
): Measurement | null {
  const isOnRoute =
    route.length > 0 && route[0].timeMs < endMs && route[route.length - 1].timeMs > startMs;
  const [fromM, toM] = [getAltitudeAtTime(route, startMs), getAltitudeAtTime(route, endMs)];
  if (!isOnRoute || fromM === null || toM === null) return null;
  const { value, unit } = formatMetric('elevation', toM - fromM, activityType, format);
  return { value: toM > fromM && value !== '0' ? `+${value}` : value, unit };
}

export function* measureSegments(
  boundsList: readonly SegmentBounds[],
  content: WorkoutContent,
  format: DisplayFormat,
): Task<WorkoutSegment[]> {
  const { activityType, pauses } = content;
  const { heartRate } = content.series;
  const getHeartRate = heartRate && (yield* createAverager(heartRate, pauses));
  const segments: WorkoutSegment[] = [];
  for (const { label, distanceM, ...range } of boundsList) {
    const activeSec = getActiveMs({ ...range, pauses }) / 1000;
    const averageBpm = getHeartRate?.(range);
    segments.push({
      label,
      activeSec,
      speed: distanceM && activeSec > 0 ? distanceM / activeSec : 0,
      distance:
        distanceM !== null ? formatMetric('distance', distanceM, activityType, format) : null,
      pace: formatPaceOrSpeed(distanceM, activeSec, activityType, format),
      elevationChange: formatElevationChange(range, content, format),
      heartRate: averageBpm ? formatMetric('heartRate', averageBpm, activityType, format) : null,
    });
    yield;
  }
  return segments;
}

/** Returns those of "5:06 /km", "elevation +12 m" and "152 bpm" that the segment has. */
export function describeSegmentStats({
  pace,
  elevationChange,
  heartRate,
}: WorkoutSegment): string[] {
  const texts = [
    pace && joinMeasurement(pace),
    elevationChange && `elevation ${joinMeasurement(elevationChange)}`,
    heartRate && joinMeasurement(heartRate),
  ];
  return texts.filter((text) => text !== null);
}
