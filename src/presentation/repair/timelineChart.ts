import type { MapSize } from '@/types/routeMap';
import { interpolateValue } from '@/utils/math';
import { buildCurvePaths } from '../charts/curvePaths';
import type { TimelineChartData } from './rangePreview';

const TICK_STEPS_MIN = [0.25, 0.5, 1, 2, 3, 5, 10, 15, 20, 30, 45, 60, 90, 120, 180, 240, 360, 720];
/** Leaves room for a label like "1:30:00" on a 320-point screen. */
const MIN_TICK_SPACING = 0.22;
const MAX_TICK_POSITION = 0.7;
/** The fractions of the height that stay empty above the highest value and below the lowest. */
const TOP_MARGIN = 0.12;
const BOTTOM_MARGIN = 0.06;

/** Returns round offsets for the axis labels between the start and the end. */
export function listTickOffsetsSec(durationSec: number): number[] {
  const stepMin = TICK_STEPS_MIN.find((step) => step * 60 >= durationSec * MIN_TICK_SPACING);
  if (!stepMin) return [];
  const tickCount = Math.floor((durationSec * MAX_TICK_POSITION) / (stepMin * 60));
  return Array.from({ length: tickCount }, (_, index) => (index + 1) * stepMin * 60);
}

/** Returns the SVG paths of the chart's line and of the area below it. Gaps stay gaps. */
export function buildChartPaths(
  { kind, values }: TimelineChartData,
  size: MapSize,
): { linePath: string; areaPath: string } {
  const knownValues = values.filter((value) => value !== null);
  const min = kind === 'speed' ? 0 : Math.min(...knownValues);
  const span = Math.max(...knownValues) - min || 1;
  const getLevel = (value: number): number =>
    interpolateValue(BOTTOM_MARGIN, 1 - TOP_MARGIN, (value - min) / span);
  const points = values.map((value, index) => ({
    x: (index + 0.5) / values.length,
    y: value === null ? null : getLevel(value),
  }));
  return buildCurvePaths(points, size);
}
