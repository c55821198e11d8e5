import { millisecondsInSecond } from 'date-fns/constants';
import type { Coordinate } from '@/types/coordinate';
import type { TimeRange } from '@/types/time';
import { forEachInBatches, forEachIndex } from '@/utils/batches';
import { createPlaneProjector } from '@/utils/mapProjection';
import { interpolateValue } from '@/utils/math';
import type { Task } from '@/utils/task';
import { containsRange } from '@/utils/timeRanges';
import type { MetricSample, SeriesMetricKind } from '../model/metric';
import type { WorkoutContent } from '../model/workout';
import { listRouteSamples } from '../route/routeSamples';
import { sliceRoute } from '../route/routeSlices';
import { getSamples } from '../series/contentSeries';
import { getAmountInRange } from '../series/curve';
import { MIN_DROPOUT_MS } from '../series/sampleGaps';
import { keepValue, sliceSamples } from '../series/samples';
import { createTotalCurve } from '../series/totalCurve';

/** One value for each second of a range, and NaN where nothing was recorded. */
export type Signal = Float64Array;

type SignalReader = (content: WorkoutContent, range: TimeRange) => Task<Signal>;

/** What two devices can both record closely enough to compare their clocks. */
export type ClockPart = 'route' | 'heartRate' | 'power' | 'cadence' | 'speed';

export interface SignalSource {
  part: ClockPart;
  readSignal: SignalReader;
}

const SMOOTHING_RADIUS_SEC = 6;

function createEmptySignal({ startMs, endMs }: TimeRange): Signal {
  return new Float64Array(Math.floor((endMs - startMs) / millisecondsInSecond)).fill(NaN);
}

/** Interpolates between the middles of neighboring samples, and never across a dropout. */
function* resampleSeries(samples: readonly MetricSample[], range: TimeRange): Task<Signal> {
  const signal = createEmptySignal(range);
  const getOffsetSec = ({ startMs, endMs }: TimeRange): number =>
    ((startMs + endMs) / 2 - range.startMs) / millisecondsInSecond;
  yield* forEachInBatches(samples, (sample, sampleIndex) => {
    const next = samples.at(sampleIndex + 1);
    if (!next || next.startMs - sample.endMs > MIN_DROPOUT_MS) return;
    const fromSec = getOffsetSec(sample);
    const toSec = getOffsetSec(next);
    for (
      let index = Math.max(Math.ceil(fromSec), 0);
      index < Math.min(toSec, signal.length);
      index += 1
    ) {
      signal[index] = interpolateValue(
        sample.value,
        next.value,
        (index - fromSec) / (toSec - fromSec),
      );
    }
  });
  return signal;
}

/** Returns the centered moving mean, which leaves the timing as it is and most of the noise out. */
function* smoothSignal(signal: Signal): Task<Signal> {
  const smoothed = signal.slice();
  yield* forEachIndex(signal.length, (index) => {
    let sum = 0;
    for (let offset = -SMOOTHING_RADIUS_SEC; offset <= SMOOTHING_RADIUS_SEC; offset += 1) {
      sum += signal[index + offset];
    }
    if (!Number.isNaN(sum)) smoothed[index] = sum / (2 * SMOOTHING_RADIUS_SEC + 1);
  });
  return smoothed;
}

function createSeriesSource(kind: ClockPart & SeriesMetricKind): SignalSource {
  const readSignal: SignalReader = function* (content, range) {
    const samples = sliceSamples(getSamples(content, kind), range, keepValue);
    return yield* smoothSignal(yield* resampleSeries(samples, range));
  };
  return { part: kind, readSignal };
}

/** Reads the distance curve, so that a wheel sensor can be compared with a route. */
const readSpeed: SignalReader = function* (content, range) {
  const signal = createEmptySignal(range);
  const curve = yield* createTotalCurve(content, 'distance');
  if (curve.resolution !== 'fine') return signal;
  yield* forEachIndex(signal.length, (index) => {
    const window = {
      startMs: range.startMs + (index - SMOOTHING_RADIUS_SEC) * millisecondsInSecond,
      endMs: range.startMs + (index + SMOOTHING_RADIUS_SEC) * millisecondsInSecond,
    };
    if (containsRange(content, window))
      signal[index] = getAmountInRange(curve, window) / (2 * SMOOTHING_RADIUS_SEC);
  });
  return signal;
};

export const SENSOR_SOURCES: readonly SignalSource[] = [
  createSeriesSource('heartRate'),
  createSeriesSource('power'),
  createSeriesSource('cadence'),
  { part: 'speed', readSignal: readSpeed },
];

/** Returns a source for each of the two coordinates, in meters from `origin`. */
export function listPositionSources(origin: Coordinate): SignalSource[] {
  const projectToPlane = createPlaneProjector(origin);
  return (['x', 'y'] as const).map((axis) => {
    const readSignal: SignalReader = function* ({ route }, range) {
      const samples = yield* listRouteSamples(
        sliceRoute(route, range),
        (point) => projectToPlane(point)[axis],
      );
      return yield* resampleSeries(samples, range);
    };
    return { part: 'route', readSignal };
  });
}
