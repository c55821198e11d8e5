import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import type { YieldControl } from '@/types/time';
import { createAbortableYield } from '@/utils/task';

export type ResultFactory<Result> = (yieldControl: YieldControl) => Promise<Result>;

interface ResultApplier<Result> {
  status: 'idle' | 'busy' | 'failed';
  applyResult: (createResult: ResultFactory<Result>) => Promise<void>;
}

/** Computes a result and passes it to `onApply`, unless the component unmounts first. */
export function useApplyResult<Result>(onApply: (result: Result) => void): ResultApplier<Result> {
  const { haptics, yieldControl } = useServices();
  const [status, setStatus] = useState<ResultApplier<Result>['status']>('idle');
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const applyResult = async (createResult: ResultFactory<Result>): Promise<void> => {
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

  return { status, applyResult };
}
