import { filterInBatches, mapInBatches } from '@/utils/batches';
import { getDistanceM } from '@/utils/geo';
import { interpolateTable } from '@/utils/math';
import type { Task } from '@/utils/task';
import type { RoutePoint } from '../model/route';
import type { WorkoutContent } from '../model/workout';
import { computeElevationGain } from '../route/elevationGain';
import { computeCumulativeDistances } from '../route/routeLength';
import { setTotal } from './setTotal';

const PROBE_COUNT = 50;
/** Two routes are the same course when this fraction of the probes is within `MAX_SEPARATION_M`. */
const MIN_MATCHING_FRACTION = 0.9;
const MAX_SEPARATION_M = 300;

/** Returns, for each point, a position that is comparable between two recordings of one course. */
type ComputePositions = (route: readonly RoutePoint[]) => Task<number[]>;

const computeTimes: ComputePositions = (route) => mapInBatches(route, (point) => point.timeMs);

function* computeDistanceFractions(route: readonly RoutePoint[]): Task<number[]> {
  const distancesM = yield* computeCumulativeDistances(route, []);
  const totalM = Math.max(distancesM[distancesM.length - 1], 1);
  return yield* mapInBatches(distancesM, (distanceM) => distanceM / totalM);
}

/** Returns `route` with the altitudes of `source`, or null if equal positions lie far apart. */
function* transferAltitudes(
  route: readonly RoutePoint[],
  source: readonly RoutePoint[],
  computePositions: ComputePositions,
): Task<RoutePoint[] | null> {
  const positions = yield* computePositions(route);
  const sourcePositions = yield* computePositions(source);
  const lats = yield* mapInBatches(source, (point) => point.lat);
  const lons = yield* mapInBatches(source, (point) => point.lon);
  const altitudes = yield* mapInBatches(source, (point) => point.altM ?? 0);
  const readSource = (values: number[], index: number): number =>
    interpolateTable(sourcePositions, values, positions[index]);

  const probeIndexes = Array.from({ length: PROBE_COUNT }, (_, probe) =>
    Math.round((probe / (PROBE_COUNT - 1)) * (route.length - 1)),
  );
  const matchingIndexes = probeIndexes.filter((index) => {
    const coordinate = { lat: readSource(lats, index), lon: readSource(lons, index) };
    return getDistanceM(route[index], coordinate) <= MAX_SEPARATION_M;
  });
  if (matchingIndexes.length < PROBE_COUNT * MIN_MATCHING_FRACTION) return null;
  return yield* mapInBatches(route, (point, index) => ({
    ...point,
    altM: readSource(altitudes, index),
  }));
}

/**
 * Gives the route of `content` the altitudes of `sourceRoute`, and recomputes the elevation gain.
 * Points are matched by time, or else by fraction of the distance. Returns null if `sourceRoute`
 * has no altitudes or follows another course.
 */
export function* copyAltitudes(
  content: WorkoutContent,
  sourceRoute: readonly RoutePoint[],
): Task<WorkoutContent | null> {
  const source = yield* filterInBatches(sourceRoute, (point) => point.altM !== null);
  if (source.length === 0 || content.route.length === 0) return null;
  const route =
    (yield* transferAltitudes(content.route, source, computeTimes)) ??
    (yield* transferAltitudes(content.route, source, computeDistanceFractions));
  if (!route) return null;
  return yield* setTotal(
    { ...content, route },
    'elevation',
    yield* computeElevationGain(route, content.pauses),
  );
}

/** Returns the first of `routes` whose altitudes `copyAltitudes` can use, or why there is none. */
export function* findAltitudeSource(
  content: WorkoutContent,
  routes: readonly (readonly RoutePoint[])[],
): Task<readonly RoutePoint[] | 'noAltitudes' | 'otherCourse'> {
  for (const route of routes) {
    if (yield* copyAltitudes(content, route)) return route;
  }
  return routes.some((route) => route.some((point) => point.altM !== null))
    ? 'otherCourse'
    : 'noAltitudes';
}
