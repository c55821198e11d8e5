import { ACTIVITY_DEFINITIONS, ACTIVITY_TYPES } from '@/workout/model/activities';
import type { ActivityFamily, ActivityGroup, ActivityType } from '@/workout/model/activity';
import { normalizeText, toKeywordText } from './keywords';

/**
 * What athletes call each activity, family and group, beyond the words of the activity's type.
 * Words after a bar only qualify a name: a "trail run" is a run, but a "trail" is no activity.
 */
const SYNONYMS: Partial<Record<ActivityType | ActivityFamily | ActivityGroup, string>> = {
  run: 'run running ran jog jogging',
  walk: 'walk stroll',
  hike: 'hike trek trekking',
  ride: 'ride riding bike biking bicycle cycle',
  swim: 'swim swimming swam',
  row: 'row rower',
  paddle: 'paddle kayak kayaking canoe canoeing sup paddleboarding',
  climb: 'climb bouldering | rock',
  gym: 'gym',
  running: 'outdoor | trail road track cross country',
  treadmillRunning: 'indoor | virtual',
  walking: 'outdoor | nordic',
  hiking: 'mountaineering | trail mountain',
  cycling: 'outdoor mtb ebike cyclocross | mountain road gravel trail',
  indoorCycling: 'spin spinning trainer turbo | stationary exercise virtual class',
  skating: 'skate rollerblading | ice inline roller',
  poolSwimming: '| indoor lap',
  openWaterSwimming: 'ows | outdoor lake sea',
  indoorRowing: 'erg ergometer | machine',
  skiing: 'ski | alpine downhill',
  crossCountrySkiing: 'ski xc nordic',
  strengthTraining: 'weight weightlifting lift lifting powerlifting bodybuilding | resistance',
  functionalTraining: 'crossfit kettlebell calisthenics | strength',
  coreTraining: 'abs',
  crossTraining: 'crossfit circuit bootcamp | fit',
  hiit: 'tabata interval | high intensity training',
  elliptical: 'crosstrainer | cross trainer',
  stairStepper: 'stairmaster',
  jumpRope: 'skipping',
  stretching: 'flexibility mobility',
  dance: 'dancing zumba',
  martialArts: 'karate judo taekwondo bjj mma',
  tableTennis: 'ping pong',
  soccer: 'football futsal',
  hockey: '| ice field',
  discSports: 'frisbee | ultimate',
};

function splitWords(text: string): string[] {
  return toKeywordText(normalizeText(text)).split(' ').slice(1);
}

const VOCABULARIES = ACTIVITY_TYPES.map((type) => {
  const { family, group } = ACTIVITY_DEFINITIONS[type];
  const entries = [
    type.replace(/[A-Z]/g, ' $&'),
    SYNONYMS[type],
    family && SYNONYMS[family],
    SYNONYMS[group],
  ];
  const names = splitWords(entries.map((entry) => entry?.split('|')[0]).join(' '));
  return { type, names, keywords: splitWords(entries.join(' ')) };
});

const ALL_KEYWORDS = new Set(VOCABULARIES.flatMap(({ keywords }) => keywords));

/** A complete word means only itself: "gym" is not the start of "gymnastics". */
function createKeywordMatcher(word: string): (keyword: string) => boolean {
  const completeWord = [word, word.replace(/s$/, '')].find((form) => ALL_KEYWORDS.has(form));
  return (keyword) => (completeWord ? keyword === completeWord : keyword.startsWith(word));
}

/** Returns the activities that every word of `text` fits. With `needsName`, qualifiers alone fit none. */
export function findActivities(text: string, { needsName = false } = {}): ActivityType[] {
  const matchers = splitWords(text).map(createKeywordMatcher);
  return VOCABULARIES.filter(
    ({ names, keywords }) =>
      matchers.every((isMatch) => keywords.some(isMatch)) &&
      (!needsName || matchers.some((isMatch) => names.some(isMatch))),
  ).map(({ type }) => type);
}
