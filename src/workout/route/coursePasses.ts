import type { Coordinate } from '@/types/coordinate';
import { forEachInBatches } from '@/utils/batches';
import { sumBy } from '@/utils/collections';
import { getDistanceM } from '@/utils/geo';
import { createPlaneProjector } from '@/utils/mapProjection';
import { clampValue, interpolateValue } from '@/utils/math';
import type { Task } from '@/utils/task';
import { getPathPosition, type MeasuredPath } from './path';

/** A position that is farther than this from a course is not on it. */
export const MAX_COURSE_OFFSET_M = 200;
/** Of two passes that are closer than this along the course, only the nearer one counts. */
const MIN_PASS_SPACING_M = 25;
/** A recording is compared with the course at these distances from where the two meet. */
const PROBE_DISTANCES_M = [0, 25, 50, 100, 200, 400];
/** A meter of difference from the expected length counts as this many meters of separation. */
export const LENGTH_ERROR_WEIGHT = 0.1;
const MAX_LOOP_OPENING_M = 100;
const MIN_LOOP_LENGTH_M = 300;

/** A position at which a course comes nearest to a point. */
export interface CoursePass {
  /** From the start of the course. */
  distanceM: number;
  /** How far the course is from the recording there. */
  separationM: number;
}

export function isLoop({ points, lengthM }: MeasuredPath): boolean {
  return (
    lengthM >= MIN_LOOP_LENGTH_M &&
    getDistanceM(points[0], points[points.length - 1]) <= MAX_LOOP_OPENING_M
  );
}

/** Returns each pass of `course` by `position`: one for each lap, and two on an out-and-back. */
export function* listCoursePasses(
  { points, distancesM, lengthM }: MeasuredPath,
  position: Coordinate,
): Task<CoursePass[]> {
  const projectToPlane = createPlaneProjector(position);
  const passes: CoursePass[] = [];
  const addPass = (pass: CoursePass): void => {
    if (pass.separationM > MAX_COURSE_OFFSET_M) return;
    const last = passes.at(-1);
    if (!last || pass.distanceM - last.distanceM >= MIN_PASS_SPACING_M) passes.push(pass);
    else if (pass.separationM < last.separationM) passes[passes.length - 1] = pass;
  };

  let to = projectToPlane(points[0]);
  let isApproaching = true;
  yield* forEachInBatches(points, (point, index) => {
    const from = to;
    to = projectToPlane(point);
    const stepX = to.x - from.x;
    const stepY = to.y - from.y;
    if (stepX === 0 && stepY === 0) return;
    const fraction = clampValue(
      -(from.x * stepX + from.y * stepY) / (stepX * stepX + stepY * stepY),
      0,
      1,
    );
    if ((isApproaching || fraction > 0) && fraction < 1) {
      addPass({
        distanceM: interpolateValue(distancesM[index - 1], distancesM[index], fraction),
        separationM: Math.hypot(from.x + fraction * stepX, from.y + fraction * stepY),
      });
    }
    isApproaching = fraction === 1;
  });
  if (isApproaching) addPass({ distanceM: lengthM, separationM: Math.hypot(to.x, to.y) });
  return passes;
}

/**
 * Returns the passes of `course` by the first point of `recording`, each with the mean separation of
 * the two from there on. `direction` is -1 to follow the course backward.
 */
export function* listMatchedPasses(
  course: MeasuredPath,
  recording: MeasuredPath,
  direction: 1 | -1,
): Task<CoursePass[]> {
  const probesM = PROBE_DISTANCES_M.filter((probeM) => probeM <= recording.lengthM);
  const matchedPasses: CoursePass[] = [];
  for (const { distanceM } of yield* listCoursePasses(course, recording.points[0])) {
    const getSeparationM = (probeM: number): number =>
      getDistanceM(
        getPathPosition(recording, probeM),
        getPathPosition(course, distanceM + direction * probeM),
      );
    const sumM = sumBy(probesM, getSeparationM);
    matchedPasses.push({ distanceM, separationM: sumM / probesM.length });
    yield;
  }
  return matchedPasses;
}

/** Returns the pass that is nearest to the recording, and to `expectedM` along the course. */
export function selectPass(
  passes: readonly CoursePass[],
  expectedM: number,
): CoursePass | undefined {
  const getCost = ({ distanceM, separationM }: CoursePass): number =>
    separationM + Math.abs(distanceM - expectedM) * LENGTH_ERROR_WEIGHT;
  return [...passes].sort((first, second) => getCost(first) - getCost(second)).at(0);
}
