import { isFloatType, type FitField, type FitFields } from './fitFields';

/** The header, a reserved byte, the byte order, the message number and the field count. */
const FIXED_PART_SIZE = 6;
const FIELD_DEFINITION_SIZE = 3;
const DEVELOPER_FIELDS_FLAG = 0x20;

/** The layout of the messages that follow it under the same local number. */
export interface FitDefinition {
  messageNumber: number;
  /** Without the message's header. */
  messageSize: number;
  fields: FitFields;
  developerFields: FitField[];
}

/** Returns the size of the definition at `offset`, or NaN if `bytes` end before that is known. */
export function measureDefinition(bytes: Uint8Array, offset: number): number {
  const size = FIXED_PART_SIZE + bytes[offset + FIXED_PART_SIZE - 1] * FIELD_DEFINITION_SIZE;
  const hasDeveloperFields = (bytes[offset] & DEVELOPER_FIELDS_FLAG) !== 0;
  return hasDeveloperFields ? size + 1 + bytes[offset + size] * FIELD_DEFINITION_SIZE : size;
}

/** `bytes` are one whole definition, from its header. */
export function parseDefinition(bytes: Uint8Array): FitDefinition {
  const isLittleEndian = bytes[2] === 0;
  let messageSize = 0;
  const parseField = (offset: number): FitField => {
    const size = bytes[offset + 1];
    const baseType = bytes[offset + 2];
    messageSize += size;
    return { number: bytes[offset], offset: messageSize - size, size, baseType, isLittleEndian };
  };

  const fields = new Map<number, FitField>();
  const fieldsEndOffset = FIXED_PART_SIZE + bytes[FIXED_PART_SIZE - 1] * FIELD_DEFINITION_SIZE;
  for (let offset = FIXED_PART_SIZE; offset < fieldsEndOffset; offset += FIELD_DEFINITION_SIZE) {
    const field = parseField(offset);
    // No standard field that the app uses is a float, and one could make a time infinite.
    if (!isFloatType(field.baseType)) fields.set(field.number, field);
  }
  const developerFields: FitField[] = [];
  for (let offset = fieldsEndOffset + 1; offset < bytes.length; offset += FIELD_DEFINITION_SIZE) {
    developerFields.push(parseField(offset));
  }
  const messageNumber = isLittleEndian ? bytes[3] | (bytes[4] << 8) : (bytes[3] << 8) | bytes[4];
  return { messageNumber, messageSize, fields, developerFields };
}
