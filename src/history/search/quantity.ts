import type { DisplayFormat } from '@/types/settings';
import { parseElapsedTime } from '@/utils/inputParsing';
import { LONG_DISTANCE_UNITS, METERS_PER_MILE, METERS_PER_YARD } from '@/workout/model/units';
import { listPrefixes } from './keywords';

/** A typed distance or duration, in the unit of the summary's `field`. */
export interface Quantity {
  field: 'distanceM' | 'durationSec';
  value: number;
  /** The range that passes for `value`, as a 10.24 km run does for "10k". `max` is exclusive. */
  min: number;
  max: number;
}

interface SearchUnit {
  field: Quantity['field'];
  factor: number;
  names: readonly string[];
}

const MINUTES: SearchUnit = { field: 'durationSec', factor: 60, names: ['minutes', 'mins'] };
const METERS: SearchUnit = { field: 'distanceM', factor: 1, names: ['meters', 'metres'] };

/** A typed unit is the first here with a name that starts with it: "k", "mi", "min", "hr". */
const SEARCH_UNITS: readonly SearchUnit[] = [
  { field: 'distanceM', factor: 1000, names: ['kms', 'ks', 'kilometers', 'kilometres'] },
  { field: 'distanceM', factor: METERS_PER_MILE, names: ['miles', 'milers'] },
  { field: 'distanceM', factor: METERS_PER_YARD, names: ['yards', 'yds'] },
  { field: 'durationSec', factor: 3600, names: ['hours', 'hrs'] },
  MINUTES,
  METERS,
];

const TOLERANCE_RATIOS = { distanceM: 0.02, durationSec: 0.05 };
/** "45m" and "120m" are minutes; "400m" and "1500m" are meters. */
const MIN_METER_AMOUNT = 200;

const UNIT_NAMES = SEARCH_UNITS.flatMap(({ names }) => names);
const UNIT_SOURCE = UNIT_NAMES.flatMap(listPrefixes).join('|');
/** Asserts that no unit follows: the number in "march 10 km" is not a day. */
export const NO_UNIT_SOURCE = String.raw`(?! (?:${UNIT_SOURCE})\b)`;
const NUMBER_SOURCE = String.raw`\d+(?:[.,]\d*)?|[.,]\d+`;
/** "52:18" and "1:05:30". */
const CLOCK_SOURCE = String.raw`\d+(?::[0-5]\d){1,2}`;
/** "1 h 30 min" and "1h30", and "1h 30" at the end of the text. */
const HOURS_AND_MINUTES_SOURCE = String.raw`\d+ ?h(?:ours?|rs?)?(?: and)? ?[0-5]?\d(?: ?m(?:in[a-z]*)?|$)|\d+h[0-5]\d`;

/** Matches the text of one quantity. It has no capturing group. */
export const QUANTITY_SOURCE = `${CLOCK_SOURCE}|${HOURS_AND_MINUTES_SOURCE}|(?:${NUMBER_SOURCE})(?: ?(?:${UNIT_SOURCE}))?`;

const AMOUNT_PATTERN = new RegExp(`^(${NUMBER_SOURCE}) ?([a-z]*)$`);

function findUnit(unitText: string, amount: number): SearchUnit | undefined {
  if (unitText === 'm') return amount < MIN_METER_AMOUNT ? MINUTES : METERS;
  return SEARCH_UNITS.find(({ names }) => names.some((name) => name.startsWith(unitText)));
}

/** For a figure copied from a list row. `step` is the size of its last digit. */
function createExactQuantity(field: Quantity['field'], value: number, step: number): Quantity {
  return { field, value, min: value - step / 2, max: value + step / 2 };
}

function createRoundQuantity(field: Quantity['field'], value: number, step: number): Quantity {
  const tolerance = value * TOLERANCE_RATIOS[field];
  return { field, value, min: value - tolerance, max: value + Math.max(step, tolerance) };
}

function parseAmount(numberText: string, unitText: string): Quantity | null {
  // A swim is listed as "2,000 m", but "42,195 km" has a decimal comma.
  const isGrouped = /^\d+[.,]\d{3}$/.test(numberText) && /^(m$|me|y)/.test(unitText);
  const decimalText = numberText.replace(/[.,]/, isGrouped ? '' : '.');
  const unit = findUnit(unitText, Number(decimalText));
  if (!unit) return null;

  const { field, factor } = unit;
  const value = Number(decimalText) * factor;
  if (field === 'durationSec') return createRoundQuantity(field, value, MINUTES.factor);
  const fractionDigits = decimalText.split('.')[1]?.length ?? 0;
  const createQuantity = fractionDigits === 2 ? createExactQuantity : createRoundQuantity;
  return createQuantity(field, value, factor / 10 ** fractionDigits);
}

/**
 * Parses text that matches `QUANTITY_SOURCE`. A number without a unit is a distance in the athlete's
 * units. Returns null for an unknown unit.
 */
export function parseQuantity(text: string, format: DisplayFormat): Quantity | null {
  const [, numberText, unitText] = text.match(AMOUNT_PATTERN) ?? [];
  if (numberText) {
    return parseAmount(numberText, unitText || LONG_DISTANCE_UNITS[format.units].label);
  }
  // Few workouts last under ten minutes, so "over 1:30" is hours and minutes and "52:18" is not.
  if (/h|^\d:\d\d$/.test(text)) {
    const [hours, minutes] = text.split(/\D+/).map(Number);
    return createRoundQuantity('durationSec', hours * 3600 + minutes * 60, MINUTES.factor);
  }
  const durationSec = parseElapsedTime(text).value;
  return durationSec === null ? null : createExactQuantity('durationSec', durationSec, 1);
}
