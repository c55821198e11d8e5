import type { DisplayFormat } from '@/types/settings';
import { formatDecimal } from '@/utils/numberFormat';
import { isLeg } from '@/workout/model/laps';
import type { WorkoutRecord } from '@/workout/model/workout';
import { hasWorkoutPart } from '@/workout/model/workoutParts';
import { hasRecording } from '@/workout/series/contentSeries';
import type { StoreLoss } from '@/workout/store/storeLoss';
import { ACTIVITY_APPEARANCE } from '../activityAppearance';
import { formatWordList, getPartName } from '../format/textFormat';

function describeLoss(loss: StoreLoss, storeName: string, format: DisplayFormat): string[] {
  switch (loss.type) {
    case 'activityType': {
      const requestedLabel = ACTIVITY_APPEARANCE[loss.requestedType].label;
      const storedLabel = ACTIVITY_APPEARANCE[loss.storedType].label;
      return [`${storeName} has no “${requestedLabel}”, so this is saved as “${storedLabel}”.`];
    }
    case 'routePoints': {
      const requestedText = formatDecimal(loss.requestedCount, 0, format);
      const storedText = formatDecimal(loss.storedCount, 0, format);
      return [
        `The route is simplified to fit ${storeName}, and keeps ${storedText} of its ${requestedText} GPS positions.`,
      ];
    }
    case 'distanceSamples':
      return [
        `${storeName} keeps the distance for this activity, but not your pace along the way.`,
      ];
    case 'restingEnergy':
      return [
        `Resting energy is left out, because ${storeName} stores it only with active energy.`,
      ];
    case 'lapEnergy':
      return [`${storeName} keeps this workout’s total energy, but not that of each lap.`];
    case 'poolLength':
      return [`${storeName} can’t store the pool length of a swim without recorded lengths.`];
    case 'effortEstimate':
      return ['The estimated effort is saved as your own rating.'];
    case 'legs':
      return [`${storeName} can’t store the sport of each leg for this activity.`];
    case 'markers':
      return [`${storeName} can’t store the moments that you marked.`];
    case 'setExercises':
      return [
        `${storeName} keeps the times of your sets for this activity, but not their exercises.`,
      ];
    case 'metric':
      return [];
  }
}

/** Dropped metrics share one sentence. */
export function describeLosses(
  losses: StoreLoss[],
  storeName: string,
  format: DisplayFormat,
): string[] {
  const texts = losses.flatMap((loss) => describeLoss(loss, storeName, format));
  const names = losses.flatMap((loss) => (loss.type === 'metric' ? getPartName(loss.kind) : []));
  if (names.length > 0) {
    const namesText = formatWordList([...new Set(names)]);
    texts.unshift(`Left out, because ${storeName} can’t store it for this activity: ${namesText}.`);
  }
  return [...new Set(texts)];
}

/** True when the original has what `loss` drops. */
export function isOriginalAffected({ content }: WorkoutRecord, loss: StoreLoss): boolean {
  const { laps } = content;
  switch (loss.type) {
    case 'metric':
      return hasWorkoutPart(content, loss.kind);
    case 'routePoints':
      return content.route.length > loss.storedCount;
    case 'distanceSamples':
      return hasRecording(content, 'distance');
    case 'restingEnergy':
      return hasWorkoutPart(content, 'restingEnergy');
    case 'lapEnergy':
      return laps.some(({ energyKcal }) => energyKcal);
    case 'poolLength':
      return content.poolLengthM !== null;
    case 'legs':
      return laps.some(isLeg);
    case 'markers':
      return laps.some(({ kind }) => kind === 'marker');
    case 'setExercises':
      return laps.some(({ passthrough }) => passthrough?.segmentType);
    // These two relabel a value and drop nothing.
    case 'activityType':
    case 'effortEstimate':
      return false;
  }
}
