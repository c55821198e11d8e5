import type { WorkoutContent } from '@/workout/model/workout';
import {
  buildContent,
  buildRecordedRun,
  buildSample,
  buildSeries,
  NOW_MS,
} from '@test/builders/workouts';
import {
  buildIsoRange,
  buildIsoTime,
  buildSessionRecord,
  seedRecords,
} from '@test/nativeFakes/healthConnect/foreignRecords';
import { createHealthConnectSetup } from '@test/nativeFakes/healthConnect/harness';
import { saveContent } from '@test/nativeFakes/saveContent';

/** Resolves the native records that `content` is stored as, the session first. */
async function writeRecords(content: WorkoutContent) {
  const { library, store } = createHealthConnectSetup();
  await saveContent(store, content);
  return library.database.getRecords();
}

/** Resolves the native records of a copy of the session that `records` starts with. */
async function copyRecords(records: object[], changes: Partial<WorkoutContent> = {}) {
  const { library, readRecord } = createHealthConnectSetup();
  const [id] = seedRecords(library, records);
  return writeRecords({ ...(await readRecord(id)).content, ...changes });
}

describe('copying another app’s session', () => {
  it('keeps the title and the notes', async () => {
    const texts = { title: 'Tempo run', notes: 'Windy 🌬️' };

    const [session] = await copyRecords([buildSessionRecord(texts)]);

    expect(session.fields).toMatchObject(texts);
  });

  it('keeps the device and the recording method', async () => {
    const device = { type: 1, manufacturer: 'Garmin', model: 'Fenix 8' };
    const metadata = { recordingMethod: 2, device };

    const [session] = await copyRecords([buildSessionRecord({ metadata })]);

    expect(session.metadata).toMatchObject(metadata);
  });

  it.each([
    ['paragliding', 47],
    ['weightlifting', 81],
  ])('keeps the unlisted exercise type %s', async (_name, exerciseType) => {
    const [session] = await copyRecords([buildSessionRecord({ exerciseType })]);

    expect(session.fields.exerciseType).toBe(exerciseType);
  });

  it('replaces an unlisted exercise type when the activity type was changed', async () => {
    const paragliding = buildSessionRecord({ exerciseType: 47 });

    const [session] = await copyRecords([paragliding], { activityType: 'hiking' });

    expect(session.fields.exerciseType).toBe(37);
  });

  const sets = [
    { ...buildIsoRange(0, 40), segmentType: 51, repetitions: 8 },
    { ...buildIsoRange(40, 160), segmentType: 44, repetitions: 0 },
    { ...buildIsoRange(160, 200), segmentType: 5, repetitions: 10 },
    { ...buildIsoRange(200, 300), segmentType: 39, repetitions: 0 },
  ];
  const strengthSession = buildSessionRecord({ exerciseType: 70, segments: sets });

  it.each([
    ['strengthTraining', ['51x8', '44x0', '5x10', '39x0']],
    ['functionalTraining', ['51x8', '44x0', '5x10', '39x0']],
    ['yoga', ['0x8', '44x0', '0x10', '39x0']],
  ] as const)('writes sets and rests for %s as %j', async (activityType, expected) => {
    const [{ fields }] = await copyRecords([strengthSession], { activityType });

    expect(fields.segments.map((set) => `${set.segmentType}x${set.repetitions}`)).toEqual(expected);
  });

  it('keeps the altitude accuracy of a route', async () => {
    const verticalAccuracy = { value: 3, unit: 'meters' };
    const route = [{ time: buildIsoTime(0), latitude: 47, longitude: 8, verticalAccuracy }];

    const [session] = await copyRecords([buildSessionRecord({ exerciseRoute: { route } })]);

    expect(session.route).toMatchObject([{ verticalAccuracy: { inMeters: 3 } }]);
  });

  it.each([
    [640, [640, 700]],
    [320, [320, 380]],
  ])('writes an active energy of %i kcal with its total calories', async (energy, expected) => {
    const buildCalories = (recordType: string, value: number) => ({
      recordType,
      ...buildIsoRange(0, 3000),
      energy: { value, unit: 'kilocalories' },
    });
    const calories = [
      buildCalories('ActiveCaloriesBurned', 640),
      buildCalories('TotalCaloriesBurned', 700),
    ];

    const [, ...records] = await copyRecords([buildSessionRecord(), ...calories], {
      totals: { energy },
    });

    expect(records.map(({ fields }) => fields.energy.inKilocalories)).toEqual(expected);
  });

  it.each(['ActiveCaloriesBurned', 'TotalCaloriesBurned'])(
    'writes energy that was read from %s as that type',
    async (recordType) => {
      const energy = { value: 700, unit: 'kilocalories' };

      const [, ...records] = await copyRecords([
        buildSessionRecord(),
        { recordType, ...buildIsoRange(0, 3000), energy },
      ]);

      expect(records).toMatchObject([{ recordType, fields: { energy: { inKilocalories: 700 } } }]);
    },
  );
});

describe('writing a workout', () => {
  it.each([
    ['running', 'StepsCadence'],
    ['cycling', 'CyclingPedalingCadence'],
  ] as const)('stores the cadence of %s as %s', async (activityType, recordType) => {
    const cadence = buildSeries('cadence', [buildSample(0, 0, 90)]);

    const [, record] = await writeRecords(buildContent({ activityType, series: { cadence } }));

    expect(record.recordType).toBe(recordType);
  });

  it('marks a typed total as a manual entry', async () => {
    const [, record] = await writeRecords(buildContent({ totals: { distance: 5000 } }));

    expect(record.metadata.recordingMethod).toBe(3);
  });

  it.each([
    ['a typed workout', buildContent({ totals: { distance: 5000 } }), 3, 2],
    ['a file without a device', buildRecordedRun(), 1, 0],
    [
      'a file from a watch',
      buildRecordedRun({ device: { name: null, model: 'Forerunner 965', manufacturer: 'Garmin' } }),
      1,
      1,
    ],
  ])(
    'gives %s its recording method and device type',
    async (_title, content, recordingMethod, type) => {
      const session = (await writeRecords(content)).find(
        ({ recordType }) => recordType === 'ExerciseSession',
      );

      expect(session?.metadata).toMatchObject({ recordingMethod, device: { type } });
    },
  );

  it('gives samples the zone offset of the workout', async () => {
    const [, record] = await writeRecords(
      buildContent({ timeZone: 'Asia/Tokyo', totals: { distance: 5000 } }),
    );

    expect(record.fields).toMatchObject({
      startZoneOffset: { id: '+09:00' },
      endZoneOffset: { id: '+09:00' },
    });
  });

  it('rejects a series that Health Connect has no record type for', async () => {
    const { store } = createHealthConnectSetup();
    const { id } = await saveContent(store, buildContent());
    const strideLength = buildSeries('strideLength', [buildSample(0, 0, 1.2)]);

    await expect(store.writeSamples(id, strideLength)).rejects.toMatchObject({ code: 'failed' });
  });

  it('rejects with routeTooLarge when the route exceeds the record size limit', async () => {
    const { library, store } = createHealthConnectSetup();
    library.database.routePointBytes = 10_000;

    await expect(saveContent(store, buildRecordedRun())).rejects.toMatchObject({
      code: 'routeTooLarge',
    });
  });

  it('does not take another error that mentions a size for a route too large', async () => {
    const { harness, store } = createHealthConnectSetup();
    const { id } = await saveContent(store, buildContent());
    harness.setCallInterceptor(() => Promise.reject(new Error('Index 3 out of bounds for size 3')));

    await expect(store.writeRoute(id, buildRecordedRun().route)).rejects.toMatchObject({
      code: 'failed',
    });
  });

  it.each(['ExerciseSession', 'HeartRate', 'ExerciseRoute'] as const)(
    'rejects with accessDenied without write access to %s',
    async (recordType) => {
      const { library, store } = createHealthConnectSetup();
      library.permissions.revokePermission('write', recordType);

      await expect(saveContent(store, buildRecordedRun())).rejects.toMatchObject({
        code: 'accessDenied',
      });
    },
  );
});

describe('writing a workout from before the readable history', () => {
  function createLimitedSetup(apiLevel: number) {
    const setup = createHealthConnectSetup(apiLevel);
    setup.library.permissions.revokePermission('read', 'ReadHealthDataHistory');
    setup.library.historyStartMs = NOW_MS;
    return setup;
  }

  it('succeeds on Android 14, where an app can read all of its own records', async () => {
    const { store, readRecord } = createLimitedSetup(34);

    const { id, written } = await saveContent(store, buildRecordedRun());

    expect((await readRecord(id)).content).toEqual(written);
  });

  it('is refused on Android 13 and leaves no hidden session', async () => {
    const { harness, store } = createLimitedSetup(33);

    await expect(saveContent(store, buildRecordedRun())).rejects.toMatchObject({
      code: 'accessDenied',
    });
    expect(harness.countNativeObjects()).toBe(0);
  });
});
