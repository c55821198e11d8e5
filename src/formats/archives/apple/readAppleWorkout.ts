import { z } from 'zod';
import { runTask, type Task } from '@/utils/task';
import { compareRanges } from '@/utils/timeRanges';
import { parseLapEvents, type LapContext } from '@/workout/appleEvents/lapEvents';
import { createLap, type WorkoutLap } from '@/workout/model/laps';
import type { RoutePoint } from '@/workout/model/route';
import { TIME_RANGE_SCHEMA } from '@/workout/model/schemas';
import { sliceRoute } from '@/workout/route/routeSlices';
import { mergeSportDistances } from '@/workout/series/sportDistances';
import type { ImportedTrack } from '../../track';
import { ENTRY_LOCATION_SCHEMA } from '../archiveEntry';
import type { ArchiveProblem } from '../archiveError';
import type { ArchiveReader } from '../ArchiveReader';
import {
  createListedTrack,
  editTrack,
  getListedActivity,
  LISTED_WORKOUT_SCHEMA,
} from '../listedWorkout';
import { readWorkoutFile } from '../workoutFiles';
import { APPLE_EVENT_SCHEMA, APPLE_EVENT_TYPES, APPLE_SEGMENT_SCHEMA } from './appleEvents';
import { readAppleMetrics } from './readAppleMetrics';
import { SECTION_SCHEMA } from './recordFile';

export const APPLE_SOURCE_SCHEMA = z.object({
  type: z.literal('appleHealth'),
  row: LISTED_WORKOUT_SCHEMA,
  pauses: z.array(TIME_RANGE_SCHEMA),
  events: z.array(APPLE_EVENT_SCHEMA),
  segments: z.array(APPLE_SEGMENT_SCHEMA),
  poolLengthM: z.number().nullable(),
  routes: z.array(ENTRY_LOCATION_SCHEMA),
  /** Holds the records of every source, and those of workouts that overlap this one. */
  recordSection: SECTION_SCHEMA.nullable(),
  sourceIndex: z.int(),
});

export type AppleSource = z.infer<typeof APPLE_SOURCE_SCHEMA>;

function* createLaps({ events, segments }: AppleSource, workout: LapContext): Task<WorkoutLap[]> {
  const laps = yield* parseLapEvents(events, APPLE_EVENT_TYPES, workout);
  return [...laps, ...segments.map((segment) => createLap({ ...segment, kind: 'segment' }))].sort(
    compareRanges,
  );
}

/** With a `problem`, the track lacks some or all of its route. */
export async function readAppleWorkout(
  source: AppleSource,
  reader: ArchiveReader,
): Promise<{ track: ImportedTrack; problem: ArchiveProblem | null }> {
  const { row, pauses, poolLengthM, recordSection, sourceIndex } = source;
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

  const activityType = getListedActivity(row, route.length > 0) ?? 'other';
  const workout = { startMs, endMs, pauses, activityType, totals: row.totals, sourceIndex };
  const metrics = recordSection && (await readAppleMetrics(recordSection, workout, reader));
  const laps = await runTask(createLaps(source, { ...workout, poolLengthM }), reader.yieldControl);
  const recording = { ...metrics, route, pauses, poolLengthM, laps };
  const track = await runTask(createListedTrack(row, recording), reader.yieldControl);
  return {
    track: await runTask(editTrack(track, mergeSportDistances), reader.yieldControl),
    problem,
  };
}
