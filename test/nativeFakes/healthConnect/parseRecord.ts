import type { TimeRange } from '@/types/time';
import {
  createNativeError,
  formatInstant,
  getDouble,
  getInstant,
  getMap,
  getMapList,
  getString,
  requireArgument,
  requireInRange,
  type ReadableMap,
} from './bridge';
import {
  formatRange,
  parseMetadata,
  parseRange,
  parseZoneOffset,
  type ParsedMetadata,
} from './parseCommonFields';
import { parseRoute, parseSessionFields } from './parseSessionFields';
import {
  ENERGY,
  formatQuantity,
  LENGTH,
  parseQuantity,
  POWER,
  VELOCITY,
  type Quantity,
} from './quantities';

export interface ParsedRecord extends TimeRange {
  recordType: string;
  metadata: ParsedMetadata;
  /** What a read returns, except `metadata` and `exerciseRoute`. */
  fields: ReadableMap;
  route: ReadableMap[];
}

interface ValueRule {
  key: string;
  min: number;
  max: number;
  quantity?: Quantity;
  isSeries?: boolean;
  /** The Kotlin truncates the value with `toLong`. */
  isLong?: boolean;
}

const VALUE_RULES: Record<string, ValueRule> = {
  HeartRate: { key: 'beatsPerMinute', min: 1, max: 300, isSeries: true, isLong: true },
  StepsCadence: { key: 'rate', min: 0, max: 1e4, isSeries: true },
  CyclingPedalingCadence: { key: 'revolutionsPerMinute', min: 0, max: 1e4, isSeries: true },
  Power: { key: 'power', min: 0, max: 1e5, quantity: POWER, isSeries: true },
  Speed: { key: 'speed', min: 0, max: 1e6, quantity: VELOCITY, isSeries: true },
  Distance: { key: 'distance', min: 0, max: 1e6, quantity: LENGTH },
  ElevationGained: { key: 'elevation', min: -1e6, max: 1e6, quantity: LENGTH },
  ActiveCaloriesBurned: { key: 'energy', min: 0, max: 1e6, quantity: ENERGY },
  TotalCaloriesBurned: { key: 'energy', min: 0, max: 1e6, quantity: ENERGY },
  Steps: { key: 'count', min: 1, max: 1e6, isLong: true },
  WheelchairPushes: { key: 'count', min: 1, max: 1e6, isLong: true },
  FloorsClimbed: { key: 'floors', min: 0, max: 1e6 },
};

export const RECORD_TYPE_NAMES = ['ExerciseSession', ...Object.keys(VALUE_RULES)];

function parseValue({ key, min, max, quantity, isLong }: ValueRule, map: ReadableMap): ReadableMap {
  const given = quantity ? parseQuantity(quantity, getMap(map, key)) : getDouble(map, key);
  const value = requireInRange(isLong ? Math.trunc(given) : given, min, max, key);
  return { [key]: quantity ? formatQuantity(quantity, value) : value };
}

function parseSampleFields(recordType: string, map: ReadableMap, range: TimeRange): ReadableMap {
  const rule = VALUE_RULES[recordType];
  if (!rule) throw createNativeError('INVALID_RECORD_TYPE', 'Record type is not valid');
  const offsets = {
    startZoneOffset: parseZoneOffset(getMap(map, 'startZoneOffset')),
    endZoneOffset: parseZoneOffset(getMap(map, 'endZoneOffset')),
  };
  if (!rule.isSeries) return { ...offsets, ...parseValue(rule, map) };

  const samples = getMapList(map, 'samples').map((sample) => {
    const timeMs = getInstant(sample, 'time');
    requireInRange(timeMs, range.startMs, range.endMs - 1, 'Sample time');
    return { time: formatInstant(timeMs), ...parseValue(rule, sample) };
  });
  requireArgument(samples.length > 0, 'samples must not be empty.');
  return { ...offsets, samples };
}

/** Applies the wrapper's parsing, and then the validation of Health Connect's record classes. */
export function parseRecord(map: ReadableMap): ParsedRecord {
  const recordType = getString(map, 'recordType') ?? '';
  const isSession = recordType === 'ExerciseSession';
  const range = parseRange(map);
  requireArgument(range.startMs <= Date.now(), 'Record start time must not be in the future.');
  const fields = isSession
    ? parseSessionFields(map, range)
    : parseSampleFields(recordType, map, range);
  return {
    ...range,
    recordType,
    metadata: parseMetadata(getMap(map, 'metadata')),
    fields: { ...formatRange(range), ...fields },
    route: isSession ? parseRoute(map, range) : [],
  };
}
