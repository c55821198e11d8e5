import { buildRange, buildSample } from '@test/builders/workouts';
import { keepValue, prorateByTime, sliceSamples } from './samples';

const INSTANTS = [0, 10, 20].map((offsetSec) => buildSample(offsetSec, offsetSec, 1));

describe('sliceSamples', () => {
  it('prorates an amount that passes both ends of the range', () => {
    expect(sliceSamples([buildSample(0, 100, 50)], buildRange(10, 30), prorateByTime)).toEqual([
      buildSample(10, 30, 10),
    ]);
  });

  it('excludes an instant at the end of the range', () => {
    expect(sliceSamples(INSTANTS, buildRange(0, 20), keepValue)).toHaveLength(2);
  });

  it('includes an instant at the end with isEndIncluded', () => {
    expect(sliceSamples(INSTANTS, buildRange(0, 20), keepValue, true)).toHaveLength(3);
  });
});
