import { secondsInMinute } from 'date-fns/constants';
import type { DisplayFormat } from '@/types/settings';
import { clampValue, getQuantiles } from '@/utils/math';
import { formatDecimal, formatElapsedTime } from '@/utils/numberFormat';
import type { DisplayUnit, PaceUnit } from '@/workout/model/units';
import { getPositionFraction } from './chartAxis';
import {
  CLOCK_STEPS,
  countFractionDigits,
  DECIMAL_STEPS,
  listRoundValues,
  type ChartTick,
} from './chartTicks';
import type { ChartValues } from './resampling';

const MAX_TICK_INTERVAL_COUNT = 4;
/** The least that a scale spans, relative to its largest value, so a steady value looks steady. */
const MIN_SPAN_RATIO = 0.1;
/** A stop has an unbounded pace, so the scale ends a margin beyond this quantile of the paces. */
const SLOW_PACE_QUANTILE = 0.9;
const SLOW_PACE_MARGIN_RATIO = 1.4;
const WIDE_PACE_STEPS_SEC = [1, 2, 3, 5, 10, 15, 30, 60].map(
  (minutes) => minutes * secondsInMinute,
);

/** A curve in the unit square, with `y` pointing up. A null `y` is a gap. */
export interface ChartPlot {
  points: { x: number; y: number | null }[];
  valueTicks: readonly ChartTick[];
}

function listScaleValues(
  min: number,
  max: number,
  minSpan: number,
  steps: readonly number[],
): number[] {
  const margin = Math.max(Math.max(minSpan, steps[0]) - (max - min), 0) / 2;
  const lowerBound = min < 0 ? min - margin : Math.max(min - margin, 0);
  return listRoundValues(lowerBound, max + margin, steps, MAX_TICK_INTERVAL_COUNT);
}

/** `scaleValues` run from the bottom of the plot to its top. */
function createPlot(
  values: ChartValues,
  scaleValues: readonly number[],
  formatTick: (value: number) => string,
): ChartPlot {
  const [bottom, top] = [scaleValues[0], scaleValues[scaleValues.length - 1]];
  const getFraction = (value: number): number =>
    clampValue((value - bottom) / (top - bottom), 0, 1);
  return {
    points: values.map((value, index) => ({
      x: getPositionFraction(index),
      y: value === null ? null : getFraction(value),
    })),
    valueTicks: scaleValues.map((value) => ({
      fraction: getFraction(value),
      label: formatTick(value),
    })),
  };
}

/** `storedValues` must hold a number. They and `minStoredSpan` are in the metric's stored unit. */
export function plotValues(
  storedValues: ChartValues,
  { factor, fractionDigits }: DisplayUnit,
  format: DisplayFormat,
  minStoredSpan?: number,
): ChartPlot {
  const values = storedValues.map((value) => (value === null ? null : value / factor));
  const numbers = values.filter((value) => value !== null);
  const [min, max] = [Math.min(...numbers), Math.max(...numbers)];
  const minSpan = minStoredSpan === undefined ? max * MIN_SPAN_RATIO : minStoredSpan / factor;
  const steps = DECIMAL_STEPS.filter((step) => countFractionDigits([step]) <= fractionDigits);
  const scaleValues = listScaleValues(min, max, minSpan, steps);
  const tickDigitCount = countFractionDigits(scaleValues);
  return createPlot(values, scaleValues, (value) => formatDecimal(value, tickDigitCount, format));
}

/** 0:00 is not a pace, so a scale that would reach it starts at the fastest whole minute instead. */
function listPaceScaleValues(fastestSec: number, slowestSec: number): number[] {
  const values = listScaleValues(fastestSec, slowestSec, slowestSec * MIN_SPAN_RATIO, CLOCK_STEPS);
  if (values[0] > 0) return values;
  const originSec = fastestSec - (fastestSec % secondsInMinute);
  const offsetsSec = listScaleValues(0, slowestSec - originSec, 0, WIDE_PACE_STEPS_SEC);
  return offsetsSec.map((offsetSec) => originSec + offsetSec);
}

/** Plots `speeds` (m/s) as pace, with the faster pace higher. They must hold a positive number. */
export function plotPace(speeds: ChartValues, { distanceM }: PaceUnit): ChartPlot {
  const pacesSec = speeds.map((speed) => (speed ? distanceM / speed : null));
  const knownPacesSec = pacesSec.filter((paceSec) => paceSec !== null);
  const [minSec, slowSec, maxSec] = getQuantiles(knownPacesSec, [0, SLOW_PACE_QUANTILE, 1]);
  const scaleValues = listPaceScaleValues(
    minSec,
    Math.min(maxSec, slowSec * SLOW_PACE_MARGIN_RATIO),
  );
  return createPlot(pacesSec, scaleValues.reverse(), formatElapsedTime);
}
