import type { ActivityType } from '@/workout/model/activity';
import type { WorkoutContent } from '@/workout/model/workout';
import { buildContent } from '@test/builders/workouts';
import { createTestStore } from '@test/nativeFakes/healthKit/testStore';
import { addWatchWorkout, type WorkoutOverrides } from '@test/nativeFakes/healthKit/watchData';
import { saveContent } from '@test/nativeFakes/saveContent';

const ARCHERY = 2;
const RUNNING = 37;
const SWIMMING = 46;
const WALKING = 52;
const WHEELCHAIR_RUN_PACE = 71;

const INDOOR_WALK = { activityType: WALKING, booleans: { HKIndoorWorkout: true } };
const POOL_SWIM = {
  activityType: SWIMMING,
  numbers: { HKSwimmingLocationType: 1 },
  quantities: { HKLapLength: { unit: 'm', value: 25 } },
};

/** Resolves the native workout that a patch with `changes` writes. */
async function copyWatchWorkout(original: WorkoutOverrides, changes?: Partial<WorkoutContent>) {
  const { healthKit, readRecord, store } = createTestStore();
  const { content } = await readRecord(addWatchWorkout(healthKit, original));
  return healthKit.getWorkout((await saveContent(store, { ...content, ...changes })).id);
}

describe('reading a HealthKit workout', () => {
  it.each<[WorkoutOverrides, ActivityType]>([
    [{ activityType: RUNNING }, 'running'],
    [{ activityType: RUNNING, booleans: { HKIndoorWorkout: true } }, 'treadmillRunning'],
    [INDOOR_WALK, 'walking'],
    [{ activityType: SWIMMING }, 'poolSwimming'],
    [{ activityType: SWIMMING, numbers: { HKSwimmingLocationType: 2 } }, 'openWaterSwimming'],
    [{ activityType: WHEELCHAIR_RUN_PACE }, 'wheelchair'],
    [{ activityType: ARCHERY }, 'other'],
  ])('reads %j as %s', async (overrides, expectedType) => {
    const { healthKit, readRecord } = createTestStore();

    const { summary } = await readRecord(addWatchWorkout(healthKit, overrides));

    expect(summary.activityType).toBe(expectedType);
  });
});

describe('writing a HealthKit workout', () => {
  it.each([
    ['+09:00', 'GMT+0900'],
    ['-03:30', 'GMT-0330'],
    ['Asia/Tokyo', 'Asia/Tokyo'],
  ])('stores the zone %s as %s, and reads it back', async (timeZone, zoneName) => {
    const { healthKit, writeContent, readRecord } = createTestStore();

    const id = await writeContent(buildContent({ timeZone }));

    expect(healthKit.getWorkout(id).metadata.strings.HKTimeZone).toBe(zoneName);
    expect((await readRecord(id)).content.timeZone).toBe(timeZone);
  });
});

describe('copying a HealthKit workout', () => {
  it('keeps the weather and the average METs', async () => {
    const metadata = {
      numbers: { HKWeatherCondition: 12 },
      quantities: {
        HKWeatherTemperature: { unit: 'degC', value: -2.5 },
        HKWeatherHumidity: { unit: '%', value: 0.8 },
        HKMetadataKeyBarometricPressure: { unit: 'atm', value: 0.98 },
        HKAverageMETs: { unit: 'kcal/hr·kg', value: 9.7 },
      },
    };

    expect(await copyWatchWorkout(metadata)).toMatchObject({ metadata });
  });

  it('keeps the indoor flag of a walk', async () => {
    const { metadata } = await copyWatchWorkout(INDOOR_WALK);

    expect(metadata.booleans).toEqual({ HKIndoorWorkout: true });
  });

  it('keeps the pool length', async () => {
    const { metadata } = await copyWatchWorkout(POOL_SWIM);

    expect(metadata.quantities).toEqual({ HKLapLength: { unit: 'm', value: 25 } });
  });

  it('keeps the location of a swim unknown', async () => {
    const { metadata } = await copyWatchWorkout({ activityType: SWIMMING });

    expect(metadata.numbers).toEqual({ HKSwimmingLocationType: 0 });
  });

  it('keeps every property of the device', async () => {
    const device = { name: 'Apple Watch', model: 'Watch', hardwareVersion: 'Watch7,5' };

    expect((await copyWatchWorkout({ device })).device).toEqual(device);
  });

  it.each([ARCHERY, WHEELCHAIR_RUN_PACE])('keeps the unlisted type %i', async (activityType) => {
    expect(await copyWatchWorkout({ activityType })).toMatchObject({ activityType });
  });

  it('copies no identifier of the original', async () => {
    const strings = { HKMetadataKeySyncIdentifier: 'run-1', HKExternalUUID: 'run-1' };

    const { metadata } = await copyWatchWorkout({ strings });

    expect(metadata.strings).toEqual({ HKExternalUUID: expect.not.stringContaining('run-1') });
  });

  it('replaces an unlisted type with the edited activity', async () => {
    const copy = await copyWatchWorkout({ activityType: ARCHERY }, { activityType: 'walking' });

    expect(copy.activityType).toBe(WALKING);
  });

  it('clears the indoor flag when the activity becomes an outdoor run', async () => {
    const { metadata } = await copyWatchWorkout(INDOOR_WALK, { activityType: 'running' });

    expect(metadata.booleans).toEqual({ HKIndoorWorkout: false });
  });

  it('drops the pool length when the activity becomes an open water swim', async () => {
    const { metadata } = await copyWatchWorkout(POOL_SWIM, { activityType: 'openWaterSwimming' });

    expect(metadata.quantities).toEqual({});
  });
});
