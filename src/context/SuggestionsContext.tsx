import React, { createContext, useCallback, useEffect, useMemo, useState } from 'react';
import {
  addDismissalKeys,
  getDismissalKey,
  readDismissalKeys,
} from '@/history/suggestions/dismissals';
import { findHistorySuggestions } from '@/history/suggestions/findHistorySuggestions';
import type { HistorySuggestion, Suggestion } from '@/history/suggestions/suggestion';
import { useTaskResult } from '@/hooks/useTaskResult';
import { getBadgesById } from '@/presentation/history/suggestionTexts';
import { useServices } from './ServicesContext';
import { useShowToast } from './ToastContext';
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
  const { storage } = useServices();
  const { summaries } = useWorkoutHistory();
  const showToast = useShowToast();
  const [dismissalKeys, setDismissalKeys] = useState<ReadonlySet<string> | null>(null);

  useEffect(() => {
    readDismissalKeys(storage).then(
      (keys) => setDismissalKeys(new Set(keys)),
      () => setDismissalKeys(new Set()),
    );
  }, [storage]);

  const computeSuggestions = useCallback(() => findHistorySuggestions(summaries), [summaries]);
  const allSuggestions = useTaskResult(computeSuggestions);

  const value = useMemo(() => {
    // Nothing is shown before the stored keys are read, so a dismissed suggestion never flashes.
    const isDismissed = (suggestion: Suggestion): boolean =>
      dismissalKeys?.has(getDismissalKey(suggestion)) ?? true;
    const dismissSuggestion = (suggestion: Suggestion): void => {
      const nextKeys = new Set(dismissalKeys).add(getDismissalKey(suggestion));
      setDismissalKeys(nextKeys);
      addDismissalKeys(storage, nextKeys).catch(() =>
        showToast('That couldn’t be saved. The suggestion is hidden until you close the app.'),
      );
    };
    const suggestions = allSuggestions?.filter((suggestion) => !isDismissed(suggestion)) ?? [];
    return { suggestions, badgesById: getBadgesById(suggestions), isDismissed, dismissSuggestion };
  }, [allSuggestions, dismissalKeys, storage, showToast]);

  return <SuggestionsContext value={value}>{children}</SuggestionsContext>;
};

export function useSuggestions(): SuggestionsState {
  return useRequiredContext(SuggestionsContext, 'SuggestionsProvider');
}
