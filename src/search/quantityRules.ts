import { parseQuantity, QUANTITY_SOURCE, type Quantity } from './quantity';
import type { WorkoutPredicate } from './searchIndex';
import { defineRule, matchAny, type SearchContext, type SearchRule } from './searchRule';

type Comparison = (value: number, bound: number) => boolean;

const COMPARISONS: readonly { phrases: readonly string[]; compare: Comparison }[] = [
  { phrases: ['>=', '≥', 'at least'], compare: (value, bound) => value >= bound },
  { phrases: ['<=', '≤', 'at most', 'up to'], compare: (value, bound) => value <= bound },
  {
    phrases: ['>', 'over', 'above', 'more than', 'longer than', 'further than', 'farther than'],
    compare: (value, bound) => value > bound,
  },
  {
    phrases: ['<', 'under', 'below', 'sub', 'less than', 'shorter than'],
    compare: (value, bound) => value < bound,
  },
];

export const COMPARISON_PHRASES = COMPARISONS.flatMap(({ phrases }) => phrases);

/** A workout without a distance matches no distance, not even "under 5 km". */
function matchField(
  field: Quantity['field'],
  isMatch: (value: number) => boolean,
): WorkoutPredicate {
  return ({ summary }) => {
    const value = summary[field];
    return value !== null && value > 0 && isMatch(value);
  };
}

export function matchQuantity({ field, min, max }: Omit<Quantity, 'value'>): WorkoutPredicate {
  return matchField(field, (value) => value >= min && value < max);
}

export function matchQuantityText(text: string, context: SearchContext): WorkoutPredicate | null {
  const quantity = parseQuantity(text, context.format);
  return quantity && matchQuantity(quantity);
}

function defineComparisonRule(patternSource: string, compare: Comparison): SearchRule {
  return defineRule(patternSource, ([text], { format }) => {
    const bound = parseQuantity(text, format);
    return bound && matchField(bound.field, (value) => compare(value, bound.value));
  });
}

/** "5-10 km", "30 min to 1 h" and "between 5 and 10 km". */
const RANGE_RULE = defineRule(
  `(?:between )?(${QUANTITY_SOURCE})(?: ?- ?| to | and )(${QUANTITY_SOURCE})`,
  ([lowText, highText], { format }) => {
    const sharedUnitText = /^[\d.,]+$/.test(lowText) ? (highText.match(/[a-z]+/)?.[0] ?? '') : '';
    const low = parseQuantity(lowText + sharedUnitText, format);
    const high = parseQuantity(highText, format);
    if (!low || low.field !== high?.field) return null;
    return matchField(low.field, (value) => value >= low.value && value <= high.value);
  },
);

function toHourOfDay(hour: number, period: string): number {
  if (!period) return hour;
  return (hour % 12) + (period === 'pm' ? 12 : 0);
}

/** A row shows a start time and a duration in the same form, so "7:30" finds either. */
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
  ...COMPARISONS.map(({ phrases, compare }) =>
    defineComparisonRule(`(?:${phrases.join('|')})[ -]?(${QUANTITY_SOURCE})`, compare),
  ),
  defineComparisonRule(
    String.raw`(${QUANTITY_SOURCE})(?: ?\+| or more| or longer)`,
    (value, bound) => value >= bound,
  ),
  RANGE_RULE,
  CLOCK_RULE,
  HOUR_RULE,
  // A number alone can also be a day or a year, so it is left to a later rule.
  defineRule(`(${QUANTITY_SOURCE})`, ([text], context) =>
    /[a-z:]/.test(text) ? matchQuantityText(text, context) : null,
  ),
];
