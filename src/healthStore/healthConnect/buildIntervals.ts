import {
  compareRanges,
  getDurationMs,
  mergeRanges,
  sliceOverlapping,
  subtractRanges,
} from '@/utils/timeRanges';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import {
  isLapOrRest,
  isLeg,
  isPoolLength,
  separateLaps,
  type WorkoutLap,
} from '@/workout/model/laps';
import type { WorkoutAttributes } from '@/workout/model/workout';
import { toActivityType, toExerciseType } from './exerciseTypes';
import {
  isMultisportType,
  isSegmentTransferable,
  LEG_SEGMENT_TYPES,
  SEGMENT_TYPE,
  STROKE_SEGMENT_TYPES,
} from './segmentTypes';
import {
  MAX_INTERVAL_VALUE,
  type SegmentPassthrough,
  type SessionIntervals,
  type SessionLap,
  type SessionSegment,
} from './sessionIntervals';

/** An exercise type without an `ActivityType` of its own stays until the activity is changed. */
function getExerciseType({ activityType, passthrough }: WorkoutAttributes): number {
  const { exerciseType } = passthrough;
  const isUnchanged =
    typeof exerciseType === 'number' && toActivityType(exerciseType) === activityType;
  return isUnchanged ? exerciseType : toExerciseType(activityType);
}

export function getSegmentType(lap: WorkoutLap, workout: WorkoutAttributes): number {
  const { activityType } = workout;
  const { segmentType, exerciseType }: SegmentPassthrough = lap.passthrough ?? {};
  const isSwim = ACTIVITY_DEFINITIONS[activityType].family === 'swim';
  if (isSwim && lap.stroke) return STROKE_SEGMENT_TYPES[lap.stroke];
  if (activityType === 'poolSwimming' && isPoolLength(lap)) return SEGMENT_TYPE.poolSwimming;
  if (lap.sport && isMultisportType(getExerciseType(workout))) return LEG_SEGMENT_TYPES[lap.sport];
  if (segmentType === undefined || exerciseType === undefined) return SEGMENT_TYPE.unknown;
  const isKept = isSegmentTransferable(segmentType, exerciseType, getExerciseType(workout));
  return isKept ? segmentType : SEGMENT_TYPE.unknown;
}

/** A segment that is read from a rest only labels the pause at its time. */
function isRestLabel({ passthrough }: WorkoutLap): boolean {
  return passthrough?.segmentType === SEGMENT_TYPE.rest;
}

function buildPauseSegments({ pauses, laps }: WorkoutAttributes): SessionSegment[] {
  const restLabels = mergeRanges(laps.filter(isRestLabel));
  return pauses.map(({ startMs, endMs }) => {
    const isRest = sliceOverlapping(restLabels, { startMs, endMs }).length > 0;
    const segmentType = isRest ? SEGMENT_TYPE.rest : SEGMENT_TYPE.pause;
    return { startMs, endMs, segmentType, repetitions: 0 };
  });
}

/** Adds the parts of `laps` that no segment covers. Repetitions go to a lap's longest part only. */
function addSegments(
  segments: readonly SessionSegment[],
  laps: readonly WorkoutLap[],
  workout: WorkoutAttributes,
): SessionSegment[] {
  const coveredRanges = mergeRanges(segments);

  const addedSegments = separateLaps(laps).flatMap((lap) => {
    const segmentType = getSegmentType(lap, workout);
    const repetitions = isPoolLength(lap) ? 1 : Number(lap.passthrough?.repetitions ?? 0);
    const overlappedRanges = sliceOverlapping(coveredRanges, lap);
    if (overlappedRanges.length === 0)
      return { startMs: lap.startMs, endMs: lap.endMs, segmentType, repetitions };
    return subtractRanges(lap, overlappedRanges)
      .sort((first, second) => getDurationMs(second) - getDurationMs(first))
      .slice(0, repetitions > 0 ? 1 : undefined)
      .map((part) => ({ ...part, segmentType, repetitions }));
  });
  return [...segments, ...addedSegments].sort(compareRanges);
}

function buildLap({ kind, startMs, endMs, distanceM }: WorkoutLap): SessionLap {
  if (kind === 'rest') return { startMs, endMs, distanceM: 0 };
  return { startMs, endMs, distanceM: (distanceM ?? 0) <= MAX_INTERVAL_VALUE ? distanceM : null };
}

export function buildIntervals(workout: WorkoutAttributes): SessionIntervals {
  const laps = separateLaps(workout.laps.filter(isLapOrRest));
  const lengths = separateLaps(workout.laps.filter(isPoolLength));
  const exerciseType = getExerciseType(workout);
  const legs = isMultisportType(exerciseType) ? workout.laps.filter(isLeg) : [];
  const others = workout.laps.filter(
    (lap) => lap.kind === 'segment' && !isRestLabel(lap) && !legs.includes(lap),
  );
  let segments = buildPauseSegments(workout);
  for (const group of [legs, lengths, others]) segments = addSegments(segments, group, workout);
  // Only a lap has a distance, so the lengths of a swim without sets are written as laps too.
  const hasSets = laps.some(({ kind }) => kind === 'lap');
  const lengthLaps = hasSets ? [] : lengths.filter(({ distanceM }) => distanceM);
  return {
    exerciseType,
    laps: separateLaps([...laps, ...lengthLaps].sort(compareRanges)).map(buildLap),
    segments,
  };
}
