import { buildMonthBars } from './monthBars';

const parseDates = (...dates: string[]) => dates.map((date) => Date.parse(`${date}T12:00:00Z`));

describe('buildMonthBars', () => {
  it('has a bar for each month, also an empty one, and labels January', () => {
    expect(buildMonthBars(parseDates('2025-12-01', '2025-12-31', '2026-02-10'))).toEqual([
      { startIndex: 0, endIndex: 2, label: null },
      { startIndex: 2, endIndex: 2, label: '2026' },
      { startIndex: 2, endIndex: 3, label: null },
    ]);
  });

  it('divides twenty years into halves, with five labels', () => {
    const bars = buildMonthBars(parseDates('2006-08-01', '2026-05-09'));

    expect([bars.length, bars.flatMap(({ label }) => label ?? [])]).toEqual([
      40,
      ['2008', '2012', '2016', '2020', '2024'],
    ]);
  });
});
