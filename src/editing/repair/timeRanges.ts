import type { TimeRange } from '@/types/time';
import { getOverlapMs } from '@/utils/timeline';

export function containsRange(outer: TimeRange, inner: TimeRange): boolean {
  return inner.startMs >= outer.startMs && inner.endMs <= outer.endMs;
}

/** Returns the part of `range` that lies in `bounds`. The two must overlap. */
export function clipRange(range: TimeRange, bounds: TimeRange): TimeRange {
  return {
    startMs: Math.max(range.startMs, bounds.startMs),
    endMs: Math.min(range.endMs, bounds.endMs),
  };
}

export function clipRanges(ranges: readonly TimeRange[], bounds: TimeRange): TimeRange[] {
  return ranges
    .filter((range) => getOverlapMs(range, bounds) > 0)
    .map((range) => clipRange(range, bounds));
}

/** Returns the parts of `bounds` that the sorted, disjoint `ranges` do not cover. */
export function subtractRanges(bounds: TimeRange, ranges: readonly TimeRange[]): TimeRange[] {
  const clippedRanges = clipRanges(ranges, bounds);
  const startsMs = [bounds.startMs, ...clippedRanges.map((range) => range.endMs)];
  return startsMs
    .map((startMs, index) => ({ startMs, endMs: clippedRanges[index]?.startMs ?? bounds.endMs }))
    .filter((range) => range.endMs > range.startMs);
}

/** Returns `ranges` sorted, with those that overlap or touch combined. */
export function mergeRanges(ranges: readonly TimeRange[]): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  const sortedRanges = [...ranges].sort((first, second) => first.startMs - second.startMs);
  for (const { startMs, endMs } of sortedRanges) {
    const previous = mergedRanges.at(-1);
    if (previous && startMs <= previous.endMs) previous.endMs = Math.max(previous.endMs, endMs);
    else mergedRanges.push({ startMs, endMs });
  }
  return mergedRanges;
}
