import { mapInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { getDurationMs, hasDuration } from '@/utils/timeRanges';
import {
  getLengthDistance,
  parseLapEvents,
  type LapContext,
} from '@/workout/appleEvents/lapEvents';
import {
  isAutoPause,
  isPoolLength,
  selectLengths,
  type LapKind,
  type WorkoutLap,
} from '@/workout/model/laps';
import type { WorkoutAttributes } from '@/workout/model/workout';
import { isSameTotal } from '@/workout/series/isSameTotal';
import { buildLapFields, parseLapFields } from './legs';
import { EVENT_METADATA } from './metadataRules';
import { updateSummaries } from './summaries';
import { buildAutoPauseEvents, EVENT_TYPES, type WorkoutEvent } from './workoutEvents';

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

function parsePassthrough(
  { passthrough = {}, ...lap }: WorkoutLap,
  { totals }: LapContext,
): WorkoutLap {
  const basis = { durationMs: getDurationMs(lap), totals };
  return { ...lap, ...parseLapFields(updateSummaries(passthrough, EVENT_METADATA, basis)) };
}

/** The `events` of each type must be sorted by start. */
export function* parseLaps(
  events: readonly WorkoutEvent[],
  workout: LapContext,
): Task<WorkoutLap[]> {
  const laps = yield* parseLapEvents(events, EVENT_TYPES, workout);
  return yield* mapInBatches(laps, (lap) => parsePassthrough(lap, workout));
}
