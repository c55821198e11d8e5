import { getRecordingNames } from './describeCombine';

describe('getRecordingNames', () => {
  it.each([
    [['Edge 840', 'Garmin Connect'], ['Watch', 'Apple Watch'], 'Edge 840', 'Watch'],
    [['Watch', 'Strava'], ['Watch', 'Apple Watch'], 'Strava', 'Apple Watch'],
    [[null, 'Strava'], [null, 'Strava'], 'This workout', 'The other'],
  ])('tells %j from %j', (baseNames, otherNames, base, other) => {
    expect(getRecordingNames(baseNames, otherNames)).toEqual({ base, other });
  });
});
