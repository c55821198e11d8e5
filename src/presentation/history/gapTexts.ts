import { UTCDate } from '@date-fns/utc';
import { daysInWeek } from 'date-fns/constants';
import { format as formatWithPattern } from 'date-fns/format';
import type { HistoryGap } from '@/history/gaps/findGaps';
import { getPeriod } from '@/history/totals/period';
import type { DisplayFormat } from '@/types/settings';

/** By the count of training days in a week, from 2. */
const WEEKLY_FREQUENCIES = [
  'twice a week',
  'three days a week',
  'four days a week',
  'five days a week',
  'six days a week',
  'every day',
];

/** The patterns of a range's two dates, by the smallest period that holds both. */
const RANGE_PATTERNS = [
  { scope: 'month', dayFirst: ['d–', 'd MMM yyyy'], monthFirst: ['MMM d–', 'd, yyyy'] },
  { scope: 'year', dayFirst: ['d MMM – ', 'd MMM yyyy'], monthFirst: ['MMM d – ', 'MMM d, yyyy'] },
  {
    scope: 'allTime',
    dayFirst: ['d MMM yyyy – ', 'd MMM yyyy'],
    monthFirst: ['MMM d, yyyy – ', 'MMM d, yyyy'],
  },
] as const;

/** "12–22 Oct 2026". */
export function formatGapDates(
  { from, to }: Pick<HistoryGap, 'from' | 'to'>,
  format: DisplayFormat,
): string {
  const [{ dayFirst, monthFirst }] = RANGE_PATTERNS.filter(
    ({ scope }) => getPeriod(from, scope) === getPeriod(to, scope),
  );
  const patterns = format.isMonthFirst ? monthFirst : dayFirst;
  return [from, to]
    .map((date, index) => formatWithPattern(new UTCDate(date), patterns[index]))
    .join('');
}

export function describeUsualTraining(usualIntervalDays: number): string {
  const weekCount = Math.round(usualIntervalDays / daysInWeek);
  const frequency =
    WEEKLY_FREQUENCIES[Math.round(daysInWeek / usualIntervalDays) - 2] ??
    (weekCount > 1 ? `every ${weekCount} weeks` : 'once a week');
  return `You usually train ${frequency}.`;
}
