import { crc32, inflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import { joinChunks } from '@/utils/fileChunks';
import { skipYield } from '@/utils/task';
import { NOW_MS } from '@test/builders/workouts';
import { deflateEntry, writeZip } from './writeZip';

/** Each is a short pattern, repeated up to a length that is often a whole number of blocks. */
const chunkLists = fc.array(
  fc
    .tuple(
      fc.oneof(fc.nat(40_000), fc.constantFrom(1, 8191, 8192, 32_768, 98_304)),
      fc.oneof(fc.uint8Array({ minLength: 1, maxLength: 300 }), fc.constant(Uint8Array.of(0))),
    )
    .map(([length, pattern]) => Buffer.alloc(length, pattern)),
  { maxLength: 6 },
);

describe('deflateEntry', () => {
  it('gives what zlib inflates to the source, and its checksum', async () => {
    const checkChunks = async (source: Buffer[]) => {
      const { chunks, crc } = await deflateEntry(source, skipYield);
      const expected = Buffer.concat(source);
      expect([inflateRawSync(Buffer.concat(chunks)).equals(expected), crc]).toEqual([
        true,
        crc32(expected),
      ]);
    };

    await fc.assert(fc.asyncProperty(chunkLists, checkChunks), {
      seed: 1,
      numRuns: 40,
    });
  });
});

describe('writeZip', () => {
  it('refuses a file that would need ZIP64', async () => {
    const entry = { name: 'a', crc: 0, sizeBytes: 3e9, deflatedBytes: 3e9, chunks: [] };

    await expect(joinChunks(writeZip([entry, entry], NOW_MS))).rejects.toThrow(RangeError);
  });
});
