import { compareRanges } from '@/utils/timeRanges';
import { formatUtcOffset, getUtcOffsetMs } from '@/utils/timeZone';
import type { DeviceInfo, WorkoutAttributes, WorkoutSummary } from '@/workout/model/workout';
import { createWorkoutSummary } from '@/workout/model/workoutSummary';
import { buildIntervals } from './buildIntervals';
import { createClientRecordId, parseSaveId } from './clientRecordIds';
import { parseIsoRange, toIsoRange, toLengthInput } from './conversions';
import { toActivityType, toExerciseType } from './exerciseTypes';
import { DEVICE_TYPE, RECORDING_METHOD, type SessionInput, type SessionResult } from './library';
import { isPauseOrRest, parseIntervals } from './parseIntervals';
import { getSourceName } from './sourceNames';

/** This adapter's `PassthroughFields`. A field with its default value is omitted. */
export type SessionPassthrough = {
  /** An exercise type that has no `ActivityType` of its own. */
  exerciseType?: number;
  recordingMethod?: number;
  deviceType?: number;
  /** True when the energy samples are total calories, which include the resting rate. */
  isTotalEnergy?: boolean;
};

function parseDevice({ metadata: { device } }: SessionResult): DeviceInfo | null {
  if (!device?.model && !device?.manufacturer) return null;
  return { name: null, model: device.model || null, manufacturer: device.manufacturer || null };
}

function parsePassthrough(session: SessionResult): SessionPassthrough {
  const { exerciseType, metadata } = session;
  const passthrough: SessionPassthrough = {};

  if (exerciseType !== toExerciseType(toActivityType(exerciseType))) {
    passthrough.exerciseType = exerciseType;
  }
  if (metadata.recordingMethod) passthrough.recordingMethod = metadata.recordingMethod;
  if (metadata.device?.type) passthrough.deviceType = metadata.device.type;
  return passthrough;
}

/** Returns all attributes but the laps. `totals` is empty, because a session has none. */
function parseSummaryAttributes(session: SessionResult): WorkoutAttributes {
  const { startZoneOffset, segments } = session;
  return {
    ...parseIsoRange(session),
    activityType: toActivityType(session.exerciseType),
    timeZone: startZoneOffset && formatUtcOffset(startZoneOffset.totalSeconds * 1000),
    totals: {},
    effortScore: null,
    title: session.title || null,
    notes: session.notes || null,
    poolLengthM: null,
    pauses: segments.filter(isPauseOrRest).map(parseIsoRange).sort(compareRanges),
    laps: [],
    device: parseDevice(session),
    passthrough: parsePassthrough(session),
  };
}

export function parseAttributes(session: SessionResult): WorkoutAttributes {
  const laps = session.laps
    .map((lap) => ({ ...parseIsoRange(lap), distanceM: lap.length?.inMeters ?? null }))
    .sort(compareRanges);
  const segments = session.segments
    .map(({ segmentType, repetitions, ...range }) => ({
      ...parseIsoRange(range),
      segmentType,
      repetitions,
    }))
    .sort(compareRanges);
  const intervals = { exerciseType: session.exerciseType, laps, segments };
  return { ...parseSummaryAttributes(session), ...parseIntervals(intervals) };
}

export function parseSummary(session: SessionResult, ownPackageName: string): WorkoutSummary {
  const { id, dataOrigin, clientRecordId } = session.metadata;
  const attributes = parseSummaryAttributes(session);
  // Only this activity can have legs.
  const { laps } = attributes.activityType === 'other' ? parseAttributes(session) : attributes;
  return createWorkoutSummary(
    { ...attributes, laps },
    {
      id,
      saveId: dataOrigin === ownPackageName ? parseSaveId(clientRecordId) : null,
      sourceName: getSourceName(dataOrigin, ownPackageName),
      sourceBundleId: dataOrigin,
      hasRoute: session.exerciseRoute.type !== 'NO_DATA',
    },
  );
}

export function buildSessionInput(saveId: string, attributes: WorkoutAttributes): SessionInput {
  const { startMs, endMs, timeZone, device } = attributes;
  const passthrough: SessionPassthrough = attributes.passthrough;
  const { exerciseType, laps, segments } = buildIntervals(attributes);
  return {
    recordType: 'ExerciseSession',
    ...toIsoRange(attributes),
    // Without an offset, Health Connect applies the current one, whatever the workout's date.
    startZoneOffset: { totalSeconds: getUtcOffsetMs(startMs, timeZone) / 1000 },
    endZoneOffset: { totalSeconds: getUtcOffsetMs(endMs, timeZone) / 1000 },
    exerciseType,
    title: attributes.title ?? undefined,
    notes: attributes.notes ?? undefined,
    segments: segments.map(({ segmentType, repetitions, ...range }) => ({
      ...toIsoRange(range),
      segmentType,
      repetitions,
    })),
    laps: laps.map((lap) => ({ ...toIsoRange(lap), length: toLengthInput(lap.distanceM) })),
    metadata: {
      clientRecordId: createClientRecordId(saveId, 'ExerciseSession', 0),
      clientRecordVersion: 1,
      recordingMethod: passthrough.recordingMethod ?? RECORDING_METHOD.unknown,
      device: {
        type: passthrough.deviceType ?? DEVICE_TYPE.unknown,
        manufacturer: device?.manufacturer ?? undefined,
        model: device?.model ?? undefined,
      },
    },
  };
}
