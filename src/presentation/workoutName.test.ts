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

  it.each([
    [undefined, 'Other'],
    [2, 'Multisport'],
    [3, 'Triathlon'],
  ])('names a workout with sportCount %j "%s"', (sportCount, expectedName) => {
    expect(getWorkoutName({ title: null, activityType: 'other', sportCount })).toBe(expectedName);
  });
});
