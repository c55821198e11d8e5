import { listPrefixes, MONTH_NAMES } from './keywords';
import { NO_UNIT_SOURCE } from './quantity';
import type { IndexedWorkout, WorkoutPredicate } from './searchIndex';
import { defineRule, matchAny, type SearchContext, type SearchRule } from './searchRule';

/** A typed date. An omitted field matches every value. */
type PartialDate = Partial<Pick<IndexedWorkout, 'year' | 'monthIndex' | 'dayOfMonth'>>;

/** `order` is negative, zero or positive for a workout before, on or after the typed date. */
const ORDER_TESTS_BY_WORD: Record<string, (order: number) => boolean> = {
  before: (order) => order < 0,
  until: (order) => order <= 0,
  since: (order) => order >= 0,
  after: (order) => order > 0,
};

export const DATE_ORDER_WORDS = Object.keys(ORDER_TESTS_BY_WORD);

const YEAR_GROUP = String.raw`(19\d\d|20\d\d)`;
const DAY_GROUP = String.raw`([12]\d|3[01]|0?[1-9])(?:st|nd|rd|th|\.)?`;
const MONTH_NAME_GROUP = `(${MONTH_NAMES.flatMap(listPrefixes).join('|')})`;
/** Three letters are enough to name exactly one month. */
const ONE_MONTH_GROUP = `(?=[a-z]{3})${MONTH_NAME_GROUP}`;
const SPAN_SEPARATOR = '(?: ?- ?| to )';

function findMonthIndex(monthText: string): number {
  return MONTH_NAMES.findIndex((name) => name.startsWith(monthText));
}

function compareToDate(workout: Required<PartialDate>, date: PartialDate): number {
  return (
    workout.year - (date.year ?? workout.year) ||
    workout.monthIndex - (date.monthIndex ?? workout.monthIndex) ||
    workout.dayOfMonth - (date.dayOfMonth ?? workout.dayOfMonth)
  );
}

/** "since march" means the latest March that has begun. */
function findLatestYear(date: PartialDate, nowMs: number): number {
  const now = new Date(nowMs);
  const today = { year: now.getFullYear(), monthIndex: now.getMonth(), dayOfMonth: now.getDate() };
  return compareToDate(today, date) < 0 ? today.year - 1 : today.year;
}

function matchDate(date: PartialDate, orderWord: string, nowMs: number): WorkoutPredicate {
  if (!orderWord) return (workout) => compareToDate(workout, date) === 0;
  const bound = { ...date, year: date.year ?? findLatestYear(date, nowMs) };
  const isInOrder = ORDER_TESTS_BY_WORD[orderWord];
  return (workout) => isInOrder(compareToDate(workout, bound));
}

/** Returns one date for each month that `monthText` can mean: a number, or the start of a name. */
function listDates(yearText: string, monthText: string, dayText: string): PartialDate[] {
  const year = yearText ? Number(yearText.padStart(4, '20')) : undefined;
  const dayOfMonth = dayText ? Number(dayText) : undefined;
  return MONTH_NAMES.flatMap((name, monthIndex) =>
    name.startsWith(monthText) || Number(monthText) === monthIndex + 1
      ? { year, monthIndex, dayOfMonth }
      : [],
  );
}

/** Reads "8/1" in the device's order, and in the other order only if that gives no month. */
function listNumericDates([first, second, year]: string[], context: SearchContext): PartialDate[] {
  const [month, day] = context.format.isMonthFirst ? [first, second] : [second, first];
  const dates = listDates(year, month, day);
  return dates.length > 0 ? dates : listDates(year, day, month);
}

function defineDateRule(
  patternSource: string,
  parseDates: (groups: string[], context: SearchContext) => PartialDate[],
  { needsOrderWord = false } = {},
): SearchRule {
  const orderSource = `(?:(${DATE_ORDER_WORDS.join('|')}) )${needsOrderWord ? '' : '?'}`;
  return defineRule(orderSource + patternSource, ([orderWord, ...groups], context) =>
    matchAny(parseDates(groups, context).map((date) => matchDate(date, orderWord, context.nowMs))),
  );
}

function matchDateSpan(from: PartialDate, to: PartialDate): WorkoutPredicate {
  return (workout) => compareToDate(workout, from) >= 0 && compareToDate(workout, to) <= 0;
}

/** Without a year, the span is the latest that has begun. It can cross the end of a year. */
function matchMonthSpan(
  [fromText, toText, yearText]: string[],
  { nowMs }: SearchContext,
): WorkoutPredicate {
  const [from, to] = [fromText, toText].map((text) => ({ monthIndex: findMonthIndex(text) }));
  const yearSpan = to.monthIndex < from.monthIndex ? 1 : 0;
  const fromYear = yearText ? Number(yearText) - yearSpan : findLatestYear(from, nowMs);
  return matchDateSpan({ ...from, year: fromYear }, { ...to, year: fromYear + yearSpan });
}

function matchDaySpan(monthText: string, fromText: string, toText: string): WorkoutPredicate {
  const monthIndex = findMonthIndex(monthText);
  return matchDateSpan(
    { monthIndex, dayOfMonth: Number(fromText) },
    { monthIndex, dayOfMonth: Number(toText) },
  );
}

/** "2024-2025", "march to may", "1-15 march" and "march 1-15", but not "march 5-10 km". */
export const DATE_SPAN_RULES: readonly SearchRule[] = [
  defineRule(`${YEAR_GROUP}${SPAN_SEPARATOR}${YEAR_GROUP}${NO_UNIT_SOURCE}`, ([from, to]) =>
    matchDateSpan({ year: Number(from) }, { year: Number(to) }),
  ),
  defineRule(
    `${ONE_MONTH_GROUP}${SPAN_SEPARATOR}${ONE_MONTH_GROUP}(?: ${YEAR_GROUP})?`,
    matchMonthSpan,
  ),
  defineRule(`${DAY_GROUP}${SPAN_SEPARATOR}${DAY_GROUP} ${ONE_MONTH_GROUP}`, ([from, to, month]) =>
    matchDaySpan(month, from, to),
  ),
  defineRule(
    `${ONE_MONTH_GROUP} ${DAY_GROUP}${SPAN_SEPARATOR}${DAY_GROUP}${NO_UNIT_SOURCE}`,
    ([month, from, to]) => matchDaySpan(month, from, to),
  ),
];

/** "2026-01-08", "8/1" and "8.1.2026". */
export const NUMERIC_DATE_RULES: readonly SearchRule[] = [
  defineDateRule(String.raw`${YEAR_GROUP}[-/.](\d\d?)(?:[-/.](\d\d?)?)?`, ([year, month, day]) =>
    listDates(year, month, day),
  ),
  defineDateRule(String.raw`(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)?`, listNumericDates),
  defineDateRule(String.raw`(\d\d?)/(\d\d?)`, listNumericDates),
  // On a device with a decimal comma, "24.12" is not a number.
  defineDateRule(String.raw`(\d\d?)\.(0\d|1[0-2])${NO_UNIT_SOURCE}`, ([day, month], { format }) =>
    format.decimalSeparator === ',' ? listDates('', month, day) : [],
  ),
  defineDateRule(String.raw`(\d\d?)/${YEAR_GROUP}`, ([month, year]) => listDates(year, month, '')),
];

/** A month or a year without a day or an order word is left to the word and number rules. */
export const NAMED_DATE_RULES: readonly SearchRule[] = [
  defineDateRule(
    `${DAY_GROUP}(?: of)? ?${MONTH_NAME_GROUP}(?:[ -]${YEAR_GROUP})?`,
    ([day, month, year]) => listDates(year, month, day),
  ),
  defineDateRule(
    `${MONTH_NAME_GROUP} ?${DAY_GROUP}${NO_UNIT_SOURCE}(?: ${YEAR_GROUP})?`,
    ([month, day, year]) => listDates(year, month, day),
  ),
  defineDateRule(
    `${MONTH_NAME_GROUP}(?: ${YEAR_GROUP})?`,
    ([month, year]) => listDates(year, month, ''),
    { needsOrderWord: true },
  ),
  defineDateRule(YEAR_GROUP, ([year]) => [{ year: Number(year) }], { needsOrderWord: true }),
  defineRule(String.raw`(\d\d?)(?:st|nd|rd|th)`, ([day], { nowMs }) =>
    matchDate({ dayOfMonth: Number(day) }, '', nowMs),
  ),
];
