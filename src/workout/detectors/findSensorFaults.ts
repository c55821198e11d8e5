import type { TimeRange } from '@/types/time';
import { filterInBatches, mapInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { MetricSample } from '../model/metric';
import { METRIC_DEFINITIONS } from '../model/metrics';
import type { WorkoutContent } from '../model/workout';
import { getSamples } from '../series/contentSeries';
import { findHeartRateOutliers } from './findHeartRateOutliers';
import { findPowerOutliers } from './findPowerOutliers';
import { listRemovedRuns, removeOutliers } from './removeOutliers';

interface SensorFaultReport {
  faults: TimeRange[];
  validSamples: readonly MetricSample[];
}

/** Finds the spikes and dropouts of a recorded series. */
export function* findSensorFaults(
  content: WorkoutContent,
  kind: 'heartRate' | 'power',
): Task<SensorFaultReport> {
  const samples = getSamples(content, kind);
  const { min, max } = METRIC_DEFINITIONS[kind];
  const inRange = yield* filterInBatches(samples, ({ value }) => value >= min && value <= max);
  const validSamples = yield* removeOutliers(inRange, (remaining) =>
    kind === 'heartRate'
      ? findHeartRateOutliers(remaining)
      : findPowerOutliers(remaining, getSamples(content, 'cadence')),
  );
  const runs = yield* listRemovedRuns(samples, validSamples);
  const faults = yield* mapInBatches(runs, ({ startIndex, endIndex }) => ({
    startMs: samples[startIndex].startMs,
    endMs: samples[endIndex - 1].endMs,
  }));
  return { faults, validSamples };
}
