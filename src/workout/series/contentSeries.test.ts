import { buildContent, buildRange, buildSample, buildSeries } from '@test/builders/workouts';
import { getTrailingGapMs } from './contentSeries';

describe('getTrailingGapMs', () => {
  it.each([
    [500, 100_000],
    [700, 0],
  ])('of a 600 s workout whose heart rate ends at %d s is %d ms', (lastSec, expectedMs) => {
    const heartRate = buildSeries('heartRate', [buildSample(0, lastSec, 140)]);

    expect(getTrailingGapMs(buildContent({ ...buildRange(0, 600), series: { heartRate } }))).toBe(
      expectedMs,
    );
  });
});
