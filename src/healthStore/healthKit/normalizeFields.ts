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
    totals: updateDescent(requested),
    poolLengthM: requested.activityType === 'poolSwimming' ? requested.poolLengthM : null,
    passthrough: normalizePassthrough(requested),
  };
  const lapEvents = buildLapEvents(content);
  yield;
  const laps = yield* parseLaps(lapEvents, content);
  return { content: yield* updateStrokeStyles({ ...content, laps }), losses: [] };
}
