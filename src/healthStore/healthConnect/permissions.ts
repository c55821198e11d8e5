import type { ActivityType } from '@/workout/model/activity';
import type { SampledMetricKind } from '@/workout/model/metric';
import { SAMPLED_METRIC_KINDS } from '@/workout/model/metrics';
import type { AccessStatus } from '@/workout/store/healthStore';
import { HealthStoreError } from '@/workout/store/healthStoreError';
import type { Permission, RecordType } from './library';
import { getRecordTypes, SAMPLE_RECORD_TYPES } from './recordTypes';

const RECORD_TYPES: RecordType[] = ['ExerciseSession', ...SAMPLE_RECORD_TYPES];

/** Read access to routes cannot be requested; Health Connect asks for each route instead. */
export const REQUESTED_PERMISSIONS: Permission[] = [
  ...RECORD_TYPES.flatMap((recordType): Permission[] => [
    { accessType: 'read', recordType },
    { accessType: 'write', recordType },
  ]),
  { accessType: 'write', recordType: 'ExerciseRoute' },
];

export const HISTORY_PERMISSION: Permission = {
  accessType: 'read',
  recordType: 'ReadHealthDataHistory',
};

/**
 * The permissions that were granted at one instant. A read must be checked against them: with only
 * write access it succeeds, and omits the records of other apps.
 */
export class GrantedPermissions {
  constructor(private readonly permissions: readonly Permission[]) {}

  get isEmpty(): boolean {
    return this.permissions.length === 0;
  }

  get isHistoryLimited(): boolean {
    return !this.hasAccess('read', 'ReadHealthDataHistory');
  }

  hasAccess(accessType: Permission['accessType'], recordType: Permission['recordType']): boolean {
    return this.permissions.some(
      (permission) => permission.accessType === accessType && permission.recordType === recordType,
    );
  }

  requireAccess(accessType: Permission['accessType'], recordType: Permission['recordType']): void {
    if (this.hasAccess(accessType, recordType)) return;
    throw new HealthStoreError('accessDenied', `${accessType} access to ${recordType} is denied`);
  }

  getDeniedParts(activityType?: ActivityType): Pick<AccessStatus, 'deniedReads' | 'deniedWrites'> {
    const deniedWrites: AccessStatus['deniedWrites'][number][] = [];
    if (!this.hasAccess('write', 'ExerciseSession')) deniedWrites.push('workout');
    if (!this.hasAccess('write', 'ExerciseRoute')) deniedWrites.push('route');
    deniedWrites.push(...this.getDeniedKinds('write', activityType));
    return { deniedReads: this.getDeniedKinds('read', activityType), deniedWrites };
  }

  private getDeniedKinds(
    accessType: Permission['accessType'],
    activityType?: ActivityType,
  ): SampledMetricKind[] {
    return SAMPLED_METRIC_KINDS.filter((kind) =>
      getRecordTypes(kind, activityType).some((type) => !this.hasAccess(accessType, type)),
    );
  }
}
