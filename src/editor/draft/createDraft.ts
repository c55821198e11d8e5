import { millisecondsInMinute } from 'date-fns/constants';
import type { TimeZoneId } from '@/types/time';
import type { Task } from '@/utils/task';
import { EMPTY_CONTENT } from '@/workout/model/emptyContent';
import type { WorkoutRecord } from '@/workout/model/workout';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { resolveStoredZone } from '@/workout/store/normalizeForStore';
import type { DraftWorkout } from './draft';
import { computeRecordedStats } from './recordedStats';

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
    unscalableStats: {},
    routeOrigin: 'none',
    isRouteUntimed: false,
    defaultEndMs: endMs,
    hasDefaultDuration: true,
    isTimeZonePicked: false,
    secondPart: null,
    originals: [],
  };
}

/** Returns the draft that patches `record`. */
export function* createDraft(
  record: WorkoutRecord,
  capabilities: StoreCapabilities,
): Task<DraftWorkout> {
  const content = { ...record.content, timeZone: resolveStoredZone(record.content, capabilities) };
  return {
    content,
    recordedStats: yield* computeRecordedStats(content),
    unscalableStats: {},
    routeOrigin: content.route.length > 0 ? 'original' : 'none',
    isRouteUntimed: false,
    defaultEndMs: null,
    hasDefaultDuration: false,
    isTimeZonePicked: false,
    secondPart: null,
    originals: [record],
  };
}
