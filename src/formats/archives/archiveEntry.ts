import { z } from 'zod';
import { ZIP_ENTRY_SCHEMA } from './zip/zipEntry';

const MAX_NAME_LENGTH = 80;

export const ENTRY_LOCATION_SCHEMA = z.object({
  /** A file in the directory of the import. The app chose this name. */
  fileName: z.string(),
  /** Null for the whole file. */
  zipEntry: ZIP_ENTRY_SCHEMA.nullable(),
});

export type EntryLocation = z.infer<typeof ENTRY_LOCATION_SCHEMA>;

/** A picked file, or a file in a picked ZIP at any depth. */
export interface ArchiveEntry {
  /** A ZIP counts as a directory. It is only compared and displayed, and never opened or stored. */
  path: string;
  location: EntryLocation;
  packedBytes: number;
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** The result is empty, or ends with a slash. */
export function getDirectoryPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/') + 1);
}

/** Returns the base name without an email address, with which Garmin starts each name. */
export function getDisplayName(path: string): string {
  const name = getBaseName(path).slice(-MAX_NAME_LENGTH);
  return name.replace(/^.*(?:@|%40)[^_\s]*?(?:[_\s]|(?=(?:\.(?:fit|gpx|tcx|gz|zip))*$))/i, '…');
}

/** A picked file is always tried, whatever its name. */
export function isWorkoutFile({ path, location }: ArchiveEntry): boolean {
  return location.zipEntry === null || /\.(fit|gpx|tcx)(\.gz)?$/i.test(path.slice(-7));
}
