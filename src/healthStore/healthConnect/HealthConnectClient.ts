import type { TimeRange } from '@/types/time';
import { chunkItems } from '@/utils/collections';
import { createPromiseQueue } from '@/utils/promiseQueue';
import { toIsoRange } from './conversions';
import {
  SDK_STATUS,
  type HealthConnectLibrary,
  type LocationResult,
  type ReadOptions,
  type RecordInput,
  type RecordType,
  type ResultOf,
  type SessionResult,
} from './library';
import {
  callNative,
  createUnavailableError,
  isMissingRecordError,
  isRemoteError,
  isRouteDeniedError,
} from './nativeErrors';
import { GrantedPermissions, HISTORY_PERMISSION, REQUESTED_PERMISSIONS } from './permissions';
import { readValidSessions } from './readValidSessions';

/** Health Connect loads the route of each session in a page, even when no point is returned. */
const SESSION_PAGE_SIZE = 20;
/** A page is converted on the JavaScript thread in one step, so it is below the 5,000 maximum. */
const SAMPLE_PAGE_SIZE = 2000;
const DELETE_BATCH_SIZE = 1000;

export const UNBOUNDED_RANGE: TimeRange = { startMs: 0, endMs: Date.UTC(2200, 0) };

export type ReadPaging = Pick<ReadOptions, 'ascendingOrder' | 'pageSize' | 'includeRoutePoints'>;

interface RecordPage<Type extends RecordType> {
  records: ResultOf<Type>[];
  isLast: boolean;
}

/** Makes the library calls. It initializes, pages, and rejects only with a `HealthStoreError`. */
export class HealthConnectClient {
  private isInitialized = false;
  private readonly enqueueRouteRequest = createPromiseQueue();

  constructor(
    private readonly library: HealthConnectLibrary,
    private readonly waitUntilForeground: () => Promise<void>,
  ) {}

  /** Resolves the `SDK_STATUS`, and initializes the library once Health Connect is available. */
  async checkAvailability(): Promise<number> {
    const status = await callNative(() => this.library.getSdkStatus());
    const isAvailable = status === SDK_STATUS.available;
    if (isAvailable && !this.isInitialized) await callNative(() => this.library.initialize());
    this.isInitialized = isAvailable;
    return status;
  }

  /** Every operation starts with this call, so it also rejects when the store is unavailable. */
  async getPermissions(): Promise<GrantedPermissions> {
    const status = this.isInitialized ? SDK_STATUS.available : await this.checkAvailability();
    if (status !== SDK_STATUS.available) throw createUnavailableError(status);
    return new GrantedPermissions(await callNative(() => this.library.getGrantedPermissions()));
  }

  /** False on a phone whose Health Connect has no permission for past data. */
  hasHistoryFeature(): Promise<boolean> {
    return callNative(() => this.library.hasHistoryFeature());
  }

  async requestPermissions(): Promise<void> {
    const permissions = (await this.hasHistoryFeature())
      ? [...REQUESTED_PERMISSIONS, HISTORY_PERMISSION]
      : REQUESTED_PERMISSIONS;
    await callNative(() => this.library.requestPermission(permissions));
  }

  /** Resolves null when the athlete refuses. */
  requestRoute(sessionId: string): Promise<LocationResult[] | null> {
    // The Kotlin passes every dialog result through one channel, so concurrent requests could
    // receive each other's route.
    return this.enqueueRouteRequest(() =>
      callNative(() => this.library.requestExerciseRoute(sessionId)),
    ).catch((error) => (isRouteDeniedError(error) ? null : Promise.reject(error)));
  }

  /** Resolves null only when the session is known to be absent. */
  async findSession(id: string): Promise<SessionResult | null> {
    try {
      return await this.runRead(() => this.library.readRecord('ExerciseSession', id));
    } catch (error) {
      if (isMissingRecordError(error)) return null;
      // Before Android 14, a missing id and a broken connection reject with the same code.
      if (isRemoteError(error) && !(await this.isSessionListed(id))) return null;
      throw error;
    }
  }

  /** Yields the records that start in `range`, by default newest first. `range.endMs` is exclusive. */
  async *readPages<Type extends RecordType>(
    recordType: Type,
    range: TimeRange,
    dataOrigin?: string,
    paging: ReadPaging = {},
  ): AsyncGenerator<RecordPage<Type>> {
    let options: ReadOptions = {
      timeRangeFilter: { operator: 'between', ...toIsoRange(range) },
      dataOriginFilter: dataOrigin ? [dataOrigin] : [],
      ascendingOrder: false,
      pageSize: recordType === 'ExerciseSession' ? SESSION_PAGE_SIZE : SAMPLE_PAGE_SIZE,
      includeRoutePoints: false,
      ...paging,
    };
    while (true) {
      const { records, pageToken } = await this.runRead(() =>
        this.library.readRecords(recordType, options),
      );
      // The last token is null, or an empty string before Android 14.
      yield { records, isLast: !pageToken };
      if (!pageToken) return;
      options = { ...options, pageToken };
    }
  }

  insertRecords(records: RecordInput[]): Promise<string[]> {
    return callNative(() => this.library.insertRecords(records));
  }

  /** Every id must exist: before Android 14, a missing one fails the call. */
  async deleteRecords(recordType: RecordType, ids: readonly string[]): Promise<void> {
    for (const batch of chunkItems(ids, DELETE_BATCH_SIZE)) {
      await callNative(() => this.library.deleteRecordsByUuids(recordType, batch, []));
    }
  }

  private async isSessionListed(id: string): Promise<boolean> {
    for await (const session of readValidSessions(this, UNBOUNDED_RANGE)) {
      if (session.metadata.id === id) return true;
    }
    return false;
  }

  /** In the background, a read is refused or omits the records of other apps. */
  private async runRead<Result>(runCall: () => Promise<Result>): Promise<Result> {
    await this.waitUntilForeground();
    return callNative(runCall);
  }
}
