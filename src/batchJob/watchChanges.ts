import type { StartTimeRange } from '@/history/HistoryLoader';
import { listAllVersions } from '@/saveJob/journal/journalEntry';
import { isTemporaryBlocker } from './batchRun';
import type { BatchRunner } from './BatchRunner';
import type { BatchServices } from './batchServices';

const REPORT_INTERVAL_MS = 10_000;
/** HealthKit stores times as floating-point seconds, so an exact bound can miss a workout. */
const MARGIN_MS = 1000;

/**
 * Reports the range of the workouts that batches change from now on: at intervals while one runs, and
 * when it pauses or ends. It waits out a temporary blocker, which would fail a read too. Returns the
 * unsubscriber.
 */
export function watchChanges(
  {
    saveServices: { journal },
    getNowMs,
    batchRunner,
  }: BatchServices & { batchRunner: BatchRunner },
  onChange: (range: StartTimeRange) => void,
): () => void {
  const watchStartMs = getNowMs();
  let reportedAtMs = watchStartMs;
  let reportedSequenceNumber = 0;

  return batchRunner.subscribe(() => {
    const batch = batchRunner.getState();
    if (!batch || (batch.blocker && isTemporaryBlocker(batch.blocker))) return;
    if (batch.isRunning && getNowMs() < reportedAtMs + REPORT_INTERVAL_MS) return;
    reportedAtMs = getNowMs();
    const jobs = journal.finishedJobs
      .listValues()
      .filter(
        (job) =>
          job.sequenceNumber > reportedSequenceNumber &&
          job.batchId === batch.batchId &&
          job.finishedAtMs >= watchStartMs,
      );
    const startTimesMs = jobs.flatMap(listAllVersions).map((version) => version.startMs);
    if (startTimesMs.length === 0) return;
    reportedSequenceNumber = Math.max(...jobs.map((job) => job.sequenceNumber));
    onChange({
      fromMs: Math.min(...startTimesMs) - MARGIN_MS,
      toMs: Math.max(...startTimesMs) + MARGIN_MS,
    });
  });
}
