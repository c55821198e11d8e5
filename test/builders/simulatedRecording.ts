import type { ActivityType } from '@/workout/model/activity';
import type { RoutePoint } from '@/workout/model/route';
import type { WorkoutContent } from '@/workout/model/workout';
import { computeElevationGain } from '@/workout/route/elevationGain';
import { completeTask } from '@/utils/task';
import { movePoint } from '@dev/sampleData/idleRecording';
import { createRandomSource } from '@dev/sampleData/random';
import { buildInstantSeries, buildRunAlong } from './repair';
import { buildPoint, START_MS } from './workouts';

export type Stage = [durationSec: number, speed: number, heartRate: number];

/** Returns the error that a sensor adds at an offset from the start. */
type SensorError = (offsetSec: number) => number;

interface RecordingPlan {
  stages: Stage[];
  activityType?: ActivityType;
  intervalSec?: number;
  seed?: number;
  errors?: { position?: SensorError; altitude?: SensorError; heartRate?: SensorError };
}

const HEART_RATE_LAG_SEC = 25;
const COURSE_RADIUS_M = 2000;
const HILL_HEIGHT_M = 20;
const METERS_PER_HILL_RADIAN = 300;

/** Returns an error that is `size` from `fromSec` to `toSec`, with a ramp on each side. */
export function createPulse(
  fromSec: number,
  toSec: number,
  size: number,
  rampSec = 0,
): SensorError {
  return (offsetSec) => {
    const outsideSec = Math.max(fromSec - offsetSec, offsetSec - toSec);
    return outsideSec <= 0 ? size : size * Math.max(1 - outsideSec / rampSec, 0);
  };
}

/** Returns a noisy recording on a hilly circle, with a heart rate that lags behind its stages. */
export function simulateRecording({
  stages,
  activityType = 'running',
  intervalSec = 1,
  seed = 1,
  errors = {},
}: RecordingPlan): WorkoutContent {
  const getRandom = createRandomSource(seed);
  const steps = stages.flatMap((stage) =>
    Array<Stage>(Math.round(stage[0] / intervalSec)).fill(stage),
  );
  const route: RoutePoint[] = [];
  const heartRates: number[] = [];
  let [position, distanceM, heartRate] = [buildPoint(0, 0), 0, stages[0][2]];
  for (const [index, [, speed, targetHeartRate]] of [...steps, steps[0]].entries()) {
    const offsetSec = index * intervalSec;
    const noisyPosition = movePoint(
      position,
      getRandom(0, 0.1 * Math.min(intervalSec, 5)),
      getRandom(0, 7),
    );
    const altM = 400 + HILL_HEIGHT_M * Math.sin(distanceM / METERS_PER_HILL_RADIAN);
    route.push({
      ...movePoint(noisyPosition, errors.position?.(offsetSec) ?? 0, seed),
      timeMs: START_MS + offsetSec * 1000,
      altM: altM + getRandom(-1, 1) + (errors.altitude?.(offsetSec) ?? 0),
    });
    heartRates.push(
      Math.round(heartRate + getRandom(-2, 2) + (errors.heartRate?.(offsetSec) ?? 0)),
    );

    position = movePoint(position, speed * intervalSec, distanceM / COURSE_RADIUS_M);
    distanceM += speed * intervalSec;
    heartRate += (targetHeartRate - heartRate) * (1 - Math.exp(-intervalSec / HEART_RATE_LAG_SEC));
  }
  const run = buildRunAlong(route);
  return {
    ...run,
    activityType,
    totals: { ...run.totals, elevation: completeTask(computeElevationGain(route, []))! },
    series: { ...run.series, heartRate: buildInstantSeries('heartRate', heartRates, intervalSec) },
  };
}

const ATHLETES = [
  { activityType: 'running', speed: 3.3, heartRate: 155 },
  { activityType: 'walking', speed: 1.4, heartRate: 100 },
  { activityType: 'cycling', speed: 8, heartRate: 135 },
  { activityType: 'openWaterSwimming', speed: 0.9, heartRate: 140 },
] as const;

/** Each athlete with a dense and a sparse recording, for `describe.each`. */
export const RECORDING_VARIANTS = ATHLETES.flatMap((athlete, index) =>
  [[0.5, 1, 1, 2][index], [5, 10][index % 2]].map((intervalSec) => ({
    ...athlete,
    intervalSec,
    seed: index + Math.ceil(intervalSec),
  })),
);
