import { createLap, type WorkoutLap } from '@/workout/model/laps';
import type { WorkoutContent } from '@/workout/model/workout';
import type { WorkoutSeed } from '../fakes/InMemoryHealthStore';
import { createCourse } from './course';
import { getPlanPauses, getPlanRange } from './planTimeline';
import { createRecording } from './recording';
import { RECORDERS, type WorkoutPlan } from './workoutPlan';

const DEVICE_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

function createLaps(plan: WorkoutPlan): WorkoutLap[] {
  const { lapDistanceM } = plan;
  const totalM = plan.totals.distance;
  if (!lapDistanceM || !totalM) return [];
  const { getActiveSec } = createCourse(plan);
  return Array.from({ length: Math.ceil(totalM / lapDistanceM) }, (_, index) => {
    const fromM = index * lapDistanceM;
    const toM = Math.min(fromM + lapDistanceM, totalM);
    const range = getPlanRange(plan, getActiveSec(fromM / totalM), getActiveSec(toM / totalM));
    return createLap({ ...range, distanceM: toM - fromM });
  });
}

export function createWorkoutSeed(plan: WorkoutPlan): WorkoutSeed {
  return {
    source: plan.recorder.source,
    needsRouteConsent: plan.routeStyle !== undefined && plan.recorder !== RECORDERS.lapwright,
    createRecording: () => createRecording(plan),
    attributes: {
      ...getPlanRange(plan, 0, plan.activeSec),
      activityType: plan.activityType,
      timeZone: plan.timeZone ?? DEVICE_TIME_ZONE,
      totals: plan.totals,
      effortScore: plan.effortScore ?? null,
      pauses: getPlanPauses(plan),
      laps: createLaps(plan),
      title: null,
      notes: null,
      poolLengthM: null,
      device: plan.recorder.device,
      passthrough: {},
    },
  };
}

export function createSeedContent(seed: WorkoutSeed): WorkoutContent {
  return { ...seed.attributes, ...seed.createRecording(), summaryStats: {} };
}

/** Replaces an Apple Watch with a watch that writes to Health Connect. */
export function convertToAndroidSeed(seed: WorkoutSeed): WorkoutSeed {
  // A session has no duration apart from its times and pauses.
  if (seed.source !== RECORDERS.appleWatch.source) return { ...seed, durationSec: undefined };
  const { source, device } = RECORDERS.galaxyWatch;
  return { ...seed, source, attributes: { ...seed.attributes, device } };
}
