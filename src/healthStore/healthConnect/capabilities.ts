import { ACTIVITY_DEFINITIONS } from '@/constants/activities';
import type { ActivityType } from '@/types/activity';
import type { MetricStorage, StoreCapabilities } from '@/types/healthStore';
import type { MetricKind } from '@/types/metric';

const UNSUPPORTED_KINDS: readonly MetricKind[] = [
  'strideLength',
  'verticalOscillation',
  'groundContactTime',
  'swimStrokes',
  'effortScore',
];

function getMetricStorage(activityType: ActivityType, kind: MetricKind): MetricStorage | null {
  if (kind === 'cadence' && ACTIVITY_DEFINITIONS[activityType].cadenceBasis === 'strokes')
    return null;
  return UNSUPPORTED_KINDS.includes(kind) ? null : 'samples';
}

export function createHealthConnectCapabilities(apiLevel: number): StoreCapabilities {
  return {
    platform: 'healthConnect',
    getMetricStorage,
    activityFallbacks: {
      crossCountrySkiing: 'skiing',
      coreTraining: 'functionalTraining',
      kickboxing: 'martialArts',
      jumpRope: 'other',
      pickleball: 'other',
    },
    integerKinds: ['heartRate', 'steps'],
    maxRoutePointCount: apiLevel >= 34 ? 15_000 : 5_000,
    isRouteEndExclusive: true,
    hasZoneNames: false,
    hasSeriesIntervals: false,
    hasLapDistances: true,
    hasDeviceNames: false,
  };
}
