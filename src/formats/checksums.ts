const CRC16_POLYNOMIAL = 0xa001;
const CRC32_POLYNOMIAL = 0xedb88320;

/** The CRC of each byte, and of each half of a little-endian 32-bit word whose other half is 0. */
interface CrcTables {
  byteTable: Int32Array;
  lowTable: Uint16Array | Int32Array;
  highTable: Uint16Array | Int32Array;
}

// Built at their first use, which takes about 5 ms.
let crc16Tables: CrcTables | undefined;
let crc32Tables: CrcTables | undefined;

function createTables(polynomial: number): CrcTables {
  const byteTable = Int32Array.from({ length: 0x100 }, (_, byte) => {
    let crc = byte;
    for (let bit = 0; bit < 8; bit += 1) crc = (crc & 1 ? polynomial : 0) ^ (crc >>> 1);
    return crc;
  });
  const highTable = polynomial > 0xffff ? new Int32Array(0x10000) : new Uint16Array(0x10000);
  const lowTable = highTable.slice();
  for (let half = 0; half < 0x10000; half += 1) {
    const crc = byteTable[half & 0xff] ^ (half >>> 8);
    highTable[half] = byteTable[crc & 0xff] ^ (crc >>> 8);
  }
  for (let half = 0; half < 0x10000; half += 1) {
    const crc = highTable[half];
    lowTable[half] = highTable[crc & 0xffff] ^ (crc >>> 16);
  }
  return { byteTable, lowTable, highTable };
}

/** Leaves out the bytes after the last whole word. Every phone is little-endian. */
function viewAsWords(bytes: Uint8Array): Int32Array {
  const { buffer, byteOffset } = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  return new Int32Array(buffer, byteOffset, bytes.length >> 2);
}

function updateCrc(previousCrc: number, bytes: Uint8Array, tables: CrcTables): number {
  const { byteTable, lowTable, highTable } = tables;
  const words = viewAsWords(bytes);
  let crc = previousCrc;
  for (let index = 0, { length } = words; index < length; index += 1) {
    const word = crc ^ words[index];
    crc = lowTable[word & 0xffff] ^ highTable[word >>> 16];
  }
  for (let index = words.byteLength; index < bytes.length; index += 1) {
    crc = byteTable[(crc ^ bytes[index]) & 0xff] ^ (crc >>> 8);
  }
  return crc;
}

/** The checksum of FIT. `previousCrc` is that of the bytes before `bytes`, or 0. */
export function updateCrc16(previousCrc: number, bytes: Uint8Array): number {
  crc16Tables ??= createTables(CRC16_POLYNOMIAL);
  return updateCrc(previousCrc, bytes, crc16Tables);
}

/** The checksum of gzip and ZIP. `previousCrc` is that of the bytes before `bytes`, or 0. */
export function updateCrc32(previousCrc: number, bytes: Uint8Array): number {
  crc32Tables ??= createTables(CRC32_POLYNOMIAL);
  return ~updateCrc(~previousCrc, bytes, crc32Tables) >>> 0;
}
