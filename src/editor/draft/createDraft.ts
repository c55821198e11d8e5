import { millisecondsInMinute } from 'date-fns/constants';
import type { TimeZoneId } from '@/types/time';
import type { Task } from '@/utils/task';
import { EMPTY_CONTENT } from '@/workout/model/emptyContent';
import type { WorkoutRecord } from '@/workout/model/workout';
import { computeWorkoutStats } from '@/workout/series/seriesStats';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import type { DraftWorkout } from './draft';
import { extractManualStats } from './manualStats';

const DEFAULT_DURATION_MS = 30 * millisecondsInMinute;

/** Returns the draft of a new workout: a run that has just ended. */
export function createEmptyDraft(nowMs: number, timeZone: TimeZoneId): DraftWorkout {
  const endMs = nowMs - (nowMs % millisecondsInMinute);
  return {
    content: {
      ...EMPTY_CONTENT,
      activityType: 'running',
      startMs: endMs - DEFAULT_DURATION_MS,
      endMs,
      timeZone,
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
export function* createDraft(
  record: WorkoutRecord,
  capabilities: StoreCapabilities,
): Task<DraftWorkout> {
  const { content, manualStats } = yield* extractManualStats(record.content, capabilities);
  return {
    content,
    recordedStats: yield* computeWorkoutStats(content),
    manualStats,
    routeOrigin: content.route.length > 0 ? 'original' : 'none',
    isRouteUntimed: false,
    defaultEndMs: null,
    secondPart: null,
    originals: [record],
  };
}
