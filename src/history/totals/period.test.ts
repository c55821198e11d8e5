import { listCalendarWeeks, shiftMonth } from './period';

describe('listCalendarWeeks', () => {
  it.each([
    ['Sunday', 0, 4],
    ['Monday', 1, 3],
    ['Saturday', 6, 5],
  ])(
    'puts a Thursday in its column when weeks start on %s',
    (_day, firstWeekday, expectedColumn) => {
      const [firstWeek] = listCalendarWeeks('2026-10', firstWeekday);

      expect(firstWeek.indexOf('2026-10-01')).toBe(expectedColumn);
    },
  );

  it.each([
    ['2027-02', 4],
    ['2026-03', 6],
  ])('gives %s %d weeks', (month, expectedCount) => {
    expect(listCalendarWeeks(month, 1)).toHaveLength(expectedCount);
  });

  it('has the leap day', () => {
    expect(listCalendarWeeks('2028-02', 1).flat().filter(Boolean).at(-1)).toBe('2028-02-29');
  });
});

describe('shiftMonth', () => {
  it('crosses into the previous year', () => {
    expect(shiftMonth('2027-01', -1)).toBe('2026-12');
  });
});
