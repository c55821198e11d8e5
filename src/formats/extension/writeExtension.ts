import type { z } from 'zod';
import { forEachBatch } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { getDeviceModel } from '@/workout/model/deviceModel';
import type { MetricSample } from '@/workout/model/metric';
import { PRIMARY_SERIES_KINDS, SAMPLED_METRIC_KINDS } from '@/workout/model/metrics';
import { findActivityType } from '../activityNames';
import type { ExportRows } from '../export/buildExportRows';
import type { ExportContent } from '../export/trackWriter';
import type { Points } from '../points';
import {
  CARRIED_POINT_FIELDS,
  ENTRY_SEPARATOR,
  getPointSignature,
  POSITION_FIELDS,
  type WORKOUT_SCHEMA,
} from './extensionFormat';

/** Keeps an entry short enough to parse without blocking. */
const ENTRY_LENGTH = 200;
/** All but printable ASCII, and whatever XML or the separator gives a meaning. */
const ESCAPED_PATTERN = /[^!-~]|[<>&;]/g;

/** Notes and the device's name stay on the phone. */
function buildWorkoutItem(
  content: ExportContent,
  points: Points,
  sportName: string,
): z.infer<typeof WORKOUT_SCHEMA> {
  const { activityType, startMs, endMs, timeZone, title, totals, summaryStats, device } = content;
  return {
    activityType,
    startMs,
    endMs,
    timing: content.timing ?? 'real',
    timeZone,
    title,
    totals,
    summaryStats,
    effortScore: content.effortScore ?? undefined,
    estimatedEffortScore: content.estimatedEffortScore,
    poolLengthM: content.poolLengthM,
    device: device && { ...device, name: null, model: getDeviceModel(content) ?? null },
    manualKinds: SAMPLED_METRIC_KINDS.filter((kind) => content.series[kind]?.isManual),
    mergedKinds: PRIMARY_SERIES_KINDS.filter((kind) => points[kind] && !content.series[kind]),
    statedActivityType: findActivityType(sportName),
    pointSignature: getPointSignature(points),
  };
}

function formatEntry(name: string, items: readonly unknown[]): string {
  return JSON.stringify([name, items]);
}

function escapeCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

function listSampleItems(samples: readonly MetricSample[], originMs: number): number[] {
  const items: number[] = [];
  let previousMs = originMs;
  for (const { startMs, endMs, value } of samples) {
    items.push(startMs - previousMs, endMs - startMs, value);
    previousMs = startMs;
  }
  return items;
}

/** Rounds to hundredths. The other 14 digits of a GPS accuracy would triple the size of a FIT file. */
function listColumnItems(column: Float64Array): number[] {
  const items: number[] = [];
  column.forEach((value) => items.push(Math.round(value * 100) / 100));
  return items;
}

/** Passes the extension for a file of `rows` and `sportName` to `writeText`, an entry at a time. */
export function* writeExtension(
  content: ExportContent,
  { points, exactKinds, timeRemaindersMs, needsExactPositions }: ExportRows,
  sportName: string,
  writeText: (text: string) => void,
): Task<void> {
  const writeList = (
    name: string,
    length: number,
    listItems: (startIndex: number, endIndex: number) => readonly unknown[],
  ): Task<void> =>
    forEachBatch(
      length,
      (startIndex, endIndex) =>
        writeText(formatEntry(name, listItems(startIndex, endIndex)) + ENTRY_SEPARATOR),
      ENTRY_LENGTH,
    );
  const writeColumn = (name: string, column: Float64Array): Task<void> =>
    writeList(name, column.length, (from, to) => listColumnItems(column.subarray(from, to)));

  const { pauses, laps, series } = content;
  yield* writeList('pauses', pauses.length, (from, to) => pauses.slice(from, to));
  yield* writeList('laps', laps.length, (from, to) =>
    laps.slice(from, to).map((lap) => ({ ...lap, passthrough: undefined })),
  );
  for (const kind of SAMPLED_METRIC_KINDS) {
    const samples = exactKinds.includes(kind) ? [] : (series[kind]?.samples ?? []);
    yield* writeList(kind, samples.length, (from, to) =>
      listSampleItems(samples.slice(from, to), (samples[from - 1] ?? content).startMs),
    );
  }
  for (const field of CARRIED_POINT_FIELDS) {
    if (points[field]) yield* writeColumn(field, points[field]);
  }
  for (const field of needsExactPositions ? POSITION_FIELDS : []) {
    yield* writeList(field, points[field].length, (from, to) => [
      ...points[field].subarray(from, to),
    ]);
  }
  if (timeRemaindersMs) yield* writeColumn('timeRemaindersMs', timeRemaindersMs);

  const lastEntry = formatEntry('workout', [buildWorkoutItem(content, points, sportName)]);
  writeText(lastEntry.replace(ESCAPED_PATTERN, escapeCharacter) + ENTRY_SEPARATOR);
}
