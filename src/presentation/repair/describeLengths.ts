import { millisecondsInSecond } from 'date-fns/constants';
import type { DisplayFormat, UnitSystem } from '@/types/settings';
import { forEachInBatches } from '@/utils/batches';
import { parseDecimal } from '@/utils/inputParsing';
import { formatDecimal } from '@/utils/numberFormat';
import type { Task } from '@/utils/task';
import type { LengthSuggestion } from '@/workout/detectors/findMiscountedLengths';
import type { SwimStroke } from '@/workout/model/laps';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { listLengthsBySet } from '@/workout/pool/poolLengths';
import { POOL_LENGTH_RANGE_M } from '@/workout/pool/poolUnits';
import type { SwimSummary } from '../detail/swimSets';
import { checkInputRange, type ParsedText } from '../format/inputErrors';
import { getSwimUnit } from '../format/poolFormat';
import type { StatChange } from '../format/statChange';
import { compareStatRows, type StatRow } from './repairStats';

/** One length as the Lengths tool draws it. */
export interface LengthBar {
  activeSec: number;
  stroke: SwimStroke | null;
  /** The index of the first length of its set, and the number of lengths in that set. */
  set: { index: number; lengthCount: number };
}

export function* listLengthBars(content: WorkoutContent): Task<LengthBar[]> {
  const bars: LengthBar[] = [];
  for (const lengths of yield* listLengthsBySet(content)) {
    const set = { index: bars.length, lengthCount: lengths.length };
    yield* forEachInBatches(lengths, ({ startMs, endMs, stroke }) => {
      const activeMs = getActiveMs({ startMs, endMs, pauses: content.pauses });
      bars.push({ activeSec: activeMs / millisecondsInSecond, stroke, set });
    });
  }
  return bars;
}

export function isLastOfSet({ set }: LengthBar, index: number): boolean {
  return index === set.index + set.lengthCount - 1;
}

export function describeLengthSuggestion(suggestion: LengthSuggestion): {
  message: string;
  action: { label: string; accessibilityLabel: string };
} {
  const number = suggestion.index + 1;
  if (suggestion.action === 'merge') {
    return {
      message: `Lengths ${number} and ${number + 1} together took the time of one.`,
      action: { label: 'Merge', accessibilityLabel: `Merge lengths ${number} and ${number + 1}` },
    };
  }
  const multiple = suggestion.partCount === 2 ? 'twice' : `${suggestion.partCount} times`;
  return {
    message: `Length ${number} took ${multiple} your usual time.`,
    action: { label: 'Split', accessibilityLabel: `Split length ${number}` },
  };
}

export function parsePoolLength(
  text: string,
  units: UnitSystem,
  format: DisplayFormat,
): ParsedText {
  const { label, factor } = getSwimUnit(units);
  const [min, max] = [
    Math.ceil(POOL_LENGTH_RANGE_M.min / factor),
    Math.floor(POOL_LENGTH_RANGE_M.max / factor),
  ];
  const { value, error } = checkInputRange(
    parseDecimal(text, format),
    { min, max },
    `Enter ${min} to ${max} ${label}.`,
    format,
  );
  return { value: value && value * factor, error };
}

function listSwimRows(swim: SwimSummary, format: DisplayFormat): StatRow[] {
  const lengthCount = { value: formatDecimal(swim.lengthCount, 0, format), unit: '' };
  return [
    { label: 'Lengths', measurement: swim.lengthCount > 0 ? lengthCount : null },
    { label: 'Distance', measurement: swim.distance },
    { label: 'Pace', measurement: swim.pace },
    { label: 'Without rests', measurement: swim.paceWithoutRests },
  ];
}

export function listSwimChanges(
  before: SwimSummary,
  after: SwimSummary,
  format: DisplayFormat,
): StatChange[] {
  return compareStatRows(listSwimRows(before, format), listSwimRows(after, format));
}
