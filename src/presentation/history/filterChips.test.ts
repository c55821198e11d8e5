import type { FilterSet } from '@/history/search/filter';
import { EMPTY_FILTER } from '@/history/search/filterWorkouts';
import { US_FORMAT } from '@test/builders/formats';
import { NOW_MS } from '@test/builders/workouts';
import { listFilterChips } from './filterChips';

function listChips(changes: Partial<FilterSet>) {
  return listFilterChips({ ...EMPTY_FILTER, ...changes }, US_FORMAT, NOW_MS);
}

describe('listFilterChips', () => {
  it.each<[Partial<FilterSet>, string[]]>([
    [{}, []],
    [{ activityTypes: ['poolSwimming'], sources: ['Strava'] }, ['Pool swim', 'Strava']],
    [{ from: '2026-04-10' }, ['Last 30 days']],
    [{ from: '2026-04-09' }, ['Since Apr 9, 2026']],
    [{ from: '2026-03-01', to: '2026-03-01' }, ['Mar 1, 2026']],
    [{ from: '2026-03-01', to: '2026-03-31' }, ['Mar 1, 2026 – Mar 31, 2026']],
    [{ minDurSec: 1800, maxDurSec: 3600 }, ['30–60 min']],
    [{ minDistM: 8046.72 }, ['5 mi or more']],
    [{ maxDistM: 8046.72 }, ['Up to 5 mi']],
  ])('labels %j as %j', (changes, expectedLabels) => {
    expect(listChips(changes).map(({ label }) => label)).toEqual(expectedLabels);
  });

  it('removes only its own value from a list', () => {
    const [stravaChip] = listChips({ sources: ['Strava', 'Zwift'] });

    expect(stravaChip.removal).toEqual({ sources: ['Zwift'] });
  });
});
