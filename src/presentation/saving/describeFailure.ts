import type { SaveAction, SaveError, SaveFailure, SavePending } from '@/saveJob/saveJob';
import type { HealthPlatform } from '@/workout/store/healthStore';
import { formatPartNames } from '../format/textFormat';
import { describeStoreError, STORE_TEXTS } from '../store/storeTexts';
import { ACTION_VERBS, type ResultText } from './saveTexts';

export function describeSaveError(
  { errorCode, errorParts }: SaveError,
  platform: HealthPlatform,
): string {
  const { storeName } = STORE_TEXTS[platform];
  const partsText = formatPartNames(errorParts);
  switch (errorCode) {
    case 'accessDenied':
      if (errorParts.length === 0) return describeStoreError(errorCode, platform);
      return `Access to ${partsText} is off in ${storeName}, and Lapwright won’t risk losing that data.`;
    case 'storageFailed':
      return 'Lapwright couldn’t write its safety copy. Free up some space on your phone, or clear the list under Settings → Restore workouts.';
    case 'snapshotDamaged':
      return 'Its saved copy is damaged and can’t be read.';
    case 'readBackMismatch':
      return `${storeName} didn’t store everything that Lapwright wrote.`;
    case 'copyMissing':
      return `The new version was no longer complete in ${storeName} when Lapwright checked it.`;
    case 'originalMissing':
      return `Lapwright can’t find the original in ${storeName} any more.`;
    case 'originalChanged':
      return `The workout has changed in ${storeName} since you opened it.`;
    case 'originalUnreadable':
      return `The workout’s ${partsText} couldn’t be read, and Lapwright won’t risk losing that data.`;
    case 'superseded':
      return 'Another change to this workout has already been saved. Check it in your list first.';
    case 'routeTooLarge':
      return `${describeStoreError(errorCode, platform)} Retry saves it with fewer points.`;
    default:
      return describeStoreError(errorCode, platform);
  }
}

/** False when the same request would fail again, because the store no longer holds what it expects. */
export function canRetry({ errorCode, needsRestore }: SaveFailure): boolean {
  return !needsRestore && !['originalMissing', 'originalChanged', 'superseded'].includes(errorCode);
}

export function describeRestoreNeed(platform: HealthPlatform): string {
  return `Lapwright can’t find a complete version of it in ${STORE_TEXTS[platform].storeName}, but it kept a safety copy that you can restore.`;
}

function describeEdits({ errorCode }: SaveFailure): string {
  const text = 'Your edits are still in the editor.';
  if (errorCode === 'originalChanged') return `${text} Check them there, and save again.`;
  if (errorCode !== 'originalMissing') return text;
  return `${text} To save them as a new workout, choose “Keep original and add new”.`;
}

export function describeFailure(
  action: SaveAction,
  failure: SaveFailure,
  platform: HealthPlatform,
  { isEditorOpen }: { isEditorOpen: boolean },
): ResultText {
  if (action === 'delete' && failure.errorCode === 'originalMissing') {
    return { title: 'Nothing left to delete', message: describeStoreError('notFound', platform) };
  }
  const sentences = [
    describeSaveError(failure, platform),
    failure.needsRestore && describeRestoreNeed(platform),
    canRetry(failure) && !failure.isCleanupPending && 'Your history is unchanged.',
    isEditorOpen && describeEdits(failure),
  ];
  return {
    title: `Your workout wasn’t ${ACTION_VERBS[action].participle}`,
    message: sentences.filter(Boolean).join(' '),
  };
}

export function describePending(pending: SavePending, platform: HealthPlatform): ResultText {
  const sentences = [
    'It is written, but Lapwright couldn’t read it back yet.',
    describeSaveError(pending, platform),
    'Lapwright also tries again each time you open it, and lists the workout once it is checked.',
  ];
  return { title: 'Your workout isn’t checked yet', message: sentences.join(' ') };
}
