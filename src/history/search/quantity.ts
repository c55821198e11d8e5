import { minutesInHour, secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { DisplayFormat } from '@/types/settings';
import { METERS_PER_MILE, METERS_PER_YARD } from '@/workout/model/units';
import { createPrefixSource } from './keywords';

export const QUANTITY_FIELDS = ['distanceM', 'durationSec', 'minuteOfDay'] as const;

interface SearchUnit {
  field: (typeof QUANTITY_FIELDS)[number];
  /** The size of the unit, in that of `field`. */
  factor: number;
  /** The first is its symbol. */
  names: readonly string[];
}

/** A typed distance, duration or time of day, in the unit of `field`. */
export interface Quantity extends SearchUnit {
  value: number;
  /** The range that passes for `value`, as a 10.24 km run does for "10k". `max` is exclusive. */
  min: number;
  max: number;
}

function defineUnit(field: SearchUnit['field'], factor: number, names: string): SearchUnit {
  return { field, factor, names: names.split(' ') };
}

const KILOMETERS = defineUnit('distanceM', 1000, 'km kms ks kilometers kilometres');
const MILES = defineUnit('distanceM', METERS_PER_MILE, 'mi miles milers');
const YARDS = defineUnit('distanceM', METERS_PER_YARD, 'yd yds yards');
const METERS = defineUnit('distanceM', 1, 'm meters metres');
const HOURS = defineUnit('durationSec', secondsInHour, 'h hrs hours');
const MINUTES = defineUnit('durationSec', secondsInMinute, 'min mins minutes');
/** A typed unit is the first here with a name that starts with it. */
const UNITS = [KILOMETERS, MILES, YARDS, HOURS, MINUTES, METERS];

export const UNIT_SOURCE = `${createPrefixSource(UNITS.flatMap(({ names }) => names))}|am|pm`;

const TOLERANCE_FRACTIONS = { distanceM: 0.02, durationSec: 0.05, minuteOfDay: 0 };
/** "10k" is any 10.x km, but "1k" is not 1.9 km. */
const MAX_EXCESS_FRACTION = 0.1;
/** "45m" and "120m" are likelier minutes; "400m" and "1500" are likelier meters. */
const MIN_METER_AMOUNT = 200;
/** "sub 4" is hours, and "sub 25" is minutes. */
const MIN_MINUTE_AMOUNT = 10;

function createAmount(
  numberText: string,
  unit: SearchUnit,
  maxExcess = MAX_EXCESS_FRACTION,
): Quantity {
  // A swim is listed as "2,000 m", but "42,195 km" has a decimal comma.
  const isGrouped = /^\d+[.,]\d{3}$/.test(numberText) && (unit === METERS || unit === YARDS);
  const decimalText = numberText.replace(/[.,]/, isGrouped ? '' : '.');
  const value = Number(decimalText) * unit.factor;
  const fractionDigits = decimalText.split('.')[1]?.length ?? 0;
  const isDistance = unit.field === 'distanceM';
  const step = isDistance ? unit.factor / 10 ** fractionDigits : secondsInMinute;
  // Two decimals are copied from a list row.
  if (isDistance && fractionDigits === 2) return createExactQuantity(unit, value, step);
  const tolerance = value * TOLERANCE_FRACTIONS[unit.field];
  const excess = Math.max(Math.min(step, value * maxExcess), tolerance);
  return { ...unit, value, min: value - tolerance, max: value + excess };
}

function createExactQuantity(unit: SearchUnit, value: number, step: number): Quantity {
  return { ...unit, value, min: value - step / 2, max: value + step / 2 };
}

/** `period` is "am", "pm" or empty. Without a `minute`, the whole hour matches. */
function createTimeOfDay(hour: number, minute: number | null, period: string): Quantity {
  const hourOfDay = period ? (hour % 12) + (period === 'pm' ? 12 : 0) : hour;
  const value = hourOfDay * minutesInHour + (minute ?? 0);
  const max = value + (minute === null ? minutesInHour : 1);
  return { field: 'minuteOfDay', factor: 1, names: [], value, min: value, max };
}

/** Returns the readings of a number with a unit. In a range, `scaleText` is its upper end. */
export function parseAmount(
  numberText: string,
  unitText: string,
  scaleText = numberText,
): Quantity[] {
  if (/^[ap]m$/.test(unitText)) {
    const [hour, minute = null] = numberText.split(/[.,]/).map(Number);
    return [createTimeOfDay(hour, minute, unitText)];
  }
  const isLarge = createAmount(scaleText, METERS).value >= MIN_METER_AMOUNT;
  const units =
    unitText === 'm'
      ? [...(isLarge ? [] : [MINUTES]), METERS]
      : UNITS.filter(({ names }) => names.some((name) => name.startsWith(unitText))).slice(0, 1);
  return units.map((unit) => createAmount(numberText, unit));
}

/** Returns the readings of a number without a unit. Its decimals may be yet to come. */
export function parseNumber(numberText: string, format: DisplayFormat): Quantity[] {
  const [longUnit, shortUnit] = format.units === 'metric' ? [KILOMETERS, METERS] : [MILES, YARDS];
  const amount = createAmount(numberText, METERS).value;
  const units =
    amount >= MIN_METER_AMOUNT
      ? [shortUnit, longUnit]
      : [longUnit, amount < MIN_MINUTE_AMOUNT ? HOURS : MINUTES];
  return units.map((unit) => createAmount(numberText, unit, 1));
}

export function createDuration(hours: number, minutes: number): Quantity {
  return createAmount(String(hours * minutesInHour + minutes), MINUTES);
}

/** "7:30" is a duration of 7 h 30 min, one of 7 min 30 s, or a start time. */
export function parseClock(clockText: string, period: string, format: DisplayFormat): Quantity[] {
  const parts = clockText.split(':').map(Number);
  const [first, second] = parts;
  if (period) return [createTimeOfDay(first, second, period)];
  const durationSec = parts.reduce((sum, part) => sum * secondsInMinute + part);
  const listedDuration = createExactQuantity(MINUTES, durationSec, 1);
  if (parts.length > 2 || first >= 24) return [listedDuration];
  const periods = format.uses24HourClock ? [''] : ['', 'pm'];
  return [
    // Few workouts last under ten minutes, so "over 1:30" is hours and minutes.
    ...(first < MIN_MINUTE_AMOUNT ? [createDuration(first, second)] : []),
    listedDuration,
    ...periods.map((candidate) => createTimeOfDay(first, second, candidate)),
  ];
}
