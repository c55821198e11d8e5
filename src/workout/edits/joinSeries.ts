import { mapInBatches } from '@/utils/batches';
import { setEntry } from '@/utils/setEntry';
import type { Task } from '@/utils/task';
import { divideRange, subtractRanges } from '@/utils/timeRanges';
import type {
  MetricSample,
  MetricSeries,
  SeriesByKind,
  SeriesMetricKind,
  TotalMetricKind,
} from '../model/metric';
import { SERIES_METRIC_KINDS, TOTAL_METRIC_KINDS } from '../model/metrics';
import type { WorkoutContent, WorkoutTimeline } from '../model/workout';
import { isRecordedSeries } from '../model/workoutParts';
import { createFallbackCurves, getRangeFraction } from '../series/progressCurves';
import { refitManualSeries } from '../series/refitManualSeries';

const GENERATED_SAMPLE_DURATION_MS = 30_000;

/**
 * Returns samples that sum to the total of `kind`. Without a route to follow there is one for each
 * stretch between pauses, so that no pace is invented.
 */
function* distributeTotal(content: WorkoutContent, kind: TotalMetricKind): Task<MetricSample[]> {
  const total = content.totals[kind];
  if (!total) return [];
  const curves = yield* createFallbackCurves(content, kind);
  const followsRoute = content.route.length > 0 && (kind === 'distance' || kind === 'elevation');
  const ranges = subtractRanges(content, content.pauses).flatMap((activeRange) =>
    followsRoute ? divideRange(activeRange, GENERATED_SAMPLE_DURATION_MS) : activeRange,
  );
  return yield* mapInBatches(ranges, (range) => ({
    ...range,
    value: total * getRangeFraction(content, range, curves),
  }));
}

/** A store derives a total from its samples, so a part that has only a total gets samples too. */
function* joinTotalSeries(
  kind: TotalMetricKind,
  parts: readonly WorkoutContent[],
): Task<MetricSeries | null> {
  if (parts.every((part) => !part.series[kind])) return null;
  let samples: readonly MetricSample[] = [];
  for (const part of parts) {
    samples = samples.concat(part.series[kind]?.samples ?? (yield* distributeTotal(part, kind)));
  }
  return { kind, samples, isManual: parts.every((part) => part.series[kind]?.isManual ?? true) };
}

/** Typed figures never become part of a recording: beside one, they are dropped. */
function joinRecordings(
  kind: SeriesMetricKind,
  parts: readonly WorkoutContent[],
): MetricSeries | null {
  const [first, second] = parts.map(({ series }) =>
    isRecordedSeries(series[kind]) ? series[kind].samples : [],
  );
  const samples = first.concat(second);
  return samples.length > 0 ? { kind, samples, isManual: false } : null;
}

/** Returns the series of two `parts`, which are in order and do not overlap, on one `timeline`. */
export function* joinSeries(
  parts: readonly WorkoutContent[],
  timeline: WorkoutTimeline,
): Task<SeriesByKind> {
  let series: SeriesByKind = {};
  for (const kind of SERIES_METRIC_KINDS) {
    const joined = joinRecordings(kind, parts) ?? (yield* refitManualSeries(kind, parts, timeline));
    series = setEntry(series, kind, joined);
  }
  for (const kind of TOTAL_METRIC_KINDS) {
    series = setEntry(series, kind, yield* joinTotalSeries(kind, parts));
  }
  return series;
}
