import { mergeSorted } from '@/utils/mergeSorted';
import type { Task } from '@/utils/task';
import { compareRanges } from '@/utils/timeRanges';
import type { MetricSample } from '../model/metric';
import { SPORT_POWER_KINDS } from '../model/sportKinds';
import type { WorkoutContent } from '../model/workout';
import { setSamples } from '../series/contentSeries';
import type { StoreCapabilities } from './healthStore';

/** Where the store has one type of power for all sports, each sport's becomes the workout's own. */
export function* mergeSportPower(
  content: WorkoutContent,
  capabilities: StoreCapabilities,
): Task<WorkoutContent> {
  const { activityType, series } = content;
  if (series.power || !capabilities.getMetricStorage(activityType, 'power')) return content;
  let merged = content;
  let samples: MetricSample[] = [];
  for (const kind of SPORT_POWER_KINDS) {
    if (!series[kind] || capabilities.getMetricStorage(activityType, kind)) continue;
    samples = yield* mergeSorted(samples, series[kind].samples, compareRanges);
    merged = setSamples(setSamples(merged, kind, []), 'power', samples, series[kind].isManual);
  }
  return merged;
}
