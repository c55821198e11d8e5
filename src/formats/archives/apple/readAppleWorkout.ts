import { z } from 'zod';
import type { TimeRange } from '@/types/time';
import { filterInBatches } from '@/utils/batches';
import { appendToGroup } from '@/utils/collections';
import { ensureSorted } from '@/utils/ensureSorted';
import { runTask } from '@/utils/task';
import { compareRanges } from '@/utils/timeRanges';
import { createLap, type WorkoutLap } from '@/workout/model/laps';
import type { MetricSample, SeriesByKind } from '@/workout/model/metric';
import type { RoutePoint } from '@/workout/model/route';
import { TIME_RANGE_SCHEMA } from '@/workout/model/schemas';
import { sliceRoute } from '@/workout/route/routeSlices';
import type { ImportedTrack } from '../../track';
import { ENTRY_LOCATION_SCHEMA } from '../archiveEntry';
import type { ArchiveProblem } from '../archiveError';
import type { ArchiveReader } from '../ArchiveReader';
import { createListedTrack, LISTED_WORKOUT_SCHEMA } from '../listedWorkout';
import { readWorkoutFile } from '../workoutFiles';
import { readSection, SECTION_SCHEMA } from './heartRateFile';

export const APPLE_SOURCE_SCHEMA = z.object({
  type: z.literal('appleHealth'),
  row: LISTED_WORKOUT_SCHEMA,
  pauses: z.array(TIME_RANGE_SCHEMA),
  laps: z.array(TIME_RANGE_SCHEMA),
  poolLengthM: z.number().nullable(),
  routes: z.array(ENTRY_LOCATION_SCHEMA),
  /** Holds the records of every source, and those of workouts that overlap this one. */
  heartRateSection: SECTION_SCHEMA.nullable(),
  sourceIndex: z.int(),
});

export type AppleSource = z.infer<typeof APPLE_SOURCE_SCHEMA>;

/** Two sensors are never mixed: it is the workout's own source, or else the one with most samples. */
async function readHeartRate(
  { heartRateSection, sourceIndex }: AppleSource,
  range: TimeRange,
  reader: ArchiveReader,
): Promise<SeriesByKind> {
  if (!heartRateSection) return {};
  const samplesBySource = new Map<number, MetricSample[]>();
  await readSection(heartRateSection, reader, ({ startMs, endMs, value, sourceIndex: key }) => {
    if (startMs < range.startMs || startMs > range.endMs) return;
    const sample = { startMs, endMs: Math.min(endMs, range.endMs), value };
    appendToGroup(samplesBySource, key, sample);
  });
  const chosen =
    samplesBySource.get(sourceIndex) ??
    [...samplesBySource.values()].sort((first, second) => second.length - first.length).at(0);
  if (!chosen) return {};

  await runTask(ensureSorted(chosen, compareRanges), reader.yieldControl);
  const samples = await runTask(
    filterInBatches(chosen, ({ startMs }, index) => startMs !== chosen[index - 1]?.startMs),
    reader.yieldControl,
  );
  return { heartRate: { kind: 'heartRate', samples, isManual: false } };
}

/** In a pool, Apple Watch writes a lap for each length. */
function createLaps({ row, laps, poolLengthM }: AppleSource): WorkoutLap[] {
  const lengthM = (row.totals.distance ?? 0) / laps.length;
  const areLengths = poolLengthM !== null && Math.abs(lengthM - poolLengthM) * laps.length < 1;
  return laps.map((range) =>
    createLap(areLengths ? { ...range, kind: 'length', distanceM: lengthM } : range),
  );
}

/** With a `problem`, the track lacks some or all of its route. */
export async function readAppleWorkout(
  source: AppleSource,
  reader: ArchiveReader,
): Promise<{ track: ImportedTrack; problem: ArchiveProblem | null }> {
  const { row, pauses, poolLengthM } = source;
  const startMs = row.startMs ?? 0;
  const endMs = startMs + row.elapsedMs;
  const parts: ImportedTrack[] = [];
  let problem: ArchiveProblem | null = null;
  for (const location of source.routes) {
    const content = await readWorkoutFile(location, reader);
    // A workout that never had a GPS fix has a file without points.
    if (content.problem !== 'noPoints') problem ??= content.problem;
    parts.push(...content.tracks.filter(({ timing }) => timing === 'real'));
  }
  let route: RoutePoint[] = [];
  for (const part of parts.sort(compareRanges)) {
    const nextMs = route.length > 0 ? route[route.length - 1].timeMs + 1 : startMs;
    route = route.concat(sliceRoute(part.route, { startMs: nextMs, endMs }));
  }

  const series = await readHeartRate(source, { startMs, endMs }, reader);
  const recording = { route, series, pauses, poolLengthM, laps: createLaps(source) };
  return { track: await runTask(createListedTrack(row, recording), reader.yieldControl), problem };
}
