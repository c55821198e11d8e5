import { ACTIVITY_DEFINITIONS } from '@/constants/activities';
import type { ActivityType } from '@/types/activity';
import type { MetricStorage, StoreCapabilities } from '@/types/healthStore';
import type { MetricKind } from '@/types/metric';

export function createHealthKitCapabilities(iosMajorVersion: number): StoreCapabilities {
  const getMetricStorage = (activityType: ActivityType, kind: MetricKind): MetricStorage | null => {
    const { cadenceBasis, paceStyle, noun } = ACTIVITY_DEFINITIONS[activityType];
    const isRun = noun === 'run';
    const isSupportedRide = cadenceBasis === 'revolutions' && iosMajorVersion >= 17;
    switch (kind) {
      case 'cadence':
        if (cadenceBasis === 'steps') return 'steps';
        return isSupportedRide ? 'samples' : null;
      case 'power':
      case 'speed':
        return isRun || isSupportedRide ? 'samples' : null;
      case 'strideLength':
      case 'verticalOscillation':
      case 'groundContactTime':
        return isRun ? 'samples' : null;
      case 'distance':
        return paceStyle === 'none' ? 'attribute' : 'samples';
      case 'elevation':
        return 'attribute';
      case 'effortScore':
        return iosMajorVersion >= 18 ? 'attribute' : null;
      default:
        return 'samples';
    }
  };
  return {
    platform: 'healthKit',
    getMetricStorage,
    activityFallbacks: { snowshoeing: 'hiking' },
    integerKinds: [],
    maxRoutePointCount: Infinity,
    isRouteEndExclusive: false,
    hasZoneNames: true,
    hasSeriesIntervals: true,
    hasLapDistances: false,
    hasDeviceNames: true,
  };
}
