import { FitBaseType } from 'fit-file-parser/encoder';
import type { FitFieldSpec, FitMessageSpec, FitValues } from './fitProfile';

/** The rest of a base type's byte is a flag, which some devices set wrongly. */
const BASE_TYPE_MASK = 0x1f;
const FLOAT32_NUMBER = FitBaseType.Float32 & BASE_TYPE_MASK;
const FLOAT64_NUMBER = FitBaseType.Float64 & BASE_TYPE_MASK;
const UINT12_RANGE = 0x1000;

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

/** The standard fields of a definition, by their numbers. */
export type FitFields = ReadonlyMap<number, FitField>;

/** Reads from the message whose first field is at `messageOffset`. */
export type FieldReader<Value> = (bytes: Uint8Array, messageOffset: number) => Value;

interface NumberType {
  size: number;
  /** What a device writes for a missing value. For a signed type, its maximum. NaN for a float. */
  invalidValue: number;
}

const NUMBER_TYPE_ENTRIES: [FitBaseType, NumberType][] = [
  [FitBaseType.Enum, { size: 1, invalidValue: 0xff }],
  [FitBaseType.Byte, { size: 1, invalidValue: 0xff }],
  [FitBaseType.Uint8, { size: 1, invalidValue: 0xff }],
  [FitBaseType.Uint16, { size: 2, invalidValue: 0xffff }],
  [FitBaseType.Uint32, { size: 4, invalidValue: 0xffffffff }],
  [FitBaseType.Uint8z, { size: 1, invalidValue: 0 }],
  [FitBaseType.Uint16z, { size: 2, invalidValue: 0 }],
  [FitBaseType.Uint32z, { size: 4, invalidValue: 0 }],
  [FitBaseType.Sint8, { size: 1, invalidValue: 0x7f }],
  [FitBaseType.Sint16, { size: 2, invalidValue: 0x7fff }],
  [FitBaseType.Sint32, { size: 4, invalidValue: 0x7fffffff }],
  [FitBaseType.Float32, { size: 4, invalidValue: NaN }],
  [FitBaseType.Float64, { size: 8, invalidValue: NaN }],
];

const NUMBER_TYPES = new Map(
  NUMBER_TYPE_ENTRIES.map(([baseType, type]) => [baseType & BASE_TYPE_MASK, type]),
);

export function findNumberType(baseType: number): NumberType | undefined {
  return NUMBER_TYPES.get(baseType & BASE_TYPE_MASK);
}

export function isFloatType(baseType: number): boolean {
  const typeNumber = baseType & BASE_TYPE_MASK;
  return typeNumber === FLOAT32_NUMBER || typeNumber === FLOAT64_NUMBER;
}

/**
 * Returns a reader that gives NaN for a missing value. Returns null for a field that is absent, is no
 * number, or is too small for its type.
 */
export function createNumberReader(
  field: FitField | undefined,
  { scale, offset: valueOffset }: Pick<FitFieldSpec, 'scale' | 'offset'>,
): FieldReader<number> | null {
  const type = field && findNumberType(field.baseType);
  if (!type || field.size < type.size) return null;
  const { size, invalidValue } = type;
  const { isLittleEndian } = field;
  if (Number.isNaN(invalidValue)) {
    return (bytes, messageOffset) => {
      const view = new DataView(bytes.buffer, bytes.byteOffset + messageOffset + field.offset);
      const value =
        size === 4 ? view.getFloat32(0, isLittleEndian) : view.getFloat64(0, isLittleEndian);
      return value / scale - valueOffset;
    };
  }

  // On Hermes, indexing the bytes takes half the time of a call to a `DataView`.
  const lowByteOffset = isLittleEndian ? field.offset : field.offset + size - 1;
  const step = isLittleEndian ? 1 : -1;
  const range = 0x100 ** size;
  const maxValue = invalidValue || range;
  return (bytes, messageOffset) => {
    const offset = messageOffset + lowByteOffset;
    let value = bytes[offset];
    if (size > 1) value += bytes[offset + step] * 0x100;
    if (size > 2)
      value += bytes[offset + 2 * step] * 0x10000 + bytes[offset + 3 * step] * 0x1000000;
    if (value === invalidValue) return NaN;
    return (value > maxValue ? value - range : value) / scale - valueOffset;
  };
}

function createTextReader({ offset, size }: FitField): FieldReader<string> {
  return (bytes, messageOffset) => {
    const textBytes = bytes.subarray(messageOffset + offset, messageOffset + offset + size);
    // Devices leave old bytes after the terminator.
    return new TextDecoder().decode(textBytes).split('\0')[0];
  };
}

/** Returns a reader of the numbers and texts that `spec` lists, for messages with `fields`. */
export function createValuesReader<Spec extends FitMessageSpec>(
  fields: FitFields,
  spec: Spec,
): FieldReader<FitValues<Spec>> {
  const readers: { name: string; readValue: FieldReader<unknown> }[] = [];
  for (const name in spec.fields) {
    const fieldSpec = spec.fields[name];
    const field = fields.get(fieldSpec.number);
    if (!field) continue;
    const readValue =
      fieldSpec.form === 'text' ? createTextReader(field) : createNumberReader(field, fieldSpec);
    if (readValue) readers.push({ name, readValue });
  }
  return (bytes, messageOffset) => {
    const values: Record<string, unknown> = {};
    for (const { name, readValue } of readers) {
      const value = readValue(bytes, messageOffset);
      if (!Number.isNaN(value)) values[name] = value;
    }
    return values as FitValues<Spec>;
  };
}

/** Returns the value at `index` among the little-endian 12-bit values that start at `offset`. */
export function readUint12(bytes: Uint8Array, offset: number, index: number): number {
  const wordOffset = offset + index + (index >> 1);
  const word = bytes[wordOffset] | (bytes[wordOffset + 1] << 8);
  return index & 1 ? word >> 4 : word & (UINT12_RANGE - 1);
}

/** A field of bytes is missing if all of them are 0xff. */
export function hasValidBytes(bytes: Uint8Array, offset: number, size: number): boolean {
  for (let index = offset; index < offset + size; index += 1) {
    if (bytes[index] !== 0xff) return true;
  }
  return false;
}

/** Returns the next value of `counter`, of which the file stores only `lowBits`: the lowest 12. */
export function advanceCounter(counter: number, lowBits: number): number {
  return counter + ((lowBits - counter) & (UINT12_RANGE - 1));
}
