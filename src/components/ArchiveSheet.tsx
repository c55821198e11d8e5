import React from 'react';
import type { SelectionAction } from '@/batchJob/batchItem';
import { useAccess } from '@/context/AccessContext';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { describeExportGaps } from '@/presentation/batch/reviewSelection';
import type { WorkoutSummary } from '@/workout/model/workout';
import BatchReviewSheet from './BatchReviewSheet';
import AppText from './common/AppText';
import IncompleteHistoryNotice from './IncompleteHistoryNotice';

interface ArchiveSheetProps {
  title: string;
  action: SelectionAction;
  /** Null while they are loading. */
  summaries: readonly WorkoutSummary[] | null;
  onStart: () => void;
  onClose: () => void;
  children: React.ReactNode;
}

/** The review of an export or a backup, which names what the file will lack. */
const ArchiveSheet: React.FC<ArchiveSheetProps> = ({ summaries, children, ...sheetProps }) => {
  const { healthStore } = useServices();
  const format = useDisplayFormat();
  const deniedReads = useAccess().accessStatus?.deniedReads ?? [];
  const review = summaries && {
    summaries,
    rows: [],
    warnings: describeExportGaps(healthStore, summaries, deniedReads, format),
  };
  return (
    <BatchReviewSheet {...sheetProps} review={review}>
      <IncompleteHistoryNotice />
      {children}
      {healthStore.capabilities.platform === 'healthKit' && (
        <AppText variant="small" color="secondary">
          Apple Health doesn’t say when it holds data back. The file has only the types that you let
          Lapwright read.
        </AppText>
      )}
    </BatchReviewSheet>
  );
};

export default ArchiveSheet;
