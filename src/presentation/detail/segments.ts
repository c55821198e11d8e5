import type { DisplayFormat, UnitSystem } from '@/types/settings';
import type { TimeRange } from '@/types/time';
import { interpolateValue } from '@/utils/math';
import { formatDecimal } from '@/utils/numberFormat';
import type { Task } from '@/utils/task';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { ActivityType } from '@/workout/model/activity';
import type { RoutePoint } from '@/workout/model/route';
import { getActiveMs } from '@/workout/model/timeline';
import { getDisplayUnit, SHORT_DISTANCE_UNITS, type DisplayUnit } from '@/workout/model/units';
import type { WorkoutContent } from '@/workout/model/workout';
import { findRouteStep } from '@/workout/route/routePosition';
import { createAverager } from '@/workout/series/seriesStats';
import { mergeRateSeries } from '@/workout/series/sportRates';
import { formatMetric, formatPaceOrSpeed, type Measurement } from '../format/metricFormat';

export interface SegmentBounds extends TimeRange {
  label: string;
  distanceM: number | null;
  isRest?: boolean;
  /** Too short for its pace to compare with the others. */
  isRemainder?: boolean;
}

/** A split or a lap, with its stats in the athlete's units. A stat that it lacks is null. */
export interface WorkoutSegment extends Pick<SegmentBounds, 'label' | 'isRest' | 'isRemainder'> {
  activeSec: number;
  /** In m/s, and 0 without a distance. */
  speed: number;
  /** The average, and 0 without a recording. */
  powerW: number;
  distance: Measurement | null;
  /** Speed for wheels and snow. */
  pace: Measurement | null;
  /** The altitude at the end less that at the start, with its sign. */
  elevationChange: Measurement | null;
  heartRate: Measurement | null;
  power: Measurement | null;
}

/** Rowers count meters in either unit system. */
export function getSegmentUnit(activityType: ActivityType, units: UnitSystem): DisplayUnit {
  return ACTIVITY_DEFINITIONS[activityType].paceStyle === 'per500'
    ? SHORT_DISTANCE_UNITS.metric
    : getDisplayUnit('distance', activityType, units);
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
  if (boundsList.length === 0) return [];
  const { heartRate } = content.series;
  const power = yield* mergeRateSeries(content, 'power');
  const getHeartRate = heartRate && (yield* createAverager(heartRate, pauses));
  const getPower = power && (yield* createAverager(power, pauses));
  const unit = getSegmentUnit(activityType, format.units);
  const formatDistance = (distanceM: number): Measurement => ({
    value: formatDecimal(distanceM / unit.factor, unit.fractionDigits, format),
    unit: unit.label,
  });
  const segments: WorkoutSegment[] = [];
  for (const bounds of boundsList) {
    const { startMs, endMs, label, distanceM, isRest, isRemainder } = bounds;
    const activeSec = getActiveMs({ startMs, endMs, pauses }) / 1000;
    const averageBpm = getHeartRate?.(bounds);
    const powerW = getPower?.(bounds) ?? null;
    segments.push({
      label,
      isRest,
      isRemainder,
      activeSec,
      speed: distanceM && activeSec > 0 ? distanceM / activeSec : 0,
      powerW: powerW ?? 0,
      distance: distanceM === null ? null : formatDistance(distanceM),
      pace: formatPaceOrSpeed(distanceM, activeSec, activityType, format),
      elevationChange: formatElevationChange(bounds, content, format),
      heartRate: averageBpm ? formatMetric('heartRate', averageBpm, activityType, format) : null,
      power: powerW === null ? null : formatMetric('power', powerW, activityType, format),
    });
    yield;
  }
  return segments;
}
