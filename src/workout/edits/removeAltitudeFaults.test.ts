import { completeTask } from '@/utils/task';
import { buildInstantSeries, buildRunAlong } from '@test/builders/repair';
import { buildPoint } from '@test/builders/workouts';
import { removeAltitudeFaults } from './removeAltitudeFaults';

const LEVEL = Array(10).fill(400);

function buildWorkout(altitudes: (number | null)[], speed = 3) {
  return buildRunAlong(altitudes.map((altM, index) => buildPoint(index, index * speed, altM)));
}

function createSlope(stepM: number) {
  return Array.from({ length: 60 }, (_, index) => 400 + stepM * (index - 60));
}

describe('removeAltitudeFaults', () => {
  it.each([
    { name: 'a spike', start: [400, 520, 521], expected: [400, null, null] },
    { name: 'a settling altimeter', start: [0, 250, 370], expected: [null, null, null] },
    {
      name: 'a spike beside missing altitudes',
      start: [400, null, 520],
      expected: [400, null, null],
    },
  ])('removes the altitudes of $name and keeps the points', ({ start, expected }) => {
    const { content } = completeTask(removeAltitudeFaults(buildWorkout([...start, ...LEVEL])));

    expect(content.route).toEqual(buildWorkout([...expected, ...LEVEL]).route);
  });

  it.each([
    { activityType: 'skiing', stepM: -12, speed: 22 },
    { activityType: 'cycling', stepM: -3, speed: 18 },
    { activityType: 'stairClimbing', stepM: 0.8, speed: 0 },
  ])('keeps $stepM m/s at the start of $activityType', ({ activityType, stepM, speed }) => {
    const content = buildWorkout([...createSlope(stepM), ...Array(200).fill(400)], speed);

    expect(completeTask(removeAltitudeFaults({ ...content, activityType })).faults).toEqual([]);
  });

  it('keeps a climb that the watch had already filtered', () => {
    const content = { ...buildWorkout([0, 250, 370, ...LEVEL]), totals: { elevation: 12 } };

    expect(completeTask(removeAltitudeFaults(content)).content.totals).toEqual({ elevation: 12 });
  });

  it('keeps the recorded speed', () => {
    const series = { speed: buildInstantSeries('speed', [1, 2, 4, 5]) };
    const content = { ...buildWorkout([0, 250, 370, ...LEVEL]), series };

    expect(completeTask(removeAltitudeFaults(content)).content.series).toEqual(series);
  });
});
