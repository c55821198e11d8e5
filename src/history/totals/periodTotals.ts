import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { IndexedWorkout } from '../search/searchIndex';
import { PERIOD_LENGTHS, type Period } from './period';
import { addToTotals, createEmptyTotals, type WorkoutTotals } from './workoutTotals';

/** Each workout is added to four periods. */
const TOTALS_BATCH_SIZE = 250;

export interface PeriodTotals {
  getTotals: (period: Period) => WorkoutTotals;
  /** The months that have a workout, oldest first. */
  months: readonly Period[];
}

/** Sums `workouts` for each day, month and year, and for all time. */
export function* sumByPeriod(workouts: readonly IndexedWorkout[]): Task<PeriodTotals> {
  const totalsByPeriod = new Map<Period, WorkoutTotals>();
  const periodLengths = Object.values(PERIOD_LENGTHS);
  const addWorkout = ({ date, summary }: IndexedWorkout): void => {
    for (const length of periodLengths) {
      const period = date.slice(0, length);
      const totals = totalsByPeriod.get(period) ?? createEmptyTotals();
      totalsByPeriod.set(period, totals);
      addToTotals(totals, summary);
    }
  };
  yield* forEachInBatches(workouts, addWorkout, TOTALS_BATCH_SIZE);
  return {
    getTotals: (period) => totalsByPeriod.get(period) ?? createEmptyTotals(),
    months: [...totalsByPeriod.keys()]
      .filter(({ length }) => length === PERIOD_LENGTHS.month)
      .sort(),
  };
}

/**
 * Returns the years from the first to the last of `months`, which must be sorted. Empty years in a
 * row are reduced to the first of them, so that a workout dated 1970 adds two years and not fifty.
 */
export function listYears(months: readonly Period[]): Period[] {
  const years = months.flatMap((month) => [parseInt(month), parseInt(month) + 1]);
  return [...new Set(years)].slice(0, -1).map(String);
}
