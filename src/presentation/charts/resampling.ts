import { millisecondsInMinute } from 'date-fns/constants';
import type { TimeRange } from '@/types/time';
import { mapInBatches } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import type { Task } from '@/utils/task';
import { clipRange, isInsideRanges } from '@/utils/timeRanges';
import type { MetricSeries } from '@/workout/model/metric';
import type { RoutePoint } from '@/workout/model/route';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutTimeline } from '@/workout/model/workout';
import { listAltitudeSamples } from '@/workout/route/routeSamples';
import { getAmountInRange, type CumulativeCurve } from '@/workout/series/curve';
import { createAverager } from '@/workout/series/seriesStats';
import { createValueReader } from '@/workout/series/valueAtTime';
import type { ChartPosition } from './chartAxis';
/** A simplified route has no points along a straight stretch. */
const MIN_ALTITUDE_GAP_MS = 5 * millisecondsInMinute;
/** Speed over a shorter time is mostly GPS noise. */
const MIN_SPEED_WINDOW_MS = 30_000;

/** One value for each chart position. Null is a gap. */
export type ChartValues = readonly (number | null)[];

/** Averages the samples around each position, and interpolates where a position has none. */
export function* resampleSeries(
  series: MetricSeries,
  positions: readonly ChartPosition[],
  pauses: readonly TimeRange[],
): Task<ChartValues> {
  const getAverage = yield* createAverager(series, pauses);
  const getValue = createValueReader(series.samples);
  const hasSeveralSamples = ({ startMs, endMs }: TimeRange): boolean =>
    series.samples[findFirstIndex(series.samples, (sample) => sample.startMs >= startMs) + 1]
      ?.startMs < endMs;
  return yield* mapInBatches(positions, (position) => {
    if (isInsideRanges(pauses, position.timeMs)) return null;
    const [average, value] = [getAverage(position), getValue(position.timeMs)];
    return hasSeveralSamples(position) ? (average ?? value) : (value ?? average);
  });
}

/** Returns the altitude in meters at each position. */
export function* resampleAltitude(
  route: readonly RoutePoint[],
  positions: readonly ChartPosition[],
): Task<ChartValues> {
  const getAltitude = createValueReader(yield* listAltitudeSamples(route), MIN_ALTITUDE_GAP_MS);
  return positions.map(({ timeMs }) => getAltitude(timeMs));
}

/** Returns the speed in m/s around each position, with a gap where no distance was covered. */
export function resampleSpeed(
  distanceCurve: CumulativeCurve,
  positions: readonly ChartPosition[],
  workout: WorkoutTimeline,
): ChartValues {
  const { pauses } = workout;
  return positions.map((position) => {
    const { timeMs } = position;
    if (isInsideRanges(pauses, timeMs)) return null;
    const window = clipRange(
      {
        startMs: Math.min(position.startMs, timeMs - MIN_SPEED_WINDOW_MS / 2),
        endMs: Math.max(position.endMs, timeMs + MIN_SPEED_WINDOW_MS / 2),
      },
      workout,
    );
    const distanceM = getAmountInRange(distanceCurve, window);
    const activeSec = getActiveMs({ ...window, pauses }) / 1000;
    return distanceM > 0 && activeSec > 0 ? distanceM / activeSec : null;
  });
}
