import type { ColumnBuffer, PointBuffer } from '../PointBuffer';
import type { PointField } from '../points';
import type { MessageHandler } from './FitDecoder';
import type { FitDefinition } from './fitDefinition';
import {
  advanceCounter,
  createNumberReader,
  hasValidBytes,
  readUint12,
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
  ['cadence', SPECS.cadence],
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

function createPowerReader(
  developerFields: readonly FitField[],
  { developerIndex, fieldNumber, baseType = 0, scale }: FitMessage<'fieldDescription'>,
): FieldReader<number> | null {
  const field = developerFields.find(
    (candidate) => candidate.baseType === developerIndex && candidate.number === fieldNumber,
  );
  return createNumberReader(field && { ...field, baseType }, { scale: scale || 1, offset: 0 });
}

/** Watches without GPS pack speed and distance into three bytes. */
function createPackedHandler(
  field: FitField,
  points: PointBuffer,
  context: RecordContext,
): FieldReader<void> {
  const speedColumn = points.openColumn('speed');
  const distanceColumn = points.openColumn('distanceM');
  return (bytes, messageOffset) => {
    const offset = messageOffset + field.offset;
    if (!hasValidBytes(bytes, offset, field.size)) return;
    context.packedDistance = advanceCounter(context.packedDistance, readUint12(bytes, offset, 1));
    speedColumn.page[points.rowIndex] = readUint12(bytes, offset, 0) / PACKED_SPEED_SCALE;
    distanceColumn.page[points.rowIndex] = context.packedDistance / PACKED_DISTANCE_SCALE;
  };
}

/** Returns the handler that adds each record of `definition` to `points`. */
export function createRecordHandler(
  { fields, developerFields }: FitDefinition,
  points: PointBuffer,
  context: RecordContext,
): MessageHandler {
  const createReader = (spec: FitFieldSpec): FieldReader<number> | null =>
    createNumberReader(fields.get(spec.number), spec);
  const targets: { readValue: FieldReader<number>; column: ColumnBuffer }[] = [];
  const addTarget = (name: PointField, readValue: FieldReader<number> | null): void => {
    if (readValue) targets.push({ readValue, column: points.openColumn(name) });
  };
  addTarget('power', createPowerReader(developerFields, context.powerDescription ?? {}));
  for (const [name, spec] of POINT_FIELD_SPECS) addTarget(name, createReader(spec));

  const timeColumn = points.openColumn('timeMs');
  const readFraction = createReader(SPECS.fractionalCadence);
  const cadenceColumn = readFraction && points.openColumn('cadence');
  const packedField = fields.get(SPECS.packedSpeedDistance.number);
  const setPackedValues =
    packedField?.size === 3 && createPackedHandler(packedField, points, context);

  return (bytes, offset, timestamp) => {
    points.addPoint(0);
    const { rowIndex } = points;
    timeColumn.page[rowIndex] = fromFitTime(timestamp);
    if (setPackedValues) setPackedValues(bytes, offset);
    for (let index = 0; index < targets.length; index += 1) {
      const { readValue, column } = targets[index];
      const value = readValue(bytes, offset);
      // False for NaN, which must not overwrite another field's value.
      if (value > -Infinity) column.page[rowIndex] = value;
    }
    if (cadenceColumn && cadenceColumn.page[rowIndex] > 0) {
      cadenceColumn.page[rowIndex] += readFraction(bytes, offset) || 0;
    }
  };
}
