/**
 * The part of react-native-health-connect that the adapter calls, typed from the patched Kotlin.
 * The package's own declarations differ from what the Kotlin parses and returns.
 */

export type SampleRecordType =
  | 'HeartRate'
  | 'StepsCadence'
  | 'CyclingPedalingCadence'
  | 'Power'
  | 'Speed'
  | 'Distance'
  | 'ActiveCaloriesBurned'
  | 'TotalCaloriesBurned'
  | 'ElevationGained'
  | 'Steps'
  | 'WheelchairPushes'
  | 'FloorsClimbed';

export type RecordType = SampleRecordType | 'ExerciseSession';

export interface Permission {
  accessType: 'read' | 'write';
  recordType: RecordType | 'ExerciseRoute' | 'ReadHealthDataHistory';
}

export const SDK_STATUS = { unavailable: 1, updateRequired: 2, available: 3 };
export const RECORDING_METHOD = { unknown: 0, activelyRecorded: 1, manualEntry: 3 };
export const DEVICE_TYPE = { unknown: 0, watch: 1, phone: 2 };

export interface IsoRange {
  startTime: string;
  endTime: string;
}

export interface LengthInput {
  value: number;
  unit: 'meters';
}

export interface LocationInput {
  time: string;
  latitude: number;
  longitude: number;
  altitude?: LengthInput;
  horizontalAccuracy?: LengthInput;
  verticalAccuracy?: LengthInput;
}

export interface DeviceInput {
  type: number;
  manufacturer?: string;
  model?: string;
}

interface MetadataInput {
  clientRecordId: string;
  clientRecordVersion: number;
  recordingMethod: number;
  device: DeviceInput;
}

/** An optional field must be omitted: the Kotlin throws for a null number. */
export interface RecordInput extends IsoRange {
  recordType: RecordType;
  startZoneOffset: { totalSeconds: number };
  endZoneOffset: { totalSeconds: number };
  metadata: MetadataInput;
}

export interface SessionInput extends RecordInput {
  exerciseType: number;
  title?: string;
  notes?: string;
  laps: (IsoRange & { length?: LengthInput })[];
  segments: (IsoRange & { segmentType: number; repetitions: number })[];
  exerciseRoute?: { route: LocationInput[] };
}

interface LengthResult {
  inMeters: number;
}

export interface LocationResult {
  time: string;
  latitude: number;
  longitude: number;
  altitude: LengthResult | null;
  horizontalAccuracy: LengthResult | null;
  verticalAccuracy: LengthResult | null;
}

export interface DeviceResult {
  type: number;
  manufacturer: string | null;
  model: string | null;
}

interface RecordResult extends IsoRange {
  metadata: {
    id: string;
    clientRecordId: string | null;
    clientRecordVersion: number;
    dataOrigin: string;
    lastModifiedTime: string;
    recordingMethod: number;
    device: DeviceResult | null;
  };
}

export interface SessionResult extends RecordResult {
  exerciseType: number;
  startZoneOffset: { totalSeconds: number } | null;
  title: string | null;
  notes: string | null;
  laps: (IsoRange & { length: LengthResult | null })[];
  segments: (IsoRange & { segmentType: number; repetitions: number })[];
  exerciseRoute: { type: 'DATA' | 'NO_DATA' | 'CONSENT_REQUIRED'; route: LocationResult[] };
}

/** A result has only the field of its record type. */
export interface ValueFields {
  beatsPerMinute: number;
  rate: number;
  revolutionsPerMinute: number;
  power: { inWatts: number };
  speed: { inMetersPerSecond: number };
  distance: LengthResult;
  energy: { inKilocalories: number };
  elevation: LengthResult;
  count: number;
  floors: number;
}

/** A series record holds its values in `samples`, and an interval record holds one itself. */
export type SampleRecordResult = RecordResult &
  (ValueFields | { samples: (ValueFields & { time: string })[] });

export type ResultOf<Type extends RecordType> = Type extends 'ExerciseSession'
  ? SessionResult
  : SampleRecordResult;

export interface ReadOptions {
  /** Tests a record's start time. `endTime` is exclusive. */
  timeRangeFilter: IsoRange & { operator: 'between' };
  dataOriginFilter?: string[];
  ascendingOrder?: boolean;
  pageSize?: number;
  pageToken?: string;
  includeRoutePoints?: boolean;
}

export interface HealthConnectLibrary {
  getSdkStatus(): Promise<number>;
  initialize(): Promise<boolean>;
  /** From modules/android-extras. */
  hasHistoryFeature(): Promise<boolean>;
  getGrantedPermissions(): Promise<Permission[]>;
  requestPermission(permissions: Permission[]): Promise<Permission[]>;
  requestExerciseRoute(recordId: string): Promise<LocationResult[]>;
  readRecord(recordType: 'ExerciseSession', recordId: string): Promise<SessionResult>;
  readRecords<Type extends RecordType>(
    recordType: Type,
    options: ReadOptions,
  ): Promise<{ records: ResultOf<Type>[]; pageToken: string | null }>;
  insertRecords(records: RecordInput[]): Promise<string[]>;
  deleteRecordsByUuids(
    recordType: RecordType,
    recordIds: string[],
    clientRecordIds: string[],
  ): Promise<unknown>;
  openHealthConnectSettings(): void;
  openHealthConnectDataManagement(): void;
}
