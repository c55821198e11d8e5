import Hourglass from 'lucide-react-native/icons/hourglass';
import React from 'react';
import Notice from '@/components/common/Notice';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useShowToast } from '@/context/ToastContext';
import { useTableRows } from '@/hooks/useTableRows';
import { formatCalendarDate } from '@/presentation/format/dateFormat';
import { ACTION_VERBS } from '@/presentation/saving/saveTexts';
import { listAllVersions } from '@/saveJob/journal/journalEntry';

/** Says that a job is waiting for the health store, since the list omits its unverified copy. */
const PendingJobNotice: React.FC = () => {
  const { runner, saveServices } = useServices();
  const { pendingJobs } = saveServices.journal;
  const format = useDisplayFormat();
  const showToast = useShowToast();
  const entry = [...useTableRows(pendingJobs).values()].find(
    ({ step, batchId }) => step !== 'reporting' && batchId === undefined,
  );
  if (!entry) return null;

  const handleRetry = async (): Promise<void> => {
    await runner.recoverJobs();
    if (pendingJobs.getValue(entry.jobId)?.step !== entry.step) return;
    showToast('It still can’t be finished. Check access in Settings, or try again later.');
  };
  const dateText = formatCalendarDate(listAllVersions(entry)[0].startMs, null, format);
  return (
    <Notice
      icon={Hourglass}
      message={`${ACTION_VERBS[entry.action].gerund} your workout of ${dateText} isn’t finished yet.`}
      action={{ label: 'Retry', onPress: handleRetry }}
    />
  );
};

export default PendingJobNotice;
