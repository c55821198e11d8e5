import type React from 'react';
import type { WorkoutRecord } from '@/types/workout';

interface ExportActionsProps {
  record: WorkoutRecord;
}

/** The GPX, PDF and Card buttons of the footer. */
const ExportActions: React.FC<ExportActionsProps> = () => null;

export default ExportActions;
