import type { WorkoutSummary } from '@/workout/model/workout';
import type { IndexedWorkout } from './search/searchIndex';

interface MonthSection {
  year: number;
  monthIndex: number;
  summaries: WorkoutSummary[];
  durationSec: number;
}

export type MonthItem = { key: string } & (
  | { kind: 'heading'; section: MonthSection }
  | { kind: 'workout'; summary: WorkoutSummary; isFirst: boolean; isLast: boolean }
);

/** The ids of replaced originals, which are listed but count in no total. */
export type ExcludedIds = Pick<ReadonlySet<string>, 'has'>;

/** The newest month first. Workouts in different zones can alternate between two months. */
export function groupByMonth(
  workouts: readonly IndexedWorkout[],
  excludedIds?: ExcludedIds,
): MonthSection[] {
  const sectionsByMonth = new Map<number, MonthSection>();
  for (const { year, month, summary } of workouts) {
    const monthNumber = year * 12 + month;
    let section = sectionsByMonth.get(monthNumber);
    if (!section) {
      section = { year, monthIndex: month - 1, summaries: [], durationSec: 0 };
      sectionsByMonth.set(monthNumber, section);
    }
    section.summaries.push(summary);
    if (!excludedIds?.has(summary.id)) section.durationSec += summary.durationSec;
  }
  return [...sectionsByMonth.values()].sort(
    (first, second) => second.year - first.year || second.monthIndex - first.monthIndex,
  );
}

/** Flattens `sections` into one heading each, followed by its workouts. */
export function listMonthItems(sections: readonly MonthSection[]): MonthItem[] {
  const items: MonthItem[] = [];
  for (const section of sections) {
    items.push({ kind: 'heading', key: `${section.year}/${section.monthIndex}`, section });
    section.summaries.forEach((summary, index, { length }) => {
      const [isFirst, isLast] = [index === 0, index === length - 1];
      items.push({ kind: 'workout', key: summary.id, summary, isFirst, isLast });
    });
  }
  return items;
}
