import { SERIES_METRIC_KINDS, TOTAL_METRIC_KINDS } from '@/constants/metrics';
import type { ActivityType } from '@/types/activity';
import type { StoreCapabilities } from '@/types/healthStore';
import type { MetricKind, SampledMetricKind, StatsByKind } from '@/types/metric';
import type { TimeRange, YieldControl } from '@/types/time';
import type { ImportedTrack } from '@/types/track';
import type { WorkoutContent } from '@/types/workout';
import { resolveTrack } from '@/trackFormats/resolveTrack';
import { computeWorkoutStats } from '@/utils/seriesStats';
import { getOverlapMs } from '@/utils/timeline';
import { listDroppedKinds } from '../changeActivity';
import { isKindEditable } from '../metricAvailability';

/** A value of a file that the athlete accepts or declines. */
export type OfferKey = 'route' | 'activityType' | 'times' | 'laps' | SampledMetricKind;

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

/** Distance and elevation gain are measured along the route, so they are replaced with it. */
const ROUTE_OFFER_KEYS: readonly OfferKey[] = ['route', 'distance', 'elevation'];

/** On a patch, an offer that would replace a recording or move the workout starts declined. */
export function isAcceptedByDefault(
  key: OfferKey,
  track: TimeRange,
  content: WorkoutContent,
  isPatch: boolean,
): boolean {
  if (!isPatch || ROUTE_OFFER_KEYS.includes(key)) return true;
  if (key === 'activityType') return false;
  if (key === 'times') return getOverlapMs(track, content) > 0;
  if (key === 'laps') return content.laps.length === 0;
  return !(key in content.series || key in content.totals);
}

export async function createTrackOffers(
  importedTrack: ImportedTrack,
  activityType: ActivityType,
  content: WorkoutContent,
  capabilities: StoreCapabilities,
  yieldControl: YieldControl,
): Promise<TrackOffers> {
  const resolved = await resolveTrack(importedTrack, activityType, yieldControl);
  const track = { ...resolved, activityType, effortScore: null, passthrough: {} };
  const fileActivityType = importedTrack.activityType;
  const kinds = [
    ...TOTAL_METRIC_KINDS.filter((kind) => track.totals[kind]),
    ...SERIES_METRIC_KINDS.filter((kind) => track.series[kind]),
  ];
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
    stats: await computeWorkoutStats(track, yieldControl),
    fileActivityType,
    droppedKinds: fileActivityType ? listDroppedKinds(content, fileActivityType, capabilities) : [],
    offerKeys,
    unusableKinds: kinds.filter((kind) => !isUsable(kind)),
  };
}
