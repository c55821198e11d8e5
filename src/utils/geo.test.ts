import { computeCumulativeDistances } from '@/workout/route/routeLength';
import { buildPoint, buildRange } from '@test/builders/workouts';
import { getDistanceM, wrapLongitude } from './geo';
import { completeTask } from './task';

describe('getDistanceM', () => {
  it.each([
    ['one degree of latitude', { lat: 47, lon: 8 }, { lat: 48, lon: 8 }, 111_195],
    ['one degree of longitude at 60°', { lat: 60, lon: 8 }, { lat: 60, lon: 9 }, 55_597],
    ['a step across the antimeridian', { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 111_195],
    ['half of the globe', { lat: 10, lon: 0 }, { lat: -10, lon: 180 }, 20_015_114],
  ])('measures %s', (_step, from, to, expectedM) => {
    expect(getDistanceM(from, to)).toBeCloseTo(expectedM, 0);
  });
});

describe('wrapLongitude', () => {
  it.each([
    [8, 8],
    [190, -170],
    [-359, 1],
  ])('wraps %d to %d', (degrees, expected) => {
    expect(wrapLongitude(degrees)).toBe(expected);
  });
});

describe('computeCumulativeDistances', () => {
  it('sums every step that is not across a pause', () => {
    const route = [
      buildPoint(0, 0),
      buildPoint(10, 30),
      buildPoint(100, 500),
      buildPoint(110, 540),
    ];

    const distancesM = completeTask(computeCumulativeDistances(route, [buildRange(10, 100)]));

    expect(distancesM.map(Math.round)).toEqual([0, 30, 30, 70]);
  });
});
