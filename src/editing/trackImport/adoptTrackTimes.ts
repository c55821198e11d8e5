import { TOTAL_METRIC_KINDS } from '@/constants/metrics';
import type { SampledMetricKind } from '@/types/metric';
import type { RoutePoint } from '@/types/route';
import type { TimeRange, YieldControl } from '@/types/time';
import type { WorkoutContent } from '@/types/workout';
import { findFirstIndex } from '@/utils/binarySearch';
import { getDistanceM } from '@/utils/geo';
import { getOverlapMs, mergeRanges } from '@/utils/timeline';
import { isRecordedSeries } from '@/utils/workoutParts';
import { trimWorkout } from '../repair/trimWorkout';
import { shiftWorkout } from '../shiftWorkout';

/** More than a stationary GPS receiver drifts. */
const MAX_STATIONARY_DISTANCE_M = 100;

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
  const isOutside = (firstMs: number, lastMs: number): boolean =>
    firstMs + offsetMs < track.startMs || lastMs + offsetMs > track.endMs;
  const kinds = Object.values(content.series)
    .filter(
      ({ isManual, samples }) =>
        !isManual && isOutside(samples[0].startMs, samples[samples.length - 1].endMs),
    )
    .map(({ kind }) => kind);
  const { route } = content;
  const isRouteOutside =
    route.length > 0 && isOutside(route[0].timeMs, route[route.length - 1].timeMs);
  return isRouteOutside ? [...kinds, 'route'] : kinds;
}

/**
 * Gives `content` the range and pauses of `track`. With `isRecordingKept`, the range also covers
 * all of `content`. One of its own pauses is dropped only if the track moves through it.
 */
export async function adoptTrackTimes(
  content: WorkoutContent,
  track: WorkoutContent,
  isRecordingKept: boolean,
  yieldControl: YieldControl,
): Promise<WorkoutContent> {
  const aligned = await shiftWorkout(content, getRecordingOffsetMs(content, track), yieldControl);
  const range = isRecordingKept ? mergeRanges([aligned, track])[0] : track;
  const trimmed = await trimWorkout(aligned, range, yieldControl);

  // A total without a recording describes the whole workout, whatever its times are.
  const totals = { ...trimmed.totals };
  const series = { ...trimmed.series };
  for (const kind of TOTAL_METRIC_KINDS) {
    if (content.totals[kind] === undefined || isRecordedSeries(content.series[kind])) continue;
    totals[kind] = content.totals[kind];
    delete series[kind];
  }

  const keptPauses = trimmed.pauses.filter((pause) => isStationary(track.route, pause));
  return { ...trimmed, totals, series, pauses: mergeRanges([...keptPauses, ...track.pauses]) };
}
