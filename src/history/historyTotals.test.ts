import { METRIC_FORMAT, US_FORMAT } from '@test/builders/formats';
import { buildIndex } from '@test/builders/history';
import { NOW_MS } from '@test/builders/workouts';
import { groupByMonth, sumRecentWeeks } from './historyTotals';

describe('groupByMonth', () => {
  it('separates the same month of different years', () => {
    const workouts = buildIndex({
      a: { startMs: Date.parse('2026-05-09T07:00'), durationSec: 600 },
      b: { startMs: Date.parse('2026-05-01T07:00'), durationSec: 900 },
      c: { startMs: Date.parse('2025-05-20T07:00'), durationSec: 60 },
    });

    expect(groupByMonth(workouts)).toMatchObject([
      { year: 2026, monthIndex: 4, durationSec: 1500 },
      { year: 2025, monthIndex: 4, durationSec: 60 },
    ]);
  });

  it('makes one section of a month that another zone interrupts', () => {
    const workouts = buildIndex({
      berlin: { startMs: Date.parse('2026-05-01T08:00:00Z') },
      denver: { startMs: Date.parse('2026-05-01T02:00:00Z'), timeZone: 'America/Denver' },
      tokyo: { startMs: Date.parse('2026-04-30T16:00:00Z'), timeZone: 'Asia/Tokyo' },
    });

    expect(groupByMonth(workouts)).toMatchObject([
      { monthIndex: 4, data: { length: 2 } },
      { monthIndex: 3, data: { length: 1 } },
    ]);
  });

  it('puts the later month first when the newest workout is in the earlier one', () => {
    const workouts = buildIndex({
      denver: { startMs: Date.parse('2026-01-01T02:00:00Z'), timeZone: 'America/Denver' },
      tokyo: { startMs: Date.parse('2025-12-31T16:00:00Z'), timeZone: 'Asia/Tokyo' },
    });

    expect(groupByMonth(workouts).map(({ year }) => year)).toEqual([2026, 2025]);
  });
});

describe('sumRecentWeeks', () => {
  it('counts from the first day of the twelfth week back', () => {
    const workouts = buildIndex({
      inside: { startMs: Date.parse('2026-02-16T00:00') },
      outside: { startMs: Date.parse('2026-02-15T23:59') },
    });

    expect(sumRecentWeeks(workouts, METRIC_FORMAT, NOW_MS)).toEqual({
      workoutCount: 1,
      durationSec: 3000,
      distanceM: 10_000,
      weeklyDurationsSec: [3000, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0],
    });
  });

  it.each([
    ['Monday', METRIC_FORMAT, [3000, 0]],
    ['Sunday', US_FORMAT, [0, 3000]],
  ])('starts a week on %s when the device does', (_day, format, expectedDurationsSec) => {
    const workouts = buildIndex({ sunday: { startMs: Date.parse('2026-05-03T10:00') } });

    const { weeklyDurationsSec } = sumRecentWeeks(workouts, format, NOW_MS);

    expect(weeklyDurationsSec.slice(-2)).toEqual(expectedDurationsSec);
  });
});
