import type { Task } from '@/utils/task';
import type { MetricSeries } from '../model/metric';
import type { WorkoutContent } from '../model/workout';
import { setSamples } from '../series/contentSeries';
import { isNearTotal } from '../series/isSameTotal';
import { sumSamples } from '../series/samples';
import { convertCadenceToSteps, convertStepsToCadence } from '../series/stepCadence';

function* hasCadenceAndTotal(
  steps: MetricSeries,
  cadence: MetricSeries,
  total?: number,
): Task<boolean> {
  if (total && !isNearTotal(yield* sumSamples(steps.samples), total)) return false;
  const derived = (yield* convertStepsToCadence(steps))?.samples ?? [];
  if (derived.length !== cadence.samples.length) return false;
  return isNearTotal(yield* sumSamples(derived), yield* sumSamples(cadence.samples));
}

/**
 * For a store that derives cadence from step samples: gives `content` step samples that have its
 * cadence and add up to its step total. Those that do both already stay as they are.
 */
export function* storeCadenceAsSteps(content: WorkoutContent): Task<WorkoutContent> {
  const { cadence, steps } = content.series;
  if (!cadence || (steps && (yield* hasCadenceAndTotal(steps, cadence, content.totals.steps))))
    return content;
  const samples = yield* convertCadenceToSteps(cadence.samples, content, content.totals.steps);
  return samples.length > 0 ? setSamples(content, 'steps', samples, cadence.isManual) : content;
}
