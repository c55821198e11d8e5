import { completeTask } from '@/utils/task';
import { applyImport, getDraftContent, getView, openDraft } from '@test/builders/drafts';
import { buildSampleRun } from '@test/builders/sampleRun';
import { convertToTrack } from '@test/builders/sourceWorkouts';
import { buildRange } from '@test/builders/workouts';
import { trimWorkout } from '../trimWorkout';

describe('a file of a part of the recording', () => {
  const wholeRun = buildSampleRun(12, { levels: { heartRate: 150 } });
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

  it('adds its later distance and time to those recorded before it', async () => {
    const controller = await applyPart(sliceRun(0, 1800), sliceRun(1500, 3600));

    expect(getView(controller).summary).toBe('12.00 km · 1:00:00 · 5:00 /km');
  });

  it('adds its later route and heart rate to those recorded before it', async () => {
    const content = getDraftContent(await applyPart(sliceRun(0, 1800), sliceRun(1500, 3600)));

    expect(content).toMatchObject({
      route: wholeRun.route,
      series: { heartRate: wholeRun.series.heartRate },
    });
  });
});
