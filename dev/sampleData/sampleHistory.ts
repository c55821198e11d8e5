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

/** The days of the sample year that never synced, counted back from its newest workout. */
const GAP_DAY_COUNTS = { newest: 56, oldest: 65 };

/** Events that replace the scheduled workout with the same index. */
const EVENTS_BY_INDEX: Record<number, (PlanStats & { title: string }) | undefined> = {
  23: {
    ...planRide(203.4, 26.1, 11),
    title: 'Four lakes in a day',
    pauseSec: 2700,
    lapDistanceM: 25_000,
    effortScore: 9,
  },
  35: {
    ...planRun(42.195, 312, 4),
    title: 'City marathon',
    recorder: RECORDERS.garminWatch,
    routeStyle: 'streets',
    lapDistanceM: 5000,
    effortScore: 10,
  },
  42: {
    ...planRun(5.1, 330, 6),
    title: 'Imperial Palace loop',
    origin: { lat: 35.6852, lon: 139.7528 },
    timeZone: 'Asia/Tokyo',
  },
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

/** Names two in five of the workouts whose activity has `titles`. */
function selectTitle(workoutIndex: number, titles: readonly string[] = []): string | null {
  if (![0, 2].includes(workoutIndex % 5)) return null;
  return titles[Math.floor(workoutIndex / 11) % titles.length] ?? null;
}

/** Returns `workoutCount` workouts without recording faults, newest first. */
export function createSampleHistory(nowMs: number, workoutCount: number): WorkoutSeed[] {
  return Array.from({ length: workoutCount }, (_, index) => {
    const weekIndex = Math.floor(index / WEEKLY_SCHEDULE.length);
    const slotIndex = index % WEEKLY_SCHEDULE.length;
    const { startHour, templates, titlesByActivity } = WEEKLY_SCHEDULE[slotIndex];
    const getRandom = createRandomSource(index);
    const event = EVENTS_BY_INDEX[index];
    const stats = event ?? templates[weekIndex % templates.length](getRandom);
    const startMs = getScheduledMs(
      nowMs,
      weekIndex * 7 + slotIndex,
      startHour,
      Math.floor(getRandom(0, 45)),
    );
    const seed = createSourceSeed({ ...stats, seed: index, startMs });
    const title = event?.title ?? selectTitle(index, titlesByActivity[stats.activityType]);
    return { ...seed, attributes: { ...seed.attributes, title } };
  });
}

export function createSampleYear(nowMs: number): WorkoutSeed[] {
  const gapStartMs = getScheduledMs(nowMs, GAP_DAY_COUNTS.oldest, 0, 0);
  const gapEndMs = getScheduledMs(nowMs, GAP_DAY_COUNTS.newest, 23, 59);
  return createSampleHistory(nowMs, WORKOUT_COUNT_PER_YEAR).filter(
    ({ attributes: { startMs } }) => startMs < gapStartMs || startMs > gapEndMs,
  );
}

/** Gives `seed` a title and a source name that fit on no phone. */
export function addLongNames(seed: WorkoutSeed): WorkoutSeed {
  const title = 'Zürichsee-Rundfahrt with the Tuesday club, the long way over the Pfannenstiel';
  const sourceName = 'WorkOutDoors on Anna-Katharina’s Apple Watch Ultra';
  const source = seed.source && { ...seed.source, sourceName };
  return { ...seed, source, attributes: { ...seed.attributes, title } };
}
