import type { ActivityType } from '../model/activity';

/** Speeds in meters per second. */
interface SpeedLimits {
  /** One step between two route points that is faster than this is a GPS error. */
  spikeSpeed: number;
  /** A speed above this that lasts is a vehicle's. */
  vehicleSpeed: number;
}

const WALKING_LIMITS: SpeedLimits = { spikeSpeed: 7, vehicleSpeed: 6 };
const RUNNING_LIMITS: SpeedLimits = { spikeSpeed: 12, vehicleSpeed: 7.5 };
/** Skiing, sailing and "other" can be as fast as a car. */
const DEFAULT_LIMITS: SpeedLimits = { spikeSpeed: 50, vehicleSpeed: Infinity };

const LIMITS_BY_ACTIVITY: Partial<Record<ActivityType, SpeedLimits>> = {
  running: RUNNING_LIMITS,
  rowing: RUNNING_LIMITS,
  paddling: RUNNING_LIMITS,
  walking: WALKING_LIMITS,
  hiking: WALKING_LIMITS,
  snowshoeing: WALKING_LIMITS,
  cycling: { spikeSpeed: 33, vehicleSpeed: 23 },
  openWaterSwimming: { spikeSpeed: 5, vehicleSpeed: 5 },
};

export function getSpeedLimits(activityType: ActivityType): SpeedLimits {
  return LIMITS_BY_ACTIVITY[activityType] ?? DEFAULT_LIMITS;
}
