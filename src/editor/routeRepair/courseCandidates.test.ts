import { buildRecord, buildSummary } from '@test/builders/workouts';
import { listCourseCandidates } from './courseCandidates';

/** A run of 10 km. */
const RECORD = buildRecord();

function listIds(summaries) {
  return listCourseCandidates(
    summaries.map((summary) => buildSummary({ hasRoute: true, ...summary })),
    RECORD.content,
    [RECORD],
  ).map(({ id }) => id);
}

describe('listCourseCandidates', () => {
  it('puts longer workouts of the same activity first', () => {
    const ids = listIds([
      { id: 'ride', activityType: 'cycling' },
      { id: 'short', distanceM: 5000 },
      { id: 'long', distanceM: 21_100 },
    ]);

    expect(ids).toEqual(['long', 'short', 'ride']);
  });

  it('omits the workout itself and those that have no route', () => {
    const ids = listIds([
      { id: RECORD.summary.id },
      { id: 'treadmill', hasRoute: false },
      { id: 'unknown', hasRoute: null },
    ]);

    expect(ids).toEqual(['unknown']);
  });
});
