import type React from 'react';
import type { RepairResult, RepairTool } from '@/types/repair';
import type { WorkoutContent, WorkoutRecord } from '@/types/workout';

interface RepairToolsProps {
  content: WorkoutContent;
  /** The stored workouts that the draft was made from. Empty for a new workout. */
  originals: readonly WorkoutRecord[];
  /** True when the draft already holds the second part of a split. */
  hasSecondPart: boolean;
  initialTool?: RepairTool;
  joinWorkoutId?: string;
  /** Applies text that is still being typed. Resolves false when a field is invalid. */
  commitFields: () => Promise<boolean>;
  onApply: (result: RepairResult) => void;
}

/** The row of repair tools and their modals. */
const RepairTools: React.FC<RepairToolsProps> = () => null;

export default RepairTools;
