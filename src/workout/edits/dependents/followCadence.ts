import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import type { WorkoutContent } from '@/workout/model/workout';
import {
  getSampledRange,
  getSamples,
  scaleSeries,
  setSamples,
} from '@/workout/series/contentSeries';
import { prorateByTime, sliceSamples, sumSamples } from '@/workout/series/samples';
import { convertCadenceToSteps, isCadenceStepRate } from '@/workout/series/stepCadence';

function* countCadenceSteps(content: WorkoutContent, range: TimeRange = content): Task<number> {
  const steps = yield* convertCadenceToSteps(getSamples(content, 'cadence'), content);
  return yield* sumSamples(sliceSamples(steps, range, prorateByTime));
}

function* getCadenceFactor(
  before: WorkoutContent,
  edited: WorkoutContent,
  range?: TimeRange,
): Task<number> {
  return (yield* countCadenceSteps(edited, range)) / (yield* countCadenceSteps(before, range));
}

/** A cadence that only goes on longer than the stride length leaves that as it is. */
function* followWithStrideLength(
  before: WorkoutContent,
  edited: WorkoutContent,
): Task<WorkoutContent> {
  const { strideLength } = edited.series;
  if (!strideLength || strideLength !== before.series.strideLength) return edited;
  const factor = yield* getCadenceFactor(before, edited, getSampledRange(strideLength));
  return factor > 0 && factor < Infinity
    ? yield* scaleSeries(edited, 'strideLength', 1 / factor)
    : edited;
}

/** Changes the steps, and inversely the stride length, by the factor by which the cadence changed. */
export function* followCadence(
  before: WorkoutContent,
  edited: WorkoutContent,
): Task<WorkoutContent> {
  const factor = yield* getCadenceFactor(before, edited);
  if (!Number.isFinite(factor) || factor === 0) return edited;
  const content = yield* followWithStrideLength(before, edited);
  if (!isCadenceStepRate(content)) return content;

  const steps = (content.totals.steps ?? 0) * factor;
  const samples = yield* convertCadenceToSteps(getSamples(content, 'cadence'), content, steps);
  return setSamples({ ...content, totals: { ...content.totals, steps } }, 'steps', samples, false);
}
