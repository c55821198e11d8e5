import type { Coordinate } from '@/types/coordinate';
import type { TimeZoneId } from '@/types/time';
import type { ActivityType } from '@/workout/model/activity';
import type { SeriesMetricKind, TotalsByKind } from '@/workout/model/metric';
import type { DeviceInfo } from '@/workout/model/workout';
import { OWN_SOURCE, type WorkoutSource } from '../fakes/InMemoryHealthStore';
import type { RouteStyle } from './routeShapes';
import type { SourceStyle } from './sourceStyles';

interface Recorder {
  source: WorkoutSource;
  device: DeviceInfo | null;
}

/** The stats from which one sample workout and its recording are generated. */
export interface WorkoutPlan {
  seed: number;
  activityType: ActivityType;
  recorder: Recorder;
  startMs: number;
  activeSec: number;
  totals: TotalsByKind;
  /** The typical value of each recorded series on level ground. */
  levels: Partial<Record<SeriesMetricKind, number>>;
  routeStyle?: RouteStyle;
  origin?: Coordinate;
  timeZone?: TimeZoneId;
  /** The length of one pause, halfway through. */
  pauseSec?: number;
  lapDistanceM?: number;
  effortScore?: number;
  sourceStyle?: SourceStyle;
}

export const HOME_COORDINATE: Coordinate = { lat: 47.3769, lon: 8.5417 };

export const RECORDERS = {
  appleWatch: {
    source: { sourceName: 'Apple Watch', sourceBundleId: 'com.apple.health.watch' },
    device: { name: 'Anna’s Apple Watch', model: 'Watch', manufacturer: 'Apple Inc.' },
  },
  galaxyWatch: {
    source: { sourceName: 'Samsung Health', sourceBundleId: 'com.sec.android.app.shealth' },
    device: { name: null, model: 'Galaxy Watch7', manufacturer: 'Samsung' },
  },
  garminWatch: {
    source: { sourceName: 'Garmin Connect', sourceBundleId: 'com.garmin.connect.mobile' },
    device: { name: null, model: 'Forerunner 965', manufacturer: 'Garmin' },
  },
  garminComputer: {
    source: { sourceName: 'Garmin Connect', sourceBundleId: 'com.garmin.connect.mobile' },
    device: { name: null, model: 'Edge 840', manufacturer: 'Garmin' },
  },
  strava: {
    source: { sourceName: 'Strava', sourceBundleId: 'com.strava.stravaride' },
    device: null,
  },
  zwift: { source: { sourceName: 'Zwift', sourceBundleId: 'com.zwift.ZwiftGame' }, device: null },
  lapwright: { source: OWN_SOURCE, device: null },
} satisfies Record<string, Recorder>;
