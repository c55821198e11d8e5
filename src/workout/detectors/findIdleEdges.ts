import { filterInBatches, mapInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { containsRange } from '@/utils/timeRanges';
import { countDriveSlices } from './countDriveSlices';
import type { TrimSuggestion } from './findings';
import { findRest } from './findRest';
import { isAthleteMoving, type MotionSlice } from './motionSlices';

const MIN_IDLE_DURATION_MS = 180_000;
const MIN_KEPT_FRACTION = 0.5;

/** `slices` run from `edge` inwards, so one search serves both edges. */
function* findIdleEdge(
  slices: readonly MotionSlice[],
  edge: TrimSuggestion['edge'],
): Task<TrimSuggestion | null> {
  const driveCount = yield* countDriveSlices(slices);
  const states = yield* mapInBatches(slices.slice(driveCount), ({ state }) => state);
  const rest = yield* findRest(states);
  if (!rest) return null;
  const { startMs, endMs } = slices[driveCount + rest.endIndex];
  const timeMs = edge === 'start' ? startMs : endMs;
  if (driveCount > 0) return { edge, reason: 'drive', timeMs };
  return rest.stillMs >= MIN_IDLE_DURATION_MS ? { edge, reason: 'idle', timeMs } : null;
}

/** Returns the cut for each edge of the workout that is idle or is a drive. */
export function* findIdleEdges(
  slices: readonly MotionSlice[],
): Task<Record<TrimSuggestion['edge'], TrimSuggestion | null>> {
  const start = yield* findIdleEdge(slices, 'start');
  const end = yield* findIdleEdge(slices.slice().reverse(), 'end');
  if (!start && !end) return { start, end };

  const movingSlices = yield* filterInBatches(slices, isAthleteMoving);
  const keptRange = { startMs: start?.timeMs ?? -Infinity, endMs: end?.timeMs ?? Infinity };
  const keptSlices = yield* filterInBatches(movingSlices, (slice) =>
    containsRange(keptRange, slice),
  );
  // Short walks between long rests can be the whole workout.
  const isWorkoutKept = keptSlices.length > movingSlices.length * MIN_KEPT_FRACTION;
  return isWorkoutKept ? { start, end } : { start: null, end: null };
}
