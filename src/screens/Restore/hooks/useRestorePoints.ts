import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { listRestorePoints } from '@/saveJob/restorePoints';
import type { RestorePoint } from '@/saveJob/saveJob';

interface RestorePointList {
  status: 'loading' | 'failed' | 'loaded';
  restorePoints: readonly RestorePoint[];
}

/** Reads the restore points each time the screen gains focus. */
export function useRestorePoints(): RestorePointList & { reloadRestorePoints: () => void } {
  const services = useServices();
  const [list, setList] = useState<RestorePointList>({ status: 'loading', restorePoints: [] });

  const reloadRestorePoints = useCallback(() => {
    listRestorePoints(services).then(
      (restorePoints) => setList({ status: 'loaded', restorePoints }),
      () => setList({ status: 'failed', restorePoints: [] }),
    );
  }, [services]);
  useFocusEffect(reloadRestorePoints);

  return { ...list, reloadRestorePoints };
}
