import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import { sliceOverlapping } from '@/utils/timeRanges';
import { getStrokeStyle } from '@/workout/appleEvents/strokeStyles';
import {
  isPoolLength,
  selectLengths,
  type SwimStroke,
  type WorkoutLap,
} from '@/workout/model/laps';
import type { PassthroughFields } from '@/workout/model/passthrough';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { createMixedSeries, getSampleOrigin } from '@/workout/series/sampleOrigins';
import type { NormalizedWorkout } from '@/workout/store/storeLoss';
import { updateDescent } from './descent';
import { buildLapEvents, parseLaps } from './lapEvents';
import { buildMultisportFields } from './legs';
import { omitImpliedFields, resolveFields } from './passthrough';
import { updateWorkoutSummaries } from './summaries';

function normalizePassthrough(content: WorkoutContent): PassthroughFields {
  const { activityType, totals, series } = content;
  // An edit can change the largest speed sample alone. HealthKit takes the maximum from the samples.
  const entries = Object.entries(resolveFields(content)).filter(
    ([key]) => !(series.speed && key.startsWith('HKMaximumSpeed')),
  );
  const fields = {
    ...buildMultisportFields(content),
    ...omitImpliedFields(Object.fromEntries(entries), activityType),
  };
  return updateWorkoutSummaries(fields, { durationMs: getActiveMs(content), totals });
}

/** Returns the stroke of the lengths that `range` covers or lies in, or null if they have several. */
function findSharedStroke(lengths: readonly WorkoutLap[], range: TimeRange): SwimStroke | null {
  const coveredLengths = selectLengths(lengths, range);
  const selected = coveredLengths.length > 0 ? coveredLengths : sliceOverlapping(lengths, range);
  const strokes = [...new Set(selected.map(({ stroke }) => stroke))];
  return strokes.length === 1 ? strokes[0] : null;
}

/** Apple Watch repeats the style of each length on its stroke count, where other apps read it. */
function* updateStrokeStyles(content: WorkoutContent): Task<WorkoutContent> {
  const { swimStrokes } = content.series;
  const lengths = content.laps.filter(isPoolLength);
  if (!swimStrokes || lengths.length === 0) return content;
  const styled = yield* createMixedSeries(swimStrokes, (sample) => {
    const origin = getSampleOrigin(swimStrokes, sample);
    const stroke = findSharedStroke(lengths, sample);
    if (!stroke) return origin;
    const passthrough = { ...origin.passthrough, HKSwimmingStrokeStyle: getStrokeStyle(stroke) };
    return { isManual: origin.isManual, passthrough };
  });
  return { ...content, series: { ...content.series, swimStrokes: styled } };
}

export function* normalizeFields(requested: WorkoutContent): Task<NormalizedWorkout> {
  const content = {
    ...requested,
    totals: yield* updateDescent(requested),
    poolLengthM: requested.activityType === 'poolSwimming' ? requested.poolLengthM : null,
    passthrough: normalizePassthrough(requested),
  };
  const lapEvents = buildLapEvents(content);
  yield;
  const laps = yield* parseLaps(lapEvents, content);
  return { content: yield* updateStrokeStyles({ ...content, laps }), losses: [] };
}
