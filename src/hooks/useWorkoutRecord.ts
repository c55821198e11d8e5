import { useCallback, useMemo, useState } from 'react';
import { useAccess } from '@/context/AccessContext';
import { useServices } from '@/context/ServicesContext';
import { applyTexts } from '@/history/WorkoutTextTable';
import { getWorkoutKey } from '@/saveJob/workoutRef';
import type { YieldControl } from '@/types/time';
import type { WorkoutRecord } from '@/workout/model/workout';
import { getStoreErrorCode, type HealthStoreErrorCode } from '@/workout/store/healthStoreError';
import { readWorkoutRecord } from '@/workout/store/interpretRecord';
import { useAsyncValue } from './useAsyncValue';
import { useOnForeground } from './useOnForeground';
import { useTableValue } from './useTableRows';

/** Both `record` and `errorCode` are null while loading. */
interface WorkoutRecordState {
  record: WorkoutRecord | null;
  errorCode: HealthStoreErrorCode | null;
  reloadRecord: () => void;
}

/** Reads a workout whole. A failed read is repeated when the app returns to the foreground. */
export function useWorkoutRecord(workoutId: string): WorkoutRecordState {
  const { healthStore, workoutTexts } = useServices();
  const { refreshAccess } = useAccess();
  const [attemptIndex, setAttemptIndex] = useState(0);

  const loadRecord = useCallback(
    async (yieldControl: YieldControl) => {
      try {
        const record = await readWorkoutRecord(healthStore, workoutId, yieldControl);
        return { record, errorCode: null, attemptIndex };
      } catch (error) {
        const errorCode = getStoreErrorCode(error);
        if (errorCode === 'accessDenied') await refreshAccess();
        return { record: null, errorCode, attemptIndex };
      }
    },
    [healthStore, workoutId, attemptIndex, refreshAccess],
  );
  const result = useAsyncValue(loadRecord);
  const storedRecord = result?.record?.summary.id === workoutId ? result.record : null;
  const texts = useTableValue(workoutTexts, storedRecord && getWorkoutKey(storedRecord.summary));
  const record = useMemo(
    () =>
      storedRecord && {
        ...storedRecord,
        summary: applyTexts(storedRecord.summary, texts),
        content: applyTexts(storedRecord.content, texts),
      },
    [storedRecord, texts],
  );
  const errorCode = result?.attemptIndex === attemptIndex ? result.errorCode : null;

  const reloadRecord = useCallback(() => setAttemptIndex((index) => index + 1), []);
  const handleForeground = useCallback(() => {
    if (errorCode) reloadRecord();
  }, [errorCode, reloadRecord]);
  useOnForeground(handleForeground);

  return { record, errorCode, reloadRecord };
}
