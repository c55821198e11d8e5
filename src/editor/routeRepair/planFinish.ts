import { millisecondsInSecond } from 'date-fns/constants';
import type { Task } from '@/utils/task';
import { hasDuration } from '@/utils/timeRanges';
import { finishRoute, getUnroutedRange } from '@/workout/edits/finishRoute';
import { getFullRange } from '@/workout/edits/outsideData';
import { MAX_DURATION_MS } from '@/workout/model/metrics';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import type { CourseRemainder, RouteEdge } from '@/workout/route/courseRemainders';
import { measurePath, type PathPoint } from '@/workout/route/path';
import { computeRouteLength } from '@/workout/route/routeLength';
import { getRouteRange } from '@/workout/route/routeSlices';
import { joinAnchors, type SectionAnchors } from '@/workout/route/sectionAnchors';
import { getMeanRate } from '@/workout/series/seriesStats';
import { getLikeliestLengthM, MIN_REMAINDER_M, type RemaindersByEdge } from './course';
import { createRoutePlan, type RoutePlan } from './routePlan';

/** Keeps the estimate for a recording that barely moved finite. */
const MIN_ESTIMATED_SPEED = 0.3;
/** Of two ends that lack about the same, such as one lap, a watch more often misses the last. */
const MIN_START_RATIO = 1.1;

export type FinishError = 'noActiveTime' | 'tooFast' | 'tooLong' | 'endInFuture';

export interface FinishInput {
  edge: RouteEdge;
  /** Never empty. */
  waypoints: readonly PathPoint[];
  /** Null for the duration that the recorded pace gives. */
  typedMs: number | null;
}

export type FinishPlan = RoutePlan<FinishError> & { activeMs: number };

/** Either end of a recording can close a loop, so a rotated remainder does not show which is missing. */
function getMissingM(remainders: readonly CourseRemainder[]): number {
  return remainders.at(0)?.isRotated ? 0 : getLikeliestLengthM(remainders);
}

/** Returns the end of the route that lacks more of a course, or else the one that has no GPS. */
export function getLikelyEdge(
  content: WorkoutContent,
  remainders: RemaindersByEdge | null,
): RouteEdge {
  const isStartMissing = remainders
    ? getMissingM(remainders.start) >
      Math.max(getMissingM(remainders.end) * MIN_START_RATIO, MIN_REMAINDER_M)
    : hasDuration(getUnroutedRange(content, 'start')) &&
      !hasDuration(getUnroutedRange(content, 'end'));
  return isStartMissing ? 'start' : 'end';
}

export function getFinishAnchors({ route }: WorkoutContent, edge: RouteEdge): SectionAnchors {
  return edge === 'start'
    ? { start: null, end: route[0] }
    : { start: route[route.length - 1], end: null };
}

function* estimateActiveMs(
  content: WorkoutContent,
  { edge, waypoints }: FinishInput,
): Task<number> {
  const { route, pauses } = content;
  const speed = getMeanRate(
    yield* computeRouteLength(content),
    { ...getRouteRange(route), pauses },
    millisecondsInSecond,
  );
  const { lengthM } = yield* measurePath(joinAnchors(getFinishAnchors(content, edge), waypoints));
  const lineMs = (lengthM * millisecondsInSecond) / Math.max(speed ?? 0, MIN_ESTIMATED_SPEED);
  const addedMs = Math.max(lineMs - getActiveMs({ ...getUnroutedRange(content, edge), pauses }), 0);
  const activeMs = getActiveMs({ ...getFullRange(content), pauses }) + addedMs;
  return Math.ceil(activeMs / millisecondsInSecond) * millisecondsInSecond;
}

export function* planFinish(
  content: WorkoutContent,
  input: FinishInput,
  nowMs: number,
): Task<FinishPlan> {
  const { edge, waypoints, typedMs } = input;
  const activeMs = typedMs ?? (yield* estimateActiveMs(content, input));
  const elapsedMs = content.endMs - content.startMs;
  if (elapsedMs - getActiveMs(content) + activeMs > MAX_DURATION_MS)
    return { activeMs, error: 'tooLong' };

  const command = { type: 'finishRoute', elapsedMs, edge, waypoints, activeMs } as const;
  const section = yield* finishRoute(content, command);
  const isEndInFuture = section && section.content.endMs > Math.max(nowMs, content.endMs);
  return isEndInFuture
    ? { activeMs, error: 'endInFuture' }
    : { activeMs, ...createRoutePlan(command, section) };
}
