import type { UnitSystem } from '@/types/settings';
import type { WorkoutSummary } from '@/workout/model/workout';
import { buildIndex } from '@test/builders/history';
import type { FilterSet } from './filter';
import { EMPTY_FILTER, filterWorkouts, listByFrequency } from './filterWorkouts';

const HISTORY: Record<string, Partial<WorkoutSummary>> = {
  run: { distanceM: 10_000, durationSec: 3000, sourceName: 'Strava' },
  ride: { activityType: 'cycling', distanceM: 40_000, durationSec: 5400, sourceName: 'Zwift' },
  yoga: { activityType: 'yoga', distanceM: null, durationSec: 1800, sourceName: 'Zwift' },
};

async function findIds(
  changes: Partial<FilterSet>,
  history = HISTORY,
  units: UnitSystem = 'metric',
) {
  const results = filterWorkouts(buildIndex(history), { ...EMPTY_FILTER, ...changes }, units);
  return results.map(({ summary }) => summary.id);
}

describe('filterWorkouts', () => {
  it.each<[string, Partial<FilterSet>, string[]]>([
    ['keeps everything without a condition', {}, ['run', 'ride', 'yoga']],
    ['keeps each chosen activity', { activityTypes: ['running', 'yoga'] }, ['run', 'yoga']],
    ['keeps each chosen source', { sources: ['Zwift'] }, ['ride', 'yoga']],
    ['includes both duration bounds', { minDurSec: 3000, maxDurSec: 5400 }, ['run', 'ride']],
    ['includes both distance bounds', { minDistM: 10_000, maxDistM: 10_000 }, ['run']],
    ['excludes a missing distance from a maximum', { maxDistM: 50_000 }, ['run', 'ride']],
    ['requires every condition', { sources: ['Zwift'], minDurSec: 2000 }, ['ride']],
  ])('%s', async (_title, changes, expectedIds) => {
    expect(await findIds(changes)).toEqual(expectedIds);
  });

  it.each([
    ['5.00 km', { distanceM: 4996 }, { minDistM: 5000 }, 'metric'],
    ['5.00 mi', { distanceM: 8054 }, { maxDistM: 8046.72 }, 'imperial'],
    ['30:00', { durationSec: 1799.7 }, { minDurSec: 1800 }, 'metric'],
  ] as const)(
    'includes a workout listed as %s at that bound',
    async (_text, run, changes, units) => {
      expect(await findIds(changes, { run }, units)).toEqual(['run']);
    },
  );

  it('excludes a workout listed as 4.99 km from 5 km or more', async () => {
    expect(await findIds({ minDistM: 5000 }, { run: { distanceM: 4994 } })).toEqual([]);
  });

  it('includes the whole first and last day of a date range', async () => {
    const history = {
      after: { startMs: Date.parse('2026-04-01T00:00') },
      last: { startMs: Date.parse('2026-03-31T23:59') },
      first: { startMs: Date.parse('2026-03-01T00:00') },
      before: { startMs: Date.parse('2026-02-28T23:59') },
    };

    const ids = await findIds({ from: '2026-03-01', to: '2026-03-31' }, history);

    expect(ids).toEqual(['last', 'first']);
  });
});

describe('listByFrequency', () => {
  it('lists the most frequent value first', () => {
    expect(listByFrequency(buildIndex(HISTORY), 'sourceName')).toEqual(['Zwift', 'Strava']);
  });
});
