import { analyzeContent } from '@test/builders/analysis';
import { buildRecordedRun } from '@test/builders/workouts';
import { getTableLayout } from './tableLayout';

/** Its five columns are 148.5 points wide at the default text size. */
const [, LAP_TABLE] = analyzeContent(buildRecordedRun()).segmentTables;

describe('getTableLayout', () => {
  it.each([
    [324, true],
    [254, false],
  ])('for a width of %d gives areBarsInline %p', (tableWidth, expected) => {
    expect(getTableLayout(LAP_TABLE, tableWidth, 1).areBarsInline).toBe(expected);
  });

  it.each([
    [173, 5],
    [172, 4],
  ])('for a width of %d keeps %d columns', (tableWidth, expected) => {
    expect(getTableLayout(LAP_TABLE, tableWidth, 1).columnWidths).toHaveLength(expected);
  });

  it('limits the text size to what fits', () => {
    expect(getTableLayout(LAP_TABLE, 202.2, 1.3).fontScale).toBeCloseTo(1.2);
  });
});
