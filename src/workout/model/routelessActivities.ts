import { ACTIVITY_DEFINITIONS } from './activities';
import type { ActivityGroup, ActivityType } from './activity';

const ROUTELESS_GROUPS: readonly ActivityGroup[] = ['gym', 'studio', 'racket'];
const ROUTELESS_TYPES: readonly ActivityType[] = [
  'treadmillRunning',
  'indoorCycling',
  'indoorRowing',
  'poolSwimming',
  'waterPolo',
];

/** False for an activity that happens on a machine, in a pool, in a hall or on a court. */
export function canHaveRoute(activityType: ActivityType): boolean {
  return (
    !ROUTELESS_TYPES.includes(activityType) &&
    !ROUTELESS_GROUPS.includes(ACTIVITY_DEFINITIONS[activityType].group)
  );
}
