import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import type { RepairResult } from '@/types/repair';
import type { YieldControl } from '@/types/time';
import { createAbortableYield } from '@/utils/batches';

export type ResultFactory = (yieldControl: YieldControl) => Promise<RepairResult>;

interface RepairApplier {
  status: 'idle' | 'busy' | 'failed';
  applyRepair: (createResult: ResultFactory) => Promise<void>;
}

/** Computes a repair and passes it to `onApply`, unless the tool is closed first. */
export function useApplyRepair(onApply: (result: RepairResult) => void): RepairApplier {
  const { haptics, yieldControl } = useServices();
  const [status, setStatus] = useState<RepairApplier['status']>('idle');
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const applyRepair = async (createResult: ResultFactory): Promise<void> => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setStatus('busy');
    const result = await createResult(createAbortableYield(yieldControl, signal)).catch(() => null);
    if (signal.aborted) return;
    if (result) {
      haptics.playConfirmation();
      onApply(result);
    } else {
      haptics.playError();
      setStatus('failed');
    }
  };

  return { status, applyRepair };
}
