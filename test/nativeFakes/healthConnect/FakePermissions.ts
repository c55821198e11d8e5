import type { Permission } from '@/healthStore/healthConnect/library';
import { createNativeError } from './bridge';
import { RECORD_TYPE_NAMES } from './parseRecord';

type AccessType = Permission['accessType'];

/** Record types that have no Android permission of their own, with the type whose they use. */
const SHARED_PERMISSION_TYPES: Record<string, string> = {
  CyclingPedalingCadence: 'ExerciseSession',
  StepsCadence: 'Steps',
};

const KNOWN_PERMISSIONS = [
  ...[...RECORD_TYPE_NAMES, 'ReadHealthDataHistory'].map((recordType) => ({
    accessType: 'read',
    recordType,
  })),
  ...[...RECORD_TYPE_NAMES, 'ExerciseRoute'].map((recordType) => ({
    accessType: 'write',
    recordType,
  })),
] as Permission[];

function getPermissionName(accessType: AccessType, recordType: string): string {
  return `${accessType} ${SHARED_PERMISSION_TYPES[recordType] ?? recordType}`;
}

const KNOWN_NAMES = KNOWN_PERMISSIONS.map(({ accessType, recordType }) =>
  getPermissionName(accessType, recordType),
);

/** The Android permissions of this app. All are granted at the start. */
export class FakePermissions {
  private readonly grantedNames = new Set(KNOWN_NAMES);

  isGranted(accessType: AccessType, recordType: string): boolean {
    return this.grantedNames.has(getPermissionName(accessType, recordType));
  }

  requireGrant(accessType: AccessType, recordType: string): void {
    if (this.isGranted(accessType, recordType)) return;
    const name = getPermissionName(accessType, recordType);
    throw createNativeError('PERMISSION_ERROR', `Caller doesn't have permission to ${name}`);
  }

  getGrantedPermissions(): Permission[] {
    return KNOWN_PERMISSIONS.filter(({ accessType, recordType }) =>
      this.isGranted(accessType, recordType),
    );
  }

  answerRequest(permissions: readonly Permission[], isAllowed: boolean): void {
    for (const { accessType, recordType } of permissions) {
      const name = getPermissionName(accessType, recordType);
      if (!KNOWN_NAMES.includes(name)) {
        throw createNativeError('INVALID_RECORD_TYPE', 'Record type is not valid');
      }
      if (isAllowed) this.grantedNames.add(name);
    }
  }

  revokePermission(accessType: AccessType, recordType: Permission['recordType']): void {
    this.grantedNames.delete(getPermissionName(accessType, recordType));
  }

  /** Turns both read and write access on or off. */
  setAccess(recordType: Permission['recordType'], isGranted: boolean): void {
    for (const accessType of ['read', 'write'] as const) {
      if (isGranted) this.grantedNames.add(getPermissionName(accessType, recordType));
      else this.revokePermission(accessType, recordType);
    }
  }

  revokeAllPermissions(): void {
    this.grantedNames.clear();
  }
}
