import type { Task } from '@/utils/task';
import type { CleanUpResult } from '../detectors/findings';
import { findSensorFaults } from '../detectors/findSensorFaults';
import type { WorkoutContent } from '../model/workout';
import { setSamples } from '../series/contentSeries';

/** Removes the spikes and dropouts of a recorded series. No value is invented to replace them. */
export function* removeSensorFaults(
  content: WorkoutContent,
  kind: 'heartRate' | 'power',
): Task<CleanUpResult> {
  const { faults, validSamples } = yield* findSensorFaults(content, kind);
  return { content: faults.length > 0 ? setSamples(content, kind, validSamples) : content, faults };
}
