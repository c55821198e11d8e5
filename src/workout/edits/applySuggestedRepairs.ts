import type { Task } from '@/utils/task';
import { SPIKE_KINDS } from '../detectors/findings';
import { findTrimSuggestions } from '../detectors/findTrimSuggestions';
import type { WorkoutContent } from '../model/workout';
import { cleanUpWorkout } from './cleanUpWorkout';
import { snapTrimRange, trimWorkout } from './trimWorkout';

/** Returns `content` without its spikes, and with each suggested cut. Stops do not become pauses. */
export function* applySuggestedRepairs(content: WorkoutContent): Task<WorkoutContent> {
  const cuts = yield* findTrimSuggestions(content);
  const cleanContent = yield* cleanUpWorkout(content, SPIKE_KINDS);
  if (cuts.length === 0) return cleanContent;
  const range = {
    startMs: cuts.find(({ edge }) => edge === 'start')?.timeMs ?? content.startMs,
    endMs: cuts.find(({ edge }) => edge === 'end')?.timeMs ?? content.endMs,
  };
  return yield* trimWorkout(cleanContent, snapTrimRange(range, cleanContent));
}
