import type { TimeRange } from '@/types/time';
import { interpolateValue } from '@/utils/math';
import type { Task } from '@/utils/task';
import { containsRange, getOverlapMs, mergeRanges, subtractRanges } from '@/utils/timeRanges';
import type { ActivityType } from '../model/activity';
import type { TotalsByKind } from '../model/metric';
import { TOTAL_METRIC_KINDS } from '../model/metrics';
import type { PassthroughFields } from '../model/passthrough';
import type { RoutePoint } from '../model/route';
import { getActiveMs } from '../model/timeline';
import type { WorkoutContent, WorkoutTimeline } from '../model/workout';
import type { StoreCapabilities } from '../store/healthStore';
import { changeActivity } from './changeActivity';
import { joinSeries } from './joinSeries';
import { trimWorkout } from './trimWorkout';

function joinTimelines(first: WorkoutTimeline, second: WorkoutTimeline): WorkoutTimeline {
  const range = { startMs: first.startMs, endMs: second.endMs };
  const gaps = subtractRanges(range, [first, second]);
  return { ...range, pauses: mergeRanges([...first.pauses, ...gaps, ...second.pauses]) };
}

function addTotals(first: TotalsByKind, second: TotalsByKind): TotalsByKind {
  const totals = { ...first };
  for (const kind of TOTAL_METRIC_KINDS) {
    if (second[kind] !== undefined) totals[kind] = (first[kind] ?? 0) + second[kind];
  }
  return totals;
}

function joinEffortScores(first: WorkoutContent, second: WorkoutContent): number | null {
  if (first.effortScore === null || second.effortScore === null) {
    return first.effortScore ?? second.effortScore;
  }
  const secondFraction = getActiveMs(second) / (getActiveMs(first) + getActiveMs(second) || 1);
  return Math.round(interpolateValue(first.effortScore, second.effortScore, secondFraction));
}

function joinRoutes(first: readonly RoutePoint[], second: readonly RoutePoint[]): RoutePoint[] {
  const hasSharedTime = first.at(-1)?.timeMs === second.at(0)?.timeMs;
  return first.concat(hasSharedTime ? second.slice(1) : second);
}

/** The fields of `base` win. Those of another activity, such as its indoor flag, do not apply. */
export function joinPassthrough(base: WorkoutContent, other: WorkoutContent): PassthroughFields {
  const isSameActivity = base.activityType === other.activityType;
  return isSameActivity ? { ...other.passthrough, ...base.passthrough } : base.passthrough;
}

/** Time that both cover goes to `base`, unless `base` was paused from there to its edge. */
function getBoundaryMs(base: WorkoutTimeline, other: TimeRange): number {
  const activeRanges = subtractRanges(base, base.pauses);
  return base.startMs < other.startMs
    ? Math.max(other.startMs, activeRanges.at(-1)?.endMs ?? -Infinity)
    : Math.min(other.endMs, activeRanges.at(0)?.startMs ?? Infinity);
}

/** Returns the two workouts in order of time, trimmed so that they do not overlap. */
function* removeOverlap(
  base: WorkoutContent,
  other: WorkoutContent,
): Task<[WorkoutContent, WorkoutContent]> {
  const [first, second] = base.startMs < other.startMs ? [base, other] : [other, base];
  if (getOverlapMs(first, second) === 0) return [first, second];
  const boundaryMs = getBoundaryMs(base, other);
  return [
    yield* trimWorkout(first, { startMs: first.startMs, endMs: boundaryMs }),
    yield* trimWorkout(second, { startMs: boundaryMs, endMs: second.endMs }),
  ];
}

/**
 * Returns both workouts as one `activityType`. A gap becomes a pause, and time that both cover
 * counts once. Neither may contain the other; see `getJoinError`.
 */
export function* joinWorkouts(
  base: WorkoutContent,
  other: WorkoutContent,
  activityType: ActivityType,
  capabilities: StoreCapabilities,
): Task<WorkoutContent> {
  if (containsRange(base, other) || containsRange(other, base)) {
    throw new RangeError('base and other must not contain each other');
  }
  const parts = yield* removeOverlap(base, other);
  const first = yield* changeActivity(parts[0], activityType, capabilities);
  const second = yield* changeActivity(parts[1], activityType, capabilities);
  const timeline = joinTimelines(first, second);

  return {
    ...timeline,
    activityType,
    timeZone: first.timeZone ?? second.timeZone,
    totals: addTotals(first.totals, second.totals),
    effortScore: joinEffortScores(first, second),
    laps: [...first.laps, ...second.laps],
    title: base.title ?? other.title,
    notes: base.notes ?? other.notes,
    poolLengthM: base.poolLengthM ?? other.poolLengthM,
    summaryStats: {},
    device: base.device ?? other.device,
    passthrough: joinPassthrough(base, other),
    series: yield* joinSeries([first, second], timeline),
    route: joinRoutes(first.route, second.route),
  };
}
