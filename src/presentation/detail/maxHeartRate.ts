import type { DisplayFormat } from '@/types/settings';
import { parseDecimal } from '@/utils/inputParsing';
import { METRIC_DEFINITIONS } from '@/workout/model/metrics';

/** A lower number is a resting heart rate or an age. */
const LOWEST_BPM = 100;
const HIGHEST_BPM = METRIC_DEFINITIONS.heartRate.max;

export const MAX_HEART_RATE_ERROR = `Enter ${LOWEST_BPM} to ${HIGHEST_BPM} bpm.`;

/** Returns whole beats per minute, or null where `MAX_HEART_RATE_ERROR` applies. */
export function parseMaxHeartRate(text: string, format: DisplayFormat): number | null {
  const { value } = parseDecimal(text, format);
  return value !== null && value >= LOWEST_BPM && value <= HIGHEST_BPM ? Math.round(value) : null;
}
