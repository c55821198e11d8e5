import type { WorkoutContent, WorkoutRecord } from '@/workout/model/workout';

export type RepairTool = 'trim' | 'split' | 'join' | 'cleanUp';

/** What a repair tool returns to the editor. `content` replaces the draft's content. */
export type RepairResult =
  | { tool: 'trim' | 'cleanUp'; content: WorkoutContent }
  | { tool: 'split'; content: WorkoutContent; secondPart: WorkoutContent }
  | { tool: 'join'; content: WorkoutContent; joinedRecord: WorkoutRecord };

export interface RepairToolProps {
  content: WorkoutContent;
  onApply: (result: RepairResult) => void;
  onClose: () => void;
}
