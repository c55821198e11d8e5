import type { TimeRange } from '@/types/time';
import { formatUtcOffset } from '@/utils/timeZone';
import {
  formatInstant,
  getDouble,
  getInstant,
  getMap,
  getString,
  requireArgument,
  requireInRange,
  type ReadableMap,
} from './bridge';

const MAX_ZONE_OFFSET_SEC = 18 * 3600;
/** The phone's current offset. No test workout has it, so a lost offset shows. */
const DEVICE_ZONE_OFFSET_SEC = -11 * 3600;

export interface ParsedMetadata {
  clientRecordId: string | null;
  clientRecordVersion: number;
  recordingMethod: number;
  device: ReadableMap | null;
}

export function parseRange(map: ReadableMap): TimeRange {
  const range = { startMs: getInstant(map, 'startTime'), endMs: getInstant(map, 'endTime') };
  requireArgument(range.startMs < range.endMs, 'startTime must be before endTime.');
  return range;
}

export function formatRange({ startMs, endMs }: TimeRange): ReadableMap {
  return { startTime: formatInstant(startMs), endTime: formatInstant(endMs) };
}

export function parseZoneOffset(map: ReadableMap | null): ReadableMap {
  const totalSeconds = map ? Math.trunc(getDouble(map, 'totalSeconds')) : DEVICE_ZONE_OFFSET_SEC;
  requireInRange(totalSeconds, -MAX_ZONE_OFFSET_SEC, MAX_ZONE_OFFSET_SEC, 'Zone offset');
  return { id: totalSeconds === 0 ? 'Z' : formatUtcOffset(totalSeconds * 1000), totalSeconds };
}

export function parseMetadata(map: ReadableMap | null): ParsedMetadata {
  if (!map)
    return { clientRecordId: null, clientRecordVersion: 0, recordingMethod: 0, device: null };
  const clientRecordId = getString(map, 'clientRecordId');
  const device = getMap(map, 'device') ?? {};
  return {
    clientRecordId,
    clientRecordVersion: clientRecordId === null ? 0 : getDouble(map, 'clientRecordVersion', 0),
    recordingMethod: getDouble(map, 'recordingMethod', 0),
    device: {
      type: getDouble(device, 'type', 0),
      manufacturer: getString(device, 'manufacturer'),
      model: getString(device, 'model'),
    },
  };
}
