import type { MetricSample, MetricSeries } from '@/types/metric';
import type { TimeRange, YieldControl } from '@/types/time';
import type { WorkoutTimeline } from '@/types/workout';
import { mapInBatches } from '@/utils/batches';
import { subtractRanges } from './timeRanges';

/** Spaces the samples evenly in the first active stretch, where they have equal weights. */
export async function refitManualSeries(
  series: MetricSeries,
  _pauses: readonly TimeRange[],
  timeline: WorkoutTimeline,
  yieldControl: YieldControl,
): Promise<MetricSeries> {
  const [stretch = timeline] = subtractRanges(timeline, timeline.pauses);
  const stepMs = Math.floor((stretch.endMs - stretch.startMs) / series.samples.length);
  const moveSample = ({ value }: MetricSample, index: number): MetricSample => {
    const timeMs = stretch.startMs + index * stepMs;
    return { startMs: timeMs, endMs: timeMs, value };
  };
  return { ...series, samples: await mapInBatches(series.samples, moveSample, yieldControl) };
}
