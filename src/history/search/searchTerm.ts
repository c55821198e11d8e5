import type { DisplayFormat } from '@/types/settings';
import type { ActivityType } from '@/workout/model/activity';
import type { Bounds } from './matchBounds';
import type { NamedCondition } from './namedConditions';
import type { PartialDate } from './partialDate';
import type { Quantity } from './quantity';

export interface SearchContext {
  format: DisplayFormat;
  nowMs: number;
}

export type Relation = keyof Bounds | 'equal';

/** Has one relation, or `min` and `max` together. */
export type Comparison<Value> = Partial<Record<Relation, Value>>;

export type SearchCondition =
  | NamedCondition
  | { kind: 'activity'; types: readonly ActivityType[] }
  | { kind: 'date'; comparison: Comparison<PartialDate> }
  | { kind: Quantity['field']; comparison: Comparison<Quantity> }
  /** Searches the title, the notes and the name of the source app. */
  | { kind: 'text'; text: string; isPrefix: boolean };

/** One part of the search text. A workout must meet one of its conditions. */
export interface SearchTerm {
  text: string;
  /** Each way to read `text`, the likeliest first. */
  conditions: readonly SearchCondition[];
  /** Replaces `conditions` when no workout meets them. If empty, the term is then ignored. */
  fallback?: readonly SearchCondition[];
}
