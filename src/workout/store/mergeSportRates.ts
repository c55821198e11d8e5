import type { Task } from '@/utils/task';
import type { MetricKind } from '../model/metric';
import type { WorkoutContent } from '../model/workout';
import { listRateSeries, mergeRateSeries } from '../series/sportRates';
import type { StoreCapabilities } from './healthStore';

/** Where the store has one type of power or speed for all sports, each sport's becomes the workout's. */
export function* mergeSportRates(
  content: WorkoutContent,
  capabilities: StoreCapabilities,
): Task<WorkoutContent> {
  const isStorable = (kind: MetricKind): boolean =>
    capabilities.getMetricStorage(content.activityType, kind) !== null;
  const series = { ...content.series };
  for (const kind of ['power', 'speed'] as const) {
    const recordedKinds = listRateSeries(content, kind).map((rates) => rates.kind);
    if (recordedKinds.length === 0 || recordedKinds.some(isStorable) || !isStorable(kind)) continue;
    for (const recordedKind of recordedKinds) delete series[recordedKind];
    series[kind] = yield* mergeRateSeries(content, kind);
  }
  return { ...content, series };
}
