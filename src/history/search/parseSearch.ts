import { findActivities } from './findActivities';
import { findNamedConditions } from './namedConditions';
import { joinDateParts } from './joinDateParts';
import { readValue } from './readValue';
import { MONTH_NAMES } from './partialDate';
import type { SearchCondition, SearchContext, SearchTerm } from './searchTerm';
import type { Token } from './token';
import { GRAMMAR_WORDS, tokenizeSearch } from './tokenizeSearch';

const MAX_PHRASE_WORD_COUNT = 4;

interface ParsedTerm extends SearchTerm {
  tokenCount: number;
}

function joinTexts(tokens: readonly Token[], tokenCount: number): string {
  return tokens
    .slice(0, tokenCount)
    .map(({ text }) => text)
    .join(' ')
    .replaceAll(' - ', ' ');
}

function listActivityReadings(text: string, needsName: boolean): SearchCondition[] {
  const types = findActivities(text, { needsName });
  return types.length > 0 ? [{ kind: 'activity', types }] : [];
}

function listWordReadings(text: string): SearchCondition[] {
  const months = MONTH_NAMES.flatMap((name, index): SearchCondition[] =>
    name.startsWith(text) ? [{ kind: 'date', comparison: { equal: { month: index + 1 } } }] : [],
  );
  return [...listActivityReadings(text, true), ...findNamedConditions(text), ...months];
}

/** Reads the longest phrase that has a meaning, such as "mountain bike", or else one word. */
function readWords(tokens: readonly Token[]): ParsedTerm {
  const isPhrase = (count: number): boolean =>
    /^[a-z]+$/.test(tokens[count - 1].text) &&
    listWordReadings(joinTexts(tokens, count)).length > 0;
  let tokenCount = Math.min(MAX_PHRASE_WORD_COUNT, tokens.length);
  while (tokenCount > 1 && !isPhrase(tokenCount)) tokenCount -= 1;

  const text = joinTexts(tokens, tokenCount);
  const conditions = [...listWordReadings(text), { kind: 'text', text, isPrefix: true } as const];
  const isUnfinished = tokens.every((token) =>
    GRAMMAR_WORDS.some((word) => word.startsWith(token.text)),
  );
  if (isUnfinished) return { text, conditions, tokenCount, fallback: [] };
  // Where no name or note has "trail", it means the activities that it can qualify.
  const qualified = conditions.length === 1 ? listActivityReadings(text, false) : [];
  return { text, conditions, tokenCount, fallback: qualified.length > 0 ? qualified : undefined };
}

function readTerm(tokens: readonly Token[], nowMs: number): ParsedTerm | null {
  const value = readValue(tokens, nowMs);
  if (!value) return tokens[0].connector || hasSymbol(tokens[0].text) ? null : readWords(tokens);
  const text = joinTexts(tokens, value.tokenCount);
  // A workout named "City 10k" is found whatever its distance.
  const asText: SearchCondition[] = hasSymbol(text)
    ? []
    : [{ kind: 'text', text, isPrefix: false }];
  return { ...value, text, conditions: [...value.conditions, ...asText] };
}

function hasSymbol(text: string): boolean {
  return /^[<>≤≥]|\+$/.test(text);
}

/** Returns the terms of `searchText`, each with every way to read it. */
export function parseSearch(searchText: string, context: SearchContext): SearchTerm[] {
  const tokens = joinDateParts(tokenizeSearch(searchText, context));
  const terms: SearchTerm[] = [];
  for (let index = 0; index < tokens.length;) {
    const term = readTerm(tokens.slice(index), context.nowMs);
    const alternative = term && tokens[index - 1]?.connector === 'or' && terms.pop();
    if (alternative) {
      const conditions = [...alternative.conditions, ...term.conditions];
      terms.push({ text: `${alternative.text} or ${term.text}`, conditions });
    } else if (term) {
      terms.push(term);
    }
    index += term?.tokenCount ?? 1;
  }
  return terms;
}
