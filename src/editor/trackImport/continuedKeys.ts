import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import { clipRange, containsRange, getDurationMs, getOverlapMs } from '@/utils/timeRanges';
import { isPoolLength } from '@/workout/model/laps';
import type { MetricSeries } from '@/workout/model/metric';
import { SERIES_METRIC_KINDS, TOTAL_METRIC_KINDS } from '@/workout/model/metrics';
import type { WorkoutContent } from '@/workout/model/workout';
import { getSampledRange } from '@/workout/series/contentSeries';
import { createAverager } from '@/workout/series/seriesStats';
import { getRelativeDifference } from './compareTrack';
import type { ImportKey } from './trackContent';

/** The averages of two sensors on one athlete differ by less than this fraction. */
const SENSOR_TOLERANCE = 0.03;

/** True when `fileSeries` goes beyond `series`, and has its average over their shared time. */
function* isSeriesContinued(
  series: MetricSeries,
  fileSeries: MetricSeries,
  pauses: readonly TimeRange[],
): Task<boolean> {
  const [ownRange, fileRange] = [series, fileSeries].map(getSampledRange);
  if (containsRange(ownRange, fileRange) || getOverlapMs(ownRange, fileRange) === 0) return false;
  const range = clipRange(ownRange, fileRange);
  const average = (yield* createAverager(series, pauses))(range);
  const fileAverage = (yield* createAverager(fileSeries, pauses))(range);
  return getRelativeDifference(average ?? 0, fileAverage ?? 0) <= SENSOR_TOLERANCE;
}

/**
 * Returns the values of `content` that `track` continues. A track with another heart rate may be a
 * companion's, so its totals are not among them.
 */
export function* listContinuedKeys(
  content: WorkoutContent,
  track: WorkoutContent,
): Task<ImportKey[]> {
  const keys: ImportKey[] = track.laps.some(isPoolLength) ? ['laps'] : [];
  let isSameAthlete = true;
  for (const kind of SERIES_METRIC_KINDS) {
    const [series, fileSeries] = [content.series[kind], track.series[kind]];
    if (!series || !fileSeries) continue;
    if (yield* isSeriesContinued(series, fileSeries, content.pauses)) keys.push(kind);
    else if (kind === 'heartRate') isSameAthlete = false;
  }
  const coveredFraction = getOverlapMs(content, track) / getDurationMs(content);
  const largerTotals = TOTAL_METRIC_KINDS.filter(
    (kind) => (track.totals[kind] ?? 0) > (content.totals[kind] ?? 0) * coveredFraction,
  );
  return isSameAthlete ? [...keys, ...largerTotals] : keys;
}
