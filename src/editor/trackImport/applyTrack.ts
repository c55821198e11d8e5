import type { TimeZoneId } from '@/types/time';
import type { Task } from '@/utils/task';
import { getOverlapMs } from '@/utils/timeRanges';
import { getUtcOffsetMs } from '@/utils/timeZone';
import { changeActivity } from '@/workout/edits/changeActivity';
import { fitTrack } from '@/workout/edits/fitTrack';
import { mergeMetrics } from '@/workout/edits/mergeMetrics';
import { shiftWorkout } from '@/workout/edits/shiftWorkout';
import { SAMPLED_METRIC_KINDS } from '@/workout/model/metrics';
import type { WorkoutContent, WorkoutPart } from '@/workout/model/workout';
import { isRecordedSeries } from '@/workout/model/workoutParts';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import type { RouteChange } from '../draft/routeEdit';
import { adoptTrackTimes, listPartsOutsideTrack } from './adoptTrackTimes';
import type { OfferKey, TrackOffers } from './importOptions';

export interface TrackSelection {
  track: TrackOffers['track'];
  acceptedKeys: readonly OfferKey[];
  /** When the track starts. It differs from `track.startMs` when the file has no date. */
  startMs: number;
  /** Extends the workout instead of cutting off what `listCutParts` names. */
  isRecordingKept: boolean;
  isPatch: boolean;
}

export function isRouteAccepted(
  content: WorkoutContent,
  { track, acceptedKeys }: TrackSelection,
): boolean {
  return track.route.length > 0 && (content.route.length === 0 || acceptedKeys.includes('route'));
}

/** True when a new workout holds an earlier file of another time, which was picked by mistake. */
function isEarlierFileReplaced(
  content: WorkoutContent,
  { track, acceptedKeys, isPatch }: TrackSelection,
): boolean {
  const isOtherTime = track.timing === 'real' && getOverlapMs(content, track) === 0;
  const hasEarlierFile = !isPatch && Object.values(content.series).some(isRecordedSeries);
  return hasEarlierFile && isOtherTime && acceptedKeys.includes('times');
}

function removeFileValues(content: WorkoutContent): WorkoutContent {
  return { ...content, series: {}, totals: {}, route: [], pauses: [], laps: [], device: null };
}

/** Returns the recorded parts that `applyTrack` would shorten rather than replace. */
export function listCutParts(content: WorkoutContent, selection: TrackSelection): WorkoutPart[] {
  const { track, acceptedKeys, startMs } = selection;
  if (!acceptedKeys.includes('times') || isEarlierFileReplaced(content, selection)) return [];
  const range = { startMs, endMs: startMs + track.endMs - track.startMs };
  return listPartsOutsideTrack(content, range).filter((part) => !acceptedKeys.includes(part));
}

/** A file states only an offset, so the workout's zone stays when it has that offset. */
function chooseTimeZone(
  content: WorkoutContent,
  { startMs, timeZone }: WorkoutContent,
): TimeZoneId {
  const isSameOffset =
    getUtcOffsetMs(startMs, timeZone) === getUtcOffsetMs(startMs, content.timeZone);
  return timeZone === null || isSameOffset ? content.timeZone : timeZone;
}

/** `content` and `track` must already share one timeline. */
function* copyAcceptedValues(
  content: WorkoutContent,
  track: WorkoutContent,
  acceptedKeys: readonly OfferKey[],
  capabilities: StoreCapabilities,
): Task<WorkoutContent> {
  const kinds = SAMPLED_METRIC_KINDS.filter((kind) => acceptedKeys.includes(kind));
  const merged = yield* mergeMetrics(content, track, kinds, capabilities);
  // A workout that has a recording was not recorded by the file's device.
  const hasRecording = content.route.length > 0 || Object.keys(content.series).length > 0;
  return {
    ...merged,
    laps: acceptedKeys.includes('laps') ? track.laps : merged.laps,
    device: content.device ?? (hasRecording ? null : track.device),
  };
}

/** Returns `content` with the accepted values of a file's track. */
export function* applyTrack(
  content: WorkoutContent,
  selection: TrackSelection,
  capabilities: StoreCapabilities,
): Task<RouteChange> {
  const { acceptedKeys, startMs } = selection;
  let track: WorkoutContent = selection.track;
  let target = isEarlierFileReplaced(content, selection) ? removeFileValues(content) : content;
  if (acceptedKeys.includes('activityType')) {
    target = yield* changeActivity(target, track.activityType, capabilities);
  }
  if (acceptedKeys.includes('times')) {
    const options = {
      isRecordingKept: selection.isRecordingKept && listCutParts(content, selection).length > 0,
      isDistanceKept:
        isRecordedSeries(target.series.distance) && !acceptedKeys.includes('distance'),
    };
    track = yield* shiftWorkout(track, startMs - track.startMs);
    const retimed = yield* adoptTrackTimes(target, track, options);
    target = { ...retimed, timeZone: chooseTimeZone(content, track) };
  } else {
    track = yield* fitTrack(track, content);
  }

  const result = yield* copyAcceptedValues(target, track, acceptedKeys, capabilities);
  if (!isRouteAccepted(content, selection)) return { content: result };
  return {
    content: { ...result, route: track.route },
    routeOrigin: 'gpx',
    isRouteUntimed: selection.track.timing === 'absent',
  };
}
