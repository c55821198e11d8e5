import { findIndexInBatches, forEachBatch, forEachIndex } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { MetricSample, SeriesByKind } from '@/workout/model/metric';
import { METRIC_DEFINITIONS, PRIMARY_SERIES_KINDS } from '@/workout/model/metrics';
import type { RoutePoint } from '@/workout/model/route';
import { countPoints, hasPosition, type Points } from '../points';

/** Exclusive bounds. Devices write -500, -9999 or 1e25 for an unknown altitude. */
const MIN_ALTITUDE_M = -500;
const MAX_ALTITUDE_M = 9000;

/** Devices write a negative accuracy, speed or course when they do not know it. */
export function* buildRoute(points: Points): Task<RoutePoint[]> {
  const { lat, lon, timeMs, altM, hAcc, vAcc, gpsSpeed, course } = points;
  const route: RoutePoint[] = [];
  yield* forEachIndex(countPoints(points), (index) => {
    if (!hasPosition(points, index)) return;
    const altitudeM = altM ? altM[index] : NaN;
    const point: RoutePoint = {
      lat: lat[index],
      lon: lon[index],
      timeMs: timeMs[index],
      altM: altitudeM > MIN_ALTITUDE_M && altitudeM < MAX_ALTITUDE_M ? altitudeM : null,
      hAcc: hAcc && hAcc[index] > 0 ? hAcc[index] : null,
    };
    if (vAcc && vAcc[index] > 0) point.vAcc = vAcc[index];
    if (gpsSpeed && gpsSpeed[index] >= 0) point.speed = gpsSpeed[index];
    if (course && course[index] >= 0 && course[index] <= 360) point.course = course[index];
    route.push(point);
  });
  return route;
}

/** Devices write 0 for a sensor that is absent, so a 0 below the range is missing, not dropped. */
export function* buildSensorSeries(
  points: Points,
): Task<{ series: SeriesByKind; droppedSampleCount: number }> {
  const { timeMs } = points;
  const series: SeriesByKind = {};
  let droppedSampleCount = 0;
  for (const kind of PRIMARY_SERIES_KINDS) {
    const values = points[kind];
    if (!values) continue;
    const { min, max } = METRIC_DEFINITIONS[kind];
    const samples: MetricSample[] = [];
    yield* forEachBatch(values.length, (startIndex, endIndex) => {
      for (let index = startIndex; index < endIndex; index += 1) {
        const value = values[index];
        if (value >= min && value <= max) {
          const sampleMs = timeMs[index];
          samples.push({ startMs: sampleMs, endMs: sampleMs, value });
        } else if (value) {
          droppedSampleCount += 1;
        }
      }
    });
    const hasReading = (yield* findIndexInBatches(samples, ({ value }) => value > 0)) >= 0;
    if (hasReading) series[kind] = { kind, samples, isManual: false };
  }
  return { series, droppedSampleCount };
}
