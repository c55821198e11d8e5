import type { DisplayFormat } from '@/types/settings';
import { formatDecimal, formatElapsedTime } from '@/utils/numberFormat';
import { joinMeasurement, type Measurement } from './metricFormat';

/** A total of at least this many hours is rounded to whole hours. */
const MIN_ROUNDED_HOURS = 1000;

/** "52:18", as a measurement without a unit. */
export function formatTimeMeasurement(durationSec: number): Measurement {
  return { value: formatElapsedTime(durationSec), unit: '' };
}

function listHoursAndMinutes(totalMinutes: number): Measurement[] {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  const parts: Measurement[] = [];
  if (hours > 0) parts.push({ value: String(hours), unit: 'h' });
  if (minutes > 0 || hours === 0) parts.push({ value: String(minutes), unit: 'min' });
  return parts;
}

/** "7 h 48 min", "2 h" or "45 min". */
export function formatHoursAndMinutes(durationSec: number): string {
  return listHoursAndMinutes(Math.round(durationSec / 60))
    .map(joinMeasurement)
    .join(' ');
}

/** Returns the parts of "98 h 27 min" or "1,204 h". */
export function listTotalTimeParts(durationSec: number, format: DisplayFormat): Measurement[] {
  const totalMinutes = Math.round(durationSec / 60);
  return totalMinutes >= MIN_ROUNDED_HOURS * 60
    ? [{ value: formatDecimal(totalMinutes / 60, 0, format), unit: 'h' }]
    : listHoursAndMinutes(totalMinutes);
}

export function formatTotalTime(durationSec: number, format: DisplayFormat): string {
  return listTotalTimeParts(durationSec, format).map(joinMeasurement).join(' ');
}
