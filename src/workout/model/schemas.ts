import { z } from 'zod';
import { SERIES_METRIC_KINDS, TOTAL_METRIC_KINDS } from './metrics';

// Snapshots, backups, exports and imports store these fields, so a change must still accept old data.

export const TIME_RANGE_SCHEMA = z.object({ startMs: z.number(), endMs: z.number() });

export const TOTALS_SCHEMA = z.partialRecord(z.enum(TOTAL_METRIC_KINDS), z.number());

export const SUMMARY_STATS_SCHEMA = z.partialRecord(
  z.enum(SERIES_METRIC_KINDS),
  z.object({ avg: z.number().nullable(), max: z.number().nullable() }),
);

export const PASSTHROUGH_SCHEMA = z.record(
  z.string(),
  z.union([z.string(), z.number(), z.boolean()]),
);

const SAMPLE_ORIGIN_SCHEMA = z.object({
  isManual: z.boolean(),
  passthrough: PASSTHROUGH_SCHEMA.optional(),
});

export const SERIES_ORIGINS_SCHEMA = SAMPLE_ORIGIN_SCHEMA.extend({
  otherOrigins: z
    .array(SAMPLE_ORIGIN_SCHEMA.extend({ ranges: z.array(TIME_RANGE_SCHEMA).readonly() }))
    .readonly()
    .optional(),
});

export const DEVICE_SCHEMA = z.object({
  name: z.string().nullable(),
  model: z.string().nullable(),
  manufacturer: z.string().nullable(),
});

/** A file that leaves the phone never has the device's name. */
export const EXPORTED_DEVICE_SCHEMA = DEVICE_SCHEMA.extend({ name: z.null() });
