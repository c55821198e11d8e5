import { createHealthKitCapabilities } from '@/healthStore/healthKit/capabilities';
import { runTask, skipYield } from '@/utils/task';
import type { MetricKind, MetricSeries, SampledMetricKind } from '@/workout/model/metric';
import { TOTAL_METRIC_KINDS } from '@/workout/model/metrics';
import type { RoutePoint } from '@/workout/model/route';
import type {
  UncopyablePart,
  WorkoutAttributes,
  WorkoutContent,
  WorkoutPart,
  WorkoutSummary,
} from '@/workout/model/workout';
import { isSeriesKind } from '@/workout/model/workoutParts';
import { createWorkoutSummary } from '@/workout/model/workoutSummary';
import { convertStepsToCadence } from '@/workout/series/stepCadence';
import type {
  AccessStatus,
  HealthStore,
  StoreCapabilities,
  StoredWorkout,
  WorkoutQuery,
} from '@/workout/store/healthStore';
import { HealthStoreError } from '@/workout/store/healthStoreError';
import { normalizeTimeZone } from '@/workout/store/normalizeForStore';
import { resolveNestedSamples } from '@/workout/store/resolveNestedSamples';
import { FaultInjector, type StoreMethod } from './FaultInjector';

export type WorkoutSource = Pick<WorkoutSummary, 'sourceName' | 'sourceBundleId'>;
export type Recording = Pick<WorkoutContent, 'series' | 'route'>;

const MAX_HEALTH_CONNECT_BPM = 300;

export const OWN_SOURCE: WorkoutSource = {
  sourceName: 'Lapwright',
  sourceBundleId: 'app.lapwright',
};

/** A workout to put in the store. Its recording is generated when it is first read. */
export interface WorkoutSeed {
  attributes: WorkoutAttributes;
  createRecording: () => Recording;
  source?: WorkoutSource;
  /** A moving time that is shorter than `attributes.pauses` explain. */
  durationSec?: number;
  uncopyableParts?: readonly UncopyablePart[];
  needsRouteConsent?: boolean;
}

interface StoreEntry extends WorkoutSeed {
  summary: WorkoutSummary;
  /** False for a seed. */
  isWritten: boolean;
  recording?: Recording;
}

interface InMemoryHealthStoreOptions {
  capabilities?: StoreCapabilities;
  /** Answers the system prompts. By default both are allowed. */
  answerPrompt?: (prompt: 'access' | 'routeConsent') => Promise<boolean>;
}

export class InMemoryHealthStore extends FaultInjector implements HealthStore {
  readonly capabilities: StoreCapabilities;
  readonly ownSourceId = OWN_SOURCE.sourceBundleId;
  /** Used where the adapters yield too: when they derive cadence or resolve nested samples. */
  yieldControl = skipYield;
  private readonly answerPrompt: NonNullable<InMemoryHealthStoreOptions['answerPrompt']>;
  private readonly entriesById = new Map<string, StoreEntry>();
  private createdCount = 0;
  private accessStatus: AccessStatus = {
    state: 'granted',
    deniedReads: [],
    deniedWrites: [],
    isHistoryLimited: false,
  };

  constructor({ capabilities, answerPrompt }: InMemoryHealthStoreOptions = {}) {
    super();
    this.capabilities = capabilities ?? createHealthKitCapabilities(18);
    this.answerPrompt = answerPrompt ?? (() => Promise.resolve(true));
  }

  setAccessStatus(changes: Partial<AccessStatus>): void {
    this.accessStatus = { ...this.accessStatus, ...changes };
  }

  /** Turns reading and writing `part` on or off, as the athlete does in the system settings. */
  setAccess(part: WorkoutPart | 'workout', isGranted: boolean): void {
    if (part === 'workout') {
      this.setAccessStatus({ state: isGranted ? 'granted' : 'denied' });
      return;
    }
    const otherParts = this.accessStatus.deniedReads.filter((denied) => denied !== part);
    const deniedParts = isGranted ? otherParts : [...otherParts, part];
    this.setAccessStatus({ deniedReads: deniedParts, deniedWrites: deniedParts });
  }

  /** Adds a workout without access checks or faults, and returns its id. */
  seedWorkout(
    { series, summaryStats, route, ...attributes }: WorkoutContent,
    options: Omit<WorkoutSeed, 'attributes' | 'createRecording'> = {},
  ): string {
    return this.addSeed({ attributes, createRecording: () => ({ series, route }), ...options });
  }

  addSeed(seed: WorkoutSeed, saveId?: string): string {
    this.createdCount += 1;
    const id = `workout-${this.createdCount}`;
    const { source = OWN_SOURCE } = seed;
    const isOwn = source.sourceBundleId === this.ownSourceId;
    const attributes = this.dropUnsupportedValues(seed.attributes);
    const hasRoute = seed.needsRouteConsent || null;
    const identity = { id, hasRoute, saveId: isOwn ? (saveId ?? `seed-${id}`) : null };
    const summary = createWorkoutSummary(attributes, { ...identity, ...source });
    summary.durationSec = seed.durationSec ?? summary.durationSec;
    this.entriesById.set(id, { ...seed, attributes, summary, isWritten: saveId !== undefined });
    return id;
  }

  /** Returns every workout, newest first, as the health app lists them. */
  listExternally(): WorkoutSummary[] {
    return Array.from(this.entriesById.values(), (entry) => entry.summary).sort(
      (first, second) => second.startMs - first.startMs,
    );
  }

  /** Deletes any app's workout with its data, as the athlete does in the health app. */
  deleteExternally(id: string): void {
    this.entriesById.delete(id);
  }

  /** Counts every workout, sample and route. */
  countObjects(): number {
    let objectCount = this.entriesById.size;
    for (const id of this.entriesById.keys()) {
      const { series, route } = this.getRecording(id);
      if (route.length > 0) objectCount += 1;
      for (const { samples } of Object.values(series)) objectCount += samples.length;
    }
    return objectCount;
  }

  async getAccessStatus(): Promise<AccessStatus> {
    await this.applyFaults('getAccessStatus');
    return this.accessStatus;
  }

  async requestAccess(): Promise<AccessStatus> {
    await this.applyFaults('requestAccess');
    if (['notDetermined', 'denied'].includes(this.accessStatus.state)) {
      this.setAccessStatus({ state: (await this.answerPrompt('access')) ? 'granted' : 'denied' });
    } else if (this.accessStatus.isHistoryLimited && !this.accessStatus.isHistoryLimitFixed) {
      this.setAccessStatus({ isHistoryLimited: !(await this.answerPrompt('access')) });
    }
    return this.accessStatus;
  }

  async requestRouteConsent(id: string): Promise<boolean> {
    await this.beginRead('requestRouteConsent');
    const isGranted = await this.answerPrompt('routeConsent');
    if (isGranted) this.getEntry(id).needsRouteConsent = false;
    return isGranted;
  }

  async listWorkouts({
    fromMs = -Infinity,
    toMs = Infinity,
    limit,
  }: WorkoutQuery): Promise<WorkoutSummary[]> {
    await this.beginRead('listWorkouts');
    return Array.from(this.entriesById.values(), (entry) => entry.summary)
      .filter(({ startMs }) => startMs >= fromMs && startMs <= toMs)
      .sort((first, second) => second.startMs - first.startMs)
      .slice(0, limit);
  }

  async getWorkout(id: string): Promise<StoredWorkout | null> {
    await this.beginRead('getWorkout');
    if (!this.entriesById.has(id)) return null;
    const { summary, attributes, uncopyableParts = [] } = this.getEntry(id);
    return { summary, attributes, uncopyableParts, unreadableParts: {} };
  }

  async getSeries(id: string, kind: SampledMetricKind): Promise<MetricSeries | null> {
    await this.beginRead('getSeries', kind);
    const { series } = this.getRecording(id);
    const storage = this.capabilities.getMetricStorage(
      this.getEntry(id).summary.activityType,
      kind,
    );
    if (storage === 'steps' && series.steps)
      return runTask(convertStepsToCadence(series.steps), this.yieldControl);
    if (storage !== 'samples' || !series[kind]) return null;
    if (isSeriesKind(kind) || this.getEntry(id).isWritten) return series[kind];
    const samples = await runTask(resolveNestedSamples(series[kind].samples), this.yieldControl);
    return { ...series[kind], samples };
  }

  async getRoute(id: string): Promise<readonly RoutePoint[]> {
    await this.beginRead('getRoute', 'route');
    if (this.getEntry(id).needsRouteConsent) {
      throw new HealthStoreError('consentRequired', `The route of workout ${id} needs consent`);
    }
    return this.getRecording(id).route;
  }

  async writeWorkout(saveId: string, attributes: WorkoutAttributes): Promise<string> {
    await this.beginWrite('writeWorkout', 'workout');
    return this.addSeed({ attributes, createRecording: () => ({ series: {}, route: [] }) }, saveId);
  }

  async writeSamples(id: string, series: MetricSeries): Promise<void> {
    await this.beginWrite('writeSamples', series.kind);
    const { activityType } = this.getEntry(id).summary;
    if (this.capabilities.getMetricStorage(activityType, series.kind) !== 'samples') {
      throw new HealthStoreError('failed', `${activityType} has no ${series.kind} sample type`);
    }
    const isValidated =
      this.capabilities.platform === 'healthConnect' && series.kind === 'heartRate';
    if (isValidated && series.samples.some(({ value }) => value > MAX_HEALTH_CONNECT_BPM)) {
      throw new HealthStoreError('failed', `beatsPerMinute is above ${MAX_HEALTH_CONNECT_BPM}`);
    }
    const recording = this.getRecording(id);
    recording.series = { ...recording.series, [series.kind]: series };
  }

  async writeRoute(id: string, route: readonly RoutePoint[]): Promise<string> {
    await this.beginWrite('writeRoute', 'route');
    if (route.length > this.capabilities.maxRoutePointCount) {
      throw new HealthStoreError('routeTooLarge', `route has ${route.length} points`);
    }
    this.getRecording(id).route = route;
    return id;
  }

  async deleteWorkout(id: string): Promise<void> {
    await this.beginWrite('deleteWorkout', 'workout');
    if (!this.entriesById.has(id)) return;
    const { sourceBundleId } = this.getEntry(id).summary;
    if (sourceBundleId !== this.ownSourceId) {
      throw new HealthStoreError('notOwner', `Workout ${id} belongs to ${sourceBundleId}`);
    }
    this.entriesById.delete(id);
  }

  private async beginRead(method: StoreMethod, part?: WorkoutPart): Promise<void> {
    await this.applyFaults(method);
    const { state, deniedReads } = this.accessStatus;
    if (state === 'unavailable' || state === 'updateRequired') {
      throw new HealthStoreError('unavailable', `${method} was called in access state ${state}`);
    }
    if (state !== 'granted' || (part && deniedReads.includes(part))) {
      throw new HealthStoreError('accessDenied', `${method} was called without access`);
    }
  }

  private async beginWrite(method: StoreMethod, part: WorkoutPart | 'workout'): Promise<void> {
    await this.beginRead(method);
    if (this.accessStatus.deniedWrites.includes(part)) {
      throw new HealthStoreError('accessDenied', `Write access to ${part} is denied`);
    }
  }

  private dropUnsupportedValues(attributes: WorkoutAttributes): WorkoutAttributes {
    const isSupported = (kind: MetricKind): boolean =>
      this.capabilities.getMetricStorage(attributes.activityType, kind) !== null;
    const totals = { ...attributes.totals };
    for (const kind of TOTAL_METRIC_KINDS) if (!isSupported(kind)) delete totals[kind];
    const effortScore = isSupported('effortScore') ? attributes.effortScore : null;
    const timeZone = normalizeTimeZone(attributes, this.capabilities);
    return { ...attributes, totals, effortScore, timeZone };
  }

  private getEntry(id: string): StoreEntry {
    const entry = this.entriesById.get(id);
    if (!entry) throw new HealthStoreError('notFound', `No workout has id ${id}`);
    return entry;
  }

  private getRecording(id: string): Recording {
    const entry = this.getEntry(id);
    entry.recording ??= entry.createRecording();
    return entry.recording;
  }
}
