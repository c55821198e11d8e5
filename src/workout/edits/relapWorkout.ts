import type { TimeRange } from '@/types/time';
import { mapInBatches } from '@/utils/batches';
import { mergeSorted } from '@/utils/mergeSorted';
import type { Task } from '@/utils/task';
import { compareRanges } from '@/utils/timeRanges';
import { createLap, isLapOrRest, selectLengths, type WorkoutLap } from '../model/laps';
import { getActiveMs, getTimeAtActiveMs } from '../model/timeline';
import type { WorkoutContent } from '../model/workout';
import { hasRecording } from '../series/contentSeries';
import { getAmountInRange, getTimeAtAmount } from '../series/curve';
import { cutAmountsAtLaps } from '../series/cutAmountsAtLaps';
import { createTotalCurve, type TotalCurve } from '../series/totalCurve';
import { updateDependents } from './dependents/updateDependents';
import { listMarkOffsets, selectValidMarks } from './lapMarks';

export const MAX_LAP_COUNT = 500;

/** A shorter remainder belongs to the last full lap. */
const MIN_LAP_DISTANCE_M = 5;

/** Where one lap ends and the next starts. `intervalMs` is active time. */
export type LapRule =
  | { by: 'marks'; offsetsMs: readonly number[] }
  | { by: 'distance'; intervalM: number }
  | { by: 'time'; intervalMs: number };

function listMultiples(interval: number, limit: number): number[] {
  return Array.from(
    { length: Math.ceil(limit / interval) - 1 },
    (_, index) => (index + 1) * interval,
  );
}

/** Returns null for too many laps, and for laps by distance without a recorded pace. */
function resolveMarks(
  content: WorkoutContent,
  rule: LapRule,
  curve: TotalCurve,
): readonly number[] | null {
  switch (rule.by) {
    case 'marks':
      return rule.offsetsMs;
    case 'distance':
      if (curve.resolution !== 'fine' || curve.total / rule.intervalM > MAX_LAP_COUNT) return null;
      return listMultiples(rule.intervalM, curve.total - MIN_LAP_DISTANCE_M).map(
        (distanceM) => getTimeAtAmount(curve, distanceM) - content.startMs,
      );
    case 'time':
      if (getActiveMs(content) / rule.intervalMs > MAX_LAP_COUNT) return null;
      return listMultiples(rule.intervalMs, getActiveMs(content)).map(
        (activeMs) => getTimeAtActiveMs(content, activeMs) - content.startMs,
      );
  }
}

/** Returns the range of each lap that the marks at `offsetsMs` give. */
function listLapRanges(offsetsMs: readonly number[], { startMs, endMs }: TimeRange): TimeRange[] {
  if (offsetsMs.length === 0) return [];
  const boundsMs = [startMs, ...offsetsMs.map((offsetMs) => startMs + offsetMs), endMs];
  return boundsMs.slice(1).map((boundMs, index) => ({ startMs: boundsMs[index], endMs: boundMs }));
}

function measureAmount(curve: TotalCurve | null, range: TimeRange): number | null {
  return curve && curve.resolution !== 'none' ? getAmountInRange(curve, range) : null;
}

/**
 * Replaces the laps and rests of `content`; with no mark it has none. A recorded lap whose two
 * marks stay is kept as it is. Returns null if `rule` cannot be applied.
 */
export function* relapWorkout(content: WorkoutContent, rule: LapRule): Task<WorkoutContent | null> {
  const recordedLaps = content.laps.filter(isLapOrRest);
  // A distance that only the route divides is left to it, so that the laps follow a later change.
  const hasLapDistance =
    hasRecording(content, 'distance') || recordedLaps.some(({ distanceM }) => distanceM);
  const hasLapEnergy = recordedLaps.some(({ energyKcal }) => energyKcal !== null);
  const energyCurve = hasLapEnergy ? yield* createTotalCurve(content, 'energy') : null;
  const distanceCurve = yield* createTotalCurve(content, 'distance');
  const offsetsMs = resolveMarks(content, rule, distanceCurve);
  if (!offsetsMs) return null;

  // Dividing long parts by time would give every lap an even pace that nobody recorded.
  const isMeasured = hasLapDistance && (rule.by === 'marks' || distanceCurve.resolution === 'fine');
  const recordedRanges = listLapRanges(listMarkOffsets(content), content);
  const recordedEndsByStart = new Map(recordedRanges.map(({ startMs, endMs }) => [startMs, endMs]));
  const findRecordedLap = (range: TimeRange): WorkoutLap | undefined => {
    const isUnchanged = recordedEndsByStart.get(range.startMs) === range.endMs;
    const lapsInRange = isUnchanged ? selectLengths(recordedLaps, range) : [];
    return lapsInRange.length === 1 ? lapsInRange[0] : undefined;
  };
  const ranges = listLapRanges(selectValidMarks(offsetsMs, content), content);
  const laps = yield* mapInBatches(
    ranges,
    (range) =>
      findRecordedLap(range) ??
      createLap({
        ...range,
        distanceM: measureAmount(isMeasured ? distanceCurve : null, range),
        energyKcal: measureAmount(energyCurve, range),
      }),
  );
  const otherLaps = content.laps.filter((lap) => !isLapOrRest(lap));
  const measuredLaps = [...recordedLaps, ...laps].filter(({ distanceM }) => distanceM !== null);
  return yield* updateDependents(content, {
    ...(yield* cutAmountsAtLaps(content, 'distance', measuredLaps, distanceCurve)),
    laps: yield* mergeSorted(laps, otherLaps, compareRanges),
  });
}
