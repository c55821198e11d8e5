import { completeTask } from '@/utils/task';
import {
  buildInstantSeries,
  buildRoute,
  buildRunAlong,
  displacePoints,
} from '@test/builders/repair';
import {
  buildContent,
  buildRange,
  buildSample,
  buildSeries,
  START_MS,
} from '@test/builders/workouts';
import type { WorkoutContent } from '../model/workout';
import { findTrimSuggestions } from './findTrimSuggestions';

function listCuts(content: WorkoutContent) {
  const suggestions = completeTask(findTrimSuggestions(content));
  return suggestions.map(({ reason, edge, timeMs }) => [reason, edge, (timeMs - START_MS) / 1000]);
}

function buildGymSession(heartRatesPerMinute: number[]) {
  return buildContent({
    ...buildRange(0, heartRatesPerMinute.length * 60),
    activityType: 'strengthTraining',
    series: { heartRate: buildInstantSeries('heartRate', heartRatesPerMinute, 60) },
  });
}

describe('findTrimSuggestions', () => {
  it.each([
    {
      name: 'an idle end',
      route: buildRoute([900, 3], [600, 0]),
      expected: [['idle', 'end', 900]],
    },
    {
      name: 'an idle start',
      route: buildRoute([300, 0], [900, 3]),
      expected: [['idle', 'start', 300]],
    },
    {
      name: 'a drive and the wait before it',
      route: buildRoute([900, 3], [120, 0], [20, 4], [300, 20], [60, 5], [120, 15]),
      expected: [['drive', 'end', 900]],
    },
    {
      name: 'both edges',
      route: buildRoute([300, 20], [900, 3], [600, 0]),
      expected: [
        ['drive', 'start', 300],
        ['idle', 'end', 1200],
      ],
    },
    {
      name: 'an idle end that has a GPS spike',
      route: displacePoints(buildRoute([900, 3], [600, 0]), [1400], 200),
      expected: [['idle', 'end', 900]],
    },
  ])('cuts off $name', ({ route, expected }) => {
    expect(listCuts(buildRunAlong(route))).toEqual(expected);
  });

  it.each([
    { name: 'a short rest at the end', route: buildRoute([900, 3], [120, 0]) },
    { name: 'a finishing sprint', route: buildRoute([900, 3], [20, 8]) },
    { name: 'two fast laps of a track', route: buildRoute([900, 3], [50, 8], [120, 1], [50, 8]) },
    { name: 'a stop in the middle', route: buildRoute([600, 3], [600, 0], [600, 3]) },
    { name: 'a route that never moves', route: buildRoute([900, 0]) },
  ])('suggests nothing for $name', ({ route }) => {
    expect(listCuts(buildRunAlong(route))).toEqual([]);
  });

  it('does not take a fast descent on a bike for a drive', () => {
    const content = buildRunAlong(buildRoute([900, 6], [300, 18]));

    expect(listCuts({ ...content, activityType: 'cycling' })).toEqual([]);
  });

  it('finds an idle end without a route', () => {
    const content = buildRunAlong(buildRoute([900, 3], [600, 0]));

    expect(listCuts({ ...content, route: [] })).toEqual([['idle', 'end', 900]]);
  });

  it('suggests nothing for an end that is already paused', () => {
    const content = buildRunAlong(buildRoute([900, 3], [600, 0]));

    expect(listCuts({ ...content, pauses: [buildRange(900, 1500)] })).toEqual([]);
  });

  it('does not take a lost GPS signal for an idle end', () => {
    const distance = buildSeries('distance', [buildSample(0, 3000, 9000)]);
    const route = buildRoute([900, 3]);

    const content = buildContent({ totals: { distance: 9000 }, series: { distance }, route });

    expect(listCuts(content)).toEqual([]);
  });

  it('keeps a last length after a long rest at the wall', () => {
    const content = buildRunAlong(buildRoute([900, 0.8], [600, 0], [60, 0.8]));

    expect(listCuts({ ...content, activityType: 'poolSwimming', route: [] })).toEqual([]);
  });

  it('keeps short walks between long rests when they are the whole workout', () => {
    const route = buildRoute([60, 1], [400, 0], [60, 1], [400, 0], [60, 1]);

    expect(listCuts({ ...buildRunAlong(route), activityType: 'walking' })).toEqual([]);
  });
});

describe('findTrimSuggestions from heart rate', () => {
  const workout = Array(40).fill(130);
  const rest = Array(25).fill(72);

  it.each([
    { name: 'a gym session', heartRates: [...workout, ...rest] },
    { name: 'a rest with some stairs in it', heartRates: [...workout, ...rest, 112, 72, 72] },
    { name: 'a rest with a spike in it', heartRates: [...workout, ...rest, 230, 72, 72] },
    {
      name: 'a treadmill run with only a total distance',
      overrides: { activityType: 'treadmillRunning', totals: { distance: 7000 } },
    },
    {
      name: 'an indoor run whose route stands still',
      overrides: { activityType: 'running', route: buildRoute([600, 0]) },
    },
    {
      name: 'a run whose route ends at the door',
      overrides: { activityType: 'running', route: buildRoute([2340, 3]) },
    },
    {
      name: 'a match with a route',
      overrides: { activityType: 'soccer', route: buildRoute([3900, 1]) },
    },
  ])('finds the end of $name', ({ heartRates = [...workout, ...rest], overrides }) => {
    expect(listCuts({ ...buildGymSession(heartRates), ...overrides })).toEqual([
      ['resting', 'end', 2380],
    ]);
  });

  it.each([
    { name: 'a cool-down', heartRates: [...workout, ...Array(10).fill(85)] },
    {
      name: 'sets with rests',
      heartRates: [...workout, ...Array(8).fill([80, 80, 80, 108]).flat()],
    },
    { name: 'a last effort after a long rest', heartRates: [...workout, ...rest, 165, 90] },
    { name: 'the relaxation of a yoga class', overrides: { activityType: 'yoga' } },
    {
      name: 'a long descent',
      overrides: { activityType: 'cycling', route: buildRoute([3900, 9]) },
    },
  ])('keeps $name', ({ heartRates = [...workout, ...rest], overrides }) => {
    expect(listCuts({ ...buildGymSession(heartRates), ...overrides })).toEqual([]);
  });

  it('keeps easy pedaling', () => {
    const session = buildGymSession([...workout, ...rest]);
    const cadence = buildInstantSeries('cadence', Array(65).fill(80), 60);

    const series = { ...session.series, cadence };

    expect(listCuts({ ...session, activityType: 'indoorCycling', series })).toEqual([]);
  });
});
