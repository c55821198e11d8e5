import { SAMPLED_METRIC_KINDS, TOTAL_METRIC_KINDS } from '@/constants/metrics';
import type { EditContext } from '@/types/draft';
import type { RouteChange } from '@/types/routeEdit';
import type { TimeZoneId } from '@/types/time';
import type { WorkoutContent, WorkoutPart } from '@/types/workout';
import { getUtcOffsetMs } from '@/utils/timeZone';
import { changeActivity } from '../changeActivity';
import { setEntry } from '../setEntry';
import { shiftWorkout } from '../shiftWorkout';
import { adoptTrackTimes, listPartsOutsideTrack } from './adoptTrackTimes';
import { fitTrack } from './fitTrack';
import type { OfferKey, TrackOffers } from './trackOffers';

export interface TrackSelection {
  track: TrackOffers['track'];
  acceptedKeys: readonly OfferKey[];
  /** When the track starts. It differs from `track.startMs` when the file has no date. */
  startMs: number;
  /** Extends the workout instead of cutting off what `listCutParts` names. */
  isRecordingKept: boolean;
}

export function isRouteAccepted(
  content: WorkoutContent,
  { track, acceptedKeys }: TrackSelection,
): boolean {
  return track.route.length > 0 && (content.route.length === 0 || acceptedKeys.includes('route'));
}

/** Returns the recorded parts that `applyTrack` would shorten rather than replace. */
export function listCutParts(
  content: WorkoutContent,
  { track, acceptedKeys, startMs }: TrackSelection,
): WorkoutPart[] {
  if (!acceptedKeys.includes('times')) return [];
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
function copyAcceptedValues(
  content: WorkoutContent,
  track: WorkoutContent,
  acceptedKeys: readonly OfferKey[],
): WorkoutContent {
  const isAccepted = (key: OfferKey): boolean => acceptedKeys.includes(key);
  let { series, totals } = content;
  for (const kind of SAMPLED_METRIC_KINDS.filter(isAccepted)) {
    series = setEntry(series, kind, track.series[kind]);
  }
  for (const kind of TOTAL_METRIC_KINDS.filter(isAccepted)) {
    totals = setEntry(totals, kind, track.totals[kind]);
  }
  const laps = isAccepted('laps') ? track.laps : content.laps;
  // A workout that has a recording was not recorded by the file's device.
  const hasRecording = content.route.length > 0 || Object.keys(content.series).length > 0;
  const device = content.device ?? (hasRecording ? null : track.device);
  return { ...content, series, totals, laps, device };
}

/** Returns `content` with the accepted values of a file's track. */
export async function applyTrack(
  content: WorkoutContent,
  selection: TrackSelection,
  context: EditContext,
): Promise<RouteChange> {
  const { yieldControl } = context;
  const { acceptedKeys, startMs } = selection;
  let track: WorkoutContent = selection.track;
  let target = acceptedKeys.includes('activityType')
    ? await changeActivity(content, track.activityType, context)
    : content;
  if (acceptedKeys.includes('times')) {
    const isRecordingKept =
      selection.isRecordingKept && listCutParts(content, selection).length > 0;
    track = await shiftWorkout(track, startMs - track.startMs, yieldControl);
    const retimed = await adoptTrackTimes(target, track, isRecordingKept, yieldControl);
    target = { ...retimed, timeZone: chooseTimeZone(content, track) };
  } else {
    track = await fitTrack(track, content, yieldControl);
  }

  const result = copyAcceptedValues(target, track, acceptedKeys);
  if (!isRouteAccepted(content, selection)) return { content: result };
  return {
    content: { ...result, route: track.route },
    routeOrigin: 'gpx',
    isRouteUntimed: selection.track.timing === 'absent',
  };
}
