import { millisecondsInDay } from 'date-fns/constants';
import { forEachInBatches } from '@/utils/batches';
import { getQuantile } from '@/utils/math';
import type { Task } from '@/utils/task';
import type { WorkoutSummary } from '@/workout/model/workout';
import { toCalendarDate } from '../search/calendarDate';
import type { CalendarDate } from '../search/filter';
import type { IndexedWorkout } from '../search/searchIndex';
import type { Period } from '../totals/period';

const MIN_GAP_DAY_COUNT = 7;
/** The intervals between training days that are compared on each side of a break. */
const BASELINE_INTERVAL_COUNT = 40;
const MIN_BASELINE_INTERVAL_COUNT = 12;
/** Of breaks between days that are chosen at random, about one in 1,000 exceeds this. */
const UNUSUAL_BREAK = { quantile: 0.9, multiplier: 3 };
const YEAR_MS = 365 * millisecondsInDay;

/** Days without a workout, from `from` to `to` inclusive. */
export interface HistoryGap {
  kind: 'gap';
  /** The last workout before the gap, which identifies it in a dismissal. */
  workouts: [WorkoutSummary];
  from: CalendarDate;
  to: CalendarDate;
  dayCount: number;
  /** The mean interval between training days before the gap. */
  usualIntervalDays: number;
}

export function isGapInPeriod({ from, to }: HistoryGap, period: Period): boolean {
  return period >= from.slice(0, period.length) && period <= to.slice(0, period.length);
}

function getMinGapDayCount(baselineIntervals: readonly number[]): number {
  const longIntervalDays = getQuantile(baselineIntervals, UNUSUAL_BREAK.quantile) ?? 0;
  return Math.max(MIN_GAP_DAY_COUNT, longIntervalDays * UNUSUAL_BREAK.multiplier);
}

/** Returns true when gaps cover most of the same dates a year earlier or later. */
function isSeasonal({ from, to, dayCount }: HistoryGap, gaps: readonly HistoryGap[]): boolean {
  return gaps.some((other) =>
    [-YEAR_MS, YEAR_MS].some((offsetMs) => {
      const fromMs = Math.max(Date.parse(from), Date.parse(other.from) + offsetMs);
      const toMs = Math.min(Date.parse(to), Date.parse(other.to) + offsetMs);
      return (toMs - fromMs) / millisecondsInDay + 1 > Math.max(dayCount, other.dayCount) / 2;
    }),
  );
}

/**
 * Finds the breaks that are far longer than the athlete's breaks before and after them, newest
 * first. The last can reach up to the day before `today`. `workouts` must be the whole history.
 */
export function* findGaps(
  workouts: readonly IndexedWorkout[],
  today: CalendarDate,
): Task<HistoryGap[]> {
  const todayMs = Date.parse(today);
  const summariesByDayMs = new Map<number, WorkoutSummary>();
  yield* forEachInBatches(workouts, ({ year, month, day, summary }) => {
    const dayMs = Date.UTC(year, month - 1, day);
    if (dayMs < todayMs && !summariesByDayMs.has(dayMs)) summariesByDayMs.set(dayMs, summary);
  });
  const daysMs = new Float64Array([...summariesByDayMs.keys(), todayMs]).sort();
  const intervals = Array.from(
    daysMs.subarray(1),
    (dayMs, index) => (dayMs - daysMs[index]) / millisecondsInDay,
  );

  const gaps: HistoryGap[] = [];
  for (let index = MIN_BASELINE_INTERVAL_COUNT; index < intervals.length; index += 1) {
    const dayCount = intervals[index] - 1;
    const lastSummary = summariesByDayMs.get(daysMs[index]);
    if (dayCount < MIN_GAP_DAY_COUNT || !lastSummary) continue;
    yield;
    const earlier = intervals.slice(Math.max(0, index - BASELINE_INTERVAL_COUNT), index);
    const later = intervals.slice(index + 1, index + 1 + BASELINE_INTERVAL_COUNT);
    const minDayCount = getMinGapDayCount(earlier);
    if (dayCount < minDayCount || dayCount < getMinGapDayCount(later)) continue;
    const usual = earlier.filter((intervalDays) => intervalDays <= minDayCount);
    gaps.push({
      kind: 'gap',
      workouts: [lastSummary],
      from: toCalendarDate(new Date(daysMs[index] + millisecondsInDay)),
      to: toCalendarDate(new Date(daysMs[index + 1] - millisecondsInDay)),
      dayCount,
      usualIntervalDays: usual.reduce((sum, intervalDays) => sum + intervalDays) / usual.length,
    });
  }
  return gaps.filter((gap) => !isSeasonal(gap, gaps)).reverse();
}
