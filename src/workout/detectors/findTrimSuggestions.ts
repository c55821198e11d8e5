import type { Task } from '@/utils/task';
import type { WorkoutContent } from '../model/workout';
import { setSamples } from '../series/contentSeries';
import { findIdleEdges } from './findIdleEdges';
import type { TrimSuggestion } from './findings';
import { findRestingEnd } from './findRestingEnd';
import { findSpikes, type SpikeReport } from './findSpikes';
import { computeMotionSlices, isAthleteMoving } from './motionSlices';

/** Clears most workouts without their distance curve, which costs more than all the rest. */
function* isRouteActiveAtEdges(content: WorkoutContent): Task<boolean> {
  if (content.route.length === 0 || !content.series.distance) return false;
  const slices = yield* computeMotionSlices(setSamples(content, 'distance', []));
  if (slices.at(0)?.speed === null || slices.at(-1)?.speed === null) return false;
  const { start, end } = yield* findIdleEdges(slices);
  return !start && !end && slices.some(isAthleteMoving);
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
  if (yield* isRouteActiveAtEdges(filteredContent)) return [];
  const slices = yield* computeMotionSlices(filteredContent, faultsByKind.gps);
  const { start, end } = yield* findIdleEdges(slices);
  return [start, end ?? (yield* findRestingEnd(content, slices))].filter((cut) => cut !== null);
}
