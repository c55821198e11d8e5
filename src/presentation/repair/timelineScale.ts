import { millisecondsInSecond, secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { DisplayFormat } from '@/types/settings';
import { formatElapsedTime } from '@/utils/numberFormat';
import type { WorkoutContent } from '@/workout/model/workout';
import { getAmountAtTime, getTimeAtAmount } from '@/workout/series/curve';
import { isSameTotal } from '@/workout/series/isSameTotal';
import type { TotalCurve } from '@/workout/series/totalCurve';
import { createDistanceTicks, type ChartAxis } from '../charts/chartAxis';
import type { ChartTick } from '../charts/chartTicks';
import { formatMetricText } from '../format/metricFormat';
import { getOffsetSec, getOffsetTimeMs } from './cutPoints';

const TICK_STEPS_MIN = [0.25, 0.5, 1, 2, 3, 5, 10, 15, 20, 30, 45, 60, 90, 120, 180, 240, 360, 720];
/** These leave room for labels like "1:30:00" or "45:00" on a 320-point screen. */
const MIN_TICK_SPACING = 0.23;
const MAX_TICK_FRACTIONS = { withHours: 0.67, withoutHours: 0.75 };

/** The horizontal axis of a tool's timeline. An offset is elapsed time since the workout's start. */
export interface TimelineScale {
  kind: ChartAxis['kind'];
  ticks: readonly ChartTick[];
  /** Returns 0 for the left end of the timeline, and 1 for its right end. */
  getFraction: (offsetSec: number) => number;
  getOffsetSec: (fraction: number) => number;
  formatOffset: (offsetSec: number) => string;
}

/** Returns round offsets for the labels between the start and the end. */
function listTickOffsetsSec(durationSec: number): number[] {
  const stepSec = TICK_STEPS_MIN.map((stepMin) => stepMin * secondsInMinute).find(
    (candidateSec) => candidateSec >= durationSec * MIN_TICK_SPACING,
  );
  if (!stepSec) return [];
  const maxFraction =
    MAX_TICK_FRACTIONS[durationSec < secondsInHour ? 'withoutHours' : 'withHours'];
  const tickCount = Math.floor((durationSec * maxFraction) / stepSec);
  return Array.from({ length: tickCount }, (_, index) => (index + 1) * stepSec);
}

export function createTimeScale(durationSec: number): TimelineScale {
  const getFraction = (offsetSec: number): number => offsetSec / durationSec;
  return {
    kind: 'time',
    ticks: [0, ...listTickOffsetsSec(durationSec), durationSec].map((offsetSec) => ({
      fraction: getFraction(offsetSec),
      label: formatElapsedTime(offsetSec),
    })),
    getFraction,
    getOffsetSec: (fraction) => fraction * durationSec,
    formatOffset: formatElapsedTime,
  };
}

/**
 * `distanceCurve.total` must be positive. A stop has no width, so its fraction gives the time at
 * which it began; only the right end gives the end of the workout.
 */
export function createDistanceScale(
  content: WorkoutContent,
  distanceCurve: TotalCurve,
  format: DisplayFormat,
): TimelineScale {
  const { activityType, startMs, endMs } = content;
  const { total } = distanceCurve;
  const getDistanceM = (offsetSec: number): number =>
    getAmountAtTime(distanceCurve, getOffsetTimeMs(content, offsetSec));
  return {
    kind: 'distance',
    ticks: createDistanceTicks(total, activityType, format),
    getFraction: (offsetSec) => getDistanceM(offsetSec) / total,
    getOffsetSec: (fraction) =>
      isSameTotal(fraction * total, total)
        ? getOffsetSec(content, endMs)
        : (getTimeAtAmount(distanceCurve, fraction * total) - startMs) / millisecondsInSecond,
    formatOffset: (offsetSec) =>
      formatMetricText('distance', getDistanceM(offsetSec), activityType, format),
  };
}
