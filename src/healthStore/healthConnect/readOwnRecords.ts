import type { TimeRange } from '@/types/time';
import { mergeRanges } from '@/utils/timeRanges';
import { isSeriesKind } from '@/workout/model/workoutParts';
import type { AdapterContext } from './adapterContext';
import type { ReadPaging } from './HealthConnectClient';
import type { RecordType, ResultOf } from './library';
import { RECORD_FORMATS } from './recordTypes';

/** These bound what a page holds of the workouts that lie between the requested ones. */
function getPaging(recordType: RecordType): ReadPaging {
  if (recordType === 'ExerciseSession') return { pageSize: 4, includeRoutePoints: true };
  return isSeriesKind(RECORD_FORMATS[recordType].kind) ? { pageSize: 250 } : {};
}

/**
 * Yields pages of this app's records, newest first, that have each record of `workouts` once. They
 * can have records of other workouts too.
 */
export async function* readOwnRecords<Type extends RecordType>(
  { client, packageName }: AdapterContext,
  recordType: Type,
  workouts: readonly TimeRange[],
): AsyncGenerator<ResultOf<Type>[]> {
  let ranges = mergeRanges(workouts.map(({ startMs, endMs }) => ({ startMs, endMs: endMs + 1 })));
  while (ranges.length > 0) {
    const span = { startMs: ranges[0].startMs, endMs: ranges[ranges.length - 1].endMs };
    for await (const page of client.readPages(
      recordType,
      span,
      packageName,
      getPaging(recordType),
    )) {
      yield page.records;
      if (page.isLast) return;
      const oldestRecord = page.records.at(-1);
      if (!oldestRecord) continue;
      const oldestMs = Date.parse(oldestRecord.startTime);
      ranges = ranges.filter(({ startMs }) => startMs <= oldestMs);
      // After a page that ends between two workouts, a new read starts at the next one.
      if (ranges.every(({ endMs }) => endMs <= oldestMs)) break;
    }
  }
}
