import { setEntry } from '@/utils/setEntry';
import type { Task } from '@/utils/task';
import type { MetricSeries } from '../model/metric';
import type { WorkoutContent } from '../model/workout';
import { sumSampleValues } from '../series/samples';
import { convertCadenceToSteps } from '../series/stepCadence';

export function setSteps(
  content: WorkoutContent,
  steps: MetricSeries | null,
  total: number | null,
): WorkoutContent {
  return {
    ...content,
    series: setEntry(content.series, 'steps', steps),
    totals: setEntry(content.totals, 'steps', total),
  };
}

/** Replaces the step samples and their total with those that the cadence of `content` gives. */
export function* deriveSteps(content: WorkoutContent): Task<WorkoutContent> {
  const { cadence } = content.series;
  if (!cadence) return setSteps(content, null, null);
  // An interval is a former step sample, whose rate covers all of it even if it spans a pause.
  const hasIntervals = cadence.samples[0].endMs > cadence.samples[0].startMs;
  const timeline = hasIntervals ? { ...content, pauses: [] } : content;
  const steps = yield* convertCadenceToSteps(cadence, timeline);
  return setSteps(content, steps, steps && sumSampleValues(steps.samples));
}
