import { getDistanceM } from '@/utils/geo';
import { getMedian } from '@/utils/math';
import type { Task } from '@/utils/task';
import { METRIC_DEFINITIONS } from '../model/metrics';
import type { RoutePoint } from '../model/route';

const MIN_JUMP_DISTANCE_M = 20;
/** A step is a jump when it is this many times as long or as fast as the route's usual one. */
const JUMP_FACTOR = 4;
const SAMPLED_STEP_COUNT = 200;
/** Bounds the work on a route that is all noise. */
const MAX_JUMP_COUNT = 30;
const POINTS_PER_YIELD = 500;

interface RouteStep {
  distanceM: number;
  speed: number;
}

function measureStep(from: RoutePoint, to: RoutePoint): RouteStep {
  const distanceM = getDistanceM(from, to);
  return { distanceM, speed: (distanceM * 1000) / Math.max(Math.abs(to.timeMs - from.timeMs), 1) };
}

function createJumpPredicate(points: readonly RoutePoint[]): (step: RouteStep) => boolean {
  const steps: RouteStep[] = [];
  const stride = Math.ceil(points.length / SAMPLED_STEP_COUNT);
  for (let index = 1; index < points.length; index += stride) {
    steps.push(measureStep(points[index - 1], points[index]));
  }
  const getLimit = (field: keyof RouteStep): number =>
    JUMP_FACTOR * (getMedian(steps.map((step) => step[field])) ?? 0);
  const maxDistanceM = getLimit('distanceM');
  const maxSpeed = Math.min(getLimit('speed'), METRIC_DEFINITIONS.speed.max);
  return ({ distanceM, speed }) =>
    distanceM > MIN_JUMP_DISTANCE_M && (distanceM > maxDistanceM || speed > maxSpeed);
}

/**
 * A receiver can report a stale position before its first fix, so the true end of a route can lie
 * beyond a jump. Returns each point that follows one, until `points` leave `radiusM` around the last
 * of them by ordinary steps. `points` run from the recorded end inward.
 */
export function* findPointsAfterJumps(
  points: readonly RoutePoint[],
  radiusM: number,
): Task<RoutePoint[]> {
  const isJump = createJumpPredicate(points);
  const foundPoints: RoutePoint[] = [];
  for (let index = 1; index < points.length && foundPoints.length < MAX_JUMP_COUNT; index += 1) {
    const point = points[index];
    if (isJump(measureStep(points[index - 1], point))) foundPoints.push(point);
    else if (getDistanceM(foundPoints.at(-1) ?? points[0], point) > radiusM) break;
    if (index % POINTS_PER_YIELD === 0) yield;
  }
  return foundPoints;
}
