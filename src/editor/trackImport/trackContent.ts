import { resolveTrack } from '@/formats/resolveTrack';
import type { ImportedTrack } from '@/formats/track';
import type { Task } from '@/utils/task';
import { hasMetric } from '@/workout/edits/changeActivity';
import type { MergedPart } from '@/workout/edits/mergeParts';
import type { ActivityType } from '@/workout/model/activity';
import { EMPTY_CONTENT } from '@/workout/model/emptyContent';
import type { SampledMetricKind } from '@/workout/model/metric';
import {
  METRIC_DEFINITIONS,
  SERIES_METRIC_KINDS,
  TOTAL_METRIC_KINDS,
} from '@/workout/model/metrics';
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

/** Returns the kinds in `track` that the athlete is asked or told about. */
export function listTrackKinds(track: WorkoutContent): SampledMetricKind[] {
  return [...TOTAL_METRIC_KINDS, ...SERIES_METRIC_KINDS].filter(
    (kind) => hasMetric(track, kind) && !METRIC_DEFINITIONS[kind].isCarried,
  );
}

/** False for what a course has whoever follows it, and true for what one person recorded on it. */
export function isRecordingKey(key: ImportKey): boolean {
  return !['route', 'distance', 'elevation', 'activityType'].includes(key);
}
