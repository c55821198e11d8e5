import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import type { RestorePoint } from '@/saveJob/saveJob';

export interface RestorePointList {
  status: 'loading' | 'failed' | 'loaded';
  restorePoints: readonly RestorePoint[];
}

/** Reads the restore points each time the screen gains focus. */
export function useRestorePoints(): RestorePointList & { reloadRestorePoints: () => void } {
  const { runner } = useServices();
  const [list, setList] = useState<RestorePointList>({ status: 'loading', restorePoints: [] });

  const reloadRestorePoints = useCallback(() => {
    runner.listRestorePoints().then(
      (restorePoints) => setList({ status: 'loaded', restorePoints }),
      () => setList({ status: 'failed', restorePoints: [] }),
    );
  }, [runner]);
  useFocusEffect(reloadRestorePoints);

  return { ...list, reloadRestorePoints };
}
