import { analyzeWorkout } from '@/analysis/analyzeWorkout';
import type { WorkoutChart } from '@/analysis/workoutCharts';
import { getHeaderFigures, type WorkoutFigure } from '@/analysis/workoutFigures';
import { ACTIVITY_DEFINITIONS } from '@/constants/activities';
import type { ActivityType } from '@/types/activity';
import type { DisplayFormat } from '@/types/settings';
import type { YieldControl } from '@/types/time';
import type { WorkoutRecord } from '@/types/workout';
import { formatCalendarDate } from '@/utils/dateFormat';
import { joinMeasurement } from '@/utils/metricFormat';
import { computeWorkoutStats } from '@/utils/seriesStats';
import { joinWithDots } from '@/utils/textFormat';
import { buildExportFileName } from './exportTexts';
import { buildSharedRoute, type SharedRoute } from './sharedRoute';

const TILE_COUNT = 3;

export interface CardContent {
  fileName: string;
  activityType: ActivityType;
  /** "Running · 8 Jan 2027". */
  title: string;
  hero: WorkoutFigure;
  tiles: readonly WorkoutFigure[];
  /** Both are ready, so the complete route never stays on screen while the other is computed. */
  routes: { complete: SharedRoute | null; hidden: SharedRoute | null };
  /** Drawn on the card of a workout without a route. */
  heartRateChart: WorkoutChart | null;
}

export async function buildCardContent(
  record: WorkoutRecord,
  format: DisplayFormat,
  yieldControl: YieldControl,
): Promise<CardContent> {
  const { content } = record;
  const { activityType, startMs, timeZone } = content;
  const routes = {
    complete: await buildSharedRoute(content, { areEndsHidden: false }, yieldControl),
    hidden: await buildSharedRoute(content, { areEndsHidden: true }, yieldControl),
  };
  const analysis = routes.complete ? null : await analyzeWorkout(record, format, yieldControl);
  const stats = analysis?.stats ?? (await computeWorkoutStats(content, yieldControl));
  const { hero, tiles } = getHeaderFigures(content, stats, format);
  return {
    fileName: buildExportFileName(content, 'png'),
    activityType,
    title: joinWithDots([
      ACTIVITY_DEFINITIONS[activityType].label,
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
