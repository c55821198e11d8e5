import { sumLongGapsMs } from '@/formats/sumLongGapsMs';
import type { ImportedTrack } from '@/formats/track';
import type { Task } from '@/utils/task';
import { getOverlapMs } from '@/utils/timeRanges';
import { listDroppedKinds } from '@/workout/edits/changeActivity';
import { isRecordedBeyond } from '@/workout/edits/combine/completeRecording';
import type { ActivityType } from '@/workout/model/activity';
import { hasMarkedLaps } from '@/workout/model/markedLaps';
import type { MetricKind, SampledMetricKind, StatsByKind } from '@/workout/model/metric';
import { MAX_DEVICE_OFFSET_MS } from '@/workout/model/timeline';
import { isSeriesKind } from '@/workout/model/workoutParts';
import { computeWorkoutStats } from '@/workout/series/seriesStats';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { isKindImportable } from '@/workout/store/metricAvailability';
import type { Replay } from '../history/replay';
import { isSameEffort, isSameRoute } from './compareTrack';
import { listDefaultKeys } from './defaultKeys';
import { isLongerCourse } from './longerCourse';
import {
  createTrackContent,
  listTrackKinds,
  type ImportKey,
  type TrackContent,
} from './trackContent';

/** What a file can give a draft. */
interface TrackComparison {
  track: TrackContent;
  /** What the file itself names, and the key `activityType` sets. */
  fileActivityType: ActivityType | null;
  /** What the workout loses when it takes `fileActivityType`. */
  droppedKinds: MetricKind[];
  keys: ImportKey[];
  defaultKeys: ImportKey[];
  /** Kinds in the file that the activity does not have or the store cannot hold. */
  unusableKinds: SampledMetricKind[];
  hasSameRoute: boolean;
  /** True when the file goes on well beyond where the recording starts or stops. */
  canFinishRoute: boolean;
}

/** What the review sheet shows. */
export interface ImportOptions extends TrackComparison {
  stats: StatsByKind;
  /** True when the track lacks over a minute of the workout's recording. */
  isPartial: boolean;
  /** The active time of the route's long gaps. */
  longGapsMs: number;
}

export function* compareWithDraft(
  importedTrack: ImportedTrack,
  activityType: ActivityType,
  base: Replay,
  capabilities: StoreCapabilities,
): Task<TrackComparison> {
  const { content } = base.draft;
  const track = yield* createTrackContent(importedTrack, activityType);
  const fileActivityType = importedTrack.activityType;
  const hasSameRoute = yield* isSameRoute(content.route, track.route);
  // A flat route's climb of 0 is worth a sample of its own only if it replaces another climb.
  const isEmptyTotal = (kind: SampledMetricKind): boolean =>
    !isSeriesKind(kind) &&
    track.totals[kind] === 0 &&
    !content.totals[kind] &&
    capabilities.getMetricStorage(activityType, kind) === 'samples';
  const kinds = listTrackKinds(track).filter((kind) => !isEmptyTotal(kind));
  const isUsable = (kind: SampledMetricKind): boolean =>
    isKindImportable(kind, track, capabilities);

  const keys: ImportKey[] = [];
  if (track.route.length > 0 && !hasSameRoute) keys.push('route');
  if (fileActivityType && fileActivityType !== content.activityType) keys.push('activityType');
  if (track.timing !== 'absent') keys.push('times');
  keys.push(...kinds.filter(isUsable));
  if (hasMarkedLaps(track)) keys.push('laps');

  const canFinishRoute = yield* isLongerCourse(content, track);
  // Without times of this workout, the whole course would be squeezed into the recorded part.
  const isCourseOnly = canFinishRoute && getOverlapMs(content, track) === 0;

  return {
    track,
    fileActivityType,
    droppedKinds: fileActivityType ? listDroppedKinds(content, fileActivityType, capabilities) : [],
    keys,
    defaultKeys: isCourseOnly ? [] : yield* listDefaultKeys(keys, track, base, capabilities),
    unusableKinds: kinds.filter((kind) => !isUsable(kind)),
    hasSameRoute,
    canFinishRoute,
  };
}

export function* createImportOptions(
  importedTrack: ImportedTrack,
  activityType: ActivityType,
  base: Replay,
  capabilities: StoreCapabilities,
): Task<ImportOptions> {
  const comparison = yield* compareWithDraft(importedTrack, activityType, base, capabilities);
  const { track } = comparison;
  const { content } = base.draft;
  const isPartial =
    isRecordedBeyond(content, track, MAX_DEVICE_OFFSET_MS) && (yield* isSameEffort(content, track));
  const longGapsMs = yield* sumLongGapsMs(track);
  return { ...comparison, stats: yield* computeWorkoutStats(track), isPartial, longGapsMs };
}
