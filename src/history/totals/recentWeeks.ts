import { addWeeks } from 'date-fns/addWeeks';
import { startOfWeek } from 'date-fns/startOfWeek';
import type { DisplayFormat } from '@/types/settings';
import { findFirstIndex } from '@/utils/binarySearch';
import { toWallClockDate } from '@/utils/timeZone';
import { toCalendarDate } from '../search/calendarDate';
import type { IndexedWorkout } from '../search/searchIndex';
import { addToTotals, createEmptyTotals, type WorkoutTotals } from './workoutTotals';

export const RECENT_WEEK_COUNT = 12;

/** Oldest first. The last is the current calendar week. */
export function sumRecentWeeks(
  workouts: readonly IndexedWorkout[],
  format: DisplayFormat,
  nowMs: number,
): WorkoutTotals[] {
  const thisWeek = startOfWeek(toWallClockDate(nowMs, null), { weekStartsOn: format.firstWeekday });
  const weekStarts = Array.from({ length: RECENT_WEEK_COUNT }, (_, index) =>
    toCalendarDate(addWeeks(thisWeek, index + 1 - RECENT_WEEK_COUNT)),
  );
  const nextWeekStart = toCalendarDate(addWeeks(thisWeek, 1));
  const weeks = weekStarts.map(createEmptyTotals);
  for (const { date, summary, copyId } of workouts) {
    if (date < weekStarts[0] || date >= nextWeekStart || copyId) continue;
    addToTotals(weeks[findFirstIndex(weekStarts, (weekStart) => weekStart > date) - 1], summary);
  }
  return weeks;
}
