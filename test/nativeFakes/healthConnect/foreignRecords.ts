import { START_MS } from '../../builders/workouts';
import type { FakeHealthConnect } from './FakeHealthConnect';
import { FOREIGN_PACKAGE_NAME } from './harness';

/** Returns the instant `offsetSec` after `START_MS`. */
export function buildIsoTime(offsetSec: number): string {
  return new Date(START_MS + offsetSec * 1000).toISOString();
}

export function buildIsoRange(fromSec: number, toSec: number): object {
  return { startTime: buildIsoTime(fromSec), endTime: buildIsoTime(toSec) };
}

/** Returns a 50-minute run. */
export function buildSessionRecord(overrides: object = {}): object {
  return {
    recordType: 'ExerciseSession',
    ...buildIsoRange(0, 3000),
    exerciseType: 56,
    ...overrides,
  };
}

export function buildDistanceRecord(fromSec: number, toSec: number, distanceM: number): object {
  const distance = { value: distanceM, unit: 'meters' };
  return { recordType: 'Distance', ...buildIsoRange(fromSec, toSec), distance };
}

/** Adds records as another app would write them, without the adapter. Returns their ids. */
export function seedRecords(
  library: FakeHealthConnect,
  records: object[],
  dataOrigin = FOREIGN_PACKAGE_NAME,
): string[] {
  return records.flatMap((record) => library.database.insertRecords(dataOrigin, [record]));
}
