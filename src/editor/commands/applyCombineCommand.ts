import type { ImportedTrack } from '@/formats/track';
import type { Task } from '@/utils/task';
import { alignRecordings, getCombineError } from '@/workout/edits/combine/alignRecordings';
import { getSourceSide, type CombineSources } from '@/workout/edits/combine/combineSources';
import { combineWorkouts } from '@/workout/edits/combine/combineWorkouts';
import type { ActivityType } from '@/workout/model/activity';
import type { WorkoutContent, WorkoutRecord } from '@/workout/model/workout';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import type { DraftWorkout } from '../draft/draft';
import { createTrackContent } from '../trackImport/trackContent';

/** A stored workout, which then becomes an original too, or the track of a file. */
export type OtherRecording = { record: WorkoutRecord } | { track: ImportedTrack };

export type CombineSelection = OtherRecording & {
  activityType: ActivityType;
  /** Added to the times of the other recording. */
  offsetMs: number;
  sources: CombineSources;
};

/** A file's values are read as `activityType`. A stored workout keeps its own activity. */
export function* readOtherContent(
  other: OtherRecording,
  activityType: ActivityType,
): Task<WorkoutContent> {
  return 'record' in other
    ? other.record.content
    : yield* createTrackContent(other.track, activityType);
}

/** Returns null if the two recordings do not overlap. */
export function* applyCombineCommand(
  draft: DraftWorkout,
  selection: CombineSelection,
  capabilities: StoreCapabilities,
): Task<DraftWorkout | null> {
  const { activityType, offsetMs, sources } = selection;
  const base = draft.content;
  const other = yield* readOtherContent(selection, activityType);
  if (getCombineError(base, other, offsetMs)) return null;
  const pair = yield* alignRecordings({ base, other }, offsetMs, activityType, capabilities);
  const isRouteTaken = getSourceSide(pair, sources, 'route') === 'other';
  return {
    ...draft,
    content: yield* combineWorkouts(pair, sources),
    routeOrigin: isRouteTaken && 'track' in selection ? 'gpx' : draft.routeOrigin,
    isRouteUntimed: draft.isRouteUntimed && !isRouteTaken,
    originals: 'record' in selection ? [...draft.originals, selection.record] : draft.originals,
  };
}
