import type { PointBuffer } from '../PointBuffer';
import type { PointField } from '../points';
import type { MessageHandler } from './FitDecoder';
import type { FitDefinition } from './fitDefinition';
import {
  advanceCounter,
  createBytesReader,
  createNumberReader,
  findField,
  unpackUint12,
  type FieldReader,
  type FitField,
} from './fitFields';
import { FIT_PROFILE, fromFitTime, type FitFieldSpec, type FitMessage } from './fitProfile';

const PACKED_SPEED_SCALE = 100;
const PACKED_DISTANCE_SCALE = 16;

const SPECS = FIT_PROFILE.record.fields;

/** Where two entries give one field, the later one wins. */
const POINT_FIELD_SPECS: readonly (readonly [PointField, FitFieldSpec])[] = [
  ['lat', SPECS.lat],
  ['lon', SPECS.lon],
  ['altM', SPECS.altM],
  ['altM', SPECS.enhancedAltM],
  ['hAcc', SPECS.hAcc],
  ['distanceM', SPECS.distanceM],
  ['heartRate', SPECS.heartRate],
  ['power', SPECS.power],
  ['speed', SPECS.speed],
  ['speed', SPECS.enhancedSpeed],
  ['strideLength', SPECS.strideLength],
  ['verticalOscillation', SPECS.verticalOscillation],
  ['groundContactTime', SPECS.groundContactTime],
];

/** What the records of one file share. */
export interface RecordContext {
  /** The description of the developer field that holds power. */
  powerDescription: FitMessage<'fieldDescription'> | null;
  /** The running total of a distance that records store in 12 bits. */
  packedDistance: number;
}

type OptionalReader = FieldReader<number> | undefined;

function findReader(fields: readonly FitField[], spec: FitFieldSpec): OptionalReader {
  const field = findField(fields, spec.number);
  return field && createNumberReader(field, spec);
}

function findCadenceReader(fields: readonly FitField[]): OptionalReader {
  const readWhole = findReader(fields, SPECS.cadence);
  const readFraction = findReader(fields, SPECS.fractionalCadence);
  if (!readWhole || !readFraction) return readWhole;
  return (view, offset) => {
    const cadence = readWhole(view, offset);
    return cadence > 0 ? cadence + (readFraction(view, offset) || 0) : cadence;
  };
}

function findDeveloperReader(
  developerFields: readonly FitField[],
  { developerIndex, fieldNumber, baseType = 0, scale }: FitMessage<'fieldDescription'>,
): OptionalReader {
  const field = developerFields.find(
    (candidate) => candidate.number === fieldNumber && candidate.baseType === developerIndex,
  );
  return field && createNumberReader({ ...field, baseType }, { scale: scale || 1, offset: 0 });
}

/** Watches without GPS pack speed and distance into three bytes. */
function setPackedValues(bytes: Uint8Array, points: PointBuffer, context: RecordContext): void {
  const packedValues = unpackUint12(bytes);
  if (packedValues.length < 2) return;
  context.packedDistance = advanceCounter(context.packedDistance, packedValues[1]);
  points.setValue('speed', packedValues[0] / PACKED_SPEED_SCALE);
  points.setValue('distanceM', context.packedDistance / PACKED_DISTANCE_SCALE);
}

/** Returns the handler that adds each record of `definition` to `points`. */
export function createRecordHandler(
  { fields, developerFields }: FitDefinition,
  points: PointBuffer,
  context: RecordContext,
): MessageHandler {
  const readers: { field: PointField; readValue: FieldReader<number> }[] = [];
  const addReader = (field: PointField, readValue: OptionalReader): void => {
    if (readValue) readers.push({ field, readValue });
  };
  addReader('power', findDeveloperReader(developerFields, context.powerDescription ?? {}));
  addReader('cadence', findCadenceReader(fields));
  for (const [field, spec] of POINT_FIELD_SPECS) addReader(field, findReader(fields, spec));
  const packedField = findField(fields, SPECS.packedSpeedDistance.number);
  const readPackedBytes = packedField && createBytesReader(packedField);

  return (view, offset, timestamp) => {
    points.addPoint(0);
    points.setValue('timeMs', fromFitTime(timestamp));
    if (readPackedBytes) setPackedValues(readPackedBytes(view, offset), points, context);
    for (let index = 0; index < readers.length; index += 1) {
      const { field, readValue } = readers[index];
      const value = readValue(view, offset);
      if (!Number.isNaN(value)) points.setValue(field, value);
    }
  };
}
