import { forEachInBatches } from '@/utils/batches';
import { runTask } from '@/utils/task';
import type { WorkoutRecord, WorkoutSummary } from '@/workout/model/workout';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { createNotFoundError } from '@/workout/store/healthStoreError';
import { readStoredRecord, type WorkoutReads } from '@/workout/store/readStoredRecord';
import type { AdapterContext } from './adapterContext';
import { parseSaveId } from './clientRecordIds';
import type { SampleRecordResult, SampleRecordType, SessionResult } from './library';
import { readOwnRecords } from './readOwnRecords';
import { parseSamplePage } from './sampleMapping';
import { WorkoutReader, type SampleSource } from './WorkoutReader';

type RecordsBySaveId = Map<string | null, SampleRecordResult[]>;

/** Resolves the records of each of `workouts`, newest first. */
async function readGroupRecords(
  context: AdapterContext,
  recordType: SampleRecordType,
  workouts: readonly WorkoutSummary[],
): Promise<RecordsBySaveId> {
  const recordsBySaveId: RecordsBySaveId = new Map(workouts.map(({ saveId }) => [saveId, []]));
  const addRecord = (record: SampleRecordResult): unknown =>
    recordsBySaveId.get(parseSaveId(record.metadata.clientRecordId))?.push(record);
  for await (const records of readOwnRecords(context, recordType, workouts)) {
    await runTask(forEachInBatches(records, addRecord), context.yieldControl);
  }
  return recordsBySaveId;
}

/** Returns a source that reads each record type once for all of `workouts`. */
function createGroupSource(
  context: AdapterContext,
  workouts: readonly WorkoutSummary[],
): SampleSource {
  const readsByType = new Map<SampleRecordType, Promise<RecordsBySaveId>>();
  return async (recordType, { saveId }) => {
    const read = readsByType.get(recordType) ?? readGroupRecords(context, recordType, workouts);
    readsByType.set(recordType, read);
    const records = (await read).get(saveId) ?? [];
    return runTask(parseSamplePage(recordType, records), context.yieldControl);
  };
}

/**
 * Yields a record for each of `workouts`, which must be this app's. Each is parsed on demand, so its
 * samples can be collected before the next one's exist.
 */
export async function* readWorkoutGroup(
  context: AdapterContext,
  capabilities: StoreCapabilities,
  workouts: readonly WorkoutSummary[],
): AsyncGenerator<WorkoutRecord> {
  const permissions = await context.client.getPermissions();
  permissions.requireAccess('read', 'ExerciseSession');
  const sessionsById = new Map<string, SessionResult | null>(workouts.map(({ id }) => [id, null]));
  for await (const sessions of readOwnRecords(context, 'ExerciseSession', workouts)) {
    for (const session of sessions) {
      if (sessionsById.has(session.metadata.id)) sessionsById.set(session.metadata.id, session);
    }
  }

  const sampleSource = createGroupSource(context, workouts);
  for (const { id } of workouts) {
    const session = sessionsById.get(id);
    if (!session) throw createNotFoundError(id);
    const reader = new WorkoutReader(context, session, permissions, sampleSource);
    const reads: WorkoutReads = {
      capabilities,
      getWorkout: () => reader.getWorkout(),
      getSeries: (_id, kind) => reader.getSeries(kind),
      getRoute: () => reader.getRoute(),
    };
    yield await readStoredRecord(reads, id, context.yieldControl);
  }
}
