import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import type { WorkoutSeed } from '../fakes/InMemoryHealthStore';
import { planRide, planRun, type PlanStats } from './planTemplates';
import { createRandomSource } from './random';
import { createSourceSeed } from './sourceStyles';
import { WEEKLY_SCHEDULE } from './trainingSchedule';
import { RECORDERS } from './workoutPlan';

const WORKOUT_COUNT_PER_YEAR = 52 * WEEKLY_SCHEDULE.length;

/** Events that replace the scheduled workout with the same index. */
const EVENTS_BY_INDEX: Record<number, PlanStats | undefined> = {
  23: { ...planRide(203.4, 26.1, 11), pauseSec: 2700, lapDistanceM: 25_000, effortScore: 9 },
  35: {
    ...planRun(42.195, 312, 4),
    recorder: RECORDERS.garminWatch,
    routeStyle: 'streets',
    lapDistanceM: 5000,
    effortScore: 10,
  },
  42: { ...planRun(5.1, 330, 6), origin: { lat: 35.6852, lon: 139.7528 }, timeZone: 'Asia/Tokyo' },
};

/**
 * Returns a local time `dayCount` days before the newest workout's day. That workout ends by 9:00,
 * and its day is today only from noon, so it always ended more than 3 hours ago.
 */
export function getScheduledMs(
  nowMs: number,
  dayCount: number,
  hours: number,
  minutes: number,
): number {
  const day = subDays(subHours(nowMs, 12), dayCount);
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 }).getTime();
}

/** Returns `workoutCount` workouts without recording faults, newest first. */
export function createSampleHistory(nowMs: number, workoutCount: number): WorkoutSeed[] {
  return Array.from({ length: workoutCount }, (_, index) => {
    const weekIndex = Math.floor(index / WEEKLY_SCHEDULE.length);
    const slotIndex = index % WEEKLY_SCHEDULE.length;
    const { startHour, templates } = WEEKLY_SCHEDULE[slotIndex];
    const getRandom = createRandomSource(index);
    const figures = EVENTS_BY_INDEX[index] ?? templates[weekIndex % templates.length](getRandom);
    const startMs = getScheduledMs(
      nowMs,
      weekIndex * 7 + slotIndex,
      startHour,
      Math.floor(getRandom(0, 45)),
    );
    return createSourceSeed({ ...figures, seed: index, startMs });
  });
}

export function createSampleYear(nowMs: number): WorkoutSeed[] {
  return createSampleHistory(nowMs, WORKOUT_COUNT_PER_YEAR);
}
