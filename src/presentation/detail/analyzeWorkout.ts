import type { DisplayFormat } from '@/types/settings';
import type { Task } from '@/utils/task';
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
function* computeDisplayedStats(content: WorkoutContent): Task<StatsByKind> {
  const stats = yield* computeWorkoutStats(content);
  const activeSec = getActiveMs(content) / 1000;
  if (!stats.speed || !content.totals.distance || activeSec === 0) return stats;
  return { ...stats, speed: { ...stats.speed, avg: content.totals.distance / activeSec } };
}

export function* analyzeWorkout(
  record: WorkoutRecord,
  format: DisplayFormat,
): Task<WorkoutAnalysis> {
  const { content, summary } = record;
  const sampleTrack = yield* buildSampleTrack(content);
  const track = sampleTrack ?? (yield* buildRouteTrack(content));
  // This app generates the times of an untimed track, so the route of its own workout gives no pace.
  const isOwnWorkout = summary.saveId !== null;
  const paceTrack = isOwnWorkout ? sampleTrack : track;

  const axis = buildChartAxis(content, track, format);
  const stats = yield* computeDisplayedStats(content);
  const chartInput = { content, stats, axis, paceTrack, format };
  return {
    record,
    stats,
    track,
    axis,
    elevationChart: yield* buildElevationChart(chartInput),
    metricCharts: yield* buildMetricCharts(chartInput),
    splits: paceTrack && (yield* computeSplits(content, paceTrack, format)),
    laps: yield* computeLaps(content, paceTrack, format),
  };
}
