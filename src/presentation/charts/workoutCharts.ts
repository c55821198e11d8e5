import type { ColorToken } from '@/constants/theme';
import type { DisplayFormat } from '@/types/settings';
import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { SeriesMetricKind, StatsByKind } from '@/workout/model/metric';
import { PRIMARY_SERIES_KINDS } from '@/workout/model/metrics';
import { getActiveMs } from '@/workout/model/timeline';
import { getDisplayUnit, getPaceUnit } from '@/workout/model/units';
import type { WorkoutContent } from '@/workout/model/workout';
import type { TotalCurve } from '@/workout/series/totalCurve';
import {
  formatMetric,
  formatPaceOrSpeed,
  getPaceOrSpeedLabel,
  type Measurement,
} from '../format/metricFormat';
import { METRIC_APPEARANCE } from '../metricAppearance';
import type { ChartAxis } from './chartAxis';
import { plotPace, plotValues, type ChartPlot } from './chartPlot';
import { resampleAltitude, resampleSeries, resampleSpeed, type ChartValues } from './resampling';

/** Some apps store an average and a maximum as one or two samples, which are not a recording. */
const MIN_SAMPLE_COUNT = 3;
/** Keeps a flat route from looking hilly. */
const MIN_ALTITUDE_SPAN_M = 30;

export interface WorkoutChart extends ChartPlot {
  label: string;
  color: ColorToken;
  /** The figure for the whole workout, such as "avg" and 152 bpm. */
  summary: { label: string; measurement: Measurement | null };
  /** Returns the value at a position of the axis, or null in a gap. */
  getMeasurement: (index: number) => Measurement | null;
}

interface ChartInput {
  content: WorkoutContent;
  stats: StatsByKind;
  axis: ChartAxis;
  distanceCurve: TotalCurve;
  format: DisplayFormat;
}

function hasCurve(values: ChartValues): boolean {
  return values.some((value, index) => index > 0 && value !== null && values[index - 1] !== null);
}

function createMeasurementGetter(
  values: ChartValues,
  formatValue: (value: number) => Measurement | null,
): WorkoutChart['getMeasurement'] {
  return (index) => (values[index] === null ? null : formatValue(values[index]));
}

/** Returns null for a workout without a route or without altitudes. */
export function* buildElevationChart({
  content: { route, activityType },
  axis,
  format,
}: ChartInput): Task<WorkoutChart | null> {
  const altitudesM = yield* resampleAltitude(route, axis.positions);
  if (route.length < 2 || !hasCurve(altitudesM)) return null;
  let maxAltitudeM = -Infinity;
  yield* forEachInBatches(route, ({ altM }) => {
    if (altM !== null && altM > maxAltitudeM) maxAltitudeM = altM;
  });
  const unit = getDisplayUnit('elevation', activityType, format.units);
  const formatAltitude = (altitudeM: number): Measurement =>
    formatMetric('elevation', altitudeM, activityType, format);
  return {
    ...plotValues(altitudesM, unit, format, MIN_ALTITUDE_SPAN_M),
    label: 'Elevation',
    color: METRIC_APPEARANCE.elevation.color,
    summary: { label: 'max', measurement: formatAltitude(maxAltitudeM) },
    getMeasurement: createMeasurementGetter(altitudesM, formatAltitude),
  };
}

function* buildSeriesChart(
  kind: SeriesMetricKind,
  { content, stats, axis, format }: ChartInput,
): Task<WorkoutChart | null> {
  const { activityType, pauses } = content;
  const series = content.series[kind];
  if (!series || series.samples.length < MIN_SAMPLE_COUNT) return null;
  const values = yield* resampleSeries(series, axis.positions, pauses);
  if (!hasCurve(values)) return null;
  const { label, color } = METRIC_APPEARANCE[kind];
  const formatValue = (value: number): Measurement =>
    formatMetric(kind, value, activityType, format);
  return {
    ...plotValues(values, getDisplayUnit(kind, activityType, format.units), format),
    label,
    color,
    summary: { label: 'avg', measurement: stats[kind] ? formatValue(stats[kind].avg) : null },
    getMeasurement: createMeasurementGetter(values, formatValue),
  };
}

/** Derives pace, or speed for wheels and snow, from the distance covered. */
function buildPaceChart({ content, axis, distanceCurve, format }: ChartInput): WorkoutChart | null {
  const { activityType } = content;
  if (
    distanceCurve.resolution !== 'fine' ||
    ACTIVITY_DEFINITIONS[activityType].paceStyle === 'none'
  )
    return null;
  const speeds = resampleSpeed(distanceCurve, axis.positions, content);
  if (!hasCurve(speeds)) return null;
  const paceUnit = getPaceUnit(activityType, format.units);
  const speedUnit = getDisplayUnit('speed', activityType, format.units);
  const formatPace = (distanceM: number, durationSec: number): Measurement | null =>
    formatPaceOrSpeed(distanceM, durationSec, activityType, format);
  const average = formatPace(distanceCurve.total, getActiveMs(content) / 1000);
  return {
    ...(paceUnit ? plotPace(speeds, paceUnit) : plotValues(speeds, speedUnit, format)),
    label: getPaceOrSpeedLabel(activityType),
    color: METRIC_APPEARANCE.pace.color,
    summary: { label: 'avg', measurement: average },
    getMeasurement: createMeasurementGetter(speeds, (speed) => formatPace(speed, 1)),
  };
}

/** Returns the pace chart and one for each recorded series. A recorded speed replaces a derived one. */
export function* buildMetricCharts(input: ChartInput): Task<WorkoutChart[]> {
  const charts: WorkoutChart[] = [];
  for (const kind of PRIMARY_SERIES_KINDS) {
    const chart = yield* buildSeriesChart(kind, input);
    if (chart) charts.push(chart);
  }
  const paceLabel = getPaceOrSpeedLabel(input.content.activityType);
  const paceChart = charts.find(({ label }) => label === paceLabel) ?? buildPaceChart(input);
  return paceChart ? [paceChart, ...charts.filter((chart) => chart !== paceChart)] : charts;
}
