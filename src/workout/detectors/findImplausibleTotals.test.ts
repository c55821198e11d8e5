import { buildContent, buildRange } from '@test/builders/workouts';
import { findImplausibleTotals } from './findImplausibleTotals';

describe('findImplausibleTotals', () => {
  it.each([
    ['running', 1800, { distance: 50_000 }, ['distance']],
    ['poolSwimming', 1800, { distance: 15_000 }, ['distance']],
    ['running', 1800, { energy: 45_000 }, ['energy']],
    ['running', 7235, { distance: 42_195, energy: 3000 }, []],
    ['running', 45, { distance: 400 }, []],
    ['skiing', 1800, { distance: 30_000 }, []],
  ])('for %s of %d s with %j finds %j', (activityType, durationSec, totals, expectedKinds) => {
    expect(
      findImplausibleTotals(buildContent({ ...buildRange(0, durationSec), activityType, totals })),
    ).toEqual(expectedKinds);
  });
});
