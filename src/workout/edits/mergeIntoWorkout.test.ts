import { createHealthKitCapabilities } from '@/healthStore/healthKit/capabilities';
import { completeTask } from '@/utils/task';
import { buildInstantSeries } from '@test/builders/repair';
import { saveAndRead } from '@test/builders/sourceWorkouts';
import {
  buildContent,
  buildPoint,
  buildRange,
  buildRecordedRun,
  buildSample,
  buildSeries,
} from '@test/builders/workouts';
import { createLap } from '../model/laps';
import type { WorkoutContent } from '../model/workout';
import { mergeIntoWorkout } from './mergeIntoWorkout';

const RUN = buildRecordedRun({ effortScore: 6, passthrough: { title: 'Tempo' } });
const HEART_RATE = buildSeries('heartRate', [buildSample(0, 0, 120)]);

function mergeIntoRun(draftValues: Partial<WorkoutContent>) {
  const draft = buildContent({ ...buildRange(0, 3600), ...draftValues });
  return completeTask(mergeIntoWorkout(RUN, draft, createHealthKitCapabilities(18)));
}

describe('mergeIntoWorkout', () => {
  it('takes the route of the draft and keeps all that the draft lacks', () => {
    const route = [buildPoint(0, 0), buildPoint(3600, 9000)];

    expect(mergeIntoRun({ route })).toEqual({ ...RUN, route });
  });

  it('keeps the laps when the draft has only a segment', () => {
    const laps = [createLap({ ...buildRange(0, 300), kind: 'segment' })];

    expect(mergeIntoRun({ laps }).laps).toEqual(RUN.laps);
  });

  it('scales recorded samples to a typed total', () => {
    const { series } = mergeIntoRun({ totals: { distance: 20_000 } });

    expect(series.distance?.samples[0]).toEqual(buildSample(0, 30, 200));
  });

  it('replaces a recording with that of the draft', () => {
    const { series } = mergeIntoRun({ series: { heartRate: HEART_RATE } });

    expect(series.heartRate).toEqual(HEART_RATE);
  });

  it('does not replace a recording with a typed average', () => {
    const { series } = mergeIntoRun({
      summaryStats: { heartRate: { avg: 120, max: null } },
    });

    expect(series.heartRate).toEqual(RUN.series.heartRate);
  });

  it('keeps the pauses when the draft has no recorded distance', () => {
    const { pauses } = mergeIntoRun({ series: { heartRate: HEART_RATE } });

    expect(pauses).toEqual([buildRange(1500, 2100)]);
  });

  it('cuts the recording to typed times', () => {
    expect(mergeIntoRun(buildRange(0, 1500)).totals.distance).toBe(5000);
  });

  it('keeps what was recorded before a recording of the last minutes', () => {
    const heartRate = buildSeries('heartRate', [
      buildSample(3500, 3500, 120),
      buildSample(4000, 4000, 120),
    ]);

    expect(mergeIntoRun({ ...buildRange(3480, 4080), series: { heartRate } })).toMatchObject({
      ...buildRange(0, 4080),
      route: RUN.route,
      totals: { distance: 10_000 },
    });
  });

  it('saves the cadence of the draft beside the recorded steps', async () => {
    const cadence = buildInstantSeries('cadence', Array(360).fill(170), 10);

    const { content } = await saveAndRead(mergeIntoRun({ series: { cadence } }));

    expect([content.totals.steps, content.series.cadence.samples[0].value]).toEqual([
      expect.closeTo(8400),
      expect.closeTo(170, 1),
    ]);
  });

  it('removes metrics that the activity of the draft does not have', () => {
    expect(mergeIntoRun({ activityType: 'cycling' }).totals).toEqual({
      distance: 10_000,
      energy: 700,
      elevation: 100,
    });
  });
});
