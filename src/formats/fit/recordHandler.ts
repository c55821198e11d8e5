import type { ColumnBuffer, PointBuffer } from '../PointBuffer';
import type { PointField } from '../points';
import type { MessageHandler } from './FitDecoder';
import type { FitDefinition } from './fitDefinition';
import {
  advanceCounter,
  findField,
  findNumberField,
  readNumber,
  type FieldReader,
  type FitField,
  type NumberField,
} from './fitFields';
import { FIT_PROFILE, fromFitTime, type FitFieldSpec, type FitMessage } from './fitProfile';

const INVALID_PACKED_BITS = 0xffffff;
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

function findPowerField(
  developerFields: readonly FitField[],
  { developerIndex, fieldNumber = -1, baseType = 0, scale }: FitMessage<'fieldDescription'>,
): NumberField | null {
  const fields = developerFields
    .filter((field) => field.baseType === developerIndex)
    .map((field) => ({ ...field, baseType }));
  return findNumberField(fields, { number: fieldNumber, scale: scale || 1, offset: 0 });
}

/** Watches without GPS pack speed and distance into three bytes. */
function createPackedHandler(
  field: FitField,
  points: PointBuffer,
  context: RecordContext,
): FieldReader<void> {
  const speedColumn = points.openColumn('speed');
  const distanceColumn = points.openColumn('distanceM');
  return (view, messageOffset) => {
    const offset = messageOffset + field.offset;
    const bits = view.getUint16(offset, true) | (view.getUint8(offset + 2) << 16);
    if (bits === INVALID_PACKED_BITS) return;
    context.packedDistance = advanceCounter(context.packedDistance, bits >> 12);
    speedColumn.page[points.rowIndex] = (bits & 0xfff) / PACKED_SPEED_SCALE;
    distanceColumn.page[points.rowIndex] = context.packedDistance / PACKED_DISTANCE_SCALE;
  };
}

/** Returns the handler that adds each record of `definition` to `points`. */
export function createRecordHandler(
  { fields, developerFields }: FitDefinition,
  points: PointBuffer,
  context: RecordContext,
): MessageHandler {
  const targets: { field: NumberField; column: ColumnBuffer }[] = [];
  const addTarget = (name: PointField, field: NumberField | null): void => {
    if (field) targets.push({ field, column: points.openColumn(name) });
  };
  addTarget('power', findPowerField(developerFields, context.powerDescription ?? {}));
  for (const [name, spec] of POINT_FIELD_SPECS) addTarget(name, findNumberField(fields, spec));

  const timeColumn = points.openColumn('timeMs');
  const fractionField = findNumberField(fields, SPECS.fractionalCadence);
  const cadenceColumn = fractionField && points.openColumn('cadence');
  const packedField = findField(fields, SPECS.packedSpeedDistance.number);
  const setPackedValues =
    packedField?.size === 3 && createPackedHandler(packedField, points, context);

  return (view, offset, timestamp) => {
    points.addPoint(0);
    const { rowIndex } = points;
    timeColumn.page[rowIndex] = fromFitTime(timestamp);
    if (setPackedValues) setPackedValues(view, offset);
    for (let index = 0; index < targets.length; index += 1) {
      const { field, column } = targets[index];
      const value = readNumber(field, view, offset);
      // False for NaN, which must not overwrite another field's value.
      if (value > -Infinity) column.page[rowIndex] = value;
    }
    if (cadenceColumn && cadenceColumn.page[rowIndex] > 0) {
      cadenceColumn.page[rowIndex] += readNumber(fractionField, view, offset) || 0;
    }
  };
}
