import React, { useCallback } from 'react';
import type { WorkoutEdit } from '@/batchJob/batchItem';
import BatchReviewSheet from '@/components/BatchReviewSheet';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTaskResult } from '@/hooks/useTaskResult';
import { reviewEdit } from '@/presentation/batch/reviewSelection';
import type { SelectionSheetProps } from './selectionSheetProps';

interface EditSheetProps extends SelectionSheetProps {
  title: string;
  /** Must be memoized. Null until the athlete has chosen a valid one. */
  edit: WorkoutEdit | null;
  children: React.ReactNode;
}

const EditSheet: React.FC<EditSheetProps> = ({ summaries, edit, ...sheetProps }) => {
  const { healthStore, getNowMs } = useServices();
  const format = useDisplayFormat();
  const createReview = useCallback(
    () => edit && reviewEdit(healthStore, summaries, edit, format, getNowMs()),
    [healthStore, summaries, edit, format, getNowMs],
  );
  const review = useTaskResult(createReview);
  return (
    <BatchReviewSheet
      {...sheetProps}
      action={{ kind: 'edit', edit: edit ?? {} }}
      review={edit && review}
    />
  );
};

export default EditSheet;
