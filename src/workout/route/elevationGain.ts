import type { TimeRange, YieldControl } from '@/types/time';
import { forEachInBatches, mapInBatches } from '@/utils/batches';
import type { RoutePoint } from '../model/route';
import { getPausedMs } from '../model/timeline';

const SMOOTHING_RADIUS = 2;
const DIRECTION_THRESHOLD_M = 3;

/** The altitudes between two pauses, each with the index of its point in the route. */
type AltitudeProfile = { altM: number; routeIndex: number }[];

async function listProfiles(
  route: readonly RoutePoint[],
  pauses: readonly TimeRange[],
  yieldControl: YieldControl,
): Promise<AltitudeProfile[]> {
  const profiles: AltitudeProfile[] = [];
  let previousMs = 0;
  const addPoint = ({ altM, timeMs }: RoutePoint, routeIndex: number): void => {
    if (altM === null) return;
    if (profiles.length === 0 || getPausedMs(previousMs, timeMs, pauses) > 0) profiles.push([]);
    profiles[profiles.length - 1].push({ altM, routeIndex });
    previousMs = timeMs;
  };
  await forEachInBatches(route, addPoint, yieldControl);
  return profiles;
}

/** Returns the centered 5-point mean. The window narrows at both ends, so it stays centered. */
function getSmoothedAltitude(profile: AltitudeProfile, index: number): number {
  const radius = Math.min(SMOOTHING_RADIUS, index, profile.length - 1 - index);
  let sum = 0;
  for (let offset = -radius; offset <= radius; offset += 1) sum += profile[index + offset].altM;
  return sum / (2 * radius + 1);
}

/** A change of direction counts once it passes the threshold, and then the whole climb counts. */
async function forEachClimb(
  profiles: readonly AltitudeProfile[],
  addClimb: (climbM: number, routeIndex: number) => void,
  yieldControl: YieldControl,
): Promise<void> {
  for (const profile of profiles) {
    let isClimbing = false;
    // The highest altitude of the current climb, or the lowest of the current descent.
    let extremeM = profile[0].altM;
    const visitPoint = (_point: unknown, index: number): void => {
      const altitudeM = getSmoothedAltitude(profile, index);
      const changeM = altitudeM - extremeM;
      const isRising = changeM > 0;
      if (isRising !== isClimbing && Math.abs(changeM) < DIRECTION_THRESHOLD_M) return;
      if (isRising) addClimb(changeM, profile[index].routeIndex);
      isClimbing = isRising;
      extremeM = altitudeM;
    };
    await forEachInBatches(profile, visitPoint, yieldControl);
  }
}

/** Returns the climb in meters, or null if no point has an altitude. A pause adds no climb. */
export async function computeElevationGain(
  route: readonly RoutePoint[],
  pauses: readonly TimeRange[],
  yieldControl: YieldControl,
): Promise<number | null> {
  const profiles = await listProfiles(route, pauses, yieldControl);
  let gainM = 0;
  await forEachClimb(profiles, (climbM) => (gainM += climbM), yieldControl);
  return profiles.length > 0 ? gainM : null;
}

/** Returns the climb from the start at each point. */
export async function computeCumulativeClimbs(
  route: readonly RoutePoint[],
  pauses: readonly TimeRange[],
  yieldControl: YieldControl,
): Promise<number[]> {
  const profiles = await listProfiles(route, pauses, yieldControl);
  const climbsM = new Float64Array(route.length);
  await forEachClimb(profiles, (climbM, index) => (climbsM[index] = climbM), yieldControl);
  let gainM = 0;
  return mapInBatches(route, (_point, index) => (gainM += climbsM[index]), yieldControl);
}
