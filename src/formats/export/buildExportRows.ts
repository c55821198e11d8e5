import { forEachIndex } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { PrimarySeriesKind, SampledMetricKind } from '@/workout/model/metric';
import { PRIMARY_SERIES_KINDS } from '@/workout/model/metrics';
import type { RoutePoint } from '@/workout/model/route';
import type { WorkoutContent } from '@/workout/model/workout';
import { hasGeneratedTimes } from '@/workout/route/generatedTimes';
import { getAmountAtTime } from '@/workout/series/curve';
import { mergeRateSeries } from '@/workout/series/sportRates';
import { createTotalCurve, type TotalCurve } from '@/workout/series/totalCurve';
import { PointBuffer, type ColumnBuffer } from '../PointBuffer';
import { countPoints, createColumnFrom, type PointField, type Points } from '../points';
import { buildSensorColumn, countCadenceLegs } from './buildSensorColumn';
import { listRowTimes } from './listRowTimes';

/** What the points of a format can hold. */
export interface RowFormat {
  /** The number of steps that the format stores for one unit, for each series that it has. */
  scales: Partial<Record<PrimarySeriesKind, number>>;
  isPositionRequired: boolean;
  hasWholeSeconds: boolean;
  hasRoundedPositions: boolean;
}

export interface ExportRows {
  /** In the units of the file. `segmentIndex` counts the starts and ends of pauses before a row. */
  points: Points;
  /** The series that `points` give back exactly. The extension holds the others. */
  exactKinds: SampledMetricKind[];
  /** What the format cuts off each time, or null if it cuts nothing off. */
  timeRemaindersMs: Float64Array | null;
  /** True when rounded positions would hide that the route's times were generated from them. */
  needsExactPositions: boolean;
  distance: TotalCurve;
}

/** Returns a row for each point of the route, and one without a position at each of `timesMs`. */
function* mergeRows({ route, pauses }: WorkoutContent, timesMs: readonly number[]): Task<Points> {
  const rows = new PointBuffer();
  /** A column is opened by its first value. */
  const createSetter = (field: PointField): ((value?: number | null) => void) => {
    let column: ColumnBuffer | undefined;
    return (value) => {
      if (typeof value === 'number')
        (column ??= rows.openColumn(field)).page[rows.rowIndex] = value;
    };
  };
  const fields = ['timeMs', 'lat', 'lon', 'altM', 'hAcc', 'vAcc', 'gpsSpeed', 'course'] as const;
  const [setTime, setLat, setLon, setAlt, setHAcc, setVAcc, setSpeed, setCourse] =
    fields.map(createSetter);

  let pauseIndex = 0;
  const addRow = (timeMs: number): void => {
    while (pauseIndex < pauses.length && pauses[pauseIndex].endMs <= timeMs) pauseIndex += 1;
    const isInPause = pauseIndex < pauses.length && pauses[pauseIndex].startMs < timeMs;
    rows.addPoint(2 * pauseIndex + (isInPause ? 1 : 0));
    setTime(timeMs);
  };
  const addRoutePoint = (point: RoutePoint): void => {
    addRow(point.timeMs);
    setLat(point.lat);
    setLon(point.lon);
    setAlt(point.altM);
    setHAcc(point.hAcc);
    setVAcc(point.vAcc);
    setSpeed(point.speed);
    setCourse(point.course);
  };

  let routeIndex = 0;
  yield* forEachIndex(route.length + timesMs.length, (rowIndex) => {
    const nextTimeMs = timesMs[rowIndex - routeIndex] ?? Infinity;
    if (routeIndex === route.length || nextTimeMs < route[routeIndex].timeMs)
      return addRow(nextTimeMs);
    addRoutePoint(route[routeIndex]);
    routeIndex += 1;
  });
  return yield* rows.takePoints();
}

/** Returns the points of an export. Their distances follow the workout's total, not its route. */
export function* buildExportRows(content: WorkoutContent, format: RowFormat): Task<ExportRows> {
  const kinds = PRIMARY_SERIES_KINDS.filter((kind) => format.scales[kind]);
  const points = yield* mergeRows(
    content,
    format.isPositionRequired ? [] : yield* listRowTimes(content, kinds),
  );
  const { timeMs } = points;
  const count = countPoints(points);

  const distance = yield* createTotalCurve(content, 'distance');
  if (distance.total > 0) {
    // The last row can be up to a second before the end, and other apps take the total from it.
    const lastIndex = format.isPositionRequired ? -1 : count - 1;
    points.distanceM = yield* createColumnFrom(count, (index) => {
      const distanceM =
        index === lastIndex ? distance.total : getAmountAtTime(distance, timeMs[index]);
      return Math.round(distanceM * 100) / 100;
    });
  }

  const exactKinds: SampledMetricKind[] = [];
  for (const kind of kinds) {
    const series = yield* mergeRateSeries(content, kind);
    if (!series) continue;
    const legCount = kind === 'cadence' ? countCadenceLegs(content.activityType) : 1;
    const { values, isExact } = yield* buildSensorColumn(series, timeMs, {
      scale: format.scales[kind] ?? 1,
      legCount,
    });
    points[kind] = values;
    if (isExact) exactKinds.push(kind);
  }

  let isCut = false;
  const remaindersMs = yield* createColumnFrom(format.hasWholeSeconds ? count : 0, (index) => {
    const remainderMs = timeMs[index] % 1000;
    isCut ||= remainderMs !== 0;
    return remainderMs;
  });
  const needsExactPositions = format.hasRoundedPositions && hasGeneratedTimes(content);
  return {
    points,
    exactKinds,
    needsExactPositions,
    timeRemaindersMs: isCut ? remaindersMs : null,
    distance,
  };
}
