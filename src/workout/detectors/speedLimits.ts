import { ACTIVITY_DEFINITIONS } from '../model/activities';
import type { ActivityGroup, ActivityType } from '../model/activity';
import { LEG_ACTIVITIES, listLegs } from '../model/legs';
import type { WorkoutAttributes } from '../model/workout';

/** Speeds in meters per second. */
interface SpeedLimits {
  /** One step between two route points that is faster than this is a GPS error. */
  spikeSpeed: number;
  /** A speed above this that lasts is a vehicle's. */
  vehicleSpeed: number;
  /** Movement up to this speed can be walking before or after the workout. */
  walkingSpeed: number;
  /** The steepest slope that is covered at speed, in meters of altitude per meter of distance. */
  gradient: number;
}

/** Skiing, sailing and "other" can be as fast as a car. */
const DEFAULT_LIMITS = { spikeSpeed: 50, vehicleSpeed: Infinity, walkingSpeed: 2, gradient: 1 };
const WALKING_LIMITS = { spikeSpeed: 7, vehicleSpeed: 6, walkingSpeed: 2, gradient: 0.3 };
const RUNNING_LIMITS = { ...WALKING_LIMITS, spikeSpeed: 12, vehicleSpeed: 7.5 };
const CYCLING_LIMITS = { ...WALKING_LIMITS, spikeSpeed: 33, vehicleSpeed: 23 };

const LIMITS_BY_GROUP: Partial<Record<ActivityGroup, SpeedLimits>> = {
  racket: RUNNING_LIMITS,
  team: RUNNING_LIMITS,
};

const LIMITS_BY_ACTIVITY: Partial<Record<ActivityType, SpeedLimits>> = {
  running: RUNNING_LIMITS,
  rowing: RUNNING_LIMITS,
  paddling: RUNNING_LIMITS,
  golf: RUNNING_LIMITS,
  walking: WALKING_LIMITS,
  hiking: WALKING_LIMITS,
  snowshoeing: WALKING_LIMITS,
  cycling: CYCLING_LIMITS,
  wheelchair: CYCLING_LIMITS,
  skating: CYCLING_LIMITS,
  crossCountrySkiing: CYCLING_LIMITS,
  openWaterSwimming: { ...WALKING_LIMITS, spikeSpeed: 5, vehicleSpeed: 5 },
  poolSwimming: { ...DEFAULT_LIMITS, walkingSpeed: 0 },
};

export function getSpeedLimits(activityType: ActivityType): SpeedLimits {
  const { group } = ACTIVITY_DEFINITIONS[activityType];
  return LIMITS_BY_ACTIVITY[activityType] ?? LIMITS_BY_GROUP[group] ?? DEFAULT_LIMITS;
}

/**
 * Returns the limits of the leg that contains a time interval, or else those of the workout's
 * activity. The time before the first leg and after the last belongs to that leg.
 */
export function createLimitReader(
  workout: WorkoutAttributes,
): (startMs: number, endMs: number) => SpeedLimits {
  const workoutLimits = getSpeedLimits(workout.activityType);
  const legs = listLegs(workout);
  if (legs.length === 0) return () => workoutLimits;
  legs[0].startMs = -Infinity;
  legs[legs.length - 1].endMs = Infinity;
  return (startMs, endMs) => {
    const leg = legs.find((candidate) => candidate.startMs <= startMs && endMs <= candidate.endMs);
    return leg ? getSpeedLimits(LEG_ACTIVITIES[leg.sport]) : workoutLimits;
  };
}
