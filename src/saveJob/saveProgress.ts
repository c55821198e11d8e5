import type { SaveJob, SaveProgress, SaveRequest, SaveStep, WorkoutChanges } from '@/types/saveJob';

function listSteps({ outputs, originals }: WorkoutChanges, ownSourceId: string): SaveStep[] {
  const steps: SaveStep[] = ['preparing'];
  if (outputs.length > 0) steps.push('writingWorkout');
  if (outputs.some(({ series, totals }) => Object.keys({ ...series, ...totals }).length > 0)) {
    steps.push('writingSamples');
  }
  if (outputs.some(({ route }) => route.length > 0)) steps.push('writingRoute');
  if (outputs.length > 0) steps.push('verifying');
  if (originals.some(({ summary }) => summary.sourceBundleId === ownSourceId)) {
    steps.push('deletingOriginal');
  }
  return steps;
}

/** The later steps of a restore request are unknown until its snapshots have been read. */
export function createInitialProgress(
  job: SaveRequest | WorkoutChanges,
  ownSourceId: string,
): SaveProgress {
  const changes = 'outputs' in job ? job : { outputs: [], originals: [] };
  return {
    state: 'preparing',
    steps: listSteps(changes, ownSourceId),
    outputIndex: 0,
    outputCount: changes.outputs.length,
    routePointCount: changes.outputs.at(0)?.route.length ?? 0,
  };
}

export function isJobRunning(job: SaveJob): job is SaveProgress {
  return 'steps' in job;
}
