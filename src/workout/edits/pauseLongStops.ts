import type { TimeRange } from '@/types/time';
import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { containsRange, getDurationMs, mergeRanges, subtractRanges } from '@/utils/timeRanges';
import { findIdleEdges } from '../detectors/findIdleEdges';
import type { CleanUpResult } from '../detectors/findings';
import {
  computeMotionSlices,
  isStationary,
  SLICE_DURATION_MS,
  type MotionSlice,
} from '../detectors/motionSlices';
import { listTransitions } from '../model/legs';
import type { WorkoutContent } from '../model/workout';
import { updateDependents } from './dependents/updateDependents';

/** Longer than a wait at a traffic light. */
const MIN_STOP_DURATION_MS = 120_000;

/**
 * A stop has activity on both sides. An idle edge, or the wait before a drive, needs a trim. A
 * transition is part of a triathlon's time.
 */
function* findLongStops(content: WorkoutContent): Task<TimeRange[]> {
  const stops: TimeRange[] = [];
  let stillSlices: MotionSlice[] = [];
  let hasMoved = false;
  const visitSlice = (slice: MotionSlice): void => {
    if (slice.state === 'still' && hasMoved) stillSlices.push(slice);
    if (isStationary(slice)) return;
    if (stillSlices.length * SLICE_DURATION_MS >= MIN_STOP_DURATION_MS) {
      const { endMs } = stillSlices[stillSlices.length - 1];
      stops.push({ startMs: stillSlices[0].startMs, endMs });
    }
    stillSlices = [];
    hasMoved = true;
  };
  const slices = yield* computeMotionSlices(content);
  yield* forEachInBatches(slices, visitSlice);
  const { start, end } = yield* findIdleEdges(slices);
  const activeRange = {
    startMs: start?.timeMs ?? content.startMs,
    endMs: end?.timeMs ?? content.endMs,
  };
  const transitions = listTransitions(content);
  return stops
    .flatMap((stop) => subtractRanges(stop, transitions))
    .filter((stop) => getDurationMs(stop) >= MIN_STOP_DURATION_MS)
    .filter((stop) => containsRange(activeRange, stop));
}

/** Turns each long stop into a pause. Its samples and route points stay. */
export function* pauseLongStops(content: WorkoutContent): Task<CleanUpResult> {
  const stops = yield* findLongStops(content);
  if (stops.length === 0) return { content, faults: [] };
  const pauses = mergeRanges([...content.pauses, ...stops]);
  return { content: yield* updateDependents(content, { ...content, pauses }), faults: stops };
}
