import { completeTask } from '@/utils/task';
import { buildContent, buildRange, buildSample, buildSeries } from '@test/builders/workouts';
import { createLap } from '../model/laps';
import { scaleTotal } from './scaleTotal';

const CONTENT = buildContent({
  totals: { distance: 1000 },
  laps: [createLap({ ...buildRange(0, 600), distanceM: 400 })],
  series: {
    distance: buildSeries('distance', [buildSample(0, 600, 200), buildSample(600, 1200, 600)]),
    speed: buildSeries('speed', [buildSample(0, 0, 3)]),
  },
});

describe('scaleTotal', () => {
  it('scales the samples to the new total, also if their sum differed from the old one', () => {
    const { series } = completeTask(scaleTotal(CONTENT, 'distance', 2000));

    expect(series.distance?.samples).toEqual([
      buildSample(0, 600, 500),
      buildSample(600, 1200, 1500),
    ]);
  });

  it('scales speed samples and lap distances with the distance', () => {
    const { series, laps } = completeTask(scaleTotal(CONTENT, 'distance', 2000));

    expect(series.speed?.samples[0].value).toBe(6);
    expect(laps[0].distanceM).toBe(800);
  });

  it('adds no samples to a total that had none', () => {
    expect(completeTask(scaleTotal(CONTENT, 'energy', 500))).toEqual({
      ...CONTENT,
      totals: { distance: 1000, energy: 500 },
    });
  });

  it.each([null, 0])('removes only the distance samples for a distance of %s', (total) => {
    const { series } = completeTask(scaleTotal(CONTENT, 'distance', total));

    expect(series).toEqual({ speed: CONTENT.series.speed });
  });
});
