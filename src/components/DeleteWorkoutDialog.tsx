import type React from 'react';
import type { WorkoutSummary } from '@/types/workout';

interface DeleteWorkoutDialogProps {
  summary: WorkoutSummary;
  onClose: () => void;
}

/** Confirms and deletes one of our workouts, or explains how to remove another app's. */
const DeleteWorkoutDialog: React.FC<DeleteWorkoutDialogProps> = () => null;

export default DeleteWorkoutDialog;
