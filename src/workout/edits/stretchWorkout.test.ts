import { skipYield } from '@/utils/batches';
import {
  buildContent,
  buildRange,
  buildRecordedRun,
  buildSample,
  buildSeries,
  START_MS,
} from '@test/builders/workouts';
import { stretchWorkout } from './stretchWorkout';

describe('stretchWorkout', () => {
  it('maps samples, points, pauses and laps into the target range', async () => {
    const stretched = await stretchWorkout(buildRecordedRun(), buildRange(100, 1900), skipYield);

    expect(stretched).toMatchObject({
      ...buildRange(100, 1900),
      pauses: [buildRange(850, 1150)],
      laps: [buildRange(100, 850), buildRange(1150, 1900)],
    });
    expect(stretched.series.distance?.samples[0]).toEqual(buildSample(100, 115, 100));
    expect(stretched.route.at(-1)?.timeMs).toBe(START_MS + 1_900_000);
  });

  it('doubles the speed samples when it halves the time', async () => {
    const content = buildContent({
      series: { speed: buildSeries('speed', [buildSample(60, 60, 3)]) },
    });

    const { series } = await stretchWorkout(content, buildRange(0, 1500), skipYield);

    expect(series.speed?.samples).toEqual([buildSample(30, 30, 6)]);
  });

  it('removes a pause that shrinks to nothing', async () => {
    const content = buildContent({ pauses: [buildRange(100, 100.001)] });

    expect((await stretchWorkout(content, buildRange(0, 300), skipYield)).pauses).toEqual([]);
  });

  it('gives the target range to a workout without a duration', async () => {
    const content = buildContent(buildRange(0, 0));

    expect(await stretchWorkout(content, buildRange(0, 60), skipYield)).toMatchObject(
      buildRange(0, 60),
    );
  });
});
