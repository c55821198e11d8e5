export type DecimalMark = '.' | ',';

const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^[+-]?(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d*)?(e[+-]?\d+)?$/i,
  ',': /^[+-]?(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?(e[+-]?\d+)?$/i,
};
const MAX_TEXT_LENGTH = 40;

/** Returns NaN unless `text` is a number with this `mark`, with or without grouping. Empty is 0. */
function parseNumber(text: string, mark: DecimalMark): number {
  const digits = text.slice(0, MAX_TEXT_LENGTH).replace(/[\s'’]/g, '');
  if (!NUMBER_PATTERNS[mark].test(digits)) return NaN;
  return Number(digits.replaceAll(mark === '.' ? ',' : '.', '').replace(',', '.'));
}

/** Returns the only mark with which `text` is a number, if there is just one. */
export function findDecimalMark(text: string): DecimalMark | undefined {
  const marks = (['.', ','] as const).filter((mark) => !Number.isNaN(parseNumber(text, mark)));
  return marks.length === 1 ? marks[0] : undefined;
}

/** A text such as 1.250 follows `tableMark`, and is NaN without one. */
export function parseTableNumber(text: string, tableMark: DecimalMark | undefined): number {
  if (!text.includes('.') && !text.includes(',')) return parseNumber(text, '.');
  const mark = findDecimalMark(text) ?? tableMark;
  return mark ? parseNumber(text, mark) : NaN;
}

/** For a number with at most two decimals, in which a mark before three digits can only group. */
export function parseShortNumber(text: string): number {
  return parseTableNumber(text, text.includes('.') ? ',' : '.');
}
