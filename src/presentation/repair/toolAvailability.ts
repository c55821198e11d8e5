import type { DraftWorkout } from '@/editor/draft/draft';
import { hasDetailedDistance } from '@/workout/detectors/motionSlices';
import { hasMergedPart } from '@/workout/edits/combine/combineSources';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import { isPoolLength } from '@/workout/model/laps';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { MIN_PART_SEC } from './cutPoints';

/** A draft, or a stored workout as the editor would open it. */
export type RepairTarget = Pick<DraftWorkout, 'content' | 'originals' | 'secondPart'>;

function hasValues({ route, series, totals }: WorkoutContent): boolean {
  return route.length > 0 || Object.keys({ ...series, ...totals }).length > 0;
}

function isLongEnoughToCut(content: WorkoutContent): boolean {
  return getActiveMs(content) > 2 * MIN_PART_SEC * 1000;
}

/** Also true for a route that could not be read: the editor asks for consent as it opens. */
function mayHaveRoute({ content, originals }: RepairTarget): boolean {
  return content.route.length > 0 || originals.some(({ unreadableParts }) => unreadableParts.route);
}

export function canTrim({ content }: RepairTarget): boolean {
  return hasValues(content) && isLongEnoughToCut(content);
}

export function canSplit({ content, originals, secondPart }: RepairTarget): boolean {
  return !secondPart && (hasValues(content) || originals.length > 0) && isLongEnoughToCut(content);
}

export function canJoin({ secondPart }: RepairTarget): boolean {
  return !secondPart;
}

export function canCombine({ content, originals, secondPart }: RepairTarget): boolean {
  return !secondPart && (hasValues(content) || originals.length > 0);
}

export function canEditLengths({ content }: RepairTarget): boolean {
  const { activityType, laps, poolLengthM, totals } = content;
  return (
    activityType === 'poolSwimming' &&
    (laps.some(isPoolLength) || Boolean(poolLengthM && totals.distance))
  );
}

/** The laps of a swim with lengths are its sets, which follow from the lengths. */
export function canEditLaps({ content }: RepairTarget): boolean {
  const { activityType, laps } = content;
  if (laps.some(isPoolLength) || !isLongEnoughToCut(content)) return false;
  return (
    hasMergedPart(content, 'laps') ||
    (hasValues(content) && ACTIVITY_DEFINITIONS[activityType].paceStyle !== 'none')
  );
}

export function canCleanUp(target: RepairTarget): boolean {
  const { heartRate, power } = target.content.series;
  return mayHaveRoute(target) || Boolean(heartRate ?? power) || hasDetailedDistance(target.content);
}

/** A new line sets the distance, which in a swim with lengths is theirs. */
export function canRedrawRoute(target: RepairTarget): boolean {
  const { content } = target;
  return mayHaveRoute(target) && isLongEnoughToCut(content) && !content.laps.some(isPoolLength);
}
