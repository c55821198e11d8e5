import type React from 'react';
import type { WorkoutContent, WorkoutRecord } from '@/types/workout';

interface SaveFlowProps {
  /** The workouts to write, before `normalizeForStore`. Two after a split. */
  outputs: readonly WorkoutContent[];
  /** Empty for a new workout; more than one after a join. */
  originals: readonly WorkoutRecord[];
  /** Called when the athlete cancels, and when the job has started. */
  onClose: () => void;
}

/** Mounted on Save: asks what must be asked, then starts the save job. */
const SaveFlow: React.FC<SaveFlowProps> = () => null;

export default SaveFlow;
