import type { ThemeColors } from '@/constants/theme';
import { clampValue, interpolateValue } from '@/utils/math';
import { getPaceColor, getPaceFraction, type PaceScale } from '../charts/paceScale';
import type { WorkoutSegment } from './segments';

/** The length of the slowest segment's bar. The fastest has 1. */
const MIN_LENGTH_FRACTION = 0.2;
/** The bars span at least this fraction of the largest value, so an even pace looks even. */
const MIN_SPAN_RATIO = 0.12;

export interface SegmentBar {
  lengthFraction: number;
  /** On the route's color scale. Null for a bar that shows power or time. */
  paceFraction: number | null;
}

/** The first of these that any segment has is what the bars show. */
const BAR_FIELDS = ['speed', 'powerW', 'activeSec'] as const;

/** Returns a function that gives a segment's bar, or null for a rest and for a missing value. */
export function createBarGetter(
  segments: readonly WorkoutSegment[],
  paceScale: PaceScale | null,
): (segment: WorkoutSegment) => SegmentBar | null {
  const activeSegments = segments.filter(({ isRest }) => !isRest);
  const field =
    BAR_FIELDS.find((name) => activeSegments.some((segment) => segment[name])) ?? 'activeSec';
  const measured = activeSegments.filter((segment) => segment[field] > 0);
  const whole = measured.filter(({ isRemainder }) => !isRemainder);
  const values = (whole.length > 1 ? whole : measured).map((segment) => segment[field]);
  const max = Math.max(...values);
  const min = Math.min(...values, max * (1 - MIN_SPAN_RATIO));

  return (segment) => {
    const value = segment[field];
    if (segment.isRest || value === 0) return null;
    const fraction = clampValue((value - min) / (max - min), 0, 1);
    const paceFraction = paceScale ? getPaceFraction(value, paceScale) : fraction;
    return {
      lengthFraction: interpolateValue(MIN_LENGTH_FRACTION, 1, fraction),
      paceFraction: field === 'speed' ? paceFraction : null,
    };
  };
}

export function getBarColor({ paceFraction }: SegmentBar, colors: ThemeColors): string {
  return paceFraction === null ? colors.accent : getPaceColor(paceFraction, colors);
}
