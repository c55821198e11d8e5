import type { TimeRange } from '@/types/time';
import type {
  MetricSample,
  SeriesByKind,
  PrimarySeriesKind,
  TotalMetricKind,
} from '@/workout/model/metric';
import { PRIMARY_SERIES_KINDS, TOTAL_METRIC_KINDS } from '@/workout/model/metrics';
import type { RoutePoint } from '@/workout/model/route';
import type { Recording } from '../fakes/InMemoryHealthStore';
import { createCourse, type Course } from './course';
import { getPlanRange, SAMPLE_INTERVAL_SEC } from './planTimeline';
import { createRandomSource, type RandomSource } from './random';
import { createRouteShape } from './routeShapes';
import { HOME_COORDINATE, type WorkoutPlan } from './workoutPlan';

interface RecordingInterval extends TimeRange {
  startProgress: number;
  endProgress: number;
  /** The speed in this interval divided by the average speed. Below 1 on a climb. */
  speedRatio: number;
}

interface SensorModel {
  /** How the value follows `speedRatio`. Negative for a value that rises on a climb. */
  speedExponent: number;
  /** The share of the gap to the target value that closes in each interval. */
  responsiveness: number;
  noiseRatio: number;
  initialRatio: number;
}

const STEADY_SENSOR = { responsiveness: 0.3, noiseRatio: 0.04, initialRatio: 1 };

const SENSOR_MODELS: Record<PrimarySeriesKind, SensorModel> = {
  heartRate: { speedExponent: -0.3, responsiveness: 0.04, noiseRatio: 0.16, initialRatio: 0.68 },
  cadence: { ...STEADY_SENSOR, speedExponent: 0.2 },
  power: { ...STEADY_SENSOR, speedExponent: -0.7, noiseRatio: 0.25 },
  speed: { ...STEADY_SENSOR, speedExponent: 1 },
  strideLength: { ...STEADY_SENSOR, speedExponent: 0.8 },
  verticalOscillation: { ...STEADY_SENSOR, speedExponent: 0.3 },
  groundContactTime: { ...STEADY_SENSOR, speedExponent: -0.4 },
};

function createIntervals(plan: WorkoutPlan, course: Course): RecordingInterval[] {
  return Array.from({ length: Math.ceil(plan.activeSec / SAMPLE_INTERVAL_SEC) }, (_, index) => {
    const fromSec = index * SAMPLE_INTERVAL_SEC;
    const toSec = Math.min(fromSec + SAMPLE_INTERVAL_SEC, plan.activeSec);
    const [startProgress, endProgress] = [course.getProgress(fromSec), course.getProgress(toSec)];
    // A workout without a distance alternates between work and rest instead of climbs and descents.
    const speedRatio = plan.totals.distance
      ? ((endProgress - startProgress) * plan.activeSec) / (toSec - fromSec)
      : 1 + 0.6 * Math.sin(fromSec / 37) * Math.sin(fromSec / 410 + 1);
    return { startProgress, endProgress, speedRatio, ...getPlanRange(plan, fromSec, toSec) };
  });
}

function createSensorSamples(
  kind: PrimarySeriesKind,
  level: number,
  intervals: RecordingInterval[],
  getRandom: RandomSource,
): MetricSample[] {
  const { speedExponent, responsiveness, noiseRatio, initialRatio } = SENSOR_MODELS[kind];
  let value = level * initialRatio;
  return intervals.map(({ startMs, speedRatio }) => {
    const target = level * speedRatio ** speedExponent * getRandom(1 - noiseRatio, 1 + noiseRatio);
    value += (target - value) * responsiveness;
    // Sensors report large values, such as heart rate and power, as integers.
    return { startMs, endMs: startMs, value: level > 50 ? Math.round(value) : value };
  });
}

function getShareWeight(
  kind: TotalMetricKind,
  interval: RecordingInterval,
  course: Course,
): number {
  const { startMs, endMs, startProgress, endProgress, speedRatio } = interval;
  if (kind === 'distance') return endProgress - startProgress;
  if (kind === 'steps')
    return (endMs - startMs) * speedRatio ** SENSOR_MODELS.cadence.speedExponent;
  if (kind !== 'elevation' && kind !== 'flightsClimbed') return endMs - startMs;
  return Math.max(course.getAltitudeM(endProgress) - course.getAltitudeM(startProgress), 0);
}

function distributeTotal(
  kind: TotalMetricKind,
  total: number,
  intervals: RecordingInterval[],
  course: Course,
): MetricSample[] {
  const weights = intervals.map((interval) => getShareWeight(kind, interval, course));
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  return intervals.map(({ startMs, endMs }, index) => ({
    startMs,
    endMs,
    value: (total * weights[index]) / totalWeight,
  }));
}

function createRoute(
  plan: WorkoutPlan,
  intervals: RecordingInterval[],
  course: Course,
): RoutePoint[] {
  const { routeStyle, origin = HOME_COORDINATE, totals, seed } = plan;
  if (!routeStyle || !totals.distance) return [];
  const getCoordinate = createRouteShape(
    routeStyle,
    origin,
    totals.distance,
    createRandomSource(seed),
  );
  const route: RoutePoint[] = [];
  const addPoint = (timeMs: number, progress: number): void => {
    if (route.at(-1)?.timeMs === timeMs) return;
    route.push({
      timeMs,
      altM: course.getAltitudeM(progress),
      hAcc: 4,
      ...getCoordinate(progress),
    });
  };
  for (const interval of intervals) {
    addPoint(interval.startMs, interval.startProgress);
    addPoint(interval.endMs, interval.endProgress);
  }
  return route;
}

/** Generates a route and series that agree with the terrain and with the totals of `plan`. */
export function createRecording(plan: WorkoutPlan): Recording {
  const course = createCourse(plan);
  const intervals = createIntervals(plan, course);
  const getRandom = createRandomSource(plan.seed);
  const series: SeriesByKind = {};
  for (const kind of PRIMARY_SERIES_KINDS) {
    const level = plan.levels[kind];
    if (!level) continue;
    series[kind] = {
      kind,
      isManual: false,
      samples: createSensorSamples(kind, level, intervals, getRandom),
    };
  }
  for (const kind of TOTAL_METRIC_KINDS) {
    const total = plan.totals[kind];
    if (!total) continue;
    series[kind] = {
      kind,
      isManual: false,
      samples: distributeTotal(kind, total, intervals, course),
    };
  }
  return { series, route: createRoute(plan, intervals, course) };
}
