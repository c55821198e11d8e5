import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import type { TimeRange } from '@/types/time';
import { findFirstIndex } from '@/utils/binarySearch';
import { clampValue } from '@/utils/math';
import type { Task } from '@/utils/task';
import { clipRange } from '@/utils/timeRanges';
import type { WorkoutLap } from '@/workout/model/laps';
import type { MetricSample } from '@/workout/model/metric';
import { METRIC_DEFINITIONS } from '@/workout/model/metrics';
import { SPEED_KINDS } from '@/workout/model/sportKinds';
import type { WorkoutContent } from '@/workout/model/workout';
import { getSamples, setSamples } from '@/workout/series/contentSeries';
import { getAmountInRange } from '@/workout/series/curve';
import { mapSampleValues } from '@/workout/series/samples';
import { getMeanRate } from '@/workout/series/seriesStats';
import { createTotalCurve } from '@/workout/series/totalCurve';
import { createValueReader } from '@/workout/series/valueAtTime';

/** Speed over a shorter time is mostly GPS noise. */
const SPEED_WINDOW_RADIUS_MS = 5000;

export const DEPENDENT_PARTS = [...SPEED_KINDS, 'strideLength', 'laps'] as const;

export type DependentPart = (typeof DEPENDENT_PARTS)[number];

/** `ranges` must be sorted. Touching one counts. */
function isInRanges({ startMs, endMs }: TimeRange, ranges: readonly TimeRange[]): boolean {
  return ranges[findFirstIndex(ranges, (range) => range.endMs >= startMs)]?.startMs <= endMs;
}

/** A lap of 0 m can gain a distance. A rest has none, whatever the route does. */
function hasMeasuredDistance({ kind, distanceM }: WorkoutLap): boolean {
  return kind === 'lap' ? distanceM !== null : Boolean(distanceM);
}

/** Recomputes the speed, the stride length and the lap distances in `ranges` from the distance. */
export function* followDistance(
  content: WorkoutContent,
  ranges: readonly TimeRange[],
  givenParts: readonly DependentPart[],
): Task<WorkoutContent> {
  const isOutdated = (part: DependentPart): boolean =>
    !givenParts.includes(part) &&
    (part === 'laps' ? content.laps : getSamples(content, part)).length > 0;
  if (!DEPENDENT_PARTS.some(isOutdated)) return content;
  // The outdated parts must not serve as evidence.
  const curve = yield* createTotalCurve(
    { ...setSamples(content, 'speed', []), laps: [] },
    'distance',
  );
  if (curve.resolution === 'none' && content.totals.distance !== 0) return content;

  const getCadence = createValueReader(getSamples(content, 'cadence'));
  const getSpeed = ({ startMs, endMs }: TimeRange): number => {
    const window = clipRange(
      { startMs: startMs - SPEED_WINDOW_RADIUS_MS, endMs: endMs + SPEED_WINDOW_RADIUS_MS },
      content,
    );
    return (
      getMeanRate(
        getAmountInRange(curve, window),
        { ...window, pauses: content.pauses },
        millisecondsInSecond,
      ) ?? 0
    );
  };
  const getStrideLength = (sample: MetricSample): number => {
    const cadence = getCadence(sample.startMs);
    return cadence ? (getSpeed(sample) * secondsInMinute) / cadence : sample.value;
  };

  let updated = content;
  for (const [kind, getValue] of [
    ['speed', getSpeed],
    ['runSpeed', getSpeed],
    ['rideSpeed', getSpeed],
    ['strideLength', getStrideLength],
  ] as const) {
    if (!isOutdated(kind)) continue;
    const { min, max } = METRIC_DEFINITIONS[kind];
    const samples = yield* mapSampleValues(getSamples(content, kind), (sample) =>
      isInRanges(sample, ranges) ? clampValue(getValue(sample), min, max) : sample.value,
    );
    updated = setSamples(updated, kind, samples);
  }
  if (!isOutdated('laps')) return updated;
  const laps = content.laps.map((lap) =>
    hasMeasuredDistance(lap) && isInRanges(lap, ranges)
      ? { ...lap, distanceM: getAmountInRange(curve, lap) }
      : lap,
  );
  return { ...updated, laps };
}
