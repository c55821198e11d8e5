import type { TimeRange } from '@/types/time';
import {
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
import { formatRange, parseRange, parseZoneOffset } from './parseCommonFields';
import { formatQuantity, LENGTH, parseQuantity } from './quantities';

const MAX_EXERCISE_TYPE = 83;
/** The wrapper exports these, but Health Connect reads them back as 0. */
const OBSOLETE_EXERCISE_TYPES = [
  1, 3, 6, 7, 12, 15, 17, 18, 19, 20, 21, 22, 23, 24, 30, 40, 41, 42, 43, 49, 67, 77,
];

function parseExerciseType(map: ReadableMap): number {
  const type = getDouble(map, 'exerciseType', 0);
  return type > MAX_EXERCISE_TYPE || OBSOLETE_EXERCISE_TYPES.includes(type) ? 0 : type;
}

const SWIM_STROKE_SEGMENTS = [55, 56, 57, 58, 59, 61];
/** Bench press, deadlift and squat stand for all strength exercises. */
const STRENGTH_SEGMENTS = [5, 11, 51];
const SEGMENT_TYPES_BY_EXERCISE_TYPE: Partial<Record<number, number[]>> = {
  13: STRENGTH_SEGMENTS,
  56: [46, 64],
  70: STRENGTH_SEGMENTS,
  73: [60, ...SWIM_STROKE_SEGMENTS],
  74: [62, ...SWIM_STROKE_SEGMENTS],
};

function parseSegmentType(segment: ReadableMap, exerciseType: number): number {
  const type = getDouble(segment, 'segmentType', 0);
  const allowedTypes = [0, 38, 39, 44, 54, ...(SEGMENT_TYPES_BY_EXERCISE_TYPE[exerciseType] ?? [])];
  const isCompatible = [0, 10, 36].includes(exerciseType) || allowedTypes.includes(type);
  requireArgument(isCompatible, 'segmentType and sessionType is not compatible.');
  return type;
}

function parseOptionalLength(map: ReadableMap, key: string, min: number): ReadableMap | null {
  const length = getMap(map, key);
  if (!length) return null;
  return formatQuantity(LENGTH, requireInRange(parseQuantity(LENGTH, length), min, 1e6, key));
}

/** Laps and segments must lie inside the session, and must not overlap others of their kind. */
function parseIntervals(
  map: ReadableMap,
  key: 'laps' | 'segments',
  session: TimeRange,
  parseFields: (interval: ReadableMap) => ReadableMap,
): ReadableMap[] {
  const intervals = getMapList(map, key);
  const ranges = intervals.map(parseRange).sort((first, second) => first.startMs - second.startMs);
  ranges.forEach(({ startMs, endMs }, index) => {
    const isInside = startMs >= session.startMs && endMs <= session.endMs;
    requireArgument(isInside, `${key} can not be out of parent time range.`);
    requireArgument(index === 0 || startMs >= ranges[index - 1].endMs, `${key} can not overlap.`);
  });
  return intervals.map((interval) => ({
    ...formatRange(parseRange(interval)),
    ...parseFields(interval),
  }));
}

export function parseRoute(map: ReadableMap, session: TimeRange): ReadableMap[] {
  const usedTimesMs = new Set<number>();
  return getMapList(getMap(map, 'exerciseRoute'), 'route').map((location) => {
    const timeMs = getInstant(location, 'time');
    const isInside = timeMs >= session.startMs && timeMs < session.endMs;
    requireArgument(isInside, 'route can not be out of parent time range.');
    requireArgument(!usedTimesMs.has(timeMs), 'route times must be distinct.');
    usedTimesMs.add(timeMs);
    return {
      time: formatInstant(timeMs),
      latitude: requireInRange(getDouble(location, 'latitude'), -90, 90, 'latitude'),
      longitude: requireInRange(getDouble(location, 'longitude'), -180, 180, 'longitude'),
      horizontalAccuracy: parseOptionalLength(location, 'horizontalAccuracy', 0),
      verticalAccuracy: parseOptionalLength(location, 'verticalAccuracy', 0),
      altitude: parseOptionalLength(location, 'altitude', -1e6),
    };
  });
}

export function parseSessionFields(map: ReadableMap, session: TimeRange): ReadableMap {
  return {
    startZoneOffset: parseZoneOffset(getMap(map, 'startZoneOffset')),
    endZoneOffset: parseZoneOffset(getMap(map, 'endZoneOffset')),
    exerciseType: parseExerciseType(map),
    title: getString(map, 'title'),
    notes: getString(map, 'notes'),
    laps: parseIntervals(map, 'laps', session, (lap) => ({
      length: parseOptionalLength(lap, 'length', 0),
    })),
    segments: parseIntervals(map, 'segments', session, (segment) => ({
      segmentType: parseSegmentType(segment, parseExerciseType(map)),
      repetitions: getDouble(segment, 'repetitions', 0),
    })),
  };
}
