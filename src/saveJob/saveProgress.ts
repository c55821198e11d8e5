import type { HealthStore } from '@/workout/store/healthStore';
import { isOwnWorkout } from './ownWorkouts';
import type {
  SaveFailure,
  SaveJob,
  SavePending,
  SaveProgress,
  SaveRequest,
  SaveResult,
  SaveStep,
  WorkoutChanges,
} from './saveJob';

export type StepStatus = 'done' | 'undone' | 'running' | 'waiting' | 'failed' | 'pending';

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

/** A Retry starts at the step that `result` left undone. */
export function createRetryProgress(
  request: SaveRequest,
  { state, steps }: SaveResult,
  store: HealthStore,
): SaveProgress {
  if (state === 'rolledBack') return createInitialProgress(request, store);
  const step = state === 'pending' ? 'verifying' : 'deletingOriginal';
  return { state: step, steps, outputIndex: 0, outputCount: 1 };
}

export function isJobRunning(job: SaveJob): job is SaveProgress {
  return 'outputIndex' in job;
}

function getCurrentStep(job: SaveProgress | SavePending | SaveFailure): [SaveStep, StepStatus] {
  if (job.state === 'rolledBack') return [job.failedStep, 'failed'];
  return job.state === 'pending' ? ['verifying', 'waiting'] : [job.state, 'running'];
}

export function listStepStatuses(
  job: SaveProgress | SavePending | SaveFailure,
): { step: SaveStep; status: StepStatus }[] {
  const [currentStep, currentStatus] = getCurrentStep(job);
  const currentIndex = job.steps.indexOf(currentStep);
  const isUndone = job.state === 'rolledBack' && !job.isCleanupPending;
  const getStatus = (step: SaveStep, index: number): StepStatus => {
    if (index > currentIndex) return 'pending';
    if (index === currentIndex) return currentStatus;
    return isUndone && step !== 'preparing' ? 'undone' : 'done';
  };
  return job.steps.map((step, index) => ({ step, status: getStatus(step, index) }));
}
