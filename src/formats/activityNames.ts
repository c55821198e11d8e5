import { ACTIVITY_TYPES } from '@/workout/model/activities';
import type { ActivityType } from '@/workout/model/activity';

const MAX_NAME_LENGTH = 80;

/** Matched in order against lower-case words. The numbers are Strava's. */
const NAME_PATTERNS: readonly (readonly [RegExp, ActivityType | null])[] = [
  [/motor|transition/, null],
  [/wheelchair/, 'wheelchair'],
  [/^10$|\bwalk/, 'walking'],
  [/treadmill|(indoor|virtual) run|running virtual/, 'treadmillRunning'],
  [/^9$|\b(run|jog)/, 'running'],
  [/^4$|\b(hik|trek)|mountaineering/, 'hiking'],
  [/^17$|indoor (cycl|bik)|virtual ride|cycling virtual|\bspin/, 'indoorCycling'],
  [/^1$|cycl|bik(e|ing)|\b(ride|mtb)\b/, 'cycling'],
  [/(lap|pool|indoor) swim/, 'poolSwimming'],
  [/^16$|swim|open water/, 'openWaterSwimming'],
  [/(indoor|virtual) row|rowing machine/, 'indoorRowing'],
  [/\brow\b/, 'rowing'],
  [/paddl|kayak|canoe|rafting|\bsup\b/, 'paddling'],
  [/\bsail/, 'sailing'],
  [/surf\b|wakeboard|water ski/, 'surfing'],
  [/(cross country|nordic|skate|roller|xc) ski/, 'crossCountrySkiing'],
  [/snowboard/, 'snowboarding'],
  [/snowshoe/, 'snowshoeing'],
  [/\bski\b/, 'skiing'],
  [/skate/, 'skating'],
  [/strength|weight/, 'strengthTraining'],
  [/flexibility|mobility/, 'stretching'],
  [/cardio|crossfit/, 'crossTraining'],
  [/floor climb/, 'stairClimbing'],
  [/boulder/, 'climbing'],
  [/\bdisc\b|ultimate/, 'discSports'],
];

/** Longest first, so that "table tennis" is not read as tennis. "Other" names no activity. */
const NAMED_TYPES = ACTIVITY_TYPES.filter((type) => type !== 'other').sort(
  (first, second) => second.length - first.length,
);

/** Returns the activity for a name such as "road_biking", "TrailRun" or "9", or null. */
export function findActivityType(name: string): ActivityType | null {
  const words = name
    .slice(0, MAX_NAME_LENGTH)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[\W_]+/g, ' ')
    .toLowerCase();
  const match = NAME_PATTERNS.find(([pattern]) => pattern.test(words));
  if (match) return match[1];
  const letters = words.replaceAll(' ', '');
  return NAMED_TYPES.find((type) => letters.includes(type.toLowerCase())) ?? null;
}
