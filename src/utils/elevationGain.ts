import type { RoutePoint } from '@/types/route';
import type { TimeRange, YieldControl } from '@/types/time';
import { forEachInBatches } from './batches';
import { splitRouteAtPauses } from './routeSegments';

const SMOOTHING_RADIUS = 2;
const DIRECTION_THRESHOLD_M = 3;

/** Returns the centered 5-point mean. The window narrows at both ends, so it stays centered. */
function getSmoothedAltitude(altitudes: readonly number[], index: number): number {
  const radius = Math.min(SMOOTHING_RADIUS, index, altitudes.length - 1 - index);
  let sum = 0;
  for (let offset = -radius; offset <= radius; offset += 1) sum += altitudes[index + offset];
  return sum / (2 * radius + 1);
}

/** A change of direction counts once it passes the threshold, and then the whole climb counts. */
async function sumClimbs(
  altitudes: readonly number[],
  yieldControl: YieldControl,
): Promise<number> {
  let gainM = 0;
  let isClimbing = false;
  // The highest altitude of the current climb, or the lowest of the current descent.
  let extremeM = altitudes[0];
  const addAltitude = (_altitude: number, index: number): void => {
    const altitudeM = getSmoothedAltitude(altitudes, index);
    const changeM = altitudeM - extremeM;
    const isRising = changeM > 0;
    if (isRising !== isClimbing && Math.abs(changeM) < DIRECTION_THRESHOLD_M) return;
    if (isRising) gainM += changeM;
    isClimbing = isRising;
    extremeM = altitudeM;
  };
  await forEachInBatches(altitudes, addAltitude, yieldControl);
  return gainM;
}

/** Returns the climb in meters, or null if no point has an altitude. A pause adds no climb. */
export async function computeElevationGain(
  route: readonly RoutePoint[],
  pauses: readonly TimeRange[],
  yieldControl: YieldControl,
): Promise<number | null> {
  let gainM: number | null = null;
  for (const segment of splitRouteAtPauses(route, pauses)) {
    const altitudes: number[] = [];
    const collectAltitude = ({ altM }: RoutePoint): void => {
      if (altM !== null) altitudes.push(altM);
    };
    await forEachInBatches(segment, collectAltitude, yieldControl);
    if (altitudes.length > 0) gainM = (gainM ?? 0) + (await sumClimbs(altitudes, yieldControl));
  }
  return gainM;
}
