import type { DisplayFormat } from '@/types/settings';
import type { Task } from '@/utils/task';
import type { StatsByKind } from '@/workout/model/metric';
import type { WorkoutRecord } from '@/workout/model/workout';
import { computeWorkoutStats } from '@/workout/series/seriesStats';
import { createTotalCurve, type TotalCurve } from '@/workout/series/totalCurve';
import { buildChartAxis, type ChartAxis } from '../charts/chartAxis';
import { buildElevationChart, buildMetricCharts, type WorkoutChart } from '../charts/workoutCharts';
import { computeLaps } from './laps';
import type { WorkoutSegment } from './segments';
import { computeSplits, type WorkoutSplits } from './splits';
import { describeSwim, type SwimSummary } from './swimSets';

/** A workout with everything that is derived from its samples and route for display. */
export interface WorkoutAnalysis {
  record: WorkoutRecord;
  stats: StatsByKind;
  distanceCurve: TotalCurve;
  axis: ChartAxis;
  elevationChart: WorkoutChart | null;
  metricCharts: readonly WorkoutChart[];
  splits: WorkoutSplits | null;
  laps: readonly WorkoutSegment[];
  /** Null for any activity but a pool swim. */
  swim: SwimSummary | null;
}

export function* analyzeWorkout(
  record: WorkoutRecord,
  format: DisplayFormat,
): Task<WorkoutAnalysis> {
  const { content } = record;
  const distanceCurve = yield* createTotalCurve(content, 'distance');
  const axis = buildChartAxis(content, distanceCurve, format);
  const stats = yield* computeWorkoutStats(content);
  const chartInput = { content, stats, axis, distanceCurve, format };
  return {
    record,
    stats,
    distanceCurve,
    axis,
    elevationChart: yield* buildElevationChart(chartInput),
    metricCharts: yield* buildMetricCharts(chartInput),
    splits: yield* computeSplits(content, distanceCurve, format),
    laps: yield* computeLaps(content, distanceCurve, format),
    swim: content.activityType === 'poolSwimming' ? yield* describeSwim(content, format) : null,
  };
}
