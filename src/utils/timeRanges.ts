import type { TimeRange } from '@/types/time';
import { findFirstIndex } from './binarySearch';

export function hasDuration({ startMs, endMs }: TimeRange): boolean {
  return endMs > startMs;
}

export function getDurationMs({ startMs, endMs }: TimeRange): number {
  return endMs - startMs;
}

/** Unlike `compareRanges`, it leaves ranges with equal starts in their order. */
export function compareStarts(first: { startMs: number }, second: { startMs: number }): number {
  return first.startMs - second.startMs;
}

/** Orders by start, then by end. */
export function compareRanges(first: TimeRange, second: TimeRange): number {
  return first.startMs - second.startMs || first.endMs - second.endMs;
}

export function containsRange(outer: TimeRange, inner: TimeRange): boolean {
  return inner.startMs >= outer.startMs && inner.endMs <= outer.endMs;
}

/** True when one of the sorted `ranges` contains the interval. An instant on a bound is outside. */
export function isInsideRanges(
  ranges: readonly TimeRange[],
  startMs: number,
  endMs: number = startMs,
): boolean {
  const range = ranges.at(findFirstIndex(ranges, (candidate) => candidate.endMs > startMs));
  return (
    range !== undefined && range.startMs <= startMs && range.startMs < endMs && endMs <= range.endMs
  );
}

/** Returns those of the sorted, disjoint `ranges` that overlap `bounds`, unclipped. */
export function sliceOverlapping<Item extends TimeRange>(
  ranges: readonly Item[],
  bounds: TimeRange,
): Item[] {
  return ranges.slice(
    findFirstIndex(ranges, ({ endMs }) => endMs > bounds.startMs),
    findFirstIndex(ranges, ({ startMs }) => startMs >= bounds.endMs),
  );
}

/** Returns the shortest range that contains both. */
export function getEnclosingRange(first: TimeRange, second: TimeRange): TimeRange {
  return {
    startMs: Math.min(first.startMs, second.startMs),
    endMs: Math.max(first.endMs, second.endMs),
  };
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
    .filter(hasDuration);
}

/** Returns consecutive ranges of `durationMs` that cover `range`. The last one may be shorter. */
export function divideRange({ startMs, endMs }: TimeRange, durationMs: number): TimeRange[] {
  return Array.from({ length: Math.ceil((endMs - startMs) / durationMs) }, (_, index) => ({
    startMs: startMs + index * durationMs,
    endMs: Math.min(startMs + (index + 1) * durationMs, endMs),
  }));
}

export function getOverlapMs(first: TimeRange, second: TimeRange): number {
  return Math.max(0, Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs));
}

/** Returns `ranges` sorted, with those that overlap or touch combined. */
export function mergeRanges(ranges: readonly TimeRange[]): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  const isSorted = ranges.every(
    (range, index) => index === 0 || ranges[index - 1].startMs <= range.startMs,
  );
  for (const { startMs, endMs } of isSorted ? ranges : [...ranges].sort(compareStarts)) {
    const previous = mergedRanges.at(-1);
    if (previous && startMs <= previous.endMs) previous.endMs = Math.max(previous.endMs, endMs);
    else mergedRanges.push({ startMs, endMs });
  }
  return mergedRanges;
}
