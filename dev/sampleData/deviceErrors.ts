import type { MetricSample } from '@/workout/model/metric';
import type { RoutePoint } from '@/workout/model/route';
import type { WorkoutContent } from '@/workout/model/workout';
import { setSamples } from '@/workout/series/contentSeries';
import { movePoint, sumTotals } from './idleRecording';
import type { RandomSource } from './random';

/** The fraction of a position error that remains at the next point. */
const DRIFT_PERSISTENCE = 0.9;
const DRIFT_STEP_M = 4;
const ALTITUDE_BIAS_M = 18;
/** Fractions of a sample's value. */
const SENSOR_BIAS = 0.015;
const SENSOR_NOISE = 0.02;

function addPositionErrors(route: readonly RoutePoint[], getRandom: RandomSource): RoutePoint[] {
  let errorsM = [0, 0];
  return route.map((point) => {
    errorsM = errorsM.map(
      (errorM) => errorM * DRIFT_PERSISTENCE + getRandom(-DRIFT_STEP_M, DRIFT_STEP_M),
    );
    const moved = movePoint(movePoint(point, errorsM[0], 0), errorsM[1], Math.PI / 2);
    return { ...moved, altM: point.altM && point.altM + ALTITUDE_BIAS_M };
  });
}

/** Returns `content` with the errors of another device: drift, a bias for each sensor, and noise. */
export function addDeviceErrors(content: WorkoutContent, getRandom: RandomSource): WorkoutContent {
  let recorded: WorkoutContent = { ...content, route: addPositionErrors(content.route, getRandom) };
  for (const { kind, samples } of Object.values(content.series)) {
    const factor = 1 + getRandom(-SENSOR_BIAS, SENSOR_BIAS);
    const addError = (sample: MetricSample): MetricSample => {
      const value = sample.value * (factor + getRandom(-SENSOR_NOISE, SENSOR_NOISE));
      return { ...sample, value: kind === 'heartRate' ? Math.round(value) : value };
    };
    recorded = setSamples(recorded, kind, samples.map(addError));
  }
  return sumTotals(recorded);
}
