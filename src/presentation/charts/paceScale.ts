import { millisecondsInSecond } from 'date-fns/constants';
import type { ThemeColors } from '@/constants/theme';
import type { TimeRange } from '@/types/time';
import { clampValue, getQuantile, interpolateTable } from '@/utils/math';
import { clipRange } from '@/utils/timeRanges';
import type { WorkoutTimeline } from '@/workout/model/workout';
import { getAmountInRange, getTimeAtAmount } from '@/workout/series/curve';
import { getMeanRate } from '@/workout/series/seriesStats';
import type { TotalCurve } from '@/workout/series/totalCurve';

/** Bounds the overlay count of the system map. On a phone, each part is a few pixels long. */
const PART_COUNT = 120;
/** Speed over a shorter time is mostly GPS noise. */
const MIN_WINDOW_MARGIN_MS = 15_000;
/** A stop or a sprint shorter than this fraction of the distance does not stretch the scale. */
const OUTLIER_FRACTION = 0.05;
/** The scale spans at least this fraction of its middle speed, so an even pace looks even. */
const MIN_SPAN_RATIO = 0.12;
const COLOR_STOPS = [0, 0.5, 1];
const CHANNEL_OFFSETS = [1, 3, 5];

/** The speeds at the two ends of a workout's color scale, in meters per second. */
export interface PaceScale {
  slowSpeed: number;
  fastSpeed: number;
}

interface PacedPart extends TimeRange {
  speed: number;
}

/** Divides the workout into parts of equal distance. Each speed takes in the adjacent parts. */
export function listPacedParts(timeline: WorkoutTimeline, distanceCurve: TotalCurve): PacedPart[] {
  const getBoundMs = (index: number): number =>
    index < PART_COUNT
      ? getTimeAtAmount(distanceCurve, (distanceCurve.total * index) / PART_COUNT)
      : timeline.endMs;
  return Array.from({ length: PART_COUNT }, (_, index) => {
    const [startMs, endMs] = [getBoundMs(index), getBoundMs(index + 1)];
    const window = clipRange(
      {
        startMs: Math.min(getBoundMs(index - 1), startMs - MIN_WINDOW_MARGIN_MS),
        endMs: Math.max(getBoundMs(index + 2), endMs + MIN_WINDOW_MARGIN_MS),
      },
      timeline,
    );
    const distanceM = getAmountInRange(distanceCurve, window);
    const speed = getMeanRate(
      distanceM,
      { ...window, pauses: timeline.pauses },
      millisecondsInSecond,
    );
    return { startMs, endMs, speed: speed ?? 0 };
  });
}

/** Returns null where `distanceCurve` does not show how the pace varied. */
export function createPaceScale(
  timeline: WorkoutTimeline,
  distanceCurve: TotalCurve,
): PaceScale | null {
  if (distanceCurve.resolution !== 'fine') return null;
  const speeds = listPacedParts(timeline, distanceCurve).map(({ speed }) => speed);
  const slowSpeed = getQuantile(speeds, OUTLIER_FRACTION) ?? 0;
  const fastSpeed = getQuantile(speeds, 1 - OUTLIER_FRACTION) ?? 0;
  const middleSpeed = (slowSpeed + fastSpeed) / 2;
  const span = Math.max(fastSpeed - slowSpeed, middleSpeed * MIN_SPAN_RATIO);
  return { slowSpeed: middleSpeed - span / 2, fastSpeed: middleSpeed + span / 2 };
}

/** Returns 0 at the slow end of the scale and 1 at the fast end, clamped. */
export function getPaceFraction(speed: number, { slowSpeed, fastSpeed }: PaceScale): number {
  return clampValue((speed - slowSpeed) / (fastSpeed - slowSpeed), 0, 1);
}

/** Returns the six-digit hex color for a result of `getPaceFraction`. */
export function getPaceColor(fraction: number, colors: ThemeColors): string {
  const stopColors = [colors.paceSlow, colors.paceMiddle, colors.paceFast];
  const channels = CHANNEL_OFFSETS.map((offset) => {
    const values = stopColors.map((color) => parseInt(color.slice(offset, offset + 2), 16));
    return Math.round(interpolateTable(COLOR_STOPS, values, fraction));
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}
