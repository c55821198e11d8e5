import fc from 'fast-check';
import { completeTask } from '@/utils/task';
import { buildSample, buildSeries } from '@test/builders/workouts';
import type { SeriesMetricKind } from '../model/metric';
import { rescaleSeries } from './rescaleSeries';

/** Rescales evenly spaced `values`, so their plain mean is the average. */
function rescaleValues(kind: SeriesMetricKind, values: number[], avg: number, max: number) {
  const samples = values.map((value, index) => buildSample(index, index, value));
  const series = completeTask(rescaleSeries(buildSeries(kind, samples), [], { avg, max }));
  return series && series.samples.map((sample) => sample.value);
}

function computeMean(values: number[]) {
  return values.reduce((sum, value) => sum + value) / values.length;
}

describe('rescaleSeries', () => {
  it('scales in proportion when the average and the maximum do', () => {
    expect(rescaleValues('power', [100, 200, 300], 400, 600)).toEqual([200, 400, 600]);
  });

  it('keeps the lowest value when only the maximum changes', () => {
    expect(rescaleValues('heartRate', [100, 150, 200], 150, 180)).toEqual([
      100,
      expect.closeTo(170),
      180,
    ]);
  });

  it('moves the lower level of a recording with two levels', () => {
    expect(rescaleValues('heartRate', [140, 160], 145, 160)).toEqual([130, 160]);
  });

  it('keeps a cadence of zero, which is a stop', () => {
    expect(rescaleValues('cadence', [80, 0, 100], 99, 110)).toEqual([88, 0, 110]);
  });

  it('moves a constant recording to an equal average and maximum', () => {
    expect(rescaleValues('power', [200, 200], 210, 210)).toEqual([210, 210]);
  });

  it.each([
    ['values below the range', [140, 160], 60, 160],
    ['highs and lows in a constant recording', [150, 150], 140, 160],
    ['a flat curve', [140, 160], 160, 160],
  ])('returns null for stats that need %s', (_name, values, avg, max) => {
    expect(rescaleValues('heartRate', values, avg, max)).toBeNull();
  });

  it('gives the typed stats, in range and in the recorded order', async () => {
    const heartRate = fc.integer({ min: 25, max: 250 });
    const sortedValues = fc
      .uniqueArray(heartRate, { minLength: 10, maxLength: 40 })
      .map((values) => values.sort((first, second) => first - second));

    await fc.assert(
      fc.asyncProperty(sortedValues, heartRate, heartRate, async (values, avg, max) => {
        const rescaled = rescaleValues('heartRate', values, avg, max);
        fc.pre(rescaled !== null);

        expect(computeMean(rescaled)).toBeCloseTo(avg, 4);
        expect(rescaled.at(-1)).toBeCloseTo(max, 9);
        expect(rescaled[0]).toBeGreaterThanOrEqual(25);
        expect(rescaled).toEqual([...rescaled].sort((first, second) => first - second));
      }),
      { seed: 4 },
    );
  });
});
