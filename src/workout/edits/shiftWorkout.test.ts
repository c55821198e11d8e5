import { completeTask } from '@/utils/task';
import { buildRange, buildRecordedRun, buildSample, START_MS } from '@test/builders/workouts';
import { shiftWorkout } from './shiftWorkout';

describe('shiftWorkout', () => {
  it('moves the workout, samples, points, pauses and laps by one offset', () => {
    const shifted = completeTask(shiftWorkout(buildRecordedRun(), 100_000));

    expect(shifted).toMatchObject({
      ...buildRange(100, 3700),
      pauses: [buildRange(1600, 2200)],
      laps: [buildRange(100, 1600), buildRange(2200, 3700)],
    });
    expect(shifted.series.distance?.samples[0]).toEqual(buildSample(100, 130, 100));
    expect(shifted.route[0].timeMs).toBe(START_MS + 100_000);
  });
});
