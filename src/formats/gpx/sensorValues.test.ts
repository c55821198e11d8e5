import type { MetricSample, PrimarySeriesKind } from '@/workout/model/metric';
import { buildPoint, buildSample, buildSeries } from '@test/builders/workouts';
import { getSensorValue } from './sensorValues';

/** Returns the value at the points after 0, 10, 20 and 30 seconds. */
function listValues(samples: MetricSample[], kind: PrimarySeriesKind = 'power') {
  const route = [0, 10, 20, 30].map((offsetSec) => buildPoint(offsetSec, 0));
  return route.map(({ timeMs }) => getSensorValue(buildSeries(kind, samples), route, timeMs));
}

describe('getSensorValue', () => {
  it('gives a point the latest sample of a sensor that has its own times', () => {
    const samples = [buildSample(2, 2, 200), buildSample(7, 7, 210), buildSample(27, 27, 220)];

    expect(listValues(samples)).toEqual([null, 210, 210, 220]);
  });

  it('gives no value more than 15 seconds after a sample', () => {
    expect(listValues([buildSample(4, 4, 200)])).toEqual([null, 200, null, null]);
  });

  it('gives the value of an interval sample to every point in it', () => {
    expect(listValues([buildSample(5, 60, 200)])).toEqual([null, 200, 200, 200]);
  });

  it('gives a cadence of 0 between two intervals of steps', () => {
    const samples = [buildSample(0, 10, 170), buildSample(25, 35, 160)];

    expect(listValues(samples, 'cadence')).toEqual([170, 0, 0, 160]);
  });

  it('does not fill a dropout of a sensor that was recorded with the points', () => {
    const samples = [buildSample(0, 0, 200), buildSample(20, 20, 220)];

    expect(listValues(samples)).toEqual([200, null, 220, null]);
  });
});
