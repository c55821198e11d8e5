import type { TimeRange } from '@/types/time';
import { mapInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { compareRanges, hasDuration, subtractRanges } from '@/utils/timeRanges';
import {
  createLap,
  markRests,
  selectLengths,
  separateLaps,
  type LapKind,
  type SwimStroke,
  type WorkoutLap,
} from '../model/laps';
import { addPassthrough, type PassthroughFields } from '../model/passthrough';
import type { WorkoutAttributes } from '../model/workout';
import { pairAutoPauseEvents, type PauseEventTypes } from './pauseEvents';

// Apple Health holds laps as events, in the store and in its export. Apple Watch gives a pool swim
// a lap event for each length and a segment event for each set, both with a stroke style. A rest is
// the time between two sets.

export interface LapEvent<Type = unknown> extends TimeRange {
  type: Type;
  /** Null for the unknown style, and undefined for an event without a stroke style. */
  stroke?: SwimStroke | null;
  /** The other metadata. `HKLapLength` is the distance, where the pool length does not give it. */
  fields?: PassthroughFields;
}

type EventTypes<Type> = PauseEventTypes<Type> & Record<'lap' | 'segment' | 'marker', Type>;

export type LapContext = Pick<
  WorkoutAttributes,
  'activityType' | 'startMs' | 'endMs' | 'totals' | 'poolLengthM'
>;

/** A shorter gap between two sets comes from rounded times. */
const MIN_REST_MS = 2000;
/** Covers a pool length that is stored with two decimals, such as 33.33 m. */
const SWIM_DISTANCE_TOLERANCE_M = 1;

/** Returns the pool length if `lengthCount` lengths add up to the workout's distance. */
export function getLengthDistance(
  lengthCount: number,
  { poolLengthM, totals }: LapContext,
): number | null {
  if (poolLengthM === null || totals.distance === undefined) return null;
  const errorM = Math.abs(lengthCount * poolLengthM - totals.distance);
  return errorM <= SWIM_DISTANCE_TOLERANCE_M ? poolLengthM : null;
}

function parseLap(event: LapEvent, kind: LapKind): WorkoutLap {
  const { startMs, endMs, stroke = null, fields = {} } = event;
  return addPassthrough(createLap({ kind, startMs, endMs, stroke }), fields);
}

/** `impliedM` is the distance of a lap whose event states none. */
function parseMeasuredLap(
  { fields: { HKLapLength, ...fields } = {}, ...event }: LapEvent,
  kind: LapKind,
  impliedM: number | null = null,
): WorkoutLap {
  const distanceM = typeof HKLapLength === 'number' ? HKLapLength : impliedM;
  return { ...parseLap({ ...event, fields }, kind), distanceM };
}

/** A lap from before iOS 11 is an instant that marks its end. */
function separateLapEvents(lapEvents: readonly LapEvent[], { startMs }: TimeRange): LapEvent[] {
  const areEndMarks = !lapEvents.some(hasDuration);
  return separateLaps(areEndMarks ? lapEvents.map((event) => ({ ...event, startMs })) : lapEvents);
}

function* parsePoolLaps(
  lengthEvents: readonly LapEvent[],
  setEvents: readonly LapEvent[],
  workout: LapContext,
): Task<WorkoutLap[]> {
  const lengthM = getLengthDistance(lengthEvents.length, workout);
  const countLengths = (range: TimeRange): number => selectLengths(lengthEvents, range).length;
  const sets = yield* mapInBatches(setEvents, (event) => {
    const impliedM = lengthM && lengthM * countLengths(event);
    const set = parseMeasuredLap(event, 'lap', impliedM);
    // On a set of several lengths, another app can use the key for the length of the pool.
    const hasPoolLength = set.distanceM === workout.poolLengthM && countLengths(event) > 1;
    return hasPoolLength ? { ...set, distanceM: impliedM } : set;
  });
  const rests = subtractRanges(workout, setEvents)
    .filter((gap) => gap.endMs - gap.startMs >= MIN_REST_MS && countLengths(gap) === 0)
    .map((gap) => createLap({ ...gap, kind: 'rest', distanceM: 0 }));
  const lengths = yield* mapInBatches(lengthEvents, (event) =>
    parseMeasuredLap(event, 'length', lengthM),
  );
  return [...sets, ...rests, ...lengths];
}

function hasStrokeStyle({ stroke }: LapEvent): boolean {
  return stroke !== undefined;
}

/** The `events` of each type must be sorted by start. */
export function* parseLapEvents<Type>(
  events: readonly LapEvent<Type>[],
  types: EventTypes<Type>,
  workout: LapContext,
): Task<WorkoutLap[]> {
  const lapEvents = separateLapEvents(
    events.filter(({ type }) => type === types.lap),
    workout,
  );
  const segmentEvents = events.filter(
    (event) => event.type === types.segment && hasDuration(event),
  );
  const markerEvents = events.filter(({ type }) => type === types.marker);
  const hasLengths =
    workout.activityType === 'poolSwimming' &&
    lapEvents.length > 0 &&
    (lapEvents.some(hasStrokeStyle) || getLengthDistance(lapEvents.length, workout) !== null);
  const isSet = (event: LapEvent): boolean => hasLengths && hasStrokeStyle(event);
  const parseAs = (kind: LapKind, selected: readonly LapEvent[]): WorkoutLap[] =>
    selected.map((event) => parseLap(event, kind));

  return [
    ...(hasLengths
      ? yield* parsePoolLaps(lapEvents, separateLaps(segmentEvents.filter(isSet)), workout)
      : markRests(lapEvents.map((event) => parseMeasuredLap(event, 'lap')))),
    ...parseAs(
      'segment',
      segmentEvents.filter((event) => !isSet(event)),
    ),
    ...parseAs('marker', markerEvents),
    ...pairAutoPauseEvents(events, types, workout).map((range) =>
      createLap({ ...range, kind: 'autoPause' }),
    ),
  ].sort(compareRanges);
}
