import { ACTIVITY_TYPES } from '@/workout/model/activities';
import { ACTIVITY_NAMES_BY_CODE } from './activityCodes';
import { extractActivityName, findActivityType } from './activityNames';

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
    ['7', 'crossCountrySkiing'],
    ['29', 'stairStepper'],
    ['1001', 'walking'],
    ['skitour', 'skiing'],
    ['nordic', 'crossCountrySkiing'],
    ['nordicwalking', 'walking'],
    ['snow_shoe_ws', 'snowshoeing'],
    ['HighIntensityIntervalTraining', 'hiit'],
  ])('reads "%s" as %s', (name, expectedType) => {
    expect(findActivityType(name)).toBe(expectedType);
  });

  it.each(['', 'Other', 'generic', 'motorcycling', 'brunch', '11', '99'])(
    'finds no type in "%s"',
    (name) => {
      expect(findActivityType(name)).toBeNull();
    },
  );

  it.each([
    ['Swimming', 'poolSwimming'],
    ['swimming open_water', 'openWaterSwimming'],
  ])('reads "%s" without a route as %s', (name, expectedType) => {
    expect(findActivityType(name, false)).toBe(expectedType);
  });

  it('knows the name of every numeric code', () => {
    expect([...ACTIVITY_NAMES_BY_CODE.keys()].filter((code) => !findActivityType(code))).toEqual(
      [],
    );
  });

  it('reads back each id that an export writes', () => {
    const types = ACTIVITY_TYPES.filter((type) => type !== 'other');

    expect(types.map(findActivityType)).toEqual(types);
  });
});

describe('extractActivityName', () => {
  it.each([
    ['Running 4/11/26 8:40 am', 'running'],
    ['Cross-Country Skiing 1/2/26', 'cross country skiing'],
    ['Morning Ride', 'morning ride'],
    ['Runnymede', null],
    ['Golf course loop', null],
    ['Abundance', null],
    ['9', null],
  ])('reads "%s" as %s', (text, expectedName) => {
    expect(extractActivityName(text)).toBe(expectedName);
  });
});
