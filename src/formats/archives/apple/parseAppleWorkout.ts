import type { TimeRange } from '@/types/time';
import { sumBy } from '@/utils/collections';
import { mergeRanges } from '@/utils/timeRanges';
import { isKnownTimeZone } from '@/utils/timeZone';
import { pairPauseEvents } from '@/workout/appleEvents/pauseEvents';
import type { TotalsByKind } from '@/workout/model/metric';
import { parseXmlNumber, parseXmlText, parseXmlTime } from '../../xml/xmlValues';
import { cleanListedWorkout, type ListedWorkout } from '../listedWorkout';
import { getAppleActivityName } from './appleActivities';
import {
  getMetadata,
  readMeters,
  readQuantity,
  selectChildren,
  selectStatistics,
  sumStatistics,
  type AppleElement,
} from './appleElement';
import {
  APPLE_EVENT_TYPES,
  readEvents,
  readSegments,
  type AppleEvent,
  type AppleSegment,
} from './appleEvents';
import { decodeUtf8, getAttribute } from './TagScanner';

export interface AppleWorkout {
  row: ListedWorkout;
  pauses: TimeRange[];
  events: AppleEvent[];
  segments: AppleSegment[];
  poolLengthM: number | null;
  /** Relative to the XML's directory. */
  routePaths: string[];
}

/** Before iOS 16, the totals were attributes. Since then, they can be on the activities alone. */
function readTotals(element: AppleElement, activityName: string): TotalsByKind {
  const activities = selectChildren(element, 'WorkoutActivity');
  const readSum = (readAmount: (part: AppleElement) => number): number =>
    readAmount(element) || sumBy(activities, (activity) => readAmount(activity) || 0);
  const readTotal = (typePrefix: string, unit: string): number =>
    readSum((part) => sumStatistics(part, typePrefix, unit));
  return {
    distance: readTotal('Distance', 'm') || readQuantity(element, 'totalDistance', 'm'),
    energy:
      readTotal('ActiveEnergyBurned', 'kcal') || readQuantity(element, 'totalEnergyBurned', 'kcal'),
    elevation: readSum((part) => readMeters(part, 'HKElevationAscended')),
    descent: readSum((part) => readMeters(part, 'HKElevationDescended')),
    restingEnergy: readTotal('BasalEnergyBurned', 'kcal'),
    steps: readTotal('StepCount', 'count'),
    wheelchairPushes: readTotal('PushCount', 'count'),
    swimStrokes: readTotal('SwimmingStrokeCount', 'count'),
    flightsClimbed: readTotal('FlightsClimbed', 'count'),
    ...(activityName === 'other' && {
      footDistance: readTotal('DistanceWalkingRunning', 'm'),
      rideDistance: readTotal('DistanceCycling', 'm'),
      swimDistance: readTotal('DistanceSwimming', 'm'),
    }),
  };
}

/** The offset in each time is the phone's on the day of the export, so it is not the workout's zone. */
export function parseAppleWorkout(element: AppleElement): AppleWorkout {
  const { tag } = element;
  const startMs = parseXmlTime(getAttribute(tag, 'startDate'));
  const endMs = parseXmlTime(getAttribute(tag, 'endDate'));
  const timeZone = getMetadata(element, 'HKTimeZone');
  const [heartRateTag = ''] = selectStatistics(element, 'HeartRate"');
  const activityName = getAppleActivityName(element);
  const row = cleanListedWorkout({
    activityName,
    startMs,
    elapsedMs: endMs - startMs,
    activeMs: readQuantity(element, 'duration', 'ms'),
    timeZone: timeZone && isKnownTimeZone(timeZone) ? timeZone : null,
    title: null,
    notes: null,
    totals: readTotals(element, activityName),
    heartRate: {
      avg: parseXmlNumber(getAttribute(heartRateTag, 'average')),
      max: parseXmlNumber(getAttribute(heartRateTag, 'maximum')),
    },
  });
  const range = { startMs, endMs: startMs + row.elapsedMs };
  const events = row.startMs === null ? [] : readEvents(element, range);
  const pauses = pairPauseEvents(events, APPLE_EVENT_TYPES, range, row.activeMs || row.elapsedMs);
  const poolLengthM = readMeters(element, 'HKLapLength');
  return {
    row,
    events,
    pauses: mergeRanges(pauses),
    segments: row.startMs === null ? [] : readSegments(element, range),
    poolLengthM: poolLengthM > 0 && Number.isFinite(poolLengthM) ? poolLengthM : null,
    routePaths: selectChildren(element, 'WorkoutRoute')
      .flatMap((route) => selectChildren(route, 'FileReference'))
      .map((file) => parseXmlText(decodeUtf8(getAttribute(file.tag, 'path'))) ?? ''),
  };
}
