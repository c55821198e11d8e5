import { createLap } from '@/workout/model/laps';
import { applyImport, getDraftContent, getView, openDraft } from '@test/builders/drafts';
import { buildSampleRun } from '@test/builders/sampleRun';
import { convertToTrack } from '@test/builders/sourceWorkouts';
import { buildSwim, listLengthTimesSec } from '@test/builders/swims';
import { buildRange } from '@test/builders/workouts';

describe('a file of the whole effort, on a workout that stopped early', () => {
  const firstHalf = buildSampleRun(4, { levels: { heartRate: 150 } });

  it('gives the energy and the heart rate of the whole', async () => {
    const controller = await openDraft(firstHalf);

    await applyImport(
      controller,
      convertToTrack(buildSampleRun(8, { levels: { heartRate: 150 } })),
    );

    const { totals, series } = getDraftContent(controller);
    expect([totals.energy, series.heartRate.samples.length]).toEqual([544, 800]);
  });

  it('gives its resting energy along with the active energy', async () => {
    const wholeRun = buildSampleRun(8, { levels: { heartRate: 150 } });
    const controller = await openDraft(firstHalf);

    await applyImport(
      controller,
      convertToTrack({ ...wholeRun, totals: { ...wholeRun.totals, restingEnergy: 50 } }),
    );

    expect(getDraftContent(controller).totals).toMatchObject({ energy: 544, restingEnergy: 50 });
  });

  it('keeps the energy and the heart rate beside another heart rate', async () => {
    const controller = await openDraft(firstHalf);

    await applyImport(
      controller,
      convertToTrack(buildSampleRun(8, { levels: { heartRate: 165 } })),
    );

    const { totals, series } = getDraftContent(controller);
    expect([totals.energy, series.heartRate.samples.length]).toEqual([272, 400]);
  });

  it('gives the distance of a file without a route', async () => {
    const controller = await openDraft({ ...firstHalf, route: [] });

    await applyImport(
      controller,
      convertToTrack({ ...buildSampleRun(8, { levels: { heartRate: 165 } }), route: [] }),
    );

    expect(getView(controller).summary).toBe('8.00 km · 40:00 · 5:00 /km');
  });

  it('adds a lap for the added time beside the recorded laps', async () => {
    const laps = [createLap(buildRange(0, 600)), createLap(buildRange(600, 1200))];
    const controller = await openDraft({ ...firstHalf, laps });

    await applyImport(
      controller,
      convertToTrack(buildSampleRun(8, { levels: { heartRate: 150 } })),
    );

    expect(getDraftContent(controller).laps).toMatchObject([...laps, buildRange(1200, 2400)]);
  });

  it('gives a swim the missing lengths', async () => {
    const controller = await openDraft(buildSwim(Array(8).fill(30)));

    await applyImport(controller, convertToTrack(buildSwim(Array(12).fill(30))));

    expect(listLengthTimesSec(getDraftContent(controller))).toEqual(Array(12).fill(30));
    expect(getView(controller).summary).toBe('300 m · 6:00 · 2:00 /100 m');
  });

  it('leaves a swim with lengths as it is beside a file without any', async () => {
    const controller = await openDraft(buildSwim(Array(8).fill(30)));
    const track = convertToTrack({ ...buildSwim(Array(12).fill(30)), laps: [] });

    expect(await applyImport(controller, track)).toEqual([]);
  });
});
