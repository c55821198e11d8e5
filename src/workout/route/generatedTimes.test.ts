import { buildPoint } from '@test/builders/workouts';
import { hasGeneratedTimes } from './generatedTimes';

describe('hasGeneratedTimes', () => {
  it.each([
    [true, 'proportional to the distance', [0, 3.33, 9.99, 23.31]],
    [true, 'evenly spaced off the clock’s ticks', [0, 1.234, 2.468, 3.702]],
    [false, 'whole seconds', [0, 1, 2, 3]],
    [false, 'irregular', [0, 1.013, 2.107, 2.989]],
  ])('is %s for times that are %s', (expected, _name, offsetsSec) => {
    const route = [0, 10, 30, 70].map((northM, index) => buildPoint(offsetsSec[index], northM));

    expect(hasGeneratedTimes({ route, pauses: [] })).toBe(expected);
  });
});
