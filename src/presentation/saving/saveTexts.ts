import type { SaveAction, SaveStep, SaveSuccess } from '@/saveJob/saveJob';
import type { DisplayFormat } from '@/types/settings';
import { formatCount } from '../format/textFormat';

export interface ResultText {
  title: string;
  message: string;
}

export const ACTION_VERBS: Record<SaveAction, { gerund: string; participle: string }> = {
  save: { gerund: 'Saving', participle: 'saved' },
  delete: { gerund: 'Deleting', participle: 'deleted' },
  restore: { gerund: 'Restoring', participle: 'restored' },
};

const REMOVAL_LABELS: Record<SaveAction, string> = {
  save: 'Remove the original',
  delete: 'Remove the workout',
  restore: 'Remove the newer version',
};

export function getStepLabel(step: SaveStep, action: SaveAction): string {
  const labelsByStep: Record<SaveStep, string> = {
    preparing: 'Check access and prepare',
    writingWorkout: 'Write the workout',
    writingSamples: 'Write the metrics',
    writingRoute: 'Write the route',
    verifying: 'Read it back and compare',
    deletingOriginal: REMOVAL_LABELS[action],
  };
  return labelsByStep[step];
}

export function describeSuccess(
  action: SaveAction,
  { isVerified, reducedPointCount }: SaveSuccess,
  format: DisplayFormat,
): string {
  return [
    `Workout ${ACTION_VERBS[action].participle}`,
    reducedPointCount !== undefined &&
      `with its route simplified to ${formatCount(reducedPointCount, 'GPS position', format)}`,
    !isVerified && 'but not checked, because some read access is off',
  ]
    .filter(Boolean)
    .join(', ');
}
