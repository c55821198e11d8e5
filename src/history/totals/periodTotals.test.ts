import { completeTask } from '@/utils/task';
import { buildIndex } from '@test/builders/history';
import { listYears, sumByPeriod } from './periodTotals';

describe('sumByPeriod', () => {
  it.each([
    ['2026-05-09', 1],
    ['2026-05', 11],
    ['2026', 111],
    ['', 1111],
    ['2024', 0],
  ])('sums the period "%s"', (period, expectedDurationSec) => {
    const workouts = buildIndex({
      day: { startMs: Date.parse('2026-05-09T07:00'), durationSec: 1 },
      month: { startMs: Date.parse('2026-05-01T07:00'), durationSec: 10 },
      year: { startMs: Date.parse('2026-01-01T07:00'), durationSec: 100 },
      older: { startMs: Date.parse('2025-05-09T07:00'), durationSec: 1000 },
    });

    const { getTotals } = completeTask(sumByPeriod(workouts));

    expect(getTotals(period).durationSec).toBe(expectedDurationSec);
  });

  it('counts a workout in the month of its own zone', () => {
    const startMs = Date.parse('2025-12-31T16:00:00Z');
    const workouts = buildIndex({ tokyo: { startMs, timeZone: 'Asia/Tokyo' } });

    expect(completeTask(sumByPeriod(workouts)).months).toEqual(['2026-01']);
  });
});

describe('listYears', () => {
  it.each([
    [['2026-01', '2026-05'], ['2026']],
    [
      ['2024-01', '2026-05'],
      ['2024', '2025', '2026'],
    ],
    [
      ['1970-01', '2025-01', '2026-05'],
      ['1970', '1971', '2025', '2026'],
    ],
  ])('lists the years of %j', (months, expectedYears) => {
    expect(listYears(months)).toEqual(expectedYears);
  });
});
