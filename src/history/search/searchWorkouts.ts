import { normalizeDigits } from '@/utils/inputParsing';
import {
  DATE_ORDER_WORDS,
  DATE_SPAN_RULES,
  NAMED_DATE_RULES,
  NUMERIC_DATE_RULES,
} from './dateRules';
import { normalizeText, toKeywordText } from './keywords';
import { createNamedTerms, LAST_WEEKDAY_RULE, RECENT_PERIOD_RULE } from './namedTerms';
import { COMPARISON_PHRASES, matchQuantityText, QUANTITY_RULES } from './quantityRules';
import type { IndexedWorkout, WorkoutPredicate } from './searchIndex';
import { defineRule, matchAny, type SearchContext, type SearchRule } from './searchRule';

const STOP_WORDS_SOURCE =
  'an?|about|all|and|around|at|by|for|from|in|my|of|on|the|to|with|workouts?';

/** These precede a term. While one is being typed, it does not empty the results. */
const LEADING_PHRASES = [
  ...COMPARISON_PHRASES,
  ...DATE_ORDER_WORDS,
  ...['about', 'around', 'between', 'from', 'past', 'with', 'workouts'],
];

function matchKeyword(word: string): WorkoutPredicate {
  const keywordPrefix = toKeywordText(word);
  return ({ keywords }) => keywords.includes(keywordPrefix);
}

function matchNamedTerms(prefix: string, context: SearchContext): WorkoutPredicate | null {
  const terms = [...createNamedTerms(context)];
  return matchAny(terms.map(([name, predicate]) => (name.startsWith(prefix) ? predicate : null)));
}

/** Without a unit, a number can be a distance, a duration, a day, a year or part of a source name. */
function matchNumber(text: string, context: SearchContext): WorkoutPredicate | null {
  const amount = Number(text);
  if (/^20[1-9]\d?$/.test(text)) return ({ date }) => date.startsWith(text);
  return matchAny([
    ({ dayOfMonth, year }) => dayOfMonth === amount || year === amount,
    matchQuantityText(text, context),
    matchQuantityText(`${text}m`, context),
    matchQuantityText(`${text}h`, context),
    matchKeyword(text),
  ]);
}

/** The first rule that accepts a term wins. */
const SEARCH_RULES: readonly SearchRule[] = [
  ...DATE_SPAN_RULES,
  ...NUMERIC_DATE_RULES,
  ...QUANTITY_RULES,
  defineRule(STOP_WORDS_SOURCE, () => () => true),
  ...NAMED_DATE_RULES,
  RECENT_PERIOD_RULE,
  LAST_WEEKDAY_RULE,
  defineRule(String.raw`(\d*[.,]?\d+)[-.,:/]?`, ([text], context) => matchNumber(text, context)),
  defineRule('([a-z]+)[ -]([a-z]+)', (words, context) => matchNamedTerms(words.join(' '), context)),
];

/** Returns the predicate of the term at the start of `text`, and the text after that term. */
function readTerm(text: string, context: SearchContext): [WorkoutPredicate, string] {
  for (const { pattern, createPredicate } of SEARCH_RULES) {
    const [termText, ...groups] = Array.from(pattern.exec(text) ?? [], (group) => group ?? '');
    const predicate = termText ? createPredicate(groups, context) : null;
    if (predicate) return [predicate, text.slice(termText.length)];
  }
  const [word] = text.split(' ', 1);
  const hasKeyword = matchKeyword(word);
  const isNamedTerm = matchNamedTerms(word, context);
  return [
    (workout) => hasKeyword(workout) || Boolean(isNamedTerm?.(workout)),
    text.slice(word.length + 1),
  ];
}

function normalizeSearchText(searchText: string): string {
  return normalizeText(normalizeDigits(searchText))
    .replace(/[–—]/g, '-')
    .replace(/(\d)-(?=[a-z])/g, '$1 ')
    .replace(/[<>≤≥]/g, ' $&')
    .replace(/,(?!\d)|["“”;?!]/g, ' ')
    .replace(/([a-z])\.(?= |$)/g, '$1')
    .replace(/\s+/g, ' ')
    .replace(/\b(today|yesterday)s\b/g, '$1')
    .replace(/\bhalf an hour\b/g, '30 min')
    .replace(/\b(an|one) hour\b/g, '1 h')
    .trim();
}

/** Returns the workouts that match every term of `searchText`. A word matches by its start. */
export function searchWorkouts(
  workouts: readonly IndexedWorkout[],
  searchText: string,
  context: SearchContext,
): readonly IndexedWorkout[] {
  let results = workouts;
  let text = normalizeSearchText(searchText);
  while (text !== '' && results.length > 0) {
    const [predicate, remainingText] = readTerm(text, context);
    const matches = results.filter(predicate);
    const isUnfinished = LEADING_PHRASES.some((phrase) => phrase.startsWith(text));
    if (matches.length === 0 && isUnfinished) break;
    results = matches;
    text = remainingText;
  }
  return results;
}
