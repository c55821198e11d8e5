import { buildContent, buildPoint, buildRange, buildRecordedRun } from '@test/builders/workouts';
import { describeCopiedParts, omitOtherPartsRoute } from './describeOriginals';

describe('describeCopiedParts', () => {
  it('names the main parts of a complete copy', () => {
    expect(describeCopiedParts(buildRecordedRun(), [buildRecordedRun()])).toEqual({
      copiedText: 'The copy has its route, heart rate, distance, energy and other metrics.',
      missingText: null,
    });
  });

  it('names a part that only the original has', () => {
    const { heartRate, ...series } = buildRecordedRun().series;

    expect(describeCopiedParts(buildRecordedRun(), [buildRecordedRun({ series })])).toEqual({
      copiedText: 'The copy has its route, distance and energy.',
      missingText: 'Only the original has heart rate.',
    });
  });
});

describe('omitOtherPartsRoute', () => {
  const copy = buildContent({
    ...buildRange(0, 600),
    route: [buildPoint(0, 0), buildPoint(100, 300), buildPoint(200, 600)],
  });

  it.each([
    ['the part that had it', buildRange(0, 200), 3],
    ['the part whose route was not shared', buildRange(300, 600), 0],
    ['an original that was moved', buildRange(7200, 7800), 3],
  ])('counts the route of a copy for %s', (_original, range, expectedCount) => {
    expect(omitOtherPartsRoute(copy, range).route).toHaveLength(expectedCount);
  });
});
