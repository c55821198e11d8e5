import type { RandomAccessFile } from '@/types/services';
import { skipYield } from '@/utils/task';
import { openMemoryFile } from '@dev/fakes/MemoryBatchFiles';
import { buildZip } from '@test/builders/archives';
import { readDirectory } from './readDirectory';

/** Returns a file of `zeroCount` zeros followed by `bytes`. */
function buildSparseFile(zeroCount: number, bytes: Uint8Array): RandomAccessFile {
  return {
    ...openMemoryFile(bytes),
    sizeBytes: zeroCount + bytes.length,
    readBytes: async (offset, length) =>
      Uint8Array.from({ length }, (_, index) => bytes[offset + index - zeroCount] ?? 0),
  };
}

describe('readDirectory', () => {
  it('restores the offsets that wrapped in a ZIP over 4 GB without ZIP64', async () => {
    const fieldsByName = { b: { offset: 4e9 }, c: { offset: 7 } };
    const file = buildSparseFile(2 ** 32, buildZip({ a: '', b: '', c: '' }, { fieldsByName }));
    const offsets: number[] = [];

    await readDirectory(file, (_name, entry) => offsets.push(entry.headerOffset), skipYield);

    expect(offsets).toEqual([0, 4_000_000_000, 4_294_967_303]);
  });

  it('reads 70,000 entries although their count wrapped', async () => {
    const zip = Buffer.from(buildZip({ a: '' }));
    const header = zip.subarray(zip.indexOf('PK\x01\x02'), -22);
    const end = zip.subarray(-22);
    end.writeUInt16LE(70_000 - 65_536, 10);
    end.writeBigUInt64LE(BigInt(70_000 * header.length), 12);
    const file = openMemoryFile(Buffer.concat([...Array(70_000).fill(header), end]));
    let entryCount = 0;

    const isWhole = await readDirectory(file, () => (entryCount += 1), skipYield);

    expect({ entryCount, isWhole }).toEqual({ entryCount: 70_000, isWhole: true });
  });

  it('refuses a million entries by their stated count', async () => {
    const end = Buffer.from(buildZip({}, { isZip64: true }));
    end.writeUInt32LE(1e6, 32);
    end.writeUInt32LE(6e7, 40);
    end.writeUInt32LE(6e7, 64);

    await expect(
      readDirectory(buildSparseFile(6e7, end), jest.fn(), skipYield),
    ).rejects.toMatchObject({
      limit: 'entryCount',
    });
  });
});
