import { completeDateRange, findLatestDate, toPartialDate } from './partialDate';
import { QUANTITY_FIELDS } from './quantity';
import type { SearchCondition } from './searchTerm';
import { isRangeConnector, type Operand, type Operator, type Token } from './token';

function listReadings({ date, endDate, quantities = [] }: Operand): SearchCondition[] {
  const readings = quantities.map((equal): SearchCondition => ({
    kind: equal.field,
    comparison: { equal },
  }));
  if (date)
    readings.push({
      kind: 'date',
      comparison: endDate ? { min: date, max: endDate } : { equal: date },
    });
  return readings;
}

function parseBound(
  { relation, domain }: Operator,
  operand: Operand,
  nowMs: number,
): SearchCondition[] {
  const { date, endDate = date, quantities = [] } = operand;
  const bound = relation === 'max' || relation === 'above' ? endDate : date;
  if (bound && (domain.includes('date') || quantities.length === 0)) {
    const today = toPartialDate(new Date(nowMs));
    return [{ kind: 'date', comparison: { [relation]: findLatestDate(bound, today) } }];
  }
  const quantity = quantities.find(({ field }) => domain.includes(field)) ?? quantities[0];
  return [{ kind: quantity.field, comparison: { [relation]: quantity } }];
}

/** Returns a range for each kind of reading that both ends have. */
function parseRange(from: Operand, to: Operand): SearchCondition[] {
  if (from.date && to.date && !(from.quantities && to.quantities)) {
    return [{ kind: 'date', comparison: completeDateRange(from.date, to.endDate ?? to.date) }];
  }
  return QUANTITY_FIELDS.flatMap((kind) => {
    const [min, max] = [from, to].map((end) => end.quantities?.find(({ field }) => field === kind));
    const isRange = min && max && (min.value <= max.value || kind === 'minuteOfDay');
    return isRange ? { kind, comparison: { min, max } } : [];
  });
}

/**
 * Reads `operator operand`, `operand to operand`, `operand +` or `operand` at the start of `tokens`.
 * Returns null if they start with none of these.
 */
export function readValue(
  [first, second, third]: readonly (Token | undefined)[],
  nowMs: number,
): { conditions: SearchCondition[]; tokenCount: number } | null {
  if (first?.operator && second?.operand) {
    return { conditions: parseBound(first.operator, second.operand, nowMs), tokenCount: 2 };
  }
  if (!first?.operand) return null;
  const ranges = isRangeConnector(second) ? parseRange(first.operand, third?.operand ?? {}) : [];
  if (ranges.length > 0) return { conditions: ranges, tokenCount: 3 };
  return second?.connector === 'orMore'
    ? {
        conditions: parseBound({ relation: 'min', domain: [] }, first.operand, nowMs),
        tokenCount: 2,
      }
    : { conditions: listReadings(first.operand), tokenCount: 1 };
}
