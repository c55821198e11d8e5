import type React from 'react';
import type { WorkoutRecord } from '@/types/workout';

interface WorkoutSuggestionsProps {
  record: WorkoutRecord;
}

/** What may need a fix in this workout. */
const WorkoutSuggestions: React.FC<WorkoutSuggestionsProps> = () => null;

export default WorkoutSuggestions;
