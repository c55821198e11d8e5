import { millisecondsInSecond } from 'date-fns/constants';
import { forEachInBatches, mapInBatches } from '@/utils/batches';
import { sumBy } from '@/utils/collections';
import type { Task } from '@/utils/task';
import { isLapOrRest, LAP_TOTALS, type WorkoutLap } from '@/workout/model/laps';
import type { TotalMetricKind } from '@/workout/model/metric';
import { TOTAL_METRIC_KINDS } from '@/workout/model/metrics';
import { SPEED_KINDS, type SpeedKind } from '@/workout/model/sportKinds';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { getSamples, scaleSeries, setSamples } from '@/workout/series/contentSeries';
import { getAmountInRange } from '@/workout/series/curve';
import { isNearTotal } from '@/workout/series/isSameTotal';
import { sumSamples } from '@/workout/series/samples';
import { integrateRates } from '@/workout/series/sampleSpans';
import { createTotalCurve } from '@/workout/series/totalCurve';
import type { DependentPart } from './followDistance';

const SPEED_TOLERANCE = 0.025;
/** What rounding a time to milliseconds can move. */
const ROUNDING_TOLERANCE_M = 0.1;
const MAX_PASS_COUNT = 4;
const LAP_COVERAGE_TOLERANCE_MS = 5000;
/** A changed lap takes up a difference only if that changes it by less than this fraction. */
const MAX_LAP_CORRECTION = 0.5;

/** Returns the content that meets one rule, or null if `content` meets it already. */
type Repair = (content: WorkoutContent, before: WorkoutContent) => Task<WorkoutContent | null>;

/** Samples add up to their total. */
function createSampleRepair(kind: TotalMetricKind): Repair {
  return function* (content) {
    const total = content.totals[kind];
    const sum = yield* sumSamples(getSamples(content, kind));
    if (total === undefined || sum === 0 || isNearTotal(sum, total)) return null;
    return yield* scaleSeries(content, kind, total / sum);
  };
}

/** Laps that cover the workout add up to its total. The laps that the edit changed are scaled first. */
function createLapRepair([kind, field]: (typeof LAP_TOTALS)[number]): Repair {
  const sumLaps = (laps: readonly WorkoutLap[]): number => sumBy(laps, (lap) => lap[field] ?? 0);

  return function* (content, before) {
    const { totals, pauses } = content;
    const laps = content.laps.filter((lap) => isLapOrRest(lap) && lap[field] !== null);
    const lapsMs = sumBy(laps, (lap) => getActiveMs({ ...lap, pauses }));
    const isCovered = getActiveMs(content) - lapsMs <= LAP_COVERAGE_TOLERANCE_MS;
    const [sum, total] = [sumLaps(laps), totals[kind]];
    if (!total || sum === 0 || !isCovered || isNearTotal(sum, total)) return null;

    const previousLaps = new Set(before.laps);
    const changedLaps = laps.filter((lap) => !previousLaps.has(lap));
    const isAbsorbed = Math.abs(total - sum) < sumLaps(changedLaps) * MAX_LAP_CORRECTION;
    const scaledLaps = new Set(isAbsorbed ? changedLaps : laps);
    const factor = 1 + (total - sum) / sumLaps([...scaledLaps]);
    const scaleLap = (lap: WorkoutLap): WorkoutLap =>
      scaledLaps.has(lap) ? { ...lap, [field]: (lap[field] ?? 0) * factor } : lap;
    return { ...content, laps: yield* mapInBatches(content.laps, scaleLap) };
  };
}

/** Over the time that speed samples cover, they give the distance of that time. */
function createSpeedRepair(kind: SpeedKind): Repair {
  return function* (content) {
    const speeds = content.series[kind]?.samples;
    if (!speeds || !content.totals.distance) return null;
    const parts = yield* integrateRates(speeds, content, millisecondsInSecond);
    const curve = yield* createTotalCurve(content, 'distance');
    let distanceM = 0;
    yield* forEachInBatches(parts, (part) => (distanceM += getAmountInRange(curve, part)));
    const sumM = yield* sumSamples(parts);
    // No factor makes speeds of 0 give a distance.
    if (sumM === 0 && distanceM > ROUNDING_TOLERANCE_M) return setSamples(content, kind, []);
    const factor = distanceM / sumM;
    const isMismatched = Number.isFinite(factor) && Math.abs(factor - 1) > SPEED_TOLERANCE;
    return isMismatched ? yield* scaleSeries(content, kind, factor) : null;
  };
}

/**
 * Measurements that agree over a whole workout can differ over a part of it. This makes `edited`
 * meet each rule that `before` met; what a source stored inconsistently is left as it is.
 */
export function* restoreConsistency(
  before: WorkoutContent,
  edited: WorkoutContent,
  givenParts: readonly DependentPart[],
): Task<WorkoutContent> {
  const repairs = TOTAL_METRIC_KINDS.map(createSampleRepair);
  if (!givenParts.includes('laps')) repairs.push(...LAP_TOTALS.map(createLapRepair));
  repairs.push(...SPEED_KINDS.filter((kind) => !givenParts.includes(kind)).map(createSpeedRepair));

  let content = edited;
  for (const repair of repairs) {
    let repaired = yield* repair(content, before);
    if (!repaired || (yield* repair(before, before))) continue;
    // Where the distance follows the speed, scaling the speed changes the curve too.
    for (let passCount = 0; repaired && passCount < MAX_PASS_COUNT; passCount += 1) {
      content = repaired;
      repaired = yield* repair(content, before);
    }
  }
  return content;
}
