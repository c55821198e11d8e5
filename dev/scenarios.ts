import type { AppServices, DeviceServices } from '@/context/appServices';
import { createHealthConnectCapabilities } from '@/healthStore/healthConnect/capabilities';
import type { Settings } from '@/types/settings';
import type { AccessStatus, StoreCapabilities } from '@/workout/store/healthStore';
import type { HealthStoreErrorCode } from '@/workout/store/healthStoreError';
import { failSevenImports, interruptImport, runImport, spendQuota } from './batchSetups';
import type { StoreMethod } from './fakes/FaultInjector';
import type { InMemoryHealthStore, WorkoutSeed } from './fakes/InMemoryHealthStore';
import ThrowingRouteMap from './fakes/ThrowingRouteMap';
import { addLongNames } from './sampleData/sampleHistory';
import {
  addTriathlon,
  fixRecentRuns,
  generateArchivedRecordings,
  hideFixedOriginals,
  interruptReplacement,
  refuseFirstReadBack,
} from './scenarioSetups';

export interface Scenario {
  /** Omitted on a first launch, when nothing is stored yet. */
  settings?: Partial<Settings>;
  accessStatus?: Partial<AccessStatus>;
  capabilities?: StoreCapabilities;
  /** Replaces the sample year with this many workouts. */
  workoutCount?: number;
  mapSeed?: (seed: WorkoutSeed) => WorkoutSeed;
  /** The first call of each of these methods fails, so Retry succeeds. */
  failures?: Partial<Record<StoreMethod, HealthStoreErrorCode>>;
  RouteMap?: AppServices['RouteMap'];
  delaysMs?: Partial<Record<StoreMethod, number>>;
  /** The time that each chunk of a sample file takes to read. */
  chunkDelayMs?: number;
  /** A sample file that arrives at launch, as through "Open with". */
  launchFileName?: string;
  /** Every write fails after this many bytes, until the app returns to the foreground. */
  freeDiskBytes?: number;
  /** Runs before the first launch. */
  setUpPhone?: (store: InMemoryHealthStore, services: DeviceServices) => Promise<void>;
}

const RETURNING: Scenario = { settings: {} };
const ANDROID: Scenario = { ...RETURNING, capabilities: createHealthConnectCapabilities(34) };
const LARGE_HISTORY: Scenario = {
  ...RETURNING,
  workoutCount: 5000,
  // Like a native call, each write ends the JavaScript task that `bench/rendering` times.
  delaysMs: { writeWorkout: 1, writeSamples: 1, writeRoute: 1, deleteWorkout: 1 },
};

export const DEFAULT_SCENARIO_NAME = 'first-launch';

/** Chosen by the `scenario` parameter of the link that opens the app. */
export const SCENARIOS: Record<string, Scenario> = {
  'first-launch': { accessStatus: { state: 'notDetermined' } },
  'sample-year': RETURNING,
  triathlon: { ...RETURNING, setUpPhone: addTriathlon },
  imperial: { settings: { units: 'imperial' } },
  originals: { ...RETURNING, setUpPhone: fixRecentRuns },
  'originals-hidden': { ...RETURNING, setUpPhone: hideFixedOriginals },
  'interrupted-save': { ...RETURNING, setUpPhone: interruptReplacement },
  'interrupted-batch': { ...RETURNING, setUpPhone: interruptImport },
  'failed-batch': { ...RETURNING, setUpPhone: failSevenImports },
  'full-disk': { ...RETURNING, freeDiskBytes: 0 },
  'nearly-full-disk': { ...RETURNING, workoutCount: 30, freeDiskBytes: 500_000 },
  'full-disk-zip': { ...RETURNING, workoutCount: 30, freeDiskBytes: 2_600_000 },
  empty: { ...RETURNING, workoutCount: 0 },
  '5000-workouts': LARGE_HISTORY,
  '5000-workouts-archived': { ...LARGE_HISTORY, setUpPhone: generateArchivedRecordings },
  'long-names': { ...RETURNING, mapSeed: addLongNames, setUpPhone: fixRecentRuns },
  denied: { ...RETURNING, accessStatus: { state: 'denied' } },
  'write-denied': { ...RETURNING, accessStatus: { deniedWrites: ['route', 'heartRate'] } },
  revoked: { ...RETURNING, failures: { getWorkout: 'accessDenied' } },
  slow: {
    ...RETURNING,
    chunkDelayMs: 40,
    delaysMs: {
      listWorkouts: 2500,
      getWorkout: 2500,
      writeWorkout: 1500,
      writeSamples: 400,
      writeRoute: 1500,
      deleteWorkout: 1500,
    },
  },
  'fail-list': { ...RETURNING, failures: { listWorkouts: 'failed' } },
  'fail-read-workout': { ...RETURNING, failures: { getWorkout: 'failed' } },
  'fail-read-series': { ...RETURNING, failures: { getSeries: 'failed' } },
  'fail-read-route': { ...RETURNING, failures: { getRoute: 'failed' } },
  'fail-write-workout': { ...RETURNING, failures: { writeWorkout: 'failed' } },
  'fail-write-samples': { ...RETURNING, failures: { writeSamples: 'failed' } },
  'fail-write-route': { ...RETURNING, failures: { writeRoute: 'failed' } },
  'fail-read-back': { ...RETURNING, setUpPhone: refuseFirstReadBack },
  'fail-delete': { ...RETURNING, failures: { deleteWorkout: 'failed' } },
  'fail-cleanup': { ...RETURNING, failures: { writeRoute: 'failed', deleteWorkout: 'failed' } },
  'missing-workout': { ...RETURNING, failures: { getWorkout: 'notFound' } },
  crash: { ...RETURNING, RouteMap: ThrowingRouteMap },
  android: ANDROID,
  'android-originals': { ...ANDROID, setUpPhone: fixRecentRuns },
  'android-limited': {
    ...ANDROID,
    accessStatus: { isHistoryLimited: true, deniedReads: ['heartRate'] },
  },
  'android-no-history': {
    ...ANDROID,
    accessStatus: { isHistoryLimited: true, isHistoryLimitFixed: true },
  },
  'android-spent-quota': { ...ANDROID, setUpPhone: spendQuota },
  'android-spent-reads': { ...ANDROID, failures: { getSeries: 'quotaExceeded' } },
  'android-13-import': {
    ...RETURNING,
    capabilities: createHealthConnectCapabilities(33),
    accessStatus: { isHistoryLimited: true },
    setUpPhone: runImport,
  },
  'android-outdated': { ...ANDROID, accessStatus: { state: 'updateRequired' } },
  'open-archive': { ...RETURNING, launchFileName: 'strava-export.zip' },
  'open-with': { ...RETURNING, launchFileName: 'morning-run.gpx' },
};
