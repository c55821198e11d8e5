import type { TimeRange } from '@/types/time';
import { getDistanceM } from '@/utils/geo';
import type { Task } from '@/utils/task';
import { clipRanges } from '@/utils/timeRanges';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { listCoursePasses, selectPass } from '@/workout/route/coursePasses';
import { measurePath, slicePath, type MeasuredPath, type PathPoint } from '@/workout/route/path';
import { getPositionAtTime } from '@/workout/route/routeSlices';
import { getSectionAnchors, joinAnchors } from '@/workout/route/sectionAnchors';
import { redrawSection, type RedrawnSection } from './redrawSection';

/** Positions that are closer than this before and after a pause differ by GPS error. */
const MIN_TRAVEL_M = 30;

/** A pause during which the athlete moved along the new line, from `fromM` to `toM`. */
interface PausedTravel {
  pause: TimeRange;
  fromM: number;
  toM: number;
}

function* findPausedTravel(
  { route, pauses }: WorkoutContent,
  range: TimeRange,
  path: MeasuredPath,
): Task<PausedTravel | null> {
  for (const pause of clipRanges(pauses, range)) {
    const from = getPositionAtTime(route, pause.startMs);
    const to = getPositionAtTime(route, pause.endMs);
    if (getDistanceM(from, to) < MIN_TRAVEL_M) continue;

    // Of several passes, such as on laps, the one that an even pace would reach by then is taken.
    const elapsedMs = getActiveMs({ startMs: range.startMs, endMs: pause.startMs, pauses });
    const expectedM = (path.lengthM * elapsedMs) / getActiveMs({ ...range, pauses });
    const entry = selectPass(yield* listCoursePasses(path, from), expectedM);
    const laterPasses = (yield* listCoursePasses(path, to)).filter(
      ({ distanceM }) => entry && distanceM > entry.distanceM,
    );
    const exit = entry && selectPass(laterPasses, entry.distanceM);
    if (exit) return { pause, fromM: entry.distanceM, toM: exit.distanceM };
  }
  return null;
}

/**
 * Like `redrawSection`, but the part of the line that was covered in a pause, as on a ferry, stays as
 * recorded and adds no distance.
 */
export function* redrawAroundPauses(
  before: WorkoutContent,
  edited: WorkoutContent,
  range: TimeRange,
  waypoints: readonly PathPoint[],
): Task<RedrawnSection> {
  if (getActiveMs({ ...range, pauses: edited.pauses }) === 0)
    return { content: edited, range, lengthM: 0, isPaceRecorded: true };
  const path = yield* measurePath(joinAnchors(getSectionAnchors(edited.route, range), waypoints));
  const travel = yield* findPausedTravel(edited, range, path);
  if (!travel) return yield* redrawSection(before, edited, range, waypoints);

  const first = yield* redrawAroundPauses(
    before,
    edited,
    { startMs: range.startMs, endMs: travel.pause.startMs },
    yield* slicePath(path, 0, travel.fromM),
  );
  const second = yield* redrawAroundPauses(
    first.content,
    first.content,
    { startMs: travel.pause.endMs, endMs: range.endMs },
    yield* slicePath(path, travel.toM, Infinity),
  );
  return {
    content: second.content,
    range,
    lengthM: first.lengthM + second.lengthM,
    isPaceRecorded: first.isPaceRecorded && second.isPaceRecorded,
  };
}
