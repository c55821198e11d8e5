import { completeTask } from '@/utils/task';
import type { WorkoutRecord } from '@/workout/model/workout';
import { METRIC_FORMAT } from '@test/builders/formats';
import { buildInstantSeries } from '@test/builders/repair';
import { buildContent, buildRecord, buildRecordedRun } from '@test/builders/workouts';
import { compareDuplicates, describeUniqueValues } from './compareDuplicates';

const BARE_RECORD = buildRecord(buildContent({ totals: { distance: 9900 }, effortScore: 7 }));

function compareWithBareRecord(record: WorkoutRecord) {
  return completeTask(compareDuplicates(record, BARE_RECORD, METRIC_FORMAT));
}

describe('compareDuplicates', () => {
  it('lists each value that either workout has', () => {
    expect(compareWithBareRecord(buildRecord(buildRecordedRun()))).toEqual([
      { label: 'Activity', texts: ['Running', 'Running'] },
      { label: 'Start', texts: ['7:30', '7:30'] },
      { label: 'Time', texts: ['50:00', '50:00'] },
      { label: 'Distance', texts: ['10.00 km', '9.90 km'] },
      { label: 'Energy', texts: ['700 kcal', null] },
      { label: 'Elevation gain', texts: ['100 m', null] },
      { label: 'Steps', texts: ['8,400', null] },
      { label: 'Route', texts: ['10.00 km', null] },
      { label: 'Heart rate', texts: ['150 bpm', null] },
      { label: 'Effort', texts: [null, '7 Hard'] },
      { label: 'Sensor charts', texts: ['Yes', null] },
      { label: 'Laps', texts: ['2 laps', null] },
    ]);
  });

  it.each([
    ['speed samples that average more', { speed: buildInstantSeries('speed', [4.2, 4.2], 1000) }],
    ['no speed samples', {}],
  ])('gives a ride with %s the speed of its own screen', (_name, series) => {
    const ride = buildContent({ activityType: 'cycling', totals: { distance: 12_083 }, series });

    expect(compareWithBareRecord(buildRecord(ride))).toContainEqual({
      label: 'Speed',
      texts: ['14.5 km/h', null],
    });
  });
});

describe('describeUniqueValues', () => {
  it('names what only each side has', () => {
    const record = buildRecord(buildContent({ totals: { distance: 10_000, energy: 700 } }));

    expect(describeUniqueValues(compareWithBareRecord(record))).toBe(
      'Only the left one has energy. Only the right one has effort.',
    );
  });

  it('treats an unreadable part as neither present nor absent', () => {
    const record: WorkoutRecord = {
      ...buildRecord(buildContent({ totals: { distance: 10_000 } })),
      unreadableParts: { route: 'consentRequired', effortScore: 'failed' },
    };

    expect(describeUniqueValues(compareWithBareRecord(record))).toBe('');
  });
});
