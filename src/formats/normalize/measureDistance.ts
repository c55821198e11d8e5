import type { TimeRange } from '@/types/time';
import { forEachInBatches, forEachIndex } from '@/utils/batches';
import { getDistanceM } from '@/utils/geo';
import type { Task } from '@/utils/task';
import { sliceOverlapping, subtractRanges } from '@/utils/timeRanges';
import type { MetricSample } from '@/workout/model/metric';
import { METRIC_DEFINITIONS } from '@/workout/model/metrics';
import type { RoutePoint } from '@/workout/model/route';
import { sumSampleValues } from '@/workout/series/samples';
import type { Points } from '../points';

/** Keeps splits exact to about a second, with a tenth of the samples of a 1 Hz recording. */
const MIN_SAMPLE_SPAN_MS = 10_000;

export interface MeasuredDistance {
  /** None crosses the end of a lap. */
  samples: MetricSample[];
  totalM: number;
}

/** Both are sorted. */
export interface SampleBreaks {
  pauses: readonly TimeRange[];
  laps: readonly TimeRange[];
}

/** Sums steps, which must come in time order, into samples. */
class StepAccumulator implements MeasuredDistance {
  readonly samples: MetricSample[] = [];
  totalM = 0;
  /** The sample that the next step can extend. */
  private openSample: MetricSample | null = null;
  private pauseIndex = 0;
  private lapIndex = 0;

  constructor(private readonly breaks: SampleBreaks) {}

  /** A step that overlaps a pause adds nothing. One across the end of a lap is divided by time. */
  addStep(startMs: number, endMs: number, stepM: number): void {
    if (this.overlapsPause(startMs, endMs)) return;
    this.totalM += stepM;
    const { laps } = this.breaks;
    let fromMs = startMs;
    let remainingM = stepM;
    for (; this.lapIndex < laps.length && laps[this.lapIndex].endMs < endMs; this.lapIndex += 1) {
      const lapEndMs = laps[this.lapIndex].endMs;
      if (lapEndMs > fromMs) {
        const partM = (stepM * (lapEndMs - fromMs)) / (endMs - startMs);
        this.extendSamples(fromMs, lapEndMs, partM);
        remainingM -= partM;
        fromMs = lapEndMs;
      }
      this.openSample = null;
    }
    this.extendSamples(fromMs, endMs, remainingM);
  }

  private overlapsPause(startMs: number, endMs: number): boolean {
    const { pauses } = this.breaks;
    while (this.pauseIndex < pauses.length && pauses[this.pauseIndex].endMs <= startMs) {
      this.pauseIndex += 1;
    }
    return this.pauseIndex < pauses.length && pauses[this.pauseIndex].startMs < endMs;
  }

  private extendSamples(startMs: number, endMs: number, value: number): void {
    // A long step can be a stop, over which the distance before it must not be spread.
    const sample = endMs - startMs < MIN_SAMPLE_SPAN_MS ? this.openSample : null;
    if (sample?.endMs === startMs && startMs - sample.startMs < MIN_SAMPLE_SPAN_MS) {
      sample.endMs = endMs;
      sample.value += value;
    } else {
      this.openSample = { startMs, endMs, value };
      this.samples.push(this.openSample);
    }
  }
}

export function* measureRoute(
  route: readonly RoutePoint[],
  breaks: SampleBreaks,
): Task<MeasuredDistance> {
  const accumulator = new StepAccumulator(breaks);
  yield* forEachIndex(route.length - 1, (index) => {
    const from = route[index];
    const to = route[index + 1];
    accumulator.addStep(from.timeMs, to.timeMs, getDistanceM(from, to));
  });
  return accumulator;
}

/** `steps` are sorted and disjoint. */
export function* measureSteps(
  steps: readonly MetricSample[],
  breaks: SampleBreaks,
): Task<MeasuredDistance> {
  const accumulator = new StepAccumulator(breaks);
  yield* forEachInBatches(steps, (step) =>
    accumulator.addStep(step.startMs, step.endMs, step.value),
  );
  return accumulator;
}

/** Returns a sample for each stretch of `range` outside `gaps`, with its duration as its value. */
export function measureByTime(range: TimeRange, gaps: readonly TimeRange[]): MeasuredDistance {
  const innerGaps = sliceOverlapping(gaps, range);
  const samples = subtractRanges(range, innerGaps).map(({ startMs, endMs }) => ({
    startMs,
    endMs,
    value: endMs - startMs,
  }));
  return { samples, totalM: sumSampleValues(samples) };
}

/** Measures by the device's cumulative distance at each point. */
export function* measureOdometer(
  { timeMs, distanceM }: Points,
  breaks: SampleBreaks,
): Task<MeasuredDistance> {
  const accumulator = new StepAccumulator(breaks);
  if (!distanceM) return accumulator;
  const maxM = METRIC_DEFINITIONS.distance.max;
  let previousMs = NaN;
  let previousM = NaN;
  yield* forEachIndex(distanceM.length, (index) => {
    const readingM = distanceM[index];
    const isDropout = readingM === 0 && previousM > 0;
    if (isDropout || !(readingM >= 0 && readingM <= maxM)) return;
    // Some devices restart the count at each lap.
    const stepM = readingM > previousM ? readingM - previousM : 0;
    if (previousM >= 0) accumulator.addStep(previousMs, timeMs[index], stepM);
    previousMs = timeMs[index];
    previousM = readingM;
  });
  return accumulator;
}
