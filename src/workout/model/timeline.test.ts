import { mergeRanges } from '@/utils/timeRanges';
import { buildRange, START_MS } from '@test/builders/workouts';
import { getActiveMs, getTimeAtActiveMs } from './timeline';

const TIMELINE = { ...buildRange(0, 100), pauses: [buildRange(10, 20), buildRange(50, 80)] };

describe('getActiveMs', () => {
  it('subtracts the part of each pause that lies in the range', () => {
    expect(getActiveMs({ ...TIMELINE, ...buildRange(15, 60) })).toBe(30_000);
  });
});

describe('getTimeAtActiveMs', () => {
  it.each([
    [10, 10],
    [11, 21],
    [60, 100],
  ])('reaches %d active seconds after %d seconds', (activeSec, expectedSec) => {
    expect(getTimeAtActiveMs(TIMELINE, activeSec * 1000)).toBe(START_MS + expectedSec * 1000);
  });
});

describe('mergeRanges', () => {
  it('combines ranges that overlap or touch', () => {
    const ranges = [buildRange(40, 50), buildRange(0, 20), buildRange(5, 10), buildRange(20, 30)];

    expect(mergeRanges(ranges)).toEqual([buildRange(0, 30), buildRange(40, 50)]);
  });
});
