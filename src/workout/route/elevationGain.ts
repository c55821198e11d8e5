import { millisecondsInMinute } from 'date-fns/constants';
import type { TimeRange } from '@/types/time';
import { forEachInBatches, mapInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { RoutePoint } from '../model/route';
import { getPausedMs } from '../model/timeline';

const SMOOTHING_RADIUS = 2;
const DIRECTION_THRESHOLD_M = 3;
/** A step of over a minute and of this many times the one before it is a loss of signal. */
const MIN_GAP_RATIO = 10;

/** The altitudes between two pauses or losses of signal, which are smoothed together. */
interface AltitudeProfile {
  points: { altM: number; routeIndex: number }[];
  /** True after a loss of signal, whose rise counts. */
  isContinuation: boolean;
}

function* listProfiles(
  route: readonly RoutePoint[],
  pauses: readonly TimeRange[],
): Task<AltitudeProfile[]> {
  const profiles: AltitudeProfile[] = [];
  let previousMs = 0;
  let previousStepMs = 0;
  const addPoint = ({ altM, timeMs }: RoutePoint, routeIndex: number): void => {
    if (altM === null) return;
    const stepMs = profiles.length === 0 ? 0 : timeMs - previousMs;
    const isStart = profiles.length === 0 || getPausedMs(previousMs, timeMs, pauses) > 0;
    const isGap = stepMs > millisecondsInMinute && stepMs > previousStepMs * MIN_GAP_RATIO;
    if (isStart || isGap) profiles.push({ points: [], isContinuation: !isStart });
    profiles[profiles.length - 1].points.push({ altM, routeIndex });
    previousMs = timeMs;
    previousStepMs = stepMs;
  };
  yield* forEachInBatches(route, addPoint);
  return profiles;
}

/** Returns the centered 5-point mean. The window narrows at both ends, so it stays centered. */
function getSmoothedAltitude({ points }: AltitudeProfile, index: number): number {
  const radius = Math.min(SMOOTHING_RADIUS, index, points.length - 1 - index);
  let sum = 0;
  for (let offset = -radius; offset <= radius; offset += 1) sum += points[index + offset].altM;
  return sum / (2 * radius + 1);
}

/** A change of direction counts once it passes the threshold, and then the whole climb counts. */
function* forEachClimb(
  profiles: readonly AltitudeProfile[],
  addClimb: (climbM: number, routeIndex: number) => void,
): Task<void> {
  let isClimbing = false;
  // The highest altitude of the current climb, or the lowest of the current descent.
  let extremeM = 0;
  for (const profile of profiles) {
    if (!profile.isContinuation) {
      isClimbing = false;
      extremeM = profile.points[0].altM;
    }
    const visitPoint = ({ routeIndex }: { routeIndex: number }, index: number): void => {
      const altitudeM = getSmoothedAltitude(profile, index);
      const changeM = altitudeM - extremeM;
      const isRising = changeM > 0;
      if (isRising !== isClimbing && Math.abs(changeM) < DIRECTION_THRESHOLD_M) return;
      if (isRising) addClimb(changeM, routeIndex);
      isClimbing = isRising;
      extremeM = altitudeM;
    };
    yield* forEachInBatches(profile.points, visitPoint);
  }
}

/** Returns the climb in whole meters, or null if no point has an altitude. A pause adds no climb. */
export function* computeElevationGain(
  route: readonly RoutePoint[],
  pauses: readonly TimeRange[],
): Task<number | null> {
  const profiles = yield* listProfiles(route, pauses);
  let gainM = 0;
  yield* forEachClimb(profiles, (climbM) => (gainM += climbM));
  return profiles.length > 0 ? Math.round(gainM) : null;
}

/** Returns the climb from the start at each point. */
export function* computeCumulativeClimbs(
  route: readonly RoutePoint[],
  pauses: readonly TimeRange[],
): Task<number[]> {
  const profiles = yield* listProfiles(route, pauses);
  const climbsM = new Float64Array(route.length);
  yield* forEachClimb(profiles, (climbM, index) => (climbsM[index] = climbM));
  let gainM = 0;
  return yield* mapInBatches(route, (_point, index) => (gainM += climbsM[index]));
}
