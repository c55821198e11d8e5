import type { MetricSeries } from '@/workout/model/metric';
import { getSampleOrigin } from '@/workout/series/sampleOrigins';

export function listSampleOrigins(series: MetricSeries) {
  return series.samples.map((sample) => {
    const { isManual, passthrough } = getSampleOrigin(series, sample);
    return { isManual, passthrough };
  });
}
