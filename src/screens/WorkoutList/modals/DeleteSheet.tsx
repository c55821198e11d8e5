import React from 'react';
import BatchReviewSheet from '@/components/BatchReviewSheet';
import Notice from '@/components/common/Notice';
import { useServices } from '@/context/ServicesContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import { reviewDeletion } from '@/presentation/batch/reviewSelection';
import type { SelectionSheetProps } from './selectionSheetProps';

const DeleteSheet: React.FC<SelectionSheetProps> = ({ summaries, ...sheetProps }) => {
  const { openStoreLabel } = useStoreTexts();
  const openLink = useOpenLink();
  const { copiesByOriginalId } = useWorkoutHistory();
  const review = reviewDeletion(
    useServices().healthStore,
    summaries,
    [...copiesByOriginalId.values()].flat(),
  );
  return (
    <BatchReviewSheet
      {...sheetProps}
      title="Delete workouts"
      action={{ kind: 'delete' }}
      review={review}
    >
      {review.summaries.length === 0 && (
        <Notice
          tone="info"
          message="Lapwright can delete only the workouts that it saved."
          action={{ label: openStoreLabel, onPress: () => openLink('openHealthData') }}
        />
      )}
    </BatchReviewSheet>
  );
};

export default DeleteSheet;
