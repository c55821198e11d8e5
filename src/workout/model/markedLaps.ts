import { isLapOrRest, isPoolLength, markRests, type WorkoutLap } from './laps';
import { getActiveMs } from './timeline';
import type { WorkoutAttributes } from './workout';

const LAP_TIME_TOLERANCE_MS = 5000;

/** Many devices write one lap for a workout in which the lap button was never pressed. */
function isWholeWorkoutOneLap(laps: readonly WorkoutLap[], workout: WorkoutAttributes): boolean {
  const { pauses } = workout;
  if (laps.length !== 1) return false;
  return getActiveMs(workout) - getActiveMs({ ...laps[0], pauses }) <= LAP_TIME_TOLERANCE_MS;
}

/** Returns the laps and rests that the athlete sees. Every list and count of laps starts here. */
export function listLapsAndRests(workout: WorkoutAttributes): WorkoutLap[] {
  const laps = workout.laps.filter(isLapOrRest);
  return isWholeWorkoutOneLap(laps, workout) ? [] : markRests(laps);
}

/** A rest is not a lap. */
export function countLaps(workout: WorkoutAttributes): number {
  return listLapsAndRests(workout).filter(({ kind }) => kind === 'lap').length;
}

export function hasMarkedLaps(workout: WorkoutAttributes): boolean {
  return workout.laps.some(isPoolLength) || listLapsAndRests(workout).length > 0;
}
