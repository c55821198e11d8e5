import type { ActivityType } from '@/workout/model/activity';

/** No generic name is longer, and the limit bounds the time of the patterns. */
const MAX_GENERIC_LENGTH = 60;
const MONTH_PATTERN = 'jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec';

/** A whole date, such as "2019-12-15", "18-May-2025" or "May 3, 2024", and any time after it. */
const FINAL_DATE_PATTERN = new RegExp(
  `(\\d+[-/.](\\d+|${MONTH_PATTERN})[-/.]\\d+|(${MONTH_PATTERN})[a-z]* \\d+, \\d{4})[-\\d\\s:.,#_tz]*([ap]m)?$`,
  'i',
);

/** "Track" without a number is not among them, because it can mean a session on the track. */
const DEVICE_NAME_PATTERN =
  /^((track|route|activity)[\s#_-]*\d+|(untitled|unnamed|new|current)( track| route| activity)?|active log[\s#\d]*|route|activity|workout)?$/i;

const SPORT_NAME_PATTERN = /^(run|running|ride|cycling|biking|walk|walking|hike|hiking|swimming)$/i;

/** Tells whether `name` is one that a device or an app gives to every recording. */
export function isGenericName(name: string, activityType: ActivityType): boolean {
  if (name.length > MAX_GENERIC_LENGTH) return false;
  const undatedName = name.replace(FINAL_DATE_PATTERN, '').replace(/[\s:_-]+$/, '');
  return (
    DEVICE_NAME_PATTERN.test(undatedName) ||
    (activityType !== 'other' && SPORT_NAME_PATTERN.test(undatedName))
  );
}
