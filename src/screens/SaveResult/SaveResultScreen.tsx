import { usePreventRemove } from '@react-navigation/native';
import React from 'react';
import Screen from '@/components/common/Screen';
import { useSaveJob } from '@/context/SaveJobContext';
import { useShowToast } from '@/context/ToastContext';
import type { ScreenProps } from '@/navigation/routeParams';
import { isJobRunning } from '@/saveJob/saveProgress';
import FailureView from './components/FailureView';
import OriginalKeptView from './components/OriginalKeptView';
import ProgressView from './components/ProgressView';
import { useJobCompletion } from './hooks/useJobCompletion';

const SaveResultScreen: React.FC<ScreenProps<'SaveResult'>> = ({ navigation }) => {
  const { runner, activeJob } = useSaveJob();
  const showToast = useShowToast();
  const isRunning = activeJob !== null && isJobRunning(activeJob.job);
  usePreventRemove(isRunning, () => showToast('Wait a moment for this to finish.'));
  useJobCompletion(activeJob);

  if (!activeJob) return <Screen />;
  const { request, job } = activeJob;
  const handlers = { onRetry: () => void runner.retryJob(), onLeave: navigation.goBack };
  return (
    <Screen>
      {isJobRunning(job) && <ProgressView action={request.action} progress={job} />}
      {job.state === 'rolledBack' && (
        <FailureView action={request.action} failure={job} {...handlers} />
      )}
      {job.state === 'doneOriginalKept' && (
        <OriginalKeptView request={request} result={job} {...handlers} />
      )}
    </Screen>
  );
};

export default SaveResultScreen;
