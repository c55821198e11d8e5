import { buildChartPaths, listTickOffsetsSec } from './timelineChart';

describe('listTickOffsetsSec', () => {
  it.each([
    [3000, [900, 1800]],
    [48 * 3600, [43_200, 86_400]],
  ])('returns round offsets between the ends of %i s', (durationSec, expected) => {
    expect(listTickOffsetsSec(durationSec)).toEqual(expected);
  });
});

describe('buildChartPaths', () => {
  it('starts a new line after a gap', () => {
    const { linePath } = buildChartPaths(
      { kind: 'speed', values: [0, 0, null, 4, 4] },
      { width: 50, height: 100 },
    );

    expect(linePath).toBe('M5.0 94.0L15.0 94.0M35.0 12.0L45.0 12.0');
  });
});
