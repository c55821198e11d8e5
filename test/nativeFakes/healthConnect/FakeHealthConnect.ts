import type {
  HealthConnectLibrary,
  LocationResult,
  Permission,
  ReadOptions,
  RecordInput,
  RecordType,
  ResultOf,
  SessionResult,
} from '@/healthStore/healthConnect/library';
import type { CallInterceptor } from '../storeHarness';
import { createNativeError, formatInstant, requireArgument, requireInRange } from './bridge';
import { FakePermissions } from './FakePermissions';
import type { FakeRecordDatabase, StoredRecord } from './FakeRecordDatabase';
import { parseRange } from './parseCommonFields';

const SDK_AVAILABLE = 3;

/**
 * The patched react-native-health-connect over a simulated Health Connect. Where the platform's
 * behavior is not documented, it takes the form that is hardest on the adapter.
 */
export class FakeHealthConnect implements HealthConnectLibrary {
  readonly packageName: string;
  readonly database: FakeRecordDatabase;
  readonly permissions = new FakePermissions();
  readonly openedScreens: string[] = [];
  /** Stored records that the Jetpack client rejects, which fails each page that holds one. */
  readonly invalidRecordIds = new Set<string>();
  sdkStatus = SDK_AVAILABLE;
  isInForeground = true;
  /** The athlete's answer to the permission dialog and the route dialog. */
  isDialogAccepted = true;
  /** The "always allow" setting for other apps' routes. */
  canReadAllRoutes = true;
  /** Without the history permission, earlier records are hidden. */
  historyStartMs = 0;
  isHistoryFeatureAvailable = true;
  /** The calls that the quota still allows. */
  remainingCallCount = Infinity;
  callInterceptor: CallInterceptor | null = null;
  private isInitialized = false;
  private isRouteDialogOpen = false;

  constructor(packageName: string, database: FakeRecordDatabase) {
    this.packageName = packageName;
    this.database = database;
  }

  getSdkStatus(): Promise<number> {
    return this.runCall('getSdkStatus', () => this.sdkStatus);
  }

  initialize(): Promise<boolean> {
    return this.runCall('initialize', () => {
      this.isInitialized = this.sdkStatus === SDK_AVAILABLE;
      if (this.isInitialized) return true;
      throw createNativeError('SERVICE_UNAVAILABLE', 'Service not available');
    });
  }

  hasHistoryFeature(): Promise<boolean> {
    return this.runCall('hasHistoryFeature', () => this.isHistoryFeatureAvailable);
  }

  getGrantedPermissions(): Promise<Permission[]> {
    return this.runClientCall('getGrantedPermissions', () =>
      this.permissions.getGrantedPermissions(),
    );
  }

  requestPermission(permissions: Permission[]): Promise<Permission[]> {
    return this.runClientCall('requestPermission', () => {
      this.permissions.answerRequest(permissions, this.isDialogAccepted);
      return this.isDialogAccepted ? this.permissions.getGrantedPermissions() : [];
    });
  }

  requestExerciseRoute(recordId: string): Promise<LocationResult[]> {
    return this.runClientCall('requestExerciseRoute', async () => {
      if (this.isRouteDialogOpen) throw new Error('Two route dialogs share one result channel');
      this.isRouteDialogOpen = true;
      await new Promise((resolve) => setTimeout(resolve));
      this.isRouteDialogOpen = false;
      const session = this.database.findRecord('ExerciseSession', recordId);
      if (session?.route.length && this.isDialogAccepted) return session.route;
      throw createNativeError('UNKNOWN_ERROR', 'Request to access exercise route denied');
    });
  }

  readRecord(recordType: 'ExerciseSession', recordId: string): Promise<SessionResult> {
    return this.runClientCall('readRecord', () => {
      const isVisible = this.getVisibilityTest(recordType);
      const record = this.database.findRecord(recordType, recordId);
      if (record && isVisible(record)) return this.formatRecord(record, true);
      const message = this.database.isSystemModule ? 'No records' : 'Request failed';
      throw createNativeError('UNDERLYING_ERROR', message);
    });
  }

  readRecords<Type extends RecordType>(
    recordType: Type,
    options: ReadOptions,
  ): Promise<{ records: ResultOf<Type>[]; pageToken: string | null }> {
    return this.runClientCall('readRecords', () => {
      const { pageSize = 1000, includeRoutePoints = true } = options;
      const matches = this.findMatches(recordType, options);
      // An empty token restarts the read.
      const startIndex = Number(options.pageToken ?? 0);
      const endIndex = startIndex + requireInRange(pageSize, 1, 5000, 'pageSize');
      const lastToken = this.database.isSystemModule ? null : '';
      return {
        records: matches
          .slice(startIndex, endIndex)
          .map((record) => this.formatRecord(record, includeRoutePoints)),
        pageToken: endIndex < matches.length ? String(endIndex) : lastToken,
      };
    });
  }

  insertRecords(records: RecordInput[]): Promise<string[]> {
    // The wrapper's JavaScript throws these two synchronously.
    if (records.length === 0) throw new Error('You must provide at least one record');
    const [{ recordType }] = records;
    if (records.some((record) => record.recordType !== recordType)) {
      throw new Error('All records must have the same type');
    }
    return this.runClientCall('insertRecords', () => {
      this.permissions.requireGrant('write', recordType);
      if (records.some((record) => 'exerciseRoute' in record)) {
        this.permissions.requireGrant('write', 'ExerciseRoute');
      }
      return this.database.insertRecords(this.packageName, records);
    });
  }

  deleteRecordsByUuids(recordType: RecordType, recordIds: string[]): Promise<unknown> {
    return this.runClientCall('deleteRecordsByUuids', () => {
      this.permissions.requireGrant('write', recordType);
      requireArgument(recordIds.length > 0, 'recordIdsList must not be empty.');
      this.database.deleteRecords(this.packageName, recordType, recordIds);
      return true;
    });
  }

  openHealthConnectSettings(): void {
    this.openScreen('settings');
  }

  openHealthConnectDataManagement(): void {
    this.openScreen('dataManagement');
  }

  private openScreen(screenName: string): void {
    if (this.sdkStatus !== SDK_AVAILABLE) throw new Error('ActivityNotFoundException: app crashed');
    this.openedScreens.push(screenName);
  }

  /** From Android 14, write access alone or a background read returns only this app's records. */
  private getVisibilityTest(recordType: string): (record: StoredRecord) => boolean {
    const { permissions, database } = this;
    const canReadOthers = permissions.isGranted('read', recordType) && this.isInForeground;
    const isShared = (['read', 'write'] as const).some((accessType) =>
      permissions.isGranted(accessType, recordType),
    );
    if (!canReadOthers && !(database.isSystemModule && isShared)) {
      throw createNativeError('PERMISSION_ERROR', `Caller cannot read ${recordType}`);
    }
    const minStartMs = permissions.isGranted('read', 'ReadHealthDataHistory')
      ? -Infinity
      : this.historyStartMs;
    return ({ dataOrigin, startMs }) => {
      if (database.isSystemModule && dataOrigin === this.packageName) return true;
      return canReadOthers && startMs >= minStartMs;
    };
  }

  private findMatches(recordType: string, options: ReadOptions): StoredRecord[] {
    const { timeRangeFilter, dataOriginFilter = [], ascendingOrder = true } = options;
    const range = parseRange({ ...timeRangeFilter });
    const isEndTested = recordType === 'ExerciseSession' && !this.database.isSystemModule;
    const matches = this.database
      .getRecords(recordType)
      .filter(({ startMs }) => startMs >= range.startMs && startMs < range.endMs)
      .filter(({ endMs }) => !isEndTested || endMs <= range.endMs)
      .filter(
        ({ dataOrigin }) => dataOriginFilter.length === 0 || dataOriginFilter.includes(dataOrigin),
      )
      .filter(this.getVisibilityTest(recordType));
    const direction = ascendingOrder ? 1 : -1;
    return matches.sort((first, second) => (first.startMs - second.startMs) * direction);
  }

  private formatRecord(record: StoredRecord, includeRoutePoints: boolean): object {
    const { id, dataOrigin, modifiedMs, fields, route } = record;
    requireArgument(!this.invalidRecordIds.has(id), 'startTime must be before endTime.');
    const lastModifiedTime = formatInstant(modifiedMs);
    const result = {
      ...fields,
      metadata: { ...record.metadata, id, dataOrigin, lastModifiedTime },
    };
    if (record.recordType !== 'ExerciseSession') return result;
    if (route.length === 0) return { ...result, exerciseRoute: { type: 'NO_DATA', route: [] } };
    if (dataOrigin !== this.packageName && !this.canReadAllRoutes) {
      return { ...result, exerciseRoute: { type: 'CONSENT_REQUIRED', route: [] } };
    }
    return { ...result, exerciseRoute: { type: 'DATA', route: includeRoutePoints ? route : [] } };
  }

  private runClientCall<Result>(callName: string, getResult: () => unknown): Promise<Result> {
    return this.runCall(callName, () => {
      if (!this.isInitialized) {
        throw createNativeError(
          'CLIENT_NOT_INITIALIZED',
          'Health Connect client is not initialized',
        );
      }
      this.chargeQuota();
      return getResult();
    });
  }

  private chargeQuota(): void {
    this.remainingCallCount -= 1;
    if (this.remainingCallCount >= 0) return;
    throw this.database.isSystemModule
      ? createNativeError('SERVICE_UNAVAILABLE', 'API call quota exceeded')
      : createNativeError('UNDERLYING_ERROR', 'Rate limited request quota has been exceeded');
  }

  /** The result is untyped, as it is when it crosses the native bridge. */
  private runCall<Result>(callName: string, getResult: () => unknown): Promise<Result> {
    const runNativeCall = async (): Promise<unknown> => getResult();
    return (this.callInterceptor?.(callName, runNativeCall) ?? runNativeCall()) as Promise<Result>;
  }
}
