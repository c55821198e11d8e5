import type { IndexedWorkout } from './search/searchIndex';

interface MonthSection {
  year: number;
  monthIndex: number;
  workouts: IndexedWorkout[];
  durationSec: number;
}

export type MonthItem = { key: string } & (
  | { kind: 'heading'; section: MonthSection }
  | { kind: 'workout'; workout: IndexedWorkout; isFirst: boolean; isLast: boolean }
);

/** The newest month first. Workouts in different zones can alternate between two months. */
export function groupByMonth(workouts: readonly IndexedWorkout[]): MonthSection[] {
  const sectionsByMonth = new Map<number, MonthSection>();
  for (const workout of workouts) {
    const { year, month, summary, copyId } = workout;
    const monthNumber = year * 12 + month;
    let section = sectionsByMonth.get(monthNumber);
    if (!section) {
      section = { year, monthIndex: month - 1, workouts: [], durationSec: 0 };
      sectionsByMonth.set(monthNumber, section);
    }
    section.workouts.push(workout);
    if (!copyId) section.durationSec += summary.durationSec;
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
    section.workouts.forEach((workout, index, { length }) => {
      const [isFirst, isLast] = [index === 0, index === length - 1];
      items.push({ kind: 'workout', key: workout.summary.id, workout, isFirst, isLast });
    });
  }
  return items;
}
