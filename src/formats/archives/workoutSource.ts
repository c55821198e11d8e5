import { z } from 'zod';
import { runTask } from '@/utils/task';
import { BACKUP_SOURCE_SCHEMA } from '../backup/backupKind';
import type { ImportedTrack } from '../track';
import { TrackFileError } from '../trackFileError';
import { APPLE_SOURCE_SCHEMA, readAppleWorkout } from './apple/readAppleWorkout';
import type { EntryLocation } from './archiveEntry';
import type { ArchiveReader } from './ArchiveReader';
import { createListedTrack } from './listedWorkout';
import {
  createFileTrack,
  FILE_SOURCE_SCHEMA,
  readWorkoutFile,
  ROW_SOURCE_SCHEMA,
  type FileContent,
} from './workoutFiles';

export const WORKOUT_SOURCE_SCHEMA = z.discriminatedUnion('type', [
  FILE_SOURCE_SCHEMA,
  ROW_SOURCE_SCHEMA,
  APPLE_SOURCE_SCHEMA,
  BACKUP_SOURCE_SCHEMA,
]);

/** All that is needed to read one workout again after a restart, without listing its archive. */
export type WorkoutSource = z.infer<typeof WORKOUT_SOURCE_SCHEMA>;

/** Returns a function that resolves the same track for a source as the scan did. */
export function createSourceReader(
  reader: ArchiveReader,
): (source: WorkoutSource) => Promise<ImportedTrack> {
  /** Caches the last file with several workouts, so that it is parsed once. */
  let lastFile: { key: string; content: FileContent } | undefined;

  const readFileTrack = async (location: EntryLocation, index: number): Promise<ImportedTrack> => {
    const key = JSON.stringify(location);
    const content =
      key === lastFile?.key ? lastFile.content : await readWorkoutFile(location, reader);
    if (content.tracks.length > 1) lastFile = { key, content };
    if (index < content.tracks.length) return content.tracks[index];
    throw content.error ?? new TrackFileError('noPoints');
  };

  return async (source) => {
    switch (source.type) {
      case 'file': {
        const track = await readFileTrack(source.location, source.trackIndex);
        return runTask(createFileTrack(track, source), reader.yieldControl);
      }
      case 'backup':
        return readFileTrack(source.location, 0);
      case 'row':
        return runTask(createListedTrack(source.row), reader.yieldControl);
      case 'appleHealth':
        return (await readAppleWorkout(source, reader)).track;
    }
  };
}
