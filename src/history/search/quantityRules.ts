import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import { matchBounds, matchQuantity, type Bounds } from './matchBounds';
import { NO_UNIT_SOURCE, parseQuantity, QUANTITY_SOURCE } from './quantity';
import type { WorkoutPredicate } from './searchIndex';
import { defineRule, matchAny, type SearchContext, type SearchRule } from './searchRule';

const COMPARISONS: readonly { boundName: keyof Bounds; phrases: readonly string[] }[] = [
  { boundName: 'min', phrases: ['>=', '≥', 'at least'] },
  { boundName: 'max', phrases: ['<=', '≤', 'at most', 'up to'] },
  {
    boundName: 'above',
    phrases: [
      '>',
      'over',
      'above',
      'more than',
      'greater than',
      'longer than',
      'further than',
      'farther than',
    ],
  },
  { boundName: 'below', phrases: ['<', 'under', 'below', 'sub', 'less than', 'shorter than'] },
];

export const COMPARISON_PHRASES = COMPARISONS.flatMap(({ phrases }) => phrases);

export function matchQuantityText(text: string, context: SearchContext): WorkoutPredicate | null {
  const quantity = parseQuantity(text, context.format);
  return quantity && matchQuantity(quantity);
}

function defineComparisonRule(patternSource: string, boundName: keyof Bounds): SearchRule {
  return defineRule(patternSource, ([text], { format }) => {
    const bound = parseQuantity(text, format);
    return bound && matchBounds(bound.field, { [boundName]: bound.value }, format.units);
  });
}

/** A goal without a unit is a time: hours in "sub 4 marathon", and minutes in "sub 25 5k". */
const GOAL_TIME_RULE = defineRule(
  String.raw`sub[ -]?(\d\d?)${NO_UNIT_SOURCE}`,
  ([amountText], { format }) => {
    const unitSec = amountText.length === 1 ? secondsInHour : secondsInMinute;
    return matchBounds('durationSec', { below: Number(amountText) * unitSec }, format.units);
  },
);

/** "5-10 km", "30 min to 1 h" and "between 5 and 10 km". */
const RANGE_RULE = defineRule(
  `(?:between )?(${QUANTITY_SOURCE})(?: ?- ?| to | and )(${QUANTITY_SOURCE})`,
  ([lowText, highText], { format }) => {
    const sharedUnitText = /^[\d.,]+$/.test(lowText) ? (highText.match(/[a-z]+/)?.[0] ?? '') : '';
    const low = parseQuantity(lowText + sharedUnitText, format);
    const high = parseQuantity(highText, format);
    if (!low || low.field !== high?.field || low.value > high.value) return null;
    return matchBounds(low.field, { min: low.value, max: high.value }, format.units);
  },
);

function toHourOfDay(hour: number, period: string): number {
  if (!period) return hour;
  return (hour % 12) + (period === 'pm' ? 12 : 0);
}

/** "7:30" finds that start time, a duration of 7 h 30 min, and one of 7 min 30 s. */
const CLOCK_RULE = defineRule(
  String.raw`(\d\d?):([0-5]\d)(?: ?([ap]m))?`,
  ([hourText, minuteText, period], context) => {
    const matchStart = (startPeriod: string): WorkoutPredicate => {
      const startMinute = toHourOfDay(Number(hourText), startPeriod) * 60 + Number(minuteText);
      return ({ minuteOfDay }) => minuteOfDay === startMinute;
    };
    if (period) return matchStart(period);
    return matchAny([
      matchQuantityText(`${hourText}:${minuteText}`, context),
      matchQuantityText(`0:${hourText.padStart(2, '0')}:${minuteText}`, context),
      matchStart(''),
      context.format.uses24HourClock ? null : matchStart('pm'),
    ]);
  },
);

/** "6am" finds a start in that hour. */
const HOUR_RULE = defineRule(String.raw`(\d\d?) ?([ap]m)`, ([hourText, period]) => {
  const hour = toHourOfDay(Number(hourText), period);
  return ({ minuteOfDay }) => Math.floor(minuteOfDay / 60) === hour;
});

export const QUANTITY_RULES: readonly SearchRule[] = [
  GOAL_TIME_RULE,
  ...COMPARISONS.map(({ phrases, boundName }) =>
    defineComparisonRule(`(?:${phrases.join('|')})[ -]?(${QUANTITY_SOURCE})`, boundName),
  ),
  defineComparisonRule(String.raw`(${QUANTITY_SOURCE})(?: ?\+| or more| or longer)`, 'min'),
  RANGE_RULE,
  CLOCK_RULE,
  HOUR_RULE,
  // A number alone can also be a day or a year, so it is left to a later rule.
  defineRule(`(${QUANTITY_SOURCE})`, ([text], context) =>
    /[a-z:]/.test(text) ? matchQuantityText(text, context) : null,
  ),
];
