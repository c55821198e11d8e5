import type { LocationForSaving } from '@kingstinct/react-native-healthkit';
import type { MetadataInput, WorkoutInput } from '@/healthStore/healthKit/nativeTypes';
import type { TimeRange } from '@/types/time';
import type { MetricSample } from '@/workout/model/metric';
import { assertArgument } from './nativeErrors';
import { parseUnit } from './typeCatalog';

// Where Apple documents no behavior for an input, these checks reject it.

const LAP_EVENT = 3;
const SEGMENT_EVENT = 7;

const STRING_KEYS = [
  'HKExternalUUID',
  'HKTimeZone',
  'HKWorkoutBrandName',
  'HKDeviceName',
  'HKDeviceManufacturerName',
  'HKDeviceSerialNumber',
];
const BOOLEAN_KEYS = ['HKIndoorWorkout', 'HKCoachedWorkout', 'HKGroupFitness', 'HKWasUserEntered'];
const ENUM_RANGES: Partial<Record<string, [min: number, max: number]>> = {
  HKActivityType: [1, 3000],
  HKSwimmingLocationType: [0, 2],
  HKSwimmingStrokeStyle: [0, 6],
  HKWaterSalinity: [1, 2],
  HKWeatherCondition: [0, 27],
};
const QUANTITY_BASE_UNITS: Partial<Record<string, string>> = {
  HKElevationAscended: 'm',
  HKElevationDescended: 'm',
  HKLapLength: 'm',
  HKIndoorBikeDistance: 'm',
  HKCrossTrainerDistance: 'm',
  HKFitnessMachineDuration: 's',
  HKAverageSpeed: 'm/s',
  HKMaximumSpeed: 'm/s',
  HKAlpineSlopeGrade: '%',
  HKWeatherTemperature: 'degC',
  HKWeatherHumidity: '%',
  HKMetadataKeyBarometricPressure: 'atm',
  HKAverageMETs: 'kcal/hr·kg',
};

function isInside(inner: TimeRange, outer: TimeRange): boolean {
  return (
    outer.startMs <= inner.startMs && inner.startMs <= inner.endMs && inner.endMs <= outer.endMs
  );
}

function isAmount(value: number): boolean {
  return Number.isFinite(value) && value >= 0;
}

/** Foundation accepts IANA names and "GMT+0900", but not "+09:00". */
function isZoneName(name: string): boolean {
  if (/^GMT[+-]\d{4}$/.test(name)) return true;
  try {
    return /^[A-Z]/.test(
      new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone,
    );
  } catch {
    return false;
  }
}

/** Rejects custom keys and the sync identifier too, which this app must never write. */
function validateMetadata({ strings, booleans, numbers, quantities }: MetadataInput): void {
  for (const [key, value] of Object.entries(strings)) {
    assertArgument(STRING_KEYS.includes(key), `${key} does not take a string`);
    assertArgument(key !== 'HKTimeZone' || isZoneName(value), `${value} is not a time zone name`);
  }
  for (const key of Object.keys(booleans)) {
    assertArgument(BOOLEAN_KEYS.includes(key), `${key} does not take a boolean`);
  }
  for (const [key, value] of Object.entries(numbers)) {
    if (key === 'HKSWOLFScore' && isAmount(value)) continue;
    const [min, max] = ENUM_RANGES[key] ?? [Infinity, Infinity];
    assertArgument(Number.isInteger(value) && value >= min && value <= max, `${key} is ${value}`);
  }
  for (const [key, { unit, value }] of Object.entries(quantities)) {
    const isCompatible = parseUnit(unit).baseUnit === QUANTITY_BASE_UNITS[key];
    assertArgument(isCompatible && Number.isFinite(value), `${key} is ${value} ${unit}`);
  }
}

function validateEvents(workout: WorkoutInput): void {
  let previousStartMs = -Infinity;
  let lapEndMs = -Infinity;
  for (const event of workout.events) {
    const { type, startMs, endMs } = event;
    const allowsDuration = type === LAP_EVENT || type === SEGMENT_EVENT;
    assertArgument(isInside(event, workout), 'An event is outside the workout');
    assertArgument(startMs >= previousStartMs, 'Events are not sorted');
    assertArgument(allowsDuration || startMs === endMs, `Event type ${type} has a duration`);
    assertArgument(type !== LAP_EVENT || startMs >= lapEndMs, 'Laps overlap');
    assertArgument(type !== SEGMENT_EVENT || endMs > startMs, 'A segment has no duration');
    validateMetadata(event.metadata);
    previousStartMs = startMs;
    if (type === LAP_EVENT) lapEndMs = endMs;
  }
}

export function validateWorkout(workout: WorkoutInput): void {
  const { activityType, startMs, endMs, energyKcal, distanceM, strokeCount, flightCount } = workout;
  const isActivityType = activityType === 3000 || (activityType >= 1 && activityType <= 84);
  assertArgument(isActivityType, `activityType is ${activityType}`);
  assertArgument(startMs < endMs, `startMs (${startMs}) is not before endMs (${endMs})`);
  for (const total of [energyKcal, distanceM, strokeCount, flightCount]) {
    assertArgument(total === undefined || isAmount(total), `A total is ${total}`);
  }
  const hasBothCounts = strokeCount !== undefined && flightCount !== undefined;
  assertArgument(!hasBothCounts, 'strokeCount would be ignored because flightCount is set');
  validateEvents(workout);
  validateMetadata(workout.metadata);
}

export function validateSamples(samples: readonly MetricSample[], workout: TimeRange): void {
  assertArgument(samples.length > 0, 'samples is empty');
  for (const sample of samples) {
    assertArgument(isInside(sample, workout), 'A sample is reversed or outside the workout');
    assertArgument(isAmount(sample.value), 'A sample value is negative or not finite');
  }
}

export function validateLocations(locations: readonly LocationForSaving[], workout: TimeRange) {
  assertArgument(locations.length > 0, 'locations is empty');
  let previousTimeMs = workout.startMs - 1;
  for (const { date, latitude, longitude, altitude, horizontalAccuracy } of locations) {
    const timeMs = date.getTime();
    assertArgument(timeMs > previousTimeMs, 'A location is too early or repeats a time');
    assertArgument(timeMs <= workout.endMs, 'A location is after the workout');
    assertArgument(Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180, 'Invalid coordinate');
    assertArgument(Number.isFinite(altitude), 'altitude is not finite');
    assertArgument(horizontalAccuracy >= 0, 'horizontalAccuracy marks the coordinate invalid');
    previousTimeMs = timeMs;
  }
}
