import { resolveTrack } from '@/formats/resolveTrack';
import type { ImportedTrack } from '@/formats/track';
import type { Task } from '@/utils/task';
import { getOverlapMs } from '@/utils/timeRanges';
import { listDroppedKinds } from '@/workout/edits/changeActivity';
import type { ActivityType } from '@/workout/model/activity';
import type { MetricKind, SampledMetricKind, StatsByKind } from '@/workout/model/metric';
import { SERIES_METRIC_KINDS, TOTAL_METRIC_KINDS } from '@/workout/model/metrics';
import { getActiveMs, getPausedMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { hasWorkoutPart, isRecordedSeries } from '@/workout/model/workoutParts';
import { computeWorkoutStats } from '@/workout/series/seriesStats';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { isCadenceStoredAsSteps, isKindEditable } from '@/workout/store/metricAvailability';

/** A value of a file that the athlete accepts or declines. */
export type OfferKey = 'route' | 'activityType' | 'times' | 'laps' | SampledMetricKind;

type TrackExtent = Pick<ImportedTrack, 'startMs' | 'endMs' | 'pauses' | 'route'>;

/** A file's track, read as one activity type. */
export interface TrackOffers {
  track: WorkoutContent & Omit<ImportedTrack, 'activityType'>;
  stats: StatsByKind;
  /** What the file itself names; the `activityType` offer. */
  fileActivityType: ActivityType | null;
  /** What the workout loses when it takes `fileActivityType`. */
  droppedKinds: MetricKind[];
  offerKeys: OfferKey[];
  /** Kinds in the file that the activity does not have or the store cannot hold. */
  unusableKinds: SampledMetricKind[];
}

/** A track that covers less than this share of a workout's active time lacks a part of it. */
const MIN_COVERED_FRACTION = 0.95;

/** The totals of a route are replaced with it, unless it lacks a part of the recorded distance. */
function shouldReplaceRouteTotals(track: TrackExtent, content: WorkoutContent): boolean {
  const coveredMs =
    getOverlapMs(track, content) - getPausedMs(content.startMs, content.endMs, track.pauses);
  const isCovered = coveredMs >= getActiveMs(content) * MIN_COVERED_FRACTION;
  return track.route.length > 0 && (isCovered || !isRecordedSeries(content.series.distance));
}

/** On a patch, an offer that would replace a recording or move the workout starts declined. */
export function isAcceptedByDefault(
  key: OfferKey,
  track: TrackExtent,
  content: WorkoutContent,
  isPatch: boolean,
): boolean {
  if (!isPatch || key === 'route') return true;
  if (key === 'activityType') return false;
  if (key === 'times') return getOverlapMs(track, content) > 0;
  if (key === 'laps') return content.laps.length === 0;
  const isRouteTotal = key === 'distance' || key === 'elevation';
  if (isRouteTotal && shouldReplaceRouteTotals(track, content)) return true;
  return !hasWorkoutPart(content, key);
}

export function* createTrackOffers(
  importedTrack: ImportedTrack,
  activityType: ActivityType,
  content: WorkoutContent,
  capabilities: StoreCapabilities,
): Task<TrackOffers> {
  const resolved = yield* resolveTrack(importedTrack, activityType);
  const track = { ...resolved, activityType, effortScore: null, passthrough: {} };
  const fileActivityType = importedTrack.activityType;
  // The device's step total differs from what its cadence adds up to, and only one can be saved.
  const areStepsDerived =
    track.series.cadence && isCadenceStoredAsSteps(activityType, capabilities);
  const kinds = [...TOTAL_METRIC_KINDS, ...SERIES_METRIC_KINDS].filter(
    (kind) => hasWorkoutPart(track, kind) && !(kind === 'steps' && areStepsDerived),
  );
  const isUsable = (kind: SampledMetricKind): boolean =>
    isKindEditable(kind, activityType, capabilities);

  const offerKeys: OfferKey[] = [];
  // A first route needs no confirmation: it is what the import is for.
  if (track.route.length > 0 && content.route.length > 0) offerKeys.push('route');
  if (fileActivityType && fileActivityType !== content.activityType) offerKeys.push('activityType');
  if (track.timing !== 'absent') offerKeys.push('times');
  offerKeys.push(...kinds.filter(isUsable));
  if (track.laps.length > 0) offerKeys.push('laps');

  return {
    track,
    stats: yield* computeWorkoutStats(track),
    fileActivityType,
    droppedKinds: fileActivityType ? listDroppedKinds(content, fileActivityType, capabilities) : [],
    offerKeys,
    unusableKinds: kinds.filter((kind) => !isUsable(kind)),
  };
}
