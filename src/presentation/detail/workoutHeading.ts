import type { DisplayFormat } from '@/types/settings';
import type { WorkoutSummary } from '@/workout/model/workout';
import { ACTIVITY_APPEARANCE } from '../activityAppearance';
import { formatCalendarDate, formatClockRange } from '../format/dateFormat';
import { joinWithDots } from '../format/textFormat';
import { getWorkoutName } from '../workoutName';

interface WorkoutHeading {
  name: string;
  /** "Running · Fri 8 Jan 2027 · 7:08–8:04", without the activity where it is the name. */
  details: string;
}

export function describeWorkoutHeading(
  summary: WorkoutSummary,
  format: DisplayFormat,
): WorkoutHeading {
  const { activityType, startMs, timeZone } = summary;
  const name = getWorkoutName(summary);
  const activityLabel = ACTIVITY_APPEARANCE[activityType].label;
  const details = joinWithDots([
    name !== activityLabel && activityLabel,
    formatCalendarDate(startMs, timeZone, format, 'full'),
    formatClockRange(summary, timeZone, format),
  ]);
  return { name, details };
}
