import { millisecondsInSecond } from 'date-fns/constants';
import type { ColorToken } from '@/constants/theme';
import type { DisplayFormat } from '@/types/settings';
import { forEachIndex } from '@/utils/batches';
import { getMedian, getRoundStep, interpolateValue } from '@/utils/math';
import { formatDecimal, formatElapsedTime } from '@/utils/numberFormat';
import type { Task } from '@/utils/task';
import {
  getDisplayUnit,
  getPaceUnit,
  type DisplayUnit,
  type PaceUnit,
} from '@/workout/model/units';
import type { WorkoutContent } from '@/workout/model/workout';
import type { ChartPlot } from '../charts/chartPlot';
import { CLOCK_STEPS, countFractionDigits } from '../charts/chartTicks';
import { METRIC_APPEARANCE } from '../metricAppearance';
import type { RangePreview } from './rangePreview';
import type { TimelineScale } from './timelineScale';

const SLICE_COUNT = 120;
const SLICE_BATCH_SIZE = 20;
/** The fractions of the height at which the lowest and the highest value are drawn. */
const BOTTOM_FRACTION = 0.06;
const TOP_FRACTION = 0.88;
/** Labels mark the median, and those of these fractions of the values' range that are clear of it. */
const TICK_FRACTIONS = [0.38, 0.9];
const MIN_TICK_SPACING = 0.28;
/** A round value is a multiple of a step of at least this fraction of the range, or of the pace. */
const MIN_STEP_FRACTION = 0.08;
/** The median leaves out speeds below this fraction of the highest, which are GPS drift in a stop. */
const MAX_IDLE_FRACTION = 0.05;
/** Keeps a steady heart rate looking steady. */
const MIN_HEART_RATE_SPAN = 20;

type ChartKind = 'speed' | 'heartRate';

export interface TimelineChartData extends ChartPlot {
  label: string;
  unitLabel: string;
  color: ColorToken;
}

/** `value` is in the metric's stored unit. */
interface RoundValue {
  value: number;
  label: string;
}

function roundPace(speed: number, { distanceM }: PaceUnit): RoundValue {
  const exactSec = distanceM / speed;
  const stepSec = CLOCK_STEPS.find((step) => step >= exactSec * MIN_STEP_FRACTION) ?? 1;
  const paceSec = Math.round(exactSec / stepSec) * stepSec;
  return { value: distanceM / paceSec, label: formatElapsedTime(paceSec) };
}

function roundValue(
  value: number,
  span: number,
  { factor }: DisplayUnit,
  format: DisplayFormat,
): RoundValue {
  const step = getRoundStep((span / factor) * MIN_STEP_FRACTION);
  const shownValue = Math.round(value / factor / step) * step;
  return {
    value: shownValue * factor,
    label: formatDecimal(shownValue, countFractionDigits([step]), format),
  };
}

/** Returns the mean of each of equally wide slices of `scale`; null for a pause or a gap. */
function* listSliceValues(
  kind: ChartKind,
  { startMs }: WorkoutContent,
  { getStats }: RangePreview,
  scale: TimelineScale,
): Task<(number | null)[]> {
  const getBoundMs = (index: number): number =>
    startMs + Math.round(scale.getOffsetSec(index / SLICE_COUNT) * millisecondsInSecond);
  const getValue = (index: number): number | null => {
    const range = { startMs: getBoundMs(index), endMs: getBoundMs(index + 1) };
    const { activeSec, totals, stats } = getStats(range);
    if (activeSec <= 0) return null;
    return kind === 'speed' ? (totals.distance ?? 0) / activeSec : (stats.heartRate?.avg ?? null);
  };
  const values: (number | null)[] = [];
  yield* forEachIndex(SLICE_COUNT, (index) => values.push(getValue(index)), SLICE_BATCH_SIZE);
  return values;
}

function listTickValues(values: readonly number[], min: number, max: number): number[] {
  const median = getMedian(values.filter((value) => value > max * MAX_IDLE_FRACTION)) ?? max;
  const otherValues = TICK_FRACTIONS.map((fraction) => interpolateValue(min, max, fraction));
  return [
    median,
    ...otherValues.filter((value) => Math.abs(value - median) > (max - min) * MIN_TICK_SPACING),
  ];
}

/**
 * Charts the pace or the speed, or else the heart rate. Returns null without either. The height of
 * a pace is that of its speed, so that a stop lies at the bottom and does not flatten the rest.
 */
export function* buildTimelineChart(
  content: WorkoutContent,
  preview: RangePreview,
  scale: TimelineScale,
  format: DisplayFormat,
): Task<TimelineChartData | null> {
  const kind = preview.curves.distance?.resolution === 'fine' ? 'speed' : 'heartRate';
  const values = yield* listSliceValues(kind, content, preview, scale);
  const knownValues = values.filter((value) => value !== null);
  const max = Math.max(0, ...knownValues);
  if (max === 0) return null;

  const min = kind === 'speed' ? 0 : Math.min(max - MIN_HEART_RATE_SPAN, ...knownValues);
  const getFraction = (value: number): number =>
    interpolateValue(BOTTOM_FRACTION, TOP_FRACTION, (value - min) / (max - min));
  const unit = getDisplayUnit(kind, content.activityType, format.units);
  const paceUnit = kind === 'speed' ? getPaceUnit(content.activityType, format.units) : null;
  return {
    ...METRIC_APPEARANCE[paceUnit ? 'pace' : kind],
    unitLabel: (paceUnit ?? unit).label,
    points: values.map((value, index) => ({
      x: (index + 0.5) / SLICE_COUNT,
      y: value === null ? null : getFraction(value),
    })),
    valueTicks: listTickValues(knownValues, min, max).map((exactValue) => {
      const { value, label } = paceUnit
        ? roundPace(exactValue, paceUnit)
        : roundValue(exactValue, max - min, unit, format);
      return { fraction: getFraction(value), label };
    }),
  };
}
