import { buildStravaCsv, reviewFiles } from '@test/builders/archives';
import { buildBatchDevice, launchBatchServices } from '@test/builders/batches';
import type { ReviewEntry } from './reviewCandidates';
import { groupEntries, isSelected, NO_FILTER, setSelected } from './reviewSelection';

const CSV = buildStravaCsv([
  { name: 'Ride', type: 'Ride', date: '2026-03-01 10:00:00' },
  { name: 'Run after midnight', date: '2025-12-31 23:30:00' },
  { name: 'Old run', date: '2025-06-01 10:00:00' },
  { name: 'Unknown', type: 'Padel', date: '2025-05-01 10:00:00' },
  { name: 'No file', file: 'activities/1.fit', date: '2025-04-01 10:00:00' },
]);

let entries: readonly ReviewEntry[];

beforeAll(async () => {
  ({ entries } = await reviewFiles(launchBatchServices(buildBatchDevice()), {
    'activities.csv': CSV,
  }));
});

function listTitles(listedEntries: readonly ReviewEntry[]) {
  return listedEntries.map(({ candidate }) => candidate.title);
}

describe('groupEntries', () => {
  it.each([
    ['the local date', { from: '2026-01-01' }, ['Ride', 'Run after midnight']],
    ['activity', { activityTypes: ['running'] }, ['Run after midnight', 'Old run']],
  ])('filters by %s', (_name, filter, expected) => {
    expect(listTitles(groupEntries(entries, { ...NO_FILTER, ...filter }).new)).toEqual(expected);
  });
});

describe('isSelected', () => {
  it('is true by default only for new workouts', () => {
    expect(entries.map((entry) => isSelected(entry, new Map()))).toEqual([
      true,
      true,
      true,
      false,
      false,
    ]);
  });

  it('stays false after Select all for a workout that needs input', () => {
    const choices = setSelected(new Map(), entries, true);

    expect(listTitles(entries.filter((entry) => !isSelected(entry, choices)))).toEqual(['Unknown']);
  });

  it('is false for a chosen workout that then turns out to be there already', () => {
    const choices = setSelected(new Map(), [{ ...entries[0], group: 'unchecked' }], true);

    expect(isSelected({ ...entries[0], group: 'present' }, choices)).toBe(false);
  });
});
