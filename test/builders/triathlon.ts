import { createLap } from '@/workout/model/laps';
import type { RoutePoint } from '@/workout/model/route';
import type { WorkoutContent } from '@/workout/model/workout';
import { buildRunAlong } from './repair';
import { buildContent, buildRange, buildSample, buildSeries, START_MS } from './workouts';

/** Swims 500 m in 10:00, rides 12 km in 24:00 and runs 2.6 km in 13:00. Transitions take 2:00 and 1:00. */
export function buildTriathlon(overrides: Partial<WorkoutContent> = {}): WorkoutContent {
  const swim = buildSample(0, 600, 500);
  const ride = buildSample(720, 2160, 12_000);
  const run = buildSample(2220, 3000, 2600);
  return buildContent({
    activityType: 'other',
    laps: [
      createLap({ ...buildRange(0, 600), kind: 'segment', sport: 'swim' }),
      createLap({ ...buildRange(720, 2160), kind: 'segment', sport: 'ride' }),
      createLap({ ...buildRange(2220, 3000), kind: 'segment', sport: 'run' }),
    ],
    totals: { distance: 15_100, swimDistance: 500, rideDistance: 12_000, footDistance: 2600 },
    series: {
      distance: buildSeries('distance', [swim, ride, run]),
      swimDistance: buildSeries('swimDistance', [swim]),
      rideDistance: buildSeries('rideDistance', [ride]),
      footDistance: buildSeries('footDistance', [run]),
    },
    ...overrides,
  });
}

/** The duration in seconds and the speed of each stage of `buildTriathlonAlong`, for `buildRoute`. */
export const TRIATHLON_STAGES: Record<string, [number, number]> = {
  swim: [600, 1],
  transition: [300, 0],
  ride: [1200, 11],
  run: [900, 3],
};

/** Returns a triathlon with the times of `TRIATHLON_STAGES`, whose run lasts as long as `route`. */
export function buildTriathlonAlong(route: RoutePoint[]): WorkoutContent {
  const content = buildRunAlong(route);
  const runRange = { startMs: START_MS + 2_100_000, endMs: content.endMs };
  const laps = [
    createLap({ ...buildRange(0, 600), kind: 'segment', sport: 'swim' }),
    createLap({ ...buildRange(900, 2100), kind: 'segment', sport: 'ride' }),
    createLap({ ...runRange, kind: 'segment', sport: 'run' }),
  ];
  return { ...content, activityType: 'other', laps };
}
