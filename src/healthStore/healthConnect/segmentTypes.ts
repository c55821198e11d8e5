import type { LegSport, SwimStroke } from '@/workout/model/laps';
import { toExerciseType } from './exerciseTypes';

// The Jetpack client's `EXERCISE_SEGMENT_TYPE_*` values.

export const SEGMENT_TYPE = { unknown: 0, pause: 39, rest: 44, poolSwimming: 62 };

export const STROKE_SEGMENT_TYPES: Record<SwimStroke, number> = {
  backstroke: 55,
  breaststroke: 56,
  butterfly: 57,
  freestyle: 58,
  mixed: 59,
  drill: 61, // SWIMMING_OTHER
};

export const LEG_SEGMENT_TYPES: Record<LegSport, number> = { swim: 60, ride: 7, run: 46 };

/** Unknown, other workout, pause, rest and stretching suit every session. */
const UNIVERSAL_SEGMENT_TYPES = [0, 38, 39, 44, 54];
/** Other workout, boot camp and interval training take every segment. */
const UNIVERSAL_EXERCISE_TYPES = [0, 10, 36];
/** Calisthenics, gymnastics, strength training and weightlifting take the same segments. */
const STRENGTH_EXERCISE_TYPES = [13, 34, 70, 81];

/** Health Connect has no type for a triathlon, so apps store one as an other workout. */
export function isMultisportType(exerciseType: number): boolean {
  return exerciseType === toExerciseType('other');
}

/** Health Connect refuses a whole session for one segment that does not suit its exercise type. */
export function isSegmentTransferable(
  segmentType: number,
  sourceExerciseType: number,
  targetExerciseType: number,
): boolean {
  return (
    sourceExerciseType === targetExerciseType ||
    UNIVERSAL_SEGMENT_TYPES.includes(segmentType) ||
    UNIVERSAL_EXERCISE_TYPES.includes(targetExerciseType) ||
    [sourceExerciseType, targetExerciseType].every((type) => STRENGTH_EXERCISE_TYPES.includes(type))
  );
}
