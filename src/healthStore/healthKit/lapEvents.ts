import type { TimeRange } from '@/types/time';
import { mapInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { compareRanges, hasDuration, subtractRanges } from '@/utils/timeRanges';
import {
  createLap,
  isAutoPause,
  isPoolLength,
  markRests,
  selectLengths,
  separateLaps,
  type LapKind,
  type WorkoutLap,
} from '@/workout/model/laps';
import { pairAutoPauseEvents } from '@/workout/model/pauseEvents';
import type { WorkoutAttributes } from '@/workout/model/workout';
import { isSameTotal } from '@/workout/series/isSameTotal';
import { buildLapFields, parseLapFields } from './legs';
import { EVENT_METADATA } from './metadataRules';
import { updateSummaries } from './summaries';
import { buildAutoPauseEvents, EVENT_TYPES, type WorkoutEvent } from './workoutEvents';

// A pool swim is stored as Apple Watch stores it: a lap event for each length and a segment event
// for each set, both with a stroke style. A rest is the time between two sets.
// An event has its lap's distance as `HKLapLength`, unless the pool length gives it.

type LapContext = Omit<WorkoutAttributes, 'laps'>;

const EVENT_TYPES_BY_KIND: Record<LapKind, number | null> = {
  lap: EVENT_TYPES.lap,
  rest: EVENT_TYPES.lap,
  length: EVENT_TYPES.segment,
  segment: EVENT_TYPES.segment,
  marker: EVENT_TYPES.marker,
  // It has one event at each end.
  autoPause: null,
};

const POOL_EVENT_TYPES_BY_KIND: typeof EVENT_TYPES_BY_KIND = {
  ...EVENT_TYPES_BY_KIND,
  lap: EVENT_TYPES.segment,
  rest: null,
  length: EVENT_TYPES.lap,
};

/** A shorter gap between two sets comes from rounded times. */
const MIN_REST_MS = 2000;
/** Covers a pool length that is stored with two decimals, such as 33.33 m. */
const SWIM_DISTANCE_TOLERANCE_M = 1;

/** Returns the pool length if `lengthCount` lengths add up to the workout's distance. */
function getLengthDistance(
  lengthCount: number,
  { poolLengthM, totals }: LapContext,
): number | null {
  if (poolLengthM === null || totals.distance === undefined) return null;
  const errorM = Math.abs(lengthCount * poolLengthM - totals.distance);
  return errorM <= SWIM_DISTANCE_TOLERANCE_M ? poolLengthM : null;
}

function buildEventFields(
  lap: WorkoutLap,
  lengths: readonly WorkoutLap[],
  workout: LapContext,
): WorkoutEvent['fields'] {
  const distanceM = lap.kind === 'rest' ? 0 : lap.distanceM;
  const lengthM = getLengthDistance(lengths.length, workout);
  const fields = buildLapFields(lap);
  if (distanceM === null) return fields;
  const isImplied = lengthM && isSameTotal(distanceM, lengthM * selectLengths(lengths, lap).length);
  return isImplied ? fields : { ...fields, HKLapLength: distanceM };
}

export function buildLapEvents(workout: WorkoutAttributes): WorkoutEvent[] {
  const laps = workout.laps.filter((lap) => lap.kind === 'marker' || hasDuration(lap));
  const isPoolSwim = workout.activityType === 'poolSwimming';
  const lengths = isPoolSwim ? laps.filter(isPoolLength) : [];
  const hasLengths = lengths.length > 0;
  const getStroke = ({ kind, stroke }: WorkoutLap): WorkoutEvent['stroke'] => {
    if (!isPoolSwim) return stroke ?? undefined;
    return hasLengths && (kind === 'length' || kind === 'lap') ? stroke : undefined;
  };
  const events = laps.flatMap((lap) => {
    const { kind, startMs, endMs } = lap;
    const type = (hasLengths ? POOL_EVENT_TYPES_BY_KIND : EVENT_TYPES_BY_KIND)[kind];
    if (type === null) return [];
    const range = { startMs, endMs: kind === 'marker' ? startMs : endMs };
    return {
      ...range,
      type,
      stroke: getStroke(lap),
      fields: buildEventFields(lap, lengths, workout),
    };
  });
  return [...events, ...buildAutoPauseEvents(laps.filter(isAutoPause))];
}

function parseLap(event: WorkoutEvent, kind: LapKind, { totals }: LapContext): WorkoutLap {
  const { startMs, endMs, stroke = null, fields = {} } = event;
  const lap = createLap({ kind, startMs, endMs, stroke });
  const basis = { durationMs: endMs - startMs, totals };
  return { ...lap, ...parseLapFields(updateSummaries(fields, EVENT_METADATA, basis)) };
}

/** `impliedM` is the distance of a lap whose event states none. */
function parseMeasuredLap(
  { fields: { HKLapLength, ...fields } = {}, ...event }: WorkoutEvent,
  kind: LapKind,
  workout: LapContext,
  impliedM: number | null = null,
): WorkoutLap {
  const distanceM = typeof HKLapLength === 'number' ? HKLapLength : impliedM;
  return { ...parseLap({ ...event, fields }, kind, workout), distanceM };
}

/** A lap from before iOS 11 is an instant that marks its end. */
function selectLapEvents(events: readonly WorkoutEvent[], { startMs }: TimeRange): WorkoutEvent[] {
  const lapEvents = events.filter(({ type }) => type === EVENT_TYPES.lap);
  const areEndMarks = !lapEvents.some(hasDuration);
  return separateLaps(areEndMarks ? lapEvents.map((event) => ({ ...event, startMs })) : lapEvents);
}

function* parsePoolLaps(
  lengthEvents: readonly WorkoutEvent[],
  setEvents: readonly WorkoutEvent[],
  workout: LapContext,
): Task<WorkoutLap[]> {
  const lengthM = getLengthDistance(lengthEvents.length, workout);
  const countLengths = (range: TimeRange): number => selectLengths(lengthEvents, range).length;
  const sets = yield* mapInBatches(setEvents, (event) => {
    const impliedM = lengthM && lengthM * countLengths(event);
    const set = parseMeasuredLap(event, 'lap', workout, impliedM);
    // On a set of several lengths, another app can use the key for the length of the pool.
    const hasPoolLength = set.distanceM === workout.poolLengthM && countLengths(event) > 1;
    return hasPoolLength ? { ...set, distanceM: impliedM } : set;
  });
  const rests = subtractRanges(workout, setEvents)
    .filter((gap) => gap.endMs - gap.startMs >= MIN_REST_MS && countLengths(gap) === 0)
    .map((gap) => createLap({ ...gap, kind: 'rest', distanceM: 0 }));
  const lengths = yield* mapInBatches(lengthEvents, (event) =>
    parseMeasuredLap(event, 'length', workout, lengthM),
  );
  return [...sets, ...rests, ...lengths];
}

function hasStrokeStyle({ stroke }: WorkoutEvent): boolean {
  return stroke !== undefined;
}

/** The `events` of each lap kind must be sorted by start. */
export function* parseLaps(
  events: readonly WorkoutEvent[],
  workout: LapContext,
): Task<WorkoutLap[]> {
  const lapEvents = selectLapEvents(events, workout);
  const segmentEvents = events.filter(
    (event) => event.type === EVENT_TYPES.segment && hasDuration(event),
  );
  const markerEvents = events.filter(({ type }) => type === EVENT_TYPES.marker);
  const hasLengths =
    workout.activityType === 'poolSwimming' &&
    lapEvents.length > 0 &&
    (lapEvents.some(hasStrokeStyle) || getLengthDistance(lapEvents.length, workout) !== null);
  const isSet = (event: WorkoutEvent): boolean => hasLengths && hasStrokeStyle(event);
  const parseAs = (kind: LapKind, selected: readonly WorkoutEvent[]): WorkoutLap[] =>
    selected.map((event) => parseLap(event, kind, workout));

  return [
    ...(hasLengths
      ? yield* parsePoolLaps(lapEvents, separateLaps(segmentEvents.filter(isSet)), workout)
      : markRests(lapEvents.map((event) => parseMeasuredLap(event, 'lap', workout)))),
    ...parseAs(
      'segment',
      segmentEvents.filter((event) => !isSet(event)),
    ),
    ...parseAs('marker', markerEvents),
    ...pairAutoPauseEvents(events, EVENT_TYPES, workout).map((range) =>
      createLap({ ...range, kind: 'autoPause' }),
    ),
  ].sort(compareRanges);
}
