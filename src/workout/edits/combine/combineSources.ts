import { isPoolLength } from '@/workout/model/laps';
import { hasMarkedLaps } from '@/workout/model/markedLaps';
import { METRIC_DEFINITIONS, SAMPLED_METRIC_KINDS } from '@/workout/model/metrics';
import { SPORT_SENSOR_KINDS } from '@/workout/model/sportKinds';
import type { WorkoutContent } from '@/workout/model/workout';
import { hasWorkoutPart } from '@/workout/model/workoutParts';
import type { MergedPart } from '../mergeParts';

export const COMBINE_SIDES = ['base', 'other'] as const;

/** `base` is the workout in the editor. */
export type CombineSide = (typeof COMBINE_SIDES)[number];

/** Two recordings of one workout. */
export type RecordingPair = Record<CombineSide, WorkoutContent>;

/** The side that the athlete chose for a part. */
export type CombineSources = Partial<Record<MergedPart, CombineSide>>;

/** The parts that can be chosen, in the order in which they are listed. */
const SELECTABLE_PARTS: readonly MergedPart[] = [
  ...new Set<MergedPart>([
    'route',
    'distance',
    'elevation',
    ...SAMPLED_METRIC_KINDS.filter((kind) => !METRIC_DEFINITIONS[kind].isCarried),
    ...SPORT_SENSOR_KINDS,
    'laps',
  ]),
];

/** A device computes each of these with another part, so the two agree only if they stay together. */
const LEADING_PARTS: Partial<Record<MergedPart, MergedPart>> = {
  distance: 'route',
  speed: 'distance',
  steps: 'cadence',
  descent: 'elevation',
  flightsClimbed: 'elevation',
  restingEnergy: 'energy',
};

export function hasMergedPart(content: WorkoutContent, part: MergedPart): boolean {
  if (part === 'laps') return hasMarkedLaps(content);
  return hasWorkoutPart(content, part) || part in content.summaryStats;
}

function listSidesWithPart(pair: RecordingPair, part: MergedPart): CombineSide[] {
  return COMBINE_SIDES.filter((side) => hasMergedPart(pair[side], part));
}

export function isCountedByLength(part: MergedPart): boolean {
  return part === 'distance' || part === 'swimStrokes';
}

/** Returns the part whose source `part` shares, if there is one. */
function findLeadingPart(pair: RecordingPair, part: MergedPart): MergedPart | undefined {
  const hasLengths = COMBINE_SIDES.some((side) => pair[side].laps.some(isPoolLength));
  if (hasLengths && isCountedByLength(part)) return 'laps';
  const leadingPart = LEADING_PARTS[part];
  return leadingPart && listSidesWithPart(pair, leadingPart).length > 1 ? leadingPart : undefined;
}

/** Returns the parts that either side has, and whose source no other part decides. */
export function listSelectableParts(pair: RecordingPair): MergedPart[] {
  return SELECTABLE_PARTS.filter(
    (part) => listSidesWithPart(pair, part).length > 0 && !findLeadingPart(pair, part),
  );
}

export function getSourceSide(
  pair: RecordingPair,
  sources: CombineSources,
  part: MergedPart,
): CombineSide {
  const sides = listSidesWithPart(pair, part);
  if (sides.length === 1) return sides[0];
  const leadingPart = findLeadingPart(pair, part);
  return leadingPart ? getSourceSide(pair, sources, leadingPart) : (sources[part] ?? 'base');
}

/** The recording that a part comes from, and the one that fills its dropouts. */
export interface OrderedPair {
  source: WorkoutContent;
  fallback: WorkoutContent;
}

export function orderPair(
  pair: RecordingPair,
  sources: CombineSources,
  part: MergedPart,
): OrderedPair {
  return getSourceSide(pair, sources, part) === 'base'
    ? { source: pair.base, fallback: pair.other }
    : { source: pair.other, fallback: pair.base };
}
