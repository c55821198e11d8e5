import { completeTask } from '@/utils/task';
import { IOS_CAPABILITIES } from '@test/builders/capabilities';
import { applyImport, getDraftContent, getView, openDraft } from '@test/builders/drafts';
import { buildSampleRun } from '@test/builders/sampleRun';
import { convertToTrack } from '@test/builders/sourceWorkouts';
import { buildContent, buildRange } from '@test/builders/workouts';
import { mergeIntoWorkout } from '../mergeIntoWorkout';
import { setTotal } from '../setTotal';
import { shiftWorkout } from '../shiftWorkout';
import { trimWorkout } from '../trimWorkout';

describe('a file of a part of the recording', () => {
  const wholeRun = buildSampleRun(12);
  const sliceRun = (startSec: number, endSec: number) =>
    completeTask(trimWorkout(wholeRun, buildRange(startSec, endSec)));

  async function applyPart(content, part) {
    const controller = await openDraft(content);
    await applyImport(controller, convertToTrack(part));
    return controller;
  }

  it('leaves the rest of the route', async () => {
    const { route } = getDraftContent(await applyPart(wholeRun, sliceRun(0, 600)));

    expect(route).toEqual(wholeRun.route);
  });

  it.each([
    ['all but the last 2 minutes', [0, 3600], [0, 3480]],
    ['all but the first 2 minutes', [0, 3000], [120, 3600]],
    ['the last 35 minutes', [0, 1800], [1500, 3600]],
    ['the last 36 minutes, as long as the first part', [0, 2160], [1440, 3600]],
    ['the last 12 minutes', [0, 3000], [2880, 3600]],
  ])(
    'gives the whole distance, time and energy if it has %s',
    async (_part, storedSec, fileSec) => {
      const controller = await applyPart(sliceRun(...storedSec), sliceRun(...fileSec));

      expect(getView(controller).summary).toBe('12.00 km · 1:00:00 · 5:00 /km');
      expect(getDraftContent(controller).totals.energy).toBeCloseTo(wholeRun.totals.energy, -1);
    },
  );

  it('leaves the recorded stride length when its cadence goes on longer', async () => {
    const [stored, part] = [sliceRun(0, 1800), sliceRun(1500, 3600)];
    const { cadence, distance } = part.series;
    const file = {
      ...part,
      series: { cadence, distance },
      totals: { distance: part.totals.distance },
    };

    const { series } = getDraftContent(await applyPart(stored, file));

    expect(series.strideLength.samples[0].value).toBeCloseTo(
      stored.series.strideLength.samples[0].value,
    );
  });

  it('adds the steps of its cadence with Update existing', () => {
    const part = completeTask(setTotal(sliceRun(1500, 3600), 'steps', null));

    const { totals } = completeTask(mergeIntoWorkout(sliceRun(0, 1800), part, IOS_CAPABILITIES));

    expect(totals.steps).toBeCloseTo(wholeRun.totals.steps, -2);
  });

  it('leaves the totals of a longer typed workout with Update existing', () => {
    const typedRun = buildContent({
      ...buildRange(0, 4800),
      totals: { distance: 16_000, energy: 1000 },
    });

    expect(
      completeTask(mergeIntoWorkout(typedRun, sliceRun(0, 2160), IOS_CAPABILITIES)),
    ).toMatchObject({
      ...buildRange(0, 4800),
      totals: { distance: expect.closeTo(16_000, -2), energy: 1000 },
    });
  });

  it.each([2, 10])(
    'is not the file of a runner who started %d minutes later',
    async (minuteCount) => {
      const laterRun = completeTask(shiftWorkout(wholeRun, minuteCount * 60_000));

      const controller = await applyPart({ ...wholeRun, route: [] }, laterRun);

      expect(getView(controller).summary).toBe('12.00 km · 1:00:00 · 5:00 /km');
    },
  );

  it('adds its later route and heart rate to those recorded before it', async () => {
    const content = getDraftContent(await applyPart(sliceRun(0, 1800), sliceRun(1500, 3600)));

    expect(content).toMatchObject({
      route: wholeRun.route,
      series: { heartRate: wholeRun.series.heartRate },
    });
  });
});
