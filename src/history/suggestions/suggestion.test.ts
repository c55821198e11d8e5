import { buildSummary } from '@test/builders/workouts';
import { getSuspectedFault } from './suggestion';

describe('getSuspectedFault', () => {
  it.each([
    ['poolSwimming', 3000, 'poolLength'],
    ['poolSwimming', 700, 'unusualPace'],
    ['openWaterSwimming', 3000, 'unusualPace'],
  ] as const)(
    'takes a %s of %d m, where 1,500 are usual, for %s',
    (activityType, distanceM, expected) => {
      const workout = buildSummary({ activityType, distanceM, durationSec: 2000 });

      expect(
        getSuspectedFault({ kind: 'unusualPace', workouts: [workout], usualSpeed: 0.75 }),
      ).toBe(expected);
    },
  );
});
