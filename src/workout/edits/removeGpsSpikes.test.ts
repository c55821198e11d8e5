import { completeTask } from '@/utils/task';
import {
  buildInstantSeries,
  buildRoute,
  buildRunAlong,
  displacePoints,
} from '@test/builders/repair';
import { buildRange, buildSample, buildSeries } from '@test/builders/workouts';
import type { ActivityType } from '../model/activity';
import { createLap } from '../model/laps';
import type { WorkoutContent } from '../model/workout';
import { sumSampleValues } from '../series/samples';
import { removeGpsSpikes } from './removeGpsSpikes';

/** 900 m in 300 s. */
const TRUE_ROUTE = buildRoute([300, 3]);
/** The spike adds 394 m. */
const SPIKED_ROUTE = displacePoints(TRUE_ROUTE, [100], 200);

function removeSpikes(route = SPIKED_ROUTE, overrides: Partial<WorkoutContent> = {}) {
  return completeTask(removeGpsSpikes({ ...buildRunAlong(route), ...overrides }));
}

describe('removeGpsSpikes', () => {
  it.each([
    { name: 'one stray point', indexes: [100] },
    { name: 'a stretch of stray points', indexes: [100, 101, 102, 103, 104, 105] },
    { name: 'two spikes with one valid point between them', indexes: [100, 102] },
    { name: 'the points before the first true fix', indexes: [0, 1, 2] },
    { name: 'a spike soon after the start', indexes: [5, 6, 7] },
    { name: 'a stray start and a spike after it', indexes: [0, 1, 40, 41] },
    { name: 'stray points at the end', indexes: [299, 300] },
  ])('removes $name', ({ indexes }) => {
    const { content } = removeSpikes(displacePoints(TRUE_ROUTE, indexes, 200));

    expect(content.route).toEqual(TRUE_ROUTE.filter((_, index) => !indexes.includes(index)));
  });

  it('reports a spike from the last valid point to the next', () => {
    expect(removeSpikes().faults).toEqual([buildRange(99, 101)]);
  });

  it.each<[ActivityType, number]>([
    ['walking', 1],
    ['running', 1],
    ['cycling', 0],
  ])('counts a 40 m offset during %s as %i spikes', (activityType, expected) => {
    const { faults } = removeSpikes(displacePoints(TRUE_ROUTE, [100], 40), { activityType });

    expect(faults).toHaveLength(expected);
  });

  it('leaves a drive alone', () => {
    expect(removeSpikes(buildRoute([300, 3], [20, 35])).faults).toEqual([]);
  });

  it('leaves the points after a tunnel near the end alone', () => {
    expect(removeSpikes(buildRoute([300, 3], [59, 0], [1, 180], [20, 3])).faults).toEqual([]);
  });

  it('keeps a start whose offset is less than its length', () => {
    const indexes = Array.from({ length: 60 }, (_, index) => index);

    expect(removeSpikes(displacePoints(TRUE_ROUTE, indexes, 70)).faults).toEqual([]);
  });

  it('leaves a change of position during a pause alone', () => {
    const route = displacePoints(TRUE_ROUTE, [299, 300], 5000);

    expect(removeSpikes(route, { pauses: [buildRange(298, 299)] }).faults).toEqual([]);
  });

  it('corrects a total and samples that hold the spike', () => {
    const { totals, series } = removeSpikes().content;

    expect(totals.distance).toBeCloseTo(900);
    expect(sumSampleValues(series.distance!.samples)).toBeCloseTo(900);
  });

  it('keeps a total and samples that the watch had already filtered', () => {
    const { totals, series } = buildRunAlong(TRUE_ROUTE);

    const { content } = removeSpikes(SPIKED_ROUTE, { totals, series });

    expect(content).toMatchObject({ totals, series });
  });

  it.each([
    { recordedM: 1294, expected: 900 },
    { recordedM: 1100, expected: 900 },
    { recordedM: 1400, expected: 1006 },
    { recordedM: 920, expected: 920 },
  ])(
    'turns a total of $recordedM m without samples into $expected m',
    ({ recordedM, expected }) => {
      const { content } = removeSpikes(SPIKED_ROUTE, {
        totals: { distance: recordedM },
        series: {},
      });

      expect(content.totals.distance).toBeCloseTo(expected, 0);
    },
  );

  it('corrects one distance sample that spans the workout', () => {
    const series = { distance: buildSeries('distance', [buildSample(0, 300, 1294)]) };

    const { content } = removeSpikes(SPIKED_ROUTE, { totals: { distance: 1294 }, series });

    expect(content.series.distance?.samples[0].value).toBeCloseTo(900);
  });

  it('corrects only the lap that holds the spike', () => {
    const laps = [
      createLap({ ...buildRange(0, 150), distanceM: 844 }),
      createLap({ ...buildRange(150, 300), distanceM: 460 }),
    ];

    const { content } = removeSpikes(SPIKED_ROUTE, { laps });

    expect(content.laps.map((lap) => lap.distanceM)).toEqual([expect.closeTo(450), 460]);
  });

  it('gives the speed at a spike the value that the clean route has', () => {
    const series = { speed: buildInstantSeries('speed', [2, 200, 9], 100) };

    const { content } = removeSpikes(SPIKED_ROUTE, { series });

    expect(content.series.speed?.samples.map(({ value }) => value)).toEqual([
      2,
      expect.closeTo(3),
      9,
    ]);
  });
});
