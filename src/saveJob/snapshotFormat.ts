import { z } from 'zod';
import { ACTIVITY_TYPES } from '@/workout/model/activities';
import { LAP_KINDS, LEG_SPORTS, SWIM_STROKES } from '@/workout/model/laps';
import type { MetricSample } from '@/workout/model/metric';
import { SAMPLED_METRIC_KINDS } from '@/workout/model/metrics';
import type { RoutePoint } from '@/workout/model/route';
import {
  DEVICE_SCHEMA,
  PASSTHROUGH_SCHEMA,
  SERIES_ORIGINS_SCHEMA,
  SUMMARY_STATS_SCHEMA,
  TIME_RANGE_SCHEMA,
  TOTALS_SCHEMA,
} from '@/workout/model/schemas';
import type { WorkoutAttributes } from '@/workout/model/workout';
const NULLABLE_NUMBER = z.number().nullable();
const NULLABLE_STRING = z.string().nullable();

/** A field with a default is absent in version 1. */
const LAP_SCHEMA = TIME_RANGE_SCHEMA.extend({
  kind: z.enum(LAP_KINDS).default('lap'),
  distanceM: NULLABLE_NUMBER,
  energyKcal: NULLABLE_NUMBER.default(null),
  stroke: z.enum(SWIM_STROKES).nullable().default(null),
  sport: z.enum(LEG_SPORTS).optional(),
  passthrough: PASSTHROUGH_SCHEMA.optional(),
});

/** Version 1 has the title, the notes and the pool length among the passthrough fields. */
function movePassthroughFields(attributes: WorkoutAttributes): WorkoutAttributes {
  const { title, notes, HKLapLength, ...passthrough } = attributes.passthrough;
  return {
    ...attributes,
    passthrough,
    title: typeof title === 'string' ? title : attributes.title,
    notes: typeof notes === 'string' ? notes : attributes.notes,
    poolLengthM: typeof HKLapLength === 'number' ? HKLapLength : attributes.poolLengthM,
  };
}

const ATTRIBUTES_SCHEMA = TIME_RANGE_SCHEMA.extend({
  activityType: z.enum(ACTIVITY_TYPES),
  timeZone: NULLABLE_STRING,
  totals: TOTALS_SCHEMA,
  effortScore: NULLABLE_NUMBER,
  estimatedEffortScore: z.number().optional(),
  pauses: z.array(TIME_RANGE_SCHEMA),
  laps: z.array(LAP_SCHEMA),
  poolLengthM: NULLABLE_NUMBER.default(null),
  title: NULLABLE_STRING.default(null),
  notes: NULLABLE_STRING.default(null),
  device: DEVICE_SCHEMA.nullable(),
  passthrough: PASSTHROUGH_SCHEMA,
});

export const SNAPSHOT_HEADER_SCHEMA = z.object({
  version: z.literal([1, 2]),
  identity: z.object({
    id: z.string(),
    saveId: NULLABLE_STRING,
    sourceName: z.string(),
    sourceBundleId: z.string(),
  }),
  attributes: ATTRIBUTES_SCHEMA.transform(movePassthroughFields),
  series: z.array(
    SERIES_ORIGINS_SCHEMA.extend({
      kind: z.enum(SAMPLED_METRIC_KINDS),
      sampleCount: z.int().positive(),
    }),
  ),
  summaryStats: SUMMARY_STATS_SCHEMA.default({}),
  pointCount: z.int().nonnegative(),
});

export type SnapshotHeader = z.infer<typeof SNAPSHOT_HEADER_SCHEMA>;

/** Stores an item as an array without keys, which halves the size of a snapshot. */
export interface RowFormat<Item> {
  encodeItem(item: Item): unknown[];
  /** Throws a `ZodError` for a malformed `row`. */
  decodeRow(row: unknown): Item;
}

const SAMPLE_ROW_SCHEMA = z.tuple([z.number(), z.number(), z.number()]);

export const SAMPLE_ROW_FORMAT: RowFormat<MetricSample> = {
  encodeItem: ({ startMs, endMs, value }) => [startMs, endMs, value],
  decodeRow: (row) => {
    const [startMs, endMs, value] = SAMPLE_ROW_SCHEMA.parse(row);
    return { startMs, endMs, value };
  },
};

const POINT_ROW_SCHEMA = z.tuple([
  z.number(),
  z.number(),
  z.number(),
  NULLABLE_NUMBER,
  NULLABLE_NUMBER,
  z.object({ vAcc: z.number(), speed: z.number(), course: z.number() }).partial().optional(),
]);

export const POINT_ROW_FORMAT: RowFormat<RoutePoint> = {
  encodeItem: ({ timeMs, lat, lon, altM, hAcc, ...optionalFields }) => [
    timeMs,
    lat,
    lon,
    altM,
    hAcc,
    optionalFields,
  ],
  decodeRow: (row) => {
    const [timeMs, lat, lon, altM, hAcc, optionalFields] = POINT_ROW_SCHEMA.parse(row);
    return { timeMs, lat, lon, altM, hAcc, ...optionalFields };
  },
};
