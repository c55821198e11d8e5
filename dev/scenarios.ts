import { createHealthConnectCapabilities } from '@/healthStore/healthConnect/capabilities';
import type { AccessStatus, StoreCapabilities } from '@/types/healthStore';
import type { Settings } from '@/types/settings';
import type { StoreMethod } from './fakes/FaultInjector';

export interface Scenario {
  /** Omitted on a first launch, when nothing is stored yet. */
  settings?: Partial<Settings>;
  accessStatus?: Partial<AccessStatus>;
  capabilities?: StoreCapabilities;
  /** Replaces the sample year with this many workouts. */
  workoutCount?: number;
  /** The first call of each of these methods fails, so Retry succeeds. */
  failingMethods?: readonly StoreMethod[];
  delaysMs?: Partial<Record<StoreMethod, number>>;
  /** The time that each chunk of a sample file takes to read. */
  chunkDelayMs?: number;
  /** A sample file that arrives at launch, as through "Open with". */
  launchFileName?: string;
}

const RETURNING: Scenario = { settings: {} };
const ANDROID: Scenario = { ...RETURNING, capabilities: createHealthConnectCapabilities(34) };

export const DEFAULT_SCENARIO_NAME = 'first-launch';

/** Chosen by the `scenario` parameter of the link that opens the app. */
export const SCENARIOS: Record<string, Scenario> = {
  'first-launch': { accessStatus: { state: 'notDetermined' } },
  'sample-year': RETURNING,
  imperial: { settings: { units: 'imperial' } },
  empty: { ...RETURNING, workoutCount: 0 },
  '5000-workouts': { ...RETURNING, workoutCount: 5000 },
  denied: { ...RETURNING, accessStatus: { state: 'denied' } },
  'write-denied': { ...RETURNING, accessStatus: { deniedWrites: ['route', 'heartRate'] } },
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
  'fail-list': { ...RETURNING, failingMethods: ['listWorkouts'] },
  'fail-read-workout': { ...RETURNING, failingMethods: ['getWorkout'] },
  'fail-read-series': { ...RETURNING, failingMethods: ['getSeries'] },
  'fail-read-route': { ...RETURNING, failingMethods: ['getRoute'] },
  'fail-write-workout': { ...RETURNING, failingMethods: ['writeWorkout'] },
  'fail-write-samples': { ...RETURNING, failingMethods: ['writeSamples'] },
  'fail-write-route': { ...RETURNING, failingMethods: ['writeRoute'] },
  'fail-delete': { ...RETURNING, failingMethods: ['deleteWorkout'] },
  'fail-cleanup': { ...RETURNING, failingMethods: ['writeRoute', 'deleteWorkout'] },
  android: ANDROID,
  'android-limited': {
    ...ANDROID,
    accessStatus: { isHistoryLimited: true, deniedReads: ['heartRate'] },
  },
  'android-outdated': { ...ANDROID, accessStatus: { state: 'updateRequired' } },
  'open-with': { ...RETURNING, launchFileName: 'morning-run.gpx' },
};
