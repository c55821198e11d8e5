import { METRIC_FORMAT, US_FORMAT } from '@test/builders/formats';
import { buildIndex, buildReplacedIndex } from '@test/builders/history';
import { NOW_MS } from '@test/builders/workouts';
import { sumRecentWeeks } from './recentWeeks';

function findWeekIndex(startText: string, format = METRIC_FORMAT) {
  const workouts = buildIndex({ run: { startMs: Date.parse(startText) } });
  return sumRecentWeeks(workouts, format, NOW_MS).findIndex(({ workoutCount }) => workoutCount);
}

describe('sumRecentWeeks', () => {
  it.each([
    ['2026-02-15T23:59', -1],
    ['2026-02-16T00:00', 0],
    ['2026-05-10T23:59', 11],
    ['2026-05-11T00:00', -1],
  ])('gives a start at %s the week index %d', (startText, expectedIndex) => {
    expect(findWeekIndex(startText)).toBe(expectedIndex);
  });

  it.each([
    ['Monday', METRIC_FORMAT, 10],
    ['Sunday', US_FORMAT, 11],
  ])('starts a week on %s when the device does', (_day, format, expectedIndex) => {
    expect(findWeekIndex('2026-05-03T10:00', format)).toBe(expectedIndex);
  });

  it('keeps the distances of different activities apart', () => {
    const workouts = buildIndex({
      swim: { activityType: 'poolSwimming', distanceM: 2000 },
      ride: { activityType: 'cycling', distanceM: 40_000 },
    });

    expect(sumRecentWeeks(workouts, METRIC_FORMAT, NOW_MS)[11].activities).toMatchObject([
      { activityType: 'poolSwimming', distanceM: 2000 },
      { activityType: 'cycling', distanceM: 40_000 },
    ]);
  });

  it('omits a replaced original', () => {
    const workouts = buildReplacedIndex({ durationSec: 900 }, { durationSec: 600 });

    const weeks = sumRecentWeeks(workouts, METRIC_FORMAT, NOW_MS);

    expect(weeks[11].durationSec).toBe(600);
  });
});
