import type { RecordType } from './library';

// Health Connect has no link from a sample record to its session. Every record of one workout
// starts its `clientRecordId` with the workout's save id, which separates overlapping workouts.
const CLIENT_RECORD_ID_PATTERN = /^(.+):\w+:\d+$/;

export function createClientRecordId(
  saveId: string,
  recordType: RecordType,
  recordIndex: number,
): string {
  return `${saveId}:${recordType}:${recordIndex}`;
}

export function parseSaveId(clientRecordId: string | null): string | null {
  return clientRecordId?.match(CLIENT_RECORD_ID_PATTERN)?.[1] ?? null;
}
