import type { TimeRange } from '@/types/time';
import { setEntry } from '@/utils/setEntry';
import type { Task } from '@/utils/task';
import { getEnclosingRange } from '@/utils/timeRanges';
import type { MetricSample, MetricSeries, SampledMetricKind } from '../model/metric';
import { getActiveMs } from '../model/timeline';
import type { WorkoutContent } from '../model/workout';
import { isSeriesKind } from '../model/workoutParts';
import { getRouteRange } from '../route/routeSlices';
import { scaleSamples } from './samples';

/** Returns `content` with `samples` as those of `kind`. A series is never empty, so none removes it. */
export function setSamples(
  content: WorkoutContent,
  kind: SampledMetricKind,
  samples: readonly MetricSample[],
  isManual: boolean = content.series[kind]?.isManual ?? false,
): WorkoutContent {
  const previous = content.series[kind];
  if (samples === previous?.samples) return content;
  // Entered samples do not come from the device of the recorded ones that they replace.
  const origins = isManual === previous?.isManual ? previous : { isManual };
  const series = samples.length > 0 ? { ...origins, kind, samples } : null;
  return { ...content, series: setEntry(content.series, kind, series) };
}

export function getSamples(
  { series }: Pick<WorkoutContent, 'series'>,
  kind: SampledMetricKind,
): readonly MetricSample[] {
  return series[kind]?.samples ?? [];
}

export function* scaleSeries(
  content: WorkoutContent,
  kind: SampledMetricKind,
  factor: number,
): Task<WorkoutContent> {
  return setSamples(content, kind, yield* scaleSamples(getSamples(content, kind), factor));
}

/** True for one sample that restates a total, and so tells nothing about when it was gained. */
export function isTotalSample(
  { kind, samples }: MetricSeries,
  { startMs, endMs }: TimeRange,
): boolean {
  const isLong = samples[0].endMs - samples[0].startMs >= (endMs - startMs) / 2;
  return !isSeriesKind(kind) && samples.length === 1 && isLong;
}

export function hasRecording(content: WorkoutContent, kind: SampledMetricKind): boolean {
  const series = content.series[kind];
  return series !== undefined && !isTotalSample(series, content);
}

export function listRecordings(content: WorkoutContent): MetricSeries[] {
  return Object.values(content.series).filter((series) => !isTotalSample(series, content));
}

/** Returns the range from the first recorded sample or point to the last, or null without any. */
export function getRecordedRange(content: WorkoutContent): TimeRange | null {
  const { route } = content;
  const ranges = listRecordings(content).map(getSampledRange);
  if (route.length > 0) ranges.push(getRouteRange(route));
  return ranges.length > 0 ? ranges.reduce(getEnclosingRange) : null;
}

/** Returns the active time after the last point, heart rate or power, or 0 without any. */
export function getTrailingGapMs({
  endMs,
  pauses,
  route,
  series,
}: Pick<WorkoutContent, 'endMs' | 'pauses' | 'route' | 'series'>): number {
  const lastTimesMs = [
    route.at(-1)?.timeMs,
    ...[series.heartRate, series.power].map((rates) => rates?.samples.at(-1)?.endMs),
  ].filter((timeMs) => timeMs !== undefined);
  return lastTimesMs.length > 0
    ? getActiveMs({ startMs: Math.min(Math.max(...lastTimesMs), endMs), endMs, pauses })
    : 0;
}

export function getSampledRange({ samples }: MetricSeries): TimeRange {
  return { startMs: samples[0].startMs, endMs: samples[samples.length - 1].endMs };
}
