import { useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import { describeStoreError } from '@/presentation/store/storeTexts';
import type { WorkoutRecord } from '@/workout/model/workout';
import { getStoreErrorCode } from '@/workout/store/healthStoreError';
import { readWorkoutRecord } from '@/workout/store/readWorkoutRecord';
import { useEditorControls } from './useEditorControls';

interface OriginalReload {
  isReloading: boolean;
  reloadOriginal: () => Promise<void>;
}

/** Reads `original` again, after asking for its route if that needs consent. Edits are kept. */
export function useReloadOriginal({ summary, unreadableParts }: WorkoutRecord): OriginalReload {
  const { healthStore, yieldControl } = useServices();
  const { controller } = useEditorControls();
  const showToast = useShowToast();
  const [isReloading, setIsReloading] = useState(false);

  const reloadOriginal = async (): Promise<void> => {
    setIsReloading(true);
    try {
      const needsConsent = unreadableParts.route === 'consentRequired';
      if (needsConsent && !(await healthStore.requestRouteConsent(summary.id))) return;
      const record = await readWorkoutRecord(healthStore, summary.id, yieldControl);
      await controller.replaceOriginal(record);
    } catch (error) {
      showToast(describeStoreError(getStoreErrorCode(error), healthStore.capabilities.platform));
    } finally {
      setIsReloading(false);
    }
  };
  return { isReloading, reloadOriginal };
}
