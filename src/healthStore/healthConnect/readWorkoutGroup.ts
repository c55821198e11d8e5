import { forEachInBatches } from '@/utils/batches';
import { runTask } from '@/utils/task';
import type { WorkoutRecord, WorkoutSummary } from '@/workout/model/workout';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { createNotFoundError } from '@/workout/store/healthStoreError';
import { readStoredRecord, type WorkoutReads } from '@/workout/store/readStoredRecord';
import type { AdapterContext } from './adapterContext';
import type { SampleRecordType, SessionResult } from './library';
import { readOwnRecords } from './readOwnRecords';
import { parseSamplePage, type StoredSample } from './sampleMapping';
import { WorkoutReader, type SampleSource } from './WorkoutReader';

type SamplesBySaveId = Map<string | null, StoredSample[]>;

async function readGroupSamples(
  context: AdapterContext,
  recordType: SampleRecordType,
  workouts: readonly WorkoutSummary[],
): Promise<SamplesBySaveId> {
  const pages: StoredSample[][] = [];
  for await (const records of readOwnRecords(context, recordType, workouts)) {
    pages.unshift(await runTask(parseSamplePage(recordType, records), context.yieldControl));
  }
  const samplesBySaveId: SamplesBySaveId = new Map(workouts.map(({ saveId }) => [saveId, []]));
  const addSample = (sample: StoredSample): unknown =>
    samplesBySaveId.get(sample.saveId)?.push(sample);
  for (const page of pages) await runTask(forEachInBatches(page, addSample), context.yieldControl);
  return samplesBySaveId;
}

/** Returns a source that reads each record type once for all of `workouts`. */
function createGroupSource(
  context: AdapterContext,
  workouts: readonly WorkoutSummary[],
): SampleSource {
  const readsByType = new Map<SampleRecordType, Promise<SamplesBySaveId>>();
  return async (recordType, { saveId }) => {
    const read = readsByType.get(recordType) ?? readGroupSamples(context, recordType, workouts);
    readsByType.set(recordType, read);
    return (await read).get(saveId) ?? [];
  };
}

/** Resolves a record for each of `workouts`, which must be this app's. */
export async function readWorkoutGroup(
  context: AdapterContext,
  capabilities: StoreCapabilities,
  workouts: readonly WorkoutSummary[],
): Promise<WorkoutRecord[]> {
  const permissions = await context.client.getPermissions();
  permissions.requireAccess('read', 'ExerciseSession');
  const sessionsById = new Map<string, SessionResult | null>(workouts.map(({ id }) => [id, null]));
  for await (const sessions of readOwnRecords(context, 'ExerciseSession', workouts)) {
    for (const session of sessions) {
      if (sessionsById.has(session.metadata.id)) sessionsById.set(session.metadata.id, session);
    }
  }

  const sampleSource = createGroupSource(context, workouts);
  const records: WorkoutRecord[] = [];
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
    records.push(await readStoredRecord(reads, id, context.yieldControl));
  }
  return records;
}
