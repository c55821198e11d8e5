import { buildIndex, buildReplacedIndex } from '@test/builders/history';
import { groupByMonth, listMonthItems } from './monthSections';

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
      { monthIndex: 4, workouts: { length: 2 } },
      { monthIndex: 3, workouts: { length: 1 } },
    ]);
  });

  it('puts the later month first when the newest workout is in the earlier one', () => {
    const workouts = buildIndex({
      denver: { startMs: Date.parse('2026-01-01T02:00:00Z'), timeZone: 'America/Denver' },
      tokyo: { startMs: Date.parse('2025-12-31T16:00:00Z'), timeZone: 'Asia/Tokyo' },
    });

    expect(groupByMonth(workouts).map(({ year }) => year)).toEqual([2026, 2025]);
  });

  it('lists a replaced original without counting its time', () => {
    const workouts = buildReplacedIndex({ durationSec: 900 }, { durationSec: 600 });

    expect(groupByMonth(workouts)).toMatchObject([{ workouts: { length: 2 }, durationSec: 600 }]);
  });
});

describe('listMonthItems', () => {
  it('puts a heading before each card, and marks the ends of the card', () => {
    const workouts = buildIndex({
      a: { startMs: Date.parse('2026-05-09T07:00') },
      b: { startMs: Date.parse('2026-05-01T07:00') },
      c: { startMs: Date.parse('2026-04-20T07:00') },
    });

    expect(listMonthItems(groupByMonth(workouts))).toMatchObject([
      { kind: 'heading' },
      { key: 'a', isFirst: true, isLast: false },
      { key: 'b', isFirst: false, isLast: true },
      { kind: 'heading' },
      { key: 'c', isFirst: true, isLast: true },
    ]);
  });
});
