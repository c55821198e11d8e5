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
  name: 'Int8' | 'Uint8' | 'Int16' | 'Uint16' | 'Int32' | 'Uint32' | 'Float32' | 'Float64';
  size: number;
  /** What a device writes for a missing value. */
  invalidValue: number;
}

const NUMBER_TYPE_ENTRIES: [FitBaseType, NumberType][] = [
  [FitBaseType.Enum, { name: 'Uint8', size: 1, invalidValue: 0xff }],
  [FitBaseType.Byte, { name: 'Uint8', size: 1, invalidValue: 0xff }],
  [FitBaseType.Sint8, { name: 'Int8', size: 1, invalidValue: 0x7f }],
  [FitBaseType.Uint8, { name: 'Uint8', size: 1, invalidValue: 0xff }],
  [FitBaseType.Uint8z, { name: 'Uint8', size: 1, invalidValue: 0 }],
  [FitBaseType.Sint16, { name: 'Int16', size: 2, invalidValue: 0x7fff }],
  [FitBaseType.Uint16, { name: 'Uint16', size: 2, invalidValue: 0xffff }],
  [FitBaseType.Uint16z, { name: 'Uint16', size: 2, invalidValue: 0 }],
  [FitBaseType.Sint32, { name: 'Int32', size: 4, invalidValue: 0x7fffffff }],
  [FitBaseType.Uint32, { name: 'Uint32', size: 4, invalidValue: 0xffffffff }],
  [FitBaseType.Uint32z, { name: 'Uint32', size: 4, invalidValue: 0 }],
  [FitBaseType.Float32, { name: 'Float32', size: 4, invalidValue: NaN }],
  [FitBaseType.Float64, { name: 'Float64', size: 8, invalidValue: NaN }],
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

/** The reader returns NaN for a missing value, and for a field too small for its type. */
export function createNumberReader(
  field: FitField,
  { scale, offset }: Pick<FitFieldSpec, 'scale' | 'offset'>,
): FieldReader<number> {
  const type = findNumberType(field.baseType);
  if (!type || field.size < type.size) return () => NaN;
  const { offset: fieldOffset, isLittleEndian } = field;
  const { invalidValue } = type;
  const methodName = `get${type.name}` as const;
  return (view, messageOffset) => {
    const value = view[methodName](messageOffset + fieldOffset, isLittleEndian);
    return value === invalidValue ? NaN : value / scale - offset;
  };
}

export function createBytesReader({ offset, size }: FitField): FieldReader<Uint8Array> {
  return (view, messageOffset) =>
    new Uint8Array(view.buffer, view.byteOffset + messageOffset + offset, size);
}

function createNumbersReader(field: FitField, spec: FitFieldSpec): FieldReader<number[]> {
  const size = findNumberType(field.baseType)?.size ?? 1;
  const readNumber = createNumberReader(field, spec);
  const offsets = Array.from({ length: field.size / size }, (_, index) => index * size);
  return (view, messageOffset) => offsets.map((offset) => readNumber(view, messageOffset + offset));
}

function createValueReader(field: FitField, spec: FitFieldSpec): FieldReader<unknown> {
  if (spec.form === 'number') return createNumberReader(field, spec);
  if (spec.form === 'numbers') return createNumbersReader(field, spec);
  const readBytes = createBytesReader(field);
  if (spec.form === 'bytes') return readBytes;
  // Devices leave old bytes after the terminator.
  return (view, offset) => new TextDecoder().decode(readBytes(view, offset)).split('\0')[0];
}

/** Returns a reader of the values that `spec` lists, for messages with `fields`. */
export function createValuesReader<Spec extends FitMessageSpec>(
  fields: readonly FitField[],
  spec: Spec,
): FieldReader<FitValues<Spec>> {
  const readers = Object.entries(spec.fields).flatMap(([name, fieldSpec]) => {
    const field = findField(fields, fieldSpec.number);
    return field ? [{ name, readValue: createValueReader(field, fieldSpec) }] : [];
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
