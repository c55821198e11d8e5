import type { TimeRange } from '@/types/time';
import type { WorkoutContent } from '../model/workout';

/** Advice to cut off all that lies between `timeMs` and one edge of the workout. */
export interface TrimSuggestion {
  edge: 'start' | 'end';
  reason: 'idle' | 'drive';
  timeMs: number;
}

/** GPS spikes, the spikes and dropouts of two sensors, and long stops. */
export type CleanUpKind = 'gps' | 'heartRate' | 'power' | 'stops';

/** A workout without one kind of fault, and the time of each fault that it had. */
export interface CleanUpResult {
  content: WorkoutContent;
  faults: readonly TimeRange[];
}
