// Lapwright's extension holds what a format lacks. It is one ASCII text in all three formats: a
// sequence of entries `["name",[item,…]];`. The items of entries with the same name form one list.
import { z } from 'zod';
import { ACTIVITY_TYPES } from '@/workout/model/activities';
import { LAP_KINDS, LEG_SPORTS, SWIM_STROKES } from '@/workout/model/laps';
import {
  PRIMARY_SERIES_KINDS,
  SAMPLED_METRIC_KINDS,
  TOTAL_METRIC_KINDS,
} from '@/workout/model/metrics';
import { EXPORTED_DEVICE_SCHEMA, SUMMARY_STATS_SCHEMA } from '@/workout/model/schemas';
import type { Points } from '../points';

/** How an export names the app that wrote it. */
export const EXPORT_CREATOR = 'Lapwright';
export const EXTENSION_NAMESPACE = 'urn:lapwright:workout:2';
export const ENTRY_SEPARATOR = ';';

/** Each of these names a list with one value, or null, for each point of the file. */
export const CARRIED_POINT_FIELDS = ['hAcc', 'vAcc', 'gpsSpeed', 'course'] as const;
export const POSITION_FIELDS = ['lat', 'lon'] as const;

/**
 * The list named after a metric kind has three numbers for each sample: the time since the previous
 * sample's start (or the workout's), the duration, and the value.
 */
export const SAMPLE_ITEM_COUNT = 3;

const AMOUNT_SCHEMA = z.number().nonnegative();
const NULLABLE_STRING = z.string().nullable();

/** An item of the list "pauses". */
export const RANGE_SCHEMA = z.object({ startMs: z.int(), endMs: z.int() });

/** An item of the list "laps". */
export const LAP_SCHEMA = RANGE_SCHEMA.extend({
  kind: z.enum(LAP_KINDS),
  distanceM: AMOUNT_SCHEMA.nullable(),
  energyKcal: AMOUNT_SCHEMA.nullable(),
  stroke: z.enum(SWIM_STROKES).nullable(),
  sport: z.enum(LEG_SPORTS).optional(),
});

/** The only item of the list "workout". It is written last, so it shows that nothing is missing. */
export const WORKOUT_SCHEMA = RANGE_SCHEMA.extend({
  activityType: z.enum(ACTIVITY_TYPES),
  timing: z.enum(['real', 'relative', 'absent']),
  timeZone: NULLABLE_STRING,
  title: NULLABLE_STRING,
  totals: z.partialRecord(z.enum(TOTAL_METRIC_KINDS), AMOUNT_SCHEMA),
  summaryStats: SUMMARY_STATS_SCHEMA,
  effortScore: AMOUNT_SCHEMA.optional(),
  estimatedEffortScore: AMOUNT_SCHEMA.optional(),
  poolLengthM: AMOUNT_SCHEMA.nullable(),
  device: EXPORTED_DEVICE_SCHEMA.nullable(),
  manualKinds: z.array(z.enum(SAMPLED_METRIC_KINDS)),
  /** The points have these for other apps. The workout has them by sport. */
  mergedKinds: z.array(z.enum(PRIMARY_SERIES_KINDS)).default([]),
  /** What the format's own field for the sport reads as. Without it, that field is ignored. */
  statedActivityType: z.enum(ACTIVITY_TYPES).nullable().optional(),
  pointSignature: z.string(),
});

/** Changes when another app crops, thins or shifts the points, and leaves the extension as it was. */
export function getPointSignature({ timeMs }: Points): string {
  const endTimesSec = [timeMs[0], timeMs[timeMs.length - 1]].map((value) =>
    Math.floor(value / 1000),
  );
  return [timeMs.length, ...endTimesSec].join('/');
}
