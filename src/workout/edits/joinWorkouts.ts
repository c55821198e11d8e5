import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import {
  clipRange,
  containsRange,
  getOverlapMs,
  mergeRanges,
  subtractRanges,
} from '@/utils/timeRanges';
import type { ActivityType } from '../model/activity';
import { createLap, isLapOrRest, type WorkoutLap } from '../model/laps';
import type { RoutePoint } from '../model/route';
import type { WorkoutContent, WorkoutTimeline } from '../model/workout';
import type { StoreCapabilities } from '../store/healthStore';
import { convertPart } from './convertToLeg';
import { joinDetails, joinEfforts } from './joinDetails';
import { addTotalsFromRates, joinMetrics } from './joinMetrics';
import { extendWorkout, keepUnrecordedTotals } from './moveEnd';
import { getFullRange } from './outsideData';
import { convertTotalEnergy } from './totalEnergy';
import { sliceWorkout, trimWorkout } from './trimWorkout';

function joinTimelines(first: WorkoutTimeline, second: WorkoutTimeline): WorkoutTimeline {
  const range = { startMs: first.startMs, endMs: second.endMs };
  const gaps = subtractRanges(range, [first, second]);
  return { ...range, pauses: mergeRanges([...first.pauses, ...gaps, ...second.pauses]) };
}

/** Beside a part with laps, a part without any becomes one lap. */
function joinLaps(parts: readonly WorkoutContent[]): WorkoutLap[] {
  const hasLaps = ({ laps }: WorkoutContent): boolean => laps.some(isLapOrRest);
  return parts.flatMap((part) => {
    if (hasLaps(part) || !parts.some(hasLaps)) return part.laps;
    const { startMs, endMs, totals } = part;
    return [createLap({ startMs, endMs, distanceM: totals.distance ?? null }), ...part.laps];
  });
}

function joinRoutes(first: readonly RoutePoint[], second: readonly RoutePoint[]): RoutePoint[] {
  const hasSharedTime = first.at(-1)?.timeMs === second.at(0)?.timeMs;
  return first.concat(hasSharedTime ? second.slice(1) : second);
}

/** Time that both cover goes to `base`, unless `base` was paused from there to its edge. */
function getBoundaryMs(base: WorkoutTimeline, other: TimeRange): number {
  const activeRanges = subtractRanges(base, base.pauses);
  return base.startMs < other.startMs
    ? Math.max(other.startMs, activeRanges.at(-1)?.endMs ?? -Infinity)
    : Math.min(other.endMs, activeRanges.at(0)?.startMs ?? Infinity);
}

/** Extends `part` to what it recorded outside its own times, as far as `bounds` allow. */
function* includeOutsideData(part: WorkoutContent, bounds: TimeRange): Task<WorkoutContent> {
  const fullRange = getFullRange(part);
  if (containsRange(part, fullRange)) return part;
  const extended = yield* extendWorkout(part, fullRange);
  return keepUnrecordedTotals(part, yield* trimWorkout(extended, clipRange(fullRange, bounds)));
}

/** Returns the two workouts in order of time, trimmed so that they do not overlap. */
function* removeOverlap(
  base: WorkoutContent,
  other: WorkoutContent,
): Task<[WorkoutContent, WorkoutContent]> {
  const [earlier, later] = base.startMs < other.startMs ? [base, other] : [other, base];
  const first = yield* includeOutsideData(earlier, {
    startMs: -Infinity,
    endMs: Math.max(earlier.endMs, later.startMs),
  });
  const second = yield* includeOutsideData(later, {
    startMs: Math.min(later.startMs, first.endMs),
    endMs: Infinity,
  });
  if (getOverlapMs(first, second) === 0) return [first, second];
  const boundaryMs = getBoundaryMs(base, other);
  return [
    yield* sliceWorkout(first, { startMs: first.startMs, endMs: boundaryMs }, 'prorate'),
    yield* sliceWorkout(second, { startMs: boundaryMs, endMs: second.endMs }, 'prorate'),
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
    throw new RangeError(
      `base (${base.startMs} to ${base.endMs}) and other (${other.startMs} to ${other.endMs}) must not contain each other`,
    );
  }
  const parts = yield* removeOverlap(base, other);
  const earlier = yield* addTotalsFromRates(parts[0], parts[1]);
  const later = yield* addTotalsFromRates(parts[1], parts[0]);
  const first = yield* convertPart(
    yield* convertTotalEnergy(earlier, later),
    later,
    activityType,
    capabilities,
  );
  const second = yield* convertPart(
    yield* convertTotalEnergy(later, earlier),
    earlier,
    activityType,
    capabilities,
  );
  return {
    ...base,
    ...joinTimelines(first, second),
    ...(yield* joinMetrics([first, second])),
    ...joinDetails(base, other, parts),
    activityType,
    timeZone: first.timeZone ?? second.timeZone,
    ...joinEfforts([first, second]),
    laps: joinLaps([first, second]),
    poolLengthM: base.poolLengthM ?? other.poolLengthM,
    route: joinRoutes(first.route, second.route),
  };
}
