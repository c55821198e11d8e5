import { findRangeAt } from '@/formats/archives/apple/recordFile';
import type { Task } from '@/utils/task';
import { getStrokeStyle } from '@/workout/appleEvents/strokeStyles';
import { isPoolLength } from '@/workout/model/laps';
import type { TotalsByKind } from '@/workout/model/metric';
import type { PassthroughFields } from '@/workout/model/passthrough';
import type { RoutePoint } from '@/workout/model/route';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { isSameTotal } from '@/workout/series/isSameTotal';
import { createMixedSeries, getSampleOrigin } from '@/workout/series/sampleOrigins';
import type { NormalizedWorkout } from '@/workout/store/storeLoss';
import { buildLapEvents, parseLaps } from './lapEvents';
import { buildMultisportFields } from './legs';
import { omitImpliedFields, resolveFields } from './passthrough';
import { DESCENT_BASIS_KEY, updateWorkoutSummaries } from './summaries';

/** A descent whose climb has changed follows from the new climb and the change in altitude. */
function updateDescent({ totals, route, passthrough }: WorkoutContent): TotalsByKind {
  const { descent, elevation } = totals;
  if (descent === undefined || elevation === undefined) return totals;
  if (isSameTotal(elevation, Number(passthrough[DESCENT_BASIS_KEY] ?? elevation))) return totals;
  const hasAltitude = ({ altM }: RoutePoint): boolean => altM !== null;
  const startAltM = route.find(hasAltitude)?.altM ?? null;
  if (startAltM === null) return totals;
  const endAltM = [...route].reverse().find(hasAltitude)?.altM ?? startAltM;
  return { ...totals, descent: Math.max(elevation - (endAltM - startAltM), 0) };
}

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

/** Apple Watch repeats the style of each length on its stroke count, where other apps read it. */
function* updateStrokeStyles(content: WorkoutContent): Task<WorkoutContent> {
  const { swimStrokes } = content.series;
  const lengths = content.laps.filter(isPoolLength);
  if (!swimStrokes || lengths.length === 0) return content;
  const styled = yield* createMixedSeries(swimStrokes, (sample) => {
    const { isManual, passthrough } = getSampleOrigin(swimStrokes, sample);
    const stroke = findRangeAt(lengths, (sample.startMs + sample.endMs) / 2)?.stroke;
    const style = stroke && { HKSwimmingStrokeStyle: getStrokeStyle(stroke) };
    return { isManual, passthrough: { ...passthrough, ...style } };
  });
  return { ...content, series: { ...content.series, swimStrokes: styled } };
}

export function* normalizeFields(requested: WorkoutContent): Task<NormalizedWorkout> {
  const content = {
    ...requested,
    totals: updateDescent(requested),
    poolLengthM: requested.activityType === 'poolSwimming' ? requested.poolLengthM : null,
    passthrough: normalizePassthrough(requested),
  };
  const lapEvents = buildLapEvents(content);
  yield;
  const laps = yield* parseLaps(lapEvents, content);
  return { content: yield* updateStrokeStyles({ ...content, laps }), losses: [] };
}
