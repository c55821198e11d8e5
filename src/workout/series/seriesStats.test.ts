import { completeTask } from '@/utils/task';
import { buildRange, buildSample, buildSeries } from '@test/builders/workouts';
import { computeSeriesStats } from './seriesStats';

/** `valuesBySec` maps the offset of each instant sample to its value. */
function computeStats(kind, valuesBySec: Record<number, number>, pauses = []) {
  const samples = Object.entries(valuesBySec).map(([offsetSec, value]) =>
    buildSample(Number(offsetSec), Number(offsetSec), value),
  );
  return completeTask(computeSeriesStats(buildSeries(kind, samples), pauses));
}

describe('computeSeriesStats', () => {
  it('weights each sample by the time until the next one', () => {
    expect(computeStats('heartRate', { 0: 100, 15: 200, 20: 200 })).toEqual({ avg: 140, max: 200 });
  });

  it('gives a sample inside a pause no weight', () => {
    const stats = computeStats('heartRate', { 0: 150, 10: 80, 20: 150 }, [buildRange(10, 20)]);

    expect(stats.avg).toBe(150);
  });

  it('counts the last sample before a dropout for one usual interval', () => {
    expect(computeStats('heartRate', { 0: 110, 600: 200, 630: 200 }).avg).toBe(170);
  });

  it.each([
    ['cadence', 90],
    ['power', 45],
  ])('averages %s samples of 90 and 0 to %d', (kind, expectedAvg) => {
    expect(computeStats(kind, { 0: 90, 10: 0 }).avg).toBe(expectedAvg);
  });

  it('averages a single sample to its value', () => {
    expect(computeStats('heartRate', { 0: 140 }).avg).toBe(140);
  });
});
