import { millisecondsInSecond } from 'date-fns/constants';
import type { ColorToken } from '@/constants/theme';
import { forEachInBatches } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import type { Task } from '@/utils/task';
import { listInactiveRanges } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { omitEnteredRates } from '@/workout/series/sampleOrigins';
import { createWeightGetter } from '@/workout/series/seriesStats';

/** Where zones 2 to 5 begin, as fractions of the maximum heart rate. */
const ZONE_START_FRACTIONS = [0.6, 0.7, 0.8, 0.9];
const ZONE_COLORS = ['muted', 'paceMiddle', 'elevation', 'routeEdit', 'heartRate'] as const;

export interface HeartRateZone {
  /** From 1 to 5. */
  number: number;
  /** "under 113", "113–131" or "170 and up". */
  rangeText: string;
  color: ColorToken;
  activeSec: number;
  /** 1 for the zone with the most time. */
  barFraction: number;
}

function formatZoneRange(fromBpm: number | undefined, nextBpm: number | undefined): string {
  if (nextBpm === undefined) return `${fromBpm} and up`;
  return fromBpm === undefined ? `under ${nextBpm}` : `${fromBpm}–${nextBpm - 1}`;
}

/** Pauses and gaps in the recording count for no zone. Returns no zones without a heart rate. */
export function* computeHeartRateZones(
  content: WorkoutContent,
  maxHeartRateBpm: number,
): Task<HeartRateZone[]> {
  const { heartRate } = (yield* omitEnteredRates(content)).series;
  if (!heartRate) return [];
  const startsBpm = ZONE_START_FRACTIONS.map((fraction) => Math.round(fraction * maxHeartRateBpm));
  const getWeightMs = createWeightGetter(heartRate, listInactiveRanges(content));
  const timesMs = ZONE_COLORS.map(() => 0);
  yield* forEachInBatches(heartRate.samples, ({ value }, index) => {
    const zoneIndex = findFirstIndex(startsBpm, (startBpm) => Math.round(value) < startBpm);
    timesMs[zoneIndex] += getWeightMs(index);
  });
  return ZONE_COLORS.map((color, index) => ({
    number: index + 1,
    rangeText: formatZoneRange(startsBpm[index - 1], startsBpm[index]),
    color,
    activeSec: timesMs[index] / millisecondsInSecond,
    barFraction: timesMs[index] / Math.max(...timesMs, 1),
  }));
}
