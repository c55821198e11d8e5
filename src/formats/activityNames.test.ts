import { ACTIVITY_TYPES } from '@/workout/model/activities';
import { findActivityType } from './activityNames';

describe('findActivityType', () => {
  it.each([
    ['run', 'running'],
    ['Running', 'running'],
    ['TrailRun', 'running'],
    ['running treadmill', 'treadmillRunning'],
    ['walking treadmill', 'walking'],
    ['road_biking', 'cycling'],
    ['Biking', 'cycling'],
    ['Ride', 'cycling'],
    ['VirtualRide', 'indoorCycling'],
    ['HIKING', 'hiking'],
    ['NordicSki', 'crossCountrySkiing'],
    ['alpine_skiing', 'skiing'],
    ['racket table_tennis', 'tableTennis'],
    ['wheelchair_push_run', 'wheelchair'],
    ['disc_golf', 'discSports'],
    ['1', 'cycling'],
    ['9', 'running'],
    ['16', 'openWaterSwimming'],
    ['17', 'indoorCycling'],
  ])('reads "%s" as %s', (name, expectedType) => {
    expect(findActivityType(name)).toBe(expectedType);
  });

  it.each(['', 'Other', 'generic', 'motorcycling', 'brunch', '19'])(
    'finds no type in "%s"',
    (name) => {
      expect(findActivityType(name)).toBeNull();
    },
  );

  it('reads back each id that an export writes', () => {
    const types = ACTIVITY_TYPES.filter((type) => type !== 'other');

    expect(types.map(findActivityType)).toEqual(types);
  });
});
