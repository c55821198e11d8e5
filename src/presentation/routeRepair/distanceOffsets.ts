import type { DisplayFormat } from '@/types/settings';
import { parseDecimal } from '@/utils/inputParsing';
import { clampValue } from '@/utils/math';
import { formatDecimal } from '@/utils/numberFormat';
import { getDisplayUnit, type DisplayUnit } from '@/workout/model/units';
import type { WorkoutContent } from '@/workout/model/workout';
import { getAmountAtTime, getTimeAtAmount } from '@/workout/series/curve';
import type { TotalCurve } from '@/workout/series/totalCurve';
import { checkInputRange, type ParsedText } from '../format/inputErrors';
import { getOffsetSec, getOffsetTimeMs } from '../repair/cutPoints';

/** Converts between an offset in seconds and the distance from the start in the athlete's unit. */
interface DistanceAxis {
  content: WorkoutContent;
  distanceCurve: TotalCurve;
  format: DisplayFormat;
}

function getUnit({ content, format }: DistanceAxis): DisplayUnit {
  return getDisplayUnit('distance', content.activityType, format.units);
}

/** Rounded as it is shown, so that a limit that the athlete reads can also be typed. */
function getShownDistance(offsetSec: number, axis: DistanceAxis): number {
  const { factor, fractionDigits } = getUnit(axis);
  const distanceM = getAmountAtTime(axis.distanceCurve, getOffsetTimeMs(axis.content, offsetSec));
  return Number((distanceM / factor).toFixed(fractionDigits));
}

export function formatDistanceOffset(offsetSec: number, axis: DistanceAxis): string {
  const ungroupedFormat = { ...axis.format, groupingSeparator: '' };
  return formatDecimal(
    getShownDistance(offsetSec, axis),
    getUnit(axis).fractionDigits,
    ungroupedFormat,
  );
}

/** Returns the offset at which the typed distance is reached. The whole distance is the end. */
export function parseDistanceOffset(
  text: string,
  { minSec, maxSec }: { minSec: number; maxSec: number },
  axis: DistanceAxis,
): ParsedText {
  const { label, factor } = getUnit(axis);
  const limitsSec = [minSec, maxSec];
  const [min, max] = limitsSec.map((limitSec) => getShownDistance(limitSec, axis));
  const [minText, maxText] = limitsSec.map((limitSec) => formatDistanceOffset(limitSec, axis));
  const rangeError = `Enter ${minText} to ${maxText} ${label}.`;
  const input = parseDecimal(text, axis.format);
  const { value, error } = checkInputRange(input, { min, max }, rangeError, axis.format);
  if (value === null) return { value, error };
  const offsetSec = getOffsetSec(axis.content, getTimeAtAmount(axis.distanceCurve, value * factor));
  return { value: value === max ? maxSec : clampValue(offsetSec, minSec, maxSec), error: null };
}
