// A developer field of any type replaces the standard field of the same name, so values are checked.

const UINT12_RANGE = 0x1000;
/** The library reports this byte as null, also inside packed data. */
const INVALID_BYTE = 0xff;

/** Returns `value / divisor`, or null if `value` is not a finite number. */
export function readFitNumber(value: unknown, divisor = 1): number | null {
  return typeof value === 'number' && Number.isFinite(value) ? value / divisor : null;
}

export function readFitTime(value: unknown): number | null {
  return value instanceof Date ? readFitNumber(value.getTime()) : null;
}

export function readFitDurationMs(value: unknown): number | null {
  const seconds = readFitNumber(value);
  return seconds === null ? null : Math.round(seconds * 1000);
}

/** Returns the little-endian 12-bit values that are packed in the byte array `value`. */
export function unpackUint12(value: unknown): number[] {
  const bytes: number[] = Array.isArray(value) ? value.map((byte) => byte ?? INVALID_BYTE) : [];
  if (bytes.every((byte) => byte === INVALID_BYTE)) return [];
  return Array.from({ length: Math.floor(bytes.length / 1.5) }, (_, index) => {
    const offset = Math.floor(index * 1.5);
    const word = bytes[offset] | (bytes[offset + 1] << 8);
    return index % 2 === 0 ? word % UINT12_RANGE : word >> 4;
  });
}

/** Returns the next value of `counter`, of which the file stores only `lowBits`: the lowest 12. */
export function advanceCounter(counter: number, lowBits: number): number {
  return counter + ((lowBits - counter) & (UINT12_RANGE - 1));
}
