import { getWorkoutName } from './workoutName';

describe('getWorkoutName', () => {
  it.each([
    ['Lake tempo', 'Lake tempo'],
    [' Lake\ntempo ', 'Lake tempo'],
    [null, 'Running'],
    ['  ', 'Running'],
  ])('names a run with the title %j "%s"', (title, expectedName) => {
    expect(getWorkoutName({ title, activityType: 'running' })).toBe(expectedName);
  });
});
