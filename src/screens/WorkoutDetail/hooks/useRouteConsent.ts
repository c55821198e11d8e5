import { useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import { describeStoreError } from '@/presentation/store/storeTexts';
import { getStoreErrorCode } from '@/workout/store/healthStoreError';

interface RouteConsent {
  isRequesting: boolean;
  /** Resolves whether the athlete gave consent. A failed request shows a toast. */
  requestConsent: () => Promise<boolean>;
}

export function useRouteConsent(workoutId: string): RouteConsent {
  const { healthStore, haptics } = useServices();
  const showToast = useShowToast();
  const [isRequesting, setIsRequesting] = useState(false);

  const requestConsent = async (): Promise<boolean> => {
    setIsRequesting(true);
    try {
      return await healthStore.requestRouteConsent(workoutId);
    } catch (error) {
      haptics.playError();
      showToast(describeStoreError(getStoreErrorCode(error), healthStore.capabilities.platform));
      return false;
    } finally {
      setIsRequesting(false);
    }
  };
  return { isRequesting, requestConsent };
}
