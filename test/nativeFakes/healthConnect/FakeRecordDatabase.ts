import { createNativeError, getMapList, requireArgument, type ReadableMap } from './bridge';
import { parseRecord, type ParsedRecord } from './parseRecord';

const MAX_RECORD_BYTES = 1_000_000;
const MAX_INSERT_BYTES = 5_000_000;
const MAX_INSERT_RECORD_COUNT = 1000;

export interface StoredRecord extends ParsedRecord {
  id: string;
  dataOrigin: string;
  modifiedMs: number;
}

function requireByteLimit(byteCount: number, maxByteCount: number, message: string): void {
  if (byteCount <= maxByteCount) return;
  throw createNativeError('SERVICE_UNAVAILABLE', `${message}: ${maxByteCount}, was: ${byteCount}`);
}

/** One app's records replace each other when they share a client id, or have none and equal times. */
function getUpsertKey(record: ParsedRecord, dataOrigin: string): string {
  const { recordType, metadata, startMs, endMs } = record;
  return [dataOrigin, recordType, metadata.clientRecordId ?? `${startMs}-${endMs}`].join('/');
}

/** The records of every app on one phone. */
export class FakeRecordDatabase {
  /** From Android 14, Health Connect is part of the system and behaves differently. */
  readonly isSystemModule: boolean;
  /** The stored size of one route point; an upper estimate. */
  routePointBytes: number;
  /** The `lastModifiedTime` of the next insert. */
  modifiedMs = 0;
  private readonly recordsById = new Map<string, StoredRecord>();
  private readonly idsByUpsertKey = new Map<string, string>();
  private insertedCount = 0;

  constructor(apiLevel: number) {
    this.isSystemModule = apiLevel >= 34;
    this.routePointBytes = this.isSystemModule ? 48 : 150;
  }

  getRecords(recordType?: string): StoredRecord[] {
    const records = Array.from(this.recordsById.values());
    return recordType ? records.filter((record) => record.recordType === recordType) : records;
  }

  findRecord(recordType: string, id: string): StoredRecord | undefined {
    const record = this.recordsById.get(id);
    return record?.recordType === recordType ? record : undefined;
  }

  /** Inserts all of `inputs`, or none. Returns their ids. */
  insertRecords(dataOrigin: string, inputs: readonly object[]): string[] {
    requireArgument(inputs.length <= MAX_INSERT_RECORD_COUNT, 'Too many records in one insert.');
    const records = inputs.map((input) => this.parseInput(input));
    let totalBytes = 0;
    for (const { fields, route } of records) {
      const bytes =
        200 + getMapList(fields, 'samples').length * 50 + route.length * this.routePointBytes;
      requireByteLimit(
        bytes,
        MAX_RECORD_BYTES,
        'Record size exceeded the single record size limit',
      );
      totalBytes += bytes;
    }
    requireByteLimit(totalBytes, MAX_INSERT_BYTES, 'Records chunk size exceeded the limit');
    return records.map((record) => this.upsertRecord(record, dataOrigin));
  }

  /** Deletes all of `ids`, or none. A session's samples are not deleted with it. */
  deleteRecords(dataOrigin: string, recordType: string, ids: readonly string[]): void {
    const records = ids.map((id) => this.findRecord(recordType, id));
    for (const record of records) {
      if (record?.dataOrigin === dataOrigin) continue;
      if (!this.isSystemModule) throw createNativeError('UNDERLYING_ERROR', 'Request failed');
      requireArgument(!record, `${dataOrigin} is not the owner for ${record?.id}`);
    }
    for (const record of records) if (record) this.recordsById.delete(record.id);
  }

  deleteAllRecords(): void {
    this.recordsById.clear();
    this.idsByUpsertKey.clear();
  }

  protected parseInput(input: object): ParsedRecord {
    return parseRecord(input as ReadableMap);
  }

  /** A replaced record gets a new id, because Health Connect does not promise to keep it. */
  private upsertRecord(record: ParsedRecord, dataOrigin: string): string {
    const upsertKey = getUpsertKey(record, dataOrigin);
    const existing = this.recordsById.get(this.idsByUpsertKey.get(upsertKey) ?? '');
    if (existing) {
      const { clientRecordId, clientRecordVersion } = record.metadata;
      const isStale = clientRecordVersion <= existing.metadata.clientRecordVersion;
      if (clientRecordId !== null && isStale) return existing.id;
      this.recordsById.delete(existing.id);
    }
    this.insertedCount += 1;
    const id = `00000000-0000-4000-8000-${String(this.insertedCount).padStart(12, '0')}`;
    this.recordsById.set(
      id,
      Object.assign(record, { id, dataOrigin, modifiedMs: this.modifiedMs }),
    );
    this.idsByUpsertKey.set(upsertKey, id);
    return id;
  }
}
