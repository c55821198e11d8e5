import type { TrimSuggestion } from './findings';
import { isStationary, SLICE_DURATION_MS, type MotionSlice } from './motionSlices';

const MIN_IDLE_DURATION_MS = 180_000;
const MIN_DRIVE_DURATION_MS = 60_000;
/** A car passes through an athlete's speeds, but does not stay at them for this long. */
const SUSTAINED_SLICE_COUNT = 180_000 / SLICE_DURATION_MS;
/** The time in which a car gets from its parking space up to speed. */
const PARKING_SLICE_COUNT = 60_000 / SLICE_DURATION_MS;

function getStateDurationMs(slices: readonly MotionSlice[], state: MotionSlice['state']): number {
  return slices.filter((slice) => slice.state === state).length * SLICE_DURATION_MS;
}

function findSustainedActivityIndex(slices: readonly MotionSlice[]): number {
  let activeCount = 0;
  return slices.findIndex(({ state }) => {
    activeCount = state === 'active' ? activeCount + 1 : 0;
    return activeCount === SUSTAINED_SLICE_COUNT;
  });
}

/** Returns the number of slices up to the end of a leading drive, or 0 if there is none. */
function countDriveSlices(slices: readonly MotionSlice[]): number {
  const leadingSlices = slices.slice(0, findSustainedActivityIndex(slices) + 1);
  if (getStateDurationMs(leadingSlices, 'driving') < MIN_DRIVE_DURATION_MS) return 0;
  const driveCount = leadingSlices.map((slice) => slice.state).lastIndexOf('driving') + 1;
  const parkingSlices = slices.slice(driveCount, driveCount + PARKING_SLICE_COUNT);
  return driveCount + Math.max(parkingSlices.findIndex(isStationary), 0);
}

/** `slices` run from `edge` inwards, so one search serves both edges. */
function findIdleEdge(
  slices: readonly MotionSlice[],
  edge: TrimSuggestion['edge'],
): TrimSuggestion | null {
  const driveCount = countDriveSlices(slices);
  const keptIndex = slices.findIndex((slice, index) => index >= driveCount && !isStationary(slice));
  if (keptIndex < 0) return null;
  const timeMs = edge === 'start' ? slices[keptIndex].startMs : slices[keptIndex].endMs;
  if (driveCount > 0) return { edge, reason: 'drive', timeMs };
  const isIdle = getStateDurationMs(slices.slice(0, keptIndex), 'still') >= MIN_IDLE_DURATION_MS;
  return isIdle ? { edge, reason: 'idle', timeMs } : null;
}

/** Returns the cut for each edge of the workout that is idle or is a drive. */
export function findIdleEdges(
  slices: readonly MotionSlice[],
): Record<TrimSuggestion['edge'], TrimSuggestion | null> {
  return { start: findIdleEdge(slices, 'start'), end: findIdleEdge([...slices].reverse(), 'end') };
}
