import { ACTIVITY_TYPES } from '@/workout/model/activities';
import { SAMPLED_METRIC_KINDS } from '@/workout/model/metrics';
import { buildContent, buildSample, buildSeries } from '@test/builders/workouts';
import { createTestStore } from '@test/nativeFakes/healthKit/testStore';
import { createHealthKitCapabilities } from './capabilities';

const IOS_VERSIONS = [16, 17, 18];

describe('createHealthKitCapabilities', () => {
  it.each([
    ['running', 'power', ['samples', 'samples', 'samples']],
    ['running', 'cadence', ['steps', 'steps', 'steps']],
    ['running', 'elevation', ['attribute', 'attribute', 'attribute']],
    ['running', 'effortScore', [null, null, 'attribute']],
    ['walking', 'speed', [null, null, null]],
    ['cycling', 'cadence', [null, 'samples', 'samples']],
    ['cycling', 'power', [null, 'samples', 'samples']],
    ['rowing', 'distance', ['attribute', 'attribute', 'samples']],
    ['rowing', 'speed', [null, null, 'samples']],
    ['rowing', 'power', [null, null, null]],
    ['sailing', 'distance', ['attribute', 'attribute', 'attribute']],
  ] as const)('stores %s %s on iOS 16, 17 and 18 as %j', (activityType, kind, expected) => {
    const storages = IOS_VERSIONS.map((version) =>
      createHealthKitCapabilities(version).getMetricStorage(activityType, kind),
    );

    expect(storages).toEqual(expected);
  });

  it.each(IOS_VERSIONS)('offers only series that iOS %i reads back', async (iosMajorVersion) => {
    const { store, writeContent } = createTestStore({ iosMajorVersion });

    for (const activityType of ACTIVITY_TYPES) {
      const id = await writeContent(buildContent({ activityType }));
      for (const kind of SAMPLED_METRIC_KINDS) {
        if (store.capabilities.getMetricStorage(activityType, kind) !== 'samples') continue;
        const series = buildSeries(kind, [buildSample(0, 10, 0.087)]);
        await store.writeSamples(id, series);

        expect(await store.getSeries(id, kind)).toEqual(series);
      }
    }
  });
});
