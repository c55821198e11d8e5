import type { TimeRange } from '@/types/time';
import { getMedian } from '@/utils/math';
import { formatElapsedTime } from '@/utils/numberFormat';
import type { Task } from '@/utils/task';
import { clipRanges, getOverlapMs, mergeRanges, subtractRanges } from '@/utils/timeRanges';
import type { ActivityType } from '@/workout/model/activity';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { listRouteGaps } from '@/workout/route/routeGaps';
import { getRouteRange } from '@/workout/route/routeSlices';
import type { TotalCurve } from '@/workout/series/totalCurve';
import { listPacedParts } from '../charts/paceScale';
import { getPaceOrSpeedLabel } from '../format/metricFormat';
import { getOffsetSec } from '../repair/cutPoints';
import type { TimelineScale } from '../repair/timelineScale';

/** A receiver usually needs less than this for its first fix. */
const MIN_UNROUTED_MS = 30_000;
/** A fast stretch is above the first of these multiples of the median speed, and reaches the second. */
const FAST_EDGE_RATIO = 1.2;
const FAST_PEAK_RATIO = 1.6;

/** Offsets are seconds of elapsed time since the workout's start. */
export interface SectionSuggestion {
  reason: 'gap' | 'pausedGap' | 'fast';
  fromSec: number;
  toSec: number;
}

/** Drift and a ride in a lift both show as speed. */
function listFastRanges(content: WorkoutContent, distanceCurve: TotalCurve): TimeRange[] {
  if (distanceCurve.resolution !== 'fine') return [];
  const parts = listPacedParts(content, distanceCurve);
  const medianSpeed = getMedian(parts.map(({ speed }) => speed)) ?? 0;
  const listFasterParts = (ratio: number): TimeRange[] =>
    parts.filter(({ speed }) => speed > medianSpeed * ratio);
  const peaks = listFasterParts(FAST_PEAK_RATIO);
  return mergeRanges(listFasterParts(FAST_EDGE_RATIO)).filter((range) =>
    peaks.some((peak) => getOverlapMs(peak, range) > 0),
  );
}

/** Returns the sections that are likely to need a fix: gaps first, and the longest of a kind first. */
export function* listSectionSuggestions(
  content: WorkoutContent,
  distanceCurve: TotalCurve,
): Task<SectionSuggestion[]> {
  const { route, pauses, startMs } = content;
  const isActive = (range: TimeRange): boolean =>
    getActiveMs({ ...range, pauses }) >= MIN_UNROUTED_MS;
  const createSuggestions = (
    reason: SectionSuggestion['reason'],
    ranges: readonly TimeRange[],
  ): SectionSuggestion[] =>
    clipRanges(ranges, content)
      .map((range) => ({
        reason,
        fromSec: Math.floor((range.startMs - startMs) / 1000),
        toSec: Math.min(
          Math.ceil((range.endMs - startMs) / 1000),
          getOffsetSec(content, content.endMs),
        ),
      }))
      .sort((first, second) => second.toSec - second.fromSec - (first.toSec - first.fromSec));

  const gaps = yield* listRouteGaps(route);
  const unroutedRanges = subtractRanges(content, [getRouteRange(route)]);
  return [
    ...createSuggestions('gap', [...gaps, ...unroutedRanges].filter(isActive)),
    ...createSuggestions(
      'pausedGap',
      gaps.filter((gap) => !isActive(gap)),
    ),
    ...createSuggestions('fast', listFastRanges(content, distanceCurve)),
  ];
}

/** A gap can have no distance, so only times can show where it starts and ends. */
export function isGap({ reason }: SectionSuggestion): boolean {
  return reason !== 'fast';
}

export function describeSectionSuggestion(
  suggestion: SectionSuggestion,
  activityType: ActivityType,
  scale: TimelineScale,
): string {
  const { reason, fromSec, toSec } = suggestion;
  const reasonText = {
    gap: 'there is no GPS',
    pausedGap: 'you moved while paused',
    fast: `the ${getPaceOrSpeedLabel(activityType).toLowerCase()} jumps`,
  }[reason];
  const formatOffset = isGap(suggestion) ? formatElapsedTime : scale.formatOffset;
  return `From ${formatOffset(fromSec)} to ${formatOffset(toSec)} ${reasonText}.`;
}
