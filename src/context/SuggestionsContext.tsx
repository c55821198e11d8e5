import React, { createContext, useCallback, useMemo } from 'react';
import { findHistorySuggestions } from '@/history/suggestions/findHistorySuggestions';
import type { HistorySuggestion, Suggestion } from '@/history/suggestions/suggestion';
import { useDismissals } from '@/hooks/useDismissals';
import { useTaskResult } from '@/hooks/useTaskResult';
import { getBadgesById } from '@/presentation/history/suggestionTexts';
import { useRequiredContext } from './useRequiredContext';
import { useWorkoutHistory } from './WorkoutHistoryContext';

interface SuggestionsState {
  /** Newest first, without the dismissed ones. */
  suggestions: readonly HistorySuggestion[];
  badgesById: ReadonlyMap<string, string>;
  isDismissed: (suggestion: Suggestion) => boolean;
  dismissSuggestion: (suggestion: Suggestion) => void;
}

const SuggestionsContext = createContext<SuggestionsState | null>(null);

export const SuggestionsProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
  const { summaries } = useWorkoutHistory();
  const { isDismissed, dismissSuggestion } = useDismissals();

  const computeSuggestions = useCallback(() => findHistorySuggestions(summaries), [summaries]);
  const allSuggestions = useTaskResult(computeSuggestions);

  const value = useMemo(() => {
    const suggestions = allSuggestions?.filter((suggestion) => !isDismissed(suggestion)) ?? [];
    return { suggestions, badgesById: getBadgesById(suggestions), isDismissed, dismissSuggestion };
  }, [allSuggestions, isDismissed, dismissSuggestion]);

  return <SuggestionsContext value={value}>{children}</SuggestionsContext>;
};

export function useSuggestions(): SuggestionsState {
  return useRequiredContext(SuggestionsContext, 'SuggestionsProvider');
}
