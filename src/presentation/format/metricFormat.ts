import type { DisplayFormat } from '@/types/settings';
import { formatDecimal, formatElapsedTime } from '@/utils/numberFormat';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { ActivityType } from '@/workout/model/activity';
import type { MetricKind } from '@/workout/model/metric';
import { getDisplayUnit, getPaceUnit } from '@/workout/model/units';
import { METRIC_APPEARANCE } from '../metricAppearance';

/** Display text, split so that the unit can be set in smaller type. */
export interface Measurement {
  value: string;
  unit: string;
}

/** "10.24 km". */
export function joinMeasurement({ value, unit }: Measurement): string {
  return unit ? `${value} ${unit}` : value;
}

export function getEffortLabel(effortScore: number): string {
  if (effortScore <= 3) return 'Easy';
  if (effortScore <= 6) return 'Moderate';
  return effortScore <= 8 ? 'Hard' : 'All out';
}

/** Converts `storedValue` to the athlete's units. */
export function formatMetric(
  kind: MetricKind,
  storedValue: number,
  activityType: ActivityType,
  format: DisplayFormat,
): Measurement {
  const { label, factor, fractionDigits } = getDisplayUnit(kind, activityType, format.units);
  return {
    value: formatDecimal(storedValue / factor, fractionDigits, format),
    unit: kind === 'effortScore' ? getEffortLabel(storedValue) : label,
  };
}

/** The result of `formatMetric` as one string: "10.24 km". */
export function formatMetricText(...args: Parameters<typeof formatMetric>): string {
  return joinMeasurement(formatMetric(...args));
}

/** "Pace" or "Speed": the name of what `formatPaceOrSpeed` returns. */
export function getPaceOrSpeedLabel(activityType: ActivityType): string {
  const { paceStyle } = ACTIVITY_DEFINITIONS[activityType];
  return paceStyle === 'speed' ? METRIC_APPEARANCE.speed.label : METRIC_APPEARANCE.pace.label;
}

/** Returns null without a distance or a duration, and for an activity that shows neither. */
export function formatPaceOrSpeed(
  distanceM: number | null | undefined,
  durationSec: number,
  activityType: ActivityType,
  format: DisplayFormat,
): Measurement | null {
  if (!distanceM || durationSec <= 0) return null;
  if (ACTIVITY_DEFINITIONS[activityType].paceStyle === 'none') return null;
  const paceUnit = getPaceUnit(activityType, format.units);
  if (!paceUnit) return formatMetric('speed', distanceM / durationSec, activityType, format);
  const paceSec = (durationSec / distanceM) * paceUnit.distanceM;
  return { value: formatElapsedTime(paceSec), unit: paceUnit.label };
}
