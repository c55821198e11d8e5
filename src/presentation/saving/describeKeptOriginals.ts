import type { KeptReason, SaveAction, SaveSuccess } from '@/saveJob/saveJob';
import type { HealthPlatform } from '@/workout/store/healthStore';
import { ACTIVITY_APPEARANCE } from '../activityAppearance';
import { STORE_TEXTS } from '../store/storeTexts';
import { describeSaveError } from './describeFailure';
import { ACTION_VERBS, type ResultText } from './saveTexts';

function describeKeptReason(
  action: SaveAction,
  kept: KeptReason,
  platform: HealthPlatform,
): string {
  const { storeName, removalSentence } = STORE_TEXTS[platform];
  const subject = action === 'restore' ? 'newer version' : 'original';
  switch (kept.reason) {
    case 'otherApp':
      return `The original was kept because another app owns it. ${removalSentence}`;
    case 'unverified':
      return `The ${subject} was kept because ${storeName} didn’t let Lapwright read the copy back. Check the copy, then delete the other one.`;
    default: {
      const advice = `${describeSaveError(kept, platform)} Retry now, or Lapwright will try again when you next open it.`;
      if (action === 'delete') return advice;
      return kept.reason === 'deleteFailed'
        ? `The ${subject} couldn’t be removed. Both remain for now. ${advice}`
        : `Lapwright couldn’t confirm that the ${subject} is gone, so both may remain. ${advice}`;
    }
  }
}

/** Returns one paragraph for each different reason. */
export function describeKeptReasons(
  action: SaveAction,
  keptReasons: readonly KeptReason[],
  platform: HealthPlatform,
): string[] {
  return [...new Set(keptReasons.map((kept) => describeKeptReason(action, kept, platform)))];
}

function getKeptTitle(action: SaveAction, { savedSummaries, keptOriginals }: SaveSuccess): string {
  if (savedSummaries.length === 0) {
    const isUnconfirmed = keptOriginals.some(({ reason }) => reason === 'deleteUnconfirmed');
    return isUnconfirmed ? 'Your workout may not be deleted yet' : 'Your workout isn’t deleted yet';
  }
  const { participle } = ACTION_VERBS[action];
  if (savedSummaries.length > 1) return `Your workouts are ${participle}`;
  const { noun } = ACTIVITY_APPEARANCE[savedSummaries[0].activityType];
  return action === 'save' ? `Your fixed ${noun} is saved` : `Your ${noun} is ${participle}`;
}

export function describeKeptOriginals(
  action: SaveAction,
  result: SaveSuccess,
  platform: HealthPlatform,
): ResultText {
  const message = describeKeptReasons(action, result.keptOriginals, platform).join('\n\n');
  return { title: getKeptTitle(action, result), message };
}
