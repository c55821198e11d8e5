import type { TimeRange } from '@/types/time';
import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { MetricSample } from '../model/metric';
import { getMaxIntervalMs } from './sampleSpans';

/** Smart recording leaves this long between two samples of a sensor that works. */
export const MIN_DROPOUT_MS = 10_000;

/** Returns the dropouts of `samples`, with the unbounded times before the first and after the last. */
export function* listSampleGaps(samples: readonly MetricSample[]): Task<TimeRange[]> {
  const maxIntervalMs = Math.max(getMaxIntervalMs(samples), MIN_DROPOUT_MS);
  const gaps: TimeRange[] = [];
  let previousEndMs = -Infinity;
  yield* forEachInBatches(samples, ({ startMs, endMs }) => {
    if (startMs - previousEndMs > maxIntervalMs)
      gaps.push({ startMs: previousEndMs, endMs: startMs });
    previousEndMs = Math.max(previousEndMs, endMs);
  });
  return [...gaps, { startMs: previousEndMs, endMs: Infinity }];
}
