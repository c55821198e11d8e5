import { useEffect, useRef, useState } from 'react';
import { enterValues, type ImportCandidate } from '@/batchJob/import/importCandidate';
import type { EnteredValues } from '@/batchJob/import/importItem';
import { createImportContext } from '@/batchJob/import/importTrack';
import { reviewCandidates, type Review } from '@/batchJob/import/reviewCandidates';
import { useAccess } from '@/context/AccessContext';
import { useServices } from '@/context/ServicesContext';
import { useIsBatchInProgress } from '@/hooks/useIsBatchInProgress';
import { createAbortableYield, runTask } from '@/utils/task';
import { throttleProgress } from '@/utils/throttleProgress';
import { getStoreErrorCode, type HealthStoreErrorCode } from '@/workout/store/healthStoreError';
import { useMayHideWorkouts } from './useMayHideWorkouts';

type ValuesById = ReadonlyMap<number, EnteredValues>;

interface ReviewResult {
  storeKey: string;
  valuesById: ValuesById;
  checkRequestCount: number;
  review?: Review;
  errorCode?: HealthStoreErrorCode;
}

export interface ImportReview extends Pick<ReviewResult, 'review' | 'errorCode'> {
  /** True while `review` is missing or out of date. */
  isUpdating: boolean;
  fraction: number;
  setValues: (candidates: readonly ImportCandidate[], values: EnteredValues) => void;
  retryReview: () => void;
  /** Goes on with the stored workouts that have `uncheckedParts`. */
  checkMoreWorkouts: () => void;
}

/** Compares `candidates` with the store, and again when access changes or another batch ends. */
export function useImportReview(candidates: readonly ImportCandidate[]): ImportReview {
  const services = useServices();
  const { accessStatus } = useAccess();
  const isBatchInProgress = useIsBatchInProgress();
  const mayHideWorkouts = useMayHideWorkouts();
  const [retryCount, setRetryCount] = useState(0);
  const [checkRequestCount, setCheckRequestCount] = useState(0);
  const [valuesById, setValuesById] = useState<ValuesById>(new Map());
  const [fraction, setFraction] = useState(0);
  const [result, setResult] = useState<ReviewResult | null>(null);
  const resultRef = useRef(result);
  const storeKey = [
    accessStatus?.state,
    accessStatus?.isHistoryLimited,
    mayHideWorkouts,
    isBatchInProgress,
    retryCount,
  ].join();

  useEffect(() => {
    const controller = new AbortController();
    const yieldControl = createAbortableYield(services.yieldControl, controller.signal);
    const previous =
      resultRef.current?.storeKey === storeKey ? resultRef.current.review : undefined;
    const showResult = (outcome: Pick<ReviewResult, 'review' | 'errorCode'>): void => {
      if (controller.signal.aborted) return;
      resultRef.current = { storeKey, valuesById, checkRequestCount, ...outcome };
      setResult(resultRef.current);
    };
    runTask(enterValues(candidates, valuesById, createImportContext(services)), yieldControl)
      .then((entered) =>
        reviewCandidates(
          entered,
          { ...services, yieldControl },
          throttleProgress(setFraction),
          previous,
        ),
      )
      .then(
        (review) => showResult({ review }),
        (error: unknown) => showResult({ errorCode: getStoreErrorCode(error) }),
      )
      .finally(services.keepScreenAwake());
    return () => controller.abort();
  }, [candidates, valuesById, checkRequestCount, storeKey, services]);

  const setValues: ImportReview['setValues'] = (changedCandidates, values) => {
    const nextValues = new Map(valuesById);
    for (const { id } of changedCandidates)
      nextValues.set(id, { ...valuesById.get(id), ...values });
    setValuesById(nextValues);
  };

  const checkMoreWorkouts = (): void => {
    result?.review?.matcher?.partChecker.resetLimit();
    setCheckRequestCount(checkRequestCount + 1);
  };

  const isUpdating =
    result?.storeKey !== storeKey ||
    result.valuesById !== valuesById ||
    result.checkRequestCount !== checkRequestCount;
  return {
    review: result?.review,
    errorCode: isUpdating ? undefined : result.errorCode,
    isUpdating,
    fraction,
    setValues,
    retryReview: () => setRetryCount(retryCount + 1),
    checkMoreWorkouts,
  };
}
