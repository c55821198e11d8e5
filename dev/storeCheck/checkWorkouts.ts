import { startOfDay, subDays } from 'date-fns';
import type { TimeRange } from '@/types/time';
import { compareRanges } from '@/utils/timeRanges';
import type { ActivityType } from '@/workout/model/activity';
import { EMPTY_CONTENT } from '@/workout/model/emptyContent';
import { createLap, type SwimStroke, type WorkoutLap } from '@/workout/model/laps';
import type { MetricSample, MetricSeries, SampledMetricKind } from '@/workout/model/metric';
import { METRIC_DEFINITIONS, SAMPLED_METRIC_KINDS } from '@/workout/model/metrics';
import type { RoutePoint } from '@/workout/model/route';
import type { WorkoutContent } from '@/workout/model/workout';
import { isSeriesKind } from '@/workout/model/workoutParts';

/** In the past, and inside the history that every phone lets an app read. */
export const CHECK_START_MS = startOfDay(subDays(Date.now(), 2)).getTime();

/** Returns the range between two offsets, in seconds, from `CHECK_START_MS`. */
export function createRange(fromSec: number, toSec: number): TimeRange {
  return { startMs: CHECK_START_MS + fromSec * 1000, endMs: CHECK_START_MS + toSec * 1000 };
}

/** Each row is a start and an end in seconds, and a value. */
export function createSeries(kind: SampledMetricKind, rows: number[][]): MetricSeries {
  const samples = rows.map(([from, to, value]): MetricSample => ({
    ...createRange(from, to),
    value,
  }));
  return { kind, samples, isManual: false };
}

/** Returns a 10-minute run with no totals, samples or route. */
export function createRun(overrides: Partial<WorkoutContent> = {}): WorkoutContent {
  return {
    ...EMPTY_CONTENT,
    ...createRange(0, 600),
    activityType: 'running',
    timeZone: 'Asia/Tokyo',
    ...overrides,
  };
}

/** Returns points from the first to the last instant of `createRun`. Every other one has no altitude. */
export function createRoute(pointCount: number): RoutePoint[] {
  return Array.from({ length: pointCount }, (_, index) => ({
    lat: 47 + index / 100_000,
    lon: 8,
    timeMs: CHECK_START_MS + Math.round((index * 600_000) / (pointCount - 1)),
    hAcc: 5,
    ...(index % 2 === 0 ? { altM: 412.5, vAcc: 3, speed: 2.5, course: 90 } : { altM: null }),
  }));
}

/** Returns a workout with two samples of every kind, a pause, a lap and a route. */
export function createFullWorkout(activityType: ActivityType): WorkoutContent {
  const series = SAMPLED_METRIC_KINDS.map((kind) => {
    const { max } = METRIC_DEFINITIONS[kind];
    const first = isSeriesKind(kind) ? [0, 0, max / 2] : [0, 240, 12];
    const last = isSeriesKind(kind) ? [600, 600, max / 4] : [300, 600, 19.5];
    return [kind, createSeries(kind, [first, last])];
  });
  return createRun({
    activityType,
    effortScore: 7,
    device: { name: null, model: 'Forerunner 265', manufacturer: 'Garmin' },
    pauses: [createRange(240, 300)],
    laps: [createLap({ ...createRange(0, 240), distanceM: 12 })],
    series: Object.fromEntries(series),
    route: createRoute(10),
  });
}

function createSwimSet(fromSec: number, stroke: SwimStroke): WorkoutLap[] {
  const length = {
    kind: 'length',
    distanceM: 25,
    stroke,
    passthrough: { HKSWOLFScore: 48.5 },
  } as const;
  return [
    createLap({ ...createRange(fromSec, fromSec + 30), ...length }),
    createLap({ ...createRange(fromSec + 30, fromSec + 60), ...length }),
    createLap({ ...createRange(fromSec, fromSec + 60), distanceM: 50 }),
  ];
}

/** Returns two sets of two lengths, with a rest between them. */
export function createPoolSwim(): WorkoutContent {
  const rest = createLap({ ...createRange(60, 90), kind: 'rest', distanceM: 0 });
  return createRun({
    ...createRange(0, 150),
    activityType: 'poolSwimming',
    poolLengthM: 25,
    totals: { distance: 100 },
    laps: [...createSwimSet(0, 'freestyle'), rest, ...createSwimSet(90, 'butterfly')].sort(
      compareRanges,
    ),
  });
}
