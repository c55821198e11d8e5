import type { ColorToken } from '@/constants/theme';
import type { DisplayFormat } from '@/types/settings';
import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type {
  MetricSeries,
  SeriesMetricKind,
  StatsByKind,
  SummaryStats,
} from '@/workout/model/metric';
import { PRIMARY_SERIES_KINDS } from '@/workout/model/metrics';
import { getActiveMs } from '@/workout/model/timeline';
import { getDisplayUnit, getPaceUnit } from '@/workout/model/units';
import type { WorkoutContent } from '@/workout/model/workout';
import type { TotalCurve } from '@/workout/series/totalCurve';
import { listHeaderKinds } from '../detail/workoutStats';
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

export interface ChartReading {
  label: string;
  /** Null in a gap of the recording. */
  measurement: Measurement | null;
}

export interface WorkoutChart extends ChartPlot {
  /** `pace` is derived from the distance, and is shown as a speed for wheels and snow. */
  kind: SeriesMetricKind | 'pace' | 'elevation';
  label: string;
  color: ColorToken;
  /** The stats for the whole workout, such as "Max" and 171 bpm. */
  readings: readonly ChartReading[];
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
    kind: 'elevation',
    label: 'Elevation',
    color: METRIC_APPEARANCE.elevation.color,
    readings: [{ label: 'Max', measurement: formatAltitude(maxAltitudeM) }],
    getMeasurement: createMeasurementGetter(altitudesM, formatAltitude),
  };
}

function* findMinimum({ samples }: MetricSeries): Task<number> {
  let min = Infinity;
  yield* forEachInBatches(samples, ({ value }) => {
    if (value < min) min = value;
  });
  return min;
}

/** Returns label and value pairs. An average that the header and the metric table both give is omitted. */
function* listSeriesValues(
  series: MetricSeries,
  { content, stats, format }: ChartInput,
  { avg, max }: SummaryStats,
): Task<[string, number | null][]> {
  const isInHeader = listHeaderKinds(content, stats, format).includes(series.kind);
  return [
    ['Min', series.kind === 'heartRate' ? yield* findMinimum(series) : null],
    ['Average', isInHeader ? null : avg],
    ['Max', max],
  ];
}

function* buildSeriesChart(kind: SeriesMetricKind, input: ChartInput): Task<WorkoutChart | null> {
  const { content, stats, axis, format } = input;
  const { activityType, pauses } = content;
  const series = content.series[kind];
  if (!series || !stats[kind] || series.samples.length < MIN_SAMPLE_COUNT) return null;
  const values = yield* resampleSeries(series, axis.positions, pauses);
  if (!hasCurve(values)) return null;
  const { label, color } = METRIC_APPEARANCE[kind];
  const formatValue = (value: number): Measurement =>
    formatMetric(kind, value, activityType, format);
  const labelledValues = yield* listSeriesValues(series, input, stats[kind]);
  return {
    ...plotValues(values, getDisplayUnit(kind, activityType, format.units), format),
    kind,
    label,
    color,
    readings: labelledValues.flatMap(([readingLabel, value]) =>
      value === null ? [] : { label: readingLabel, measurement: formatValue(value) },
    ),
    getMeasurement: createMeasurementGetter(values, formatValue),
  };
}

/** Derives pace, or speed for wheels and snow, from the distance covered. */
export function buildPaceChart(
  { content, axis, distanceCurve, format }: ChartInput,
  averageLabel: string,
): WorkoutChart | null {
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
  const best = formatPace(Math.max(...speeds.map((speed) => speed ?? 0)), 1);
  return {
    ...(paceUnit ? plotPace(speeds, paceUnit) : plotValues(speeds, speedUnit, format)),
    kind: 'pace',
    label: getPaceOrSpeedLabel(activityType),
    color: METRIC_APPEARANCE.pace.color,
    readings: [
      { label: averageLabel, measurement: average },
      { label: 'Best', measurement: best },
    ],
    getMeasurement: createMeasurementGetter(speeds, (speed) => formatPace(speed, 1)),
  };
}

/** Returns one chart of pace or speed, then one for each other series. A recorded speed replaces a derived one. */
export function* buildMetricCharts(
  input: ChartInput,
  derivedPaceChart: WorkoutChart | null,
): Task<WorkoutChart[]> {
  const charts: WorkoutChart[] = [];
  for (const kind of PRIMARY_SERIES_KINDS) {
    const chart = yield* buildSeriesChart(kind, input);
    if (chart) charts.push(chart);
  }
  const paceLabel = getPaceOrSpeedLabel(input.content.activityType);
  const paceChart = charts.find(({ label }) => label === paceLabel) ?? derivedPaceChart;
  return paceChart ? [paceChart, ...charts.filter(({ kind }) => kind !== 'speed')] : charts;
}
