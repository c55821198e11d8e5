import { completeTask } from '@/utils/task';
import { createRandomSource } from '@dev/sampleData/random';
import { createSampleYear } from '@dev/sampleData/sampleHistory';
import { buildIndex } from '@test/builders/history';
import { NOW_MS } from '@test/builders/workouts';
import { toCalendarDate } from '../search/calendarDate';
import { findGaps, isGapInPeriod } from './findGaps';

const getDayMs = (dayIndex: number) => Date.UTC(2024, 0, 1 + dayIndex, 12);
const trainDaily = (dayCount: number) => 'x'.repeat(dayCount);
const skipDays = (dayCount: number) => '.'.repeat(dayCount);
const trainWeekly = (weekCount: number) => 'x......'.repeat(weekCount);

/** `pattern` has one character for each day from 1 January 2024 to yesterday, "x" for a workout. */
function findPatternGaps(pattern: string) {
  const entries = [...pattern].flatMap((character, dayIndex) =>
    character === 'x' ? [[dayIndex, { startMs: getDayMs(dayIndex) }]] : [],
  );
  const today = toCalendarDate(new Date(getDayMs(pattern.length)));
  return completeTask(findGaps(buildIndex(Object.fromEntries(entries)), today));
}

describe('findGaps', () => {
  it('gives the first and the last day without a workout', () => {
    expect(findPatternGaps(trainDaily(20) + skipDays(11) + trainDaily(5))).toMatchObject([
      { from: '2024-01-21', to: '2024-01-31', dayCount: 11, usualIntervalDays: 1 },
    ]);
  });

  it.each([
    ['a week off from daily training', trainDaily(20) + skipDays(7) + trainDaily(5), [7]],
    ['six days off from daily training', trainDaily(20) + skipDays(6) + trainDaily(5), []],
    ['two missed weekly workouts', trainWeekly(20) + skipDays(14) + trainWeekly(5), []],
    ['three missed weekly workouts', trainWeekly(20) + skipDays(21) + trainWeekly(5), [27]],
    ['a sync that has stopped', trainDaily(20) + skipDays(9), [9]],
    ['a break after the first few workouts', trainDaily(12) + skipDays(60) + trainDaily(30), []],
    ['a change to monthly training', trainDaily(60) + `${skipDays(29)}x`.repeat(12), []],
    [
      'one workout between two gaps',
      `${trainDaily(30)}${skipDays(20)}x${skipDays(10)}xxx`,
      [10, 20],
    ],
    ['the same break every year', (trainDaily(275) + skipDays(90)).repeat(3) + trainDaily(9), []],
  ])('finds the gaps of %s', (_name, pattern, expectedDayCounts) => {
    expect(findPatternGaps(pattern).map(({ dayCount }) => dayCount)).toEqual(expectedDayCounts);
  });

  it('leaves an earlier gap out of the usual interval', () => {
    const pattern = trainDaily(30) + skipDays(100) + trainDaily(10) + skipDays(8);

    expect(findPatternGaps(pattern)[0].usualIntervalDays).toBe(1);
  });

  it.each([1, 2, 3, 5])('finds at most two in ten years of %d random days a week', (dayCount) => {
    const getRandom = createRandomSource(dayCount);
    const days = Array.from({ length: 3650 }, () => (getRandom(0, 7) < dayCount ? 'x' : '.'));

    expect(findPatternGaps(days.join('')).length).toBeLessThanOrEqual(2);
  });

  it('finds the one gap of the sample year', () => {
    const entries = createSampleYear(NOW_MS).map(({ attributes }, index) => [index, attributes]);

    const gaps = completeTask(findGaps(buildIndex(Object.fromEntries(entries)), '2026-05-09'));

    expect(gaps).toMatchObject([{ dayCount: 11 }]);
  });
});

describe('isGapInPeriod', () => {
  it.each([
    ['2024-01-20', false],
    ['2024-01-21', true],
    ['2024-02', true],
    ['2024-04', false],
    ['2024', true],
    ['', true],
  ])('tests "%s" against 21 January to 10 March', (period, expected) => {
    const [gap] = findPatternGaps(trainDaily(20) + skipDays(50));

    expect(isGapInPeriod(gap, period)).toBe(expected);
  });
});
