import { getDistanceM } from '@/utils/geo';
import type { SeriesMetricKind } from '@/workout/model/metric';
import type { RoutePoint } from '@/workout/model/route';
import type { WorkoutContent } from '@/workout/model/workout';
import { sumSampleValues } from '@/workout/series/samples';
import { movePoint } from '@dev/sampleData/idleRecording';
import { createProblemSeeds, type ProblemName } from '@dev/sampleData/problemWorkouts';
import { createSeedContent } from '@dev/sampleData/workoutSeed';
import { buildContent, buildPoint, buildSample, buildSeries, NOW_MS } from './workouts';

export function buildProblemWorkout(name: ProblemName): WorkoutContent {
  return createSeedContent(createProblemSeeds(name, NOW_MS)[0]);
}

/** Returns a series with one of `values` every `intervalSec` from the start. */
export function buildInstantSeries(kind: SeriesMetricKind, values: number[], intervalSec = 1) {
  return buildSeries(
    kind,
    values.map((value, index) => buildSample(index * intervalSec, index * intervalSec, value)),
  );
}

/** Returns a route due north, with one point a second. */
export function buildRoute(...legs: [durationSec: number, speed: number][]): RoutePoint[] {
  const speeds = legs.flatMap(([durationSec, speed]) => Array<number>(durationSec).fill(speed));
  let northM = 0;
  return [0, ...speeds].map((speed, offsetSec) => buildPoint(offsetSec, (northM += speed)));
}

/** Returns `route` with the points at `indexes` moved east by `offsetM`. */
export function displacePoints(route: RoutePoint[], indexes: number[], offsetM: number) {
  return route.map((point, index) =>
    indexes.includes(index) ? movePoint(point, offsetM, 0) : point,
  );
}

/** Returns a run along `route` whose distance samples are the steps between its points. */
export function buildRunAlong(route: RoutePoint[]): WorkoutContent {
  const samples = route.slice(1).map((point, index) => ({
    startMs: route[index].timeMs,
    endMs: point.timeMs,
    value: getDistanceM(route[index], point),
  }));
  return buildContent({
    endMs: route[route.length - 1].timeMs,
    route,
    totals: { distance: sumSampleValues(samples) },
    series: { distance: buildSeries('distance', samples) },
  });
}
