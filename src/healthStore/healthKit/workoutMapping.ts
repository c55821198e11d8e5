import { completeTask } from '@/utils/task';
import type { ActivityType } from '@/workout/model/activity';
import type { TotalsByKind } from '@/workout/model/metric';
import type { DeviceInfo, WorkoutAttributes, WorkoutSummary } from '@/workout/model/workout';
import { createWorkoutSummary } from '@/workout/model/workoutSummary';
import { getActivityType } from './activityMapping';
import { buildLapEvents, parseLaps } from './lapEvents';
import { listEvents } from './legs';
import { buildMetadataInput, WORKOUT_METADATA } from './metadataRules';
import type { NativeWorkout, WorkoutInput } from './nativeTypes';
import { buildDeviceInput, parsePassthrough, resolveFields } from './passthrough';
import { SWIMS } from './quantityTypes';
import { updateWorkoutSummaries } from './summaries';
import { buildEventInputs, parseDurationSec, parseEvents, parseTimeline } from './workoutEvents';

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
    descent: workout.metadata.HKElevationDescended?.quantity,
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

/** Returns the attributes that a summary needs. The others are empty. */
function parseSummaryAttributes(workout: NativeWorkout): WorkoutAttributes {
  const { workoutActivityType, metadata } = workout;
  return {
    ...parseTimeline(workout),
    activityType: getActivityType({ ...metadata, workoutActivityType }),
    timeZone: metadata.HKTimeZone ? convertFromZoneName(metadata.HKTimeZone) : null,
    totals: parseTotals(workout),
    device: parseDevice(workout),
    title: null,
    notes: null,
    effortScore: null,
    poolLengthM: null,
    laps: [],
    passthrough: {},
  };
}

/** `effortScore` is null, because HealthKit stores it apart from the workout. */
export function parseAttributes(workout: NativeWorkout): WorkoutAttributes {
  const attributes = parseSummaryAttributes(workout);
  const { activityType, totals } = attributes;
  if (activityType === 'poolSwimming') {
    attributes.poolLengthM = workout.metadata.HKLapLength?.quantity || null;
  }
  const basis = { durationMs: Math.round(parseDurationSec(workout, attributes) * 1000), totals };
  return {
    ...attributes,
    laps: completeTask(parseLaps(parseEvents(listEvents(workout), attributes), attributes)),
    passthrough: updateWorkoutSummaries(parsePassthrough(workout, activityType), basis),
  };
}

export function parseSummary(workout: NativeWorkout, ownSourceId: string): WorkoutSummary {
  const { name, bundleIdentifier } = workout.sourceRevision.source;
  const attributes = parseSummaryAttributes(workout);
  // Only this activity can have legs.
  const { laps } = attributes.activityType === 'other' ? parseAttributes(workout) : attributes;
  const summary = createWorkoutSummary(
    { ...attributes, laps },
    {
      id: workout.uuid,
      saveId: bundleIdentifier === ownSourceId ? (workout.metadata.HKExternalUUID ?? null) : null,
      sourceName: name,
      sourceBundleId: bundleIdentifier,
      hasRoute: null,
    },
  );
  return { ...summary, durationSec: parseDurationSec(workout, attributes) };
}

/** An `HKWorkout` holds only one of these two totals. The other is the sum of its samples. */
export function getCountKind(activityType: ActivityType): 'swimStrokes' | 'flightsClimbed' {
  return SWIMS.includes(activityType) ? 'swimStrokes' : 'flightsClimbed';
}

export function buildWorkoutInput(saveId: string, attributes: WorkoutAttributes): WorkoutInput {
  const { activityType, startMs, endMs, timeZone, totals } = attributes;
  const fields = resolveFields(attributes);
  const metadata = buildMetadataInput(fields, WORKOUT_METADATA);
  metadata.strings.HKExternalUUID = saveId;
  if (timeZone !== null) metadata.strings.HKTimeZone = convertToZoneName(timeZone);
  const lengthsM = {
    HKElevationAscended: totals.elevation,
    HKElevationDescended: totals.descent,
    HKLapLength: attributes.poolLengthM,
  };
  for (const [key, value] of Object.entries(lengthsM)) {
    if (typeof value === 'number') metadata.quantities[key] = { unit: 'm', value };
  }
  const count =
    getCountKind(activityType) === 'swimStrokes'
      ? { strokeCount: totals.swimStrokes }
      : { flightCount: totals.flightsClimbed };
  return {
    activityType: Number(fields.workoutActivityType),
    startMs,
    endMs,
    events: buildEventInputs(attributes.pauses, buildLapEvents(attributes)),
    energyKcal: totals.energy,
    distanceM: totals.distance,
    ...count,
    device: buildDeviceInput(attributes),
    metadata,
  };
}
