import { completeTask } from '@/utils/task';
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
  it('maps samples, points, pauses and laps into the target range', () => {
    const stretched = completeTask(stretchWorkout(buildRecordedRun(), buildRange(100, 1900)));

    expect(stretched).toMatchObject({
      ...buildRange(100, 1900),
      pauses: [buildRange(850, 1150)],
      laps: [buildRange(100, 850), buildRange(1150, 1900)],
    });
    expect(stretched.series.distance?.samples[0]).toEqual(buildSample(100, 115, 100));
    expect(stretched.route.at(-1)?.timeMs).toBe(START_MS + 1_900_000);
  });

  it('doubles the speed samples when it halves the time', () => {
    const content = buildContent({
      series: { speed: buildSeries('speed', [buildSample(60, 60, 3)]) },
    });

    const { series } = completeTask(stretchWorkout(content, buildRange(0, 1500)));

    expect(series.speed?.samples).toEqual([buildSample(30, 30, 6)]);
  });

  it('removes a pause that shrinks to nothing', () => {
    const content = buildContent({ pauses: [buildRange(100, 100.001)] });

    expect(completeTask(stretchWorkout(content, buildRange(0, 300))).pauses).toEqual([]);
  });

  it('gives the target range to a workout without a duration', () => {
    const content = buildContent(buildRange(0, 0));

    expect(completeTask(stretchWorkout(content, buildRange(0, 60)))).toMatchObject(
      buildRange(0, 60),
    );
  });
});
