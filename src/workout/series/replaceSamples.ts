import { setEntry } from '@/utils/setEntry';
import type { MetricSample, SampledMetricKind, SeriesByKind } from '../model/metric';

/** Returns `series` with `samples` as those of `kind`. A series is never empty, so none removes it. */
export function replaceSamples(
  series: SeriesByKind,
  kind: SampledMetricKind,
  samples: readonly MetricSample[],
): SeriesByKind {
  const isManual = series[kind]?.isManual ?? false;
  return setEntry(series, kind, samples.length > 0 ? { kind, samples, isManual } : null);
}
