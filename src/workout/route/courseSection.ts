import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import type { RoutePoint } from '../model/route';
import { isLoop, LENGTH_ERROR_WEIGHT, listMatchedPasses, type CoursePass } from './coursePasses';
import { measurePath, reversePoints, slicePath, type MeasuredPath, type PathPoint } from './path';
import { getPositionAtTime, sliceRoute } from './routeSlices';
import { getSectionAnchors } from './sectionAnchors';

/** Bounds the memory that the repeats of a loop take. */
const MAX_REPEATED_POINT_COUNT = 200_000;

/** A section can cross the start of a loop, or go around it several times. */
function* listCourseVariants(
  points: readonly PathPoint[],
  expectedM: number,
): Task<MeasuredPath[]> {
  const course = yield* measurePath(points);
  if (!isLoop(course)) return [course];
  const expectedLapCount = Math.min(
    expectedM / course.lengthM,
    MAX_REPEATED_POINT_COUNT / points.length,
  );
  const variants: MeasuredPath[] = [];
  for (const lapCount of [
    Math.max(Math.round(expectedLapCount), 1),
    Math.ceil(expectedLapCount) + 1,
  ]) {
    const laterLaps = Array<readonly PathPoint[]>(lapCount - 1).fill(points);
    variants.push(yield* measurePath(points.concat(...laterLaps)));
  }
  return variants;
}

/**
 * Returns the points of a course that lead from where `route` is at the start of `range` to where it
 * is at the end, or null if either is not on the course. Without an anchor, the section can also
 * reach the course's own end. Of several matches, the one nearest to `expectedM` in length wins.
 */
export function* findCourseSection(
  route: readonly RoutePoint[],
  range: TimeRange,
  coursePoints: readonly PathPoint[],
  expectedM: number,
): Task<PathPoint[] | null> {
  const { startMs, endMs } = range;
  const anchors = getSectionAnchors(route, range);
  const earlierPoints = yield* reversePoints(
    sliceRoute(route, { startMs: -Infinity, endMs: startMs }),
  );
  const laterPoints = sliceRoute(route, { startMs: endMs, endMs: Infinity });
  const approach = yield* measurePath([getPositionAtTime(route, startMs)].concat(earlierPoints));
  const departure = yield* measurePath([getPositionAtTime(route, endMs)].concat(laterPoints));

  let best: { cost: number; course: MeasuredPath; entry: CoursePass; exit: CoursePass } | null =
    null;
  for (const points of [coursePoints, yield* reversePoints(coursePoints)]) {
    for (const course of yield* listCourseVariants(points, expectedM)) {
      const entries = yield* listMatchedPasses(course, approach, -1);
      const exits = yield* listMatchedPasses(course, departure, 1);
      if (!anchors.start) entries.unshift({ distanceM: 0, separationM: 0 });
      if (!anchors.end) exits.unshift({ distanceM: course.lengthM, separationM: 0 });
      for (const entry of entries) {
        for (const exit of exits.filter(({ distanceM }) => distanceM > entry.distanceM)) {
          const lengthErrorM = Math.abs(exit.distanceM - entry.distanceM - expectedM);
          const cost = Math.round(
            entry.separationM + exit.separationM + lengthErrorM * LENGTH_ERROR_WEIGHT,
          );
          if (!best || cost < best.cost) best = { cost, course, entry, exit };
        }
        yield;
      }
    }
  }
  return best && (yield* slicePath(best.course, best.entry.distanceM, best.exit.distanceM));
}
