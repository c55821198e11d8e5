import type { ActivityType } from '@/workout/model/activity';
import type { RandomSource } from './random';
import { RECORDERS, type WorkoutPlan } from './workoutPlan';

export type PlanStats = Omit<WorkoutPlan, 'seed' | 'startMs'>;
export type PlanTemplate = (getRandom: RandomSource) => PlanStats;

export function planRun(distanceKm: number, paceSecPerKm: number, climbPerKm: number): PlanStats {
  const activeSec = Math.round(distanceKm * paceSecPerKm);
  const speed = 1000 / paceSecPerKm;
  const cadence = 140 + 8 * speed;
  return {
    activityType: 'running',
    recorder: RECORDERS.appleWatch,
    routeStyle: 'park',
    activeSec,
    totals: {
      distance: Math.round(distanceKm * 1000),
      energy: Math.round(distanceKm * 68),
      elevation: Math.round(distanceKm * climbPerKm),
      steps: Math.round((cadence * activeSec) / 60),
    },
    levels: {
      heartRate: 88 + 19 * speed,
      cadence,
      speed,
      power: 79 * speed,
      strideLength: (speed * 60) / cadence,
      verticalOscillation: 0.088,
      groundContactTime: 0.38 - 0.04 * speed,
    },
  };
}

export function planRide(distanceKm: number, speedKmh: number, climbPerKm: number): PlanStats {
  const activeSec = Math.round((distanceKm / speedKmh) * 3600);
  const power = 6.6 * speedKmh;
  return {
    activityType: 'cycling',
    recorder: RECORDERS.garminComputer,
    routeStyle: 'trail',
    activeSec,
    totals: {
      distance: Math.round(distanceKm * 1000),
      energy: Math.round((power * activeSec) / 1000),
      elevation: Math.round(distanceKm * climbPerKm),
    },
    levels: { heartRate: 78 + 2.1 * speedKmh, cadence: 85, power, speed: speedKmh / 3.6 },
  };
}

export function planWalk(distanceKm: number, paceSecPerKm: number, climbPerKm: number): PlanStats {
  const activeSec = Math.round(distanceKm * paceSecPerKm);
  const elevation = Math.round(distanceKm * climbPerKm);
  const cadence = 108;
  return {
    activityType: 'walking',
    recorder: RECORDERS.appleWatch,
    routeStyle: 'streets',
    activeSec,
    totals: {
      distance: Math.round(distanceKm * 1000),
      energy: Math.round(distanceKm * 44 + elevation * 0.6),
      elevation,
      steps: Math.round((cadence * activeSec) / 60),
      flightsClimbed: Math.round(elevation / 3),
    },
    levels: { heartRate: 98 + climbPerKm * 0.4, cadence },
  };
}

export function planSwim(hundredCount: number, paceSecPer100: number): PlanStats {
  return {
    activityType: 'poolSwimming',
    recorder: RECORDERS.appleWatch,
    activeSec: Math.round(hundredCount * paceSecPer100),
    sourceStyle: 'poolLengths',
    totals: {
      distance: hundredCount * 100,
      energy: hundredCount * 22,
      swimStrokes: hundredCount * 46,
    },
    levels: { heartRate: 134 },
  };
}

export function planSession(
  activityType: ActivityType,
  durationMin: number,
  heartRate: number,
): PlanStats {
  return {
    activityType,
    recorder: RECORDERS.appleWatch,
    activeSec: Math.round(durationMin * 60),
    totals: { energy: Math.round((durationMin * (heartRate - 60)) / 9) },
    levels: { heartRate },
  };
}

/** Returns `plan` as `activityType` on a machine: without a route or a climb. */
export function convertToIndoor(plan: PlanStats, activityType: ActivityType): PlanStats {
  const { elevation, ...totals } = plan.totals;
  return { ...plan, activityType, totals, routeStyle: undefined };
}
