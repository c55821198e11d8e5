import type { HealthStore } from '@/workout/store/healthStore';
import { isOwnWorkout } from './ownWorkouts';
import type {
  SaveFailure,
  SaveJob,
  SaveProgress,
  SaveRequest,
  SaveStep,
  WorkoutChanges,
} from './saveJob';

export type StepStatus = 'done' | 'undone' | 'running' | 'failed' | 'pending';

function listSteps({ outputs, originals }: WorkoutChanges, store: HealthStore): SaveStep[] {
  const steps: SaveStep[] = ['preparing'];
  if (outputs.length > 0) steps.push('writingWorkout');
  if (outputs.some(({ series, totals }) => Object.keys({ ...series, ...totals }).length > 0)) {
    steps.push('writingSamples');
  }
  if (outputs.some(({ route }) => route.length > 0)) steps.push('writingRoute');
  if (outputs.length > 0) steps.push('verifying');
  if (originals.some(({ summary }) => isOwnWorkout(store, summary))) {
    steps.push('deletingOriginal');
  }
  return steps;
}

/** The later steps of a restore request are unknown until its snapshots have been read. */
export function createInitialProgress(
  job: SaveRequest | WorkoutChanges,
  store: HealthStore,
): SaveProgress {
  const changes = 'outputs' in job ? job : { outputs: [], originals: [] };
  return {
    state: 'preparing',
    steps: listSteps(changes, store),
    outputIndex: 0,
    outputCount: changes.outputs.length,
  };
}

export function isJobRunning(job: SaveJob): job is SaveProgress {
  return 'outputIndex' in job;
}

export function listStepStatuses(
  job: SaveProgress | SaveFailure,
): { step: SaveStep; status: StepStatus }[] {
  const isFailed = job.state === 'rolledBack';
  const currentIndex = job.steps.indexOf(isFailed ? job.failedStep : job.state);
  const getStatus = (step: SaveStep, index: number): StepStatus => {
    if (index > currentIndex) return 'pending';
    if (index === currentIndex) return isFailed ? 'failed' : 'running';
    return isFailed && !job.isCleanupPending && step !== 'preparing' ? 'undone' : 'done';
  };
  return job.steps.map((step, index) => ({ step, status: getStatus(step, index) }));
}
