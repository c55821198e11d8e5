import type { Task } from '@/utils/task';
import { clipRange, getDurationMs } from '@/utils/timeRanges';
import { listLegs } from '../model/legs';
import type { WorkoutContent } from '../model/workout';
import { setSamples } from '../series/contentSeries';
import { MAX_RESTING_HEART_RATE } from '../series/restingHeartRate';
import { MAX_WALK_COUNT } from './countDriveSlices';
import { findIdleEdges } from './findIdleEdges';
import type { TrimSuggestion } from './findings';
import { findRestingEnd } from './findRestingEnd';
import { findSpikes, type SpikeReport } from './findSpikes';
import {
  computeMotionSlices,
  hasDetailedDistance,
  isAthleteMoving,
  SLICE_DURATION_MS,
  type MotionSlice,
} from './motionSlices';

/** The 15 slices beyond `MAX_WALK_COUNT` are shorter than any idle edge. */
const EDGE_WINDOW_MS = (MAX_WALK_COUNT + 15) * SLICE_DURATION_MS;

const MIN_KEPT_LEG_MS = 180_000;

/** A swim that recorded no movement looks idle, but the athlete marked it as a leg. */
function isEveryLegKept(content: WorkoutContent, { edge, timeMs }: TrimSuggestion): boolean {
  return listLegs(content).every((leg) => {
    const keptMs = edge === 'start' ? leg.endMs - timeMs : timeMs - leg.startMs;
    return keptMs >= Math.min(getDurationMs(leg), MIN_KEPT_LEG_MS);
  });
}

/** A fast path that reads `EDGE_WINDOW_MS` at each edge, and builds no distance curve. */
function* isActiveAtEdges(content: WorkoutContent): Task<boolean> {
  const { startMs, endMs } = content;
  const isHeartRateDecisive = !hasDetailedDistance(content);
  const isMoving = (slice: MotionSlice): boolean =>
    slice.state === 'unknown'
      ? isHeartRateDecisive && (slice.heartRate ?? 0) > MAX_RESTING_HEART_RATE
      : isAthleteMoving(slice);
  for (const window of [
    { startMs, endMs: startMs + EDGE_WINDOW_MS },
    { startMs: endMs - EDGE_WINDOW_MS, endMs },
  ]) {
    const part = { ...setSamples(content, 'distance', []), ...clipRange(window, content) };
    const slices = yield* computeMotionSlices(part);
    const hasDrive = slices.some(({ state }) => state === 'driving');
    if (hasDrive || slices.filter(isMoving).length <= MAX_WALK_COUNT) return false;
  }
  return true;
}

/**
 * Returns a cut for the start, the end or both, where the recording is idle or is a drive. A caller
 * that has the `spikeReport` of `content` passes it, to save the search.
 */
export function* findTrimSuggestions(
  content: WorkoutContent,
  spikeReport?: SpikeReport,
): Task<TrimSuggestion[]> {
  const { filteredContent, faultsByKind } = spikeReport ?? (yield* findSpikes(content));
  if (yield* isActiveAtEdges(filteredContent)) return [];
  const slices = yield* computeMotionSlices(filteredContent, faultsByKind.gps);
  const { start, end } = yield* findIdleEdges(slices);
  const endCut = end ?? (yield* findRestingEnd(content, slices));
  if (start && endCut && endCut.timeMs <= start.timeMs) return [];
  return [start, endCut]
    .filter((cut) => cut !== null)
    .filter((cut) => isEveryLegKept(content, cut));
}
