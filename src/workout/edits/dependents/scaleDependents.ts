import { mapInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { hasDuration } from '@/utils/timeRanges';
import { isPoolLength, LAP_TOTALS, type WorkoutLap } from '@/workout/model/laps';
import type { TotalMetricKind } from '@/workout/model/metric';
import type { RoutePoint } from '@/workout/model/route';
import { SPEED_KINDS } from '@/workout/model/sportKinds';
import type { WorkoutContent } from '@/workout/model/workout';
import { isSamePoolLength, STANDARD_POOL_LENGTHS_M } from '@/workout/pool/poolUnits';
import { scaleSeries } from '@/workout/series/contentSeries';
import { isCadenceStepRate } from '@/workout/series/stepCadence';

/** Returns 1 where either total is absent or zero. */
function getTotalFactor(
  before: WorkoutContent,
  edited: WorkoutContent,
  kind: TotalMetricKind,
): number {
  const [previousTotal, total] = [before.totals[kind], edited.totals[kind]];
  return previousTotal && total ? total / previousTotal : 1;
}

/** Laps lose their values with the total that they were parts of. */
function scaleLaps(before: WorkoutContent, edited: WorkoutContent): readonly WorkoutLap[] {
  let { laps } = edited;
  for (const [kind, field] of LAP_TOTALS) {
    const [previousTotal, total] = [before.totals[kind], edited.totals[kind]];
    if (!previousTotal || total === previousTotal) continue;
    laps = laps.map((lap) => ({
      ...lap,
      [field]: total && lap[field] !== null ? (lap[field] * total) / previousTotal : null,
    }));
  }
  return laps;
}

/**
 * The number of lengths stays, so the pool follows the distance. Where no lengths were recorded, it
 * follows only a distance that it does not divide, and only to another standard pool.
 */
function scalePoolLength(before: WorkoutContent, edited: WorkoutContent): number | null {
  const { poolLengthM, laps, totals } = edited;
  if (!totals.distance || totals.distance === before.totals.distance) return poolLengthM;
  const scaledM = poolLengthM && poolLengthM * getTotalFactor(before, edited, 'distance');
  const lengthCount = laps.filter(isPoolLength).length;
  if (lengthCount > 0) return before.totals.distance ? scaledM : totals.distance / lengthCount;
  if (!poolLengthM || !scaledM) return poolLengthM;
  const isDivided = isSamePoolLength(
    totals.distance / Math.round(totals.distance / poolLengthM),
    poolLengthM,
  );
  const standardM = STANDARD_POOL_LENGTHS_M.find((lengthM) => isSamePoolLength(lengthM, scaledM));
  return isDivided ? poolLengthM : (standardM ?? poolLengthM);
}

/** Scales each rate by the factors of the two quantities that it relates. */
export function* scaleDependents(
  before: WorkoutContent,
  edited: WorkoutContent,
): Task<WorkoutContent> {
  const timeFactor = hasDuration(before)
    ? (edited.endMs - edited.startMs) / (before.endMs - before.startMs)
    : 1;
  const distanceFactor = getTotalFactor(before, edited, 'distance');
  const stepFactor = getTotalFactor(before, edited, 'steps');

  let content = edited;
  for (const kind of SPEED_KINDS)
    content = yield* scaleSeries(content, kind, distanceFactor / timeFactor);
  content = yield* scaleSeries(content, 'strideLength', distanceFactor / stepFactor);
  if (isCadenceStepRate(content))
    content = yield* scaleSeries(content, 'cadence', stepFactor / timeFactor);

  const scalePointSpeed = (point: RoutePoint): RoutePoint =>
    point.speed ? { ...point, speed: point.speed / timeFactor } : point;
  const { route } = content;
  return {
    ...content,
    route: timeFactor === 1 ? route : yield* mapInBatches(route, scalePointSpeed),
    laps: scaleLaps(before, content),
    poolLengthM: scalePoolLength(before, content),
  };
}
