import { millisecondsInDay } from 'date-fns/constants';
import { fromWallClockMs, toWallClockMs } from '@/utils/timeZone';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { resolveStoredZone } from '@/workout/store/normalizeForStore';
import type { WorkoutEdit } from './batchItem';
import type { WorkoutLabel } from './workoutLabel';

/** The 1,024 weeks by which an old GPS receiver can be wrong. Its UTC time of day is right. */
const GPS_ROLLOVER_DAYS = 7168;

/** Returns the start that `edit` gives. Days keep the clock time across daylight saving. */
export function getEditedStartMs(
  workout: Pick<WorkoutLabel, 'startMs' | 'timeZone'>,
  { offsetDays = 0, offsetMs = 0 }: WorkoutEdit,
  capabilities: StoreCapabilities,
): number {
  const { startMs } = workout;
  const daysMs = offsetDays * millisecondsInDay;
  if (offsetDays % GPS_ROLLOVER_DAYS === 0) return startMs + daysMs + offsetMs;
  const zone = resolveStoredZone(workout, capabilities);
  return fromWallClockMs(toWallClockMs(startMs, zone) + daysMs, zone) + offsetMs;
}

export function applyEditToLabel(
  workout: WorkoutLabel,
  edit: WorkoutEdit,
  capabilities: StoreCapabilities,
): WorkoutLabel {
  const {
    activityType = workout.activityType,
    timeZone = resolveStoredZone(workout, capabilities),
  } = edit;
  return {
    ...workout,
    activityType,
    timeZone,
    startMs: getEditedStartMs(workout, edit, capabilities),
  };
}
