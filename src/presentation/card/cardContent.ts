import type { DisplayFormat } from '@/types/settings';
import type { Task } from '@/utils/task';
import type { ActivityType } from '@/workout/model/activity';
import type { WorkoutRecord } from '@/workout/model/workout';
import { buildSharedRoute, type SharedRoute } from '@/workout/route/sharedRoute';
import { computeWorkoutStats } from '@/workout/series/seriesStats';
import type { WorkoutChart } from '../charts/workoutCharts';
import { analyzeWorkout } from '../detail/analyzeWorkout';
import { listWorkoutStats, type WorkoutStat } from '../detail/workoutStats';
import { buildExportFileName } from '../files/exportTexts';
import { formatCalendarDate } from '../format/dateFormat';
import { joinMeasurement } from '../format/metricFormat';
import { joinWithDots } from '../format/textFormat';
import { getActivityLabel, getWorkoutName } from '../workoutName';

/** One large stat and a row of three. */
export const MAX_CARD_STAT_COUNT = 4;

export interface CardContent {
  fileName: string;
  activityType: ActivityType;
  /** Null for a workout that is named after its activity. */
  name: string | null;
  /** "Running · 8 Jan 2027". */
  caption: string;
  /** All that the athlete can choose from. The default is the first `MAX_CARD_STAT_COUNT`. */
  stats: readonly WorkoutStat[];
  /** Both are ready, so the complete route never stays on screen while the other is computed. */
  routes: { complete: SharedRoute | null; hidden: SharedRoute | null };
  /** Drawn on the card of a workout without a route. */
  heartRateChart: WorkoutChart | null;
}

export function* buildCardContent(record: WorkoutRecord, format: DisplayFormat): Task<CardContent> {
  const { content } = record;
  const { activityType, startMs, timeZone } = content;
  const routes = {
    complete: yield* buildSharedRoute(content, { areEndsHidden: false }),
    hidden: yield* buildSharedRoute(content, { areEndsHidden: true }),
  };
  const analysis = routes.complete ? null : yield* analyzeWorkout(record, format);
  const stats = analysis?.stats ?? (yield* computeWorkoutStats(content));
  const name = getWorkoutName(record.summary);
  const activityLabel = getActivityLabel(record.summary);
  return {
    fileName: buildExportFileName(content, 'png'),
    activityType,
    name: name === activityLabel ? null : name,
    caption: joinWithDots([activityLabel, formatCalendarDate(startMs, timeZone, format)]),
    stats: listWorkoutStats(content, stats, format),
    routes,
    heartRateChart: analysis?.metricCharts.find(({ kind }) => kind === 'heartRate') ?? null,
  };
}

/** Keeps at least one stat. One more than `MAX_CARD_STAT_COUNT` replaces the last. */
export function toggleStatLabel(labels: readonly string[], label: string): readonly string[] {
  if (!labels.includes(label)) return [...labels.slice(0, MAX_CARD_STAT_COUNT - 1), label];
  return labels.length > 1 ? labels.filter((other) => other !== label) : labels;
}

/** Returns the stats that `labels` name, in that order, or the default ones for null. */
export function selectCardStats(
  { stats }: CardContent,
  labels: readonly string[] | null,
): WorkoutStat[] {
  if (labels === null) return stats.slice(0, MAX_CARD_STAT_COUNT);
  return labels.flatMap((label) => stats.filter((stat) => stat.label === label));
}

/** Returns what a screen reader says for the card. */
export function describeCard(
  { name, caption }: CardContent,
  stats: readonly WorkoutStat[],
): string {
  const statTexts = stats.map(
    ({ label, measurement }) => `${label} ${joinMeasurement(measurement)}`,
  );
  return `Card: ${[joinWithDots([name, caption]), ...statTexts].join(', ')}`;
}
