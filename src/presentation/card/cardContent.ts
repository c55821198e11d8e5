import type { DisplayFormat } from '@/types/settings';
import type { Task } from '@/utils/task';
import type { ActivityType } from '@/workout/model/activity';
import type { WorkoutRecord } from '@/workout/model/workout';
import { buildSharedRoute, type SharedRoute } from '@/workout/route/sharedRoute';
import { computeWorkoutStats } from '@/workout/series/seriesStats';
import { ACTIVITY_APPEARANCE } from '../activityAppearance';
import type { WorkoutChart } from '../charts/workoutCharts';
import { analyzeWorkout } from '../detail/analyzeWorkout';
import { getHeaderStats, type WorkoutStat } from '../detail/workoutStats';
import { buildExportFileName } from '../files/exportTexts';
import { formatCalendarDate } from '../format/dateFormat';
import { joinMeasurement } from '../format/metricFormat';
import { joinWithDots } from '../format/textFormat';

const TILE_COUNT = 3;

export interface CardContent {
  fileName: string;
  activityType: ActivityType;
  /** "Running · 8 Jan 2027". */
  title: string;
  hero: WorkoutStat;
  tiles: readonly WorkoutStat[];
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
  const { hero, tiles } = getHeaderStats(content, stats, format);
  return {
    fileName: buildExportFileName(content, 'png'),
    activityType,
    title: joinWithDots([
      ACTIVITY_APPEARANCE[activityType].label,
      formatCalendarDate(startMs, timeZone, format),
    ]),
    hero,
    tiles: tiles.slice(0, TILE_COUNT),
    routes,
    heartRateChart: analysis?.metricCharts.find(({ color }) => color === 'heartRate') ?? null,
  };
}

/** Returns what a screen reader says for the card. */
export function describeCard({ title, hero, tiles }: CardContent): string {
  const figureTexts = [hero, ...tiles].map(
    ({ label, measurement }) => `${label} ${joinMeasurement(measurement)}`,
  );
  return `Card: ${[title, ...figureTexts].join(', ')}`;
}
