import { mapInBatches } from '@/utils/batches';
import { mergeSorted } from '@/utils/mergeSorted';
import type { Task } from '@/utils/task';
import { clipRanges, compareRanges, containsRange, subtractRanges } from '@/utils/timeRanges';
import {
  createLap,
  isLapOrRest,
  isPoolLength,
  LAP_TOTALS,
  listMissingAnnotations,
  type WorkoutLap,
} from '@/workout/model/laps';
import type { TotalMetricKind } from '@/workout/model/metric';
import { getActiveMs, MAX_DEVICE_OFFSET_MS } from '@/workout/model/timeline';
import type { WorkoutContent, WorkoutTimeline } from '@/workout/model/workout';
import { getAmountInRange } from '@/workout/series/curve';
import { isSameTotal } from '@/workout/series/isSameTotal';
import { createTotalCurve, type TotalCurve } from '@/workout/series/totalCurve';
import { hasMergedPart, type OrderedPair } from './combineSources';

/** Returns laps for the time that only `fallback` recorded: its own there, or else one. */
export function listAddedLaps(
  { source, fallback }: OrderedPair,
  { pauses }: WorkoutTimeline,
): WorkoutLap[] {
  if (!hasMergedPart(source, 'laps')) return [];
  const ranges = subtractRanges(fallback, [source]);
  if (source.laps.some(isPoolLength)) {
    return fallback.laps.filter(
      (lap) =>
        (isLapOrRest(lap) || isPoolLength(lap)) &&
        ranges.some((range) => containsRange(range, lap)),
    );
  }
  const laps = fallback.laps.some(isLapOrRest) ? fallback.laps.filter(isLapOrRest) : [fallback];
  return ranges
    .flatMap((range) => clipRanges(laps, range))
    .filter((range) => getActiveMs({ ...range, pauses }) >= MAX_DEVICE_OFFSET_MS)
    .map(createLap);
}

/** Laps are measured by what else divides the total, and serve as evidence only without that. */
function* createLapCurve(content: WorkoutContent, kind: TotalMetricKind): Task<TotalCurve> {
  const curve = yield* createTotalCurve({ ...content, laps: [] }, kind);
  return curve.resolution === 'fine' ? curve : yield* createTotalCurve(content, kind);
}

/** Where `combined` counts another amount than `source` did, a lap of `source` takes that. */
function* remeasureLaps(
  source: WorkoutContent,
  combined: WorkoutContent,
): Task<readonly WorkoutLap[]> {
  let { laps } = source;
  for (const [kind, field] of LAP_TOTALS) {
    if (combined.totals[kind] === source.totals[kind]) continue;
    const sourceCurve = yield* createLapCurve(source, kind);
    const curve = yield* createLapCurve({ ...combined, laps }, kind);
    laps = yield* mapInBatches(laps, (lap) => {
      const amount = getAmountInRange(curve, lap);
      const isKept = !lap[field] || isSameTotal(amount, getAmountInRange(sourceCurve, lap));
      return isKept ? lap : { ...lap, [field]: amount };
    });
  }
  return laps;
}

/** Returns the laps of `pair.source`, measured by the totals of `combined`. */
export function* combineLaps(
  pair: OrderedPair,
  combined: WorkoutContent,
): Task<readonly WorkoutLap[]> {
  const laps = yield* remeasureLaps(pair.source, combined);
  const addedLaps = [
    ...listAddedLaps(pair, combined),
    ...listMissingAnnotations(laps, pair.fallback.laps),
  ];
  return yield* mergeSorted(laps, addedLaps.sort(compareRanges), compareRanges);
}
