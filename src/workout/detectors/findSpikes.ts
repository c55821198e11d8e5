import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import type { WorkoutContent } from '../model/workout';
import { setSamples } from '../series/contentSeries';
import { findAltitudeFaults } from './findAltitudeFaults';
import { findGpsSpikes } from './findGpsSpikes';
import type { SpikeKind } from './findings';
import { findSensorFaults } from './findSensorFaults';

export interface SpikeReport {
  faultsByKind: Record<SpikeKind, readonly TimeRange[]>;
  /** Has only the valid positions and heart rates. Its totals are not updated, so it is never saved. */
  filteredContent: WorkoutContent;
}

/** Finds the spikes that `cleanUpWorkout` would remove, without the cost of the edit. */
export function* findSpikes(content: WorkoutContent): Task<SpikeReport> {
  const gps = yield* findGpsSpikes(content);
  const withCleanRoute = { ...content, route: gps.cleanRoute };
  const altitude = yield* findAltitudeFaults(withCleanRoute);
  const heartRate = yield* findSensorFaults(content, 'heartRate');
  const power = yield* findSensorFaults(content, 'power');
  return {
    faultsByKind: {
      gps: gps.faults,
      altitude: altitude.faults,
      heartRate: heartRate.faults,
      power: power.faults,
    },
    filteredContent: setSamples(withCleanRoute, 'heartRate', heartRate.validSamples),
  };
}
