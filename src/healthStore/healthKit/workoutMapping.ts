import type { TotalsByKind } from '@/workout/model/metric';
import type { DeviceInfo, WorkoutAttributes, WorkoutSummary } from '@/workout/model/workout';
import { createWorkoutSummary } from '@/workout/model/workoutSummary';
import { getActivityType } from './activityMapping';
import type { NativeWorkout, WorkoutInput } from './nativeTypes';
import {
  buildDeviceInput,
  buildMetadataInput,
  parsePassthrough,
  resolveFields,
} from './passthrough';
import { SWIMS } from './quantityTypes';
import { buildEventInputs, parseDurationSec, parseTimeline } from './workoutEvents';

/** Foundation names the fixed offset "+09:00" as "GMT+0900". */
function convertToZoneName(timeZone: string): string {
  return timeZone.replace(/^([+-]\d\d):(\d\d)$/, 'GMT$1$2');
}

function convertFromZoneName(zoneName: string): string {
  return zoneName.replace(/^GMT([+-]\d\d)(\d\d)$/, '$1:$2');
}

function parseTotals(workout: NativeWorkout): TotalsByKind {
  const totals: TotalsByKind = {
    distance: workout.totalDistance?.quantity,
    energy: workout.totalEnergyBurned?.quantity,
    elevation: workout.metadata.HKElevationAscended?.quantity,
    flightsClimbed: workout.totalFlightsClimbed?.quantity,
    swimStrokes: workout.totalSwimmingStrokeCount?.quantity,
  };
  return Object.fromEntries(Object.entries(totals).filter(([, total]) => total !== undefined));
}

function parseDevice({ device }: NativeWorkout): DeviceInfo | null {
  if (!device) return null;
  const { name = null, model = null, manufacturer = null } = device;
  return { name, model, manufacturer };
}

/** `effortScore` is null, because HealthKit stores it apart from the workout. */
export function parseAttributes(workout: NativeWorkout): WorkoutAttributes {
  const { workoutActivityType, metadata } = workout;
  const activityType = getActivityType({ ...metadata, workoutActivityType });
  return {
    ...parseTimeline(workout),
    activityType,
    timeZone: metadata.HKTimeZone ? convertFromZoneName(metadata.HKTimeZone) : null,
    totals: parseTotals(workout),
    effortScore: null,
    title: null,
    notes: null,
    poolLengthM: null,
    device: parseDevice(workout),
    passthrough: parsePassthrough(workout, activityType),
  };
}

export function parseSummary(workout: NativeWorkout, ownSourceId: string): WorkoutSummary {
  const { name, bundleIdentifier } = workout.sourceRevision.source;
  const attributes = parseAttributes(workout);
  const summary = createWorkoutSummary(attributes, {
    id: workout.uuid,
    saveId: bundleIdentifier === ownSourceId ? (workout.metadata.HKExternalUUID ?? null) : null,
    sourceName: name,
    sourceBundleId: bundleIdentifier,
    hasRoute: null,
  });
  return { ...summary, durationSec: parseDurationSec(workout, attributes) };
}

export function buildWorkoutInput(saveId: string, attributes: WorkoutAttributes): WorkoutInput {
  const { activityType, startMs, endMs, timeZone, totals } = attributes;
  const fields = resolveFields(attributes);
  const metadata = buildMetadataInput(fields);
  metadata.strings.HKExternalUUID = saveId;
  if (timeZone !== null) metadata.strings.HKTimeZone = convertToZoneName(timeZone);
  if (totals.elevation !== undefined) {
    metadata.quantities.HKElevationAscended = { unit: 'm', value: totals.elevation };
  }
  const count = SWIMS.includes(activityType)
    ? { strokeCount: totals.swimStrokes }
    : { flightCount: totals.flightsClimbed };
  return {
    activityType: Number(fields.workoutActivityType),
    startMs,
    endMs,
    events: buildEventInputs(attributes),
    energyKcal: totals.energy,
    distanceM: totals.distance,
    ...count,
    device: buildDeviceInput(attributes),
    metadata,
  };
}
