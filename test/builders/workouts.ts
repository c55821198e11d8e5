import type { TimeRange } from '@/types/time';
import { METERS_PER_DEGREE } from '@/utils/geo';
import { EMPTY_CONTENT } from '@/workout/model/emptyContent';
import { createLap } from '@/workout/model/laps';
import type { MetricSample, MetricSeries, SampledMetricKind } from '@/workout/model/metric';
import type { RoutePoint } from '@/workout/model/route';
import type { WorkoutContent, WorkoutRecord, WorkoutSummary } from '@/workout/model/workout';
import { createWorkoutSummary } from '@/workout/model/workoutSummary';
import { OWN_SOURCE, type WorkoutSource } from '@dev/fakes/InMemoryHealthStore';

/** 7:30 on Saturday 9 May 2026 in Berlin, the zone of the test process. */
export const START_MS = Date.parse('2026-05-09T05:30:00Z');
/** 20:00 on the same day. */
export const NOW_MS = Date.parse('2026-05-09T18:00:00Z');

export const GARMIN_SOURCE: WorkoutSource = {
  sourceName: 'Garmin Connect',
  sourceBundleId: 'com.garmin.connect.mobile',
};

/** Returns the range between two offsets, in seconds, from `START_MS`. */
export function buildRange(fromSec: number, toSec: number): TimeRange {
  return { startMs: START_MS + fromSec * 1000, endMs: START_MS + toSec * 1000 };
}

export function buildSample(fromSec: number, toSec: number, value: number): MetricSample {
  return { ...buildRange(fromSec, toSec), value };
}

export function buildSeries(kind: SampledMetricKind, samples: MetricSample[]): MetricSeries {
  return { kind, samples, isManual: false };
}

/** Returns a point `northM` north of 47°N 8°E, `offsetSec` after `START_MS`. */
export function buildPoint(
  offsetSec: number,
  northM: number,
  altM: number | null = null,
): RoutePoint {
  return {
    lat: 47 + northM / METERS_PER_DEGREE,
    lon: 8,
    timeMs: START_MS + offsetSec * 1000,
    altM,
    hAcc: 5,
  };
}

/** Returns a 50-minute run with no totals, samples or route. */
export function buildContent(overrides: Partial<WorkoutContent> = {}): WorkoutContent {
  return {
    ...EMPTY_CONTENT,
    ...buildRange(0, 3000),
    activityType: 'running',
    timeZone: 'Europe/Berlin',
    ...overrides,
  };
}

/**
 * Returns a run of 10 km due north in 50:00, sampled every 30 s, with two laps and a 10-minute
 * pause between them. It climbs 100 m, and the heart rate is 140 in one lap and 160 in the other.
 */
export function buildRecordedRun(overrides: Partial<WorkoutContent> = {}): WorkoutContent {
  const lapStartsSec = [0, 2100];
  const sampleStartsSec = lapStartsSec.flatMap((lapStartSec) =>
    Array.from({ length: 50 }, (_, index) => lapStartSec + index * 30),
  );
  const buildTotalSeries = (kind: SampledMetricKind, value: number) =>
    buildSeries(
      kind,
      sampleStartsSec.map((startSec) => buildSample(startSec, startSec + 30, value)),
    );

  return buildContent({
    ...buildRange(0, 3600),
    totals: { distance: 10_000, energy: 700, elevation: 100, steps: 8400 },
    pauses: [buildRange(1500, 2100)],
    laps: lapStartsSec.map((startSec) =>
      createLap({
        ...buildRange(startSec, startSec + 1500),
        distanceM: null,
      }),
    ),
    series: {
      heartRate: buildSeries(
        'heartRate',
        sampleStartsSec.map((startSec) =>
          buildSample(startSec, startSec, startSec < 1500 ? 140 : 160),
        ),
      ),
      distance: buildTotalSeries('distance', 100),
      energy: buildTotalSeries('energy', 7),
      steps: buildTotalSeries('steps', 84),
    },
    route: lapStartsSec.flatMap((lapStartSec, lapIndex) =>
      Array.from({ length: 51 }, (_, index) =>
        buildPoint(
          lapStartSec + index * 30,
          lapIndex * 5000 + index * 100,
          400 + lapIndex * 50 + index,
        ),
      ),
    ),
    ...overrides,
  });
}

export function buildRecord(content = buildRecordedRun(), source = OWN_SOURCE): WorkoutRecord {
  const identity = { id: 'workout-1', saveId: null, hasRoute: content.route.length > 0, ...source };
  return {
    summary: createWorkoutSummary(content, identity),
    content,
    unreadableParts: {},
    uncopyableParts: [],
  };
}

export function buildSummary(overrides: Partial<WorkoutSummary> = {}): WorkoutSummary {
  return { ...buildRecord(buildContent({ totals: { distance: 10_000 } })).summary, ...overrides };
}
