import { findNumberType, type FitField } from './fitFields';

/** The header, a reserved byte, the byte order, the message number and the field count. */
const FIXED_PART_SIZE = 6;
const FIELD_DEFINITION_SIZE = 3;
const DEVELOPER_FIELDS_FLAG = 0x20;

/** The layout of the messages that follow it under the same local number. */
export interface FitDefinition {
  messageNumber: number;
  /** Without the message's header. */
  messageSize: number;
  fields: FitField[];
  developerFields: FitField[];
}

/** Returns the size of the definition at `offset`, or NaN if `bytes` end before that is known. */
export function measureDefinition(bytes: Uint8Array, offset: number): number {
  const size = FIXED_PART_SIZE + bytes[offset + FIXED_PART_SIZE - 1] * FIELD_DEFINITION_SIZE;
  const hasDeveloperFields = (bytes[offset] & DEVELOPER_FIELDS_FLAG) !== 0;
  return hasDeveloperFields ? size + 1 + bytes[offset + size] * FIELD_DEFINITION_SIZE : size;
}

function isFloat({ baseType }: FitField): boolean {
  return Number.isNaN(findNumberType(baseType)?.invalidValue);
}

/** `bytes` are one whole definition, from its header. */
export function parseDefinition(bytes: Uint8Array): FitDefinition {
  const isLittleEndian = bytes[2] === 0;
  let messageSize = 0;
  const parseFields = (startOffset: number, endOffset: number): FitField[] => {
    const fields: FitField[] = [];
    for (let offset = startOffset; offset < endOffset; offset += FIELD_DEFINITION_SIZE) {
      const size = bytes[offset + 1];
      const baseType = bytes[offset + 2];
      fields.push({ number: bytes[offset], offset: messageSize, size, baseType, isLittleEndian });
      messageSize += size;
    }
    return fields;
  };
  const fieldsEndOffset = FIXED_PART_SIZE + bytes[FIXED_PART_SIZE - 1] * FIELD_DEFINITION_SIZE;
  // No standard field that the app uses is a float, and one could make a time infinite.
  const fields = parseFields(FIXED_PART_SIZE, fieldsEndOffset).filter((field) => !isFloat(field));
  const developerFields = parseFields(fieldsEndOffset + 1, bytes.length);
  const messageNumber = isLittleEndian ? bytes[3] | (bytes[4] << 8) : (bytes[3] << 8) | bytes[4];
  return { messageNumber, messageSize, fields, developerFields };
}
