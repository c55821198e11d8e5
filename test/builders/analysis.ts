import { analyzeWorkout, type WorkoutAnalysis } from '@/presentation/detail/analyzeWorkout';
import { completeTask } from '@/utils/task';
import type { ActivityType } from '@/workout/model/activity';
import type { WorkoutContent } from '@/workout/model/workout';
import { METRIC_FORMAT } from './formats';
import { buildContent, buildRange, buildRecord, buildSample, buildSeries } from './workouts';

export function analyzeContent(content: WorkoutContent, { format = METRIC_FORMAT } = {}) {
  return completeTask(analyzeWorkout(buildRecord(content), format));
}

/** Returns the headings of the table titled `title`, then the texts of each of its rows. */
export function readSegmentTable({ segmentTables }: WorkoutAnalysis, title: string) {
  const table = segmentTables.find((candidate) => candidate.title === title);
  return (
    table && [table.columns.map(({ heading }) => heading), ...table.rows.map(({ texts }) => texts)]
  );
}

/** Returns a workout without a route, which covers each of `distancesM` in one minute. */
export function buildPacedWorkout(distancesM: number[], activityType: ActivityType = 'running') {
  const samples = distancesM.map((distanceM, index) =>
    buildSample(index * 60, (index + 1) * 60, distanceM),
  );
  return buildContent({
    ...buildRange(0, distancesM.length * 60),
    activityType,
    totals: { distance: distancesM.reduce((sum, distanceM) => sum + distanceM, 0) },
    series: { distance: buildSeries('distance', samples) },
  });
}

/** Returns a workout without a route, which covers `totalM` evenly in 50 minutes. */
export function buildSteadyWorkout(totalM: number, activityType: ActivityType = 'running') {
  return buildPacedWorkout(Array(50).fill(totalM / 50), activityType);
}
