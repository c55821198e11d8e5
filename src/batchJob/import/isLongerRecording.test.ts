import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { buildRunGpx, buildRunPoints, importFiles, reviewFiles } from '@test/builders/archives';
import { buildBatchDevice, launchBatchServices, runOnAllWorkouts } from '@test/builders/batches';
import { buildFit, buildFitSession } from '@test/builders/fitFiles';
import { buildShortRun, readAllRecords, replaceAllWorkouts } from '@test/builders/saveJobs';
import { buildRange, buildRecordedRun, GARMIN_SOURCE } from '@test/builders/workouts';
import { STORE_HARNESSES } from '@test/nativeFakes/storeHarnesses';
import { isLongerRecording } from './isLongerRecording';

const RUN = { 'run.gpx': buildRunGpx(0, { heartRate: 150 }) };

/** Returns the file of `RUN`, cut off in the point after `durationSec`. */
function truncateRun(durationSec: number) {
  const pieces = RUN['run.gpx'].split('<trkpt').slice(0, durationSec / 10 + 2);
  return { 'damaged.gpx': `${pieces.join('<trkpt')}<trkpt` };
}

function launchApp(contents = [], store = new InMemoryHealthStore()) {
  for (const content of contents) store.seedWorkout(content, { source: GARMIN_SOURCE });
  return launchBatchServices(buildBatchDevice(store));
}

async function recoverRun(durationSec: number, store?) {
  const app = launchApp([], store);
  await importFiles(app, truncateRun(durationSec), 'unreadable');
  return app;
}

describe('isLongerRecording', () => {
  const buildRecording = (elapsedSec: number, durationSec: number, distanceM: number | null) => ({
    ...buildRange(0, elapsedSec),
    durationSec,
    distanceM,
  });

  it.each([
    ['twice the time and distance', buildRecording(3600, 3600, 10_000), true],
    ['twice the time, and no distance', buildRecording(3600, 3600, null), true],
    ['a timer that was left running', buildRecording(3600, 3600, 5100), false],
    ['a pause', buildRecording(3600, 1800, null), false],
    ['5% more', buildRecording(1890, 1890, 5250), false],
  ])('compares 30 minutes and 5 km with %s', (_difference, recording, expected) => {
    expect(isLongerRecording(recording, buildRecording(1800, 1800, 5000))).toBe(expected);
  });
});

describe('the intact file of a recovered workout', () => {
  it.each([200, 530, 590])('can complete its first %i of 600 seconds', async (durationSec) => {
    const { entries } = await reviewFiles(await recoverRun(durationSec), RUN);

    expect(entries).toMatchObject([
      { group: 'completable', match: { missingParts: ['duration'] } },
    ]);
  });

  it.each(STORE_HARNESSES)('gives it the whole recording in %s', async (_name, createHarness) => {
    const app = await recoverRun(200, createHarness().createStore());

    await importFiles(app, RUN, 'completable');

    expect((await readAllRecords(app.healthStore)).map(({ content }) => content)).toMatchObject([
      {
        ...buildRange(0, 600),
        route: { length: 61 },
        series: { heartRate: { samples: { length: 61 } } },
        totals: { distance: expect.closeTo(1800, -1) },
      },
    ]);
  });

  it('can complete a workout with the whole time and a part of the route', async () => {
    const app = launchApp();
    const session = buildFitSession({ distanceM: 1800, elapsedSec: 600, timerSec: 600 });
    await importFiles(app, { 'part.fit': buildFit(buildRunPoints(0, {}, 4), [session]) });

    const { entries } = await reviewFiles(app, {
      'run.fit': buildFit(buildRunPoints(), [session]),
    });

    expect(entries[0].match).toMatchObject({
      summary: { durationSec: 600 },
      missingParts: ['duration'],
    });
  });

  it.each(STORE_HARNESSES)(
    'replaces its climb with a stated climb of 0 in %s',
    async (_name, createHarness) => {
      const app = launchApp([], createHarness().createStore());
      const points = buildRunPoints().map((point, index) => ({ ...point, altM: 400 + 2 * index }));
      await importFiles(app, { 'part.fit': buildFit(points.slice(0, 20)) });
      const session = buildFitSession({ ascentM: 0 });

      await importFiles(app, { 'run.fit': buildFit(points, [session]) }, 'completable');

      const [{ content }] = await readAllRecords(app.healthStore);
      expect(content).toMatchObject(buildRange(0, 600));
      expect(content.totals.elevation ?? 0).toBe(0);
    },
  );

  it('is already there once it has completed the workout', async () => {
    const app = await recoverRun(200);
    await importFiles(app, RUN, 'completable');

    expect((await reviewFiles(app, RUN)).groups).toEqual(['present']);
  });

  it('is longer than the workout after that was moved', async () => {
    const app = await recoverRun(500);
    await runOnAllWorkouts(app, { kind: 'edit', edit: { offsetMs: -86_400_000 } });

    expect((await reviewFiles(app, RUN)).groups).toEqual(['longer']);
  });
});

describe('the GPX file of an imported workout that ends in a pause', () => {
  it('is already there', async () => {
    const app = launchApp();
    const session = buildFitSession({ distanceM: 1800, elapsedSec: 2000, timerSec: 600 });
    await importFiles(app, { 'run.fit': buildFit(buildRunPoints(), [session]) });

    expect((await reviewFiles(app, { 'run.gpx': buildRunGpx() })).groups).toEqual(['present']);
  });
});

describe('a file that is longer than the stored workout', () => {
  it('is already there if the athlete trimmed the workout', async () => {
    const app = launchApp([buildShortRun(1750, 20, 610)]);
    await replaceAllWorkouts(app.saveServices, [
      buildRecordedRun({ ...buildRange(20, 200), totals: { distance: 540 } }),
    ]);

    expect((await reviewFiles(app, RUN)).groups).toEqual(['present']);
  });

  it('replaces the energy of the part with its own', async () => {
    const totals = { distance: 600, energy: 40 };
    const app = launchApp([buildRecordedRun({ ...buildRange(0, 200), totals })]);
    const fit = buildFit(buildRunPoints(), [buildFitSession({ energyKcal: 120 })]);

    await importFiles(app, { 'run.fit': fit }, 'completable');

    const summaries = await app.healthStore.listWorkouts({});
    expect(summaries.find(({ durationSec }) => durationSec === 600)?.energyKcal).toBeCloseTo(120);
  });

  it.each([
    ['it is damaged', [buildShortRun(600, 0, 200)], truncateRun(500)],
    ['the store has two parts', [buildShortRun(600, 0, 200), buildShortRun(450, 250, 400)], RUN],
  ])('is listed as longer if %s', async (_cause, contents, files) => {
    expect((await reviewFiles(launchApp(contents), files)).groups).toEqual(['longer']);
  });

  it('does not replace a recording whose start it lacks', async () => {
    const { entries } = await reviewFiles(launchApp([buildShortRun(1200, -100, 300)]), RUN);

    expect(entries[0].match?.missingParts).not.toContain('duration');
  });
});

describe('a damaged file beside an intact one of a third of the effort', () => {
  it('is listed as longer', async () => {
    const files = { 'short.gpx': buildRunGpx(0, {}, 3), ...truncateRun(500) };

    expect((await reviewFiles(launchApp(), files)).groups).toEqual(['new', 'longer']);
  });
});
