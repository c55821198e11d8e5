import type * as Wrapper from '@kingstinct/react-native-healthkit';
import type { HealthKitExtras } from '../../../modules/healthkit-extras/types';

export type * from '../../../modules/healthkit-extras/types';

/**
 * The wrapper functions that the adapter calls. Every entry point of the wrapper loads React
 * Native, so only `createHealthKitStore` imports more than its types.
 */
export type HealthKitWrapper = Pick<
  typeof Wrapper,
  | 'authorizationStatusFor'
  | 'currentAppSource'
  | 'deleteObjects'
  | 'getEarliestAuthorizedSampleDates'
  | 'isHealthDataAvailable'
  | 'queryWorkoutSamples'
  | 'requestAuthorization'
>;

export interface NativeHealthKit {
  wrapper: HealthKitWrapper;
  extras: Omit<HealthKitExtras, 'excludeFromBackup'>;
  iosMajorVersion: number;
}

/** A handle that retains an `HKWorkout` until `dispose` is called. */
export type WorkoutProxy = Wrapper.WorkoutProxyTyped;

/** A plain copy of the fields of an `HKWorkout`. */
export type NativeWorkout = Wrapper.WorkoutSampleTyped;
