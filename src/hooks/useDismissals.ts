import { useEffect, useMemo, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import {
  coversSuggestion,
  createDismissal,
  createDismissalPredicate,
  readDismissals,
  updateDismissals,
  type Dismissal,
} from '@/history/suggestions/dismissals';
import type { Dismissible } from '@/history/suggestions/suggestion';
import { createPromiseQueue } from '@/utils/promiseQueue';

export interface Dismissals {
  isDismissed: (suggestion: Dismissible) => boolean;
  dismissSuggestion: (suggestion: Dismissible) => void;
  restoreSuggestion: (suggestion: Dismissible) => void;
}

export function useDismissals(): Dismissals {
  const { storage } = useServices();
  const showToast = useShowToast();
  const [dismissals, setDismissals] = useState<readonly Dismissal[] | null>(null);
  const [enqueueWrite] = useState(createPromiseQueue);

  useEffect(() => {
    readDismissals(storage).then(setDismissals, () => setDismissals([]));
  }, [storage]);

  return useMemo(() => {
    const applyUpdate = (update: (current: readonly Dismissal[]) => Dismissal[]): void => {
      setDismissals((current) => update(current ?? []));
      enqueueWrite(() => updateDismissals(storage, update)).catch(() =>
        showToast('That choice couldn’t be saved. It lasts until you close the app.'),
      );
    };
    return {
      // Nothing is shown before the dismissals are read, so a dismissed suggestion never flashes.
      isDismissed: dismissals ? createDismissalPredicate(dismissals) : () => true,
      dismissSuggestion: (suggestion) =>
        applyUpdate((current) => [...current, createDismissal(suggestion)]),
      restoreSuggestion: (suggestion) =>
        applyUpdate((current) => current.filter((other) => !coversSuggestion(other, suggestion))),
    };
  }, [dismissals, storage, enqueueWrite, showToast]);
}
