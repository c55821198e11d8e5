import { completeTask } from '@/utils/task';
import { setTotal } from '@/workout/edits/setTotal';
import { getAmountInRange } from '@/workout/series/curve';
import { createTotalCurve } from '@/workout/series/totalCurve';
import { planRun } from '@dev/sampleData/planTemplates';
import { addGpsSpikes } from '@dev/sampleData/recordingFaults';
import { createSeedContent, createWorkoutSeed } from '@dev/sampleData/workoutSeed';
import { analyzeContent } from '@test/builders/analysis';
import { ANDROID_CAPABILITIES } from '@test/builders/capabilities';
import {
  answerOverrunPrompts,
  applyImport,
  enterTexts,
  getDraftContent,
  getFieldText,
  openDraft,
  openNewDraft,
} from '@test/builders/drafts';
import { convertToTrack } from '@test/builders/sourceWorkouts';
import { buildRange, START_MS } from '@test/builders/workouts';

const DAY_MS = 86_400_000;

function buildRun(distanceKm: number, overrides = {}) {
  return createSeedContent(
    createWorkoutSeed({
      ...planRun(distanceKm, 300, 10),
      lapDistanceM: 2000,
      seed: 1,
      startMs: START_MS,
      ...overrides,
    }),
  );
}

function listSplitPaces(content) {
  return analyzeContent(content).splits.segments.map(({ pace }) => pace.value);
}

describe('a clean file of the same time, on a run with GPS spikes', () => {
  const cleanRun = buildRun(8);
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

describe('the switches of a patch', () => {
  const plainRun = { ...buildRun(5, { levels: {} }), laps: [] };

  it.each([
    ['only the route of another day', buildRun(6, { startMs: START_MS - DAY_MS }), ['route']],
    [
      'the missing sensors and laps of the same time',
      buildRun(5, { levels: { heartRate: 150 } }),
      ['heartRate', 'laps'],
    ],
    [
      'the times and distance of a watch that went on',
      { ...buildRun(8, { levels: {} }), laps: [] },
      ['route', 'times', 'distance', 'elevation'],
    ],
    [
      'no distance of a file that covers half',
      { ...buildRun(2.5, { levels: {} }), laps: [] },
      ['route'],
    ],
  ])('take %s', async (_name, fileContent, expectedKeys) => {
    const controller = await openDraft(plainRun, { capabilities: ANDROID_CAPABILITIES });

    expect(await applyImport(controller, convertToTrack(fileContent))).toEqual(expectedKeys);
  });

  it('take nothing of the workout’s own export, whose route is longer than its distance', async () => {
    const controller = await openDraft(completeTask(setTotal(plainRun, 'distance', 4508)));

    expect(await applyImport(controller, convertToTrack(plainRun))).toEqual([]);
  });

  it.each([270, 330])(
    'keep a typed time and its splits beside a friend’s file at %d s/km',
    async (paceSec) => {
      const controller = await openDraft(buildRun(5));
      answerOverrunPrompts(controller, 'fit');
      await enterTexts(controller, { duration: '24:30' });
      const expectedPaces = listSplitPaces(getDraftContent(controller));

      await applyImport(
        controller,
        convertToTrack(buildRun(5, { ...planRun(5.05, paceSec, 10), seed: 2 })),
      );

      expect(listSplitPaces(getDraftContent(controller))).toEqual(expectedPaces);
    },
  );
});

describe('a new workout with Start and end switched off', () => {
  it('has the file’s duration at its own start', async () => {
    const controller = openNewDraft();
    await controller.pickStart(START_MS - DAY_MS);

    await applyImport(controller, convertToTrack(buildRun(10.4)), { times: false });

    expect(getDraftContent(controller)).toMatchObject(buildRange(-86_400, 3120 - 86_400));
  });
});
