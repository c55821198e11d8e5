import type { TimeRange } from '@/types/time';
import { setEntry } from '@/utils/setEntry';
import type { Task } from '@/utils/task';
import { extendLegs } from '../model/legs';
import { TOTAL_METRIC_KINDS } from '../model/metrics';
import type { WorkoutContent } from '../model/workout';
import { getRecordedRange, getSamples, hasRecording, setSamples } from '../series/contentSeries';
import { updateDependents } from './dependents/updateDependents';
import { trimWorkout } from './trimWorkout';

/** Returns the time of the last recorded sample, point, pause or lap; without any, the start. */
export function getRecordingEndMs(content: WorkoutContent): number {
  return [...content.pauses, ...content.laps].reduce(
    (latestMs, { endMs }) => Math.max(latestMs, endMs),
    getRecordedRange(content)?.endMs ?? content.startMs,
  );
}

/** Gives `edited` the totals of `content` that have no recording, which hold whatever the times are. */
export function keepUnrecordedTotals(
  content: WorkoutContent,
  edited: WorkoutContent,
): WorkoutContent {
  const { startMs, endMs } = edited;
  return TOTAL_METRIC_KINDS.filter((kind) => !hasRecording(content, kind)).reduce(
    (result, kind) => {
      const samples = getSamples(content, kind).map(({ value }) => ({ startMs, endMs, value }));
      const totals = setEntry(result.totals, kind, content.totals[kind]);
      return setSamples({ ...result, totals }, kind, samples, content.series[kind]?.isManual);
    },
    edited,
  );
}

/** Widens `content` to `range`, which takes in what was recorded outside its own times. */
export function* extendWorkout(content: WorkoutContent, range: TimeRange): Task<WorkoutContent> {
  const extended = extendLegs(yield* trimWorkout(content, range), content);
  return yield* updateDependents(content, keepUnrecordedTotals(content, extended));
}

/** Sets `endMs`, which must not be before the recording's end. The recording stays where it is. */
export function moveEnd(content: WorkoutContent, endMs: number): Task<WorkoutContent> {
  return endMs > content.endMs
    ? extendWorkout(content, { startMs: content.startMs, endMs })
    : updateDependents(content, keepUnrecordedTotals(content, { ...content, endMs }));
}
