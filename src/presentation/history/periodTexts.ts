import { UTCDate } from '@date-fns/utc';
import { format as formatWithPattern } from 'date-fns/format';
import { CALENDAR_DATE_ZONE } from '@/history/search/calendarDate';
import { PERIOD_LENGTHS, type Period } from '@/history/totals/period';
import type { ActivityTotals, WorkoutTotals } from '@/history/totals/workoutTotals';
import type { DisplayFormat } from '@/types/settings';
import { formatDecimal } from '@/utils/numberFormat';
import { getDisplayUnit, LONG_DISTANCE_UNITS } from '@/workout/model/units';
import { formatCalendarDate } from '../format/dateFormat';
import type { Measurement } from '../format/metricFormat';
import { formatCount, joinWithDots } from '../format/textFormat';
import { formatTotalTime } from '../format/durationFormat';

/** A total of at least this many meters or yards is given in kilometers or miles. */
const MAX_SHORT_UNIT_TOTAL = 100_000;
const MIN_ROUNDED_TOTAL = 100;

/** "Mon 12 Oct 2026", "October 2026", "2026" or "All time". */
export function formatPeriod(period: Period, format: DisplayFormat): string {
  switch (period.length) {
    case PERIOD_LENGTHS.day:
      return formatCalendarDate(Date.parse(period), CALENDAR_DATE_ZONE, format, 'full');
    case PERIOD_LENGTHS.month:
      return formatWithPattern(new UTCDate(period), 'MMMM yyyy');
    default:
      return period || 'All time';
  }
}

/** "Oct". */
export function formatShortMonth(month: Period): string {
  return formatWithPattern(new UTCDate(month), 'MMM');
}

/** "16 workouts · 19 h 40 min". */
export function describeTotals(
  { workoutCount, durationSec }: Omit<WorkoutTotals, 'activities'>,
  format: DisplayFormat,
): string {
  if (workoutCount === 0) return 'No workouts';
  const countText = formatCount(workoutCount, 'workout', format);
  return joinWithDots([countText, formatTotalTime(durationSec, format)]);
}

/** The screen reader's label of a day, a bar or a row. */
export function describePeriod(
  period: Period,
  totals: WorkoutTotals,
  format: DisplayFormat,
): string {
  return `${formatPeriod(period, format)}: ${describeTotals(totals, format)}`;
}

/** "71.3 km", "238 km" or "6,400 m". Null without a distance. */
export function formatTotalDistance(
  { activityType, distanceM }: Pick<ActivityTotals, 'activityType' | 'distanceM'>,
  format: DisplayFormat,
): Measurement | null {
  if (distanceM <= 0) return null;
  const activityUnit = getDisplayUnit('distance', activityType, format.units);
  const { label, factor, fractionDigits } =
    distanceM / activityUnit.factor < MAX_SHORT_UNIT_TOTAL
      ? activityUnit
      : LONG_DISTANCE_UNITS[format.units];
  const total = distanceM / factor;
  const hasFraction = fractionDigits > 0 && total < MIN_ROUNDED_TOTAL;
  return { value: formatDecimal(total, hasFraction ? 1 : 0, format), unit: label };
}
