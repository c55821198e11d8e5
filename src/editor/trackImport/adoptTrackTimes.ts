import type { TimeRange } from '@/types/time';
import { findFirstIndex } from '@/utils/binarySearch';
import { getDistanceM } from '@/utils/geo';
import type { Task } from '@/utils/task';
import { clipRanges, getOverlapMs, mergeRanges } from '@/utils/timeRanges';
import { combineTimelines } from '@/workout/edits/combine/combineWorkouts';
import { isRecordedBeyond } from '@/workout/edits/combine/completeRecording';
import { updateDependents } from '@/workout/edits/dependents/updateDependents';
import { keepUnrecordedTotals } from '@/workout/edits/moveEnd';
import { shiftWorkout } from '@/workout/edits/shiftWorkout';
import { trimWorkout } from '@/workout/edits/trimWorkout';
import type { SampledMetricKind } from '@/workout/model/metric';
import type { RoutePoint } from '@/workout/model/route';
import type { WorkoutContent } from '@/workout/model/workout';
import { MAX_STATIONARY_DISTANCE_M } from '@/workout/route/routeLength';
import { getRouteRange } from '@/workout/route/routeSlices';
import { getSampledRange, listRecordings } from '@/workout/series/contentSeries';

/** A recording that overlaps the track keeps its own times. Any other moves to the track's start. */
function getRecordingOffsetMs(content: TimeRange, track: TimeRange): number {
  return getOverlapMs(content, track) > 0 ? 0 : track.startMs - content.startMs;
}

function isStationary(route: readonly RoutePoint[], { startMs, endMs }: TimeRange): boolean {
  const startIndex = findFirstIndex(route, (point) => point.timeMs >= startMs);
  const endIndex = findFirstIndex(route, (point) => point.timeMs > endMs) - 1;
  const middleIndex = Math.floor((startIndex + endIndex) / 2);
  const isNearStart = (index: number): boolean =>
    getDistanceM(route[startIndex], route[index]) <= MAX_STATIONARY_DISTANCE_M;
  return endIndex <= startIndex || (isNearStart(middleIndex) && isNearStart(endIndex));
}

/** Returns the recorded parts of `content` that would lose data if it took the range of `track`. */
export function listPartsOutsideTrack(
  content: WorkoutContent,
  track: TimeRange,
): (SampledMetricKind | 'route')[] {
  const offsetMs = getRecordingOffsetMs(content, track);
  const isOutside = ({ startMs, endMs }: TimeRange): boolean =>
    startMs + offsetMs < track.startMs || endMs + offsetMs > track.endMs;
  const kinds = listRecordings(content)
    .filter((series) => isOutside(getSampledRange(series)))
    .map(({ kind }) => kind);
  const { route } = content;
  const isRouteOutside = route.length > 0 && isOutside(getRouteRange(route));
  return isRouteOutside ? [...kinds, 'route'] : kinds;
}

/**
 * A distance that is kept also keeps its pauses, so that its pace holds. Otherwise the pauses of
 * `track` are added, and one of `recording` is dropped if the track moves through it.
 */
function listPauses(
  recording: WorkoutContent,
  track: WorkoutContent,
  isDistanceKept: boolean,
): readonly TimeRange[] {
  if (isDistanceKept) return combineTimelines({ source: recording, fallback: track }).pauses;
  return [...recording.pauses.filter((pause) => isStationary(track.route, pause)), ...track.pauses];
}

/** Gives `content` the range of `track`, which with `isRecordingKept` also covers all of `content`. */
export function* adoptTrackTimes(
  content: WorkoutContent,
  track: WorkoutContent,
  { isRecordingKept, isDistanceKept }: { isRecordingKept: boolean; isDistanceKept: boolean },
): Task<WorkoutContent> {
  const aligned = yield* shiftWorkout(content, getRecordingOffsetMs(content, track));
  const range = isRecordingKept ? mergeRanges([aligned, track])[0] : track;
  const trimmed = yield* trimWorkout(aligned, range);

  const pauses = clipRanges(mergeRanges(listPauses(aligned, track, isDistanceKept)), range);
  const retimed = isRecordedBeyond(aligned, range)
    ? trimmed
    : keepUnrecordedTotals(aligned, trimmed);
  return yield* updateDependents(aligned, { ...retimed, pauses });
}
