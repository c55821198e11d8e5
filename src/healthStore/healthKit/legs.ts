import type { WorkoutActivityType } from '@kingstinct/react-native-healthkit';
import { LEG_SPORTS, type LegSport, type WorkoutLap } from '@/workout/model/laps';
import { listLegs } from '@/workout/model/legs';
import { addPassthrough, type PassthroughFields } from '@/workout/model/passthrough';
import type { WorkoutAttributes } from '@/workout/model/workout';
import { ACTIVITY_FIELDS } from './activityMapping';
import type { NativeWorkout } from './nativeTypes';
import { EVENT_TYPES } from './workoutEvents';

// Only `HKWorkoutBuilder` writes an `HKWorkoutActivity`. It takes its totals from samples that are
// saved before their workout, where no rollback finds them. So a segment event stands for each.

const ACTIVITY_CODES: Record<LegSport, PassthroughFields[string]> = {
  swim: ACTIVITY_FIELDS.openWaterSwimming.workoutActivityType,
  ride: ACTIVITY_FIELDS.cycling.workoutActivityType,
  run: ACTIVITY_FIELDS.running.workoutActivityType,
};

const SWIM_BIKE_RUN: typeof WorkoutActivityType.swimBikeRun = 82;

export function hasSeveralSports({ activities = [] }: NativeWorkout): boolean {
  return new Set(activities.map(({ activityType }) => activityType)).size > 1;
}

/** Returns the events of `workout`, and a segment for each of its intervals or legs. */
export function listEvents(workout: NativeWorkout): NativeWorkout['events'] {
  const { events = [], activities = [] } = workout;
  if (activities.length <= 1) return events;
  const hasLegs = hasSeveralSports(workout);
  const segments = activities.map(({ startDate, endDate, activityType }) => ({
    type: EVENT_TYPES.segment,
    startDate,
    endDate,
    metadata: hasLegs ? { HKActivityType: activityType } : undefined,
  }));
  return [...events, ...segments];
}

export function buildLapFields({ sport, passthrough }: WorkoutLap): PassthroughFields | undefined {
  return sport ? { ...passthrough, HKActivityType: ACTIVITY_CODES[sport] } : passthrough;
}

/** The type of a transition stays among the passthrough fields. */
export function parseLapFields(
  fields: PassthroughFields,
): Pick<WorkoutLap, 'sport' | 'passthrough'> {
  const { HKActivityType, ...otherFields } = fields;
  const sport = LEG_SPORTS.find((candidate) => ACTIVITY_CODES[candidate] === HKActivityType);
  return sport ? addPassthrough({ sport }, otherFields) : addPassthrough({}, fields);
}

/** Gives the type of a triathlon to a workout whose legs come from a file or another store. */
export function buildMultisportFields(workout: WorkoutAttributes): PassthroughFields {
  const isTriathlon = workout.activityType === 'other' && listLegs(workout).length > 0;
  return isTriathlon ? { workoutActivityType: SWIM_BIKE_RUN } : {};
}
