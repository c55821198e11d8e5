import { ACTIVITY_TYPES } from '@/workout/model/activities';
import type { ActivityType } from '@/workout/model/activity';
import { ACTIVITY_NAMES_BY_CODE } from './activityCodes';

const MAX_NAME_LENGTH = 80;

/** Matched in order against lower-case words. A third entry is the activity without a route. */
const NAME_PATTERNS: readonly (readonly [RegExp, ActivityType | null, ActivityType?])[] = [
  [/motor/, null],
  [/transition/, 'other'],
  [/wheelchair/, 'wheelchair'],
  [/\bwalk|nordicwalk/, 'walking'],
  [/treadmill|(indoor|virtual) run|running virtual/, 'treadmillRunning'],
  [/\b(run|jog)/, 'running'],
  [/\b(hik|trek)|mountaineering/, 'hiking'],
  [/indoor (cycl|bik)|virtual ride|cycling virtual|\bspin/, 'indoorCycling'],
  [/cycl|bik(e|ing)|\b(ride|mtb)\b|velomobile/, 'cycling'],
  [/(lap|pool|indoor) swim|swimming pool/, 'poolSwimming'],
  [/open ?water/, 'openWaterSwimming'],
  [/swim/, 'openWaterSwimming', 'poolSwimming'],
  [/(indoor|virtual) row|rowing machine/, 'indoorRowing'],
  [/\brow\b/, 'rowing'],
  [/paddl|kayak|canoe|rafting|\bsup\b/, 'paddling'],
  [/\bsail/, 'sailing'],
  [/surf\b|wakeboard|water ski/, 'surfing'],
  [/(cross country|skate|roller|xc) ski|nordic/, 'crossCountrySkiing'],
  [/snowboard/, 'snowboarding'],
  [/snow ?shoe/, 'snowshoeing'],
  [/\bski(\b|tour|alpin)/, 'skiing'],
  [/skate/, 'skating'],
  [/strength|weight/, 'strengthTraining'],
  [/high intensity/, 'hiit'],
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

function splitWords(text: string): string[] {
  const spacedText = text.slice(0, MAX_NAME_LENGTH).replace(/([a-z])([A-Z])/g, '$1 $2');
  return spacedText.toLowerCase().match(/[a-z]+/g) ?? [];
}

/** The words that a name of an activity ends in. */
const FINAL_WORDS = new Set([
  ...NAMED_TYPES.map((type) => splitWords(type).at(-1)),
  ...['run', 'jog', 'walk', 'hike', 'ride', 'bike', 'swim', 'ski', 'treadmill'],
  ...['jogging', 'trekking', 'biking', 'spinning', 'kayaking', 'canoeing'],
]);

/** Returns the activity for a name such as "road_biking", "TrailRun" or "9", or null. */
export function findActivityType(name: string, hasRoute = true): ActivityType | null {
  const words = splitWords(ACTIVITY_NAMES_BY_CODE.get(name) ?? name);
  const phrase = words.join(' ');
  const match = NAME_PATTERNS.find(([pattern]) => pattern.test(phrase));
  if (match) return hasRoute ? match[1] : (match[2] ?? match[1]);
  const letters = words.join('');
  return NAMED_TYPES.find((type) => letters.includes(type.toLowerCase())) ?? null;
}

/** Returns `name` if `findActivityType` knows it, or else null. */
export function selectActivityName(name: string): string | null {
  return findActivityType(name) ? name : null;
}

/**
 * Returns the activity's name in a title or a note, or null. The text up to its first digit must end
 * in that name: "Running 4/11/26" and "Morning Run" do, and "Runnymede" and "Golf course" do not.
 */
export function extractActivityName(text: string | null): string | null {
  const words = splitWords(text?.split(/\d/, 1)[0] ?? '');
  return FINAL_WORDS.has(words.at(-1)) ? selectActivityName(words.join(' ')) : null;
}
