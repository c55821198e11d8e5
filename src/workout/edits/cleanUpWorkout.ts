import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import { SPIKE_KINDS, type CleanUpKind, type CleanUpResult } from '../detectors/findings';
import type { WorkoutContent } from '../model/workout';
import { pauseLongStops } from './pauseLongStops';
import { removeAltitudeFaults } from './removeAltitudeFaults';
import { removeGpsSpikes } from './removeGpsSpikes';
import { removeSensorFaults } from './removeSensorFaults';

type Cleaner = (content: WorkoutContent) => Task<CleanUpResult>;

/** One kind of fault that a workout has, with the workout before and after it is fixed. */
export interface CleanUpFinding {
  kind: CleanUpKind;
  /** Never empty. */
  faults: readonly TimeRange[];
  before: WorkoutContent;
  after: WorkoutContent;
}

/** In the order of application: a spike during a stop would hide the stop. */
export const CLEAN_UP_KINDS: readonly CleanUpKind[] = [...SPIKE_KINDS, 'stops'];

const CLEANERS: Record<CleanUpKind, Cleaner> = {
  gps: removeGpsSpikes,
  altitude: removeAltitudeFaults,
  heartRate: (content) => removeSensorFaults(content, 'heartRate'),
  power: (content) => removeSensorFaults(content, 'power'),
  stops: pauseLongStops,
};

/** Returns a finding for each of `kinds` that `content` has. Each builds on the one before it. */
export function* findRecordingFaults(
  content: WorkoutContent,
  kinds: readonly CleanUpKind[],
): Task<CleanUpFinding[]> {
  const findings: CleanUpFinding[] = [];
  for (const kind of CLEAN_UP_KINDS.filter((candidate) => kinds.includes(candidate))) {
    const before = findings.at(-1)?.after ?? content;
    const { content: after, faults } = yield* CLEANERS[kind](before);
    if (faults.length > 0) findings.push({ kind, faults, before, after });
  }
  return findings;
}

export function* cleanUpWorkout(
  content: WorkoutContent,
  kinds: readonly CleanUpKind[],
): Task<WorkoutContent> {
  const findings = yield* findRecordingFaults(content, kinds);
  return findings.at(-1)?.after ?? content;
}
