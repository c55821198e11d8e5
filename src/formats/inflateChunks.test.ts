import { deflateRawSync } from 'node:zlib';
import { concatBytes, joinChunks } from '@/utils/fileChunks';
import { openMemoryFile } from '@dev/fakes/MemoryBatchFiles';
import { inflateChunks } from './inflateChunks';
import { readRange } from './archives/zip/readZipEntry';

const EMPTY_STORED_BLOCK = Uint8Array.of(0, 0, 0, 0xff, 0xff);
const RESERVED_BLOCK_TYPE = Uint8Array.of(0b111);

function inflateBytes(packed: Uint8Array) {
  return inflateChunks(readRange(openMemoryFile(packed), 0, packed.length), 'raw');
}

function buildBytes(length: number) {
  return Uint8Array.from({ length }, (_, index) => (index * index) / 1009);
}

describe('inflateChunks', () => {
  it.each([
    ['no bytes', 0, 6],
    ['bytes that fill the first chunk', 256, 6],
    ['bytes that fill the second chunk', 256 + 8192, 6],
    ['several chunks of input', 100_000, 6],
    ['stored blocks that are longer than a chunk', 100_000, 0],
  ])('restores %s', async (_name, length, level) => {
    const bytes = buildBytes(length);

    const inflated = await joinChunks(inflateBytes(deflateRawSync(bytes, { level })));

    expect(Buffer.compare(inflated, bytes)).toBe(0);
  });

  it('bounds each chunk of highly compressed data', async () => {
    const lengths = [];

    for await (const chunk of inflateBytes(deflateRawSync(new Uint8Array(20_000)))) {
      lengths.push(chunk.length);
    }

    expect(lengths).toEqual([256, 8192, 8192, 3360]);
  });

  it('ignores padding after the last block', async () => {
    const packed = concatBytes([deflateRawSync(Uint8Array.of(1, 2, 3)), new Uint8Array(40_000)]);

    expect(await joinChunks(inflateBytes(packed))).toEqual(Uint8Array.of(1, 2, 3));
  });

  it.each([
    ['an invalid block', RESERVED_BLOCK_TYPE],
    ['a whole chunk of empty blocks', concatBytes(Array(4000).fill(EMPTY_STORED_BLOCK))],
  ])('rejects %s', async (_name, packed) => {
    await expect(joinChunks(inflateBytes(packed))).rejects.toMatchObject({
      reason: 'malformed',
    });
  });
});
