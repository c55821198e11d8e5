import { isPoolLength } from '@/workout/model/laps';
import type { WorkoutContent } from '@/workout/model/workout';
import { addSwimSets } from '@dev/sampleData/lapFaults';
import { buildContent } from './workouts';

/**
 * Returns a freestyle swim in a 25 m pool, with a set for each list of length times and 30 s of
 * rest between two sets. A stroke takes 2.4 s.
 */
export function buildSwim(...setsSec: number[][]): WorkoutContent {
  const sets = setsSec.map((lengthsSec, index) => ({
    stroke: 'freestyle' as const,
    lengthsSec,
    restSec: index < setsSec.length - 1 ? 30 : 0,
  }));
  const swim = addSwimSets(buildContent({ activityType: 'poolSwimming' }), sets);
  return { ...swim, endMs: swim.laps.at(-1)!.endMs };
}

export function listLengthTimesSec({ laps }: WorkoutContent) {
  return laps.filter(isPoolLength).map(({ startMs, endMs }) => (endMs - startMs) / 1000);
}
