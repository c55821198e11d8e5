import { buildContent, buildRecord, buildRecordedRun } from '@test/builders/workouts';
import { listUncopiedNames } from './copyGaps';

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
