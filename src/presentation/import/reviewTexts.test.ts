import { METRIC_FORMAT } from '@test/builders/formats';
import { describeActivities, describeImportAction } from './reviewTexts';

describe('describeActivities', () => {
  it.each([
    [['cycling', 'running', 'treadmillRunning', 'hiking', 'yoga'], '2 runs, 1 ride and 2 others'],
    [['poolSwimming', 'cycling', 'running'], '1 swim, 1 ride and 1 run'],
    [['yoga', 'pilates'], '2 workouts'],
  ])('describes %j as "%s"', (activityTypes, expected) => {
    const entries = activityTypes.map((activityType) => ({ candidate: { activityType } }));

    expect(describeActivities(entries, METRIC_FORMAT)).toBe(expected);
  });
});

describe('describeImportAction', () => {
  it.each([
    [['new', 'unreadable'], 'Import 2 workouts'],
    [['completable'], 'Complete 1 workout'],
    [['new', 'new', 'completable'], 'Import 2 and complete 1'],
  ])('labels the groups %j "%s"', (groups, expected) => {
    expect(
      describeImportAction(
        groups.map((group) => ({ group })),
        METRIC_FORMAT,
      ),
    ).toBe(expected);
  });
});
