import type { StoreCapabilities } from '@/workout/store/healthStore';
import { ACTIVITY_FALLBACKS } from './exerciseTypes';
import { normalizeFields } from './normalizeFields';
import { getRecordTypes } from './recordTypes';
import { normalizePoint } from './routeMapping';
import { MAX_INTERVAL_VALUE } from './sessionIntervals';

const ANDROID_14_API_LEVEL = 34;

export function createHealthConnectCapabilities(apiLevel: number): StoreCapabilities {
  return {
    platform: 'healthConnect',
    getMetricStorage: (activityType, kind) =>
      getRecordTypes(kind, activityType).length > 0 ? 'samples' : null,
    activityFallbacks: ACTIVITY_FALLBACKS,
    integerKinds: ['heartRate', 'steps', 'wheelchairPushes'],
    listWorkoutTotalKinds: () => [],
    maxIntervalValue: MAX_INTERVAL_VALUE,
    // The route is part of the session record, which is limited to 1 MB. Before Android 14 a point
    // takes about three times as many bytes.
    maxRoutePointCount: apiLevel >= ANDROID_14_API_LEVEL ? 15_000 : 5_000,
    hidesOwnHistory: apiLevel < ANDROID_14_API_LEVEL,
    isRouteEndExclusive: true,
    hasZoneNames: false,
    sampledLapKinds: ['energy'],
    hasSeriesIntervals: false,
    normalizePoint,
    normalizeFields,
  };
}
