import type { TimeRange } from '@/types/time';
import { filterInBatches, forEachInBatches, mapInBatches } from '@/utils/batches';
import { clampValue, interpolateValue } from '@/utils/math';
import { mergeSorted } from '@/utils/mergeSorted';
import type { Task } from '@/utils/task';
import { clipRanges } from '@/utils/timeRanges';
import type { RoutePoint } from '@/workout/model/route';
import { getPausedMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import {
  getPathPosition,
  measurePath,
  type MeasuredPath,
  type PathPoint,
} from '@/workout/route/path';
import { sliceRoute } from '@/workout/route/routeSlices';
import { getSectionAnchors, joinAnchors } from '@/workout/route/sectionAnchors';
import {
  getAmountAtTime,
  getAmountInRange,
  getTimeAtAmount,
  type CumulativeCurve,
} from '@/workout/series/curve';
import { updateDependents } from '../dependents/updateDependents';
import { createSectionAltitudes } from './sectionAltitudes';
import { createSectionPace } from './sectionPace';

/** A track file holds sensor values only at route points, and reads a longer step as a gap. */
const MAX_STEP_MS = 10_000;

export interface RedrawnSection {
  content: WorkoutContent;
  range: TimeRange;
  /** The length of the new line. */
  lengthM: number;
  isPaceRecorded: boolean;
}

/** Returns the time at which each point of `path` is passed. */
function computePathTimes(
  path: MeasuredPath,
  { startMs, endMs }: TimeRange,
  progress: CumulativeCurve,
): Task<number[]> {
  const [from, to] = [getAmountAtTime(progress, startMs), getAmountAtTime(progress, endMs)];
  return mapInBatches(path.distancesM, (distanceM) => {
    const amount = interpolateValue(from, to, distanceM / (path.lengthM || 1));
    return clampValue(getTimeAtAmount(progress, amount), startMs, endMs);
  });
}

/** Returns how far along `path` the athlete is at each of `timesMs`. */
function computePathDistances(
  path: MeasuredPath,
  range: TimeRange,
  progress: CumulativeCurve,
  timesMs: readonly number[],
): Task<number[]> {
  const startAmount = getAmountAtTime(progress, range.startMs);
  const metersPerAmount = path.lengthM / getAmountInRange(progress, range);
  return mapInBatches(
    timesMs,
    (timeMs) => (getAmountAtTime(progress, timeMs) - startAmount) * metersPerAmount,
  );
}

function mergeSortedTimes(firstMs: readonly number[], secondMs: readonly number[]): Task<number[]> {
  return mergeSorted(firstMs, secondMs, (first, second) => first - second);
}

/** The new line has a point at each recorded time, corner and pause, and none far from the next. */
function* listPointTimes(
  { route, pauses }: WorkoutContent,
  range: TimeRange,
  pathTimesMs: readonly number[],
): Task<number[]> {
  const recordedMs = yield* mapInBatches(sliceRoute(route, range), ({ timeMs }) => timeMs);
  const boundsMs = [
    ...clipRanges(pauses, range).flatMap(({ startMs, endMs }) => [startMs, endMs]),
    range.endMs,
  ];
  const timesMs = [range.startMs];
  yield* forEachInBatches(
    yield* mergeSortedTimes(yield* mergeSortedTimes(recordedMs, boundsMs), pathTimesMs),
    (timeMs) => {
      const previousMs = timesMs[timesMs.length - 1];
      const isPaused = getPausedMs(previousMs, timeMs, pauses) > 0;
      const stepCount = isPaused ? 1 : Math.ceil((timeMs - previousMs) / MAX_STEP_MS);
      for (let step = 1; step <= stepCount; step += 1) {
        timesMs.push(Math.round(interpolateValue(previousMs, timeMs, step / stepCount)));
      }
    },
  );
  return timesMs;
}

/** A recorded point at an anchor stays as it is. */
function* replacePoints(
  route: readonly RoutePoint[],
  range: TimeRange,
  points: readonly RoutePoint[],
): Task<RoutePoint[]> {
  const { start, end } = getSectionAnchors(route, range);
  const earlier = start
    ? yield* filterInBatches(route, ({ timeMs }) => timeMs <= range.startMs)
    : [];
  const later = end ? yield* filterInBatches(route, ({ timeMs }) => timeMs >= range.endMs) : [];
  const keptTimesMs = [earlier.at(-1)?.timeMs, later.at(0)?.timeMs];
  return earlier.concat(
    yield* filterInBatches(points, ({ timeMs }) => !keptTimesMs.includes(timeMs)),
    later,
  );
}

/**
 * Replaces the route of `edited` in `range` with a line that leaves the route, passes `waypoints`
 * and joins the route again. `edited` is `before`, or `before` with other times or pauses.
 */
export function* redrawSection(
  before: WorkoutContent,
  edited: WorkoutContent,
  range: TimeRange,
  waypoints: readonly PathPoint[],
): Task<RedrawnSection> {
  const path = yield* measurePath(joinAnchors(getSectionAnchors(edited.route, range), waypoints));
  const pace = yield* createSectionPace(edited, range, path.lengthM);
  const pathTimesMs = yield* computePathTimes(path, range, pace.progress);
  const altitudes = yield* createSectionAltitudes(edited.route, range, path.points, pathTimesMs);
  const timesMs = yield* listPointTimes(edited, range, pathTimesMs);
  const altitudesM = yield* mapInBatches(timesMs, altitudes.getAltitudeM);
  const distancesM = yield* computePathDistances(path, range, pace.progress, timesMs);
  const points = yield* mapInBatches(timesMs, (timeMs, index): RoutePoint => {
    const { lat, lon } = getPathPosition(path, distancesM[index]);
    return { lat, lon, timeMs, altM: altitudesM[index], hAcc: null };
  });

  const content = yield* updateDependents(
    before,
    { ...edited, route: yield* replacePoints(edited.route, range, points) },
    {
      chosenRoute: {
        range,
        kinds: altitudes.isRecorded ? ['distance'] : ['distance', 'elevation'],
      },
    },
  );
  return { content, range, lengthM: path.lengthM, isPaceRecorded: pace.isRecorded };
}
