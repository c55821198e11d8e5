import { startTransition, useEffect, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import type { YieldControl } from '@/types/time';
import { createAbortableYield } from '@/utils/task';

/**
 * Runs a pure computation that yields the thread, and cancels it when `computeValue` changes, so
 * `computeValue` must be memoized. Returns null at first, then the latest completed value, which
 * renders as a transition. An exception reaches the error boundary.
 */
export function useAsyncValue<Value>(
  computeValue: (yieldControl: YieldControl) => Promise<Value>,
): Value | null {
  const { yieldControl } = useServices();
  const [result, setResult] = useState<{ value: Value | null } | { error: unknown }>({
    value: null,
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const abortableYield = createAbortableYield(yieldControl, signal);
    // The first yield keeps the computation out of the task that has just rendered.
    abortableYield()
      .then(() => computeValue(abortableYield))
      .then(
        (value) => !signal.aborted && startTransition(() => setResult({ value })),
        (error: unknown) => !signal.aborted && setResult({ error }),
      );
    return () => controller.abort();
  }, [computeValue, yieldControl]);

  if ('error' in result) throw result.error;
  return result.value;
}
