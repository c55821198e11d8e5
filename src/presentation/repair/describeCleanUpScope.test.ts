import { buildContent, buildRecord, buildRecordedRun } from '@test/builders/workouts';
import { describeCleanUpScope } from './describeCleanUpScope';

const RUN = buildRecordedRun();
const WITHOUT_ROUTE = {
  ...buildRecord({ ...RUN, route: [] }),
  unreadableParts: { route: 'failed' },
} as const;

describe('describeCleanUpScope', () => {
  it('names only the faults that the recording could have', () => {
    expect(describeCleanUpScope(RUN, [buildRecord(RUN)], false)).toEqual({
      omissions: [],
      emptyTitle: 'Nothing to clean up',
      emptyMessage: 'This recording has no GPS spikes, no heart rate errors and no long stops.',
    });
  });

  it('claims nothing about an unreadable route', () => {
    expect(describeCleanUpScope(WITHOUT_ROUTE.content, [WITHOUT_ROUTE], false)).toEqual({
      omissions: ['The route couldn’t be read, so it wasn’t checked.'],
      emptyTitle: 'Nothing found so far',
      emptyMessage: 'The rest has no heart rate errors and no long stops.',
    });
  });

  it('omits nothing once a file has replaced the unreadable route', () => {
    expect(describeCleanUpScope(RUN, [WITHOUT_ROUTE], false).omissions).toEqual([]);
  });

  it('says so when the unreadable route was all there is to check', () => {
    const { emptyTitle } = describeCleanUpScope(buildContent(), [WITHOUT_ROUTE], false);

    expect(emptyTitle).toBe('Nothing could be checked');
  });
});
