import { buildRange, buildSample } from '../../builders/workouts';
import type { FakeHealthKit } from './FakeHealthKit';
import {
  addWatchRoute,
  addWatchSample,
  addWatchWorkout,
  buildEvent,
  buildLocation,
} from './watchData';

// Each function adds a workout with the events, metadata and sample types that Apple Watch gives it.

const DEVICE = { name: 'Apple Watch', model: 'Watch', hardwareVersion: 'Watch7,5' };
const COMMON_VALUES = { HeartRate: 150, ActiveEnergyBurned: 12, BasalEnergyBurned: 1.5 };
const COMMON_QUANTITIES = {
  HKAverageMETs: { unit: 'kcal/hr·kg', value: 11 },
  HKWeatherTemperature: { unit: 'degC', value: 14 },
  HKWeatherHumidity: { unit: '%', value: 69 },
};

/** Adds one sample of each type for each minute. */
function addMinuteSamples(
  healthKit: FakeHealthKit,
  workoutId: string,
  startsSec: number[],
  valuesByType: Record<string, number>,
): void {
  for (const [typeName, value] of Object.entries(valuesByType)) {
    const entries = startsSec.map((startSec) => buildSample(startSec, startSec + 60, value));
    const enumMetadata = typeName === 'HeartRate' ? { HKHeartRateSensorLocation: 2 } : {};
    addWatchSample(healthKit, typeName, entries, { workoutId, device: DEVICE, enumMetadata });
  }
}

/** 40 active minutes in 50, with an automatic pause halfway, 480 kcal, 80 m up and 60 m down. */
function addOutdoorWorkout(
  healthKit: FakeHealthKit,
  activityType: number,
  distanceM: number,
  valuesByType: Record<string, number>,
): string {
  const workoutId = addWatchWorkout(healthKit, {
    activityType,
    distanceM,
    energyKcal: 480,
    device: DEVICE,
    strings: { HKTimeZone: 'Europe/Berlin' },
    booleans: { HKIndoorWorkout: false },
    quantities: {
      ...COMMON_QUANTITIES,
      HKElevationAscended: { unit: 'm', value: 80 },
      HKElevationDescended: { unit: 'm', value: 60 },
    },
    events: [
      buildEvent('segment', 0, 300),
      buildEvent('segment', 0, 483),
      buildEvent('segment', 300, 600),
      buildEvent('marker', 700),
      buildEvent('pause', 1200),
      buildEvent('motionPaused', 1200),
      buildEvent('resume', 1800),
      buildEvent('motionResumed', 1800),
    ],
  });
  const startsSec = Array.from({ length: 40 }, (_, index) => index * 60 + (index < 20 ? 0 : 600));
  addMinuteSamples(healthKit, workoutId, startsSec, { ...COMMON_VALUES, ...valuesByType });
  const locations = startsSec.map((startSec, index) =>
    buildLocation(startSec, { latitude: 47 + index / 500, altitude: index < 39 ? 400 : 420 }),
  );
  addWatchRoute(healthKit, workoutId, locations);
  return workoutId;
}

export function addWatchRun(healthKit: FakeHealthKit): string {
  return addOutdoorWorkout(healthKit, 37, 8000, {
    DistanceWalkingRunning: 200,
    StepCount: 170,
    RunningSpeed: 3.3,
    RunningPower: 240,
    RunningStrideLength: 1.2,
    RunningVerticalOscillation: 0.09,
    RunningGroundContactTime: 0.25,
  });
}

export function addWatchRide(healthKit: FakeHealthKit): string {
  const values = { DistanceCycling: 500, CyclingSpeed: 8.3, CyclingCadence: 88, CyclingPower: 190 };
  return addOutdoorWorkout(healthKit, 13, 20_000, values);
}

export function addWatchSoccerMatch(healthKit: FakeHealthKit): string {
  return addOutdoorWorkout(healthKit, 41, 4000, { DistanceWalkingRunning: 100 });
}

/** Two sets of two 25 m lengths, freestyle and then breaststroke, with a minute of rest between. */
export function addWatchPoolSwim(healthKit: FakeHealthKit): string {
  const buildSwimEvent = (name: 'lap' | 'segment', fromSec: number, toSec: number) =>
    buildEvent(name, fromSec, toSec, {
      numbers: { HKSwimmingStrokeStyle: fromSec < 180 ? 2 : 4, HKSWOLFScore: 80.5 },
    });
  const workoutId = addWatchWorkout(healthKit, {
    ...buildRange(0, 300),
    activityType: 46,
    distanceM: 100,
    energyKcal: 48,
    strokeCount: 80,
    device: DEVICE,
    strings: { HKTimeZone: 'Europe/Berlin' },
    numbers: { HKSwimmingLocationType: 1 },
    quantities: { ...COMMON_QUANTITIES, HKLapLength: { unit: 'm', value: 25 } },
    events: [0, 180].flatMap((startSec) => [
      buildSwimEvent('lap', startSec, startSec + 60),
      buildSwimEvent('segment', startSec, startSec + 120),
      buildSwimEvent('lap', startSec + 60, startSec + 120),
    ]),
  });
  for (const startSec of [0, 60, 180, 240]) {
    const enumMetadata = { HKSwimmingStrokeStyle: startSec < 180 ? 2 : 4 };
    const fields = { workoutId, device: DEVICE, enumMetadata };
    addWatchSample(
      healthKit,
      'SwimmingStrokeCount',
      [buildSample(startSec, startSec + 60, 20)],
      fields,
    );
  }
  const values = { DistanceSwimming: 25, WaterTemperature: 27 };
  addMinuteSamples(healthKit, workoutId, [0, 60, 180, 240], { ...COMMON_VALUES, ...values });
  return workoutId;
}

export function addWatchTriathlon(healthKit: FakeHealthKit): string {
  const legs = { activityType: 82, segmentActivityTypes: [46, 13, 37] };
  const workoutId = addWatchWorkout(healthKit, { ...legs, distanceM: 750 });
  addMinuteSamples(healthKit, workoutId, [0], { DistanceSwimming: 50, SwimmingStrokeCount: 30 });
  addMinuteSamples(healthKit, workoutId, [1000], {
    DistanceCycling: 500,
    CyclingSpeed: 8,
    CyclingPower: 190,
    CyclingCadence: 88,
  });
  addMinuteSamples(healthKit, workoutId, [2000], {
    DistanceWalkingRunning: 200,
    RunningSpeed: 3,
    RunningPower: 240,
    RunningStrideLength: 1.2,
  });
  return workoutId;
}
