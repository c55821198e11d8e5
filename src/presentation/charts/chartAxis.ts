import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import type { Coordinate } from '@/types/coordinate';
import type { DisplayFormat } from '@/types/settings';
import type { TimeRange } from '@/types/time';
import { clampValue, interpolateValue } from '@/utils/math';
import { formatDecimal, formatElapsedTime } from '@/utils/numberFormat';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { ActivityType } from '@/workout/model/activity';
import { getActiveMs } from '@/workout/model/timeline';
import { getDisplayUnit } from '@/workout/model/units';
import type { WorkoutAttributes, WorkoutContent } from '@/workout/model/workout';
import { getCoordinateAtTime } from '@/workout/route/routePosition';
import { getAmountAtTime, getTimeAtAmount } from '@/workout/series/curve';
import type { TotalCurve } from '@/workout/series/totalCurve';
import { formatClockTime } from '../format/dateFormat';
import { formatMetricText, joinMeasurement } from '../format/metricFormat';
import { joinWithDots } from '../format/textFormat';
import {
  CLOCK_STEPS,
  countFractionDigits,
  DECIMAL_STEPS,
  listRoundValues,
  type ChartTick,
} from './chartTicks';

/** Every chart has this many evenly spaced positions, so one index selects a point in all. */
export const POSITION_COUNT = 201;

const MAX_TICK_INTERVAL_COUNT = 6;
const MIN_MOVING_FRACTION = 0.8;
const MOVEMENT_TOLERANCE_M = 0.001;

/** The time range reaches halfway to each neighboring position. */
export interface ChartPosition extends TimeRange {
  timeMs: number;
  distanceM: number | null;
  coordinate: Coordinate | null;
}

/** The horizontal axis that all charts of a workout share. */
export interface ChartAxis {
  kind: 'distance' | 'time';
  positions: readonly ChartPosition[];
  ticks: readonly ChartTick[];
}

export function getPositionFraction(index: number): number {
  return clampValue(index / (POSITION_COUNT - 1), 0, 1);
}

function listTickValues(total: number, steps: readonly number[]): number[] {
  const values = listRoundValues(0, total, steps, MAX_TICK_INTERVAL_COUNT);
  // A sum of samples can fall short of a round total by a rounding error.
  return values.filter((value) => value <= Number(total.toFixed(6)));
}

/** Only the last tick carries `unitLabel`. */
function createTicks(
  values: readonly number[],
  total: number,
  unitLabel: string,
  format: DisplayFormat,
): ChartTick[] {
  const fractionDigits = countFractionDigits(values);
  return values.map((value, index) => ({
    fraction: value / total,
    label: joinMeasurement({
      value: formatDecimal(value, value === 0 ? 0 : fractionDigits, format),
      unit: index === values.length - 1 ? unitLabel : '',
    }),
  }));
}

function createTimeTicks({ startMs, endMs }: TimeRange, format: DisplayFormat): ChartTick[] {
  const totalMinutes = (endMs - startMs) / millisecondsInMinute;
  const minutes = listTickValues(totalMinutes, CLOCK_STEPS);
  const hours = minutes.map((value) => value / minutesInHour);
  return hours[1] >= 1
    ? createTicks(hours, totalMinutes / minutesInHour, 'h', format)
    : createTicks(minutes, totalMinutes, 'min', format);
}

export function createDistanceTicks(
  totalM: number,
  activityType: ActivityType,
  format: DisplayFormat,
): ChartTick[] {
  const unit = getDisplayUnit('distance', activityType, format.units);
  const total = totalM / unit.factor;
  return createTicks(listTickValues(total, DECIMAL_STEPS), total, unit.label, format);
}

function createPositions(
  getTimeAtFraction: (fraction: number) => number,
  { route }: WorkoutContent,
  distanceCurve: TotalCurve,
): ChartPosition[] {
  return Array.from({ length: POSITION_COUNT }, (_, index) => {
    const timeMs = getTimeAtFraction(getPositionFraction(index));
    return {
      timeMs,
      startMs: getTimeAtFraction(getPositionFraction(index - 0.5)),
      endMs: getTimeAtFraction(getPositionFraction(index + 0.5)),
      distanceM: distanceCurve.total > 0 ? getAmountAtTime(distanceCurve, timeMs) : null,
      coordinate: getCoordinateAtTime(route, timeMs),
    };
  });
}

/** Returns a distance axis for a workout that travels along a route, and elapsed time otherwise. */
export function buildChartAxis(
  content: WorkoutContent,
  distanceCurve: TotalCurve,
  format: DisplayFormat,
): ChartAxis {
  const hasPace = ACTIVITY_DEFINITIONS[content.activityType].paceStyle !== 'none';
  // A distance axis would hide what was recorded before the first movement or after the last.
  const movingMs = getActiveMs({
    startMs: getTimeAtAmount(distanceCurve, MOVEMENT_TOLERANCE_M),
    endMs: getTimeAtAmount(distanceCurve, distanceCurve.total - MOVEMENT_TOLERANCE_M),
    pauses: content.pauses,
  });
  if (
    hasPace &&
    content.route.length > 0 &&
    movingMs >= getActiveMs(content) * MIN_MOVING_FRACTION
  ) {
    const getDistanceTime = (fraction: number): number =>
      getTimeAtAmount(distanceCurve, fraction * distanceCurve.total);
    return {
      kind: 'distance',
      positions: createPositions(getDistanceTime, content, distanceCurve),
      ticks: createDistanceTicks(distanceCurve.total, content.activityType, format),
    };
  }
  const getWorkoutTime = (fraction: number): number =>
    Math.round(interpolateValue(content.startMs, content.endMs, fraction));
  return {
    kind: 'time',
    positions: createPositions(getWorkoutTime, content, distanceCurve),
    ticks: createTimeTicks(content, format),
  };
}

/** "at 4.80 km" on a distance axis, and "after 24:30" on a time axis. */
export function formatAxisPosition(
  { distanceM, timeMs }: ChartPosition,
  axisKind: ChartAxis['kind'],
  { activityType, startMs }: WorkoutAttributes,
  format: DisplayFormat,
): string {
  return axisKind === 'distance' && distanceM !== null
    ? `at ${formatMetricText('distance', distanceM, activityType, format)}`
    : `after ${formatElapsedTime((timeMs - startMs) / 1000)}`;
}

/** "at 4.80 km · 7:37", with the clock time in the workout's zone. */
export function formatRoutePosition(
  position: ChartPosition,
  workout: WorkoutAttributes,
  format: DisplayFormat,
): string {
  return joinWithDots([
    formatAxisPosition(position, 'distance', workout, format),
    formatClockTime(position.timeMs, workout.timeZone, format),
  ]);
}
