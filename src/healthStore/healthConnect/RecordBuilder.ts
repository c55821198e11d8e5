import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { ActivityType } from '@/workout/model/activity';
import type { MetricSample, MetricSeries, SampledMetricKind } from '@/workout/model/metric';
import type { RoutePoint } from '@/workout/model/route';
import type { WorkoutAttributes } from '@/workout/model/workout';
import { groupByOrigin } from '@/workout/series/sampleOrigins';
import { HealthStoreError } from '@/workout/store/healthStoreError';
import { createClientRecordId } from './clientRecordIds';
import {
  RECORDING_METHOD,
  type RecordInput,
  type SampleRecordType,
  type SessionInput,
} from './library';
import type { GrantedPermissions } from './permissions';
import { getRecordTypes } from './recordTypes';
import { addActiveEnergy } from './restingEnergy';
import { buildLocationInputs } from './routeMapping';
import { buildSampleDevice } from './sampleDevices';
import { buildRecordBodies } from './sampleMapping';
import { buildSessionInput, type SessionPassthrough } from './sessionMapping';

/** Builds the records of one new workout, and throws for one that may not be written. */
export class RecordBuilder {
  readonly session: SessionInput;
  private readonly activityType: ActivityType;
  private readonly passthrough: SessionPassthrough;
  private activeEnergy: MetricSeries | null = null;

  constructor(
    private readonly permissions: GrantedPermissions,
    private readonly saveId: string,
    attributes: WorkoutAttributes,
  ) {
    permissions.requireAccess('write', 'ExerciseSession');
    permissions.requireAccess('read', 'ExerciseSession');
    this.activityType = attributes.activityType;
    this.passthrough = attributes.passthrough;
    this.session = buildSessionInput(saveId, attributes);
  }

  *buildSampleRecords(series: MetricSeries): Task<RecordInput[]> {
    const recordType = this.getRecordType(series.kind);
    this.permissions.requireAccess('write', recordType);

    const { manualEntry, activelyRecorded } = RECORDING_METHOD;
    const { metadata, startZoneOffset } = this.session;
    const samples = yield* this.getRecordSamples(series);
    const records: RecordInput[] = [];
    for (const group of yield* groupByOrigin({ ...series, samples })) {
      const device = buildSampleDevice(group) ?? metadata.device;
      yield* forEachInBatches(yield* buildRecordBodies(recordType, group.samples), (body) =>
        records.push({
          ...body,
          recordType,
          startZoneOffset,
          endZoneOffset: startZoneOffset,
          metadata: {
            ...metadata,
            clientRecordId: createClientRecordId(this.saveId, recordType, records.length),
            recordingMethod: group.isManual ? manualEntry : activelyRecorded,
            device,
          },
        }),
      );
    }
    return records;
  }

  /** A route is a field of its session, so this record replaces the session with a higher version. */
  *buildRouteRecord(route: readonly RoutePoint[]): Task<SessionInput> {
    this.permissions.requireAccess('write', 'ExerciseRoute');
    const { metadata } = this.session;
    return {
      ...this.session,
      exerciseRoute: { route: yield* buildLocationInputs(route) },
      metadata: { ...metadata, clientRecordVersion: metadata.clientRecordVersion + 1 },
    };
  }

  /** Active energy must be written before resting energy, whose records hold the sum of both. */
  private *getRecordSamples(series: MetricSeries): Task<readonly MetricSample[]> {
    if (series.kind === 'energy') this.activeEnergy = series;
    if (series.kind !== 'restingEnergy') return series.samples;
    if (!this.activeEnergy) {
      throw new HealthStoreError(
        'failed',
        `Workout ${this.saveId} has restingEnergy and no energy`,
      );
    }
    return yield* addActiveEnergy(series, this.activeEnergy);
  }

  private getRecordType(kind: SampledMetricKind): SampleRecordType {
    if (kind === 'energy' && this.passthrough.isTotalEnergy) return 'TotalCaloriesBurned';
    const recordType = getRecordTypes(kind, this.activityType).at(0);
    if (recordType) return recordType;
    throw new HealthStoreError('failed', `${this.activityType} has no ${kind} record type`);
  }
}
