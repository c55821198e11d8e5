import { forEachBatch } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { toWallClockDate } from '@/utils/timeZone';
import type { WorkoutSummary } from '@/workout/model/workout';
import { toCalendarDate } from './calendarDate';
import type { CalendarDate } from './filter';
import { getDateKeywords, getNameKeywords } from './keywords';

/** A zone conversion goes through `Intl`, which costs far more than typical per-item work. */
const INDEX_BATCH_SIZE = 50;

/** A workout with the values that search compares. Dates and times are in the workout's zone. */
export interface IndexedWorkout {
  summary: WorkoutSummary;
  date: CalendarDate;
  year: number;
  /** 0 is January. */
  monthIndex: number;
  dayOfMonth: number;
  minuteOfDay: number;
  /** In the form that `toKeywordText` returns. */
  keywords: string;
}

export type WorkoutPredicate = (workout: IndexedWorkout) => boolean;

/** The index is rebuilt after each page of history, and earlier pages keep their objects. */
const indexedWorkoutCache = new WeakMap<WorkoutSummary, IndexedWorkout>();

function indexWorkout(summary: WorkoutSummary): IndexedWorkout {
  const start = toWallClockDate(summary.startMs, summary.timeZone);
  return {
    summary,
    date: toCalendarDate(start),
    year: start.getFullYear(),
    monthIndex: start.getMonth(),
    dayOfMonth: start.getDate(),
    minuteOfDay: start.getHours() * 60 + start.getMinutes(),
    keywords: getNameKeywords(summary.activityType, summary.sourceName) + getDateKeywords(start),
  };
}

export function* buildSearchIndex(summaries: readonly WorkoutSummary[]): Task<IndexedWorkout[]> {
  const workouts: IndexedWorkout[] = [];
  const indexBatch = (startIndex: number, endIndex: number): void => {
    for (const summary of summaries.slice(startIndex, endIndex)) {
      const workout = indexedWorkoutCache.get(summary) ?? indexWorkout(summary);
      indexedWorkoutCache.set(summary, workout);
      workouts.push(workout);
    }
  };
  yield* forEachBatch(summaries.length, indexBatch, INDEX_BATCH_SIZE);
  return workouts;
}
