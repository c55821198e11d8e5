import { completeTask } from '@/utils/task';
import { buildPoint, buildRange } from '@test/builders/workouts';
import { findRemainders, getLikeliestLengthM } from './course';

describe('findRemainders', () => {
  it.each([
    ['follows a course across a pause in which it moves', 300, 1800],
    ['ends at a pause in which a course moves', 5000, 500],
  ])('%s %i m', (_name, travelM, expectedM) => {
    const route = [
      buildPoint(0, 0),
      buildPoint(300, 1000),
      buildPoint(450, 1500),
      buildPoint(1000, 1500 + travelM),
      buildPoint(1300, 2500 + travelM),
    ];
    const tracks = [{ route, pauses: [buildRange(450, 1000)] }];

    const { end } = completeTask(findRemainders(route.slice(0, 2), tracks));

    expect(getLikeliestLengthM(end)).toBeCloseTo(expectedM, 0);
  });
});
