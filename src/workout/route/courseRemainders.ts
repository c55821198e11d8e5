import { getDistanceM } from '@/utils/geo';
import type { Task } from '@/utils/task';
import {
  isLoop,
  listCoursePasses,
  listMatchedPasses,
  MAX_COURSE_OFFSET_M,
  type CoursePass,
} from './coursePasses';
import { measurePath, reversePoints, slicePath, type MeasuredPath, type PathPoint } from './path';

/** Passes whose separations differ by less than this GPS error match the recording equally well. */
const SEPARATION_TOLERANCE_M = 30;
/** Remainders whose lengths differ by less than this are the same choice to the athlete. */
const MIN_LENGTH_DIFFERENCE_M = 100;
const MAX_REMAINDER_COUNT = 4;

export type RouteEdge = 'start' | 'end';

/** The part of a course that a recording lacks, in the order in which it was covered. */
export interface CourseRemainder {
  points: readonly PathPoint[];
  lengthM: number;
  /** The distance along the course at which it meets the recording. */
  meetingDistanceM: number;
  /** True when it follows a loop to the recording's other end, instead of the course's own end. */
  isRotated: boolean;
}

interface Meeting extends CoursePass {
  course: MeasuredPath;
  isRotated: boolean;
}

/** Returns the course, and for a loop that was entered away from its start, its rotation to there. */
function* listCourseVariants(points: readonly PathPoint[], start: PathPoint): Task<MeasuredPath[]> {
  const course = yield* measurePath(points);
  if (!isLoop(course) || getDistanceM(points[0], start) <= MAX_COURSE_OFFSET_M) return [course];
  const entries = yield* listCoursePasses(course, start);
  const [entry] = entries.sort((first, second) => first.separationM - second.separationM);
  if (!entry) return [course];
  const rotatedPoints = [start].concat(
    yield* slicePath(course, entry.distanceM, course.lengthM),
    yield* slicePath(course, 0, entry.distanceM),
    start,
  );
  return [course, yield* measurePath(rotatedPoints)];
}

function getRemainingM({ course, distanceM }: Meeting): number {
  return course.lengthM - distanceM;
}

/** Returns the meetings that match about as well as the best, one for each remaining length. */
function* selectBestMatches(meetings: readonly Meeting[]): Task<Meeting[]> {
  const sorted = meetings.slice().sort((first, second) => first.separationM - second.separationM);
  const selected: Meeting[] = [];
  for (const meeting of sorted) {
    if (meeting.separationM > sorted[0].separationM + SEPARATION_TOLERANCE_M) break;
    const isSameLength = (other: Meeting): boolean =>
      Math.abs(getRemainingM(other) - getRemainingM(meeting)) < MIN_LENGTH_DIFFERENCE_M;
    if (!selected.some(isSameLength)) selected.push(meeting);
    yield;
  }
  return selected;
}

function* listEndRemainders(
  route: readonly PathPoint[],
  coursePoints: readonly PathPoint[],
): Task<CourseRemainder[]> {
  const recording = yield* measurePath(yield* reversePoints(route));
  const meetings: Meeting[] = [];
  for (const points of [coursePoints, yield* reversePoints(coursePoints)]) {
    const variants = yield* listCourseVariants(points, route[0]);
    for (const course of variants) {
      for (const pass of yield* listMatchedPasses(course, recording, -1))
        meetings.push({ ...pass, course, isRotated: course !== variants[0] });
    }
  }

  // The shape determines the direction. Only the recorded distance distinguishes laps.
  const getDistanceErrorM = ({ distanceM }: Meeting): number =>
    Math.abs(distanceM - recording.lengthM);
  const likeliest = (yield* selectBestMatches(meetings))
    .sort((first, second) => getDistanceErrorM(first) - getDistanceErrorM(second))
    .slice(0, MAX_REMAINDER_COUNT);
  const remainders: CourseRemainder[] = [];
  for (const meeting of likeliest) {
    const points = yield* slicePath(meeting.course, meeting.distanceM, Infinity);
    remainders.push({
      points,
      lengthM: getRemainingM(meeting),
      meetingDistanceM: meeting.distanceM,
      isRotated: meeting.isRotated,
    });
  }
  return remainders;
}

/**
 * Returns what `route` can lack of a course at `edge`, the likeliest first. The course may run in
 * either direction. Returns none if that end of `route` is not on the course.
 */
export function* listCourseRemainders(
  route: readonly PathPoint[],
  coursePoints: readonly PathPoint[],
  edge: RouteEdge,
): Task<CourseRemainder[]> {
  if (edge === 'end') return yield* listEndRemainders(route, coursePoints);
  const reversed = yield* listEndRemainders(
    yield* reversePoints(route),
    yield* reversePoints(coursePoints),
  );
  const remainders: CourseRemainder[] = [];
  for (const { points, lengthM, isRotated } of reversed) {
    remainders.push({
      points: yield* reversePoints(points),
      lengthM,
      meetingDistanceM: lengthM,
      isRotated,
    });
  }
  return remainders;
}
