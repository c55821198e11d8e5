import { analyzeContent } from '@test/builders/analysis';
import { METRIC_FORMAT } from '@test/builders/formats';
import { buildRange, buildRecordedRun } from '@test/builders/workouts';
import { createDistanceScale, createTimeScale } from './timelineScale';

/** 10 km, with a pause from 1,500 s to 2,100 s at 5 km, and no movement after 3,600 s. */
const RUN = buildRecordedRun(buildRange(0, 4000));
const DISTANCE_SCALE = createDistanceScale(RUN, analyzeContent(RUN).distanceCurve, METRIC_FORMAT);

describe('createTimeScale', () => {
  it.each([
    [3000, ['0:00', '15:00', '30:00', '50:00']],
    [48 * 3600, ['0:00', '12:00:00', '24:00:00', '48:00:00']],
  ])('labels round times between the ends of %i s', (durationSec, expectedLabels) => {
    expect(createTimeScale(durationSec).ticks.map(({ label }) => label)).toEqual(expectedLabels);
  });
});

describe('createDistanceScale', () => {
  it.each([
    [750, 0.25],
    [1500, 0.5],
    [2100, 0.5],
    [2400, 0.6],
    [4000, 1],
  ])('draws %i s at %f', (offsetSec, expectedFraction) => {
    expect(DISTANCE_SCALE.getFraction(offsetSec)).toBeCloseTo(expectedFraction);
  });

  it.each([
    ['the left end', 0, 0],
    ['a pause', 0.5, 1500],
    ['a distance after the pause', 0.6, 2400],
    ['the right end', 1, 4000],
  ])('reads %s, at %f, as %i s', (_name, fraction, expectedSec) => {
    expect(DISTANCE_SCALE.getOffsetSec(fraction)).toBe(expectedSec);
  });
});
