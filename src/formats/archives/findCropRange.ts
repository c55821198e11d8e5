import { millisecondsInMinute, millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import { clipRanges, getDurationMs } from '@/utils/timeRanges';
import { getActiveMs } from '@/workout/model/timeline';
import { getAmountInRange } from '@/workout/series/curve';
import { createTotalCurve } from '@/workout/series/totalCurve';
import type { ImportedTrack } from '../track';
import { isNear, toWorkoutContent, type ListedWorkout } from './listedWorkout';

/**
 * A start without seconds is one at which the row starts or ends with the file, if its minute has
 * such a time. Otherwise it is any second of that minute.
 */
function listPossibleStarts(
  track: TimeRange,
  { startMs, elapsedMs, lacksSeconds }: ListedWorkout,
): number[] {
  if (startMs === null) return [];
  if (!lacksSeconds) return [startMs];
  const alignedMs = [track.startMs, track.endMs - elapsedMs].find(
    (timeMs) => timeMs >= startMs && timeMs < startMs + millisecondsInMinute,
  );
  if (alignedMs !== undefined) return [alignedMs];
  return Array.from(
    { length: secondsInMinute },
    (_, index) => startMs + index * millisecondsInSecond,
  );
}

/**
 * Returns the part of `track` to which the athlete cropped it in the service, or null. A corrected
 * time changes `row` too, so its range counts only if the recording has the row's distance in it.
 */
export function* findCropRange(track: ImportedTrack, row: ListedWorkout): Task<TimeRange | null> {
  const listedM = row.totals.distance;
  const recordedM = track.totals.distance;
  if (track.timing !== 'real' || !listedM || !recordedM) return null;
  const ranges = clipRanges(
    listPossibleStarts(track, row).map((startMs) => ({ startMs, endMs: startMs + row.elapsedMs })),
    track,
  );
  // The elapsed time of some rows leaves out the pauses.
  const isWhole = (range: TimeRange): boolean =>
    isNear(listedM, recordedM) &&
    [getDurationMs(track), getActiveMs(track)].some((timeMs) =>
      isNear(getDurationMs(range), timeMs),
    );
  if (ranges.length === 0 || ranges.some(isWhole)) return null;

  const curve = yield* createTotalCurve(toWorkoutContent(track), 'distance');
  const errorsM = ranges.map((range) => Math.abs(listedM - getAmountInRange(curve, range)));
  const range = ranges[errorsM.indexOf(Math.min(...errorsM))];
  return curve.resolution === 'fine' && isNear(listedM, getAmountInRange(curve, range))
    ? range
    : null;
}
