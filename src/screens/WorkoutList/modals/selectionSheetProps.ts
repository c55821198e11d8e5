import type { WorkoutSummary } from '@/workout/model/workout';

export interface SelectionSheetProps {
  /** Newest first, and not empty. */
  summaries: readonly WorkoutSummary[];
  /** Called once the batch has started. */
  onStart: () => void;
  onClose: () => void;
}
