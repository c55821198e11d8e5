import { completeTask } from '@/utils/task';
import { buildContent, buildRange } from '@test/builders/workouts';
import { generateSeries } from './generateSeries';
import { computeSeriesStats } from '../series/seriesStats';

describe('generateSeries', () => {
  it.each([
    ['50 minutes', buildContent()],
    ['5 seconds', buildContent(buildRange(0, 5))],
    ['uneven pauses', buildContent({ pauses: [buildRange(7, 400), buildRange(2950, 2990)] })],
  ])('has exactly the typed stats over %s', (_name, content) => {
    const series = generateSeries('heartRate', { avg: 150, max: 178 }, content, 'instants');

    expect(completeTask(computeSeriesStats(series, content.pauses))).toEqual({
      avg: expect.closeTo(150, 9),
      max: 178,
    });
  });

  it('stays in range when the maximum is far above the average', () => {
    const { samples } = generateSeries('power', { avg: 80, max: 1500 }, buildContent(), 'instants');

    expect(Math.min(...samples.map((sample) => sample.value))).toBeGreaterThan(0);
  });

  it('flags the samples as manual', () => {
    const series = generateSeries('power', { avg: 200, max: 200 }, buildContent(), 'instants');

    expect(series.isManual).toBe(true);
  });
});
