import { buildContent, buildRange } from '@test/builders/workouts';
import { createLap } from './laps';
import { countLaps, hasMarkedLaps } from './markedLaps';

function buildLap(fromSec: number, toSec: number, fields = {}) {
  return createLap({ ...buildRange(fromSec, toSec), distanceM: 1000, ...fields });
}

describe('countLaps', () => {
  it.each([
    ['a rest', { kind: 'rest' }],
    ['a lap of 0 m', { distanceM: 0 }],
    ['a segment', { kind: 'segment' }],
  ])('does not count %s between two laps', (_name, fields) => {
    const laps = [buildLap(0, 1000), buildLap(1000, 1100, fields), buildLap(1100, 3000)];

    expect(countLaps(buildContent({ laps }))).toBe(2);
  });
});

describe('hasMarkedLaps', () => {
  it.each([
    [false, 3000],
    [true, 1000],
  ])('is %s for one lap of %i s in a workout of 3000 s', (expected, durationSec) => {
    expect(hasMarkedLaps(buildContent({ laps: [buildLap(0, durationSec)] }))).toBe(expected);
  });
});
