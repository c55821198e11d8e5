import { completeTask } from '@/utils/task';
import { movePoint } from '@dev/sampleData/idleRecording';
import { buildInstantSeries, buildRoute, buildRunAlong } from '@test/builders/repair';
import { buildRange } from '@test/builders/workouts';
import type { WorkoutContent } from '../model/workout';
import { pauseLongStops } from './pauseLongStops';

const RUN_WITH_STOP = buildRunAlong(buildRoute([600, 3], [300, 0], [600, 3]));

function listPauses(content: WorkoutContent) {
  return completeTask(pauseLongStops(content)).content.pauses;
}

describe('pauseLongStops', () => {
  it('adds a pause for a five-minute stop and changes nothing else', () => {
    const { content } = completeTask(pauseLongStops(RUN_WITH_STOP));

    expect(content).toEqual({ ...RUN_WITH_STOP, pauses: [buildRange(600, 900)] });
  });

  it('finds a stop from distance samples alone', () => {
    expect(listPauses({ ...RUN_WITH_STOP, route: [] })).toEqual([buildRange(600, 900)]);
  });

  it('finds a stop during which the position drifts', () => {
    const route = RUN_WITH_STOP.route.map((point, index) => movePoint(point, 4, index / 4));

    expect(listPauses(buildRunAlong(route))).toEqual([buildRange(630, 870)]);
  });

  it('extends a pause that covers a part of the stop', () => {
    const content = { ...RUN_WITH_STOP, pauses: [buildRange(850, 900)] };

    expect(listPauses(content)).toEqual([buildRange(600, 900)]);
  });

  it.each([
    { name: 'a wait at a traffic light', route: buildRoute([600, 3], [90, 0], [600, 3]) },
    { name: 'a slow climb', route: buildRoute([600, 3], [300, 0.4], [600, 3]) },
    { name: 'an idle end', route: buildRoute([600, 3], [300, 0]) },
    { name: 'the wait before a drive', route: buildRoute([600, 3], [300, 0], [300, 20]) },
  ])('adds no pause for $name', ({ route }) => {
    expect(listPauses(buildRunAlong(route))).toEqual([]);
  });

  it.each([
    [170, []],
    [30, [buildRange(600, 900)]],
  ])('where the position freezes at %i steps a minute, adds the pauses %j', (cadence, expected) => {
    const series = {
      ...RUN_WITH_STOP.series,
      cadence: buildInstantSeries('cadence', Array(150).fill(cadence), 10),
    };

    expect(listPauses({ ...RUN_WITH_STOP, series })).toEqual(expected);
  });

  it('adds no pause where distance is gained on the spot, as on a treadmill', () => {
    const content = { ...buildRunAlong(buildRoute([1500, 3])), route: RUN_WITH_STOP.route };

    expect(listPauses(content)).toEqual([]);
  });
});
