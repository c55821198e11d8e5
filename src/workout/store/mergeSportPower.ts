import type { Task } from '@/utils/task';
import { SPORT_POWER_KINDS } from '../model/sportKinds';
import type { WorkoutContent } from '../model/workout';
import { mergeRateSeries } from '../series/sportRates';
import type { StoreCapabilities } from './healthStore';

/** Where the store has one type of power for all sports, each sport's becomes the workout's own. */
export function* mergeSportPower(
  content: WorkoutContent,
  capabilities: StoreCapabilities,
): Task<WorkoutContent> {
  const { activityType, series } = content;
  if (series.power || !capabilities.getMetricStorage(activityType, 'power')) return content;
  const isHeldBySport = SPORT_POWER_KINDS.some((kind) =>
    capabilities.getMetricStorage(activityType, kind),
  );
  const power = isHeldBySport ? undefined : yield* mergeRateSeries(content, 'power');
  if (!power) return content;
  const { runPower, ridePower, ...otherSeries } = series;
  return { ...content, series: { ...otherSeries, power } };
}
