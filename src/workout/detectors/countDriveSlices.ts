import { filterInBatches, findIndexInBatches } from '@/utils/batches';
import { clampValue } from '@/utils/math';
import type { Task } from '@/utils/task';
import { isAthleteMoving, isStationary, SLICE_DURATION_MS, type MotionSlice } from './motionSlices';

const SLICES_PER_MINUTE = 60_000 / SLICE_DURATION_MS;
const MIN_DRIVING_COUNT = SLICES_PER_MINUTE;
/** A GPS error makes fewer consecutive slices too fast. */
const MIN_CONSECUTIVE_DRIVING_COUNT = 3;
/** In meters per second. Every drive reaches it, and no runner's interval does. */
const MIN_TOP_SPEED = 10;
/** A car passes through an athlete's speeds, but does not stay at them for this long. */
const SUSTAINED_COUNT = 3 * SLICES_PER_MINUTE;
/** The time in which a car gets from its parking space up to speed. */
const PARKING_COUNT = SLICES_PER_MINUTE;
/** More movement beyond a drive than this, or than this fraction of all, is a workout too. */
export const MAX_WALK_COUNT = 10 * SLICES_PER_MINUTE;
const MAX_WALK_FRACTION = 1 / 3;

/** Returns the index after the last `driving` slice that precedes the workout, or 0. */
function* findDrivingEndIndex(slices: readonly MotionSlice[]): Task<number> {
  const { length: totalCount } = yield* filterInBatches(slices, isAthleteMoving);
  const maxWalkCount = clampValue(totalCount * MAX_WALK_FRACTION, SUSTAINED_COUNT, MAX_WALK_COUNT);
  let [endIndex, drivingCount, activeCount, movingCount] = [0, 0, 0, 0];
  const isInWorkout = (slice: MotionSlice, index: number): boolean => {
    drivingCount = slice.state === 'driving' ? drivingCount + 1 : 0;
    activeCount = slice.state === 'active' ? activeCount + 1 : 0;
    if (isAthleteMoving(slice)) movingCount += 1;
    if (drivingCount >= (movingCount > PARKING_COUNT ? MIN_CONSECUTIVE_DRIVING_COUNT : 1)) {
      endIndex = index + 1;
      movingCount = 0;
    }
    return activeCount >= SUSTAINED_COUNT || movingCount > maxWalkCount;
  };
  return (yield* findIndexInBatches(slices, isInWorkout)) < 0 ? 0 : endIndex;
}

/** Counts the slices of a leading drive and of the walk to it. Returns 0 if there is no drive. */
export function* countDriveSlices(slices: readonly MotionSlice[]): Task<number> {
  const endIndex = yield* findDrivingEndIndex(slices);
  const drivingSlices = yield* filterInBatches(
    slices.slice(0, endIndex),
    ({ state }) => state === 'driving',
  );
  const isDrive =
    drivingSlices.length >= MIN_DRIVING_COUNT &&
    drivingSlices.some(({ speed }) => (speed ?? 0) >= MIN_TOP_SPEED);
  if (!isDrive) return 0;
  const parkingSlices = slices.slice(endIndex, endIndex + PARKING_COUNT);
  return endIndex + Math.max(parkingSlices.findIndex(isStationary), 0);
}
