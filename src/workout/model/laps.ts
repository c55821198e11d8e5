import type { TimeRange } from '@/types/time';
import type { PassthroughFields } from './passthrough';

/**
 * - `lap` and `rest` divide a workout, and do not overlap each other. A rest has no distance.
 * - `length` is one length of a pool. The time between two lengths is rest.
 * - `segment` is any other stretch that a device marked. Segments can overlap.
 * - `marker` is an instant.
 */
export const LAP_KINDS = ['lap', 'rest', 'length', 'segment', 'marker'] as const;

export const SWIM_STROKES = [
  'freestyle',
  'backstroke',
  'breaststroke',
  'butterfly',
  'mixed',
  'drill',
] as const;

export type LapKind = (typeof LAP_KINDS)[number];

export type SwimStroke = (typeof SWIM_STROKES)[number];

export interface WorkoutLap extends TimeRange {
  kind: LapKind;
  /** Null is unknown, which differs from 0. */
  distanceM: number | null;
  energyKcal: number | null;
  stroke: SwimStroke | null;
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
