import { buildRecordedRun } from '@test/builders/workouts';
import { describeCopiedParts } from './describeOriginals';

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
