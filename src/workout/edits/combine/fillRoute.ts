import type { TimeRange } from '@/types/time';
import { filterInBatches, forEachInBatches, mapInBatches } from '@/utils/batches';
import { interpolateValue } from '@/utils/math';
import { mergeSorted } from '@/utils/mergeSorted';
import type { Task } from '@/utils/task';
import { compareRanges } from '@/utils/timeRanges';
import type { MetricSample } from '@/workout/model/metric';
import { comparePointTimes, type RoutePoint } from '@/workout/model/route';
import { hasGeneratedTimes } from '@/workout/route/generatedTimes';
import { listAltitudeSamples, listPointInstants } from '@/workout/route/routeSamples';
import { areRoutesApart } from '@/workout/route/routeSeparation';
import { listSampleGaps } from '@/workout/series/sampleGaps';
import { keepValue, sliceSamples } from '@/workout/series/samples';
import { createValueReader } from '@/workout/series/valueAtTime';
import type { OrderedPair } from './combineSources';
import { isInDropout } from './fillSeries';

/**
 * Returns the route of `source`, with the points of `fallback` in its gaps outside `pauses`. A route
 * that was elsewhere at the time, such as a virtual one, fills nothing.
 */
export function* fillRoute(
  { source, fallback }: OrderedPair,
  pauses: readonly TimeRange[],
): Task<readonly RoutePoint[]> {
  const { route } = source;
  if ([source, fallback].some(hasGeneratedTimes) || areRoutesApart(route, fallback.route))
    return route;
  const gaps = yield* listSampleGaps(yield* listPointInstants(route));
  const added = yield* filterInBatches(fallback.route, ({ timeMs }) =>
    isInDropout(timeMs, timeMs, gaps, pauses),
  );
  return added.length > 0 ? yield* mergeSorted(route, added, comparePointTimes) : route;
}

/** Two altimeters differ by many meters, so `fallback` is moved to meet `altitudes` at each gap. */
function* fillAltitudes(
  altitudes: readonly MetricSample[],
  fallback: readonly MetricSample[],
): Task<MetricSample[]> {
  const gaps = yield* listSampleGaps(altitudes);
  const [getAltitude, getFallback] = [createValueReader(altitudes), createValueReader(fallback)];
  const getBiasM = (timeMs: number): number | null => {
    const [altitudeM, fallbackM] = [getAltitude(timeMs), getFallback(timeMs)];
    return altitudeM === null || fallbackM === null ? null : altitudeM - fallbackM;
  };
  const added: MetricSample[] = [];
  for (const { startMs, endMs } of gaps) {
    const [startBiasM, endBiasM] = [getBiasM(startMs), getBiasM(endMs)];
    const samples = sliceSamples(fallback, { startMs: startMs + 1, endMs }, keepValue);
    yield* forEachInBatches(samples, (sample) => {
      const biasM =
        startBiasM === null || endBiasM === null
          ? (startBiasM ?? endBiasM ?? 0)
          : interpolateValue(startBiasM, endBiasM, (sample.startMs - startMs) / (endMs - startMs));
      added.push({ ...sample, value: sample.value + biasM });
    });
    yield;
  }
  return yield* mergeSorted(altitudes, added, compareRanges);
}

function* hasAltitudes(
  route: readonly RoutePoint[],
  altitudes: readonly MetricSample[],
): Task<boolean> {
  const ownAltitudes = yield* listAltitudeSamples(route);
  if (ownAltitudes.length !== altitudes.length) return false;
  const differing = yield* filterInBatches(
    altitudes,
    ({ value }, index) => value !== ownAltitudes[index].value,
  );
  return differing.length === 0;
}

/** Gives each point of `route` the altitude that `source` has at its time, or else `fallback`. */
export function* applyAltitudes(
  route: readonly RoutePoint[],
  { source, fallback }: OrderedPair,
): Task<readonly RoutePoint[]> {
  if (areRoutesApart(source.route, fallback.route)) return route;
  const altitudes = yield* fillAltitudes(
    yield* listAltitudeSamples(source.route),
    yield* listAltitudeSamples(fallback.route),
  );
  if (yield* hasAltitudes(route, altitudes)) return route;
  const getAltitude = createValueReader(altitudes);
  return yield* mapInBatches(route, (point) => {
    const altM = getAltitude(point.timeMs) ?? point.altM;
    return altM === point.altM ? point : { ...point, altM };
  });
}
