import type React from 'react';
import type { ScanFailure } from '@/batchJob/import/scanImport';
import Notice from '@/components/common/Notice';
import LimitedHistoryNotice from '@/components/LimitedHistoryNotice';
import { useIsBatchInProgress } from '@/hooks/useIsBatchInProgress';
import { BATCH_IN_PROGRESS_TEXT } from '@/presentation/batch/batchTexts';
import { describeProblem } from '@/presentation/import/describeProblem';

interface ReviewNoticesProps {
  failures: readonly ScanFailure[];
  hasUncheckedWorkouts: boolean;
}

const ReviewNotices: React.FC<ReviewNoticesProps> = ({ failures, hasUncheckedWorkouts }) => {
  const indexFailure = failures.find(({ isIndex }) => isIndex);
  const isBatchInProgress = useIsBatchInProgress();
  return (
    <>
      {isBatchInProgress && <Notice message={BATCH_IN_PROGRESS_TEXT} />}
      {indexFailure && (
        <Notice
          message={`Names and manual entries are missing, because ${indexFailure.fileName} couldn’t be read. ${describeProblem(indexFailure.problem)}`}
        />
      )}
      {hasUncheckedWorkouts && <LimitedHistoryNotice />}
    </>
  );
};

export default ReviewNotices;
