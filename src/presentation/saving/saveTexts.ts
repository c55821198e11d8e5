import type {
  KeptOriginal,
  RecoveredJob,
  SaveAction,
  SaveFailure,
  SaveStep,
  SaveSuccess,
} from '@/saveJob/saveJob';
import type { DisplayFormat } from '@/types/settings';
import type { HealthPlatform } from '@/workout/store/healthStore';
import { ACTIVITY_APPEARANCE } from '../activityAppearance';
import { formatCalendarDate } from '../format/dateFormat';
import { formatCount, formatPartNames } from '../format/textFormat';
import { describeStoreError, STORE_TEXTS } from '../store/storeTexts';

interface ResultText {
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
  { reducedPointCount }: SaveSuccess,
  format: DisplayFormat,
): string {
  const text = `Workout ${ACTION_VERBS[action].participle}`;
  if (reducedPointCount === undefined) return text;
  return `${text}, with its route simplified to ${formatCount(reducedPointCount, 'point', format)}`;
}

function describeCause({ errorCode, deniedParts }: SaveFailure, platform: HealthPlatform): string {
  const { storeName } = STORE_TEXTS[platform];
  if (deniedParts.length > 0) {
    const partsText = formatPartNames(deniedParts);
    return `Write access to ${partsText} is off in ${storeName}.`;
  }
  switch (errorCode) {
    case 'storageFailed':
      return 'Lapwright couldn’t write its safety copy. Free up some space on your phone.';
    case 'snapshotDamaged':
      return 'Its saved copy is damaged and can’t be read.';
    case 'readBackMismatch':
      return `${storeName} didn’t store everything that Lapwright wrote.`;
    case 'routeTooLarge':
      return `${describeStoreError(errorCode, platform)} Retry saves it with fewer points.`;
    default:
      return describeStoreError(errorCode, platform);
  }
}

export function describeFailure(
  action: SaveAction,
  failure: SaveFailure,
  platform: HealthPlatform,
): ResultText {
  const sentences = [
    describeCause(failure, platform),
    !failure.isCleanupPending && 'Your history is unchanged.',
    action === 'save' && 'Your edits are still in the editor.',
  ];
  return {
    title: `Your workout wasn’t ${ACTION_VERBS[action].participle}`,
    message: sentences.filter(Boolean).join(' '),
  };
}

function describeForeignOriginal(platform: HealthPlatform): string {
  return `The original was kept because another app owns it. ${STORE_TEXTS[platform].removalSentence}`;
}

function describeKeptReason(
  action: SaveAction,
  kept: KeptOriginal,
  platform: HealthPlatform,
): string {
  const { storeName } = STORE_TEXTS[platform];
  const subject = action === 'restore' ? 'The newer version' : 'The original';
  switch (kept.reason) {
    case 'otherApp':
      return describeForeignOriginal(platform);
    case 'unverified':
      return `${subject} was kept because ${storeName} didn’t let Lapwright read the copy back. Check the copy, then delete the other one.`;
    case 'deleteFailed': {
      const advice = `${describeStoreError(kept.errorCode, platform)} Retry now, or Lapwright will try again when you next open it.`;
      return action === 'delete' ? advice : `${subject} couldn’t be removed. ${advice}`;
    }
  }
}

function getKeptTitle(action: SaveAction, { savedSummaries }: SaveSuccess): string {
  if (action === 'delete') return 'Your workout isn’t deleted yet';
  const { participle } = ACTION_VERBS[action];
  if (savedSummaries.length !== 1) return `Your workouts are ${participle}`;
  const { noun } = ACTIVITY_APPEARANCE[savedSummaries[0].activityType];
  return action === 'save' ? `Your fixed ${noun} is saved` : `Your ${noun} is ${participle}`;
}

export function describeKeptOriginals(
  action: SaveAction,
  result: SaveSuccess,
  platform: HealthPlatform,
): ResultText {
  const reasons = result.keptOriginals.map((kept) => describeKeptReason(action, kept, platform));
  return { title: getKeptTitle(action, result), message: [...new Set(reasons)].join('\n\n') };
}

export function describeRecovery(
  { action, outcome, workoutStartMs, hasForeignOriginal }: RecoveredJob,
  platform: HealthPlatform,
  format: DisplayFormat,
): string {
  const dateText = formatCalendarDate(workoutStartMs, null, format);
  const cause = `${ACTION_VERBS[action].gerund} your workout of ${dateText} was interrupted.`;
  if (outcome === 'undone')
    return `${cause} Lapwright has undone it, so your history is unchanged.`;
  const text = `${cause} Lapwright has now finished it.`;
  return hasForeignOriginal ? `${text} ${describeForeignOriginal(platform)}` : text;
}
