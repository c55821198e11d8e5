import { addDays } from 'date-fns/addDays';
import { isWeekend } from 'date-fns/isWeekend';
import { startOfWeek } from 'date-fns/startOfWeek';
import { sub } from 'date-fns/sub';
import { subDays } from 'date-fns/subDays';
import { toWallClockDate } from '@/utils/timeZone';
import { createPrefixSource } from './keywords';
import { WEEKDAY_NAMES } from './namedConditions';
import { MONTH_NAMES, toPartialDate } from './partialDate';
import { UNIT_SOURCE } from './quantity';
import type { SearchContext } from './searchTerm';
import { defineOperandRule, END_SOURCE, type Operand, type TokenRule } from './token';

const PERIODS = ['days', 'weeks', 'months', 'years'] as const;
type PeriodUnit = (typeof PERIODS)[number];

/** Three letters are enough to name exactly one month. */
export const MONTH_SOURCE = createPrefixSource(MONTH_NAMES, 3);
const WEEKDAY_SOURCE = createPrefixSource(WEEKDAY_NAMES, 3);
const PERIOD_GROUP = `(${createPrefixSource(PERIODS)})`;
const YEAR_GROUP = String.raw`(19\d\d|20\d\d)`;

/** Returns null for an impossible month or day. The year and the day can be empty. */
function parseDate(yearText: string, monthText: string, dayText: string): Operand | null {
  const [month, day] = [Number(monthText), Number(dayText)];
  if (month < 1 || month > 12 || day > 31) return null;
  const year = Number(yearText.padStart(4, '20'));
  return { date: { ...(yearText ? { year } : {}), month, ...(day ? { day } : {}) } };
}

function findPeriod(prefix: string): PeriodUnit {
  return PERIODS.find((period) => period.startsWith(prefix)) ?? 'days';
}

function createSpan(firstDay: Date, lastDay: Date): Operand {
  return { date: toPartialDate(firstDay), endDate: toPartialDate(lastDay) };
}

/** Returns the calendar day, week, month or year that lies `count` of them before the current one. */
function getCalendarPeriod(
  period: PeriodUnit,
  count: number,
  { nowMs, format }: SearchContext,
): Operand {
  const day = sub(toWallClockDate(nowMs, null), { [period]: count });
  if (period === 'days') return { date: toPartialDate(day) };
  const { year, month } = toPartialDate(day);
  if (period !== 'weeks') return { date: period === 'years' ? { year } : { year, month } };
  const firstDay = startOfWeek(day, { weekStartsOn: format.firstWeekday });
  return createSpan(firstDay, addDays(firstDay, 6));
}

/** Returns the `count` periods that end `endDayCount` days before today. */
function getRecentPeriod(
  period: PeriodUnit,
  count: number,
  nowMs: number,
  endDayCount = 0,
): Operand {
  const lastDay = subDays(toWallClockDate(nowMs, null), endDayCount);
  return createSpan(addDays(sub(lastDay, { [period]: count }), 1), lastDay);
}

export const DATE_RULES: readonly TokenRule[] = [
  defineOperandRule(String.raw`${YEAR_GROUP}[-/.](\d\d?)(?:[-/.](\d\d?))?`, ([year, month, day]) =>
    parseDate(year, month, day),
  ),
  defineOperandRule(String.raw`(\d\d?)/${YEAR_GROUP}`, ([month, year]) =>
    parseDate(year, month, ''),
  ),
  // "8/1" and "8.1.26" are in the device's order, unless only the other order gives a date.
  defineOperandRule(
    String.raw`(\d\d?([-/.])\d\d?\2(?:\d{4}|\d\d)?|\d\d?/\d\d?)`,
    ([text], { format }) => {
      const [first, second, year = ''] = text.split(/\D/);
      const [month, day] = format.isMonthFirst ? [first, second] : [second, first];
      return parseDate(year, month, day) ?? parseDate(year, day, month);
    },
  ),
  // On a device with a decimal comma, "24.12" is not a number.
  defineOperandRule(
    String.raw`(\d\d?)\.(\d\d)(?! (?:${UNIT_SOURCE})${END_SOURCE})`,
    ([day, month], { format }) =>
      format.decimalSeparator === ',' ? parseDate('', month, day) : null,
  ),
  defineOperandRule(String.raw`([12]\d|3[01]|[1-9])(?:st|nd|rd|th)`, ([day]) => ({
    date: { day: Number(day) },
  })),
  defineOperandRule(`(${MONTH_SOURCE})`, ([prefix]) => ({
    date: { month: MONTH_NAMES.findIndex((name) => name.startsWith(prefix)) + 1 },
  })),

  defineOperandRule('(to|yester)days?', ([prefix], context) =>
    getCalendarPeriod('days', prefix === 'to' ? 0 : 1, context),
  ),
  defineOperandRule(String.raw`(\d{1,3}) ?${PERIOD_GROUP} ago`, ([count, period], context) =>
    getCalendarPeriod(findPeriod(period), Number(count), context),
  ),
  defineOperandRule(`since (${WEEKDAY_NAMES.join('|')})`, ([name], { nowMs }) => {
    const dayCount = (new Date(nowMs).getDay() - WEEKDAY_NAMES.indexOf(name) + 7) % 7;
    return getRecentPeriod('days', dayCount + 1, nowMs);
  }),
  // These four read only "this" or "last". The word after it narrows the period.
  defineOperandRule('(this|last)(?= (?:mor|aft|eve|nig))', ([word], context) =>
    getCalendarPeriod('days', word === 'this' ? 0 : 1, context),
  ),
  defineOperandRule(`(this|last)(?= (?:${WEEKDAY_SOURCE})${END_SOURCE})`, ([word], { nowMs }) =>
    word === 'this' ? getRecentPeriod('days', 6, nowMs) : getRecentPeriod('days', 7, nowMs, 1),
  ),
  defineOperandRule('(this|last)(?= weeke)', ([word], { nowMs }) => {
    const today = toWallClockDate(nowMs, null);
    const saturday = startOfWeek(today, { weekStartsOn: 6 });
    const firstDay = word === 'last' && isWeekend(today) ? subDays(saturday, 7) : saturday;
    return createSpan(firstDay, addDays(firstDay, 1));
  }),
  defineOperandRule(`(this|last)(?= (${MONTH_SOURCE})${END_SOURCE})`, ([word, prefix], context) => {
    const isPast =
      MONTH_NAMES.findIndex((name) => name.startsWith(prefix)) < new Date(context.nowMs).getMonth();
    return getCalendarPeriod('years', word === 'this' || isPast ? 0 : 1, context);
  }),
  defineOperandRule(`(this|last) ${PERIOD_GROUP}`, ([word, period], context) =>
    getCalendarPeriod(findPeriod(period), word === 'this' ? 0 : 1, context),
  ),
  defineOperandRule(
    String.raw`(?:last|past) ([1-9]\d{0,2})(?: ?${PERIOD_GROUP})?|past ${PERIOD_GROUP}`,
    ([count, period, singlePeriod], { nowMs }) =>
      getRecentPeriod(findPeriod(period || singlePeriod), Number(count || 1), nowMs),
  ),
];
