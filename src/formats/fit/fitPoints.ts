import { mapInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { RawPoint } from '../rawTrack';
import type { FitMessage } from './decodeFit';
import { advanceCounter, readFitNumber, readFitTime, unpackUint12 } from './fitValues';

const MILLI_PER_UNIT = 1000;
const PACKED_SPEED_SCALE = 100;
const PACKED_DISTANCE_SCALE = 16;

/** The developer fields of a Stryd foot pod and of Garmin's Running Power app. */
type FitRecord = FitMessage<'record'> & { Power?: unknown; RP_Power?: unknown };

function convertRecord(record: FitRecord): RawPoint {
  const cadence = readFitNumber(record.cadence);
  return {
    segmentIndex: 0,
    timeMs: readFitTime(record.timestamp),
    lat: readFitNumber(record.position_lat),
    lon: readFitNumber(record.position_long),
    altM: readFitNumber(record.enhanced_altitude ?? record.altitude),
    hAcc: readFitNumber(record.gps_accuracy),
    distanceM: readFitNumber(record.distance),
    heartRate: readFitNumber(record.heart_rate),
    cadence: cadence ? cadence + (readFitNumber(record.fractional_cadence) ?? 0) : cadence,
    power: readFitNumber(record.power ?? record.Power ?? record.RP_Power),
    speed: readFitNumber(record.enhanced_speed ?? record.speed),
    strideLength: readFitNumber(record.step_length, MILLI_PER_UNIT),
    verticalOscillation: readFitNumber(record.vertical_oscillation, MILLI_PER_UNIT),
    groundContactTime: readFitNumber(record.stance_time, MILLI_PER_UNIT),
  };
}

export function* readFitPoints(records: readonly FitRecord[]): Task<RawPoint[]> {
  let packedDistance = 0;
  const readPoint = (record: FitRecord): RawPoint => {
    const point = convertRecord(record);
    if (!record.compressed_speed_distance) return point;
    // Watches without GPS pack speed and distance into three bytes.
    const packedValues = unpackUint12(record.compressed_speed_distance);
    if (packedValues.length < 2) return point;
    packedDistance = advanceCounter(packedDistance, packedValues[1]);
    point.speed ??= packedValues[0] / PACKED_SPEED_SCALE;
    point.distanceM ??= packedDistance / PACKED_DISTANCE_SCALE;
    return point;
  };
  return yield* mapInBatches(records, readPoint);
}
