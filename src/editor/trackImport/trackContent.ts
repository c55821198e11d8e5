import { resolveTrack } from '@/formats/resolveTrack';
import type { ImportedTrack } from '@/formats/track';
import type { Task } from '@/utils/task';
import type { MergedPart } from '@/workout/edits/mergeParts';
import type { ActivityType } from '@/workout/model/activity';
import { EMPTY_CONTENT } from '@/workout/model/emptyContent';
import type { WorkoutContent } from '@/workout/model/workout';

/** A file's track, read as one activity type. */
export type TrackContent = WorkoutContent & Omit<ImportedTrack, 'activityType'>;

/** A value of a file that the athlete accepts or declines. */
export type ImportKey = MergedPart | 'activityType' | 'times';

export function* createTrackContent(
  track: ImportedTrack,
  activityType: ActivityType,
): Task<TrackContent> {
  return { ...EMPTY_CONTENT, ...(yield* resolveTrack(track, activityType)), activityType };
}

/** False for what a course has whoever follows it, and true for what one person recorded on it. */
export function isRecordingKey(key: ImportKey): boolean {
  return !['route', 'distance', 'elevation', 'activityType'].includes(key);
}
