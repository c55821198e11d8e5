import { findIndexInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { MetricSeries } from '@/workout/model/metric';
import type { PassthroughFields } from '@/workout/model/passthrough';
import { DEVICE_TYPE, type DeviceInput, type DeviceResult } from './library';
import type { StoredSample } from './sampleMapping';

// The `passthrough` of a series is its device, such as a chest strap, if that is not the session's.

function isSameDevice(first: DeviceResult, second: DeviceResult | null): boolean {
  return (
    first.type === second?.type &&
    first.manufacturer === second.manufacturer &&
    first.model === second.model
  );
}

/** Returns no fields unless all `samples`, of which there must be one, have the same device. */
export function* parseSeriesDevice(
  samples: readonly StoredSample[],
  sessionDevice: DeviceResult | null,
): Task<PassthroughFields> {
  const { device } = samples[0];
  if (!device || isSameDevice(device, sessionDevice)) return {};
  const hasOtherDevice = (sample: StoredSample): boolean => !isSameDevice(device, sample.device);
  if ((yield* findIndexInBatches(samples, hasOtherDevice)) !== -1) return {};
  return Object.fromEntries(Object.entries(device).filter(([, value]) => value));
}

export function buildSeriesDevice({ passthrough }: MetricSeries): DeviceInput | undefined {
  return passthrough && { type: DEVICE_TYPE.unknown, ...passthrough };
}
