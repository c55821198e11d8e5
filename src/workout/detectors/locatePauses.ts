import type { TimeRange } from '@/types/time';
import { mapInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { clipRange, divideRange, mergeRanges, subtractRanges } from '@/utils/timeRanges';
import { getActiveMs } from '../model/timeline';
import type { WorkoutContent } from '../model/workout';
import { getAmountInRange } from '../series/curve';
import { createTotalCurve } from '../series/totalCurve';

const MAX_SLICE_COUNT = 2000;
/** Movement within this radius of a slice counts too, so a long stop ranks before short ones. */
const CONTEXT_RADIUS_MS = 30_000;

/**
 * For a source that stores a moving time without its pauses: returns the pauses of `content` with
 * `pausedMs` more, where the least distance was covered. Without evidence, that is the end.
 */
export function* locatePauses(content: WorkoutContent, pausedMs: number): Task<TimeRange[]> {
  const curve = yield* createTotalCurve(content, 'distance');
  const sliceMs = Math.ceil(getActiveMs(content) / MAX_SLICE_COUNT / 1000) * 1000;
  const getMovementM = ({ startMs, endMs }: TimeRange): number => {
    if (curve.resolution !== 'fine') return 0;
    const context = { startMs: startMs - CONTEXT_RADIUS_MS, endMs: endMs + CONTEXT_RADIUS_MS };
    const getRate = (range: TimeRange): number =>
      getAmountInRange(curve, range) / (range.endMs - range.startMs);
    return (getRate({ startMs, endMs }) + getRate(clipRange(context, content))) * sliceMs;
  };
  const ranges = subtractRanges(content, content.pauses).flatMap((range) =>
    divideRange(range, sliceMs),
  );
  const slices = yield* mapInBatches(ranges.reverse(), (range) => ({
    ...range,
    movementM: getMovementM(range),
  }));
  slices.sort(
    (first, second) => first.movementM - second.movementM || second.startMs - first.startMs,
  );
  yield;

  const pauses = [...content.pauses];
  let remainingMs = pausedMs;
  for (const { startMs, endMs } of slices) {
    if (remainingMs <= 0) break;
    pauses.push({ startMs, endMs });
    remainingMs -= endMs - startMs;
  }
  // Whole slices exceed `pausedMs` by `-remainingMs`, so the longest new pause is shortened.
  const merged = mergeRanges(pauses);
  const getAddedMs = (pause: TimeRange): number =>
    getActiveMs({ ...pause, pauses: content.pauses });
  const longest = merged.reduce((first, second) =>
    getAddedMs(second) > getAddedMs(first) ? second : first,
  );
  return merged.map((pause) =>
    pause === longest ? { ...pause, startMs: pause.startMs - remainingMs } : pause,
  );
}
