import { completeTask } from '@/utils/task';
import type { WorkoutContent } from '@/workout/model/workout';
import { createTwoDeviceRide } from '@dev/sampleData/twoDeviceRide';
import { createSeedContent } from '@dev/sampleData/workoutSeed';
import {
  buildInstantSeries,
  buildRoute,
  buildRunAlong,
  displacePoints,
} from '@test/builders/repair';
import { buildContent, buildRange, NOW_MS } from '@test/builders/workouts';
import { suggestSources } from './suggestSources';

const ROUTE = buildRoute([600, 3]);

function listSuggestions(base: WorkoutContent, other: WorkoutContent) {
  return completeTask(suggestSources({ base, other }));
}

function buildHeartRateRun(sampleCount: number, intervalSec: number) {
  return buildContent({
    series: {
      heartRate: buildInstantSeries('heartRate', Array(sampleCount).fill(140), intervalSec),
    },
  });
}

describe('suggestSources', () => {
  it('takes the energy of the device that measured the heart rate', () => {
    const [computer, watch] = createTwoDeviceRide(NOW_MS).map(createSeedContent);

    expect(listSuggestions(computer, watch)).toEqual({
      route: 'base',
      elevation: 'base',
      energy: 'other',
    });
  });

  it('takes the route of the device that measured the speed', () => {
    const [computer, watch] = createTwoDeviceRide(NOW_MS).map(createSeedContent);

    expect(listSuggestions(watch, computer).route).toBe('other');
  });

  it.each([
    ['ends early', ROUTE.slice(0, 400)],
    ['has spikes', displacePoints(ROUTE, [100, 300], 300)],
    ['has fewer points', ROUTE.filter((_, index) => index % 5 === 0)],
  ])('passes over a route that %s', (_name, route) => {
    expect(listSuggestions(buildRunAlong(route), buildRunAlong(ROUTE))).toEqual({ route: 'other' });
  });

  it('does not count a pause against a route', () => {
    const route = buildRoute([200, 3], [200, 0], [200, 3]);
    const paused = { ...buildRunAlong(route.toSpliced(201, 199)), pauses: [buildRange(200, 400)] };

    expect(listSuggestions(paused, buildRunAlong(route))).toEqual({ route: 'base' });
  });

  it.each([
    ['is typed', buildContent({ summaryStats: { heartRate: { avg: 140, max: 170 } } })],
    ['has a sample every 2 minutes', buildHeartRateRun(25, 120)],
  ])('passes over a heart rate that %s', (_name, base) => {
    expect(listSuggestions(base, buildHeartRateRun(300, 5))).toEqual({ heartRate: 'other' });
  });
});
