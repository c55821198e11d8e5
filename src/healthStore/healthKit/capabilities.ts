import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { ActivityType } from '@/workout/model/activity';
import type { MetricKind } from '@/workout/model/metric';
import type { MetricStorage, StoreCapabilities } from '@/workout/store/healthStore';
import { normalizeFields } from './normalizeFields';
import { findMetricType } from './quantityTypes';
import { normalizePoint } from './routes';
import { getCountKind } from './workoutMapping';

export function createHealthKitCapabilities(iosMajorVersion: number): StoreCapabilities {
  const getMetricStorage = (activityType: ActivityType, kind: MetricKind): MetricStorage | null => {
    if (findMetricType(iosMajorVersion, activityType, kind)) {
      return kind === 'effortScore' ? 'attribute' : 'samples';
    }
    if (['distance', 'elevation', 'descent'].includes(kind)) return 'attribute';
    const countsSteps = ACTIVITY_DEFINITIONS[activityType].cadenceBasis === 'steps';
    return kind === 'cadence' && countsSteps ? 'steps' : null;
  };
  return {
    platform: 'healthKit',
    getMetricStorage,
    activityFallbacks: { snowshoeing: 'hiking' },
    listWorkoutTotalKinds: (activityType) => ['distance', 'energy', getCountKind(activityType)],
    integerKinds: [],
    maxRoutePointCount: Infinity,
    isRouteEndExclusive: false,
    hasZoneNames: true,
    sampledLapKinds: ['distance', 'energy'],
    hasSeriesIntervals: true,
    normalizePoint,
    normalizeFields,
  };
}
