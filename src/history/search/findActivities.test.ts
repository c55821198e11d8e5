import { ACTIVITY_APPEARANCE } from '@/presentation/activityAppearance';
import { ACTIVITY_TYPES } from '@/workout/model/activities';
import { findActivities } from './findActivities';

describe('findActivities', () => {
  it.each([
    ['weights', ['strengthTraining']],
    ['lifting', ['strengthTraining']],
    ['spin', ['indoorCycling']],
    ['biking', ['cycling', 'indoorCycling']],
    ['Mountain bi', ['cycling']],
    ['trail run', ['running']],
    ['run indoors', ['treadmillRunning']],
    ['jog', ['running', 'treadmillRunning']],
    ['CrossFit', ['functionalTraining', 'crossTraining']],
    ['football', ['soccer', 'americanFootball']],
    ['ski', ['skiing', 'crossCountrySkiing']],
    ['curling', []],
  ])('finds "%s"', (text, expectedTypes) => {
    expect(findActivities(text)).toEqual(expectedTypes);
  });

  it('takes "gym" for the place, not for gymnastics', () => {
    const types = findActivities('gym');

    expect(types).toContain('strengthTraining');
    expect(types).not.toContain('gymnastics');
  });

  it('finds every activity by its label', () => {
    const missingTypes = ACTIVITY_TYPES.filter(
      (type) => !findActivities(ACTIVITY_APPEARANCE[type].label).includes(type),
    );

    expect(missingTypes).toEqual([]);
  });

  it('lists every activity for an empty text', () => {
    expect(findActivities(' ')).toEqual(ACTIVITY_TYPES);
  });
});
