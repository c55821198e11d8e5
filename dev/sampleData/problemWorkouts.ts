import type { WorkoutContent } from '@/workout/model/workout';
import type { WorkoutSeed } from '../fakes/InMemoryHealthStore';
import { appendIdleTail, convertPauseToStop } from './idleRecording';
import {
  addDoubledLengths,
  addMiscountedLengths,
  MISCOUNTED_SWIM_SEC,
  removeLapMark,
} from './lapFaults';
import { planRide, planRun, planSwim, planWalk, type PlanStats } from './planTemplates';
import {
  addGpsSpikes,
  addSensorFaults,
  removeAltitudes,
  removeElevationGain,
  separateAtPauses,
} from './recordingFaults';
import { addGpsDrift, stopAt15Km } from './routeFaults';
import { getScheduledMs } from './sampleHistory';
import { createTwoDeviceRide } from './twoDeviceRide';
import { RECORDERS } from './workoutPlan';
import { createSeedContent, createWorkoutSeed } from './workoutSeed';

interface Problem {
  stats: PlanStats;
  /** A time that the training schedule leaves free; see `getScheduledMs`. */
  start: [dayCount: number, hours: number, minutes: number];
  addFault: (content: WorkoutContent) => WorkoutContent | WorkoutContent[];
}

const PROBLEMS = {
  drive: {
    stats: planRun(6.24, 306, 12),
    start: [3, 17, 32],
    addFault: (content) => appendIdleTail(content, 180, 720),
  },
  gpsSpikes: {
    stats: { ...planRun(8.1, 318, 9), recorder: RECORDERS.lapwright },
    start: [4, 7, 4],
    addFault: addGpsSpikes,
  },
  sensorFaults: {
    stats: { ...planRide(31.6, 27.4, 8), recorder: RECORDERS.lapwright },
    start: [6, 15, 12],
    addFault: addSensorFaults,
  },
  idleTail: {
    stats: { ...planRun(5.6, 325, 7), recorder: RECORDERS.lapwright, routeStyle: 'streets' },
    start: [8, 18, 21],
    addFault: (content) => appendIdleTail(content, 2820),
  },
  longStop: {
    stats: { ...planRide(38.2, 26.3, 10), pauseSec: 1080 },
    start: [10, 16, 47],
    addFault: convertPauseToStop,
  },
  missingElevationGain: {
    stats: { ...planRun(9.3, 341, 24), recorder: RECORDERS.lapwright, routeStyle: 'trail' },
    start: [11, 6, 53],
    addFault: removeElevationGain,
  },
  twoParts: {
    stats: { ...planRun(10.4, 320, 11), pauseSec: 180 },
    start: [13, 9, 20],
    addFault: separateAtPauses,
  },
  deadBattery: {
    stats: planRun(21.0975, 270, 4),
    start: [15, 17, 30],
    addFault: stopAt15Km,
  },
  gpsDrift: {
    stats: planRun(9.61, 342, 6),
    start: [17, 18, 40],
    addFault: addGpsDrift,
  },
  missingAltitudes: {
    stats: { ...planWalk(6.8, 700, 14), recorder: RECORDERS.strava, levels: {} },
    start: [20, 10, 48],
    addFault: removeAltitudes,
  },
  missedLap: {
    stats: { ...planRun(7, 288, 5), recorder: RECORDERS.lapwright, lapDistanceM: 1000 },
    start: [22, 18, 5],
    addFault: removeLapMark,
  },
  miscountedLengths: {
    stats: { ...planSwim(10, MISCOUNTED_SWIM_SEC / 10), recorder: RECORDERS.lapwright },
    start: [24, 19, 10],
    addFault: addMiscountedLengths,
  },
  wrongPool: {
    stats: { ...planSwim(12, 120), recorder: RECORDERS.lapwright },
    start: [27, 19, 25],
    addFault: addDoubledLengths,
  },
} satisfies Record<string, Problem>;

export type ProblemName = keyof typeof PROBLEMS;

/** The same run, saved by two apps. */
function createDuplicates(nowMs: number): WorkoutSeed[] {
  const startMs = getScheduledMs(nowMs, 6, 8, 5);
  return [
    createWorkoutSeed({ ...planRun(7.42, 322, 9), seed: 9001, startMs }),
    createWorkoutSeed({
      ...planRun(7.38, 323, 9),
      seed: 9001,
      startMs: startMs + 12_000,
      recorder: RECORDERS.lapwright,
      levels: {},
    }),
  ];
}

/** Returns the workout with the named problem as it really went. */
export function createCleanSeed(name: ProblemName, nowMs: number): WorkoutSeed {
  const { stats, start }: Problem = PROBLEMS[name];
  const [dayCount] = start;
  const startMs = getScheduledMs(nowMs, ...start);
  return createWorkoutSeed({ ...stats, seed: 9100 + dayCount, startMs });
}

/** Returns the workout that has the named problem, or both parts for `twoParts`. */
export function createProblemSeeds(name: ProblemName, nowMs: number): WorkoutSeed[] {
  const { addFault }: Problem = PROBLEMS[name];
  const cleanSeed = createCleanSeed(name, nowMs);
  const contents = [addFault(createSeedContent(cleanSeed))].flat();
  return contents.map(({ series, summaryStats, route, ...attributes }) => ({
    ...cleanSeed,
    attributes,
    createRecording: () => ({ series, route }),
  }));
}

/** Returns recent workouts with each fault that the repair tools fix. */
export function createProblemWorkouts(nowMs: number): WorkoutSeed[] {
  const names = Object.keys(PROBLEMS) as ProblemName[];
  return [
    ...createDuplicates(nowMs),
    ...createTwoDeviceRide(nowMs),
    ...names.flatMap((name) => createProblemSeeds(name, nowMs)),
  ];
}
