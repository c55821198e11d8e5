import { millisecondsInDay } from 'date-fns/constants';
import type { TimeRange } from '@/types/time';
import { getOverlapMs } from './timeRanges';

/** Only this many first days of a range are indexed or searched. */
const MAX_DAY_COUNT = 4;

function listDayIndexes({ startMs, endMs }: TimeRange): number[] {
  const firstIndex = Math.floor(startMs / millisecondsInDay);
  const length = Math.min(Math.floor(endMs / millisecondsInDay) - firstIndex + 1, MAX_DAY_COUNT);
  return Array.from({ length }, (_, offset) => firstIndex + offset);
}

/** Finds overlapping time ranges without a sort, which could not yield the thread. */
export class RangeIndex<Item extends TimeRange> {
  private readonly itemsByDay = new Map<number, Set<Item>>();

  addItem(item: Item): void {
    for (const dayIndex of listDayIndexes(item)) {
      this.itemsByDay.set(dayIndex, (this.itemsByDay.get(dayIndex) ?? new Set<Item>()).add(item));
    }
  }

  deleteItem(item: Item): void {
    for (const dayIndex of listDayIndexes(item)) this.itemsByDay.get(dayIndex)?.delete(item);
  }

  listOverlapping(range: TimeRange): Item[] {
    const items = listDayIndexes(range).flatMap((index) => [...(this.itemsByDay.get(index) ?? [])]);
    return [...new Set(items)].filter((item) => getOverlapMs(item, range) > 0);
  }
}
