import { findFirstIndex } from '@/utils/binarySearch';
import type { Task } from '@/utils/task';
import { filterIndexes, hasPosition, listColumns, removePoints, type Points } from '../points';

function hasSamePosition({ lat, lon }: Points, firstIndex: number, secondIndex: number): boolean {
  return (
    Object.is(lat[firstIndex], lat[secondIndex]) && Object.is(lon[firstIndex], lon[secondIndex])
  );
}

/**
 * Merges the points that describe one instant into the first of them. Some devices write the
 * position and the sensor values separately, TCX repeats the point at which a lap ends, and OutRun
 * starts each segment with all earlier points.
 */
export function* mergeRepeatedPoints(points: Points): Task<Points> {
  const { timeMs, lat, lon } = points;
  const columns = listColumns(points).map(([, column]) => column);
  /** The points that are later than all before them. */
  const increasingIndexes: number[] = [];
  let latestMs = -Infinity;
  let lastKeptIndex = -1;

  const findOriginalIndex = (index: number): number | null => {
    if (timeMs[index] === timeMs[lastKeptIndex]) {
      const isPartial = !hasPosition(points, index) || !hasPosition(points, lastKeptIndex);
      if (isPartial || hasSamePosition(points, index, lastKeptIndex)) return lastKeptIndex;
    }
    const isNotEarlier = (candidate: number): boolean => timeMs[candidate] >= timeMs[index];
    const candidate = increasingIndexes[findFirstIndex(increasingIndexes, isNotEarlier)];
    const isRepeat =
      timeMs[candidate] === timeMs[index] && hasSamePosition(points, index, candidate);
    return isRepeat ? candidate : null;
  };

  const copyMissingValues = (fromIndex: number, toIndex: number): void => {
    if (hasPosition(points, fromIndex)) {
      lat[toIndex] = lat[fromIndex];
      lon[toIndex] = lon[fromIndex];
    }
    for (const column of columns) {
      if (Number.isNaN(column[toIndex])) column[toIndex] = column[fromIndex];
    }
  };

  const repeatedIndexes = yield* filterIndexes(timeMs.length, (index) => {
    const pointMs = timeMs[index];
    const originalIndex = pointMs <= latestMs ? findOriginalIndex(index) : null;
    if (originalIndex !== null) {
      copyMissingValues(index, originalIndex);
      return true;
    }
    if (pointMs > latestMs) {
      latestMs = pointMs;
      increasingIndexes.push(index);
    }
    lastKeptIndex = index;
    return false;
  });
  return yield* removePoints(points, repeatedIndexes);
}
