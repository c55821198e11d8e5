import type { TimeRange } from '@/types/time';
import type { IsoRange, LengthInput } from './library';

/** Items between two yields. Converting an ISO time costs several times the usual per-item work. */
export const ISO_BATCH_SIZE = 200;

const MINUTE_TEXT_LENGTH = '2026-05-09T05:30:'.length;
/** "00.000Z" to "59.000Z". */
const SECOND_TEXTS = Array.from({ length: 60 }, (_, second) =>
  new Date(second * 1000).toISOString().slice(MINUTE_TEXT_LENGTH),
);
let lastMinute = { startMs: NaN, text: '' };

/** `toISOString` is slow on Hermes, and most samples lie on a second of the previous one's minute. */
export function toIsoTime(timeMs: number): string {
  const second = (timeMs - lastMinute.startMs) / 1000;
  if (Number.isInteger(second) && second >= 0 && second < 60)
    return lastMinute.text + SECOND_TEXTS[second];
  const text = new Date(timeMs).toISOString();
  lastMinute = {
    startMs: Math.floor(timeMs / 60_000) * 60_000,
    text: text.slice(0, MINUTE_TEXT_LENGTH),
  };
  return text;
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
