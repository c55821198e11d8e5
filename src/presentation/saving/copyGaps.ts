import { isOwnWorkout } from '@/saveJob/ownWorkouts';
import type { WorkoutChanges } from '@/saveJob/saveJob';
import type { TimeRange } from '@/types/time';
import { sumBy } from '@/utils/collections';
import { formatElapsedTime } from '@/utils/numberFormat';
import { getDurationMs, mergeRanges, subtractRanges } from '@/utils/timeRanges';
import { getFullRange, getOutsideDataMs } from '@/workout/edits/outsideData';
import type { ActivityType } from '@/workout/model/activity';
import type { UncopyablePart, WorkoutContent, WorkoutPart } from '@/workout/model/workout';
import { hasWorkoutPart, WORKOUT_PARTS } from '@/workout/model/workoutParts';
import type { HealthStore } from '@/workout/store/healthStore';
import { formatWordList, getPartName } from '../format/textFormat';
import { STORE_TEXTS } from '../store/storeTexts';

const OUTDOOR_ACTIVITY_TYPES: readonly ActivityType[] = [
  'running',
  'walking',
  'hiking',
  'cycling',
  'openWaterSwimming',
  'rowing',
  'paddling',
  'skiing',
  'crossCountrySkiing',
  'snowboarding',
];

const UNCOPYABLE_PART_NAMES: Record<UncopyablePart, string> = {
  multisportLegs: 'the leg-by-leg view in Apple’s Fitness app',
  otherSamples: 'other sensor readings',
  sourceDetails: 'extra details from the source app',
};

/**
 * Names what the originals have, or may have, that the outputs lack. A part that the athlete has
 * replaced is not named, nor are the legs of a workout that they gave another activity.
 */
export function listUncopiedNames({ originals, outputs }: WorkoutChanges): string[] {
  const isReplaced = (part: WorkoutPart): boolean =>
    outputs.some((output) => hasWorkoutPart(output, part)) &&
    !originals.some(({ content }) => hasWorkoutPart(content, part));
  const names = originals.flatMap(({ content, unreadableParts, uncopyableParts }) => {
    const isActivityReplaced =
      outputs.length > 0 && outputs.every((output) => output.activityType !== content.activityType);
    return [
      ...WORKOUT_PARTS.filter((part) => unreadableParts[part] && !isReplaced(part)).map(
        getPartName,
      ),
      ...uncopyableParts
        .filter((part) => part !== 'multisportLegs' || !isActivityReplaced)
        .map((part) => UNCOPYABLE_PART_NAMES[part]),
    ];
  });
  return [...new Set(names)];
}

/** HealthKit answers a denied read with no data, so a usual part that is absent may be hidden. */
function listPossiblyHiddenParts(
  store: HealthStore,
  { outputs, originals }: WorkoutChanges,
): WorkoutPart[] {
  if (store.capabilities.platform !== 'healthKit') return [];
  const parts = originals.flatMap(({ summary, content, unreadableParts }) => {
    if (isOwnWorkout(store, summary)) return [];
    const isOutdoor = OUTDOOR_ACTIVITY_TYPES.includes(content.activityType);
    const usualParts: WorkoutPart[] = isOutdoor ? ['heartRate', 'route'] : ['heartRate'];
    return usualParts.filter(
      (part) =>
        !unreadableParts[part] &&
        ![content, ...outputs].some((workout) => hasWorkoutPart(workout, part)),
    );
  });
  return [...new Set(parts)];
}

/** Returns null unless `original` recorded outside its own times, and no copy was extended to that. */
export function describeUncopiedRecording(
  original: WorkoutContent,
  copies: readonly TimeRange[],
): string | null {
  if (getOutsideDataMs(original) === 0) return null;
  // A copy of the same length was at most moved, so it holds only the original's own times.
  const resizedCopies = copies.filter((copy) => getDurationMs(copy) !== getDurationMs(original));
  const uncopiedRanges = subtractRanges(
    getFullRange(original),
    mergeRanges([original, ...resizedCopies]),
  );
  const uncopiedSec = sumBy(uncopiedRanges, getDurationMs) / 1000;
  if (uncopiedSec < 1) return null;
  return `Only the original has the ${formatElapsedTime(uncopiedSec)} that it recorded outside its start and end. Removing it loses that for good.`;
}

/** Returns the warnings that the athlete must read before an original is removed. */
export function describeCopyGaps(store: HealthStore, changes: WorkoutChanges): string[] {
  const uncopiedNames = listUncopiedNames(changes);
  const hiddenNames = listPossiblyHiddenParts(store, changes).map(getPartName);
  const { accessSteps } = STORE_TEXTS[store.capabilities.platform];
  const warnings: string[] = [];
  if (uncopiedNames.length > 0) {
    warnings.push(
      `Couldn’t be copied: ${formatWordList(uncopiedNames)}. Removing the original loses that for good.`,
    );
  }
  if (hiddenNames.length > 0) {
    warnings.push(
      `The copy has no ${hiddenNames.join(' or ')}. If the original does, check access before you remove it. ${accessSteps.join(' ')}`,
    );
  }
  return warnings;
}
