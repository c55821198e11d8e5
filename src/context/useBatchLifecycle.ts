import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { BatchState } from '@/batchJob/batch';
import { isTemporaryBlocker } from '@/batchJob/batchRun';
import { useServices } from './ServicesContext';

/** Health Connect's quota returns over 15 minutes. An earlier attempt would mostly roll back. */
const RESUME_DELAY_MS = 5 * millisecondsInMinute;

/** Runs an active batch while the app is in the foreground, with the screen on. */
export function useBatchLifecycle(batch: BatchState | null): void {
  const { batchRunner, keepScreenAwake } = useServices();
  const blocker = batch?.blocker && isTemporaryBlocker(batch.blocker) ? batch.blocker : null;
  const needsScreen = Boolean(batch?.isRunning) || blocker !== null;

  useEffect(() => {
    void batchRunner.continueBatch();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void batchRunner.continueBatch();
      if (state === 'background') batchRunner.suspendBatch();
    });
    return () => subscription.remove();
  }, [batchRunner]);

  useEffect(() => {
    if (!blocker) return;
    const timeoutId = setTimeout(() => void batchRunner.resumeBatch(), RESUME_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [blocker, batchRunner]);

  useEffect(() => (needsScreen ? keepScreenAwake() : undefined), [needsScreen, keepScreenAwake]);
}
