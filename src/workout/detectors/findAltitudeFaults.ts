import type { TimeRange } from '@/types/time';
import { forEachInBatches } from '@/utils/batches';
import { getDistanceM } from '@/utils/geo';
import type { Task } from '@/utils/task';
import type { WorkoutContent } from '../model/workout';
import { findExcursions, type FaultPredicate } from './findExcursions';
import type { RouteFaultReport } from './findings';
import type { Reading } from './findJumps';
import { listRemovedRuns, removeOutliers } from './removeOutliers';
import { getSpeedLimits } from './speedLimits';

interface AltitudeReading extends Reading {
  routeIndex: number;
}

const TOLERANCE_M = 30;
/** In meters per second. Stairs and ladders need no distance. */
const MAX_VERTICAL_SPEED = 1;
/** Over a longer time, the gradual side of an excursion can be the terrain. */
const MAX_GRADUAL_FAULT_MS = 30_000;

const isFault: FaultPredicate = ({ shape }, durationMs) =>
  shape === 'abrupt' || shape === 'edge' || durationMs <= MAX_GRADUAL_FAULT_MS;

/** Finds altitude spikes, and an altimeter that has not settled. Their points keep their positions. */
export function* findAltitudeFaults({
  route,
  activityType,
}: WorkoutContent): Task<RouteFaultReport> {
  const readings: AltitudeReading[] = [];
  yield* forEachInBatches(route, ({ timeMs, altM }, routeIndex) => {
    if (altM !== null) readings.push({ startMs: timeMs, value: altM, routeIndex });
  });
  const { gradient } = getSpeedLimits(activityType);
  const getMaxChange = (durationSec: number, from: AltitudeReading, to: AltitudeReading): number =>
    MAX_VERTICAL_SPEED * durationSec +
    gradient * getDistanceM(route[from.routeIndex], route[to.routeIndex]);
  const limits = { getMaxChange, safeRate: MAX_VERTICAL_SPEED, tolerance: TOLERANCE_M };
  const validReadings = yield* removeOutliers(readings, (remaining) =>
    findExcursions({ readings: remaining, ...limits }, isFault),
  );
  const runs = yield* listRemovedRuns(readings, validReadings);
  if (runs.length === 0) return { faults: [], cleanRoute: route };

  const faults: TimeRange[] = [];
  const cleanRoute = route.slice();
  for (const { startIndex, endIndex } of runs) {
    faults.push({
      startMs: readings[Math.max(startIndex - 1, 0)].startMs,
      endMs: readings[Math.min(endIndex, readings.length - 1)].startMs,
    });
    yield* forEachInBatches(readings.slice(startIndex, endIndex), ({ routeIndex }) => {
      const { vAcc, ...point } = route[routeIndex];
      cleanRoute[routeIndex] = { ...point, altM: null };
    });
  }
  return { faults, cleanRoute };
}
