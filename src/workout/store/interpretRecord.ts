import { millisecondsInSecond } from 'date-fns/constants';
import type { YieldControl } from '@/types/time';
import { runTask, type Task } from '@/utils/task';
import { locatePauses } from '../detectors/locatePauses';
import { clipOutsideData, getOutsideDataMs } from '../edits/outsideData';
import { getActiveMs } from '../model/timeline';
import type { WorkoutContent, WorkoutRecord } from '../model/workout';
import { mergeSportDistances } from '../series/sportDistances';
import type { HealthStore } from './healthStore';
import { readStoredRecord } from './readStoredRecord';
import { extractSummaryStats } from './summarySeries';

/** Apps round the duration that they store. */
export const DURATION_TOLERANCE_MS = 1000;

/** The inverse of `normalizeMetrics`. */
export function* interpretMetrics(stored: WorkoutContent): Task<WorkoutContent> {
  return yield* mergeSportDistances(yield* extractSummaryStats(stored));
}

/** Converts a workout from the form in which stores hold it to the one that the app works with. */
export function* interpretRecord(record: WorkoutRecord): Task<WorkoutRecord> {
  const stored =
    getOutsideDataMs(record.content) > 0 ? record.content : yield* clipOutsideData(record.content);
  const content = yield* interpretMetrics(stored);
  const durationMs = Math.round(record.summary.durationSec * millisecondsInSecond);
  const unmarkedPauseMs = getActiveMs(content) - durationMs;
  if (durationMs <= 0 || unmarkedPauseMs <= DURATION_TOLERANCE_MS) return { ...record, content };
  return {
    ...record,
    content: { ...content, pauses: yield* locatePauses(content, unmarkedPauseMs) },
  };
}

/** Reads a workout as the app shows and edits it. */
export async function readWorkoutRecord(
  store: HealthStore,
  id: string,
  yieldControl: YieldControl,
): Promise<WorkoutRecord> {
  return runTask(interpretRecord(await readStoredRecord(store, id, yieldControl)), yieldControl);
}
