import { filterInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { CleanUpResult } from '../detectors/findings';
import { listRemovedRuns, removeOutliers } from '../detectors/removeOutliers';
import { countHeartRateOutliers, createPowerOutlierCounter } from '../detectors/sensorFaultRules';
import type { MetricSample } from '../model/metric';
import { METRIC_DEFINITIONS } from '../model/metrics';
import type { WorkoutContent } from '../model/workout';
import { getSamples, setSamples } from '../series/contentSeries';

/** Removes the spikes and dropouts of a recorded series. No value is invented to replace them. */
export function* removeSensorFaults(
  content: WorkoutContent,
  kind: 'heartRate' | 'power',
): Task<CleanUpResult> {
  const series = content.series[kind];
  if (!series) return { content, faults: [] };
  const { min, max } = METRIC_DEFINITIONS[kind];
  const cadenceSamples = getSamples(content, 'cadence');
  const countOutliers =
    kind === 'heartRate' ? countHeartRateOutliers : createPowerOutlierCounter(cadenceSamples);

  const isInRange = ({ value }: MetricSample): boolean => value >= min && value <= max;
  const samplesInRange = yield* filterInBatches(series.samples, isInRange);
  const validSamples = yield* removeOutliers(samplesInRange, countOutliers);
  const runs = yield* listRemovedRuns(series.samples, validSamples);
  if (runs.length === 0) return { content, faults: [] };
  return {
    content: setSamples(content, kind, validSamples),
    faults: runs.map(({ startIndex, endIndex }) => ({
      startMs: series.samples[startIndex].startMs,
      endMs: series.samples[endIndex - 1].endMs,
    })),
  };
}
