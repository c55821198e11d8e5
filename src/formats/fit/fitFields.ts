import { FitBaseType } from 'fit-file-parser/encoder';
import type { FitFieldSpec, FitMessageSpec, FitValues } from './fitProfile';

/** The rest of a base type's byte is a flag, which some devices set wrongly. */
const BASE_TYPE_MASK = 0x1f;
const UINT12_RANGE = 0x1000;
const INVALID_BYTE = 0xff;

/** Where a definition puts one field in its messages. */
export interface FitField {
  number: number;
  /** From the first byte after the message's header. */
  offset: number;
  size: number;
  /** For a developer field, the index of its developer. */
  baseType: number;
  isLittleEndian: boolean;
}

/** Reads from the message whose first field is at `messageOffset`. */
export type FieldReader<Value> = (view: DataView, messageOffset: number) => Value;

interface NumberType {
  size: number;
  /** What a device writes for a missing value. */
  invalidValue: number;
  readValue: (view: DataView, offset: number, isLittleEndian: boolean) => number;
}

function defineType(
  size: number,
  invalidValue: number,
  readValue: NumberType['readValue'],
): NumberType {
  return { size, invalidValue, readValue };
}

const UINT8 = defineType(1, 0xff, (view, offset) => view.getUint8(offset));
const UINT16 = defineType(2, 0xffff, (view, offset, isLittle) => view.getUint16(offset, isLittle));
const UINT32 = defineType(4, 0xffffffff, (view, offset, isLittle) =>
  view.getUint32(offset, isLittle),
);

const NUMBER_TYPE_ENTRIES: [FitBaseType, NumberType][] = [
  [FitBaseType.Enum, UINT8],
  [FitBaseType.Byte, UINT8],
  [FitBaseType.Uint8, UINT8],
  [FitBaseType.Uint16, UINT16],
  [FitBaseType.Uint32, UINT32],
  [FitBaseType.Uint8z, { ...UINT8, invalidValue: 0 }],
  [FitBaseType.Uint16z, { ...UINT16, invalidValue: 0 }],
  [FitBaseType.Uint32z, { ...UINT32, invalidValue: 0 }],
  [FitBaseType.Sint8, defineType(1, 0x7f, (view, offset) => view.getInt8(offset))],
  [
    FitBaseType.Sint16,
    defineType(2, 0x7fff, (view, offset, isLittle) => view.getInt16(offset, isLittle)),
  ],
  [
    FitBaseType.Sint32,
    defineType(4, 0x7fffffff, (view, offset, isLittle) => view.getInt32(offset, isLittle)),
  ],
  [
    FitBaseType.Float32,
    defineType(4, NaN, (view, offset, isLittle) => view.getFloat32(offset, isLittle)),
  ],
  [
    FitBaseType.Float64,
    defineType(8, NaN, (view, offset, isLittle) => view.getFloat64(offset, isLittle)),
  ],
];

const NUMBER_TYPES = new Map(
  NUMBER_TYPE_ENTRIES.map(([baseType, type]) => [baseType & BASE_TYPE_MASK, type]),
);

export function findNumberType(baseType: number): NumberType | undefined {
  return NUMBER_TYPES.get(baseType & BASE_TYPE_MASK);
}

export function findField(fields: readonly FitField[], number: number): FitField | undefined {
  return fields.find((field) => field.number === number);
}

/** All that reading one number from a message needs. */
export interface NumberField extends NumberType {
  byteOffset: number;
  isLittleEndian: boolean;
  scale: number;
  valueOffset: number;
}

/** Returns null for a field that is absent, is no number, or is too small for its type. */
export function findNumberField(
  fields: readonly FitField[],
  { number, scale, offset: valueOffset }: Pick<FitFieldSpec, 'number' | 'scale' | 'offset'>,
): NumberField | null {
  const field = findField(fields, number);
  const type = field && findNumberType(field.baseType);
  if (!type || field.size < type.size) return null;
  const { size, invalidValue, readValue } = type;
  const { offset: byteOffset, isLittleEndian } = field;
  return { size, invalidValue, readValue, byteOffset, isLittleEndian, scale, valueOffset };
}

/** Returns NaN for a missing value. */
export function readNumber(field: NumberField, view: DataView, messageOffset: number): number {
  const value = field.readValue(view, messageOffset + field.byteOffset, field.isLittleEndian);
  return value === field.invalidValue ? NaN : value / field.scale - field.valueOffset;
}

function createBytesReader({ offset, size }: FitField): FieldReader<Uint8Array> {
  return (view, messageOffset) =>
    new Uint8Array(view.buffer, view.byteOffset + messageOffset + offset, size);
}

function createFieldReader(field: FitField, spec: FitFieldSpec): FieldReader<unknown> {
  if (spec.form === 'bytes') return createBytesReader(field);
  if (spec.form === 'text') {
    const readBytes = createBytesReader(field);
    // Devices leave old bytes after the terminator.
    return (view, offset) => new TextDecoder().decode(readBytes(view, offset)).split('\0')[0];
  }
  const numberField = findNumberField([field], spec);
  if (!numberField) return () => NaN;
  if (spec.form === 'number') return (view, offset) => readNumber(numberField, view, offset);
  return (view, offset) => {
    const values: number[] = [];
    for (
      let itemOffset = 0;
      itemOffset + numberField.size <= field.size;
      itemOffset += numberField.size
    ) {
      values.push(readNumber(numberField, view, offset + itemOffset));
    }
    return values;
  };
}

/** Returns a reader of the values that `spec` lists, for messages with `fields`. */
export function createValuesReader<Spec extends FitMessageSpec>(
  fields: readonly FitField[],
  spec: Spec,
): FieldReader<FitValues<Spec>> {
  const readers = Object.entries(spec.fields).flatMap(([name, fieldSpec]) => {
    const field = findField(fields, fieldSpec.number);
    return field ? [{ name, readValue: createFieldReader(field, fieldSpec) }] : [];
  });
  return (view, messageOffset) => {
    const values: Record<string, unknown> = {};
    for (const { name, readValue } of readers) {
      const value = readValue(view, messageOffset);
      if (!Number.isNaN(value)) values[name] = value;
    }
    return values as FitValues<Spec>;
  };
}

/** Returns the little-endian 12-bit values that are packed in `bytes`. */
export function unpackUint12(bytes: Uint8Array): number[] {
  const values: number[] = [];
  if (bytes.every((byte) => byte === INVALID_BYTE)) return values;
  for (let bitOffset = 0; bitOffset + 12 <= bytes.length * 8; bitOffset += 12) {
    const word = bytes[bitOffset >> 3] | (bytes[(bitOffset >> 3) + 1] << 8);
    values.push((word >> (bitOffset % 8)) % UINT12_RANGE);
  }
  return values;
}

/** Returns the next value of `counter`, of which the file stores only `lowBits`: the lowest 12. */
export function advanceCounter(counter: number, lowBits: number): number {
  return counter + ((lowBits - counter) & (UINT12_RANGE - 1));
}
