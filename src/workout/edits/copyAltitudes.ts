import type { YieldControl } from '@/types/time';
import { filterInBatches, mapInBatches } from '@/utils/batches';
import { getDistanceM } from '@/utils/geo';
import { interpolateTable } from '@/utils/math';
import type { RoutePoint } from '../model/route';
import type { WorkoutContent } from '../model/workout';
import { computeElevationGain } from '../route/elevationGain';
import { computeCumulativeDistances } from '../route/routeLength';
import { scaleTotal } from './scaleTotal';

const PROBE_COUNT = 50;
/** Two routes are the same course when this share of the probes is within `MAX_SEPARATION_M`. */
const MIN_MATCHING_FRACTION = 0.9;
const MAX_SEPARATION_M = 300;

type AltitudeResult = { content: WorkoutContent } | { refusal: 'noAltitudes' | 'otherCourse' };

/** Returns, for each point, a position that is comparable between two recordings of one course. */
type ComputePositions = (
  route: readonly RoutePoint[],
  yieldControl: YieldControl,
) => Promise<number[]>;

const computeTimes: ComputePositions = (route, yieldControl) =>
  mapInBatches(route, (point) => point.timeMs, yieldControl);

const computeDistanceFractions: ComputePositions = async (route, yieldControl) => {
  const distancesM = await computeCumulativeDistances(route, [], yieldControl);
  const totalM = Math.max(distancesM[distancesM.length - 1], 1);
  return mapInBatches(distancesM, (distanceM) => distanceM / totalM, yieldControl);
};

/** Returns `route` with the altitudes of `source`, or null if equal positions lie far apart. */
async function transferAltitudes(
  route: readonly RoutePoint[],
  source: readonly RoutePoint[],
  computePositions: ComputePositions,
  yieldControl: YieldControl,
): Promise<RoutePoint[] | null> {
  const positions = await computePositions(route, yieldControl);
  const sourcePositions = await computePositions(source, yieldControl);
  const lats = await mapInBatches(source, (point) => point.lat, yieldControl);
  const lons = await mapInBatches(source, (point) => point.lon, yieldControl);
  const altitudes = await mapInBatches(source, (point) => point.altM ?? 0, yieldControl);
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
  return mapInBatches(
    route,
    (point, index) => ({ ...point, altM: readSource(altitudes, index) }),
    yieldControl,
  );
}

/**
 * Gives the route of `content` the altitudes of the first track that follows the same course, and
 * recomputes the elevation gain. Points are matched by time, or else by share of the distance.
 */
export async function copyAltitudes(
  content: WorkoutContent,
  tracks: readonly Pick<WorkoutContent, 'route'>[],
  yieldControl: YieldControl,
): Promise<AltitudeResult> {
  let hasAltitudes = false;
  for (const track of tracks) {
    const source = await filterInBatches(track.route, (point) => point.altM !== null, yieldControl);
    if (source.length === 0) continue;
    hasAltitudes = true;
    const route =
      (await transferAltitudes(content.route, source, computeTimes, yieldControl)) ??
      (await transferAltitudes(content.route, source, computeDistanceFractions, yieldControl));
    if (!route) continue;
    const gainM = await computeElevationGain(route, content.pauses, yieldControl);
    return { content: await scaleTotal({ ...content, route }, 'elevation', gainM, yieldControl) };
  }
  return { refusal: hasAltitudes ? 'otherCourse' : 'noAltitudes' };
}
