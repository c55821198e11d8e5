import { groupEntries, NO_FILTER } from '@/batchJob/import/reviewSelection';
import { METRIC_FORMAT } from '@test/builders/formats';
import { buildRange, buildSummary } from '@test/builders/workouts';
import {
  describeActivities,
  describeEntry,
  describeGroup,
  describeImportAction,
  describeReviewHeadline,
  describeTextFaults,
  describeUncheckedParts,
} from './reviewTexts';

describe('describeReviewHeadline', () => {
  it.each([
    [['new', 'new', 'unreadable'], 'Missing from Apple Health', '2'],
    [['unreadable', 'unreadable', 'present'], 'Can be recovered', '2'],
    [['needsInput'], 'Waiting for details', '1'],
    [['unchecked'], 'May be missing from Apple Health', '1'],
    [['completable', 'longer'], 'Incomplete in Apple Health', '2'],
    [['present'], 'Missing from Apple Health', '0'],
  ])('heads the groups %j "%s": %s', (groupNames, caption, value) => {
    const candidate = { date: null, invalidValue: null };
    const groups = groupEntries(
      groupNames.map((group) => ({ group, candidate })),
      NO_FILTER,
    );

    expect(describeReviewHeadline(groups, 'Apple Health', METRIC_FORMAT)).toMatchObject({
      caption,
      measurement: { value },
    });
  });
});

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

describe('describeGroup', () => {
  it.each([
    [[null, null, { code: 'tooLarge' }], '2 can be recovered'],
    [[{ code: 'tooLarge' }], 'See which, and why'],
  ])('summarizes unreadable workouts with the invalid values %j as "%s"', (values, expected) => {
    const entries = values.map((invalidValue) => ({ candidate: { invalidValue } }));

    const texts = describeGroup('unreadable', { entries, count: 4 }, 'Apple Health', METRIC_FORMAT);

    expect(texts.summary).toBe(expected);
  });
});

describe('describeTextFaults', () => {
  it('counts the workouts that have one', () => {
    const entries = [[], ['encoding', 'length']].map((textFaults) => ({
      candidate: { textFaults },
    }));

    expect(describeTextFaults(entries, METRIC_FORMAT)).toContain('1 new workout can’t');
  });
});

describe('describeEntry', () => {
  it.each([
    [null, 'a.gpx'],
    ['Track 12', 'a.gpx'],
    ['Lake loop', 'Lake loop'],
  ])('names a workout without an activity and with the title %j "%s"', (title, expected) => {
    const fields = {
      fileName: 'a.gpx',
      date: null,
      missingFields: ['activityType'],
      outline: {},
      textFaults: [],
    };
    const candidate = { ...buildSummary({ title, activityType: 'other' }), ...fields };

    expect(
      describeEntry({ candidate, group: 'needsInput', match: null }, METRIC_FORMAT).title,
    ).toBe(expected);
  });

  it('says where a workout was moved to', () => {
    const candidate = { ...buildSummary(), date: '2026-05-09', missingFields: [] };
    const moved = { ...buildRange(86_400, 87_000), timeZone: '+02:00', sourceName: 'Lapwright' };
    const match = { summary: buildSummary(moved), missingParts: [], uncheckedParts: [] };

    expect(describeEntry({ candidate, group: 'present', match }, METRIC_FORMAT).note).toBe(
      'Same as your run from Lapwright, which you moved to Sun 10 May 2026, 7:30–7:40.',
    );
  });
});

describe('describeUncheckedParts', () => {
  it.each([
    [[[], []], null],
    [
      [['heartRate'], [], ['heartRate']],
      'Your files may add heart rate to 2 workouts that Lapwright hasn’t checked yet.',
    ],
  ])('describes %j as %j', (partsByEntry, expected) => {
    const entries = partsByEntry.map((uncheckedParts) => ({ match: { uncheckedParts } }));

    expect(describeUncheckedParts(entries, false, METRIC_FORMAT)).toBe(expected);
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
