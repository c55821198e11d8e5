import type {
  NativeHealthKit,
  QuantityType,
  SampleColumns,
  SampleScope,
  WorkoutInput,
} from '@/healthStore/healthKit/nativeTypes';
import { APP_SOURCE, createUuid, type FakeHealthKit, type SampleObject } from './FakeHealthKit';
import { assertArgument } from './nativeErrors';
import { getUnitSize, isEffortType, WORKOUT_IDENTIFIER } from './typeCatalog';
import { validateSamples, validateWorkout } from './validation';

function saveWorkout(healthKit: FakeHealthKit, input: WorkoutInput): string {
  validateWorkout(input);
  healthKit.assertSharing(WORKOUT_IDENTIFIER);
  const uuid = createUuid();
  healthKit.workouts.add({ ...input, uuid, identifier: WORKOUT_IDENTIFIER, source: APP_SOURCE });
  return uuid;
}

function saveSamples(
  healthKit: FakeHealthKit,
  workoutId: string,
  type: QuantityType,
  { startsMs, endsMs, values, wasUserEntered }: SampleColumns,
): void {
  const { identifier } = type;
  const unitSize = getUnitSize(type);
  const entries = values.map((value, index) => ({
    startMs: startsMs[index],
    endMs: endsMs[index],
    value: value * unitSize,
  }));
  validateSamples(entries, healthKit.getWorkout(workoutId));
  healthKit.assertSharing(identifier);
  const sharedFields = { identifier, workoutId, wasUserEntered, source: APP_SOURCE };
  for (const entry of entries) {
    healthKit.samples.add({ ...sharedFields, uuid: createUuid(), entries: [entry] });
  }
}

function getSamples(
  healthKit: FakeHealthKit,
  workoutId: string,
  type: QuantityType,
  scope: SampleScope,
): SampleColumns {
  const workout = healthKit.getWorkout(workoutId);
  const unitSize = getUnitSize(type);
  const isAssociated = (sample: SampleObject) =>
    sample.workoutId === workoutId && !isEffortType(sample.identifier);
  const hasSameSourceAndTime = ({ source, entries }: SampleObject) =>
    source === workout.source &&
    entries.some(({ startMs, endMs }) => endMs >= workout.startMs && startMs < workout.endMs);
  const samples = healthKit
    .queryObjects(healthKit.samples, type.identifier)
    .filter(scope === 'associated' ? isAssociated : hasSameSourceAndTime);
  const entries = samples
    .flatMap((sample) => sample.entries)
    .sort((first, second) => first.startMs - second.startMs);
  return {
    startsMs: entries.map((entry) => entry.startMs),
    endsMs: entries.map((entry) => entry.endMs),
    values: entries.map((entry) => entry.value / unitSize),
    wasUserEntered: samples.every((sample) => sample.wasUserEntered),
  };
}

function getRecordedIdentifiers(healthKit: FakeHealthKit, workoutId: string): string[] {
  const { uuid } = healthKit.getWorkout(workoutId);
  const identifiers = [...healthKit.samples]
    .filter((sample) => sample.workoutId === uuid && !isEffortType(sample.identifier))
    .map((sample) => sample.identifier);
  return [...new Set(identifiers)];
}

/** Returns a fake of the local Swift module. */
export function createFakeExtras(healthKit: FakeHealthKit): NativeHealthKit['extras'] {
  return {
    saveWorkout: (input) => healthKit.runCall('saveWorkout', () => saveWorkout(healthKit, input)),

    addSamples: (workoutId, type, columns) =>
      healthKit.runCall('addSamples', () => {
        assertArgument(!isEffortType(type.identifier), 'An effort sample must be related');
        saveSamples(healthKit, workoutId, type, columns);
      }),

    getSamples: (workoutId, type, scope) =>
      healthKit.runCall('getSamples', () => getSamples(healthKit, workoutId, type, scope)),

    getRecordedIdentifiers: (workoutId) =>
      healthKit.runCall('getRecordedIdentifiers', () =>
        getRecordedIdentifiers(healthKit, workoutId),
      ),

    addEffortSample: (workoutId, type, score) =>
      healthKit.runCall('addEffortSample', () => {
        assertArgument(isEffortType(type.identifier) && score <= 10, `Invalid effort ${score}`);
        const { startMs, endMs } = healthKit.getWorkout(workoutId);
        const columns = { startsMs: [startMs], endsMs: [endMs], values: [score] };
        saveSamples(healthKit, workoutId, type, { ...columns, wasUserEntered: false });
      }),

    getEffortSamples: (workoutId, type) =>
      healthKit.runCall('getEffortSamples', () => {
        const workout = healthKit.getWorkout(workoutId);
        return healthKit
          .queryObjects(healthKit.samples, type.identifier)
          .filter((sample) => sample.workoutId === workout.uuid)
          .map(({ uuid, entries }) => ({ uuid, score: entries[0].value / getUnitSize(type) }));
      }),
  };
}
