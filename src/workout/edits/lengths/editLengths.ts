import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import { mergeRanges } from '@/utils/timeRanges';
import { selectLengths } from '@/workout/model/laps';
import type { WorkoutContent } from '@/workout/model/workout';
import { listLengths, measurePoolLength, type PoolLength } from '@/workout/pool/poolLengths';
import { patchAmounts } from '@/workout/series/amountPatches';
import { hasRecording } from '@/workout/series/contentSeries';
import { getAmountInRange } from '@/workout/series/curve';
import { createTotalCurve } from '@/workout/series/totalCurve';
import { updateDependents } from '../dependents/updateDependents';
import { setTotal } from '../setTotal';
import { applyLengthEdit, type LengthEdit } from './lengthEdit';
import { replaceLengthLaps, setLengths } from './setLengths';

export interface LengthChanges {
  /** Null keeps the pool. */
  poolLengthM: number | null;
  edits: readonly LengthEdit[];
}

/** The number of lengths stays, so the distance changes with the pool. */
function* setPoolLength(content: WorkoutContent, poolLengthM: number): Task<WorkoutContent> {
  const previousM = yield* measurePoolLength(content);
  const { distance } = content.totals;
  if (!previousM || !distance) return { ...content, poolLengthM };
  return {
    ...(yield* setTotal(content, 'distance', (distance * poolLengthM) / previousM)),
    poolLengthM,
  };
}

/** Returns the time of those of `previous` that were split, merged or removed. */
function listRetimedRanges(
  previous: readonly TimeRange[],
  lengths: readonly TimeRange[],
): TimeRange[] {
  const endsByStart = new Map(lengths.map(({ startMs, endMs }) => [startMs, endMs]));
  return mergeRanges(previous.filter(({ startMs, endMs }) => endsByStart.get(startMs) !== endMs));
}

/** In `ranges`, each of `lengths` gets the strokes of its time, and those of a rest are removed. */
function* divideStrokes(
  content: WorkoutContent,
  lengths: readonly PoolLength[],
  ranges: readonly TimeRange[],
): Task<WorkoutContent> {
  if (!hasRecording(content, 'swimStrokes')) return content;
  const curve = yield* createTotalCurve(content, 'swimStrokes');
  const patches = ranges.map((range) => ({
    ...range,
    samples: selectLengths(lengths, range)
      .map(({ startMs, endMs }) => ({
        startMs,
        endMs,
        value: getAmountInRange(curve, { startMs, endMs }),
      }))
      .filter(({ value }) => value > 0),
  }));
  return yield* patchAmounts(content, 'swimStrokes', patches);
}

/** Returns null if an edit refers to a length that `content` does not have. */
export function* editLengths(
  content: WorkoutContent,
  { poolLengthM, edits }: LengthChanges,
): Task<WorkoutContent | null> {
  const scaled = poolLengthM === null ? content : yield* setPoolLength(content, poolLengthM);
  const pool = { poolLengthM: (yield* measurePoolLength(scaled)) ?? 0, pauses: content.pauses };
  const previous = yield* listLengths(scaled);
  let lengths: PoolLength[] | null = previous;
  for (const edit of edits) {
    lengths = applyLengthEdit(lengths, edit, pool);
    if (!lengths) return null;
    yield;
  }
  if (previous.length === 0) return scaled;

  const distanceRanges = listRetimedRanges(previous, lengths);
  if (scaled === content && distanceRanges.length === 0) {
    return { ...content, laps: yield* replaceLengthLaps(content, lengths) };
  }
  const edited = yield* setLengths(yield* divideStrokes(scaled, lengths, distanceRanges), lengths);
  return yield* updateDependents(scaled, edited, { distanceRanges, givenParts: ['laps'] });
}
