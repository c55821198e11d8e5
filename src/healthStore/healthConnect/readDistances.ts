import type { TimeRange } from '@/types/time';
import { findFirstIndex } from '@/utils/binarySearch';
import { runTask } from '@/utils/task';
import type { WorkoutSummary } from '@/workout/model/workout';
import { sumSampleValues } from '@/workout/series/samples';
import type { AdapterContext } from './adapterContext';
import { isValidationError } from './nativeErrors';
import { parseSamplePage, type StoredSample } from './sampleMapping';
import { getSearchRange, selectSeries } from './sampleSelection';

type DistanceEntry = [id: string, distanceM: number | null];

/** Bounds the work of preparing one read, and the number of retries around an invalid record. */
const MAX_WORKOUTS_PER_READ = 500;

function getDistanceRange(workout: WorkoutSummary): TimeRange {
  return getSearchRange(workout, 'distance');
}

/** `samples` must be sorted by `startMs`. */
async function sumDistance(
  { yieldControl }: AdapterContext,
  workout: WorkoutSummary,
  samples: readonly StoredSample[],
): Promise<number | null> {
  const { startMs, endMs } = getDistanceRange(workout);
  const candidates = samples.slice(
    findFirstIndex(samples, (sample) => sample.startMs >= startMs),
    findFirstIndex(samples, (sample) => sample.startMs >= endMs),
  );
  const series = await runTask(selectSeries(candidates, workout, 'distance'), yieldControl);
  return series && sumSampleValues(series.samples);
}

/**
 * Reads pages until the first workout is covered, and returns the distances of all leading workouts
 * that those pages cover. The next read starts at the next workout, so it skips what an all-day
 * tracker logged in between.
 */
async function readLeadingDistances(
  context: AdapterContext,
  workouts: readonly WorkoutSummary[],
): Promise<DistanceEntry[]> {
  const ranges = workouts.map(getDistanceRange);
  const startMs = Math.min(...ranges.map((range) => range.startMs));
  const endMs = Math.max(...ranges.map((range) => range.endMs));
  const pages = context.client.readPages(
    'Distance',
    { startMs, endMs },
    workouts[0].sourceBundleId,
  );

  let samples: StoredSample[] = [];
  let coveredFromMs = endMs;
  for await (const { records, isLast } of pages) {
    samples = (await runTask(parseSamplePage('Distance', records), context.yieldControl)).concat(
      samples,
    );
    // The next page can hold more records with the oldest start time so far.
    coveredFromMs = isLast ? startMs : (samples.at(0)?.startMs ?? endMs) + 1;
    if (coveredFromMs <= ranges[0].startMs) break;
  }

  const entries: DistanceEntry[] = [];
  for (const [index, workout] of workouts.entries()) {
    if (ranges[index].startMs < coveredFromMs) break;
    entries.push([workout.id, await sumDistance(context, workout, samples)]);
  }
  return entries;
}

/** Halves a read that an invalid record fails, so only the workout beside it lacks a distance. */
async function readValidDistances(
  context: AdapterContext,
  workouts: readonly WorkoutSummary[],
): Promise<DistanceEntry[]> {
  try {
    return await readLeadingDistances(context, workouts);
  } catch (error) {
    if (!isValidationError(error)) throw error;
    if (workouts.length === 1) return [[workouts[0].id, null]];
    return readValidDistances(context, workouts.slice(0, Math.floor(workouts.length / 2)));
  }
}

/** Resolves the distance of each workout by id, without a call per workout. Pass the newest first. */
export async function readDistances(
  context: AdapterContext,
  workouts: readonly WorkoutSummary[],
): Promise<Map<string, number | null>> {
  const entries: DistanceEntry[] = [];
  for (const sourceId of new Set(workouts.map((workout) => workout.sourceBundleId))) {
    let pending = workouts.filter((workout) => workout.sourceBundleId === sourceId);
    while (pending.length > 0) {
      const leading = await readValidDistances(context, pending.slice(0, MAX_WORKOUTS_PER_READ));
      entries.push(...leading);
      pending = pending.slice(leading.length);
    }
  }
  return new Map(entries);
}
