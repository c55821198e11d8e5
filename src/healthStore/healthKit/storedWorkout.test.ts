import { buildSample } from '@test/builders/workouts';
import { createTestStore } from '@test/nativeFakes/healthKit/testStore';
import {
  addWatchSample,
  addWatchWorkout,
  buildEvent,
  type WorkoutOverrides,
} from '@test/nativeFakes/healthKit/watchData';
import { addWatchRun } from '@test/nativeFakes/healthKit/watchWorkouts';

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

  it.each([
    ['EstimatedWorkoutEffortScore', 5],
    ['WorkoutEffortScore', undefined],
  ])('reads a %s of 5 with the estimate %p', async (typeName, expectedEstimate) => {
    const { healthKit, readRecord } = createTestStore();
    const workoutId = addWatchWorkout(healthKit);
    addWatchSample(healthKit, typeName, [buildSample(0, 3000, 5)], { workoutId });

    expect((await readRecord(workoutId)).content.estimatedEffortScore).toBe(expectedEstimate);
  });
});

describe('a type that an update added', () => {
  it('is requested before another app’s workout is read', async () => {
    const { healthKit, readRecord } = createTestStore();
    healthKit.permissions.set('HKQuantityTypeIdentifierBasalEnergyBurned', null);

    const { content } = await readRecord(addWatchRun(healthKit));

    expect(content.totals.restingEnergy).toBe(60);
  });
});

describe('uncopyable parts of a HealthKit workout', () => {
  it.each<[string, WorkoutOverrides, string[]]>([
    ['multisport legs', { activityType: 82, segmentActivityTypes: [46, 13] }, ['multisportLegs']],
    ['intervals', { segmentActivityTypes: [37, 37] }, []],
    ['an auto-pause marker', { events: [buildEvent('motionPaused', 60)] }, []],
    ['a custom field', { strings: { shoe: 'Trail 3' } }, ['sourceDetails']],
    ['a custom id', { strings: { activityId: '81' } }, []],
    ['a sync identifier', { strings: { HKMetadataKeySyncIdentifier: 'run-1' } }, []],
    ['a private field', { booleans: { _HKPrivateWorkoutWasInDaytime: true } }, []],
  ])('with %s are as listed', async (_title, overrides, expectedParts) => {
    const { healthKit, readRecord } = createTestStore();

    const { uncopyableParts } = await readRecord(addWatchWorkout(healthKit, overrides));

    expect(uncopyableParts).toEqual(expectedParts);
  });

  it.each([
    ['RespiratoryRate', ['otherSamples']],
    ['AppleExerciseTime', []],
  ])('with %s samples are %j', async (typeName, expectedParts) => {
    const { healthKit, readRecord } = createTestStore();
    const workoutId = addWatchWorkout(healthKit);
    addWatchSample(healthKit, typeName, [buildSample(0, 60, 20)], { workoutId });

    expect((await readRecord(workoutId)).uncopyableParts).toEqual(expectedParts);
  });
});
