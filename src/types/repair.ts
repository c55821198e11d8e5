import type { TimeRange } from './time';
import type { WorkoutContent, WorkoutRecord } from './workout';

export type RepairTool = 'trim' | 'split' | 'join' | 'cleanUp';

/** What a repair tool returns to the editor. `content` replaces the draft's content. */
export type RepairResult =
  | { tool: 'trim' | 'cleanUp'; content: WorkoutContent }
  | { tool: 'split'; content: WorkoutContent; secondPart: WorkoutContent }
  | { tool: 'join'; content: WorkoutContent; joinedRecord: WorkoutRecord };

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

export interface RepairToolProps {
  content: WorkoutContent;
  onApply: (result: RepairResult) => void;
  onClose: () => void;
}
