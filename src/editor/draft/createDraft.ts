import { millisecondsInMinute } from 'date-fns/constants';
import type { TimeZoneId } from '@/types/time';
import type { WorkoutRecord } from '@/workout/model/workout';
import { computeWorkoutStats } from '@/workout/series/seriesStats';
import type { DraftWorkout, EditContext } from './draft';
import { extractManualStats } from './manualStats';

const DEFAULT_DURATION_MS = 30 * millisecondsInMinute;

/** Returns the draft of a new workout: a run that has just ended. */
export function createEmptyDraft(nowMs: number, timeZone: TimeZoneId): DraftWorkout {
  const endMs = nowMs - (nowMs % millisecondsInMinute);
  return {
    content: {
      activityType: 'running',
      startMs: endMs - DEFAULT_DURATION_MS,
      endMs,
      timeZone,
      totals: {},
      effortScore: null,
      pauses: [],
      laps: [],
      device: null,
      passthrough: {},
      series: {},
      route: [],
    },
    recordedStats: {},
    manualStats: {},
    routeOrigin: 'none',
    isRouteUntimed: false,
    defaultEndMs: endMs,
    secondPart: null,
    originals: [],
  };
}

/** Returns the draft that patches `record`. */
export async function createDraft(
  record: WorkoutRecord,
  context: EditContext,
): Promise<DraftWorkout> {
  const { content, manualStats } = await extractManualStats(record.content, context);
  return {
    content,
    recordedStats: await computeWorkoutStats(content, context.yieldControl),
    manualStats,
    routeOrigin: content.route.length > 0 ? 'original' : 'none',
    isRouteUntimed: false,
    defaultEndMs: null,
    secondPart: null,
    originals: [record],
  };
}
