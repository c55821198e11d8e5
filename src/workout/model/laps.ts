import type { TimeRange } from '@/types/time';
import { findFirstIndex } from '@/utils/binarySearch';
import type { PassthroughFields } from './passthrough';

/**
 * - `lap` and `rest` divide a workout, and do not overlap each other. A rest has no distance.
 * - `length` is one length of a pool. The time between two lengths is rest.
 * - `segment` is any other stretch that a device marked. Segments can overlap.
 * - `marker` is an instant.
 * - `autoPause` is a stop that the device detected. Only `pauses` say whether its time counts.
 */
export const LAP_KINDS = ['lap', 'rest', 'length', 'segment', 'marker', 'autoPause'] as const;

/** The kinds that do not divide a workout. */
const ANNOTATION_KINDS: readonly LapKind[] = ['segment', 'marker', 'autoPause'];

export const SWIM_STROKES = [
  'freestyle',
  'backstroke',
  'breaststroke',
  'butterfly',
  'mixed',
  'drill',
] as const;

export const LEG_SPORTS = ['swim', 'ride', 'run'] as const;

/** The totals of which a lap states its part, each with the lap's field. */
export const LAP_TOTALS = [
  ['distance', 'distanceM'],
  ['energy', 'energyKcal'],
] as const;

export type LapKind = (typeof LAP_KINDS)[number];

export type SwimStroke = (typeof SWIM_STROKES)[number];
export type LegSport = (typeof LEG_SPORTS)[number];

export interface WorkoutLap extends TimeRange {
  kind: LapKind;
  /** Null is unknown, which differs from 0. */
  distanceM: number | null;
  energyKcal: number | null;
  stroke: SwimStroke | null;
  /** Set on a segment that is a leg of a multisport workout. */
  sport?: LegSport;
  /** Absent when the store has no further fields for this lap. */
  passthrough?: PassthroughFields;
}

export function createLap(fields: TimeRange & Partial<WorkoutLap>): WorkoutLap {
  return { kind: 'lap', distanceM: null, energyKcal: null, stroke: null, ...fields };
}

export function isLapOrRest({ kind }: WorkoutLap): boolean {
  return kind === 'lap' || kind === 'rest';
}

export function isPoolLength({ kind }: WorkoutLap): boolean {
  return kind === 'length';
}

export function isLeg({ sport }: WorkoutLap): boolean {
  return sport !== undefined;
}

export function isAutoPause({ kind }: WorkoutLap): boolean {
  return kind === 'autoPause';
}

/** False for a segment, a marker and an auto-pause, which the athlete does not see as laps. */
export function isMarkedLap({ kind }: WorkoutLap): boolean {
  return !ANNOTATION_KINDS.includes(kind);
}

/** Returns the legs, other segments, markers and auto-pauses of `otherLaps`, each if `laps` has none. */
export function listMissingAnnotations(
  laps: readonly WorkoutLap[],
  otherLaps: readonly WorkoutLap[],
): WorkoutLap[] {
  const getGroup = (lap: WorkoutLap): string => (isLeg(lap) ? 'leg' : lap.kind);
  const presentGroups = new Set(laps.map(getGroup));
  return otherLaps.filter((lap) => !isMarkedLap(lap) && !presentGroups.has(getGroup(lap)));
}

/** No store has a field for a rest. A lap of 0 m is one, but only beside laps with a distance. */
export function markRests(laps: readonly WorkoutLap[]): WorkoutLap[] {
  const hasDistance = laps.some(({ distanceM }) => distanceM);
  return laps.map((lap) => (hasDistance && lap.distanceM === 0 ? { ...lap, kind: 'rest' } : lap));
}

/** Makes each of the sorted `laps` start when the one before has ended, and drops empty ones. */
export function separateLaps<Lap extends TimeRange>(laps: readonly Lap[]): Lap[] {
  const separatedLaps: Lap[] = [];
  for (const lap of laps) {
    const startMs = Math.max(lap.startMs, separatedLaps.at(-1)?.endMs ?? lap.startMs);
    if (lap.endMs > startMs) separatedLaps.push({ ...lap, startMs });
  }
  return separatedLaps;
}

/** Returns the sorted `lengths` whose midpoint lies in `range`. Devices round their boundaries. */
export function selectLengths<Length extends TimeRange>(
  lengths: readonly Length[],
  range: TimeRange,
): Length[] {
  const findIndex = (timeMs: number): number =>
    findFirstIndex(lengths, ({ startMs, endMs }) => (startMs + endMs) / 2 >= timeMs);
  return lengths.slice(findIndex(range.startMs), findIndex(range.endMs));
}
