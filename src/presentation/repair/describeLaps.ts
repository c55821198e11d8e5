import { millisecondsInSecond } from 'date-fns/constants';
import type { DisplayFormat } from '@/types/settings';
import type { TimeRange } from '@/types/time';
import { parseDecimal } from '@/utils/inputParsing';
import { getRoundStep } from '@/utils/math';
import { formatElapsedTime, formatInputDecimal } from '@/utils/numberFormat';
import { MAX_LAP_COUNT, type LapRule } from '@/workout/edits/relapWorkout';
import { getActiveMs } from '@/workout/model/timeline';
import { getDisplayUnit } from '@/workout/model/units';
import type { WorkoutAttributes } from '@/workout/model/workout';
import { CLOCK_STEPS } from '../charts/chartTicks';
import { checkInputRange, type ParsedText } from '../format/inputErrors';
import { MIN_PART_SEC, parseCutOffset } from './cutPoints';
import { formatMainStats } from './describeSplit';
import type { RangePreview } from './rangePreview';

const MIN_INTERVAL_M = 25;
/** The proposed interval is the smallest round one that gives at most this many laps. */
const MAX_PROPOSED_LAP_COUNT = 12;

export type LapMeasure = 'distance' | 'time';

/** Returns the text that the interval field starts with. */
export function proposeLapInterval(
  workout: WorkoutAttributes,
  measure: LapMeasure,
  format: DisplayFormat,
): string {
  if (measure === 'time') {
    const minSec = Math.max(
      getActiveMs(workout) / millisecondsInSecond / MAX_PROPOSED_LAP_COUNT,
      MIN_PART_SEC,
    );
    return formatElapsedTime(CLOCK_STEPS.find((stepSec) => stepSec >= minSec) ?? minSec);
  }
  const { factor } = getDisplayUnit('distance', workout.activityType, format.units);
  const minM = Math.max((workout.totals.distance ?? 0) / MAX_PROPOSED_LAP_COUNT, MIN_INTERVAL_M);
  return formatInputDecimal(getRoundStep(minM / factor), 2, format);
}

/** Returns meters. The range is that which gives from two laps to `MAX_LAP_COUNT`. */
function parseLapDistance(
  text: string,
  { activityType, totals }: WorkoutAttributes,
  format: DisplayFormat,
): ParsedText {
  const { label, factor, fractionDigits } = getDisplayUnit('distance', activityType, format.units);
  const scale = 10 ** fractionDigits;
  const distanceM = totals.distance ?? 0;
  const min =
    Math.ceil((Math.max(distanceM / MAX_LAP_COUNT, MIN_INTERVAL_M) / factor) * scale) / scale;
  const max = Math.floor((distanceM / factor) * scale) / scale;
  const [minText, maxText] = [min, max].map((bound) =>
    formatInputDecimal(bound, fractionDigits, format),
  );
  const { value, error } = checkInputRange(
    parseDecimal(text, format),
    { min, max },
    `Enter ${minText} to ${maxText} ${label}.`,
    format,
  );
  return { value: value && value * factor, error };
}

/** Returns the rule for laps of the interval in `text`, or why there is none. */
export function parseLapRule(
  text: string,
  measure: LapMeasure,
  workout: WorkoutAttributes,
  format: DisplayFormat,
): { rule: LapRule | null; error: string | null } {
  if (measure === 'distance') {
    const { value, error } = parseLapDistance(text, workout, format);
    return { rule: value ? { by: 'distance', intervalM: value } : null, error };
  }
  const activeSec = getActiveMs(workout) / millisecondsInSecond;
  const minSec = Math.max(Math.ceil(activeSec / MAX_LAP_COUNT), MIN_PART_SEC);
  const { value, error } = parseCutOffset(text, minSec, Math.floor(activeSec), format);
  return { rule: value ? { by: 'time', intervalMs: value * millisecondsInSecond } : null, error };
}

/** "1.00 km · 4:48". A lap has no part of a distance that nothing divides. */
export function describeLapRange(
  { curves, getStats }: RangePreview,
  range: TimeRange,
  format: DisplayFormat,
): string {
  const stats = getStats(range);
  const totals = curves.distance?.resolution === 'none' ? {} : { distance: stats.totals.distance };
  return formatMainStats({ ...stats, totals }, format);
}
