import { buildSample } from '@test/builders/workouts';
import { createTestStore } from '@test/nativeFakes/healthKit/testStore';
import {
  addWatchSample,
  addWatchWorkout,
  buildEvent,
  type WorkoutOverrides,
} from '@test/nativeFakes/healthKit/watchData';

describe('effort of a HealthKit workout', () => {
  it.each([
    [{ WorkoutEffortScore: 8, EstimatedWorkoutEffortScore: 5 }, 8],
    [{ EstimatedWorkoutEffortScore: 5.4 }, 5],
    [{ WorkoutEffortScore: 0 }, null],
  ])('reads %j as %p', async (scoresByType, expectedScore) => {
    const { healthKit, readRecord } = createTestStore();
    const workoutId = addWatchWorkout(healthKit);
    for (const [typeName, score] of Object.entries(scoresByType)) {
      addWatchSample(healthKit, typeName, [buildSample(0, 3000, score)], { workoutId });
    }

    expect((await readRecord(workoutId)).content.effortScore).toBe(expectedScore);
  });

  it('is unreadable after an update to iOS 18, until access to it is requested', async () => {
    const { healthKit, readRecord } = createTestStore();
    healthKit.permissions.set('HKQuantityTypeIdentifierWorkoutEffortScore', null);

    const { unreadableParts } = await readRecord(addWatchWorkout(healthKit));

    expect(unreadableParts).toEqual({ effortScore: 'accessDenied' });
  });
});

describe('uncopyable labels of a HealthKit workout', () => {
  const lapEvent = buildEvent('lap', 0, 30);

  it.each<[string, WorkoutOverrides]>([
    ['multisport segments', { activityType: 82, segmentActivityTypes: [46, 13, 37] }],
    ['intervals', { segmentActivityTypes: [37, 37] }],
    ['segments', { events: [buildEvent('segment', 0, 300), buildEvent('segment', 300, 600)] }],
    ['markers', { events: [buildEvent('marker', 60)] }],
    ['auto-pause markers', { events: [buildEvent('motionPaused', 60)] }],
    ['stroke styles', { events: [{ ...lapEvent, metadata: { HKSwimmingStrokeStyle: 2 } }] }],
    ['lap details', { events: [{ ...lapEvent, metadata: { lapNumber: 1 } }] }],
    ['total descent', { quantities: { HKElevationDescended: { unit: 'm', value: 80 } } }],
    ['extra details from the source app', { strings: { shoe: 'Trail 3' } }],
  ])('names %s', async (label, overrides) => {
    const { healthKit, readRecord } = createTestStore();

    const { uncopyableLabels } = await readRecord(addWatchWorkout(healthKit, overrides));

    expect(uncopyableLabels).toEqual([label]);
  });

  it.each([
    ['DistanceCycling', 'distance readings'],
    ['WaterTemperature', 'other sensor readings'],
  ])('names %s samples of a run as %s', async (typeName, label) => {
    const { healthKit, readRecord } = createTestStore();
    const workoutId = addWatchWorkout(healthKit);
    addWatchSample(healthKit, typeName, [buildSample(0, 60, 20)], { workoutId });

    expect((await readRecord(workoutId)).uncopyableLabels).toEqual([label]);
  });

  it('names nothing that is copied or that only identifies the original', async () => {
    const { healthKit, readRecord } = createTestStore();
    const workoutId = addWatchWorkout(healthKit, {
      events: [lapEvent],
      strings: { HKTimeZone: 'Asia/Tokyo', HKMetadataKeySyncIdentifier: 'run-1' },
      booleans: { HKIndoorWorkout: false },
      quantities: { HKWeatherTemperature: { unit: 'degC', value: 12 } },
    });
    addWatchSample(healthKit, 'HeartRate', [buildSample(0, 0, 140)], { workoutId });

    expect((await readRecord(workoutId)).uncopyableLabels).toEqual([]);
  });
});
