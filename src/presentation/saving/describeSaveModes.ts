import { isOwnWorkout } from '@/saveJob/ownWorkouts';
import { RESTORE_DAY_COUNT } from '@/saveJob/snapshotRetention';
import type { SaveMode } from '@/types/settings';
import type { WorkoutRecord } from '@/workout/model/workout';
import type { HealthStore } from '@/workout/store/healthStore';
import { ACTIVITY_APPEARANCE } from '../activityAppearance';
import { formatWordList } from '../format/textFormat';
import { STORE_TEXTS } from '../store/storeTexts';

function describeReplace(store: HealthStore, originals: readonly WorkoutRecord[]): string {
  const sourceNames = originals
    .filter(({ summary }) => !isOwnWorkout(store, summary))
    .map(({ summary }) => summary.sourceName);
  if (sourceNames.length === 0) {
    return `You can restore ${originals.length > 1 ? 'them' : 'it'} for up to ${RESTORE_DAY_COUNT} days.`;
  }
  const [subject, pronoun] = sourceNames.length > 1 ? ['originals', 'them'] : ['original', 'it'];
  const sourcesText = formatWordList([...new Set(sourceNames)]);
  const { storeName } = STORE_TEXTS[store.capabilities.platform];
  return `The ${subject} from ${sourcesText} will stay until you remove ${pronoun} in ${storeName}.`;
}

/** Says what each mode does to `originals`; with none, what it does to a workout of this app. */
export function describeSaveModes(
  store: HealthStore,
  originals: readonly WorkoutRecord[],
): Record<SaveMode, string> {
  const { noun } = ACTIVITY_APPEARANCE[originals.at(0)?.summary.activityType ?? 'other'];
  return {
    replace: describeReplace(store, originals),
    keep: `Other apps may count the ${noun} twice.`,
  };
}
