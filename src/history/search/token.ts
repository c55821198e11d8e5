import type { PartialDate } from './partialDate';
import type { Quantity } from './quantity';
import type { Relation, SearchContext } from './searchTerm';

/** The readings of a typed value: "15" is a day, a distance or a duration. */
export interface Operand {
  date?: PartialDate;
  /** The last day of a period that starts on `date`. */
  endDate?: PartialDate;
  /** The likeliest first. */
  quantities?: readonly Quantity[];
}

export interface Operator {
  relation: Relation;
  /** The readings of an operand that it accepts. */
  domain: readonly (Quantity['field'] | 'date')[];
}

/** A token without any of the optional fields is a word. */
export interface Token {
  text: string;
  operand?: Operand;
  operator?: Operator;
  /** `hyphen` has no space beside it, so it can also join the parts of one date. */
  connector?: 'to' | 'hyphen' | 'or' | 'orMore';
}

export interface TokenRule {
  pattern: RegExp;
  /** `groups` holds "" for a group without a match. Null passes the text on to the next rule. */
  parse: (groups: string[], context: SearchContext) => Omit<Token, 'text'> | null;
}

/** Asserts that a word or a number ends here. */
export const END_SOURCE = String.raw`(?![a-z\d]|[.,]\d)`;

/** `source` must match whole words or numbers. */
export function defineOperandRule(
  source: string,
  parseOperand: (groups: string[], context: SearchContext) => Operand | null,
): TokenRule {
  return {
    pattern: new RegExp(`^(?:${source})${END_SOURCE}`),
    parse: (groups, context) => {
      const operand = parseOperand(groups, context);
      return operand && { operand };
    },
  };
}

export function isRangeConnector(token: Token | undefined): boolean {
  const isUntil = token?.operator?.relation === 'max' && token.operator.domain.includes('date');
  return isUntil || token?.connector === 'to' || token?.connector === 'hyphen';
}
