import { useCallback } from 'react';
import type { YieldControl } from '@/types/time';
import { runTask, type Task } from '@/utils/task';
import { useAsyncValue } from './useAsyncValue';

/** `useAsyncValue` for a pure task. `createTask` must be memoized, and returns null to skip it. */
export function useTaskResult<Result>(createTask: () => Task<Result> | null): Result | null {
  const computeResult = useCallback(
    async (yieldControl: YieldControl) => {
      const task = createTask();
      return task && runTask(task, yieldControl);
    },
    [createTask],
  );
  return useAsyncValue(computeResult);
}
