import { METRIC_FORMAT } from '@test/builders/formats';
import { buildSwim } from '@test/builders/swims';
import { buildRecordedRun } from '@test/builders/workouts';
import { formatLapCount } from './describeTrack';

describe('formatLapCount', () => {
  it.each([
    ['2 laps', buildRecordedRun()],
    ['3 lengths', buildSwim([30, 30, 30])],
    ['2 laps, 1 rest and 3 lengths', buildSwim([30, 30], [30])],
  ])('gives "%s"', (expectedText, content) => {
    expect(formatLapCount(content, METRIC_FORMAT)).toBe(expectedText);
  });
});
