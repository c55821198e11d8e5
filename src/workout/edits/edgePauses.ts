import type { TimeRange } from '@/types/time';
import { hasDuration } from '@/utils/timeRanges';

/** A cut is chosen in whole seconds, so it can miss the bound of a pause by this much. */
const ROUNDING_TOLERANCE_MS = 500;

function findPauseAt(timeMs: number, pauses: readonly TimeRange[]): TimeRange | undefined {
  return pauses.find(
    ({ startMs, endMs }) =>
      timeMs >= startMs - ROUNDING_TOLERANCE_MS && timeMs <= endMs + ROUNDING_TOLERANCE_MS,
  );
}

/** Returns `range` without a pause at its start or end. A range inside one pause stays as it is. */
export function excludeEdgePauses(range: TimeRange, pauses: readonly TimeRange[]): TimeRange {
  const activeRange = {
    startMs: findPauseAt(range.startMs, pauses)?.endMs ?? range.startMs,
    endMs: findPauseAt(range.endMs, pauses)?.startMs ?? range.endMs,
  };
  return hasDuration(activeRange) ? activeRange : range;
}
