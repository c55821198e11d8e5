import { completeTask } from '@/utils/task';
import { alignRecordings } from '@/workout/edits/combine/alignRecordings';
import type { CombineSources } from '@/workout/edits/combine/combineSources';
import { combineWorkouts } from '@/workout/edits/combine/combineWorkouts';
import type { WorkoutContent } from '@/workout/model/workout';
import { IOS_CAPABILITIES } from './capabilities';
import { buildContent, buildPoint, buildRange, buildSample, buildSeries } from './workouts';

export function combinePair(
  base: WorkoutContent,
  other: WorkoutContent,
  sources: CombineSources = {},
  offsetMs = 0,
) {
  const pair = completeTask(
    alignRecordings({ base, other }, offsetMs, base.activityType, IOS_CAPABILITIES),
  );
  return completeTask(combineWorkouts(pair, sources));
}

/** Returns a run due north at 3 m/s, sampled every 10 s. Its device measures `stepM` for each 30 m. */
export function buildRun(fromSec: number, toSec: number, { stepM = 30, altM = 400 } = {}) {
  const offsetsSec = Array.from(
    { length: (toSec - fromSec) / 10 + 1 },
    (_, index) => fromSec + index * 10,
  );
  const samples = offsetsSec
    .slice(1)
    .map((offsetSec) => buildSample(offsetSec - 10, offsetSec, stepM));
  return buildContent({
    ...buildRange(fromSec, toSec),
    route: offsetsSec.map((offsetSec) => buildPoint(offsetSec, offsetSec * 3, altM)),
    series: { distance: buildSeries('distance', samples) },
    totals: { distance: samples.length * stepM },
  });
}
