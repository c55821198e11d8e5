import { runTask } from '@/utils/task';
import type { MetricSeries, SampledMetricKind } from '@/workout/model/metric';
import type { RoutePoint } from '@/workout/model/route';
import type { UnreadableParts, WorkoutSummary } from '@/workout/model/workout';
import type { StoredWorkout } from '@/workout/store/healthStore';
import { HealthStoreError } from '@/workout/store/healthStoreError';
import { getUnreadableReason } from '@/workout/store/readStoredRecord';
import type { AdapterContext } from './adapterContext';
import type { SampleRecordType, SessionResult } from './library';
import type { GrantedPermissions } from './permissions';
import { getRecordTypes, RECORD_FORMATS } from './recordTypes';
import { subtractActiveEnergy } from './restingEnergy';
import { parseRoute } from './routeMapping';
import { parseSamplePage, type StoredSample } from './sampleMapping';
import { getSearchRange, selectSeries } from './sampleSelection';
import { parseAttributes, parseSummary, type SessionPassthrough } from './sessionMapping';

interface EnergySeries {
  active: MetricSeries | null;
  total: MetricSeries | null;
}

/** Resolves the samples among which those of `workout` are, oldest first. */
export type SampleSource = (
  recordType: SampleRecordType,
  workout: WorkoutSummary,
) => Promise<StoredSample[]>;

function createSampleSource({ client, yieldControl }: AdapterContext): SampleSource {
  return async (recordType, workout) => {
    const range = getSearchRange(workout, RECORD_FORMATS[recordType].kind);
    let samples: StoredSample[] = [];
    for await (const { records } of client.readPages(recordType, range, workout.sourceBundleId)) {
      samples = (await runTask(parseSamplePage(recordType, records), yieldControl)).concat(samples);
    }
    return samples;
  };
}

/** Reads the parts of one workout, with one session read and one permission query for them all. */
export class WorkoutReader {
  readonly summary: WorkoutSummary;
  private energyRead?: Promise<EnergySeries>;

  constructor(
    private readonly context: AdapterContext,
    private readonly session: SessionResult,
    private readonly permissions: GrantedPermissions,
    private readonly readSamples: SampleSource = createSampleSource(context),
  ) {
    this.summary = parseSummary(session, context.packageName);
  }

  get needsRouteConsent(): boolean {
    return this.session.exerciseRoute.type === 'CONSENT_REQUIRED';
  }

  async getWorkout(): Promise<StoredWorkout> {
    const { summary, session } = this;
    const unreadableParts: UnreadableParts = {};
    const { active, total } = await this.getEnergy().catch((error): EnergySeries => {
      unreadableParts.energy = getUnreadableReason(error);
      return { active: null, total: null };
    });

    const attributes = parseAttributes(session);
    const passthrough: SessionPassthrough = { ...attributes.passthrough };
    if (total && !active) passthrough.isTotalEnergy = true;

    return {
      summary,
      attributes: { ...attributes, passthrough },
      unreadableParts,
      uncopyableParts: [],
    };
  }

  async getSeries(kind: SampledMetricKind): Promise<MetricSeries | null> {
    if (kind === 'energy') {
      const { active, total } = await this.getEnergy();
      return active ?? total;
    }
    if (kind === 'restingEnergy') return this.readRestingEnergy();
    const recordType = getRecordTypes(kind, this.summary.activityType).at(0);
    return recordType ? this.readSeries(recordType, kind) : null;
  }

  async getRoute(): Promise<RoutePoint[]> {
    if (this.needsRouteConsent) {
      throw new HealthStoreError('consentRequired', `Route of ${this.summary.id} needs consent`);
    }
    return runTask(parseRoute(this.session.exerciseRoute.route), this.context.yieldControl);
  }

  /** One read serves `getWorkout` and `getSeries`, so `isTotalEnergy` always fits the samples. */
  private getEnergy(): Promise<EnergySeries> {
    this.energyRead ??= this.readEnergy();
    return this.energyRead;
  }

  private async readEnergy(): Promise<EnergySeries> {
    const active = await this.readSeries('ActiveCaloriesBurned', 'energy');
    const canSkipTotal = active && !this.permissions.hasAccess('read', 'TotalCaloriesBurned');
    return {
      active,
      total: canSkipTotal ? null : await this.readSeries('TotalCaloriesBurned', 'energy'),
    };
  }

  private async readRestingEnergy(): Promise<MetricSeries | null> {
    const { active, total } = await this.getEnergy();
    if (active) this.permissions.requireAccess('read', 'TotalCaloriesBurned');
    return (
      active && total && runTask(subtractActiveEnergy(total, active), this.context.yieldControl)
    );
  }

  private async readSeries(
    recordType: SampleRecordType,
    kind: SampledMetricKind,
  ): Promise<MetricSeries | null> {
    this.permissions.requireAccess('read', recordType);
    const samples = await this.readSamples(recordType, this.summary);
    const { device } = this.session.metadata;
    return runTask(selectSeries(samples, this.summary, kind, device), this.context.yieldControl);
  }
}
