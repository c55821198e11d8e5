import type { Task } from '@/utils/task';
import type { SampleOrigin, SeriesOrigins } from '@/workout/model/metric';
import { addPassthrough } from '@/workout/model/passthrough';
import { collectOrigins } from '@/workout/series/sampleOrigins';
import { DEVICE_TYPE, type DeviceInput, type DeviceResult } from './library';
import type { StoredSample } from './sampleMapping';

// The `passthrough` of a sample is its device, such as a chest strap, if that is not the session's.

function isSameDevice(first: DeviceResult | null, second: DeviceResult | null): boolean {
  return (
    first?.type === second?.type &&
    first?.manufacturer === second?.manufacturer &&
    first?.model === second?.model
  );
}

function parseOrigin(
  { isManual, device }: StoredSample,
  sessionDevice: DeviceResult | null,
): SampleOrigin {
  const entries = device && !isSameDevice(device, sessionDevice) ? Object.entries(device) : [];
  return addPassthrough({ isManual }, Object.fromEntries(entries.filter(([, value]) => value)));
}

/** `samples` must be sorted, and not empty. */
export function parseOrigins(
  samples: readonly StoredSample[],
  sessionDevice: DeviceResult | null,
): Task<SeriesOrigins> {
  let previous = samples[0];
  let origin = parseOrigin(previous, sessionDevice);
  return collectOrigins(samples, (sample) => {
    if (sample.isManual !== previous.isManual || !isSameDevice(sample.device, previous.device)) {
      origin = parseOrigin(sample, sessionDevice);
    }
    previous = sample;
    return origin;
  });
}

export function buildSampleDevice({ passthrough }: SampleOrigin): DeviceInput | undefined {
  return passthrough && { type: DEVICE_TYPE.unknown, ...passthrough };
}
