import type { DisplayFormat } from '@/types/settings';
import type { WorkoutSummary } from '@/workout/model/workout';
import { formatDayInMonth, formatRelativeDateTime } from '../format/dateFormat';
import { getHeadlineStats } from '../format/headlineStats';
import { joinMeasurement, type Measurement } from '../format/metricFormat';
import { joinWithDots } from '../format/textFormat';
import { getActivityLabel, getWorkoutName } from '../workoutName';

interface WorkoutRowTexts {
  title: string;
  subtitle: string;
  headline: Measurement;
  /** The one or two stats that follow `headline`. */
  details: string[];
  /** Has the activity and the whole start time, which the row may show as an icon and a day. */
  accessibilityLabel: string;
}

/** `isInMonth` shortens the start to its day, for a row under a month's heading. */
export function describeWorkoutRow(
  summary: WorkoutSummary,
  isInMonth: boolean,
  format: DisplayFormat,
  nowMs: number,
): WorkoutRowTexts {
  const { startMs, timeZone, sourceName } = summary;
  const title = getWorkoutName(summary);
  const startText = formatRelativeDateTime(startMs, timeZone, format, nowMs);
  const dateText = isInMonth ? formatDayInMonth(startMs, timeZone, nowMs) : startText;
  const stats = getHeadlineStats(summary, format).slice(0, 3);
  const statTexts = stats.map(({ measurement }) => joinMeasurement(measurement));
  const names = new Set([getActivityLabel(summary), title]);
  return {
    title,
    subtitle: joinWithDots([dateText, sourceName]),
    headline: stats[0].measurement,
    details: statTexts.slice(1),
    accessibilityLabel: [...names, startText, ...statTexts, sourceName].join(', '),
  };
}
