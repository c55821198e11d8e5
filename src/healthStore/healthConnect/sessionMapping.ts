import { compareRanges } from '@/utils/timeRanges';
import { formatUtcOffset, getUtcOffsetMs } from '@/utils/timeZone';
import { createLap } from '@/workout/model/laps';
import type { DeviceInfo, WorkoutAttributes, WorkoutSummary } from '@/workout/model/workout';
import { createWorkoutSummary } from '@/workout/model/workoutSummary';
import { createClientRecordId, parseSaveId } from './clientRecordIds';
import { parseIsoRange, toIsoRange, toLengthInput } from './conversions';
import { toActivityType, toExerciseType } from './exerciseTypes';
import { RECORDING_METHOD, SEGMENT_TYPE, type SessionInput, type SessionResult } from './library';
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

const UNKNOWN_DEVICE_TYPE = 0;
/** Health Connect subtracts both from a session's duration. */
const INACTIVE_SEGMENT_TYPES = [SEGMENT_TYPE.pause, SEGMENT_TYPE.rest];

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

/** `totals` is empty, because a session has none. */
export function parseAttributes(session: SessionResult): WorkoutAttributes {
  const { startZoneOffset, segments } = session;
  const pauses = segments.filter(({ segmentType }) => INACTIVE_SEGMENT_TYPES.includes(segmentType));
  const laps = session.laps.map((lap) =>
    createLap({
      ...parseIsoRange(lap),
      distanceM: lap.length?.inMeters ?? null,
    }),
  );
  return {
    ...parseIsoRange(session),
    activityType: toActivityType(session.exerciseType),
    timeZone: startZoneOffset && formatUtcOffset(startZoneOffset.totalSeconds * 1000),
    totals: {},
    effortScore: null,
    title: session.title || null,
    notes: session.notes || null,
    poolLengthM: null,
    pauses: pauses.map(parseIsoRange).sort(compareRanges),
    laps: laps.sort(compareRanges),
    device: parseDevice(session),
    passthrough: parsePassthrough(session),
  };
}

export function parseSummary(session: SessionResult, ownPackageName: string): WorkoutSummary {
  const { id, dataOrigin, clientRecordId } = session.metadata;
  return createWorkoutSummary(parseAttributes(session), {
    id,
    saveId: dataOrigin === ownPackageName ? parseSaveId(clientRecordId) : null,
    sourceName: getSourceName(dataOrigin, ownPackageName),
    sourceBundleId: dataOrigin,
    hasRoute: session.exerciseRoute.type !== 'NO_DATA',
  });
}

export function getUncopyableSegmentLabels({ segments }: SessionResult): string[] {
  const segmentTypes = segments.map((segment) => segment.segmentType);
  const labels: string[] = [];
  if (segmentTypes.some((type) => !INACTIVE_SEGMENT_TYPES.includes(type))) {
    labels.push('exercise sets and segments');
  }
  if (segmentTypes.includes(SEGMENT_TYPE.rest)) labels.push('rest labels on pauses');
  return labels;
}

export function buildSessionInput(saveId: string, attributes: WorkoutAttributes): SessionInput {
  const { activityType, startMs, endMs, timeZone, pauses, laps, device } = attributes;
  const passthrough: SessionPassthrough = attributes.passthrough;
  const { exerciseType } = passthrough;
  const isTypeUnchanged =
    exerciseType !== undefined && toActivityType(exerciseType) === activityType;
  return {
    recordType: 'ExerciseSession',
    ...toIsoRange(attributes),
    // Without an offset, Health Connect applies the current one, whatever the workout's date.
    startZoneOffset: { totalSeconds: getUtcOffsetMs(startMs, timeZone) / 1000 },
    endZoneOffset: { totalSeconds: getUtcOffsetMs(endMs, timeZone) / 1000 },
    exerciseType: isTypeUnchanged ? exerciseType : toExerciseType(activityType),
    title: attributes.title ?? undefined,
    notes: attributes.notes ?? undefined,
    segments: pauses.map((pause) => ({ ...toIsoRange(pause), segmentType: SEGMENT_TYPE.pause })),
    laps: laps.map((lap) => ({ ...toIsoRange(lap), length: toLengthInput(lap.distanceM) })),
    metadata: {
      clientRecordId: createClientRecordId(saveId, 'ExerciseSession', 0),
      clientRecordVersion: 1,
      recordingMethod: passthrough.recordingMethod ?? RECORDING_METHOD.unknown,
      device: {
        type: passthrough.deviceType ?? UNKNOWN_DEVICE_TYPE,
        manufacturer: device?.manufacturer ?? undefined,
        model: device?.model ?? undefined,
      },
    },
  };
}
