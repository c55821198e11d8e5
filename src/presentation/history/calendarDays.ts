import { isGapInPeriod, type HistoryGap } from '@/history/gaps/findGaps';
import type { CalendarDate } from '@/history/search/filter';
import type { IndexedWorkout } from '@/history/search/searchIndex';
import { listCalendarWeeks, type Period } from '@/history/totals/period';
import type { PeriodTotals } from '@/history/totals/periodTotals';
import type { WorkoutTotals } from '@/history/totals/workoutTotals';
import type { ActivityGroup } from '@/workout/model/activity';
import { rankGroups } from './sportChart';

/** All that the History screen shows. */
export interface HistoryOverview extends PeriodTotals {
  workouts: readonly IndexedWorkout[];
  /** Newest first, without the dismissed ones. */
  gaps: readonly HistoryGap[];
  today: CalendarDate;
}

export interface CalendarDay {
  date: CalendarDate;
  totals: WorkoutTotals;
  /** The one with the most time first. */
  groups: ActivityGroup[];
  isInGap: boolean;
}

/** Returns the rows of a calendar of `month`. A cell of another month is null. */
export function listCalendarDays(
  month: Period,
  { getTotals, gaps }: HistoryOverview,
  firstWeekday: number,
): (CalendarDay | null)[][] {
  const createDay = (date: CalendarDate): CalendarDay => {
    const totals = getTotals(date);
    const isInGap = gaps.some((gap) => isGapInPeriod(gap, date));
    return { date, totals, groups: rankGroups(totals.activities), isInGap };
  };
  return listCalendarWeeks(month, firstWeekday).map((week) =>
    week.map((date) => (date === null ? null : createDay(date))),
  );
}
