import { StorageError } from '@/utils/storageError';
import { getDisplayName, type ArchiveEntry } from './archiveEntry';
import { ArchiveError, assertArchiveLimit, getArchiveProblem } from './archiveError';
import type { ScanResult } from './archiveKind';
import type { ArchiveReader } from './ArchiveReader';
import { readDirectory } from './zip/readDirectory';
import { hasZipSignature, type ZipEntry } from './zip/zipEntry';

/** Garmin's export has two levels, and three if the athlete compresses it again. */
const MAX_ZIP_DEPTH = 3;
const LISTED_EXTENSIONS = ['fit', 'gpx', 'tcx', 'gz', 'zip', 'csv', 'json', 'xml', 'kml', 'kmz'];

/** A picked file in the directory of the import. */
export interface KeptFile {
  fileName: string;
  /** The name that another app gave it. */
  pickedName: string;
}

export interface EntryListing {
  entries: ArchiveEntry[];
  /** One for each ZIP that could not be listed in full. */
  failures: ScanResult[];
}

/** Finder adds a file of metadata for each file, with "._" before the same name. */
function isListed(path: string): boolean {
  const extension = path.slice(path.lastIndexOf('.') + 1).toLowerCase();
  return LISTED_EXTENSIONS.includes(extension) && !path.includes('/._');
}

function isNestedZip({ path }: ArchiveEntry): boolean {
  return path.slice(-4).toLowerCase() === '.zip';
}

/** Lists the files in ZIPs, and counts them against the limits. */
export class ZipLister {
  private entryCount = 0;
  private unpackedBytes = 0;

  constructor(private readonly reader: ArchiveReader) {}

  /** Calls `onEntry` for each entry that some kind may read. Rejects if the directory is damaged. */
  async listZip(
    fileName: string,
    zipPath: string,
    onEntry: (entry: ArchiveEntry) => void,
  ): Promise<void> {
    const addEntry = (name: string, zipEntry: ZipEntry): void => {
      this.entryCount += 1;
      assertArchiveLimit(this.entryCount, 'entryCount');
      const path = `${zipPath}/${name.replaceAll('\\', '/')}`;
      if (!isListed(path)) return;
      this.unpackedBytes += zipEntry.unpackedBytes;
      assertArchiveLimit(this.unpackedBytes, 'unpackedBytes');
      onEntry({ path, location: { fileName, zipEntry }, packedBytes: zipEntry.packedBytes });
    };
    const file = await this.reader.openFile(fileName);
    const isWhole = await readDirectory(file, addEntry, this.reader.yieldControl).finally(
      file.close,
    );
    if (!isWhole) throw new ArchiveError('damagedDirectory');
  }
}

/** A directory can be read only with random access. Resolves the name of the temporary file. */
async function extractZip({ location }: ArchiveEntry, reader: ArchiveReader): Promise<string> {
  const sizeBytes = location.zipEntry?.unpackedBytes ?? 0;
  if (sizeBytes > (await reader.files.getFreeBytes())) {
    throw new StorageError(`A nested ZIP of ${sizeBytes} bytes exceeds the free space`);
  }
  return reader.writeTemporaryFile(reader.readEntry(location));
}

/**
 * Resolves `keptFiles` with each ZIP replaced by the files in it. `onExtract` is called with the
 * nested ZIPs of each level before they are extracted.
 */
export async function listEntries(
  keptFiles: readonly KeptFile[],
  reader: ArchiveReader,
  onExtract: (zips: readonly ArchiveEntry[]) => Promise<void>,
): Promise<EntryListing> {
  const lister = new ZipLister(reader);
  const listing: EntryListing = { entries: [], failures: [] };
  let zips: ArchiveEntry[] = [];
  for (const { fileName, pickedName } of keptFiles) {
    const file = await reader.openFile(fileName);
    const isZip = hasZipSignature(await file.readBytes(0, 4).finally(file.close));
    const entry = { location: { fileName, zipEntry: null }, packedBytes: file.sizeBytes };
    // Two picked ZIPs can have the same name.
    if (isZip) zips.push({ ...entry, path: `${fileName}/${pickedName}` });
    else listing.entries.push({ ...entry, path: pickedName });
    await reader.yieldControl();
  }

  for (let depth = 1; zips.length > 0; depth += 1) {
    const nestedZips: ArchiveEntry[] = [];
    if (depth > 1) await onExtract(zips);
    for (const zip of zips) {
      try {
        if (depth > MAX_ZIP_DEPTH) throw new ArchiveError('zipNesting');
        const fileName = depth > 1 ? await extractZip(zip, reader) : zip.location.fileName;
        await lister.listZip(fileName, zip.path, (entry) =>
          (isNestedZip(entry) ? nestedZips : listing.entries).push(entry),
        );
      } catch (error) {
        const problem = getArchiveProblem(error);
        listing.failures.push({ fileName: getDisplayName(zip.path), workout: null, problem });
      }
      await reader.yieldControl();
    }
    zips = nestedZips;
  }
  return listing;
}
