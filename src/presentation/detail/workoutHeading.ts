import type { DisplayFormat } from '@/types/settings';
import type { WorkoutSummary } from '@/workout/model/workout';
import { formatCalendarDate, formatClockRange } from '../format/dateFormat';
import { joinWithDots } from '../format/textFormat';
import { getActivityLabel, getWorkoutName } from '../workoutName';

interface WorkoutHeading {
  name: string;
  /** "Running · Fri 8 Jan 2027 · 7:08–8:04", without the activity where it is the name. */
  details: string;
}

export function describeWorkoutHeading(
  summary: WorkoutSummary,
  format: DisplayFormat,
): WorkoutHeading {
  const { startMs, timeZone } = summary;
  const name = getWorkoutName(summary);
  const activityLabel = getActivityLabel(summary);
  const details = joinWithDots([
    name !== activityLabel && activityLabel,
    formatCalendarDate(startMs, timeZone, format, 'full'),
    formatClockRange(summary, timeZone, format),
  ]);
  return { name, details };
}
