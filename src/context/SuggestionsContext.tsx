import React, { createContext, useCallback, useMemo } from 'react';
import { findHistorySuggestions } from '@/history/suggestions/findHistorySuggestions';
import type { HistorySuggestion } from '@/history/suggestions/suggestion';
import { useDismissals, type Dismissals } from '@/hooks/useDismissals';
import { useTaskResult } from '@/hooks/useTaskResult';
import { getBadgesById } from '@/presentation/history/suggestionTexts';
import { useRequiredContext } from './useRequiredContext';
import { useWorkoutHistory } from './WorkoutHistoryContext';

interface SuggestionsState extends Dismissals {
  /** Newest first, without the dismissed ones. */
  suggestions: readonly HistorySuggestion[];
  badgesById: ReadonlyMap<string, string>;
}

const SuggestionsContext = createContext<SuggestionsState | null>(null);

export const SuggestionsProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
  const { summaries } = useWorkoutHistory();
  const dismissals = useDismissals();

  const computeSuggestions = useCallback(() => findHistorySuggestions(summaries), [summaries]);
  const allSuggestions = useTaskResult(computeSuggestions);

  const value = useMemo(() => {
    const suggestions =
      allSuggestions?.filter((suggestion) => !dismissals.isDismissed(suggestion)) ?? [];
    return { suggestions, badgesById: getBadgesById(suggestions), ...dismissals };
  }, [allSuggestions, dismissals]);

  return <SuggestionsContext value={value}>{children}</SuggestionsContext>;
};

export function useSuggestions(): SuggestionsState {
  return useRequiredContext(SuggestionsContext, 'SuggestionsProvider');
}
