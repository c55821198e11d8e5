import React, { useCallback } from 'react';
import SuggestionCard from '@/components/SuggestionCard';
import { useSuggestions } from '@/context/SuggestionsContext';
import { getSuggestionKey } from '@/history/suggestions/dismissals';
import { findRecordingSuggestions } from '@/history/suggestions/findRecordingSuggestions';
import { useTaskResult } from '@/hooks/useTaskResult';
import type { WorkoutRecord } from '@/workout/model/workout';

interface WorkoutSuggestionsProps {
  record: WorkoutRecord;
}

/** What may need a fix in this workout. */
const WorkoutSuggestions: React.FC<WorkoutSuggestionsProps> = ({ record }) => {
  const { suggestions, isDismissed } = useSuggestions();
  const computeSuggestions = useCallback(() => findRecordingSuggestions(record), [record]);
  const recordingSuggestions = useTaskResult(computeSuggestions);
  if (!recordingSuggestions) return null;

  const openSuggestions = [
    ...suggestions.filter(({ workouts }) => workouts.some(({ id }) => id === record.summary.id)),
    ...recordingSuggestions.filter((suggestion) => !isDismissed(suggestion)),
  ];
  // Of two with one key, the recording's comes later and wins, because it is the more precise.
  const suggestionsByKey = new Map(
    openSuggestions.map((suggestion) => [getSuggestionKey(suggestion), suggestion]),
  );
  return Array.from(suggestionsByKey, ([key, suggestion]) => (
    <SuggestionCard key={key} suggestion={suggestion} />
  ));
};

export default WorkoutSuggestions;
