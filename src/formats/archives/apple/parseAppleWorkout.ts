import type { TimeRange } from '@/types/time';
import { clipRanges, compareRanges, hasDuration, mergeRanges } from '@/utils/timeRanges';
import { isKnownTimeZone } from '@/utils/timeZone';
import { separateLaps } from '@/workout/model/laps';
import type { TotalsByKind } from '@/workout/model/metric';
import { pairPauseEvents } from '@/workout/model/pauseEvents';
import { parseXmlNumber, parseXmlText, parseXmlTime } from '../../xml/xmlValues';
import { cleanListedWorkout, type ListedWorkout } from '../listedWorkout';
import { getAppleActivityName } from './appleActivities';
import { convertQuantity } from './appleUnits';
import { decodeUtf8, getAttribute } from './TagScanner';

const PAUSE_EVENT_TYPES = {
  pause: 'Pause',
  resume: 'Resume',
  motionPaused: 'MotionPaused',
  motionResumed: 'MotionResumed',
};

/** A `Workout` element: its start tag, and those of the elements in it. */
export interface WorkoutElement {
  tag: string;
  childTags: string[];
  /** The tags inside `WorkoutActivity` elements, which describe an interval or a leg. */
  activityTags: string[];
}

export interface AppleWorkout {
  row: ListedWorkout;
  pauses: TimeRange[];
  laps: TimeRange[];
  poolLengthM: number | null;
  /** Relative to the XML's directory. */
  routePaths: string[];
}

/** Reads an attribute such as `duration`, whose unit is in `durationUnit`. */
function readQuantity(tag: string, name: string, targetUnit: string): number {
  return convertQuantity(getAttribute(tag, name), getAttribute(tag, `${name}Unit`), targetUnit);
}

/** Reads a metadata value such as "8520 cm". */
function parseMeters(text = ''): number {
  const [valueText, unit] = text.split(' ');
  return convertQuantity(valueText, unit, 'm');
}

function selectTags(tags: readonly string[], name: string): string[] {
  return tags.filter((tag) => tag.startsWith(name, 1));
}

function selectStatistics(tags: readonly string[], typePrefix: string): string[] {
  const attribute = ` type="HKQuantityTypeIdentifier${typePrefix}`;
  return selectTags(tags, 'WorkoutStatistics').filter((tag) => tag.includes(attribute));
}

/** Before iOS 16, the totals were attributes. */
function readTotals(
  { tag, childTags, activityTags }: WorkoutElement,
  activityName: string,
): TotalsByKind {
  const readTotal = (typePrefix: string, unit: string): number => {
    const sumStatistics = (tags: readonly string[]): number =>
      selectStatistics(tags, typePrefix)
        .map((child) =>
          convertQuantity(getAttribute(child, 'sum'), getAttribute(child, 'unit'), unit),
        )
        .reduce((sum, value) => sum + (value || 0), 0);
    return sumStatistics([...new Set(childTags)]) || sumStatistics(activityTags);
  };
  return {
    distance: readTotal('Distance', 'm') || readQuantity(tag, 'totalDistance', 'm'),
    energy:
      readTotal('ActiveEnergyBurned', 'kcal') || readQuantity(tag, 'totalEnergyBurned', 'kcal'),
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

function readIntervals(
  childTags: readonly string[],
  range: TimeRange,
  durationMs: number,
): Pick<AppleWorkout, 'pauses' | 'laps'> {
  const events = selectTags(childTags, 'WorkoutEvent')
    .map((tag) => {
      const startMs = parseXmlTime(getAttribute(tag, 'date'));
      const endMs = startMs + Math.round(readQuantity(tag, 'duration', 'ms') || 0);
      return { type: getAttribute(tag, 'type').replace('HKWorkoutEventType', ''), startMs, endMs };
    })
    .filter(({ endMs }) => Number.isFinite(endMs))
    .sort(compareRanges);

  const pauses = pairPauseEvents(events, PAUSE_EVENT_TYPES, range, durationMs);
  const laps = events.filter((event) => event.type === 'Lap' && hasDuration(event));
  return {
    pauses: clipRanges(mergeRanges(pauses), range),
    laps: clipRanges(separateLaps(laps), range),
  };
}

/** The offset in each time is the phone's on the day of the export, so it is not the workout's zone. */
export function parseAppleWorkout(element: WorkoutElement): AppleWorkout {
  const { tag, childTags } = element;
  const metadata = new Map(
    selectTags(childTags, 'MetadataEntry').map((child) => [
      getAttribute(child, 'key'),
      getAttribute(child, 'value'),
    ]),
  );
  const startMs = parseXmlTime(getAttribute(tag, 'startDate'));
  const endMs = parseXmlTime(getAttribute(tag, 'endDate'));
  const timeZone = metadata.get('HKTimeZone');
  const [heartRateTag = ''] = selectStatistics(childTags, 'HeartRate"');
  const activityName = getAppleActivityName(getAttribute(tag, 'workoutActivityType'), metadata);
  const row = cleanListedWorkout({
    activityName,
    startMs,
    elapsedMs: endMs - startMs,
    activeMs: readQuantity(tag, 'duration', 'ms'),
    timeZone: timeZone && isKnownTimeZone(timeZone) ? timeZone : null,
    title: null,
    notes: null,
    totals: {
      ...readTotals(element, activityName),
      elevation: parseMeters(metadata.get('HKElevationAscended')),
    },
    heartRate: {
      avg: parseXmlNumber(getAttribute(heartRateTag, 'average')),
      max: parseXmlNumber(getAttribute(heartRateTag, 'maximum')),
    },
  });
  const range = { startMs, endMs: startMs + row.elapsedMs };
  const poolLengthM = parseMeters(metadata.get('HKLapLength'));
  return {
    row,
    ...readIntervals(row.startMs === null ? [] : childTags, range, row.activeMs || row.elapsedMs),
    poolLengthM: poolLengthM > 0 && Number.isFinite(poolLengthM) ? poolLengthM : null,
    routePaths: selectTags(childTags, 'FileReference').map(
      (child) => parseXmlText(decodeUtf8(getAttribute(child, 'path'))) ?? '',
    ),
  };
}
