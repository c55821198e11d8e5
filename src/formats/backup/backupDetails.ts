import { z } from 'zod';
import { parseStoredJson } from '@/utils/storedJson';
import { EMPTY_CONTENT } from '@/workout/model/emptyContent';
import type {
  MetricSeries,
  SampleOrigin,
  SeriesByKind,
  SeriesOrigins,
} from '@/workout/model/metric';
import { SAMPLED_METRIC_KINDS } from '@/workout/model/metrics';
import type { PassthroughFields } from '@/workout/model/passthrough';
import {
  EXPORTED_DEVICE_SCHEMA,
  PASSTHROUGH_SCHEMA,
  SERIES_ORIGINS_SCHEMA,
  TOTALS_SCHEMA,
} from '@/workout/model/schemas';
import type { WorkoutContent } from '@/workout/model/workout';
import type { HealthPlatform } from '@/workout/store/healthStore';
import type { ImportedTrack } from '../track';

/** The details have the name of their track file, with this extension. */
export const DETAILS_EXTENSION = 'lapwright.json';

const DETAILS_SCHEMA = z.object({
  format: z.literal('lapwright-workout'),
  version: z.literal(1),
  /** The store whose adapter knows the passthrough fields. */
  platform: z.enum(['healthKit', 'healthConnect']),
  notes: z.string().nullable(),
  totals: TOTALS_SCHEMA,
  device: EXPORTED_DEVICE_SCHEMA.nullable(),
  passthrough: PASSTHROUGH_SCHEMA,
  /** By the index of the lap. */
  lapPassthrough: z.record(z.string(), PASSTHROUGH_SCHEMA),
  seriesOrigins: z.partialRecord(z.enum(SAMPLED_METRIC_KINDS), SERIES_ORIGINS_SCHEMA).default({}),
});

/** What a backup holds of a workout beside its track file. */
export type BackupDetails = z.infer<typeof DETAILS_SCHEMA>;

/** The keys of a sample's and of a workout's device name, which can hold a person's name. */
const DEVICE_NAME_KEYS = ['name', 'HKDeviceName'];

function omitDeviceName(fields: PassthroughFields): PassthroughFields {
  return Object.fromEntries(
    Object.entries(fields).filter(([key]) => !DEVICE_NAME_KEYS.includes(key)),
  );
}

function removeDeviceName<Origin extends SampleOrigin>(origin: Origin): Origin {
  return { ...origin, passthrough: origin.passthrough && omitDeviceName(origin.passthrough) };
}

function buildSeriesOrigins({
  kind,
  samples,
  otherOrigins,
  ...origin
}: MetricSeries): SeriesOrigins {
  return { ...removeDeviceName(origin), otherOrigins: otherOrigins?.map(removeDeviceName) };
}

/** Divides `content` into what its track file can hold and the rest. No device's name is in either. */
export function splitBackupDetails(
  content: WorkoutContent,
  platform: HealthPlatform,
): { trackContent: WorkoutContent; details: BackupDetails } {
  const { notes, totals, device, passthrough, laps } = content;
  const lapEntries = laps.flatMap((lap, index) =>
    lap.passthrough ? [[index, lap.passthrough]] : [],
  );
  // Health Connect allows a negative elevation gain, and no track format does.
  const trackTotals = Object.fromEntries(Object.entries(totals).filter(([, total]) => total >= 0));
  return {
    trackContent: { ...content, totals: trackTotals },
    details: {
      format: 'lapwright-workout',
      version: 1,
      platform,
      notes,
      totals,
      device: device && { ...device, name: null },
      passthrough: omitDeviceName(passthrough),
      lapPassthrough: Object.fromEntries(lapEntries),
      seriesOrigins: Object.fromEntries(
        Object.values(content.series).map((series) => [series.kind, buildSeriesOrigins(series)]),
      ),
    },
  };
}

/** Returns null when `text` is damaged, or is not the details of a workout. */
export function parseBackupDetails(text: string): BackupDetails | null {
  return parseStoredJson(text, DETAILS_SCHEMA);
}

/** The inverse of `splitBackupDetails`, for the store of `platform`. */
export function applyBackupDetails(
  track: ImportedTrack,
  details: BackupDetails,
  platform: HealthPlatform,
): WorkoutContent {
  const { notes, totals, device, passthrough, lapPassthrough } = details;
  const {
    timing,
    isCadencePerLeg,
    unpositionedPointCount,
    droppedSampleCount,
    isTruncated,
    isRoutePartial,
    ...fields
  } = track;
  const activityType = track.activityType ?? 'other';
  const content = { ...EMPTY_CONTENT, ...fields, activityType, notes, totals, device };
  if (platform !== details.platform) return content;
  const laps = content.laps.map((lap, index) =>
    index in lapPassthrough ? { ...lap, passthrough: lapPassthrough[index] } : lap,
  );
  const series: SeriesByKind = {};
  for (const trackSeries of Object.values(content.series)) {
    series[trackSeries.kind] = { ...trackSeries, ...details.seriesOrigins[trackSeries.kind] };
  }
  return { ...content, passthrough, laps, series };
}
