const CRC16_POLYNOMIAL = 0xa001;
const CRC32_POLYNOMIAL = 0xedb88320;

/** The CRC of each byte, and of each little-endian 16-bit word. */
interface CrcTables {
  byteTable: Int32Array;
  wordTable: Uint16Array | Int32Array;
}

// Built at their first use, which takes about 3 ms.
let crc16Tables: CrcTables | undefined;
let crc32Tables: CrcTables | undefined;

function createTables(polynomial: number): CrcTables {
  const byteTable = Int32Array.from({ length: 0x100 }, (_, byte) => {
    let crc = byte;
    for (let bit = 0; bit < 8; bit += 1) crc = (crc & 1 ? polynomial : 0) ^ (crc >>> 1);
    return crc;
  });
  const wordTable = polynomial > 0xffff ? new Int32Array(0x10000) : new Uint16Array(0x10000);
  for (let word = 0; word < 0x10000; word += 1) {
    const crc = byteTable[word & 0xff] ^ (word >>> 8);
    wordTable[word] = byteTable[crc & 0xff] ^ (crc >>> 8);
  }
  return { byteTable, wordTable };
}

/** Leaves out an odd last byte. Every phone is little-endian. */
function viewAsWords(bytes: Uint8Array): Uint16Array {
  const { buffer, byteOffset } = bytes.byteOffset % 2 === 0 ? bytes : new Uint8Array(bytes);
  return new Uint16Array(buffer, byteOffset, bytes.length >> 1);
}

function addOddByte(crc: number, bytes: Uint8Array, byteTable: Int32Array): number {
  if (bytes.length % 2 === 0) return crc;
  return byteTable[(crc ^ bytes[bytes.length - 1]) & 0xff] ^ (crc >>> 8);
}

/** The checksum of FIT. `previousCrc` is that of the bytes before `bytes`, or 0. */
export function updateCrc16(previousCrc: number, bytes: Uint8Array): number {
  const { byteTable, wordTable } = (crc16Tables ??= createTables(CRC16_POLYNOMIAL));
  const words = viewAsWords(bytes);
  let crc = previousCrc;
  for (let index = 0, { length } = words; index < length; index += 1) {
    crc = wordTable[crc ^ words[index]];
  }
  return addOddByte(crc, bytes, byteTable);
}

/** The checksum of gzip and ZIP. `previousCrc` is that of the bytes before `bytes`, or 0. */
export function updateCrc32(previousCrc: number, bytes: Uint8Array): number {
  const { byteTable, wordTable } = (crc32Tables ??= createTables(CRC32_POLYNOMIAL));
  const words = viewAsWords(bytes);
  let crc = ~previousCrc;
  for (let index = 0, { length } = words; index < length; index += 1) {
    crc = wordTable[(crc ^ words[index]) & 0xffff] ^ (crc >>> 16);
  }
  return ~addOddByte(crc, bytes, byteTable) >>> 0;
}
