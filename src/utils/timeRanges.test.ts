import { isInsideRanges, sliceOverlapping } from './timeRanges';

const RANGES = [
  { startMs: 10, endMs: 20 },
  { startMs: 30, endMs: 40 },
  { startMs: 50, endMs: 60 },
];

describe('isInsideRanges', () => {
  it.each([
    [35, 35, true],
    [30, 40, true],
    [30, 30, false],
    [40, 40, false],
    [35, 41, false],
    [70, 70, false],
  ])('for %i to %i ms returns %s', (startMs, endMs, expected) => {
    expect(isInsideRanges(RANGES, startMs, endMs)).toBe(expected);
  });
});

describe('sliceOverlapping', () => {
  it('excludes the ranges that only touch the bounds', () => {
    expect(sliceOverlapping(RANGES, { startMs: 20, endMs: 50 })).toEqual([
      { startMs: 30, endMs: 40 },
    ]);
  });
});
