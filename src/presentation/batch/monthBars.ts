import { monthsInYear } from 'date-fns/constants';

import { findFirstIndex } from '@/utils/binarySearch';

const MAX_BAR_COUNT = 64;
const MAX_LABEL_COUNT = 5;
const BAR_LENGTHS_IN_MONTHS = [1, 2, 3, 6];

export interface MonthBar {
  /** The workouts of the bar are those from `startIndex`, up to but not including `endIndex`. */
  startIndex: number;
  endIndex: number;
  /** The year, on some of the bars that start one. */
  label: string | null;
}

function getMonthNumber(timeMs: number): number {
  const date = new Date(timeMs);
  return date.getFullYear() * monthsInYear + date.getMonth();
}

/** Divides the ascending `startTimesMs` into months, or into longer periods if those are too many. */
export function buildMonthBars(startTimesMs: readonly number[]): MonthBar[] {
  if (startTimesMs.length === 0) return [];
  const firstMonth = getMonthNumber(startTimesMs[0]);
  const lastMonth = getMonthNumber(startTimesMs[startTimesMs.length - 1]);
  const monthsPerBar =
    BAR_LENGTHS_IN_MONTHS.find((length) => (lastMonth - firstMonth) / length < MAX_BAR_COUNT) ??
    monthsInYear;
  const monthsPerLabel =
    Math.ceil((lastMonth - firstMonth + 1) / monthsInYear / MAX_LABEL_COUNT) * monthsInYear;
  const findMonthStart = (month: number): number => {
    const monthStartMs = new Date(Math.floor(month / monthsInYear), month % monthsInYear).getTime();
    return findFirstIndex(startTimesMs, (timeMs) => timeMs >= monthStartMs);
  };

  const bars: MonthBar[] = [];
  for (
    let month = firstMonth - (firstMonth % monthsPerBar);
    month <= lastMonth;
    month += monthsPerBar
  ) {
    bars.push({
      startIndex: findMonthStart(month),
      endIndex: findMonthStart(month + monthsPerBar),
      label: month % monthsPerLabel === 0 ? String(month / monthsInYear) : null,
    });
  }
  return bars;
}
