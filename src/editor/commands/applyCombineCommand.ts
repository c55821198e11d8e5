import type { ImportedTrack } from '@/formats/track';
import type { Task } from '@/utils/task';
import { removeMetric } from '@/workout/edits/changeActivity';
import { alignRecordings, getCombineError } from '@/workout/edits/combine/alignRecordings';
import { getSourceSide, type CombineSources } from '@/workout/edits/combine/combineSources';
import { combineWorkouts } from '@/workout/edits/combine/combineWorkouts';
import { isJoinedAsLeg } from '@/workout/edits/convertToLeg';
import type { ActivityType } from '@/workout/model/activity';
import type { SampledMetricKind } from '@/workout/model/metric';
import type { WorkoutContent, WorkoutRecord } from '@/workout/model/workout';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { isKindImportable } from '@/workout/store/metricAvailability';
import type { DraftWorkout } from '../draft/draft';
import { createTrackContent, listTrackKinds } from '../trackImport/trackContent';

/** A stored workout, which then becomes an original too, or the track of a file. */
export type OtherRecording = { record: WorkoutRecord } | { track: ImportedTrack };

export type CombineSelection = OtherRecording & {
  activityType: ActivityType;
  /** Added to the times of the other recording. */
  offsetMs: number;
  sources: CombineSources;
};

interface OtherContent {
  content: WorkoutContent;
  /** Kinds in a file that the activity does not have or the store cannot hold. */
  unusableKinds: SampledMetricKind[];
}

/** A file is read as `activityType`. A stored workout or a triathlon's leg keeps its own activity. */
export function* readOtherContent(
  other: OtherRecording,
  base: WorkoutContent,
  activityType: ActivityType,
  capabilities: StoreCapabilities,
): Task<OtherContent> {
  if ('record' in other) return { content: other.record.content, unusableKinds: [] };
  const legType = isJoinedAsLeg(base, activityType) ? other.track.activityType : null;
  let content: WorkoutContent = yield* createTrackContent(other.track, legType ?? activityType);
  const unusableKinds = listTrackKinds(content).filter(
    (kind) => !isKindImportable(kind, content, capabilities),
  );
  for (const kind of unusableKinds) content = yield* removeMetric(content, kind);
  return { content, unusableKinds };
}

/** Returns null if the two recordings do not overlap. */
export function* applyCombineCommand(
  draft: DraftWorkout,
  selection: CombineSelection,
  capabilities: StoreCapabilities,
): Task<DraftWorkout | null> {
  const { activityType, offsetMs, sources } = selection;
  const base = draft.content;
  const { content: other } = yield* readOtherContent(selection, base, activityType, capabilities);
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
