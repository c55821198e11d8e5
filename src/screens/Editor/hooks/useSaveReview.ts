import { useCallback, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { reviewOverlapPatch } from '@/presentation/saving/reviewOverlapPatch';
import { reviewSave, type SaveReview } from '@/presentation/saving/reviewSave';
import type { WorkoutChanges } from '@/saveJob/saveJob';
import type { YieldControl } from '@/types/time';
import { getStoreErrorCode, type HealthStoreErrorCode } from '@/workout/store/healthStoreError';

interface PatchState {
  isLoading?: boolean;
  review?: SaveReview;
  errorCode?: HealthStoreErrorCode;
}

interface SaveReviewState {
  /** Null while it is being computed. */
  review: SaveReview | null;
  patch: PatchState;
  /** Replaces `review` with that of a patch of the overlapping workout `workoutId`. */
  reviewPatch: (workoutId: string) => void;
}

/** Reviews the changes that were given on the first render. */
export function useSaveReview(initialChanges: WorkoutChanges): SaveReviewState {
  const { healthStore, yieldControl } = useServices();
  const format = useDisplayFormat();
  const [changes] = useState(initialChanges);
  const [patch, setPatch] = useState<PatchState>({});

  const computeReview = useCallback(
    (abortableYield: YieldControl) => reviewSave(healthStore, changes, format, abortableYield),
    [healthStore, changes, format],
  );
  const review = useAsyncValue(computeReview);

  const reviewPatch = (workoutId: string): void => {
    setPatch({ isLoading: true });
    reviewOverlapPatch(healthStore, workoutId, changes.outputs[0], format, yieldControl).then(
      (patchReview) => setPatch({ review: patchReview }),
      (error: unknown) => setPatch({ errorCode: getStoreErrorCode(error) }),
    );
  };

  return { review: patch.review ?? review, patch, reviewPatch };
}
