import type { z } from 'zod';
import type { TimeRange } from '@/types/time';
import { forEachInBatches, forEachIndex } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { containsRange } from '@/utils/timeRanges';
import type { MetricSample, SeriesByKind } from '@/workout/model/metric';
import {
  MAX_DURATION_MS,
  PRIMARY_SERIES_KINDS,
  SAMPLED_METRIC_KINDS,
} from '@/workout/model/metrics';
import { getActiveMs } from '@/workout/model/timeline';
import { countCadenceLegs } from '../export/buildSensorColumn';
import { buildRoute, buildSensorSeries } from '../normalize/buildSeries';
import { countPoints, createColumnFrom, filterIndexes, type Points } from '../points';
import type { RawTrack } from '../rawTrack';
import type { ImportedTrack } from '../track';
import {
  CARRIED_POINT_FIELDS,
  getPointSignature,
  LAP_SCHEMA,
  POSITION_FIELDS,
  RANGE_SCHEMA,
  SAMPLE_ITEM_COUNT,
  WORKOUT_SCHEMA,
} from './extensionFormat';
import type { ExtensionLists } from './ExtensionParser';
import { restoreLabels } from './restoreLabels';

const SCHEMA_BATCH_SIZE = 50;

function toNumber(item: unknown): number {
  return typeof item === 'number' && Number.isFinite(item) ? item : NaN;
}

/** Returns null if an item is invalid. */
function* parseItems<Item>(
  items: readonly unknown[] = [],
  schema: z.ZodType<Item>,
): Task<Item[] | null> {
  const parsedItems: Item[] = [];
  const parseItem = (item: unknown): void => {
    const { data } = schema.safeParse(item);
    if (data) parsedItems.push(data);
  };
  yield* forEachInBatches(items, parseItem, SCHEMA_BATCH_SIZE);
  return parsedItems.length === items.length ? parsedItems : null;
}

function* parseSamples(items: readonly unknown[], originMs: number): Task<MetricSample[]> {
  const samples: MetricSample[] = [];
  let startMs = originMs;
  yield* forEachIndex(items.length / SAMPLE_ITEM_COUNT, (index) => {
    const offset = index * SAMPLE_ITEM_COUNT;
    startMs += Math.round(toNumber(items[offset]));
    const endMs = startMs + Math.round(toNumber(items[offset + 1]));
    const value = toNumber(items[offset + 2]);
    if (!Number.isNaN(value)) samples.push({ startMs, endMs, value });
  });
  return samples;
}

/** True when `ranges` lie in `bounds`, and each starts no earlier than `edge` of the one before. */
function* areOrdered(
  ranges: readonly TimeRange[],
  bounds: TimeRange,
  edge: keyof TimeRange,
): Task<boolean> {
  const misplacedIndexes = yield* filterIndexes(ranges.length, (index) => {
    const range = ranges[index];
    const isEarly = index > 0 && range.startMs < ranges[index - 1][edge];
    return isEarly || range.endMs < range.startMs || !containsRange(bounds, range);
  });
  return misplacedIndexes.length === 0;
}

/** Returns a copy of `filePoints` with the values that the format lacks or counts differently. */
function* restorePoints(filePoints: Points, lists: ExtensionLists, legCount: number): Task<Points> {
  const points = { ...filePoints };
  const { timeMs, cadence } = filePoints;
  const count = countPoints(points);
  for (const field of [...CARRIED_POINT_FIELDS, ...POSITION_FIELDS]) {
    const items = lists.get(field);
    if (items) points[field] = yield* createColumnFrom(count, (index) => toNumber(items[index]));
  }
  const remainders = lists.get('timeRemaindersMs');
  if (remainders) {
    points.timeMs = yield* createColumnFrom(
      count,
      (index) => timeMs[index] + Math.round(toNumber(remainders[index])),
    );
  }
  if (cadence)
    points.cadence = yield* createColumnFrom(count, (index) => cadence[index] * legCount);
  // The values of a listed series were only interpolated at the points, for other apps.
  for (const kind of PRIMARY_SERIES_KINDS) if (lists.has(kind)) delete points[kind];
  return points;
}

/**
 * Returns the workout that this app exported, exactly and without any of the guesses that other files
 * need. Returns null if the extension is absent or damaged, or does not belong to the points.
 */
export function* restoreTrack(rawTrack: RawTrack): Task<ImportedTrack | null> {
  const { points: filePoints, extension: lists } = rawTrack;
  if (!lists.has('workout')) return null;
  const { data } = WORKOUT_SCHEMA.safeParse(lists.get('workout')?.[0]);
  if (data?.pointSignature !== getPointSignature(filePoints)) return null;
  const { manualKinds, mergedKinds, statedActivityType, pointSignature, ...workout } = data;
  // A store can hold samples and points beyond a workout's ends, and an export keeps them.
  const bounds = {
    startMs: workout.startMs - MAX_DURATION_MS,
    endMs: workout.endMs + MAX_DURATION_MS,
  };

  const pauses = yield* parseItems(lists.get('pauses'), RANGE_SCHEMA);
  if (!pauses || !(yield* areOrdered(pauses, workout, 'endMs'))) return null;
  if (getActiveMs({ ...workout, pauses }) <= 0) return null;
  const laps = yield* parseItems(lists.get('laps'), LAP_SCHEMA);
  if (!laps || !(yield* areOrdered(laps, bounds, 'startMs'))) return null;

  const points = yield* restorePoints(filePoints, lists, countCadenceLegs(workout.activityType));
  const { timeMs } = points;
  const isMisplaced = (index: number): boolean =>
    !(timeMs[index] >= (timeMs[index - 1] ?? bounds.startMs) && timeMs[index] <= bounds.endMs);
  if ((yield* filterIndexes(timeMs.length, isMisplaced)).length > 0) return null;

  const { series: pointSeries } = yield* buildSensorSeries(points);
  for (const kind of mergedKinds) delete pointSeries[kind];
  const series: SeriesByKind = {};
  for (const kind of SAMPLED_METRIC_KINDS) {
    const listedSamples = yield* parseSamples(lists.get(kind) ?? [], workout.startMs);
    if (!(yield* areOrdered(listedSamples, bounds, 'startMs'))) return null;
    const samples = pointSeries[kind]?.samples ?? listedSamples;
    if (samples.length > 0) series[kind] = { kind, samples, isManual: manualKinds.includes(kind) };
  }

  const route = yield* buildRoute(points);
  return {
    ...workout,
    ...restoreLabels(data, rawTrack, route.length > 0),
    pauses,
    laps,
    series,
    route,
    isAsStored: true,
    isCadencePerLeg: false,
    unpositionedPointCount: 0,
    droppedSampleCount: 0,
    isTruncated: false,
    isRoutePartial: false,
  };
}
