import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import { containsRange, getOverlapMs, mergeRanges, sliceOverlapping } from '@/utils/timeRanges';
import type { WorkoutLap } from '@/workout/model/laps';
import type { MetricSample } from '@/workout/model/metric';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutTimeline } from '@/workout/model/workout';
import { prorateByTime, scaleSamples, sliceSamples, sumSamples } from '@/workout/series/samples';
import { measureByTime, measureSteps, type MeasuredDistance } from './measureDistance';

export interface LappedTimeline extends WorkoutTimeline {
  laps: readonly WorkoutLap[];
}

/** `samples` must not be empty. */
export function getMeasuredRange({ samples }: MeasuredDistance): TimeRange {
  return { startMs: samples[0].startMs, endMs: samples[samples.length - 1].endMs };
}

/** Returns each lap's distance as a sample, or the total as one if a lap states none. */
function listStatedAmounts(
  { laps, startMs, endMs }: LappedTimeline,
  totalM: number,
): MetricSample[] {
  if (laps.length < 2 || laps.some(({ distanceM }) => distanceM === null))
    return [{ startMs, endMs, value: totalM }];
  return laps.map((lap) => ({ startMs: lap.startMs, endMs: lap.endMs, value: lap.distanceM ?? 0 }));
}

/**
 * Gives the distance that the device states beyond `measured` to the active time before and after
 * it, so that the measured part keeps its pace. Beside a measured part of the same lap, that time
 * gets at most `maxSpeedRatio` times the measured average speed.
 */
export function* addUnrecordedDistance(
  measured: MeasuredDistance,
  timeline: LappedTimeline,
  totalM: number,
  maxSpeedRatio: number,
): Task<MeasuredDistance> {
  if (measured.totalM >= totalM) return measured;
  const { pauses } = timeline;
  const range = getMeasuredRange(measured);
  const maxMetersPerMs = (maxSpeedRatio * measured.totalM) / getActiveMs({ ...range, pauses });
  // The pauses inside `range` can be too many to sort in one block.
  const excludedRanges = mergeRanges([
    ...sliceOverlapping(pauses, { startMs: -Infinity, endMs: range.startMs }),
    range,
    ...sliceOverlapping(pauses, { startMs: range.endMs, endMs: Infinity }),
  ]);

  const steps: MetricSample[] = [];
  for (const amount of listStatedAmounts(timeline, totalM)) {
    if (containsRange(range, amount)) continue;
    const { samples: durations, totalM: unrecordedMs } = measureByTime(amount, excludedRanges);
    const recordedM = yield* sumSamples(sliceSamples(measured.samples, amount, prorateByTime));
    const isSensorDropout = recordedM === 0 && getOverlapMs(range, amount) > unrecordedMs;
    if (isSensorDropout) continue;
    const maxM = recordedM > 0 ? maxMetersPerMs * unrecordedMs : Infinity;
    const missingM = Math.min(amount.value - recordedM, maxM);
    if (missingM > 0) steps.push(...(yield* scaleSamples(durations, missingM / unrecordedMs)));
  }
  const added = yield* measureSteps(steps, timeline);
  const isEarlier = ({ startMs }: MetricSample): boolean => startMs < range.startMs;
  return {
    samples: added.samples.filter(isEarlier).concat(
      measured.samples,
      added.samples.filter((sample) => !isEarlier(sample)),
    ),
    totalM: measured.totalM + added.totalM,
  };
}
