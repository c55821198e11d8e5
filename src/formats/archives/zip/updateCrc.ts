const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit += 1) crc = (crc & 1 ? 0xedb88320 : 0) ^ (crc >>> 1);
  return crc;
});

export function updateCrc(previousCrc: number, bytes: Uint8Array): number {
  const table = CRC_TABLE;
  const { length } = bytes;
  let crc = ~previousCrc;
  for (let index = 0; index < length; index += 1) {
    crc = table[(crc ^ bytes[index]) & 0xff] ^ (crc >>> 8);
  }
  return ~crc >>> 0;
}
