import type { WorkoutContent, WorkoutPart, WorkoutRecord } from '@/workout/model/workout';
import { listParts, measureWorkoutPart, WORKOUT_PARTS } from '@/workout/model/workoutParts';
import { isSameTotal } from '@/workout/series/isSameTotal';
import type { HealthStore } from '@/workout/store/healthStore';
import { isCadenceStoredAsSteps } from '@/workout/store/metricAvailability';
import { requireAccess } from './checkAccess';
import type { PartCounts } from './journal/journalEntry';
import type { PartTotals } from './outputTotals';
import { SaveJobError } from './SaveJobError';

/** `unreadable`: nothing is known to be missing, but the store does not show every part. */
export type Completeness = 'whole' | 'partial' | 'unreadable';

export function countParts(content: WorkoutContent): PartCounts {
  return Object.fromEntries(
    listParts(content).map((part) => [part, measureWorkoutPart(content, part).itemCount]),
  );
}

export function listCountedParts(partCounts: PartCounts): WorkoutPart[] {
  return WORKOUT_PARTS.filter((part) => part in partCounts);
}

/** Compares `record` with the least counts that it must have, and with any `expectedTotals`. */
export async function getCompleteness(
  store: HealthStore,
  { content, unreadableParts }: WorkoutRecord,
  expectedCounts: PartCounts,
  expectedTotals: PartTotals = {},
): Promise<Completeness> {
  const actualCounts = countParts(content);
  const isWhole = (part: WorkoutPart): boolean => {
    const { total } = measureWorkoutPart(content, part);
    return (
      !unreadableParts[part] &&
      (actualCounts[part] ?? -1) >= (expectedCounts[part] ?? 0) &&
      isSameTotal(total, expectedTotals[part] ?? total)
    );
  };
  const shortParts = listCountedParts(expectedCounts).filter((part) => !isWhole(part));
  if (shortParts.length === 0) return 'whole';
  // HealthKit answers a read of a type that is turned off with no data.
  const { deniedWrites } = await requireAccess(store, content.activityType);
  const isHidden = (part: WorkoutPart): boolean =>
    part in unreadableParts || deniedWrites.includes(getStoredPart(store, content, part));
  return shortParts.every(isHidden) ? 'unreadable' : 'partial';
}

/** Returns the part whose permission covers `part`. */
function getStoredPart(
  { capabilities }: HealthStore,
  { activityType }: WorkoutContent,
  part: WorkoutPart,
): WorkoutPart {
  return part === 'cadence' && isCadenceStoredAsSteps(activityType, capabilities) ? 'steps' : part;
}

function findDifference(
  part: WorkoutPart,
  written: WorkoutContent,
  stored: WorkoutContent,
): string | null {
  const expected = measureWorkoutPart(written, part);
  const actual = measureWorkoutPart(stored, part);
  if (actual.itemCount !== expected.itemCount) {
    return `${part} count: expected ${expected.itemCount}, actual ${actual.itemCount}`;
  }
  return isSameTotal(actual.total, expected.total) ? null : `${part} total differs`;
}

/**
 * Compares the totals, sample counts and point count of `record` with `written`. Rejects when they
 * differ or a read has failed. Resolves false when the store does not allow reading a part.
 */
export async function verifyWorkout(
  healthStore: HealthStore,
  record: WorkoutRecord,
  written: WorkoutContent,
): Promise<boolean> {
  const writtenParts = listParts(written);
  const failedPart = writtenParts.find((part) => record.unreadableParts[part] === 'failed');
  if (failedPart) throw new SaveJobError('failed', `Reading back ${failedPart} failed`);
  const completeness = await getCompleteness(healthStore, record, countParts(written));
  if (completeness === 'unreadable') return false;

  const differences = writtenParts
    .filter((part) => !record.unreadableParts[part])
    .flatMap((part) => findDifference(part, written, record.content) ?? []);
  if (differences.length > 0) throw new SaveJobError('readBackMismatch', differences.join('; '));
  return true;
}
