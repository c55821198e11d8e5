import { isDeepStrictEqual } from 'node:util';
import type { DraftCommand } from '@/editor/commands/command';
import { computeSplits } from '@/presentation/detail/splits';
import { completeTask } from '@/utils/task';
import { containsRange } from '@/utils/timeRanges';
import { isLapOrRest, isPoolLength } from '@/workout/model/laps';
import { SAMPLED_METRIC_KINDS, TOTAL_METRIC_KINDS } from '@/workout/model/metrics';
import { SPEED_KINDS, SPORT_DISTANCE_KINDS } from '@/workout/model/sportKinds';
import { getActiveMs, getPausedMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { getAmountInRange } from '@/workout/series/curve';
import { integrateRates } from '@/workout/series/sampleSpans';
import { createTotalCurve } from '@/workout/series/totalCurve';
import { METRIC_FORMAT } from '../builders/formats';

const SUM_TOLERANCE = 0.003;
const SPEED_TOLERANCE = 0.03;
/** What rounding a time to milliseconds can move. */
const ROUNDING_TOLERANCE_M = 0.1;

function sumValues(values: readonly number[]) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function isClose(actual: number, expected: number, tolerance: number) {
  return Math.abs(actual - expected) <= Math.abs(expected) * tolerance + 1e-6;
}

/**
 * The rules that no command may break. `strictness` below 1 narrows the tolerance, so that a workout
 * at the very edge of a rule does not count as having met it.
 */
export const WORKOUT_RULES: Record<
  string,
  (content: WorkoutContent, strictness: number) => boolean
> = {
  'samples, points, pauses and laps lie inside the workout': (content) =>
    [
      ...Object.values(content.series).flatMap(({ samples }) => samples),
      ...content.route.map(({ timeMs }) => ({ startMs: timeMs, endMs: timeMs })),
      ...content.pauses,
      ...content.laps,
    ].every((range) => containsRange(content, range)),

  'samples add up to their total': ({ series, totals }, strictness) =>
    TOTAL_METRIC_KINDS.every(
      (kind) =>
        !series[kind] ||
        isClose(
          sumValues(series[kind].samples.map(({ value }) => value)),
          totals[kind] ?? 0,
          SUM_TOLERANCE * strictness,
        ),
    ),

  'the distances of a triathlon’s sports add up to its distance': ({ totals }, strictness) => {
    const sum = sumValues(SPORT_DISTANCE_KINDS.map((kind) => totals[kind] ?? 0));
    return sum === 0 || isClose(sum, totals.distance ?? 0, SUM_TOLERANCE * strictness);
  },

  'laps that cover the workout add up to its distance': (content, strictness) => {
    const { pauses, totals } = content;
    const laps = content.laps.filter((lap) => isLapOrRest(lap) && lap.distanceM !== null);
    const isCovered =
      sumValues(laps.map((lap) => getActiveMs({ ...lap, pauses }))) >= getActiveMs(content) - 5000;
    const sum = sumValues(laps.map((lap) => lap.distanceM!));
    return (
      !isCovered ||
      !totals.distance ||
      sum === 0 ||
      // Pool lengths that add up to within a meter read back from HealthKit as whole ones.
      Math.abs(sum - totals.distance) <= strictness ||
      isClose(sum, totals.distance, SUM_TOLERANCE * strictness)
    );
  },

  'each pool length has the distance of its samples': (content, strictness) => {
    const lengths = content.laps.filter((lap) => isPoolLength(lap) && lap.distanceM !== null);
    // Health Connect stores no length inside a pause.
    const isPausedInSet = content.laps.some(
      ({ kind, startMs, endMs }) =>
        kind === 'lap' && getPausedMs(startMs, endMs, content.pauses) > 0,
    );
    if (lengths.length === 0 || !content.totals.distance || isPausedInSet) return true;
    const curve = completeTask(createTotalCurve(content, 'distance'));
    return lengths.every((length) =>
      isClose(getAmountInRange(curve, length), length.distanceM!, SUM_TOLERANCE * strictness),
    );
  },

  'splits add up to the distance and the time': (content) => {
    const splits = completeTask(
      computeSplits(content, completeTask(createTotalCurve(content, 'distance')), METRIC_FORMAT),
    );
    if (
      !splits ||
      !content.totals.distance ||
      splits.segments.some(({ activeSec }) => activeSec === 0)
    )
      return true;
    return (
      isClose(
        sumValues(splits.segments.map(({ speed, activeSec }) => speed * activeSec)),
        content.totals.distance,
        1e-6,
      ) &&
      isClose(
        sumValues(splits.segments.map(({ activeSec }) => activeSec)),
        getActiveMs(content) / 1000,
        1e-6,
      )
    );
  },

  'speed samples give the distance of the time that they cover': (content, strictness) =>
    SPEED_KINDS.every((kind) => {
      if (!content.series[kind] || !content.totals.distance) return true;
      const parts = completeTask(integrateRates(content.series[kind].samples, content, 1000));
      const curve = completeTask(createTotalCurve(content, 'distance'));
      const distanceM = sumValues(parts.map((part) => getAmountInRange(curve, part)));
      const sumM = sumValues(parts.map(({ value }) => value));
      return (
        Math.abs(sumM - distanceM) <= ROUNDING_TOLERANCE_M * strictness ||
        isClose(sumM, distanceM, SPEED_TOLERANCE * strictness)
      );
    }),
};

const DEPENDENT_PARTS_BY_KIND = {
  distance: [...SPEED_KINDS, 'strideLength', 'laps', ...SPORT_DISTANCE_KINDS],
  energy: ['laps'],
  steps: ['cadence', 'strideLength', 'speed'],
  cadence: ['steps', 'strideLength', 'speed'],
};

const ROUTE_PARTS = ['route', 'elevation', 'distance', ...DEPENDENT_PARTS_BY_KIND.distance];

/** Returns the parts that `command` may change, or null if it may change any. */
export function listConcernedParts(command: DraftCommand): string[] | null {
  if (command.kind === 'energy' && !command.total) return ['energy', 'restingEnergy', 'laps'];
  if ('kind' in command) return [command.kind, ...(DEPENDENT_PARTS_BY_KIND[command.kind] ?? [])];
  if (command.type === 'timeZone' || command.type === 'effort') return [];
  if (command.type === 'altitudes') return ['route', 'elevation'];
  if (command.type === 'fixSection') return [...ROUTE_PARTS, 'pauses'];
  if (command.type === 'laps') return ['laps', 'distance', ...SPEED_KINDS, ...SPORT_DISTANCE_KINDS];
  if (command.type === 'lengths')
    return ['swimStrokes', 'distance', ...DEPENDENT_PARTS_BY_KIND.distance];
  if (command.type === 'removeRoute') return ['route', ...SPEED_KINDS];
  if (
    command.type !== 'import' ||
    command.acceptedKeys.some((key) => key === 'times' || key === 'activityType')
  )
    return null;
  return [
    ...SPEED_KINDS,
    ...(command.acceptedKeys.includes('energy') ? ['restingEnergy'] : []),
    ...command.acceptedKeys.flatMap((key) => [key, ...(DEPENDENT_PARTS_BY_KIND[key] ?? [])]),
  ];
}

export function listChangedParts(before: WorkoutContent, after: WorkoutContent): string[] {
  const getPart = (content: WorkoutContent, part: string) =>
    content[part] ?? [content.series[part], content.totals[part], content.summaryStats[part]];
  return ['route', 'laps', 'pauses', 'startMs', 'endMs', ...SAMPLED_METRIC_KINDS].filter(
    (part) => !isDeepStrictEqual(getPart(before, part), getPart(after, part)),
  );
}
