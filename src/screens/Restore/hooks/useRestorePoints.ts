import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import type { BatchRestorePoint, RestorePoint } from '@/saveJob/saveJob';
import type { SaveJobRunner } from '@/saveJob/SaveJobRunner';

export interface RestorePointList {
  status: 'loading' | 'failed' | 'loaded';
  /** Newest first. */
  restorePoints: readonly (RestorePoint | BatchRestorePoint)[];
}

async function listAllRestorePoints(
  runner: SaveJobRunner,
): Promise<RestorePointList['restorePoints']> {
  const restorePoints = [
    ...(await runner.listRestorePoints()),
    ...(await runner.listBatchRestorePoints()),
  ];
  return restorePoints.sort(
    (first, second) => (second.finishedAtMs ?? 0) - (first.finishedAtMs ?? 0),
  );
}

/** Reads the restore points each time the screen gains focus. */
export function useRestorePoints(): RestorePointList & { reloadRestorePoints: () => void } {
  const { runner } = useServices();
  const [list, setList] = useState<RestorePointList>({ status: 'loading', restorePoints: [] });

  const reloadRestorePoints = useCallback(() => {
    listAllRestorePoints(runner).then(
      (restorePoints) => setList({ status: 'loaded', restorePoints }),
      () => setList({ status: 'failed', restorePoints: [] }),
    );
  }, [runner]);
  useFocusEffect(reloadRestorePoints);

  return { ...list, reloadRestorePoints };
}
