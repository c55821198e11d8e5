import type { WorkoutEventType } from '@kingstinct/react-native-healthkit';
import type { TimeRange } from '@/types/time';
import { clampValue } from '@/utils/math';
import { compareStarts, mergeRanges } from '@/utils/timeRanges';
import type { LapEvent } from '@/workout/appleEvents/lapEvents';
import { pairPauseEvents } from '@/workout/appleEvents/pauseEvents';
import { getStrokeStyle, parseStrokeStyle } from '@/workout/appleEvents/strokeStyles';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutTimeline } from '@/workout/model/workout';
import { DURATION_TOLERANCE_MS } from '@/workout/store/interpretRecord';
import { buildMetadataInput, EVENT_METADATA, parseMetadata } from './metadataRules';
import type { EventInput, NativeWorkout } from './nativeTypes';

export const EVENT_TYPES = {
  pause: 1,
  resume: 2,
  lap: 3,
  marker: 4,
  motionPaused: 5,
  motionResumed: 6,
  segment: 7,
} as const satisfies Partial<typeof WorkoutEventType>;

const PAUSE_EVENT_TYPES: readonly number[] = [
  EVENT_TYPES.pause,
  EVENT_TYPES.resume,
  EVENT_TYPES.motionPaused,
  EVENT_TYPES.motionResumed,
];

export type WorkoutEvent = LapEvent<number>;

export function parseEvents(
  events: NativeWorkout['events'] = [],
  range: TimeRange,
): WorkoutEvent[] {
  return events
    .map(({ type, startDate, endDate, metadata = {} }): WorkoutEvent => {
      const style = metadata.HKSwimmingStrokeStyle;
      return {
        type,
        startMs: clampValue(startDate.getTime(), range.startMs, range.endMs),
        endMs: clampValue(endDate.getTime(), range.startMs, range.endMs),
        stroke: style === undefined ? undefined : parseStrokeStyle(Number(style)),
        fields: parseMetadata(metadata, EVENT_METADATA),
      };
    })
    .sort(compareStarts);
}

export function parseTimeline(workout: NativeWorkout): WorkoutTimeline {
  const range = { startMs: workout.startDate.getTime(), endMs: workout.endDate.getTime() };
  const events = workout.events?.filter(({ type }) => PAUSE_EVENT_TYPES.includes(type));
  const durationMs = Math.round(workout.duration.quantity * 1000);
  return {
    ...range,
    pauses: pairPauseEvents(parseEvents(events, range), EVENT_TYPES, range, durationMs),
  };
}

/** An app can store a moving time that is shorter than its pause events explain. */
export function parseDurationSec({ duration }: NativeWorkout, timeline: WorkoutTimeline): number {
  const activeMs = getActiveMs(timeline);
  const storedMs = Math.round(duration.quantity * 1000);
  const hasUnmarkedPause = storedMs > 0 && activeMs - storedMs > DURATION_TOLERANCE_MS;
  return (hasUnmarkedPause ? storedMs : activeMs) / 1000;
}

function buildEventInput({ stroke, fields = {}, ...event }: WorkoutEvent): EventInput {
  const metadata = buildMetadataInput(fields, EVENT_METADATA);
  if (stroke !== undefined) metadata.numbers.HKSwimmingStrokeStyle = getStrokeStyle(stroke);
  return { ...event, metadata };
}

function buildPauseEvents(
  pauses: readonly TimeRange[],
  startType: number,
  endType: number,
): WorkoutEvent[] {
  return pauses.flatMap(({ startMs, endMs }) => [
    { type: startType, startMs, endMs: startMs },
    { type: endType, startMs: endMs, endMs },
  ]);
}

/** These do not shorten the duration, so one whose time does not count needs a pause too. */
export function buildAutoPauseEvents(autoPauses: readonly TimeRange[]): WorkoutEvent[] {
  return buildPauseEvents(
    mergeRanges(autoPauses),
    EVENT_TYPES.motionPaused,
    EVENT_TYPES.motionResumed,
  );
}

export function buildEventInputs(
  pauses: readonly TimeRange[],
  lapEvents: readonly WorkoutEvent[],
): EventInput[] {
  const pauseEvents = buildPauseEvents(pauses, EVENT_TYPES.pause, EVENT_TYPES.resume);
  return [...pauseEvents, ...lapEvents].sort(compareStarts).map(buildEventInput);
}
