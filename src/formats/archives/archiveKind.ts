import type { ImportedTrack } from '../track';
import type { ArchiveEntry } from './archiveEntry';
import type { ArchiveProblem } from './archiveError';
import type { ArchiveReader } from './ArchiveReader';
import type { WorkoutSource } from './workoutSource';

export type ArchiveKindName = 'backup' | 'appleHealth' | 'strava' | 'garmin' | 'files';

/** One workout, or one failure. With both, the workout is what could be read despite the problem. */
export interface ScanResult {
  /** From `getDisplayName`. */
  fileName: string;
  workout: { track: ImportedTrack; source: WorkoutSource } | null;
  problem: ArchiveProblem | null;
  /** True when the problem is with the file that lists an export's workouts. */
  isIndex?: boolean;
}

export interface FoundExport {
  /** No later kind sees these entries. Never empty. */
  entries: readonly ArchiveEntry[];
  /** Holds one file's workouts at a time. Rejects only as `getArchiveProblem` does. */
  scan(): AsyncIterable<ScanResult> | Iterable<ScanResult>;
}

/** One service's layout of an export. `ARCHIVE_KINDS` lists them. */
export interface ArchiveKind {
  name: ArchiveKindName;
  /** Resolves the first export of this kind among `entries`, or null. */
  findExport(entries: readonly ArchiveEntry[], reader: ArchiveReader): Promise<FoundExport | null>;
}
