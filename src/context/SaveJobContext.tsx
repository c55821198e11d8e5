import React, { createContext, useCallback, useEffect, useMemo, useState } from 'react';
import Dialog from '@/components/common/Dialog';
import { useOnForeground } from '@/hooks/useOnForeground';
import { describeRecovery } from '@/presentation/saving/saveTexts';
import type { RecoveredJob } from '@/saveJob/saveJob';
import { SaveJobRunner, type ActiveJob } from '@/saveJob/SaveJobRunner';
import { isJobRunning } from '@/saveJob/saveProgress';
import { MAX_DURATION_MS } from '@/workout/model/metrics';
import { useServices } from './ServicesContext';
import { useDisplayFormat } from './SettingsContext';
import { useRequiredContext } from './useRequiredContext';
import { useWorkoutHistory } from './WorkoutHistoryContext';

interface SaveJobState {
  runner: SaveJobRunner;
  /** The running job, or the last one. */
  activeJob: ActiveJob | null;
}

const SaveJobContext = createContext<SaveJobState | null>(null);

/** Owns the job runner, and recovers interrupted jobs on launch and on return to the foreground. */
export const SaveJobProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
  const services = useServices();
  const { platform } = services.healthStore.capabilities;
  const format = useDisplayFormat();
  const { reloadHistory, hideWorkouts } = useWorkoutHistory();
  const [activeJob, setActiveJob] = useState<ActiveJob | null>(null);
  const [runner] = useState(() => new SaveJobRunner(services, setActiveJob));
  const [recoveredJobs, setRecoveredJobs] = useState<RecoveredJob[] | null>(null);

  const recoverJobs = useCallback(() => {
    void runner.recoverJobs().then((jobs) => jobs.length > 0 && setRecoveredJobs(jobs));
  }, [runner]);
  useEffect(recoverJobs, [recoverJobs]);
  useOnForeground(recoverJobs);

  useEffect(() => {
    if (recoveredJobs) void reloadHistory();
  }, [recoveredJobs, reloadHistory]);

  const job = activeJob?.job;
  useEffect(() => {
    if (!job || isJobRunning(job) || job.startTimesMs.length === 0) return;
    // The margin covers an overlapping, partly written workout that the job removed first.
    void reloadHistory({
      fromMs: Math.min(...job.startTimesMs) - MAX_DURATION_MS,
      toMs: Math.max(...job.startTimesMs) + MAX_DURATION_MS,
    });
  }, [job, reloadHistory]);

  useEffect(() => {
    if (activeJob?.job.state !== 'done' || activeJob.request.action === 'restore') return;
    hideWorkouts(activeJob.request.originals.map(({ summary }) => summary.id));
  }, [activeJob, hideWorkouts]);

  const state = useMemo(() => ({ runner, activeJob }), [runner, activeJob]);
  return (
    <SaveJobContext value={state}>
      {children}
      {recoveredJobs && (
        <Dialog
          title="A change was interrupted"
          message={recoveredJobs
            .map((recovered) => describeRecovery(recovered, platform, format))
            .join('\n\n')}
          dismissLabel="OK"
          onDismiss={() => setRecoveredJobs(null)}
        />
      )}
    </SaveJobContext>
  );
};

export function useSaveJob(): SaveJobState {
  return useRequiredContext(SaveJobContext, 'SaveJobProvider');
}
