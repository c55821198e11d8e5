import { buildPoint, START_MS } from '@test/builders/workouts';
import { getCoordinateAtTime } from './routePosition';

describe('getCoordinateAtTime', () => {
  it('interpolates across the antimeridian', () => {
    const route = [
      { ...buildPoint(0, 0), lon: 179 },
      { ...buildPoint(4, 0), lon: -179 },
    ];

    expect(getCoordinateAtTime(route, START_MS + 3000)).toEqual({ lat: 47, lon: -179.5 });
  });

  it('returns the first point for a time before the route', () => {
    const route = [buildPoint(10, 0), buildPoint(20, 100)];

    expect(getCoordinateAtTime(route, START_MS)).toEqual({ lat: 47, lon: 8 });
  });
});
