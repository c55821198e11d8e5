import type { TimeRange } from '@/types/time';
import type { IsoRange, LengthInput } from './library';

/** Items between two yields. Converting an ISO time costs several times the usual per-item work. */
export const ISO_BATCH_SIZE = 200;

export function toIsoTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function toIsoRange({ startMs, endMs }: TimeRange): IsoRange {
  return { startTime: toIsoTime(startMs), endTime: toIsoTime(endMs) };
}

export function parseIsoRange({ startTime, endTime }: IsoRange): TimeRange {
  return { startMs: Date.parse(startTime), endMs: Date.parse(endTime) };
}

export function toLengthInput(lengthM: number | null): LengthInput | undefined {
  return lengthM === null ? undefined : { value: lengthM, unit: 'meters' };
}
