import { completeTask } from '@/utils/task';
import { buildContent, buildRange, buildSample, buildSeries } from '@test/builders/workouts';
import { createLap } from '../model/laps';
import { setTotal } from './setTotal';

const CONTENT = buildContent({
  totals: { distance: 1000 },
  laps: [createLap({ ...buildRange(0, 600), distanceM: 400 })],
  series: {
    distance: buildSeries('distance', [buildSample(0, 600, 200), buildSample(600, 1200, 600)]),
    speed: buildSeries('speed', [buildSample(0, 0, 3)]),
  },
});

describe('setTotal', () => {
  it('scales the samples to the new total, also if their sum differed from the old one', () => {
    const { series } = completeTask(setTotal(CONTENT, 'distance', 2000));

    expect(series.distance?.samples).toEqual([
      buildSample(0, 600, 500),
      buildSample(600, 1200, 1500),
    ]);
  });

  it('scales speed samples and lap distances with the distance', () => {
    const { series, laps } = completeTask(setTotal(CONTENT, 'distance', 2000));

    expect(series.speed?.samples[0].value).toBe(6);
    expect(laps[0].distanceM).toBe(800);
  });

  it('gives a total without samples one that is marked as entered', () => {
    expect(completeTask(setTotal(buildContent(), 'energy', 500)).series).toEqual({
      energy: { kind: 'energy', isManual: true, samples: [buildSample(0, 3000, 500)] },
    });
  });

  it.each([null, 0])('removes only the distance samples for a distance of %s', (total) => {
    const { series } = completeTask(setTotal(CONTENT, 'distance', total));

    expect(series).toEqual({ speed: CONTENT.series.speed });
  });
});
