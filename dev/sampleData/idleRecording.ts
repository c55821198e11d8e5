import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '@/utils/geo';
import type { MetricSample, SampledMetricKind } from '@/workout/model/metric';
import { TOTAL_METRIC_KINDS } from '@/workout/model/metrics';
import type { RoutePoint } from '@/workout/model/route';
import type { WorkoutContent } from '@/workout/model/workout';
import { sumSampleValues } from '@/workout/series/samples';
import { SAMPLE_INTERVAL_SEC } from './planTimeline';

const INTERVAL_MS = SAMPLE_INTERVAL_SEC * 1000;
const RESTING_KCAL_PER_SEC = 0.02;
/** A drive turns into the next street after this many intervals. Headings are radians from east. */
const STREET_INTERVAL_COUNT = 16;
const STREET_HEADINGS = [0.1, -1.1, 0.2, 1.2, -0.2, -1.3];

export function movePoint(point: RoutePoint, distanceM: number, heading: number): RoutePoint {
  const degrees = distanceM / METERS_PER_DEGREE;
  return {
    ...point,
    lat: point.lat + degrees * Math.sin(heading),
    lon: point.lon + (degrees * Math.cos(heading)) / Math.cos(point.lat * RADIANS_PER_DEGREE),
  };
}

/** Sets each total that has samples to their sum. */
export function sumTotals(content: WorkoutContent): WorkoutContent {
  const totals = { ...content.totals };
  for (const kind of TOTAL_METRIC_KINDS) {
    if (content.series[kind]) totals[kind] = sumSampleValues(content.series[kind].samples);
  }
  return { ...content, totals };
}

function createIdleSamples(
  startMs: number,
  speeds: readonly number[],
): Partial<Record<SampledMetricKind, MetricSample[]>> {
  const createSamples = (
    durationMs: number,
    getValue: (speed: number, index: number) => number,
  ): MetricSample[] =>
    speeds.map((speed, index) => ({
      startMs: startMs + index * INTERVAL_MS,
      endMs: startMs + index * INTERVAL_MS + durationMs,
      value: getValue(speed, index),
    }));
  return {
    heartRate: createSamples(0, (_, index) =>
      Math.round(76 + 62 * Math.exp(-index / 30) + 3 * Math.sin(index / 9)),
    ),
    speed: createSamples(0, (speed) => speed),
    power: createSamples(0, () => 0),
    cadence: createSamples(0, () => 0),
    distance: createSamples(INTERVAL_MS, (speed) => speed * SAMPLE_INTERVAL_SEC),
    energy: createSamples(INTERVAL_MS, () => RESTING_KCAL_PER_SEC * SAMPLE_INTERVAL_SEC),
  };
}

/** Records an athlete who rests from `startMs` on, and moves at one of `speeds` per interval. */
function recordRest(
  content: WorkoutContent,
  startMs: number,
  speeds: readonly number[],
): WorkoutContent {
  const idleSamples = createIdleSamples(startMs, speeds);
  const series = { ...content.series };
  for (const { kind, samples } of Object.values(content.series)) {
    const allSamples = [...samples, ...(idleSamples[kind] ?? [])];
    allSamples.sort((first, second) => first.startMs - second.startMs);
    series[kind] = { kind, samples: allSamples, isManual: false };
  }

  const earlierPoints = content.route.filter(({ timeMs }) => timeMs <= startMs);
  let point = earlierPoints[earlierPoints.length - 1];
  const idlePoints = speeds.map((speed, index) => {
    const streetIndex = Math.floor(index / STREET_INTERVAL_COUNT) % STREET_HEADINGS.length;
    point = movePoint(point, speed * SAMPLE_INTERVAL_SEC, STREET_HEADINGS[streetIndex]);
    return { ...point, timeMs: startMs + (index + 1) * INTERVAL_MS };
  });
  const restEndMs = startMs + speeds.length * INTERVAL_MS;
  const route = [
    ...earlierPoints,
    ...idlePoints,
    ...content.route.filter(({ timeMs }) => timeMs > restEndMs),
  ];
  return sumTotals({ ...content, series, route, endMs: Math.max(content.endMs, restEndMs) });
}

function createSpeeds(durationSec: number, getSpeed: (index: number) => number): number[] {
  return Array.from({ length: durationSec / SAMPLE_INTERVAL_SEC }, (_, index) => getSpeed(index));
}

/** Keeps recording after the end: `idleSec` of standing, then `driveSec` of driving. */
export function appendIdleTail(
  content: WorkoutContent,
  idleSec: number,
  driveSec = 0,
): WorkoutContent {
  return recordRest(content, content.endMs, [
    ...createSpeeds(idleSec, () => 0),
    ...createSpeeds(driveSec, (index) => Math.min(3 * index, 17 + 5 * Math.sin(index / 14))),
  ]);
}

/** Records through the one pause of `content`, as if the athlete had not pressed Pause. */
export function convertPauseToStop(content: WorkoutContent): WorkoutContent {
  const [{ startMs, endMs }] = content.pauses;
  const speeds = createSpeeds((endMs - startMs) / 1000, () => 0);
  return recordRest({ ...content, pauses: [] }, startMs, speeds);
}
