import type { TimeRange } from '@/types/time';
import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { TOTAL_METRIC_KINDS } from '../model/metrics';
import type { WorkoutContent } from '../model/workout';

/** Returns the time of the last recorded sample, point, pause or lap; without any, the start. */
export function* findRecordingEnd(content: WorkoutContent): Task<number> {
  let latestMs = content.route.at(-1)?.timeMs ?? content.startMs;
  const includeRange = ({ endMs }: TimeRange): void => {
    if (endMs > latestMs) latestMs = endMs;
  };
  const recordings = Object.values(content.series).filter((series) => !series.isManual);
  const rangeLists = [content.pauses, content.laps, ...recordings.map(({ samples }) => samples)];
  for (const ranges of rangeLists) yield* forEachInBatches(ranges, includeRange);
  return Math.min(latestMs, content.endMs);
}

/**
 * Sets `endMs`, which must not be before the recording's end. All totals stay. The samples that
 * were generated for a typed total span the old range, so they are removed; a save makes new ones.
 */
export function moveEnd(content: WorkoutContent, endMs: number): WorkoutContent {
  const series = { ...content.series };
  for (const kind of TOTAL_METRIC_KINDS) {
    if (series[kind]?.isManual) delete series[kind];
  }
  return { ...content, endMs, series };
}
