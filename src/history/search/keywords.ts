import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { ActivityFamily, ActivityType } from '@/workout/model/activity';

export const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

/** Indexed by `Date.getDay`. */
const WEEKDAY_KEYWORDS = [
  'sundays weekends',
  'mondays',
  'tuesdays',
  'wednesdays',
  'thursdays',
  'fridays',
  'saturdays weekends',
];

/** A typed word matches the start of a keyword, so a plural also serves its singular. */
const SYNONYMS_BY_FAMILY: Record<ActivityFamily, string> = {
  run: 'runs running ran jogs jogging',
  walk: 'walks',
  hike: 'hikes trekking',
  ride: 'rides riding bikes biking bicycle cycle',
  swim: 'swims swimming',
  row: 'rows rower',
  paddle: 'paddles kayaking canoeing sup',
  climb: 'climbs bouldering',
};

const SYNONYMS_BY_TYPE: Partial<Record<ActivityType, string>> = {
  running: 'outdoors',
  treadmillRunning: 'indoors',
  walking: 'outdoors',
  cycling: 'outdoors',
  indoorCycling: 'spinning trainer turbo',
  indoorRowing: 'erg',
  crossCountrySkiing: 'xc nordic',
  strengthTraining: 'weights weightlifting lifting',
  hiit: 'high intensity intervals',
  soccer: 'football',
  tableTennis: 'ping pong',
};

/** Lower-cases `text` and removes accents and apostrophes, which people often do not type. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '');
}

/** Puts one space before each word, so that `includes(' ru')` tests for a word prefix. */
export function toKeywordText(normalizedText: string): string {
  return ` ${normalizedText}`.replace(/[\s!-/:-@[-`{-~–“”]+/g, ' ').trimEnd();
}

/** Returns every stage of typing `text`, the longest first. */
export function listPrefixes(text: string): string[] {
  return Array.from(text, (_, index) => text.slice(0, text.length - index));
}

export function getNameKeywords(activityType: ActivityType, sourceName: string): string {
  const { family, group } = ACTIVITY_DEFINITIONS[activityType];
  const synonyms = [family && SYNONYMS_BY_FAMILY[family], SYNONYMS_BY_TYPE[activityType]];
  const typeWords = activityType.replace(/[A-Z]/g, ' $&');
  const names = [typeWords, ...synonyms, group === 'gym' ? group : '', sourceName];
  return toKeywordText(normalizeText(names.join(' ')));
}

function getDayPeriodKeywords(hour: number): string {
  if (hour < 4) return 'nights';
  if (hour < 12) return 'mornings';
  return hour < 17 ? 'afternoons' : 'evenings nights';
}

export function getDateKeywords(wallClockDate: Date): string {
  const monthName = MONTH_NAMES[wallClockDate.getMonth()];
  const weekdayKeywords = WEEKDAY_KEYWORDS[wallClockDate.getDay()];
  return ` ${monthName} ${weekdayKeywords} ${getDayPeriodKeywords(wallClockDate.getHours())}`;
}
