import { createHealthConnectCapabilities } from '@/healthStore/healthConnect/capabilities';
import { createHealthKitCapabilities } from '@/healthStore/healthKit/capabilities';

export const IOS_CAPABILITIES = createHealthKitCapabilities(18);

export const ANDROID_CAPABILITIES = createHealthConnectCapabilities(34);
