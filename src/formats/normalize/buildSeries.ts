import { forEachBatch, forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { MetricSample, SeriesByKind } from '@/workout/model/metric';
import { METRIC_DEFINITIONS, PRIMARY_SERIES_KINDS } from '@/workout/model/metrics';
import type { RoutePoint } from '@/workout/model/route';
import { hasPosition, type TimedPoint } from '../rawTrack';
import { estimateMedian } from './stepStats';

/** Exclusive bounds. Devices write -500, -9999 or 1e25 for an unknown altitude. */
const MIN_ALTITUDE_M = -500;
const MAX_ALTITUDE_M = 9000;

const MIN_TWO_LEG_CADENCE = 115;
const MIN_TWO_LEG_WALKING_CADENCE = 90;
/** In meters per second. */
const MAX_WALKING_SPEED = 1.8;

export function* buildRoute(points: readonly TimedPoint[]): Task<RoutePoint[]> {
  const route: RoutePoint[] = [];
  const addPoint = (point: TimedPoint): void => {
    if (!hasPosition(point)) return;
    const { lat, lon, timeMs, altM, hAcc } = point;
    route.push({
      lat,
      lon,
      timeMs,
      altM: altM !== null && altM > MIN_ALTITUDE_M && altM < MAX_ALTITUDE_M ? altM : null,
      hAcc: hAcc !== null && hAcc > 0 ? hAcc : null,
    });
  };
  yield* forEachInBatches(points, addPoint);
  return route;
}

/** Devices write 0 for a sensor that is absent, so a 0 below the range is missing, not dropped. */
export function* buildSensorSeries(
  points: readonly TimedPoint[],
): Task<{ series: SeriesByKind; droppedSampleCount: number }> {
  const series: SeriesByKind = {};
  let droppedSampleCount = 0;
  for (const kind of PRIMARY_SERIES_KINDS) {
    const { min, max } = METRIC_DEFINITIONS[kind];
    const samples: MetricSample[] = [];
    let hasReading = false;
    const addSamples = (startIndex: number, endIndex: number): void => {
      for (let index = startIndex; index < endIndex; index += 1) {
        const value = points[index][kind];
        if (value === null) continue;
        if (value >= min && value <= max) {
          const { timeMs } = points[index];
          samples.push({ startMs: timeMs, endMs: timeMs, value });
          hasReading ||= value > 0;
        } else if (value !== 0) {
          droppedSampleCount += 1;
        }
      }
    };
    yield* forEachBatch(points.length, addSamples);
    if (hasReading) series[kind] = { kind, samples, isManual: false };
  }
  return { series, droppedSampleCount };
}

/** Tells whether `samples`, if they were recorded on foot at `speed`, count only one leg. */
export function isLikelyPerLeg(samples: readonly MetricSample[], speed: number | null): boolean {
  const medianCadence = estimateMedian(samples.length, (index) => samples[index].value) ?? 0;
  const isWalking = speed !== null && speed < MAX_WALKING_SPEED;
  return medianCadence < (isWalking ? MIN_TWO_LEG_WALKING_CADENCE : MIN_TWO_LEG_CADENCE);
}
