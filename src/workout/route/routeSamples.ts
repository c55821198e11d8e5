import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { MetricSample } from '../model/metric';
import type { RoutePoint } from '../model/route';

/** Returns an instant for each point for which `getValue` is not null. */
export function* listRouteSamples(
  route: readonly RoutePoint[],
  getValue: (point: RoutePoint) => number | null,
): Task<MetricSample[]> {
  const samples: MetricSample[] = [];
  yield* forEachInBatches(route, (point) => {
    const value = getValue(point);
    if (value !== null) samples.push({ startMs: point.timeMs, endMs: point.timeMs, value });
  });
  return samples;
}

export function listAltitudeSamples(route: readonly RoutePoint[]): Task<MetricSample[]> {
  return listRouteSamples(route, ({ altM }) => altM);
}

/** Returns the times of the points, for the functions that measure how a series covers its time. */
export function listPointInstants(route: readonly RoutePoint[]): Task<MetricSample[]> {
  return listRouteSamples(route, () => 0);
}
