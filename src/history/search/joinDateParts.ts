import type { PartialDate } from './partialDate';
import { isRangeConnector, type Operand, type Token } from './token';

function isYear(token: Token | undefined): boolean {
  const { date, endDate } = token?.operand ?? {};
  return Boolean(date?.year && !date.month && !endDate);
}

/** Returns the date that two neighbors make up, such as "8" and "jan", or null. */
function mergeDates(first: Operand = {}, second: Operand = {}): PartialDate | null {
  if (!first.date || !second.date || first.endDate || second.endDate) return null;
  const date = { ...first.date, ...second.date };
  const fieldCount = Object.keys(first.date).length + Object.keys(second.date).length;
  return date.month && Object.keys(date).length === fieldCount ? date : null;
}

/** Makes one token of each date's day, month and year, in whichever order they stand. */
export function joinDateParts(tokens: readonly Token[]): Token[] {
  const isInYearRange = (token: Token, index = tokens.indexOf(token)): boolean =>
    isYear(token) &&
    [-1, 1].some(
      (step) => isRangeConnector(tokens[index + step]) && isYear(tokens[index + 2 * step]),
    );
  // The number in "over 20 march" is not a day.
  const isAmount = (token: Token, index = tokens.indexOf(token)): boolean =>
    Boolean(
      token.operand?.quantities && tokens[index - 1]?.operator?.domain.includes('durationSec'),
    );
  const isJoinable = (token: Token): boolean => !isInYearRange(token) && !isAmount(token);
  const joined: Token[] = [];
  for (const token of tokens) {
    const offset = joined.at(-1)?.connector === 'hyphen' ? -2 : -1;
    const previous = joined.at(offset);
    const date =
      previous &&
      [previous, token].every(isJoinable) &&
      mergeDates(previous.operand, token.operand);
    if (date)
      joined.splice(offset, 2, { text: `${previous.text} ${token.text}`, operand: { date } });
    else joined.push(token);
  }
  return joinSeparateYear(joined);
}

/** In "2025 run nov to feb", gives the year to the nearest date that has none. */
function joinSeparateYear(tokens: Token[]): Token[] {
  const yearIndex = tokens.findIndex(
    (token, index) =>
      isYear(token) &&
      !token.operand?.quantities &&
      !tokens[index - 1]?.operator &&
      ![tokens[index - 1], tokens[index + 1]].some(isRangeConnector),
  );
  const hasMonth = ({ operand }: Token): boolean => operand?.date?.month !== undefined;
  const nearest = tokens.slice(yearIndex).find(hasMonth) ?? tokens.filter(hasMonth).at(-1);
  const date = mergeDates(tokens[yearIndex]?.operand, nearest?.operand);
  if (!date) return tokens;
  return tokens
    .map((token) =>
      token === nearest ? { text: `${token.text} ${date.year}`, operand: { date } } : token,
    )
    .filter((_, index) => index !== yearIndex);
}
