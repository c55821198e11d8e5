import { addWeeks } from 'date-fns/addWeeks';
import { startOfWeek } from 'date-fns/startOfWeek';
import type { DisplayFormat } from '@/types/settings';
import { findFirstIndex } from '@/utils/binarySearch';
import { toWallClockDate } from '@/utils/timeZone';
import { toCalendarDate } from './search/calendarDate';
import type { IndexedWorkout } from './search/searchIndex';

export const RECENT_WEEK_COUNT = 12;

/** `key` and `data` are the names that `SectionList` requires. */
export interface MonthSection {
  key: string;
  data: IndexedWorkout[];
  year: number;
  monthIndex: number;
  workoutCount: number;
  durationSec: number;
}

interface RecentTotals {
  workoutCount: number;
  durationSec: number;
  distanceM: number;
  /** Oldest first. The last is the current calendar week. */
  weeklyDurationsSec: number[];
}

/** The ids of replaced originals, which are listed but count in no total. */
type ExcludedIds = Pick<ReadonlySet<string>, 'has'>;

/** The newest month first. Workouts in different zones can alternate between two months. */
export function groupByMonth(
  workouts: readonly IndexedWorkout[],
  excludedIds?: ExcludedIds,
): MonthSection[] {
  const sectionsByMonth = new Map<number, MonthSection>();
  for (const workout of workouts) {
    const [year, monthIndex] = [workout.year, workout.month - 1];
    const monthNumber = year * 12 + monthIndex;
    let section = sectionsByMonth.get(monthNumber);
    if (!section) {
      section = {
        key: String(monthNumber),
        data: [],
        year,
        monthIndex,
        workoutCount: 0,
        durationSec: 0,
      };
      sectionsByMonth.set(monthNumber, section);
    }
    section.data.push(workout);
    if (excludedIds?.has(workout.summary.id)) continue;
    section.workoutCount += 1;
    section.durationSec += workout.summary.durationSec;
  }
  return [...sectionsByMonth.values()].sort(
    (first, second) => Number(second.key) - Number(first.key),
  );
}

export function sumRecentWeeks(
  workouts: readonly IndexedWorkout[],
  format: DisplayFormat,
  nowMs: number,
  excludedIds?: ExcludedIds,
): RecentTotals {
  const thisWeek = startOfWeek(toWallClockDate(nowMs, null), { weekStartsOn: format.firstWeekday });
  const weekStarts = Array.from({ length: RECENT_WEEK_COUNT }, (_, index) =>
    toCalendarDate(addWeeks(thisWeek, index + 1 - RECENT_WEEK_COUNT)),
  );
  const weeklyDurationsSec = weekStarts.map(() => 0);
  const totals = { workoutCount: 0, durationSec: 0, distanceM: 0, weeklyDurationsSec };
  for (const { date, summary } of workouts) {
    if (date < weekStarts[0] || excludedIds?.has(summary.id)) continue;
    const weekIndex = findFirstIndex(weekStarts, (weekStart) => weekStart > date) - 1;
    weeklyDurationsSec[weekIndex] += summary.durationSec;
    totals.workoutCount += 1;
    totals.durationSec += summary.durationSec;
    totals.distanceM += summary.distanceM ?? 0;
  }
  return totals;
}
