import { millisecondsInSecond } from 'date-fns/constants';
import type { TimeRange } from '@/types/time';
import { forEachInBatches } from '@/utils/batches';
import { interpolateTable } from '@/utils/math';
import type { Task } from '@/utils/task';
import type { RoutePoint } from '@/workout/model/route';
import type { PathPoint } from '@/workout/route/path';
import { getSectionAnchors } from '@/workout/route/sectionAnchors';

/** No athlete climbs faster than this many meters per second for `CLIMB_WINDOW_MS`. */
const MAX_CLIMB_RATE = 2.5;
const CLIMB_WINDOW_MS = 10_000;

export interface SectionAltitudes {
  getAltitudeM: (timeMs: number) => number | null;
  isRecorded: boolean;
}

interface AltitudeProfile {
  timesMs: number[];
  altitudesM: number[];
}

function* createProfile(
  points: readonly PathPoint[],
  getTimeMs: (index: number) => number,
): Task<AltitudeProfile> {
  const profile: AltitudeProfile = { timesMs: [], altitudesM: [] };
  yield* forEachInBatches(points, ({ altM = null }, index) => {
    if (altM === null) return;
    profile.timesMs.push(getTimeMs(index));
    profile.altitudesM.push(altM);
  });
  return profile;
}

function readProfile({ timesMs, altitudesM }: AltitudeProfile, timeMs: number): number {
  return interpolateTable(timesMs, altitudesM, timeMs);
}

function* hasAltitudeJump(profile: AltitudeProfile, { startMs, endMs }: TimeRange): Task<boolean> {
  const maxClimbM = (MAX_CLIMB_RATE * CLIMB_WINDOW_MS) / millisecondsInSecond;
  let hasJump = false;
  yield* forEachInBatches(profile.timesMs, (timeMs, index) => {
    if (timeMs <= startMs || timeMs > endMs) return;
    const earlierM = readProfile(profile, Math.max(timeMs - CLIMB_WINDOW_MS, startMs));
    hasJump ||= profile.altitudesM[index] - earlierM > maxClimbM;
  });
  return hasJump;
}

/**
 * The altitudes along `path`, whose points are passed at `pathTimesMs`. A course gives its own,
 * shifted to meet the recording. Otherwise the recorded ones stay, since an altimeter does not drift
 * with the position; if they jump, they are interpolated between the section's ends.
 */
export function* createSectionAltitudes(
  route: readonly RoutePoint[],
  range: TimeRange,
  path: readonly PathPoint[],
  pathTimesMs: readonly number[],
): Task<SectionAltitudes> {
  const recorded = yield* createProfile(route, (index) => route[index].timeMs);
  if (recorded.timesMs.length === 0) return { getAltitudeM: () => null, isRecorded: true };

  const course = yield* createProfile(path, (index) => pathTimesMs[index]);
  const hasCourseAltitudes = course.timesMs.length > 0;
  const { start, end } = getSectionAnchors(route, range);
  const anchorTimesMs = [start && range.startMs, end && range.endMs].filter(
    (timeMs) => timeMs !== null,
  );
  const isInterpolated = anchorTimesMs.length > 0 && (yield* hasAltitudeJump(recorded, range));
  if (!hasCourseAltitudes && !isInterpolated) {
    const [firstMs, lastMs] = [recorded.timesMs[0], recorded.timesMs[recorded.timesMs.length - 1]];
    return {
      getAltitudeM: (timeMs) =>
        timeMs < firstMs || timeMs > lastMs ? null : readProfile(recorded, timeMs),
      isRecorded: true,
    };
  }

  const getCourseM = (timeMs: number): number =>
    hasCourseAltitudes ? readProfile(course, timeMs) : 0;
  const offsetsM = anchorTimesMs.map(
    (timeMs) => readProfile(recorded, timeMs) - getCourseM(timeMs),
  );
  const getOffsetM = (timeMs: number): number =>
    offsetsM.length > 0 ? interpolateTable(anchorTimesMs, offsetsM, timeMs) : 0;
  return { getAltitudeM: (timeMs) => getCourseM(timeMs) + getOffsetM(timeMs), isRecorded: false };
}
