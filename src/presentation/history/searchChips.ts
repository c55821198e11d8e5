import { millisecondsInMinute, secondsInMinute } from 'date-fns/constants';
import { format as formatWithPattern } from 'date-fns/format';
import { CALENDAR_DATE_ZONE } from '@/history/search/calendarDate';
import type { PartialDate } from '@/history/search/partialDate';
import type { Quantity } from '@/history/search/quantity';
import type {
  Comparison,
  Relation,
  SearchCondition,
  SearchTerm,
} from '@/history/search/searchTerm';
import type { DisplayFormat } from '@/types/settings';
import { formatElapsedTime, formatInputDecimal } from '@/utils/numberFormat';
import { ACTIVITY_APPEARANCE } from '../activityAppearance';
import { formatClockTime } from '../format/dateFormat';
import { formatHoursAndMinutes } from '../format/durationFormat';

export interface SearchChip {
  kind: SearchCondition['kind'];
  label: string;
}

/** More readings than this come from a word of one or two letters, which the chip then shows. */
const MAX_READING_COUNT = 3;
const MAX_ACTIVITY_COUNT = 2;
const MAX_FRACTION_DIGITS = 3;

const TIME_PREFIXES = {
  equal: '',
  min: 'Since ',
  max: 'Until ',
  above: 'After ',
  below: 'Before ',
};
const CLOCK_PREFIXES = { ...TIME_PREFIXES, equal: 'Starts around ', min: 'From ' };
const AMOUNT_PREFIXES = {
  equal: 'About ',
  min: 'At least ',
  max: 'Up to ',
  above: 'Over ',
  below: 'Under ',
};

function describeComparison<Value>(
  comparison: Comparison<Value>,
  prefixes: Record<Relation, string>,
  formatValue: (value: Value) => string,
): string {
  const { min, max } = comparison;
  if (min && max) return `${formatValue(min)} – ${formatValue(max)}`;
  const [[relation, value]] = Object.entries(comparison) as [Relation, Value][];
  return prefixes[relation] + formatValue(value);
}

/** "2026", "March", "Mar 2026", "8 Jan" or "Day 8". */
function formatPartialDate({ year, month, day }: PartialDate, format: DisplayFormat): string {
  if (!month) return [day && `Day ${day}`, year].filter(Boolean).join(', ');
  const monthText = formatWithPattern(new Date(2000, month - 1), day || year ? 'MMM' : 'MMMM');
  const parts = day && format.isMonthFirst ? [monthText, year ? `${day},` : day] : [day, monthText];
  return [...parts, year].filter(Boolean).join(' ');
}

function describeDates(comparison: Comparison<PartialDate>, format: DisplayFormat): string {
  const { min, max } = comparison;
  const isInOneYear = min?.month && max?.month && min.year === max.year;
  const shown = isInOneYear ? { min: { ...min, year: undefined }, max } : comparison;
  const text = describeComparison(shown, TIME_PREFIXES, (date) => formatPartialDate(date, format));
  const [{ year, month }] = Object.values(comparison);
  return month && !year ? `${text}, any year` : text;
}

function formatQuantity({ field, value, factor, names }: Quantity, format: DisplayFormat): string {
  switch (field) {
    case 'distanceM':
      return `${formatInputDecimal(value / factor, MAX_FRACTION_DIGITS, format)} ${names[0]}`;
    case 'durationSec':
      return value % secondsInMinute === 0
        ? formatHoursAndMinutes(value)
        : formatElapsedTime(value);
    case 'minuteOfDay':
      return formatClockTime(value * millisecondsInMinute, CALENDAR_DATE_ZONE, format);
  }
}

function describeCondition(condition: SearchCondition, format: DisplayFormat): string {
  switch (condition.kind) {
    case 'text':
      return `“${condition.text}”`;
    case 'activity': {
      const labels = condition.types.map((type) => ACTIVITY_APPEARANCE[type].label);
      return labels.length > MAX_ACTIVITY_COUNT
        ? `${labels[0]} and ${labels.length - 1} more`
        : labels.join(' or ');
    }
    case 'date':
      return describeDates(condition.comparison, format);
    case 'distanceM':
    case 'durationSec':
    case 'minuteOfDay': {
      const prefixes = condition.kind === 'minuteOfDay' ? CLOCK_PREFIXES : AMOUNT_PREFIXES;
      return describeComparison(condition.comparison, prefixes, (value) =>
        formatQuantity(value, format),
      );
    }
    default:
      return condition.name[0].toUpperCase() + condition.name.slice(1);
  }
}

/** Returns one chip for each term, which says how it was understood. */
export function listSearchChips(terms: readonly SearchTerm[], format: DisplayFormat): SearchChip[] {
  return terms.map(({ text, conditions }) => {
    if (conditions.length > MAX_READING_COUNT) return { kind: 'text', label: `“${text}”` };
    const labels = conditions.map((condition) => describeCondition(condition, format));
    return { kind: conditions[0].kind, label: labels.join(' or ') };
  });
}
