import type { DisplayFormat } from '@/types/settings';
import type { YieldControl } from '@/types/time';
import type { StatsByKind } from '@/workout/model/metric';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent, WorkoutRecord } from '@/workout/model/workout';
import {
  buildRouteTrack,
  buildSampleTrack,
  type DistanceTrack,
} from '@/workout/series/distanceTrack';
import { computeWorkoutStats } from '@/workout/series/seriesStats';
import { buildChartAxis, type ChartAxis } from '../charts/chartAxis';
import { buildElevationChart, buildMetricCharts, type WorkoutChart } from '../charts/workoutCharts';
import { computeLaps } from './laps';
import type { WorkoutSegment } from './segments';
import { computeSplits, type WorkoutSplits } from './splits';

/** A workout with everything that is derived from its samples and route for display. */
export interface WorkoutAnalysis {
  record: WorkoutRecord;
  stats: StatsByKind;
  /** Locates a distance on the route. Its times may be generated, so it gives no pace. */
  track: DistanceTrack | null;
  axis: ChartAxis;
  elevationChart: WorkoutChart | null;
  metricCharts: readonly WorkoutChart[];
  splits: WorkoutSplits | null;
  laps: readonly WorkoutSegment[];
}

/** The average speed is distance over active time, as in the header, whatever its samples average. */
async function computeDisplayedStats(
  content: WorkoutContent,
  yieldControl: YieldControl,
): Promise<StatsByKind> {
  const stats = await computeWorkoutStats(content, yieldControl);
  const activeSec = getActiveMs(content) / 1000;
  if (!stats.speed || !content.totals.distance || activeSec === 0) return stats;
  return { ...stats, speed: { ...stats.speed, avg: content.totals.distance / activeSec } };
}

export async function analyzeWorkout(
  record: WorkoutRecord,
  format: DisplayFormat,
  yieldControl: YieldControl,
): Promise<WorkoutAnalysis> {
  const { content, summary } = record;
  const sampleTrack = await buildSampleTrack(content, yieldControl);
  const track = sampleTrack ?? (await buildRouteTrack(content, yieldControl));
  // This app generates the times of an untimed track, so the route of its own workout gives no pace.
  const isOwnWorkout = summary.saveId !== null;
  const paceTrack = isOwnWorkout ? sampleTrack : track;

  const axis = buildChartAxis(content, track, format);
  const stats = await computeDisplayedStats(content, yieldControl);
  const chartInput = { content, stats, axis, paceTrack, format };
  return {
    record,
    stats,
    track,
    axis,
    elevationChart: await buildElevationChart(chartInput, yieldControl),
    metricCharts: await buildMetricCharts(chartInput, yieldControl),
    splits: paceTrack && (await computeSplits(content, paceTrack, format, yieldControl)),
    laps: await computeLaps(content, paceTrack, format, yieldControl),
  };
}
