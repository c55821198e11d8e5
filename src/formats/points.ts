import { forEachBatch } from '@/utils/batches';
import { getDistanceM } from '@/utils/geo';
import type { Task } from '@/utils/task';
import type { PrimarySeriesKind } from '@/workout/model/metric';

/** `segmentIndex` changes at each boundary that the file draws between stretches of recording. */
type RequiredField = 'segmentIndex' | 'timeMs' | 'lat' | 'lon';

/** `distanceM` is the device's cumulative distance. `gpsSpeed` becomes a route point's `speed`. */
type OptionalField =
  'altM' | 'hAcc' | 'vAcc' | 'gpsSpeed' | 'course' | 'distanceM' | PrimarySeriesKind;

export type PointField = RequiredField | OptionalField;

/**
 * The points of a file in SI units, as one column for each field that the file has. NaN is missing.
 * A file can hold two million points, which would not fit in memory as objects.
 */
export type Points = Record<RequiredField, Float64Array> &
  Partial<Record<OptionalField, Float64Array>>;

export function createColumn(length: number): Float64Array {
  return new Float64Array(length).fill(NaN);
}

/** Returns `count` points of one segment, with no values. */
export function createPoints(count: number): Points {
  return {
    segmentIndex: new Float64Array(count),
    timeMs: createColumn(count),
    lat: createColumn(count),
    lon: createColumn(count),
  };
}

export function countPoints(points: Points): number {
  return points.timeMs.length;
}

export function listColumns(points: Points): [PointField, Float64Array][] {
  return Object.entries(points) as [PointField, Float64Array][];
}

/** Devices write (0, 0) while they have no GPS fix. */
export function hasPosition(points: Points, index: number): boolean {
  const lat = points.lat[index];
  const lon = points.lon[index];
  return lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180 && (lat !== 0 || lon !== 0);
}

/** Returns null unless both points have a position. */
export function getPointDistanceM(
  points: Points,
  fromIndex: number,
  toIndex: number,
): number | null {
  if (!hasPosition(points, fromIndex) || !hasPosition(points, toIndex)) return null;
  const { lat, lon } = points;
  return getDistanceM(
    { lat: lat[fromIndex], lon: lon[fromIndex] },
    { lat: lat[toIndex], lon: lon[toIndex] },
  );
}

export function* createColumnFrom(
  length: number,
  getValue: (index: number) => number,
): Task<Float64Array> {
  const column = new Float64Array(length);
  yield* forEachBatch(length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) column[index] = getValue(index);
  });
  return column;
}

export function* filterIndexes(
  count: number,
  isIncluded: (index: number) => boolean,
): Task<number[]> {
  const indexes: number[] = [];
  yield* forEachBatch(count, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      if (isIncluded(index)) indexes.push(index);
    }
  });
  return indexes;
}

/** Like `subarray`, which on Hermes first allocates and clears a buffer of the view's size. */
export function viewColumn(
  column: Float64Array,
  startIndex: number,
  endIndex: number = column.length,
): Float64Array {
  const byteOffset = column.byteOffset + startIndex * column.BYTES_PER_ELEMENT;
  return new Float64Array(column.buffer, byteOffset, endIndex - startIndex);
}

/** Returns a view that shares the memory of `points`. */
export function slicePoints(points: Points, startIndex: number, endIndex?: number): Points {
  const slice = { ...points };
  for (const [field, column] of listColumns(points)) {
    slice[field] = viewColumn(column, startIndex, endIndex);
  }
  return slice;
}

/** Returns a copy of the points at `indexes`. An index out of range gives a point with no values. */
export function* selectPoints(points: Points, indexes: readonly number[]): Task<Points> {
  const selection = { ...points };
  for (const [field, source] of listColumns(points)) {
    const column = new Float64Array(indexes.length);
    yield* forEachBatch(indexes.length, (startIndex, endIndex) => {
      for (let index = startIndex; index < endIndex; index += 1)
        column[index] = source[indexes[index]];
    });
    selection[field] = column;
  }
  return selection;
}

/** Returns `points` without those at the sorted `indexes`, in the same memory. */
export function* removePoints(points: Points, indexes: readonly number[]): Task<Points> {
  for (const [, column] of listColumns(points)) {
    yield* forEachBatch(indexes.length, (startCount, endCount) => {
      for (let count = startCount; count < endCount; count += 1)
        column.copyWithin(indexes[count] - count, indexes[count] + 1, indexes[count + 1]);
    });
  }
  return slicePoints(points, 0, countPoints(points) - indexes.length);
}

/** `isIncluded` is called once for each index, in order. */
export function* filterPoints(
  points: Points,
  isIncluded: (index: number) => boolean,
): Task<Points> {
  const indexes = yield* filterIndexes(countPoints(points), isIncluded);
  return indexes.length === countPoints(points) ? points : yield* selectPoints(points, indexes);
}
