import type { DisplayFormat } from '@/types/settings';
import { formatDecimal } from '@/utils/numberFormat';
import { joinMeasurement, type Measurement } from '../format/metricFormat';

/** From here on, a total is rounded to hours. */
const MIN_ROUNDED_HOURS = 1000;

/** Returns the parts of "98 h 27 min", "2 h", "45 min" or "1,204 h". */
export function listTotalTimeParts(durationSec: number, format: DisplayFormat): Measurement[] {
  const totalMinutes = Math.round(durationSec / 60);
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours >= MIN_ROUNDED_HOURS) {
    return [{ value: formatDecimal(totalMinutes / 60, 0, format), unit: 'h' }];
  }
  const parts: Measurement[] = [];
  if (hours > 0) parts.push({ value: String(hours), unit: 'h' });
  if (minutes > 0 || hours === 0) parts.push({ value: String(minutes), unit: 'min' });
  return parts;
}

export function formatTotalTime(durationSec: number, format: DisplayFormat): string {
  return listTotalTimeParts(durationSec, format).map(joinMeasurement).join(' ');
}
