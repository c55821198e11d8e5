import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import { hasDetailedDistance } from '@/workout/detectors/motionSlices';
import type { WorkoutContent, WorkoutRecord } from '@/workout/model/workout';
import { formatPartNames, formatWordList } from '../format/textFormat';

const CHECKED_PARTS = ['route', 'heartRate', 'power'] as const;

interface CleanUpScope {
  /** One sentence for each reason that something was not checked. */
  omissions: string[];
  /** What to say when nothing was found. It claims only what was checked. */
  emptyTitle: string;
  emptyMessage: string;
}

function listAbsentFaults(content: WorkoutContent): string[] {
  const { route, series, activityType } = content;
  const hasPace = ACTIVITY_DEFINITIONS[activityType].paceStyle !== 'none';
  return [
    route.length > 0 && 'no GPS spikes',
    series.heartRate && 'no heart rate errors',
    series.power && 'no power errors',
    hasPace && (route.length > 0 || hasDetailedDistance(content)) && 'no long stops',
  ].filter((text) => typeof text === 'string');
}

/** Says what Clean up checked in `content`, and what it could not check. */
export function describeCleanUpScope(
  content: WorkoutContent,
  originals: readonly WorkoutRecord[],
  hasSecondPart: boolean,
): CleanUpScope {
  const unreadParts = CHECKED_PARTS.filter((part) => {
    const isPresent = part === 'route' ? content.route.length > 0 : part in content.series;
    // After a join, the part can be that of the other workout.
    const isImported = isPresent && originals.length === 1;
    return !isImported && originals.some(({ unreadableParts }) => unreadableParts[part]);
  });
  const omissions = [
    unreadParts.length > 0 &&
      `The ${formatPartNames(unreadParts)} couldn’t be read, so ${unreadParts.length > 1 ? 'they weren’t' : 'it wasn’t'} checked.`,
    hasSecondPart && 'The second part wasn’t checked. Save the split, then clean up that workout.',
  ].filter((text) => typeof text === 'string');

  const absentFaults = listAbsentFaults(content);
  if (absentFaults.length === 0) {
    const emptyMessage = 'Clean up needs a route, a heart rate or a power recording.';
    return { omissions, emptyTitle: 'Nothing could be checked', emptyMessage };
  }
  const readableText = unreadParts.length > 0 ? 'The rest' : 'This recording';
  const subject = hasSecondPart ? 'The first part' : readableText;
  return {
    omissions,
    emptyTitle: omissions.length > 0 ? 'Nothing found so far' : 'Nothing to clean up',
    emptyMessage: `${subject} has ${formatWordList(absentFaults)}.`,
  };
}
