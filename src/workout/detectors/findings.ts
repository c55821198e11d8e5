import type { TimeRange } from '@/types/time';
import type { RoutePoint } from '../model/route';
import type { WorkoutContent } from '../model/workout';

/** Advice to cut off all that lies between `timeMs` and one edge of the workout. */
export interface TrimSuggestion {
  edge: 'start' | 'end';
  /** `idle` is found from the lack of movement, and `resting` from the heart rate alone. */
  reason: 'idle' | 'drive' | 'resting';
  timeMs: number;
}

/** The measurements that are checked for spikes and dropouts. */
export const SPIKE_KINDS = ['gps', 'altitude', 'heartRate', 'power'] as const;

export type SpikeKind = (typeof SPIKE_KINDS)[number];

export type CleanUpKind = SpikeKind | 'stops';

export interface RouteFaultReport {
  /** Each runs from the last valid point to the next valid one. */
  faults: TimeRange[];
  cleanRoute: readonly RoutePoint[];
}

/** A workout without one kind of fault, and the time of each fault that it had. */
export interface CleanUpResult {
  content: WorkoutContent;
  faults: readonly TimeRange[];
}
