import { normalizeDigits } from '@/utils/inputParsing';
import { DATE_RULES, MONTH_SOURCE } from './dateTokens';
import { normalizeText, toKeywordText } from './keywords';
import { createDuration, parseAmount, parseClock, parseNumber, UNIT_SOURCE } from './quantity';
import type { Relation, SearchContext } from './searchTerm';
import {
  defineOperandRule,
  END_SOURCE,
  type Operand,
  type Operator,
  type Token,
  type TokenRule,
} from './token';

const MAX_TEXT_LENGTH = 200;
const POOL_LAP_M = 50;
const AMOUNTS = ['distanceM', 'durationSec'] as const;
const TIMES = ['date', 'minuteOfDay'] as const;

const OPERATORS: readonly [phrases: string, Relation, Operator['domain']][] = [
  ['>=|≥|at least', 'min', AMOUNTS],
  ['<=|≤|at most|up to', 'max', AMOUNTS],
  ['>|over|above|more than|greater than|longer than|further than|farther than', 'above', AMOUNTS],
  ['<|under|below|less than|shorter than', 'below', AMOUNTS],
  ['sub', 'below', ['durationSec']],
  ['since', 'min', TIMES],
  ['until|till|through', 'max', TIMES],
  ['after', 'above', TIMES],
  ['before', 'below', TIMES],
];

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const STOP_WORDS =
  'a an about all and around at between by for from in my of on the with workout workouts'.split(
    ' ',
  );

/** While one of these is being typed, it does not empty the results. */
export const GRAMMAR_WORDS = [
  ...OPERATORS.flatMap(([phrases]) => [...phrases.split('|'), ...phrases.split(/[| ]/)]),
  ...NUMBER_WORDS,
  ...STOP_WORDS,
  ...['this', 'last', 'past', 'today', 'tonight', 'yesterday', 'now'],
];

const NUMBER_GROUP = String.raw`(\d+(?:[.,]\d*)?|[.,]\d+)`;
const UNIT_GROUP = `[ -]?(${UNIT_SOURCE})`;
/** What follows the first number of "30 km", "30 march", "30/3" and "30-40 km". */
const CONTINUATION_SOURCE = String.raw` (?:${UNIT_SOURCE}|${MONTH_SOURCE})\b|[/:]|(?:-| to )[\d.,]+(?![\d.,]| ?h)`;
/** Matches a number word only where it counts something: not in "three peaks". */
const NUMBER_WORD_PATTERN = new RegExp(
  String.raw`\b(${NUMBER_WORDS.join('|')})(?= (?:${UNIT_SOURCE}|(?:day|week|month|year)s?)\b)`,
  'g',
);
/** Matches "5 mi-10", whose upper end has no unit and begins no date or clock time. */
const OPEN_RANGE_PATTERN = new RegExp(
  `${NUMBER_GROUP}(?! ?[ap]m)${UNIT_GROUP}(?:-| to )${NUMBER_GROUP}(?= |$)(?!${CONTINUATION_SOURCE})`,
  'g',
);
/** Matches the first part of "8jan" and "jan8". */
const UNSPACED_DATE_PATTERN = new RegExp(
  String.raw`\d(?=(?:${MONTH_SOURCE})(?![a-z]))|(?:${MONTH_SOURCE})(?=\d)`,
  'g',
);

function parseBareNumber([text]: string[], { format }: SearchContext): Operand {
  const amount = Number(text);
  const quantities = parseNumber(text, format);
  if (/^(19|20)\d\d$/.test(text)) {
    const isSwimDistance = amount % POOL_LAP_M === 0;
    return { date: { year: amount }, quantities: isSwimDistance ? quantities : undefined };
  }
  // A year that is still being typed.
  if (/^20[1-9]$/.test(text))
    return { date: { year: amount * 10 }, endDate: { year: amount * 10 + 9 }, quantities };
  const isDay = /^\d\d?\.?$/.test(text) && amount >= 1 && amount <= 31;
  return isDay ? { date: { day: amount }, quantities } : { quantities };
}

/** The first rule that accepts the start of the text wins. */
const TOKEN_RULES: readonly TokenRule[] = [
  ...DATE_RULES,
  defineOperandRule(
    String.raw`(\d+(?::[0-5]\d){1,2})(?: ?([ap]m))?`,
    ([clock, period], { format }) => ({
      quantities: parseClock(clock, period, format),
    }),
  ),
  // In "1h 30", the second number is minutes unless it begins a value of its own.
  defineOperandRule(
    String.raw`(\d+) ?h(?:ours?|rs?)?(?:(?: and)? ?([0-5]?\d)(?: ?m(?:in[a-z]*)?|(?!${CONTINUATION_SOURCE}))|([0-5]\d))`,
    ([hours, minutes, unspacedMinutes]) => ({
      quantities: [createDuration(Number(hours), Number(minutes || unspacedMinutes))],
    }),
  ),
  defineOperandRule(NUMBER_GROUP + UNIT_GROUP, ([amount, unit]) => ({
    quantities: parseAmount(amount, unit),
  })),
  // The lower end of "5-10 km" takes the unit of the upper end.
  defineOperandRule(
    `${NUMBER_GROUP}(?=(?: ?- ?| to )${NUMBER_GROUP}${UNIT_GROUP}${END_SOURCE})`,
    ([amount, upperAmount, unit]) => ({ quantities: parseAmount(amount, unit, upperAmount) }),
  ),
  defineOperandRule(`${NUMBER_GROUP}(?::\\d)?`, parseBareNumber),
  ...OPERATORS.map(([phrases, relation, domain]) => ({
    pattern: new RegExp(`^(?:${phrases})(?![a-z])-?`),
    parse: () => ({ operator: { relation, domain } }),
  })),
  { pattern: /^(?:\+|or (?:more|longer)\b)/, parse: () => ({ connector: 'orMore' }) },
  { pattern: /^or(?![^ ])/, parse: () => ({ connector: 'or' }) },
  { pattern: /^to(?![^ ])/, parse: () => ({ connector: 'to' }) },
  { pattern: /^-/, parse: () => ({ connector: 'hyphen' }) },
];

function addUpperUnit(rangeText: string, lower: string, unit: string, upper: string): string {
  return parseFloat(upper) > parseFloat(lower) ? `${rangeText} ${unit}` : rangeText;
}

/** Rewrites the variants of a phrase to the one that the rules read. */
function normalizeSearchText(searchText: string): string {
  return normalizeText(normalizeDigits(searchText.slice(0, MAX_TEXT_LENGTH)))
    .replace(/[–—]/g, '-')
    .replace(/[<>≤≥]=?/g, ' $& ')
    .replace(/,(?!\d)|["“”;?!()]/g, ' ')
    .replace(/([a-z])\.(?= |$)/g, '$1')
    .replace(/\s-\s?|-\s/g, ' to ')
    .replace(/\s+/g, ' ')
    .replace(/\bbetween (.+?) and /g, '$1 to ')
    .replace(/\b(to|until) now\b/g, '$1 today')
    .replace(/\btonight\b/g, 'this evening')
    .replace(/\bhalf an hour\b/g, '30 min')
    .replace(/\ban? (?=(?:hour|mile|day|week|month|year)\b)/g, '1 ')
    .replace(NUMBER_WORD_PATTERN, (word) => String(NUMBER_WORDS.indexOf(word) + 1))
    .replace(UNSPACED_DATE_PATTERN, '$& ')
    .replace(OPEN_RANGE_PATTERN, addUpperUnit)
    .trim();
}

function readToken(text: string, context: SearchContext): Token {
  for (const { pattern, parse } of TOKEN_RULES) {
    const [tokenText, ...groups] = Array.from(pattern.exec(text) ?? [], (group) => group ?? '');
    const token = tokenText ? parse(groups, context) : null;
    if (token) return { ...token, text: tokenText };
  }
  return { text: text.split(/[ -]/, 1)[0] };
}

/** Divides `searchText` into values, operators and words. Stop words and punctuation are left out. */
export function tokenizeSearch(searchText: string, context: SearchContext): Token[] {
  const tokens: Token[] = [];
  let text = normalizeSearchText(searchText);
  while (text !== '') {
    const token = readToken(text, context);
    const isPunctuation = !token.operator && !token.connector && toKeywordText(token.text) === '';
    if (!isPunctuation && !STOP_WORDS.includes(token.text)) tokens.push(token);
    text = text.slice(token.text.length).trimStart();
  }
  return tokens;
}
