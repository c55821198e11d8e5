import type {
  NativeHealthKit,
  SampleColumns,
  SampleGroup,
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

function addSamples(
  healthKit: FakeHealthKit,
  group: SampleGroup,
  { startsMs, endsMs, values, fieldIndexes, distinctFields }: SampleColumns,
): void {
  const { workoutId, identifier, relation } = group;
  const isEffort = isEffortType(identifier);
  assertArgument(relation === (isEffort ? 'effort' : 'associated'), `relation is ${relation}`);
  assertArgument(!isEffort || (values.length === 1 && values[0] <= 10), `Effort is ${values}`);
  assertArgument(
    fieldIndexes.every((index) => index in distinctFields),
    'A field index is out of range',
  );
  const unitSize = getUnitSize(group);
  const entries = values.map((value, index) => ({
    startMs: startsMs[index],
    endMs: endsMs[index],
    value: value * unitSize,
  }));
  validateSamples(entries, healthKit.getWorkout(workoutId));
  healthKit.assertSharing(identifier);
  const sharedFields = { identifier, workoutId, source: APP_SOURCE };
  entries.forEach((entry, index) => {
    const fields = distinctFields[fieldIndexes[index]];
    healthKit.samples.add({ uuid: createUuid(), entries: [entry], ...fields, ...sharedFields });
  });
}

function serializeFields({ wasUserEntered, device, enumMetadata }: SampleObject): string {
  return JSON.stringify({ wasUserEntered, device, enumMetadata });
}

function getSamples(healthKit: FakeHealthKit, group: SampleGroup) {
  const workout = healthKit.getWorkout(group.workoutId);
  const unitSize = getUnitSize(group);
  const isEffort = group.relation === 'effort';
  const isLinked = ({ workoutId, identifier }: SampleObject) =>
    workoutId === workout.uuid && isEffortType(identifier) === isEffort;
  const isOverlapping = ({ entries }: SampleObject) =>
    entries.some(({ startMs, endMs }) => endMs >= workout.startMs && startMs < workout.endMs);
  const predicates: Record<SampleGroup['relation'], (sample: SampleObject) => unknown> = {
    associated: isLinked,
    effort: isLinked,
    sameSourceAndTime: (sample) => sample.source === workout.source && isOverlapping(sample),
    sameDeviceAndTime: (sample) =>
      workout.watchProductType &&
      sample.watchProductType === workout.watchProductType &&
      isOverlapping(sample),
  };
  const samples = healthKit
    .queryObjects(healthKit.samples, group.identifier)
    .filter(predicates[group.relation]);
  const fieldTexts = [...new Set(samples.map(serializeFields))];
  const entries = samples
    .flatMap((sample) => {
      const fieldIndex = fieldTexts.indexOf(serializeFields(sample));
      return sample.entries.map((entry) => ({ ...entry, fieldIndex }));
    })
    .sort((first, second) => first.startMs - second.startMs);
  return {
    startsMs: entries.map((entry) => entry.startMs),
    endsMs: entries.map((entry) => entry.endMs),
    values: entries.map((entry) => entry.value / unitSize),
    fieldIndexes: entries.map((entry) => entry.fieldIndex),
    distinctFields: fieldTexts.map((text) => JSON.parse(text)),
    uuids: isEffort ? samples.map((sample) => sample.uuid) : [],
  };
}

function getWorkoutDetails(healthKit: FakeHealthKit, workoutId: string) {
  const { uuid, activityClimbsM = [] } = healthKit.getWorkout(workoutId);
  const identifiers = [...healthKit.samples]
    .filter((sample) => sample.workoutId === uuid && !isEffortType(sample.identifier))
    .map((sample) => sample.identifier);
  return { recordedIdentifiers: [...new Set(identifiers)], activityClimbsM };
}

/** Returns a fake of the local Swift module. */
export function createFakeExtras(healthKit: FakeHealthKit): NativeHealthKit['extras'] {
  return {
    saveWorkout: (input) => healthKit.runCall('saveWorkout', () => saveWorkout(healthKit, input)),
    addSamples: (group, columns) =>
      healthKit.runCall('addSamples', () => addSamples(healthKit, group, columns)),
    getSamples: (group) => healthKit.runCall('getSamples', () => getSamples(healthKit, group)),
    getWorkoutDetails: (workoutId) =>
      healthKit.runCall('getWorkoutDetails', () => getWorkoutDetails(healthKit, workoutId)),
  };
}
