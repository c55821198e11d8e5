import type { TimeRange } from '@/types/time';
import { clipRanges, getDurationMs } from '@/utils/timeRanges';
import { createLap, type SwimStroke } from '@/workout/model/laps';
import { getActiveMs, getTimeAtActiveMs } from '@/workout/model/timeline';
import type { PoolLength } from '@/workout/pool/poolLengths';

/**
 * `index` counts the lengths as the edits before this one left them.
 * - `split` divides a length into `partCount` lengths of equal time.
 * - `merge` makes one length of this one and the next.
 * - `rest` removes a length, so that its time is rest.
 * - `stroke` sets the stroke of `lengthCount` lengths.
 */
export type LengthEdit = { index: number } & (
  | { action: 'split'; partCount: number }
  | { action: 'merge' }
  | { action: 'rest' }
  | { action: 'stroke'; stroke: SwimStroke; lengthCount: number }
);

interface Pool {
  poolLengthM: number;
  pauses: readonly TimeRange[];
}

function createLength(range: TimeRange, stroke: SwimStroke | null, pool: Pool): PoolLength {
  return { ...createLap({ ...range, kind: 'length', stroke }), distanceM: pool.poolLengthM };
}

function splitLength(length: PoolLength, partCount: number, pool: Pool): PoolLength[] {
  const timeline = { ...length, pauses: clipRanges(pool.pauses, length) };
  const getBoundMs = (index: number): number =>
    getTimeAtActiveMs(timeline, Math.round((getActiveMs(timeline) * index) / partCount));
  return Array.from({ length: partCount }, (_, index) =>
    createLength({ startMs: getBoundMs(index), endMs: getBoundMs(index + 1) }, length.stroke, pool),
  );
}

/** The stroke is that of the longer part, on which the watch had more strokes to judge. */
function mergeLengths(first: PoolLength, second: PoolLength, pool: Pool): PoolLength {
  const longer = getDurationMs(first) >= getDurationMs(second) ? first : second;
  return createLength({ startMs: first.startMs, endMs: second.endMs }, longer.stroke, pool);
}

function countEditedLengths(edit: LengthEdit): number {
  if (edit.action === 'stroke') return edit.lengthCount;
  return edit.action === 'merge' ? 2 : 1;
}

function replaceLengths(edited: readonly PoolLength[], edit: LengthEdit, pool: Pool): PoolLength[] {
  switch (edit.action) {
    case 'split':
      return splitLength(edited[0], edit.partCount, pool);
    case 'merge':
      return [mergeLengths(edited[0], edited[1], pool)];
    case 'rest':
      return [];
    case 'stroke':
      return edited.map((length) => ({ ...length, stroke: edit.stroke }));
  }
}

/** Returns null if `edit` refers to a length that `lengths` does not have. */
export function applyLengthEdit(
  lengths: readonly PoolLength[],
  edit: LengthEdit,
  pool: Pool,
): PoolLength[] | null {
  const endIndex = edit.index + countEditedLengths(edit);
  if (endIndex > lengths.length) return null;
  const replacements = replaceLengths(lengths.slice(edit.index, endIndex), edit, pool);
  return lengths.slice(0, edit.index).concat(replacements, lengths.slice(endIndex));
}
