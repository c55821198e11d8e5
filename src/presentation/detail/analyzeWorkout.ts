import type { DisplayFormat } from '@/types/settings';
import type { Task } from '@/utils/task';
import { mergeRanges } from '@/utils/timeRanges';
import { isLapOrRest, isPoolLength } from '@/workout/model/laps';
import { listLapsAndRests } from '@/workout/model/markedLaps';
import type { StatsByKind } from '@/workout/model/metric';
import type { WorkoutContent, WorkoutRecord } from '@/workout/model/workout';
import { omitEnteredRates } from '@/workout/series/sampleOrigins';
import { computeWorkoutStats } from '@/workout/series/seriesStats';
import { createTotalCurve, type TotalCurve } from '@/workout/series/totalCurve';
import { buildChartAxis, type ChartAxis } from '../charts/chartAxis';
import { createPaceScale, type PaceScale } from '../charts/paceScale';
import {
  buildElevationChart,
  buildMetricCharts,
  buildPaceChart,
  type WorkoutChart,
} from '../charts/workoutCharts';
import { listStandingRests, measureLaps } from './laps';
import { measureLegs } from './legs';
import { buildLapTable, buildLegTable, buildSplitTable, type SegmentTable } from './segmentTable';
import { computeSplits, type WorkoutSplits } from './splits';
import { describeSwim, type SwimSummary } from './swimSets';

/** A workout with everything that is derived from its samples and route for display. */
export interface WorkoutAnalysis {
  record: WorkoutRecord;
  stats: StatsByKind;
  distanceCurve: TotalCurve;
  /** Null where the recording does not show how the pace varied. */
  paceScale: PaceScale | null;
  axis: ChartAxis;
  elevationChart: WorkoutChart | null;
  metricCharts: readonly WorkoutChart[];
  splits: WorkoutSplits | null;
  /** The legs, the splits, and the laps or lengths, where the workout has them. */
  segmentTables: readonly SegmentTable[];
  /** Null for any activity but a pool swim. */
  swim: SwimSummary | null;
}

/** The sets of a swim replace its laps. */
function* buildLapsOrLengths(
  content: WorkoutContent,
  { distanceCurve, paceScale, swim }: Pick<WorkoutAnalysis, 'distanceCurve' | 'paceScale' | 'swim'>,
  format: DisplayFormat,
): Task<SegmentTable | null> {
  const hasLaps = !swim?.sets.length && content.laps.some(isLapOrRest);
  const laps = hasLaps ? listLapsAndRests(content) : content.laps.filter(isPoolLength);
  const segments = yield* measureLaps(laps, content, distanceCurve, format);
  if (segments.length === 0) return null;
  return yield* buildLapTable(
    hasLaps ? 'Lap' : 'Length',
    segments,
    content.activityType,
    paceScale,
  );
}

export function* analyzeWorkout(
  record: WorkoutRecord,
  format: DisplayFormat,
): Task<WorkoutAnalysis> {
  const content = yield* omitEnteredRates(record.content);
  const distanceCurve = yield* createTotalCurve(record.content, 'distance');
  const axis = buildChartAxis(content, distanceCurve, format);
  const stats = yield* computeWorkoutStats(record.content);
  const chartInput = { content, stats, axis, distanceCurve, format };
  const swim =
    content.activityType === 'poolSwimming' ? yield* describeSwim(content, format) : null;

  // Every pace below the header leaves out the rests, and a swim's is in the unit of its pool.
  const paceFormat = swim?.format ?? format;
  const rests = swim?.rests ?? (yield* listStandingRests(content, distanceCurve));
  const pacedContent = { ...content, pauses: mergeRanges([...content.pauses, ...rests]) };
  const paceScale = createPaceScale(pacedContent, distanceCurve);
  yield;
  const paceChart = buildPaceChart(
    { ...chartInput, content: pacedContent, format: paceFormat },
    rests.length > 0 ? 'Without rests' : 'Average',
  );
  const splits = yield* computeSplits(pacedContent, distanceCurve, paceFormat);
  const legs = yield* measureLegs(content, distanceCurve, format);
  const segmentTables = [
    legs.length > 0 ? yield* buildLegTable(legs) : null,
    splits && (yield* buildSplitTable(splits, content.activityType, paceScale, rests.length > 0)),
    yield* buildLapsOrLengths(content, { distanceCurve, paceScale, swim }, paceFormat),
  ];
  return {
    record,
    stats,
    distanceCurve,
    paceScale,
    axis,
    elevationChart: yield* buildElevationChart(chartInput),
    metricCharts: yield* buildMetricCharts(chartInput, paceChart),
    splits,
    segmentTables: segmentTables.filter((table) => table !== null),
    swim,
  };
}
