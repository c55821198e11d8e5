import { format as formatWithPattern } from 'date-fns/format';
import { ACTIVITY_DEFINITIONS } from '@/constants/activities';
import type { ExportFile } from '@/types/services';
import type { UnreadableReason, WorkoutAttributes } from '@/types/workout';
import { toWallClockDate } from '@/utils/dateFormat';

/** "pool-swim-2026-05-09-0730.gpx", in the workout's zone. It holds no text from the store. */
export function buildExportFileName(
  { activityType, startMs, timeZone }: WorkoutAttributes,
  kind: ExportFile['kind'],
): string {
  const activityName = ACTIVITY_DEFINITIONS[activityType].label.toLowerCase().replace(/\W+/g, '-');
  const startText = formatWithPattern(toWallClockDate(startMs, timeZone), 'yyyy-MM-dd-HHmm');
  return `${activityName}-${startText}.${kind}`;
}

/**
 * Returns the only text from the store that enters an export: device and source names can hold a
 * person's name. Control characters are removed, because XML cannot represent them.
 */
export function getDeviceModel({ device }: WorkoutAttributes): string | undefined {
  return device?.model?.replace(/[^\x20-\ufffd]/g, '').trim() || undefined;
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
