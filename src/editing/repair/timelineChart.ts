import type { MapSize } from '@/types/routeMap';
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
  { width, height }: MapSize,
): { linePath: string; areaPath: string } {
  const knownValues = values.filter((value) => value !== null);
  const min = kind === 'speed' ? 0 : Math.min(...knownValues);
  const span = Math.max(...knownValues) - min || 1;
  const sliceWidth = width / values.length;

  let linePath = '';
  let areaPath = '';
  values.forEach((value, index) => {
    if (value === null) return;
    const level = BOTTOM_MARGIN + ((value - min) / span) * (1 - TOP_MARGIN - BOTTOM_MARGIN);
    const y = (height * (1 - level)).toFixed(1);
    const [left, center, right] = [0, 0.5, 1].map((part) =>
      ((index + part) * sliceWidth).toFixed(1),
    );
    const isFirst = typeof values[index - 1] !== 'number';
    const isLast = typeof values[index + 1] !== 'number';
    const segment = `L${center} ${y}${isLast ? `H${right}` : ''}`;
    linePath += (isFirst ? `M${left} ${y}` : '') + segment;
    areaPath +=
      (isFirst ? `M${left} ${height}V${y}` : '') + segment + (isLast ? `V${height}Z` : '');
  });
  return { linePath, areaPath };
}
