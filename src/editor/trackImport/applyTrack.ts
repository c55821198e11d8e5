import type { ImportedTrack } from '@/formats/track';
import type { TimeRange, TimeZoneId } from '@/types/time';
import { mergeSorted } from '@/utils/mergeSorted';
import type { Task } from '@/utils/task';
import { compareRanges, getOverlapMs } from '@/utils/timeRanges';
import { getUtcOffsetMs } from '@/utils/timeZone';
import { changeActivity } from '@/workout/edits/changeActivity';
import { listAddedLaps } from '@/workout/edits/combine/combineLaps';
import { completeRecording, isRecordedBeyond } from '@/workout/edits/combine/completeRecording';
import { mergeParts } from '@/workout/edits/mergeParts';
import { shiftWorkout } from '@/workout/edits/shiftWorkout';
import { spreadRoute } from '@/workout/edits/spreadRoute';
import { fitToTimeline } from '@/workout/edits/stretchWorkout';
import { trimWorkout } from '@/workout/edits/trimWorkout';
import { listMissingAnnotations } from '@/workout/model/laps';
import { METRIC_DEFINITIONS, SAMPLED_METRIC_KINDS } from '@/workout/model/metrics';
import type { WorkoutContent, WorkoutPart } from '@/workout/model/workout';
import { getRecordedRange, hasRecording } from '@/workout/series/contentSeries';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import type { DraftWorkout } from '../draft/draft';
import { getStartForLength } from '../draft/resizeDraft';
import { adoptTrackTimes, listPartsOutsideTrack } from './adoptTrackTimes';
import { isSameEffort } from './compareTrack';
import {
  createTrackContent,
  isRecordingKey,
  type ImportKey,
  type TrackContent,
} from './trackContent';

export interface TrackSelection {
  track: ImportedTrack;
  acceptedKeys: readonly ImportKey[];
  /** When the track starts. It differs from `track.startMs` when the file has no date. */
  startMs: number;
  /** Extends the workout instead of cutting off what `listCutParts` names. */
  isRecordingKept: boolean;
}

/** A workout and a track on one timeline. */
interface Alignment {
  target: WorkoutContent;
  source: WorkoutContent;
  /** Set if the track itself can cover less than that timeline. */
  trackRange?: TimeRange;
}

/** Returns the recorded parts that `applyTrack` would shorten rather than replace. */
export function listCutParts(
  content: WorkoutContent,
  { track, acceptedKeys, startMs }: TrackSelection,
): WorkoutPart[] {
  if (!acceptedKeys.includes('times')) return [];
  const range = { startMs, endMs: startMs + track.endMs - track.startMs };
  const replacedKeys = isRecordedBeyond(content, range) ? [] : acceptedKeys;
  return listPartsOutsideTrack(content, range).filter((part) => !replacedKeys.includes(part));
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

/** Gives the workout the timeline of `track`, moved to `startMs`. */
function* alignWorkoutToTrack(
  { content, isTimeZonePicked }: DraftWorkout,
  track: TrackContent,
  startMs: number,
  selection: TrackSelection,
): Task<Alignment> {
  const { acceptedKeys } = selection;
  const isRecordingKept = selection.isRecordingKept && listCutParts(content, selection).length > 0;
  const shifted = yield* shiftWorkout(track, startMs - track.startMs);
  const source = isRecordingKept ? yield* completeRecording(shifted, content) : shifted;
  const retimed = yield* adoptTrackTimes(content, shifted, {
    isRecordingKept,
    isDistanceKept: hasRecording(content, 'distance') && !acceptedKeys.includes('distance'),
  });
  const timeZone =
    acceptedKeys.includes('times') && !isTimeZonePicked
      ? chooseTimeZone(content, source)
      : content.timeZone;
  return { source, target: { ...retimed, timeZone }, trackRange: shifted };
}

/** A course keeps its shape and its totals, and takes its pace from the workout. */
function* convertToCourse(track: TrackContent, content: WorkoutContent): Task<WorkoutContent> {
  const { startMs, endMs, pauses } = content;
  return {
    ...track,
    startMs,
    endMs,
    pauses,
    series: {},
    route: yield* spreadRoute(track, content),
  };
}

function* alignTrack(
  draft: DraftWorkout,
  track: TrackContent,
  selection: TrackSelection,
): Task<Alignment> {
  const { content: target, hasDefaultDuration, originals } = draft;
  const { acceptedKeys } = selection;
  const isTimed = track.timing !== 'absent';
  if (acceptedKeys.includes('times'))
    return yield* alignWorkoutToTrack(draft, track, selection.startMs, selection);
  if (isTimed && hasDefaultDuration) {
    return yield* alignWorkoutToTrack(
      draft,
      track,
      getStartForLength(draft, track.endMs - track.startMs),
      selection,
    );
  }
  const hasOwnTimes = originals.length > 0 || getRecordedRange(target) !== null;
  if (hasOwnTimes && (yield* isSameEffort(target, track))) {
    const source = yield* trimWorkout(yield* completeRecording(track, target), target);
    return { target, source, trackRange: track };
  }
  const isRecording = acceptedKeys.some(isRecordingKey) || (isTimed && originals.length === 0);
  return {
    target,
    source: yield* isRecording ? fitToTimeline(track, target) : convertToCourse(track, target),
  };
}

/** A new workout is the file's, so it also takes what has no switch in the review. */
function* copyFileDetails(content: WorkoutContent, track: WorkoutContent): Task<WorkoutContent> {
  const carriedKinds = SAMPLED_METRIC_KINDS.filter(
    (kind) => METRIC_DEFINITIONS[kind].isCarried && kind !== 'restingEnergy',
  );
  const merged = yield* mergeParts(content, track, carriedKinds);
  const annotations = listMissingAnnotations(merged.laps, track.laps);
  return {
    ...merged,
    laps: yield* mergeSorted(merged.laps, annotations, compareRanges),
    title: content.title ?? track.title,
    notes: content.notes ?? track.notes,
    effortScore: content.effortScore ?? track.effortScore,
    poolLengthM: content.poolLengthM ?? track.poolLengthM,
    device: content.device ?? track.device,
  };
}

/** Beside the laps that `recorded` keeps, the time by which a file extends it is one more. */
function addExtensionLaps(extended: WorkoutContent, recorded: WorkoutContent): WorkoutContent {
  if (getOverlapMs(extended, recorded) === 0) return extended;
  const addedLaps = listAddedLaps(
    { source: recorded, fallback: { ...extended, laps: [] } },
    extended,
  );
  if (addedLaps.length === 0) return extended;
  return { ...extended, laps: [...extended.laps, ...addedLaps].sort(compareRanges) };
}

/** Returns `draft` with the accepted values of a file's track. */
export function* applyTrack(
  draft: DraftWorkout,
  selection: TrackSelection,
  capabilities: StoreCapabilities,
): Task<DraftWorkout> {
  const { acceptedKeys } = selection;
  const activityType =
    (acceptedKeys.includes('activityType') && selection.track.activityType) ||
    draft.content.activityType;
  const retyped = yield* changeActivity(draft.content, activityType, capabilities);
  const track = yield* createTrackContent(selection.track, activityType);
  const { target, source, trackRange } = yield* alignTrack(
    { ...draft, content: retyped },
    track,
    selection,
  );
  const parts = acceptedKeys.filter((key) => key !== 'activityType' && key !== 'times');
  if (parts.includes('energy')) parts.push('restingEnergy');
  const taken = yield* mergeParts(target, source, parts, trackRange);
  const merged = parts.includes('laps') ? taken : addExtensionLaps(taken, retyped);

  const isRouteTaken = acceptedKeys.includes('route');
  return {
    ...draft,
    content: draft.originals.length === 0 ? yield* copyFileDetails(merged, source) : merged,
    routeOrigin: isRouteTaken ? 'gpx' : draft.routeOrigin,
    isRouteUntimed: isRouteTaken ? track.timing === 'absent' : draft.isRouteUntimed,
    defaultEndMs: acceptedKeys.includes('times') ? null : draft.defaultEndMs,
    hasDefaultDuration: draft.hasDefaultDuration && track.timing === 'absent',
  };
}
