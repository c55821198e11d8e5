import type React from 'react';
import type { EntriesByGroup } from '@/batchJob/import/reviewSelection';
import type { ScanFailure } from '@/batchJob/import/scanImport';
import Notice from '@/components/common/Notice';
import LimitedHistoryNotice from '@/components/LimitedHistoryNotice';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useIsBatchInProgress } from '@/hooks/useIsBatchInProgress';
import { useOpenLink } from '@/hooks/useOpenLink';
import { BATCH_IN_PROGRESS_TEXT } from '@/presentation/batch/batchTexts';
import { describeArchiveProblem } from '@/presentation/import/describeProblem';
import { describeGapCount, describeTextFaults } from '@/presentation/import/reviewTexts';
import { useMayHideWorkouts } from '../hooks/useMayHideWorkouts';

interface ReviewNoticesProps {
  failures: readonly ScanFailure[];
  groups: EntriesByGroup;
}

const ReviewNotices: React.FC<ReviewNoticesProps> = ({ failures, groups }) => {
  const indexFailure = failures.find(({ isIndex }) => isIndex);
  const format = useDisplayFormat();
  const gapMessage = describeGapCount(groups.new, format);
  const textFaultMessage = describeTextFaults(groups.new, format);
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
      {gapMessage !== null && <Notice message={gapMessage} />}
      {textFaultMessage !== null && <Notice message={textFaultMessage} />}
      {groups.unchecked.length > 0 && <LimitedHistoryNotice />}
    </>
  );
};

export default ReviewNotices;
