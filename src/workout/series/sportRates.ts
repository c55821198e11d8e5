import { mergeSorted } from '@/utils/mergeSorted';
import type { Task } from '@/utils/task';
import { compareRanges } from '@/utils/timeRanges';
import { ACTIVITY_DEFINITIONS } from '../model/activities';
import type { MetricSeries, PrimarySeriesKind, SeriesMetricKind } from '../model/metric';
import { SPORT_POWER_KINDS } from '../model/sportKinds';
import type { WorkoutContent } from '../model/workout';

const SPORT_KINDS_BY_KIND: Partial<Record<PrimarySeriesKind, readonly SeriesMetricKind[]>> = {
  power: SPORT_POWER_KINDS,
  speed: ['runSpeed', 'rideSpeed'],
  cadence: ['rideCadence'],
};

/** Returns the series of `kind`, or without one those that hold it by sport, as in a triathlon. */
export function listRateSeries(
  { activityType, series }: WorkoutContent,
  kind: PrimarySeriesKind,
): MetricSeries[] {
  if (series[kind]) return [series[kind]];
  if (kind === 'cadence' && ACTIVITY_DEFINITIONS[activityType].cadenceBasis === 'steps') return [];
  return SPORT_KINDS_BY_KIND[kind]?.flatMap((sportKind) => series[sportKind] ?? []) ?? [];
}

/** Returns `listRateSeries` as one series of `kind`. */
export function* mergeRateSeries(
  content: WorkoutContent,
  kind: PrimarySeriesKind,
): Task<MetricSeries | undefined> {
  const [first, ...others] = listRateSeries(content, kind);
  if (!first) return undefined;
  let { samples } = first;
  for (const other of others) samples = yield* mergeSorted(samples, other.samples, compareRanges);
  return { kind, samples, isManual: first.isManual };
}
