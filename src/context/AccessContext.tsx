import React, { createContext, useCallback, useEffect, useMemo, useState } from 'react';
import { useOnForeground } from '@/hooks/useOnForeground';
import type { AccessStatus } from '@/workout/store/healthStore';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface AccessContextValue {
  /** Null until the first check succeeds. */
  accessStatus: AccessStatus | null;
  /** True once the first check has succeeded or failed. */
  isAccessChecked: boolean;
  refreshAccess: () => Promise<void>;
  /** Opens the system prompt. Rejects with a `HealthStoreError` when it cannot be shown. */
  requestAccess: () => Promise<AccessStatus>;
}

const AccessContext = createContext<AccessContextValue | null>(null);

export const AccessProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
  const { healthStore } = useServices();
  const [accessStatus, setAccessStatus] = useState<AccessStatus | null>(null);
  const [hasCheckFailed, setHasCheckFailed] = useState(false);
  const isAccessChecked = accessStatus !== null || hasCheckFailed;

  // A failed check keeps the last status. Reads and writes check again and report their own error.
  const refreshAccess = useCallback(
    () => healthStore.getAccessStatus().then(setAccessStatus, () => setHasCheckFailed(true)),
    [healthStore],
  );

  const requestAccess = useCallback(async () => {
    const status = await healthStore.requestAccess();
    setAccessStatus(status);
    return status;
  }, [healthStore]);

  useEffect(() => void refreshAccess(), [refreshAccess]);
  useOnForeground(refreshAccess);

  const value = useMemo(
    () => ({ accessStatus, isAccessChecked, refreshAccess, requestAccess }),
    [accessStatus, isAccessChecked, refreshAccess, requestAccess],
  );
  return <AccessContext value={value}>{children}</AccessContext>;
};

export function useAccess(): AccessContextValue {
  return useRequiredContext(AccessContext, 'AccessProvider');
}
