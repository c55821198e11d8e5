import { forEachInBatches, mapInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { WorkoutContent } from '../model/workout';
import type { RouteFaultReport } from './findings';
import { findSpikeAtJump, isJump, type SpikeSearch } from './gpsSpikeRules';
import { listRemovedRuns, removeOutliers, type IndexRange } from './removeOutliers';
import { createLimitReader } from './speedLimits';

function* listSpikes(search: SpikeSearch): Task<IndexRange[]> {
  const jumpIndexes = new Set<number>();
  yield* forEachInBatches(search.route, (_point, index) => {
    if (isJump(search, index - 1, index)) jumpIndexes.add(index);
  });

  const spikes: IndexRange[] = [];
  for (const index of jumpIndexes) {
    yield;
    const validIndex = spikes.at(-1)?.endIndex ?? 0;
    // A spike begins at a valid point. Otherwise a drive would have one at each turn.
    if (index <= validIndex || (index - 1 > validIndex && jumpIndexes.has(index - 1))) continue;
    const spike = findSpikeAtJump(search, index);
    if (spike) spikes.push(spike);
  }
  return spikes;
}

/** Finds where the route briefly leaves its course faster than the activity allows. */
export function* findGpsSpikes(content: WorkoutContent): Task<RouteFaultReport> {
  const { route, pauses } = content;
  const getLimits = createLimitReader(content);
  const getMaxSpeed = (startMs: number, endMs: number): number =>
    getLimits(startMs, endMs).spikeSpeed;
  const cleanRoute = yield* removeOutliers(route, (points) =>
    listSpikes({ route: points, pauses, getMaxSpeed }),
  );
  const runs = yield* listRemovedRuns(route, cleanRoute);
  const faults = yield* mapInBatches(runs, ({ startIndex, endIndex }) => ({
    startMs: route[Math.max(startIndex - 1, 0)].timeMs,
    endMs: route[Math.min(endIndex, route.length - 1)].timeMs,
  }));
  return { faults, cleanRoute };
}
