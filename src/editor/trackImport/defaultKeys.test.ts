import { completeTask } from '@/utils/task';
import { setTotal } from '@/workout/edits/setTotal';
import { createLap } from '@/workout/model/laps';
import { getAmountInRange } from '@/workout/series/curve';
import { createTotalCurve } from '@/workout/series/totalCurve';
import { planRun } from '@dev/sampleData/planTemplates';
import { createCleanSeed } from '@dev/sampleData/problemWorkouts';
import { addGpsSpikes } from '@dev/sampleData/recordingFaults';
import { createSeedContent } from '@dev/sampleData/workoutSeed';
import { analyzeContent } from '@test/builders/analysis';
import { ANDROID_CAPABILITIES } from '@test/builders/capabilities';
import {
  answerOverrunPrompts,
  applyImport,
  enterTexts,
  getDraftContent,
  getFieldText,
  getView,
  openDraft,
  openNewDraft,
} from '@test/builders/drafts';
import { buildProblemWorkout } from '@test/builders/repair';
import { buildSampleRun } from '@test/builders/sampleRun';
import { convertToTrack } from '@test/builders/sourceWorkouts';
import { buildContent, buildRange, NOW_MS, START_MS } from '@test/builders/workouts';

const DAY_MS = 86_400_000;

function listSplitPaces(content) {
  return analyzeContent(content).splits.segments.map(({ pace }) => pace.value);
}

describe('a clean file of the same time, on a run with GPS spikes', () => {
  const cleanRun = buildSampleRun(8);
  const spikyRun = addGpsSpikes(cleanRun);
  const curve = completeTask(createTotalCurve(spikyRun, 'distance'));
  const laps = spikyRun.laps.map((lap) => ({ ...lap, distanceM: getAmountInRange(curve, lap) }));

  async function patchSpikyRun() {
    const controller = await openDraft(
      { ...spikyRun, laps },
      { capabilities: ANDROID_CAPABILITIES },
    );
    await applyImport(
      controller,
      convertToTrack({ ...cleanRun, series: { distance: cleanRun.series.distance } }),
    );
    return controller;
  }

  it('removes the spikes from the speed', async () => {
    expect(Number(getFieldText(await patchSpikyRun(), 'speed.max'))).toBeLessThan(16);
  });

  it('corrects the laps', async () => {
    const content = getDraftContent(await patchSpikyRun());

    expect(content.laps.map(({ distanceM }) => distanceM / 1000)).toEqual(
      Array(4).fill(expect.closeTo(2, 2)),
    );
  });

  it('gives the recorded laps back when the distance is reset', async () => {
    const controller = await patchSpikyRun();

    await controller.resetField('distance');

    expect(getDraftContent(controller).laps).toEqual(laps);
  });
});

describe('a file that differs from the route in a few points only', () => {
  it('replaces the route and the speed of the spiky sample run', async () => {
    const controller = await openDraft(buildProblemWorkout('gpsSpikes'));
    const cleanRun = createSeedContent(createCleanSeed('gpsSpikes', NOW_MS));

    await applyImport(controller, convertToTrack(cleanRun));

    expect(getFieldText(controller, 'distance')).toBe('8.1');
    expect(Number(getFieldText(controller, 'speed.max'))).toBeLessThan(16);
  });
});

describe('the switches of a patch', () => {
  const plainRun = { ...buildSampleRun(5, { levels: {} }), laps: [] };

  it.each([
    ['only the route of another day', buildSampleRun(6, { startMs: START_MS - DAY_MS }), ['route']],
    [
      'the missing sensors and laps of the same time',
      buildSampleRun(5, { levels: { heartRate: 150 } }),
      ['heartRate', 'laps'],
    ],
    [
      'the times and totals of a watch that went on',
      { ...buildSampleRun(8, { levels: {} }), laps: [] },
      ['route', 'times', 'distance', 'energy', 'elevation', 'steps'],
    ],
    [
      'no distance of a file that covers half',
      { ...buildSampleRun(2.5, { levels: {} }), laps: [] },
      ['route'],
    ],
    [
      'the times and totals of a watch that went on for the last 300 m',
      { ...buildSampleRun(5.3, { levels: {} }), laps: [] },
      ['route', 'times', 'distance', 'energy', 'elevation', 'steps'],
    ],
    [
      'only the route of a slower friend who measured 3% more',
      buildSampleRun(5, planRun(5.15, 330, 10)),
      ['route'],
    ],
    [
      'only the route of a faster friend who measured 3% more',
      buildSampleRun(5, planRun(5.15, 250, 10)),
      ['route'],
    ],
  ])('take %s', async (_name, fileContent, expectedKeys) => {
    const controller = await openDraft(plainRun, { capabilities: ANDROID_CAPABILITIES });

    expect(await applyImport(controller, convertToTrack(fileContent))).toEqual(expectedKeys);
  });

  it('keep the totals of a workout without a recording, beside a file of its first 4 km', async () => {
    const controller = await openDraft(buildContent({ totals: { distance: 10_000 } }));

    await applyImport(controller, convertToTrack(buildSampleRun(4)));

    expect(getView(controller).summary).toBe('10.00 km · 50:00 · 5:00 /km');
  });

  it('take the distance with the times of a file without a route', async () => {
    const typedRun = buildContent({ ...buildRange(-300, 1500), totals: { distance: 5000 } });
    const controller = await openDraft(typedRun);

    await applyImport(controller, convertToTrack({ ...buildSampleRun(9), route: [] }));

    expect(getView(controller).summary).toBe('9.00 km · 45:00 · 5:00 /km');
  });

  it('take nothing of the workout’s own export, whose route is longer than its distance', async () => {
    const controller = await openDraft(completeTask(setTotal(plainRun, 'distance', 4508)));

    expect(await applyImport(controller, convertToTrack(plainRun))).toEqual([]);
  });

  it.each([270, 330])(
    'keep a typed time and its splits beside a friend’s file at %d s/km',
    async (paceSec) => {
      const controller = await openDraft(buildSampleRun(5));
      answerOverrunPrompts(controller, 'fit');
      await enterTexts(controller, { duration: '24:30' });
      const expectedPaces = listSplitPaces(getDraftContent(controller));

      await applyImport(
        controller,
        convertToTrack(buildSampleRun(5, { ...planRun(5.05, paceSec, 10), seed: 2 })),
      );

      expect(listSplitPaces(getDraftContent(controller))).toEqual(expectedPaces);
    },
  );
});

describe('the switches of a new workout', () => {
  it('leave a picked time zone', async () => {
    const controller = openNewDraft();
    await controller.applyCommand({ type: 'timeZone', timeZone: 'Asia/Tokyo' });

    await applyImport(controller, convertToTrack(buildSampleRun(2), { timeZone: '+02:00' }));

    expect(getDraftContent(controller).timeZone).toBe('Asia/Tokyo');
  });

  it('leave a typed cadence where the file’s steps would replace it', async () => {
    const controller = openNewDraft();
    await enterTexts(controller, { 'cadence.avg': '180' });

    await applyImport(controller, convertToTrack(buildSampleRun(2)));

    expect(getFieldText(controller, 'cadence.avg')).toBe('180');
  });

  it('fill a field that was typed and cleared again', async () => {
    const controller = openNewDraft();
    await enterTexts(controller, { energy: '5' });
    await enterTexts(controller, { energy: '' });

    await applyImport(controller, convertToTrack(buildSampleRun(2)));

    expect(getFieldText(controller, 'energy')).toBe('136');
  });

  it('omit the climb of a flat route where 0 would need a sample', async () => {
    const controller = openNewDraft({ capabilities: ANDROID_CAPABILITIES });
    const flatRun = buildContent({ totals: { distance: 2000, elevation: 0 } });

    expect(await applyImport(controller, convertToTrack(flatRun))).toEqual(['times', 'distance']);
  });
});

describe('a new workout with Start and end switched off', () => {
  it('has the file’s duration at its own start', async () => {
    const controller = openNewDraft();
    await controller.pickStart(START_MS - DAY_MS);

    await applyImport(controller, convertToTrack(buildSampleRun(10.4)), { times: false });

    expect(getDraftContent(controller)).toMatchObject(buildRange(-86_400, 3120 - 86_400));
  });
});

describe.each(['segment', 'marker', 'autoPause'])('a run without laps that has a %s', (kind) => {
  const annotation = createLap({ ...buildRange(60, kind === 'marker' ? 60 : 90), kind });
  const run = { ...buildSampleRun(4), laps: [annotation] };

  it('takes the laps of its file by default', async () => {
    const controller = await openDraft(run);

    await applyImport(controller, convertToTrack(buildSampleRun(4)));

    expect(getDraftContent(controller).laps.map((lap) => lap.kind)).toEqual(['lap', kind, 'lap']);
  });

  it('keeps it when it is imported as a new workout', async () => {
    const controller = await openNewDraft();

    await applyImport(controller, convertToTrack(run));

    expect(getDraftContent(controller).laps).toEqual([annotation]);
  });
});
