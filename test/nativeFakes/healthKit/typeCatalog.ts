import { assertArgument } from './nativeErrors';

// These tables restate Apple's documentation, independently of the adapter's.

export const WORKOUT_IDENTIFIER = 'HKWorkoutTypeIdentifier';
export const ROUTE_IDENTIFIER = 'HKWorkoutRouteTypeIdentifier';
export const QUANTITY_PREFIX = 'HKQuantityTypeIdentifier';

/** Each unit with the base unit of its dimension, and its size in that base unit. */
const UNITS: Partial<Record<string, [baseUnit: string, size: number]>> = {
  m: ['m', 1],
  cm: ['m', 0.01],
  yd: ['m', 0.9144],
  s: ['s', 1],
  ms: ['s', 0.001],
  count: ['count', 1],
  'count/min': ['count/min', 1],
  'count/s': ['count/min', 60],
  'm/s': ['m/s', 1],
  W: ['W', 1],
  kcal: ['kcal', 1],
  degC: ['degC', 1],
  '%': ['%', 1],
  atm: ['atm', 1],
  'kcal/hr·kg': ['kcal/hr·kg', 1],
  appleEffortScore: ['appleEffortScore', 1],
};

const QUANTITY_TYPES: Partial<Record<string, [baseUnit: string, minIosVersion: number]>> = {
  HeartRate: ['count/min', 8],
  ActiveEnergyBurned: ['kcal', 8],
  BasalEnergyBurned: ['kcal', 8],
  StepCount: ['count', 8],
  FlightsClimbed: ['count', 8],
  SwimmingStrokeCount: ['count', 10],
  PushCount: ['count', 10],
  CyclingCadence: ['count/min', 17],
  RunningPower: ['W', 16],
  CyclingPower: ['W', 17],
  RunningSpeed: ['m/s', 16],
  CyclingSpeed: ['m/s', 17],
  RowingSpeed: ['m/s', 18],
  PaddleSportsSpeed: ['m/s', 18],
  CrossCountrySkiingSpeed: ['m/s', 18],
  RunningStrideLength: ['m', 16],
  RunningVerticalOscillation: ['m', 16],
  RunningGroundContactTime: ['s', 16],
  DistanceWalkingRunning: ['m', 8],
  DistanceCycling: ['m', 8],
  DistanceSwimming: ['m', 10],
  DistanceWheelchair: ['m', 10],
  DistanceDownhillSnowSports: ['m', 11],
  DistanceRowing: ['m', 18],
  DistancePaddleSports: ['m', 18],
  DistanceCrossCountrySkiing: ['m', 18],
  DistanceSkatingSports: ['m', 18],
  WaterTemperature: ['degC', 16],
  UnderwaterDepth: ['m', 16],
  WorkoutEffortScore: ['appleEffortScore', 18],
  EstimatedWorkoutEffortScore: ['appleEffortScore', 18],
};

function findQuantityType(identifier: string) {
  return QUANTITY_TYPES[identifier.replace(QUANTITY_PREFIX, '')];
}

export function isTypeAvailable(identifier: string, iosMajorVersion: number): boolean {
  if (identifier === WORKOUT_IDENTIFIER || identifier === ROUTE_IDENTIFIER) return true;
  return (findQuantityType(identifier)?.[1] ?? Infinity) <= iosMajorVersion;
}

export function isEffortType(identifier: string): boolean {
  return identifier.endsWith('WorkoutEffortScore');
}

export function parseUnit(unit: string): { baseUnit: string; size: number } {
  const definition = UNITS[unit];
  assertArgument(definition, `Unable to parse unit ${unit}`);
  return { baseUnit: definition[0], size: definition[1] };
}

/** Returns the size of `unit` in the base unit of a quantity type. */
export function getUnitSize({ identifier, unit }: { identifier: string; unit: string }): number {
  const { baseUnit, size } = parseUnit(unit);
  const isCompatible = findQuantityType(identifier)?.[0] === baseUnit;
  assertArgument(isCompatible, `${identifier} is incompatible with unit ${unit}`);
  return size;
}
