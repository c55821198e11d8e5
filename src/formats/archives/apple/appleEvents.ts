import { z } from 'zod';
import { parseXmlTime } from '@/formats/xml/xmlValues';
import type { TimeRange } from '@/types/time';
import { sumBy } from '@/utils/collections';
import { clampValue } from '@/utils/math';
import { compareRanges, hasDuration } from '@/utils/timeRanges';
import { parseStrokeStyle } from '@/workout/appleEvents/strokeStyles';
import { LEG_SPORTS, SWIM_STROKES, type LegSport } from '@/workout/model/laps';
import { METRIC_DEFINITIONS } from '@/workout/model/metrics';
import { TIME_RANGE_SCHEMA } from '@/workout/model/schemas';
import {
  getMetadata,
  readMeters,
  readQuantity,
  selectChildren,
  sumStatistics,
  type AppleElement,
} from './appleElement';
import { getAttribute } from './TagScanner';

export const APPLE_EVENT_TYPES = {
  pause: 'Pause',
  resume: 'Resume',
  motionPaused: 'MotionPaused',
  motionResumed: 'MotionResumed',
  lap: 'Lap',
  segment: 'Segment',
  marker: 'Marker',
};

export const APPLE_EVENT_SCHEMA = TIME_RANGE_SCHEMA.extend({
  type: z.string(),
  stroke: z.enum(SWIM_STROKES).nullish(),
  fields: z.object({ HKLapLength: z.number() }).optional(),
});

export const APPLE_SEGMENT_SCHEMA = TIME_RANGE_SCHEMA.extend({
  sport: z.enum(LEG_SPORTS).optional(),
});

export type AppleEvent = z.infer<typeof APPLE_EVENT_SCHEMA>;

export type AppleSegment = z.infer<typeof APPLE_SEGMENT_SCHEMA>;

/** A transition can have a distance too, but less than this fraction of that sport's total. */
const MIN_LEG_FRACTION = 0.2;

const DISTANCE_TYPES: Record<LegSport, string> = {
  swim: 'DistanceSwimming',
  ride: 'DistanceCycling',
  run: 'DistanceWalkingRunning',
};

function readRange(element: AppleElement, startAttribute: string, bounds: TimeRange): TimeRange {
  const startMs = parseXmlTime(getAttribute(element.tag, startAttribute));
  const endMs =
    parseXmlTime(getAttribute(element.tag, 'endDate')) ||
    startMs + Math.round(readQuantity(element, 'duration', 'ms') || 0);
  return {
    startMs: clampValue(startMs, bounds.startMs, bounds.endMs),
    endMs: clampValue(endMs, bounds.startMs, bounds.endMs),
  };
}

function parseEvent(element: AppleElement, bounds: TimeRange): AppleEvent {
  const style = getMetadata(element, 'HKSwimmingStrokeStyle');
  const distanceM = readMeters(element, 'HKLapLength');
  const isValid = distanceM >= 0 && distanceM <= METRIC_DEFINITIONS.distance.max;
  return {
    ...readRange(element, 'date', bounds),
    type: getAttribute(element.tag, 'type').replace('HKWorkoutEventType', ''),
    stroke: style === undefined ? undefined : parseStrokeStyle(Number(style)),
    fields: isValid ? { HKLapLength: distanceM } : undefined,
  };
}

/** Returns each event of `workout` once, sorted and inside `bounds`. */
export function readEvents(workout: AppleElement, bounds: TimeRange): AppleEvent[] {
  const elements = selectChildren(workout, 'WorkoutEvent');
  return [...new Map(elements.map((element) => [element.tag, element])).values()]
    .map((element) => parseEvent(element, bounds))
    .filter(({ startMs, endMs }) => endMs >= startMs)
    .sort(compareRanges);
}

/**
 * Returns the intervals or legs of `workout`. An export does not name the sport of a leg, so the
 * type of its distance stands for that.
 */
export function readSegments(workout: AppleElement, bounds: TimeRange): AppleSegment[] {
  const activities = selectChildren(workout, 'WorkoutActivity');
  if (activities.length <= 1) return [];
  const getDistanceM = (activity: AppleElement, sport: LegSport): number =>
    sumStatistics(activity, DISTANCE_TYPES[sport], 'm');
  const sportTotals = LEG_SPORTS.map((sport) => ({
    sport,
    totalM: sumBy(activities, (activity) => getDistanceM(activity, sport)),
  })).filter(({ totalM }) => totalM > 0);
  const findSport = (activity: AppleElement): LegSport | undefined =>
    sportTotals.find(
      ({ sport, totalM }) => getDistanceM(activity, sport) >= MIN_LEG_FRACTION * totalM,
    )?.sport;
  return activities
    .map((activity) => {
      const sport = sportTotals.length > 1 && findSport(activity);
      return { ...readRange(activity, 'startDate', bounds), ...(sport && { sport }) };
    })
    .filter(hasDuration);
}
