import { z } from 'zod';

export const ZIP_SIGNATURES = {
  localHeader: 0x04034b50,
  centralHeader: 0x02014b50,
  end: 0x06054b50,
};
export const ZIP_METHODS = { stored: 0, deflated: 8 };

/** Without ZIP64, Finder writes offsets and sizes modulo this. */
export const UINT32_RANGE = 2 ** 32;

export const ZIP_ENTRY_SCHEMA = z.object({
  headerOffset: z.number(),
  method: z.int(),
  isEncrypted: z.boolean(),
  crc: z.int(),
  packedBytes: z.number(),
  unpackedBytes: z.number(),
});

/** What the central directory states of an entry, other than its name. */
export type ZipEntry = z.infer<typeof ZIP_ENTRY_SCHEMA>;

export function hasZipSignature(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 8;
}

export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * UINT32_RANGE;
}
