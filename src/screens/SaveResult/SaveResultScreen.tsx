import { usePreventRemove } from '@react-navigation/native';
import React, { useCallback, useDeferredValue, useEffect } from 'react';
import Screen from '@/components/common/Screen';
import Deferred from '@/components/Deferred';
import { useSaveJob } from '@/context/SaveJobContext';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import type { ScreenProps } from '@/navigation/routeParams';
import { isJobRunning } from '@/saveJob/saveProgress';
import FailureView from './components/FailureView';
import OriginalKeptView from './components/OriginalKeptView';
import PendingView from './components/PendingView';
import ProgressView from './components/ProgressView';
import { useJobCompletion } from './hooks/useJobCompletion';

const SaveResultScreen: React.FC<ScreenProps<'SaveResult'>> = ({ navigation }) => {
  const { runner } = useServices();
  const { activeJob } = useSaveJob();
  const showToast = useShowToast();
  const isRunning = activeJob !== null && isJobRunning(activeJob.job);
  usePreventRemove(isRunning, () => showToast('Wait a moment for this to finish.'));
  // Not on unmount: a new React root must show the job again.
  useEffect(
    () => navigation.addListener('beforeRemove', () => runner.dismissJob()),
    [navigation, runner],
  );
  // Each step renders in slices of its own, apart from the job's work and the history's update.
  const shownJob = useDeferredValue(activeJob, null);
  useJobCompletion(shownJob);
  const handleRetry = useCallback(() => void runner.retryJob(), [runner]);

  if (!shownJob) return <Screen />;
  const { request, job } = shownJob;

  return (
    <Screen>
      {isJobRunning(job) && <ProgressView action={request.action} progress={job} />}
      {job.state === 'pending' && (
        <PendingView action={request.action} pending={job} onRetry={handleRetry} />
      )}
      {job.state === 'rolledBack' && (
        <FailureView action={request.action} failure={job} onRetry={handleRetry} />
      )}
      {job.state === 'doneOriginalKept' && (
        <Deferred>
          <OriginalKeptView request={request} result={job} onRetry={handleRetry} />
        </Deferred>
      )}
    </Screen>
  );
};

export default SaveResultScreen;
