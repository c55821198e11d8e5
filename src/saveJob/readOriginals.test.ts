import {
  buildSaveServices,
  buildShortRun,
  listDistances,
  readAllRecords,
  replaceAllWorkouts,
  setUpReplace,
} from '@test/builders/saveJobs';
import { buildSample, buildSeries, GARMIN_SOURCE } from '@test/builders/workouts';
import { createHealthKitHarness } from '@test/nativeFakes/healthKit/harness';
import { saveContent } from '@test/nativeFakes/saveContent';

describe('the second read of an original', () => {
  it.each([
    ['gained a series', 'power', [250], 'power count: expected 0, actual 1'],
    ['lost a sample', 'heartRate', [140], 'heartRate count: expected 2, actual 1'],
    ['another value', 'heartRate', [140, 151], 'heartRate'],
  ] as const)('stops the job when it has %s', async (_change, kind, values, difference) => {
    const { store, runner, request } = await setUpReplace(GARMIN_SOURCE);
    const samples = values.map((value, index) => buildSample(index * 300, index * 300, value));
    await store.writeSamples('workout-1', buildSeries(kind, samples));

    expect(await runner.runJob(request)).toMatchObject({
      errorDetails: `originalChanged at preparing; ${difference}`,
    });
    expect(await listDistances(store)).toEqual([1000]);
  });

  it('stops the job when it is gone', async () => {
    const { store, runner, request } = await setUpReplace();
    store.deleteExternally('workout-1');

    expect(await runner.runJob(request)).toMatchObject({ errorCode: 'originalMissing' });
  });

  it.each([
    ['accessDenied', 'accessDenied'],
    ['failed', 'originalUnreadable'],
  ] as const)('stops the job when reading its route ends in %s', async (storeCode, errorCode) => {
    const { store, runner, request } = await setUpReplace();
    store.injectFailure('getRoute', storeCode);

    expect(await runner.runJob(request)).toMatchObject({ errorCode, errorParts: ['route'] });
  });
});

describe('with Routes turned off in Apple Health', () => {
  async function setUpOwnRun(content = buildShortRun(1000)) {
    const harness = createHealthKitHarness();
    const services = buildSaveServices(harness.createStore());
    await replaceAllWorkouts(services, [content]);
    harness.setAccess('route', false);
    return { harness, services };
  }

  it.each([
    ['Replace', [{ ...buildShortRun(2000), route: [] }]],
    ['Delete', []],
  ])('%s stops for a run that this app saved with a route', async (_action, outputs) => {
    const { harness, services } = await setUpOwnRun();

    const result = await replaceAllWorkouts(services, outputs);

    harness.setAccess('route', true);
    expect(result).toMatchObject({ errorCode: 'accessDenied', errorParts: ['route'] });
    expect((await readAllRecords(services.healthStore))[0].content.route).toHaveLength(2);
  });

  it('Delete succeeds for a run that this app saved without a route', async () => {
    const { services } = await setUpOwnRun({ ...buildShortRun(1000), route: [] });

    expect(await replaceAllWorkouts(services, [])).toMatchObject({ state: 'done' });
  });

  it('Delete stops for a run whose parts the journal does not know', async () => {
    const harness = createHealthKitHarness();
    const services = buildSaveServices(harness.createStore());
    await saveContent(services.healthStore, buildShortRun(1000));
    harness.setAccess('route', false);

    expect(await replaceAllWorkouts(services, [])).toMatchObject({ errorParts: ['route'] });
  });
});
