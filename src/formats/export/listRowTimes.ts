import { forEachInBatches, forEachIndex } from '@/utils/batches';
import { sumBy } from '@/utils/collections';
import { clampValue } from '@/utils/math';
import type { Task } from '@/utils/task';
import { isMarkedLap } from '@/workout/model/laps';
import type { PrimarySeriesKind } from '@/workout/model/metric';
import { MAX_DURATION_MS, PRIMARY_SERIES_KINDS } from '@/workout/model/metrics';
import { getActiveMs, getPausedMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';

/** Other apps read a longer time without a point as a stop. */
const MAX_ROW_INTERVAL_MS = 5000;

const SLOT_STATES = { empty: 0, routePoint: 1, row: 2 };

/** Estimates the route's points and the rows of `listRowTimes` together: up to one a second. */
export function estimateRowCount(content: WorkoutContent): number {
  const activeMs = getActiveMs(content);
  const counts = PRIMARY_SERIES_KINDS.map((kind) => content.series[kind]?.samples.length ?? 0);
  counts.push(content.route.length, activeMs / MAX_ROW_INTERVAL_MS);
  return clampValue(
    activeMs / 1000,
    Math.max(...counts),
    sumBy(counts, (count) => count),
  );
}

/**
 * Returns the sorted times of the rows without a position that a workout needs beside its route: at
 * its ends, at the ends of its pauses and laps, and at its samples of `kinds`. A second that has a
 * route point or another row gets none.
 */
export function* listRowTimes(
  content: WorkoutContent,
  kinds: readonly PrimarySeriesKind[],
): Task<number[]> {
  const { startMs, endMs, pauses, laps, route, series } = content;
  const slotMs = 1000 * Math.max(Math.ceil((endMs - startMs) / MAX_DURATION_MS), 1);
  const originMs = Math.floor(startMs / 1000) * 1000;
  const getSlotIndex = (timeMs: number): number => Math.floor((timeMs - originMs) / slotMs);
  const slotStates = new Uint8Array(getSlotIndex(endMs) + 1);
  const slotTimesMs = new Float64Array(slotStates.length);
  const requestRow = (timeMs: number): void => {
    const index = getSlotIndex(timeMs);
    if (slotStates[index] !== SLOT_STATES.empty || timeMs < startMs || timeMs > endMs) return;
    slotStates[index] = SLOT_STATES.row;
    slotTimesMs[index] = timeMs;
  };

  yield* forEachInBatches(
    route,
    ({ timeMs }) => (slotStates[getSlotIndex(timeMs)] = SLOT_STATES.routePoint),
  );
  for (const ranges of [[content], pauses, laps.filter(isMarkedLap)]) {
    yield* forEachInBatches(ranges, (range) => {
      requestRow(range.startMs);
      requestRow(range.endMs);
    });
  }
  for (const kind of kinds) {
    if (!slotStates.includes(SLOT_STATES.empty)) break;
    yield* forEachInBatches(series[kind]?.samples ?? [], (sample) => requestRow(sample.startMs));
  }

  const routeStartMs = route.at(0)?.timeMs ?? Infinity;
  const routeEndMs = route.at(-1)?.timeMs ?? -Infinity;
  const timesMs: number[] = [];
  let previousMs = startMs;
  yield* forEachIndex(slotStates.length, (index) => {
    const timeMs = originMs + index * slotMs;
    const isOverdue =
      timeMs - previousMs >= MAX_ROW_INTERVAL_MS && (timeMs < routeStartMs || timeMs > routeEndMs);
    if (isOverdue && getPausedMs(timeMs, timeMs + 1, pauses) === 0) requestRow(timeMs);
    if (slotStates[index] === SLOT_STATES.row) timesMs.push(slotTimesMs[index]);
    if (slotStates[index] !== SLOT_STATES.empty) previousMs = timeMs;
  });
  return timesMs;
}
