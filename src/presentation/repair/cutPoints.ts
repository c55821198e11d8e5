import type { DisplayFormat } from '@/types/settings';
import type { TimeRange } from '@/types/time';
import { parseElapsedTime } from '@/utils/inputParsing';
import { formatElapsedTime } from '@/utils/numberFormat';
import { getDurationMs, getOverlapMs } from '@/utils/timeRanges';
import type { TrimSuggestion } from '@/workout/detectors/findings';
import { getSplitRanges } from '@/workout/edits/splitWorkout';
import type { ActivityType } from '@/workout/model/activity';
import {
  isMultisport,
  LEG_ACTIVITIES,
  listLegs,
  listTransitions,
  MIN_TRANSITION_MS,
} from '@/workout/model/legs';
import { getActiveMs, getTimeAtActiveMs } from '@/workout/model/timeline';
import type { WorkoutAttributes } from '@/workout/model/workout';
import { CLOCK_STEPS } from '../charts/chartTicks';
import { checkInputRange, type ParsedText } from '../format/inputErrors';

/** The least active time that a trim keeps, and that each part of a split has. */
export const MIN_PART_SEC = 10;
const MAX_ADJUST_STEP_COUNT = 100;

/** A cut is chosen in whole seconds of elapsed time since the workout's start. */
export function getOffsetSec(workout: TimeRange, timeMs: number): number {
  return Math.round((timeMs - workout.startMs) / 1000);
}

/** The last offset is the workout's exact end, so an untouched handle cuts nothing. */
export function getOffsetTimeMs(workout: TimeRange, offsetSec: number): number {
  const isEnd = offsetSec >= getOffsetSec(workout, workout.endMs);
  return isEnd ? workout.endMs : workout.startMs + offsetSec * 1000;
}

/** Returns the round step by which a screen reader moves a handle. */
export function getAdjustStepSec(durationSec: number): number {
  const minStepSec = Math.ceil(durationSec / MAX_ADJUST_STEP_COUNT);
  return CLOCK_STEPS.find((stepSec) => stepSec >= minStepSec) ?? minStepSec;
}

export function parseCutOffset(
  text: string,
  minSec: number,
  maxSec: number,
  format: DisplayFormat,
): ParsedText {
  const rangeError = `Enter ${formatElapsedTime(minSec)} to ${formatElapsedTime(maxSec)}.`;
  return checkInputRange(parseElapsedTime(text), { min: minSec, max: maxSec }, rangeError, format);
}

export function hasMinDuration(part: TimeRange, pauses: readonly TimeRange[]): boolean {
  return getActiveMs({ ...part, pauses }) >= MIN_PART_SEC * 1000;
}

/** A change of sport usually has a transition or a pause, so the longest one is the likeliest moment. */
export function getInitialSplitMs(workout: WorkoutAttributes): number {
  const transitions = listTransitions(workout);
  const [longestGap] = [...transitions, ...workout.pauses]
    .filter(({ endMs }) =>
      getSplitRanges(workout, endMs).every((part) => hasMinDuration(part, workout.pauses)),
    )
    .sort((first, second) => getDurationMs(second) - getDurationMs(first));
  // The first transition stays with the later legs, so that the first leg has only its own time.
  if (transitions.length > 1 && longestGap === transitions[0]) return longestGap.startMs;
  return longestGap?.endMs ?? getTimeAtActiveMs(workout, getActiveMs(workout) / 2);
}

/** A part of a triathlon that has only one leg is a workout of that sport. */
export function getPartActivity(workout: WorkoutAttributes, part: TimeRange): ActivityType {
  const legs = listLegs(workout).filter((leg) => getOverlapMs(leg, part) >= MIN_TRANSITION_MS);
  return isMultisport(workout) && legs.length === 1
    ? LEG_ACTIVITIES[legs[0].sport]
    : workout.activityType;
}

const CUT_REASON_TEXTS: Record<TrimSuggestion['reason'], string> = {
  idle: 'you barely moved',
  drive: 'this looks like a drive',
  resting: 'your heart rate is at rest',
};

export function describeTrimSuggestion(
  { edge, reason, timeMs }: TrimSuggestion,
  workout: TimeRange,
): string {
  const preposition = edge === 'start' ? 'Before' : 'After';
  const finding = CUT_REASON_TEXTS[reason];
  return `${preposition} ${formatElapsedTime(getOffsetSec(workout, timeMs))} ${finding}.`;
}
