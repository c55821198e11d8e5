import { mapInBatches } from '@/utils/batches';
import { runTask } from '@/utils/task';
import type { ActivityType } from '@/workout/model/activity';
import type { MetricSample, MetricSeries, SampledMetricKind } from '@/workout/model/metric';
import type { RoutePoint } from '@/workout/model/route';
import type { WorkoutAttributes } from '@/workout/model/workout';
import { isSeriesKind } from '@/workout/model/workoutParts';
import { HealthStoreError } from '@/workout/store/healthStoreError';
import type { AdapterContext } from './adapterContext';
import { createClientRecordId } from './clientRecordIds';
import {
  RECORDING_METHOD,
  type IsoRange,
  type RecordInput,
  type SampleRecordType,
  type SessionInput,
} from './library';
import { isSizeLimitError } from './nativeErrors';
import type { GrantedPermissions } from './permissions';
import { getRecordTypes } from './recordTypes';
import { addActiveEnergy } from './restingEnergy';
import { buildLocationInputs } from './routeMapping';
import { buildRecordBodies } from './sampleMapping';
import { buildSessionInput, type SessionPassthrough } from './sessionMapping';

// Both keep a call far below the limit of 5 MB.
const INTERVAL_RECORDS_PER_CALL = 1000;
const SERIES_RECORDS_PER_CALL = 50;

/** Writes the records of one new workout. */
export class WorkoutWriter {
  private readonly context: AdapterContext;
  private readonly permissions: GrantedPermissions;
  private readonly saveId: string;
  private readonly activityType: ActivityType;
  private readonly passthrough: SessionPassthrough;
  private readonly session: SessionInput;
  private activeEnergy: MetricSeries | null = null;

  constructor(
    context: AdapterContext,
    permissions: GrantedPermissions,
    saveId: string,
    attributes: WorkoutAttributes,
  ) {
    this.context = context;
    this.permissions = permissions;
    this.saveId = saveId;
    this.activityType = attributes.activityType;
    this.passthrough = attributes.passthrough;
    this.session = buildSessionInput(saveId, attributes);
  }

  async writeSession(): Promise<string> {
    this.permissions.requireAccess('write', 'ExerciseSession');
    this.permissions.requireAccess('read', 'ExerciseSession');
    const [id] = await this.context.client.insertRecords([this.session]);
    if (this.permissions.isHistoryLimited) await this.requireReadableSession(id);
    return id;
  }

  async writeSamples(series: MetricSeries): Promise<void> {
    const { kind, isManual } = series;
    const { client, yieldControl } = this.context;
    const recordType = this.getRecordType(kind);
    this.permissions.requireAccess('write', recordType);

    const { manualEntry, activelyRecorded } = RECORDING_METHOD;
    const buildRecord = (body: IsoRange, index: number): RecordInput => ({
      ...body,
      recordType,
      startZoneOffset: this.session.startZoneOffset,
      endZoneOffset: this.session.startZoneOffset,
      metadata: {
        ...this.session.metadata,
        clientRecordId: createClientRecordId(this.saveId, recordType, index),
        recordingMethod: isManual ? manualEntry : activelyRecorded,
      },
    });
    const samples = await this.getRecordSamples(series);
    const bodies = await runTask(buildRecordBodies(recordType, samples), yieldControl);
    const records = await runTask(mapInBatches(bodies, buildRecord), yieldControl);

    const batchSize = isSeriesKind(kind) ? SERIES_RECORDS_PER_CALL : INTERVAL_RECORDS_PER_CALL;
    for (let index = 0; index < records.length; index += batchSize) {
      await client.insertRecords(records.slice(index, index + batchSize));
    }
  }

  /** A route is a field of its session, so this replaces the session with a higher version. */
  async writeRoute(route: readonly RoutePoint[]): Promise<string> {
    const { client, yieldControl } = this.context;
    this.permissions.requireAccess('write', 'ExerciseRoute');
    const { metadata } = this.session;
    const session: SessionInput = {
      ...this.session,
      exerciseRoute: { route: await runTask(buildLocationInputs(route), yieldControl) },
      metadata: { ...metadata, clientRecordVersion: metadata.clientRecordVersion + 1 },
    };
    try {
      const [id] = await client.insertRecords([session]);
      return id;
    } catch (cause) {
      if (!isSizeLimitError(cause)) throw cause;
      throw new HealthStoreError('routeTooLarge', `route has ${route.length} points`, { cause });
    }
  }

  /**
   * Without the history permission, a session older than 30 days can be written and not read. It
   * could be neither verified nor rolled back later, so it is deleted while its id is known.
   */
  private async requireReadableSession(id: string): Promise<void> {
    const { client } = this.context;
    try {
      if (await client.findSession(id)) return;
      throw new HealthStoreError('accessDenied', `Session ${id} is before the readable history`);
    } catch (error) {
      await client.deleteRecords('ExerciseSession', [id]);
      throw error;
    }
  }

  /** Active energy must be written before resting energy, whose records hold the sum of both. */
  private async getRecordSamples(series: MetricSeries): Promise<readonly MetricSample[]> {
    if (series.kind === 'energy') this.activeEnergy = series;
    if (series.kind !== 'restingEnergy') return series.samples;
    if (!this.activeEnergy) {
      throw new HealthStoreError(
        'failed',
        `Workout ${this.saveId} has restingEnergy and no energy`,
      );
    }
    return runTask(addActiveEnergy(series, this.activeEnergy), this.context.yieldControl);
  }

  private getRecordType(kind: SampledMetricKind): SampleRecordType {
    if (kind === 'energy' && this.passthrough.isTotalEnergy) return 'TotalCaloriesBurned';
    const recordType = getRecordTypes(kind, this.activityType).at(0);
    if (recordType) return recordType;
    throw new HealthStoreError('failed', `${this.activityType} has no ${kind} record type`);
  }
}
