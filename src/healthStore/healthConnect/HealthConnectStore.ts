import type { KeyValueStorage } from '@/types/services';
import type { ActivityType } from '@/workout/model/activity';
import type { MetricSeries, SampledMetricKind } from '@/workout/model/metric';
import type { RoutePoint } from '@/workout/model/route';
import type { WorkoutAttributes, WorkoutSummary } from '@/workout/model/workout';
import type {
  AccessState,
  AccessStatus,
  GroupCalls,
  HealthStore,
  StoreCapabilities,
  StoredWorkout,
  WorkoutQuery,
} from '@/workout/store/healthStore';
import { createNotFoundError } from '@/workout/store/healthStoreError';
import type { AdapterContext } from './adapterContext';
import { createHealthConnectCapabilities } from './capabilities';
import { deleteWorkout, deleteWorkoutGroup } from './deleteWorkout';
import { HealthConnectClient } from './HealthConnectClient';
import { SDK_STATUS, type HealthConnectLibrary, type LocationResult } from './library';
import { OrphanCollector } from './OrphanCollector';
import type { GrantedPermissions } from './permissions';
import { readWorkoutGroup } from './readWorkoutGroup';
import { WorkoutLister } from './WorkoutLister';
import { WorkoutReader } from './WorkoutReader';
import { WorkoutWriter } from './WorkoutWriter';

/** A reader holds its route. This many let a screen read a few workouts concurrently. */
const MAX_READER_COUNT = 4;

interface HealthConnectStoreOptions extends Omit<AdapterContext, 'client'> {
  library: HealthConnectLibrary;
  apiLevel: number;
  storage: KeyValueStorage;
  /** Resolves once the app is in the foreground. */
  waitUntilForeground: () => Promise<void>;
}

export class HealthConnectStore implements HealthStore {
  readonly capabilities: StoreCapabilities;
  readonly ownSourceId: string;
  private readonly context: AdapterContext;
  private readonly orphanCollector: OrphanCollector;
  private readonly lister: WorkoutLister;
  private readonly writer: WorkoutWriter;
  private readonly readersById = new Map<string, WorkoutReader>();
  /** Consent covers one read, so the route is kept for a later edit or export. */
  private readonly consentedRoutesById = new Map<string, LocationResult[]>();
  private hasRequestedAccess = false;

  constructor({
    library,
    apiLevel,
    storage,
    waitUntilForeground,
    ...options
  }: HealthConnectStoreOptions) {
    this.capabilities = createHealthConnectCapabilities(apiLevel);
    this.ownSourceId = options.packageName;
    this.context = { ...options, client: new HealthConnectClient(library, waitUntilForeground) };
    this.orphanCollector = new OrphanCollector(this.context, storage);
    this.lister = new WorkoutLister(this.context, this.orphanCollector);
    this.writer = new WorkoutWriter(this.context);
  }

  readonly groupCalls: GroupCalls = {
    writeWorkouts: async (workouts) => {
      const ids = await this.writer.writeWorkouts(workouts);
      for (const { saveId, attributes } of workouts)
        await this.orphanCollector.trackWorkout(saveId, attributes);
      return ids;
    },
    writeSamples: (parts) =>
      this.writer.writeSamples(parts).finally(() => this.evictReaders(parts)),
    writeRoutes: (parts) => this.writer.writeRoutes(parts).finally(() => this.evictReaders(parts)),
    readRecords: (workouts) => readWorkoutGroup(this.context, this.capabilities, workouts),
    deleteWorkouts: async (workouts) => {
      const evictWorkouts = (): void => workouts.forEach(({ id }) => this.evictWorkout(id));
      await deleteWorkoutGroup(this.context, workouts).finally(evictWorkouts);
      await this.orphanCollector.untrackWorkouts(workouts.flatMap(({ saveId }) => saveId ?? []));
    },
  };

  async getAccessStatus(activityType?: ActivityType): Promise<AccessStatus> {
    // A reader holds the permissions of its time, which may have changed since.
    this.readersById.clear();
    const sdkStatus = await this.context.client.checkAvailability();
    if (sdkStatus !== SDK_STATUS.available) {
      const state = sdkStatus === SDK_STATUS.updateRequired ? 'updateRequired' : 'unavailable';
      return { state, deniedReads: [], deniedWrites: [], isHistoryLimited: false };
    }
    const permissions = await this.context.client.getPermissions();
    const status: AccessStatus = {
      state: this.getAccessState(permissions),
      ...permissions.getDeniedParts(activityType),
      isHistoryLimited: permissions.isHistoryLimited,
    };
    const isLimitFixed =
      status.isHistoryLimited && !(await this.context.client.hasHistoryFeature());
    return isLimitFixed ? { ...status, isHistoryLimitFixed: true } : status;
  }

  async requestAccess(): Promise<AccessStatus> {
    if ((await this.context.client.checkAvailability()) === SDK_STATUS.available) {
      await this.context.client.requestPermissions();
      this.hasRequestedAccess = true;
    }
    return this.getAccessStatus();
  }

  async requestRouteConsent(id: string): Promise<boolean> {
    if (!(await this.getReader(id)).needsRouteConsent) return true;
    const route = await this.context.client.requestRoute(id);
    if (!route) return false;
    this.consentedRoutesById.set(id, route);
    this.readersById.delete(id);
    return true;
  }

  listWorkouts(query: WorkoutQuery): Promise<WorkoutSummary[]> {
    return this.lister.listWorkouts(query);
  }

  /** Always queries the store. `getSeries` and `getRoute` reuse its session and permissions. */
  async getWorkout(id: string): Promise<StoredWorkout | null> {
    const reader = await this.loadReader(id);
    return reader && reader.getWorkout();
  }

  async getSeries(id: string, kind: SampledMetricKind): Promise<MetricSeries | null> {
    return (await this.getReader(id)).getSeries(kind);
  }

  async getRoute(id: string): Promise<readonly RoutePoint[]> {
    return (await this.getReader(id)).getRoute();
  }

  async writeWorkout(saveId: string, attributes: WorkoutAttributes): Promise<string> {
    const [id] = await this.groupCalls.writeWorkouts([{ saveId, attributes }]);
    return id;
  }

  writeSamples(id: string, series: MetricSeries): Promise<void> {
    return this.groupCalls.writeSamples([{ id, series }]);
  }

  async writeRoute(id: string, route: readonly RoutePoint[]): Promise<string> {
    const [newId] = await this.groupCalls.writeRoutes([{ id, route }]);
    return newId;
  }

  async deleteWorkout(id: string): Promise<void> {
    const saveId = await deleteWorkout(this.context, id).finally(() => this.evictWorkout(id));
    if (saveId) await this.orphanCollector.untrackWorkouts([saveId]);
  }

  private getAccessState(permissions: GrantedPermissions): AccessState {
    if (permissions.hasAccess('read', 'ExerciseSession')) return 'granted';
    // Health Connect reports a refused permission and one that was never requested alike.
    return permissions.isEmpty && !this.hasRequestedAccess ? 'notDetermined' : 'denied';
  }

  private async loadReader(id: string): Promise<WorkoutReader | null> {
    this.readersById.delete(id);
    const permissions = await this.context.client.getPermissions();
    permissions.requireAccess('read', 'ExerciseSession');
    const session = await this.context.client.findSession(id);
    if (!session) return null;

    const route = this.consentedRoutesById.get(id);
    if (route && session.exerciseRoute.type === 'CONSENT_REQUIRED') {
      session.exerciseRoute = { type: 'DATA', route };
    }
    const reader = new WorkoutReader(this.context, session, permissions);
    this.readersById.set(id, reader);
    const [oldestId] = this.readersById.keys();
    if (this.readersById.size > MAX_READER_COUNT) this.readersById.delete(oldestId);
    return reader;
  }

  private async getReader(id: string): Promise<WorkoutReader> {
    const reader = this.readersById.get(id) ?? (await this.loadReader(id));
    if (!reader) throw createNotFoundError(id);
    return reader;
  }

  private evictReaders(workouts: readonly { id: string }[]): void {
    for (const { id } of workouts) this.readersById.delete(id);
  }

  private evictWorkout(id: string): void {
    this.readersById.delete(id);
    this.writer.evictBuilder(id);
  }
}
