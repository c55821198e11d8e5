import type { TimeRange } from '@/types/time';
import { interpolateValue } from '@/utils/math';
import { subtractRanges } from '@/utils/timeRanges';
import type { MetricSeries, SeriesMetricKind, SeriesStats } from '../model/metric';
import { METRIC_DEFINITIONS } from '../model/metrics';
import { getActiveMs } from '../model/timeline';
import type { WorkoutTimeline } from '../model/workout';
import { createWeightGetter } from '../series/seriesStats';

const MIN_SAMPLE_COUNT = 10;
const MAX_SAMPLE_COUNT = 200;

/** One sample has the maximum. The others offset it, and must stay above the metric's minimum. */
function getRequiredSampleCount(kind: SeriesMetricKind, { avg, max }: SeriesStats): number {
  if (max <= avg) return MIN_SAMPLE_COUNT;
  const { min } = METRIC_DEFINITIONS[kind];
  return Math.max(MIN_SAMPLE_COUNT, Math.ceil((2 * (max - min)) / (avg - min)));
}

/** False when the average is so near the metric's minimum that nothing can offset the maximum. */
export function canGenerateSeries(kind: SeriesMetricKind, stats: SeriesStats): boolean {
  return getRequiredSampleCount(kind, stats) <= MAX_SAMPLE_COUNT;
}

/** Divides the active time into `multiplier` times at least `minCount` ranges of about equal length. */
function divideActiveTime(
  timeline: WorkoutTimeline,
  minCount: number,
  multiplier: number,
): TimeRange[] {
  const activeMs = getActiveMs(timeline);
  return subtractRanges(timeline, timeline.pauses).flatMap(({ startMs, endMs }) => {
    const count = multiplier * Math.ceil((minCount * (endMs - startMs)) / activeMs);
    const getBoundaryMs = (index: number): number =>
      Math.round(interpolateValue(startMs, endMs, index / count));
    return Array.from({ length: count }, (_, index) => ({
      startMs: getBoundaryMs(index),
      endMs: getBoundaryMs(index + 1),
    }));
  });
}

/**
 * Returns evenly spaced samples whose time-weighted mean and maximum are as given. `intervals` cover
 * all of the active time, of which `timeline` must have some.
 */
export function generateSeries(
  kind: SeriesMetricKind,
  { avg, max }: { avg: number; max: number | null },
  timeline: WorkoutTimeline,
  sampleShape: 'instants' | 'intervals',
): MetricSeries {
  const stats = { avg, max: max ?? avg };
  const sampleCount = Math.min(getRequiredSampleCount(kind, stats), MAX_SAMPLE_COUNT);
  // Both give constant samples, so their number tells a maximum that equals the average from none.
  const multiplier = max !== null && max <= avg ? 2 : 1;
  const samples = divideActiveTime(timeline, sampleCount, multiplier).map(({ startMs, endMs }) => ({
    startMs,
    endMs: sampleShape === 'intervals' ? endMs : startMs,
    value: stats.avg,
  }));
  const flatSeries = { kind, samples, isManual: true };
  if (stats.max <= stats.avg) return flatSeries;

  const getWeight = createWeightGetter(flatSeries, timeline.pauses);
  const weights = samples.map((_, index) => getWeight(index));
  const peakWeight = Math.min(...weights);
  const peakIndex = weights.lastIndexOf(peakWeight);
  const otherWeight = weights.reduce((sum, weight) => sum + weight) - peakWeight;
  const otherValue = stats.avg - ((stats.max - stats.avg) * peakWeight) / otherWeight;
  return {
    ...flatSeries,
    samples: samples.map((sample, index) => ({
      ...sample,
      value: index === peakIndex ? stats.max : otherValue,
    })),
  };
}
