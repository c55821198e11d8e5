import {
  buildContent,
  buildPoint,
  buildRange,
  buildRecord,
  buildRecordedRun,
} from '@test/builders/workouts';
import { describeUncopiedRecording, listUncopiedNames } from './copyGaps';

const WITHOUT_ROUTE = {
  ...buildRecord(buildContent()),
  unreadableParts: { route: 'consentRequired' },
};
const TRIATHLON = {
  ...buildRecord(buildContent({ activityType: 'other' })),
  uncopyableParts: ['multisportLegs'],
};

describe('listUncopiedNames', () => {
  it.each([
    ['an unreadable route', [WITHOUT_ROUTE], buildContent(), ['route']],
    ['an unreadable route that a file replaced', [WITHOUT_ROUTE], buildRecordedRun(), []],
    [
      'a join with one unreadable route',
      [WITHOUT_ROUTE, buildRecord()],
      buildRecordedRun(),
      ['route'],
    ],
    ['a triathlon', [TRIATHLON], TRIATHLON.content, ['the leg-by-leg view in Apple’s Fitness app']],
    ['a triathlon that became a run', [TRIATHLON], buildContent(), []],
  ])('names the gaps of %s', (_title, originals, output, expectedNames) => {
    expect(listUncopiedNames({ originals, outputs: [output] })).toEqual(expectedNames);
  });
});

describe('describeUncopiedRecording', () => {
  const original = buildContent({ route: [buildPoint(0, 0), buildPoint(3600, 10_000)] });

  it.each([
    ['has the same times', buildRange(0, 3000), expect.stringContaining('the 10:00 that')],
    ['was moved over them', buildRange(1800, 4800), expect.stringContaining('the 10:00 that')],
    ['was extended to some', buildRange(0, 3360), expect.stringContaining('the 4:00 that')],
    ['was extended to all', buildRange(0, 3600), null],
  ])(
    'names the minutes past the end that are missing when the copy %s',
    (_case, copy, expected) => {
      expect(describeUncopiedRecording(original, [copy])).toEqual(expected);
    },
  );
});
