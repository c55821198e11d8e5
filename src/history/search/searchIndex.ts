import { mapInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { toWallClockDate } from '@/utils/timeZone';
import type { WorkoutSummary } from '@/workout/model/workout';
import type { Replacements } from '../links/replacedOriginals';
import { toCalendarDate } from './calendarDate';
import type { CalendarDate } from './filter';
import { normalizeText, toKeywordText } from './keywords';
import { toPartialDate, type PartialDate } from './partialDate';

/** A zone conversion goes through `Intl`, which costs far more than typical per-item work. */
const INDEX_BATCH_SIZE = 50;

/** A workout with the values that search compares. Dates and times are in the workout's zone. */
export interface IndexedWorkout extends Required<PartialDate> {
  summary: WorkoutSummary;
  date: CalendarDate;
  /** 0 is Sunday. */
  weekday: number;
  minuteOfDay: number;
  /** The words of the source name, the title and the notes, each between spaces. */
  keywords: string;
  /** Set for a replaced original, which is listed but counts in no total. */
  copyId?: string;
}

export type WorkoutPredicate = (workout: IndexedWorkout) => boolean;

/** The index is rebuilt after each page of history, and earlier pages keep their objects. */
const indexedWorkoutCache = new WeakMap<WorkoutSummary, IndexedWorkout>();

function indexWorkout(summary: WorkoutSummary): IndexedWorkout {
  const start = toWallClockDate(summary.startMs, summary.timeZone);
  const texts = [summary.sourceName, summary.title, summary.notes];
  if (summary.sportCount) texts.push('multisport triathlon');
  return {
    summary,
    date: toCalendarDate(start),
    ...toPartialDate(start),
    weekday: start.getDay(),
    minuteOfDay: start.getHours() * 60 + start.getMinutes(),
    keywords: `${toKeywordText(normalizeText(texts.join(' ')))} `,
  };
}

function getIndexedWorkout(summary: WorkoutSummary): IndexedWorkout {
  const workout = indexedWorkoutCache.get(summary) ?? indexWorkout(summary);
  indexedWorkoutCache.set(summary, workout);
  return workout;
}

/** An index is shown until the next is built, so it holds the replacements of its own `summaries`. */
export function buildSearchIndex(
  summaries: readonly WorkoutSummary[],
  copiesByOriginalId?: Replacements['copiesByOriginalId'],
): Task<IndexedWorkout[]> {
  const getListedWorkout = (summary: WorkoutSummary): IndexedWorkout => {
    const workout = getIndexedWorkout(summary);
    const copyId = copiesByOriginalId?.get(summary.id)?.[0].id;
    return copyId ? { ...workout, copyId } : workout;
  };
  return mapInBatches(summaries, getListedWorkout, INDEX_BATCH_SIZE);
}
