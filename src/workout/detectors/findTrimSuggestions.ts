import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { removeGpsSpikes } from '../edits/removeGpsSpikes';
import type { MetricSample } from '../model/metric';
import { getActiveMs } from '../model/timeline';
import type { WorkoutContent } from '../model/workout';
import { getSamples } from '../series/contentSeries';
import { MAX_RESTING_HEART_RATE, MIN_RESTING_DROP_BPM } from '../series/restingHeartRate';
import { sumSampleValues } from '../series/samples';
import { findIdleEdges } from './findIdleEdges';
import type { TrimSuggestion } from './findings';
import { computeMotionSlices } from './motionSlices';
const MIN_RESTING_DURATION_MS = 20 * 60_000;

/** For a workout without distance: finds where the heart rate fell to rest and stayed there. */
function* findRestingEnd({ series, pauses }: WorkoutContent): Task<TrimSuggestion[]> {
  const samples = getSamples({ series }, 'heartRate');
  let restIndex = 0;
  const visitSample = ({ value }: MetricSample, index: number): void => {
    if (value > MAX_RESTING_HEART_RATE) restIndex = index + 1;
  };
  yield* forEachInBatches(samples, visitSample);
  if (restIndex === 0 || restIndex === samples.length) return [];

  const getMean = (part: MetricSample[]): number => sumSampleValues(part) / part.length;
  const dropBpm = getMean(samples.slice(0, restIndex)) - getMean(samples.slice(restIndex));
  const timeMs = samples[restIndex].startMs;
  const restMs = getActiveMs({ startMs: timeMs, endMs: samples[samples.length - 1].endMs, pauses });
  const isResting = restMs >= MIN_RESTING_DURATION_MS && dropBpm >= MIN_RESTING_DROP_BPM;
  return isResting ? [{ edge: 'end', reason: 'idle', timeMs }] : [];
}

/** Returns a cut for the start, the end or both, where the recording is idle or is a drive. */
export function* findTrimSuggestions(content: WorkoutContent): Task<TrimSuggestion[]> {
  if (content.route.length === 0 && !content.totals.distance) {
    return yield* findRestingEnd(content);
  }
  const { content: cleanContent } = yield* removeGpsSpikes(content);
  const { start, end } = findIdleEdges(yield* computeMotionSlices(cleanContent));
  return [start, end].filter((suggestion) => suggestion !== null);
}
