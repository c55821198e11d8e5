import type { TimeRange } from '@/types/time';
import { forEachInBatches, mapInBatches } from '@/utils/batches';
import { sumBy } from '@/utils/collections';
import type { Task } from '@/utils/task';
import { createLap, isLapOrRest, type WorkoutLap } from '@/workout/model/laps';
import { listLegs } from '@/workout/model/legs';
import type { SeriesStats } from '@/workout/model/metric';
import { METRIC_DEFINITIONS } from '@/workout/model/metrics';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { getAmountAtTime, type CumulativeCurve } from '@/workout/series/curve';
import { createAverager } from '@/workout/series/seriesStats';
import { mergeRateSeries } from '@/workout/series/sportRates';
import { createTotalCurve } from '@/workout/series/totalCurve';
import { countCadenceLegs } from './buildSensorColumn';

/** Less active time than this between two laps is no lap of its own. FIT could not start one there. */
const MIN_LAP_MS = 1000;

type StatKind = 'heartRate' | 'cadence' | 'power';

/** Energy and the statistics are whole numbers, in the units of a file. */
export interface RangeSummary extends TimeRange, Record<StatKind, Partial<SeriesStats>> {
  activeMs: number;
  distanceM: number;
  energyKcal: number;
}

export type LapSummary = RangeSummary & Pick<WorkoutLap, 'kind' | 'stroke'>;

/** Returns laps and rests that cover the workout, as FIT and TCX require. Legs stand in for laps. */
function* listCoveringLaps(content: WorkoutContent): Task<WorkoutLap[]> {
  const { pauses, endMs } = content;
  const laps: WorkoutLap[] = [];
  const getCoveredMs = (): number => laps.at(-1)?.endMs ?? content.startMs;
  const coverUntil = (timeMs: number): void => {
    const gap = { startMs: getCoveredMs(), endMs: timeMs };
    if (getActiveMs({ ...gap, pauses }) >= MIN_LAP_MS) laps.push(createLap(gap));
    else if (laps.length > 0 && gap.endMs > gap.startMs) laps[laps.length - 1].endMs = timeMs;
  };
  const givenLaps = content.laps.some(isLapOrRest)
    ? content.laps
    : listLegs(content).map(createLap);
  yield* forEachInBatches(givenLaps, (lap) => {
    const lapEndMs = Math.min(lap.endMs, endMs);
    if (!isLapOrRest(lap) || lapEndMs <= Math.max(lap.startMs, getCoveredMs())) return;
    coverUntil(lap.startMs);
    laps.push({ ...lap, startMs: getCoveredMs(), endMs: lapEndMs });
  });
  coverUntil(endMs);
  return laps.length > 0 ? laps : [createLap({ startMs: content.startMs, endMs })];
}

/** Rounds the running total, so that the amounts of consecutive ranges add up to the whole. */
export function getRoundedAmount(
  curve: CumulativeCurve,
  { startMs, endMs }: TimeRange,
  scale = 1,
): number {
  const getScaledAmount = (timeMs: number): number =>
    Math.round(getAmountAtTime(curve, timeMs) * scale);
  return (getScaledAmount(endMs) - getScaledAmount(startMs)) / scale;
}

/**
 * Returns the statistics of each of `laps`, followed by those of the workout. Without samples, each
 * lap has the workout's, because TCX has no other element for them.
 */
function* listStats(
  content: WorkoutContent,
  kind: StatKind,
  laps: readonly TimeRange[],
): Task<Partial<SeriesStats>[]> {
  const { min, max } = METRIC_DEFINITIONS[kind];
  const legCount = kind === 'cadence' ? countCadenceLegs(content.activityType) : 1;
  const toFileValue = (value: number | null = null): number | undefined =>
    value !== null && value >= min && value <= max ? Math.round(value / legCount) : undefined;
  const ranges = [...laps, content];
  const series = yield* mergeRateSeries(content, kind);
  if (!series) {
    const stats = content.summaryStats[kind];
    return ranges.map(() => ({ avg: toFileValue(stats?.avg), max: toFileValue(stats?.max) }));
  }

  const maxima = ranges.map(() => -Infinity);
  let lapIndex = 0;
  yield* forEachInBatches(series.samples, ({ startMs, value }) => {
    while (lapIndex < laps.length - 1 && startMs >= laps[lapIndex].endMs) lapIndex += 1;
    if (value > maxima[lapIndex]) maxima[lapIndex] = value;
    if (value > maxima[laps.length]) maxima[laps.length] = value;
  });
  const getAverage = yield* createAverager(series, content.pauses);
  return yield* mapInBatches(ranges, (range, index) => ({
    avg: toFileValue(getAverage(range)),
    max: toFileValue(maxima[index]),
  }));
}

/** Returns what a file states about the workout and about each lap. The laps add up to the workout. */
export function* summarizeLaps(
  content: WorkoutContent,
  distance: CumulativeCurve,
): Task<{ workout: RangeSummary; laps: LapSummary[] }> {
  const laps = yield* listCoveringLaps(content);
  const energy = yield* createTotalCurve(content, 'energy');
  const heartRates = yield* listStats(content, 'heartRate', laps);
  const cadences = yield* listStats(content, 'cadence', laps);
  const powers = yield* listStats(content, 'power', laps);
  const summarizeRange = ({ startMs, endMs }: TimeRange, index: number): RangeSummary => ({
    startMs,
    endMs,
    activeMs: getActiveMs({ startMs, endMs, pauses: content.pauses }),
    distanceM: getRoundedAmount(distance, { startMs, endMs }, 100),
    energyKcal: getRoundedAmount(energy, { startMs, endMs }),
    heartRate: heartRates[index],
    cadence: cadences[index],
    power: powers[index],
  });
  // Long samples only approximate a lap's distance.
  const statedM = sumBy(laps, ({ distanceM }) => distanceM ?? NaN);
  const workout = summarizeRange(content, laps.length);
  const areDistancesStated = Math.abs(statedM - workout.distanceM) < 1;
  const summaries: LapSummary[] = [];
  for (const [index, lap] of laps.entries()) {
    const summary = summarizeRange(lap, index);
    if (areDistancesStated) summary.distanceM = Math.round((lap.distanceM ?? 0) * 100) / 100;
    summaries.push({ ...summary, kind: lap.kind, stroke: lap.stroke });
    yield;
  }
  return { workout, laps: summaries };
}
