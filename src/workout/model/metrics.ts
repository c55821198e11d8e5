import { millisecondsInHour } from 'date-fns/constants';
import type {
  MetricKind,
  PrimarySeriesKind,
  SampledMetricKind,
  SeriesMetricKind,
  TotalMetricKind,
} from './metric';

interface MetricDefinition {
  /** The unit of stored values, `min` and `max`. */
  unit: string;
  min: number;
  max: number;
  /** True for a metric that edits and copies keep, and that no screen shows. */
  isCarried?: boolean;
}

export const MAX_DURATION_MS = 48 * millisecondsInHour;

/** The maximum of a total is far above any 48-hour effort, so it rejects only typing errors. */
export const METRIC_DEFINITIONS: Record<MetricKind, MetricDefinition> = {
  heartRate: { unit: '1/min', min: 25, max: 250 },
  cadence: { unit: '1/min', min: 0, max: 250 },
  power: { unit: 'W', min: 0, max: 2500 },
  speed: { unit: 'm/s', min: 0, max: 120 / 3.6 },
  strideLength: { unit: 'm', min: 0.2, max: 3 },
  verticalOscillation: { unit: 'm', min: 0.02, max: 0.2 },
  groundContactTime: { unit: 's', min: 0.1, max: 0.5 },
  distance: { unit: 'm', min: 0, max: 6_000_000 },
  energy: { unit: 'kcal', min: 0, max: 100_000 },
  elevation: { unit: 'm', min: 0, max: 100_000 },
  steps: { unit: 'count', min: 0, max: 1_000_000 },
  flightsClimbed: { unit: 'count', min: 0, max: 30_000 },
  swimStrokes: { unit: 'count', min: 0, max: 1_000_000 },
  restingEnergy: { unit: 'kcal', min: 0, max: 100_000, isCarried: true },
  wheelchairPushes: { unit: 'count', min: 0, max: 1_000_000, isCarried: true },
  descent: { unit: 'm', min: 0, max: 100_000, isCarried: true },
  waterTemperature: { unit: '°C', min: -5, max: 60, isCarried: true },
  underwaterDepth: { unit: 'm', min: 0, max: 500, isCarried: true },
  // The next eight belong to one sport within another activity, such as a leg of a triathlon.
  footDistance: { unit: 'm', min: 0, max: 6_000_000, isCarried: true },
  rideDistance: { unit: 'm', min: 0, max: 6_000_000, isCarried: true },
  swimDistance: { unit: 'm', min: 0, max: 6_000_000, isCarried: true },
  runSpeed: { unit: 'm/s', min: 0, max: 120 / 3.6, isCarried: true },
  rideSpeed: { unit: 'm/s', min: 0, max: 120 / 3.6, isCarried: true },
  runPower: { unit: 'W', min: 0, max: 2500, isCarried: true },
  ridePower: { unit: 'W', min: 0, max: 2500, isCarried: true },
  rideCadence: { unit: '1/min', min: 0, max: 250, isCarried: true },
  effortScore: { unit: 'score', min: 1, max: 10 },
};

export const PRIMARY_SERIES_KINDS: readonly PrimarySeriesKind[] = [
  'heartRate',
  'cadence',
  'power',
  'speed',
  'strideLength',
  'verticalOscillation',
  'groundContactTime',
];

export const SERIES_METRIC_KINDS: readonly SeriesMetricKind[] = [
  ...PRIMARY_SERIES_KINDS,
  'waterTemperature',
  'underwaterDepth',
  'runSpeed',
  'rideSpeed',
  'runPower',
  'ridePower',
  'rideCadence',
];

export const TOTAL_METRIC_KINDS: readonly TotalMetricKind[] = [
  'distance',
  'energy',
  'elevation',
  'steps',
  'flightsClimbed',
  'swimStrokes',
  'restingEnergy',
  'wheelchairPushes',
  'descent',
  'footDistance',
  'rideDistance',
  'swimDistance',
];

export const SAMPLED_METRIC_KINDS: readonly SampledMetricKind[] = [
  ...SERIES_METRIC_KINDS,
  ...TOTAL_METRIC_KINDS,
];

export const METRIC_KINDS: readonly MetricKind[] = [...SAMPLED_METRIC_KINDS, 'effortScore'];
