import type { Task } from '@/utils/task';
import type { WorkoutContent } from '@/workout/model/workout';
import { getSamples, scaleSeries, setSamples } from '@/workout/series/contentSeries';
import { sumSamples } from '@/workout/series/samples';
import { convertCadenceToSteps, isCadenceStepRate } from '@/workout/series/stepCadence';

function* countCadenceSteps(content: WorkoutContent): Task<number> {
  return yield* sumSamples(yield* convertCadenceToSteps(getSamples(content, 'cadence'), content));
}

/** Changes the steps, and inversely the stride length, by the factor by which the cadence changed. */
export function* followCadence(
  before: WorkoutContent,
  edited: WorkoutContent,
): Task<WorkoutContent> {
  const factor = (yield* countCadenceSteps(edited)) / (yield* countCadenceSteps(before));
  if (!Number.isFinite(factor) || factor === 0) return edited;
  const isStrideGiven = edited.series.strideLength !== before.series.strideLength;
  const content = yield* scaleSeries(edited, 'strideLength', isStrideGiven ? 1 : 1 / factor);
  if (!isCadenceStepRate(content)) return content;

  const steps = (content.totals.steps ?? 0) * factor;
  const samples = yield* convertCadenceToSteps(getSamples(content, 'cadence'), content, steps);
  return setSamples({ ...content, totals: { ...content.totals, steps } }, 'steps', samples, false);
}
