import { createReadStream, statSync } from 'node:fs';
import path from 'node:path';
import { readTrackFile } from '@/formats/readTrackFile';
import type { ImportedTrack } from '@/formats/track';
import { assertTrackFileSize, TrackFileError } from '@/formats/trackFileError';
import { describeTrackFileError } from '@/presentation/files/trackFileTexts';
import { skipYield } from '@/utils/task';
import { EMPTY_CONTENT } from '@/workout/model/emptyContent';
import type { WorkoutContent } from '@/workout/model/workout';

/** npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD. */
export function resolveArgumentPath(file: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', file);
}

export async function readTracks(file: string): Promise<ImportedTrack[]> {
  const filePath = resolveArgumentPath(file);
  assertTrackFileSize(statSync(filePath).size);
  return readTrackFile(createReadStream(filePath), skipYield);
}

export function printFileError(file: string, error: unknown): void {
  const cause = error instanceof TrackFileError ? describeTrackFileError(error).message : error;
  console.error(`${file}: ${cause}`);
}

/** Where the app would ask for the activity, it is "other". */
export function toWorkoutContent(track: ImportedTrack): WorkoutContent {
  const activityType = track.activityType ?? 'other';
  return { ...EMPTY_CONTENT, ...track, activityType };
}
