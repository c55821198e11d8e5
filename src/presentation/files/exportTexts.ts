import { format as formatWithPattern } from 'date-fns/format';
import type { ExportFile } from '@/types/services';
import { toWallClockDate } from '@/utils/timeZone';
import type { UnreadableReason, WorkoutAttributes } from '@/workout/model/workout';
import { ACTIVITY_APPEARANCE } from '../activityAppearance';

/** "pool-swim-2026-05-09-0730.gpx", in the workout's zone. It holds no text from the store. */
export function buildExportFileName(
  { activityType, startMs, timeZone }: WorkoutAttributes,
  kind: ExportFile['kind'],
): string {
  const activityName = ACTIVITY_APPEARANCE[activityType].label.toLowerCase().replace(/\W+/g, '-');
  const startText = formatWithPattern(toWallClockDate(startMs, timeZone), 'yyyy-MM-dd-HHmm');
  return `${activityName}-${startText}.${kind}`;
}

/** Says why an export lacks the route, and what to do about it on the workout's screen. */
export function describeUnreadableRoute(reason: UnreadableReason, storeName: string): string {
  const messagesByReason: Record<UnreadableReason, string> = {
    consentRequired: `${storeName} needs your permission for this route. Tap “Show route” on the workout.`,
    accessDenied: `Access to routes is off in ${storeName}. Tap “Open settings” on the workout.`,
    failed: 'The route couldn’t be read. Tap “Retry” on the workout.',
  };
  return messagesByReason[reason];
}
