import type React from 'react';
import type { ScanFailure } from '@/batchJob/import/scanImport';
import Notice from '@/components/common/Notice';
import LimitedHistoryNotice from '@/components/LimitedHistoryNotice';
import { useIsBatchInProgress } from '@/hooks/useIsBatchInProgress';
import { useOpenLink } from '@/hooks/useOpenLink';
import { BATCH_IN_PROGRESS_TEXT } from '@/presentation/batch/batchTexts';
import { describeArchiveProblem } from '@/presentation/import/describeProblem';
import { useMayHideWorkouts } from '../hooks/useMayHideWorkouts';

interface ReviewNoticesProps {
  failures: readonly ScanFailure[];
  hasUncheckedWorkouts: boolean;
}

const ReviewNotices: React.FC<ReviewNoticesProps> = ({ failures, hasUncheckedWorkouts }) => {
  const indexFailure = failures.find(({ isIndex }) => isIndex);
  const isBatchInProgress = useIsBatchInProgress();
  const mayHideWorkouts = useMayHideWorkouts();
  const openLink = useOpenLink();
  return (
    <>
      {isBatchInProgress && <Notice message={BATCH_IN_PROGRESS_TEXT} />}
      {indexFailure && (
        <Notice
          message={`Names and manual entries are missing, because ${indexFailure.fileName} couldn’t be read. ${describeArchiveProblem(indexFailure.problem)}`}
        />
      )}
      {mayHideWorkouts && (
        <Notice
          tone="info"
          message="Apple Health shows no workouts from other apps. If you have some, let Lapwright read them first, so that none is added twice."
          action={{ label: 'Check', onPress: () => openLink('openHealthAccess') }}
        />
      )}
      {hasUncheckedWorkouts && <LimitedHistoryNotice />}
    </>
  );
};

export default ReviewNotices;
