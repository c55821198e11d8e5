import type { TimeRange } from '@/types/time';
import { filterInBatches, mapInBatches } from '@/utils/batches';
import { mergeSorted } from '@/utils/mergeSorted';
import type { Task } from '@/utils/task';
import { compareRanges } from '@/utils/timeRanges';
import type { MetricSample, MetricSeries } from '../model/metric';
import type { WorkoutContent } from '../model/workout';
import { getSampledRange, getSamples, hasRecording, setSamples } from '../series/contentSeries';
import { isNearTotal } from '../series/isSameTotal';
import { MIN_DROPOUT_MS } from '../series/sampleGaps';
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

/** Returns the recorded steps outside the time of `cadence` as instants, which have no rate. */
function* listOutsideSteps(content: WorkoutContent, cadence: MetricSeries): Task<MetricSample[]> {
  if (!hasRecording(content, 'steps')) return [];
  const range = getSampledRange(cadence);
  const isOutside = ({ startMs, endMs }: TimeRange): boolean =>
    (startMs >= range.endMs && endMs > range.endMs + MIN_DROPOUT_MS) ||
    (endMs <= range.startMs && startMs < range.startMs - MIN_DROPOUT_MS);
  const samples = yield* filterInBatches(getSamples(content, 'steps'), isOutside);
  return yield* mapInBatches(samples, ({ startMs, endMs, value }) => {
    const middleMs = Math.round((startMs + endMs) / 2);
    return { startMs: middleMs, endMs: middleMs, value };
  });
}

/**
 * For a store that derives cadence from step samples: gives `content` step samples that have its
 * cadence and add up to its step total. Those that do both already stay as they are.
 */
export function* storeCadenceAsSteps(content: WorkoutContent): Task<WorkoutContent> {
  const { cadence, steps } = content.series;
  if (!cadence || (steps && (yield* hasCadenceAndTotal(steps, cadence, content.totals.steps))))
    return content;
  const outsideSteps = yield* listOutsideSteps(content, cadence);
  const insideCount = (content.totals.steps ?? 0) - (yield* sumSamples(outsideSteps));
  const insideSteps = yield* convertCadenceToSteps(
    cadence.samples,
    content,
    Math.max(insideCount, 0),
  );
  if (insideSteps.length === 0) return content;
  const samples = yield* mergeSorted(insideSteps, outsideSteps, compareRanges);
  return setSamples(content, 'steps', samples, cadence.isManual);
}
