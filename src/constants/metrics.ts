import type {
  MetricKind,
  SampledMetricKind,
  SeriesMetricKind,
  TotalMetricKind,
} from '@/types/metric';
import type { ColorToken } from './theme';

interface MetricDefinition {
  label: string;
  /** The unit of stored values, `min` and `max`. */
  unit: string;
  min: number;
  max: number;
  color: ColorToken;
}

export const MAX_DURATION_MS = 48 * 3_600_000;

/** The maximum of a total is far above any 48-hour effort, so it rejects only typing errors. */
export const METRIC_DEFINITIONS: Record<MetricKind, MetricDefinition> = {
  heartRate: { label: 'Heart rate', unit: '1/min', min: 25, max: 250, color: 'heartRate' },
  cadence: { label: 'Cadence', unit: '1/min', min: 0, max: 250, color: 'cadence' },
  power: { label: 'Power', unit: 'W', min: 0, max: 2500, color: 'power' },
  speed: { label: 'Speed', unit: 'm/s', min: 0, max: 120 / 3.6, color: 'pace' },
  strideLength: { label: 'Stride length', unit: 'm', min: 0.2, max: 3, color: 'distance' },
  verticalOscillation: {
    label: 'Vertical oscillation',
    unit: 'm',
    min: 0.02,
    max: 0.2,
    color: 'energy',
  },
  groundContactTime: { label: 'Ground contact time', unit: 's', min: 0.1, max: 0.5, color: 'time' },
  distance: { label: 'Distance', unit: 'm', min: 0, max: 6_000_000, color: 'distance' },
  energy: { label: 'Energy', unit: 'kcal', min: 0, max: 100_000, color: 'energy' },
  elevation: { label: 'Elevation gain', unit: 'm', min: 0, max: 100_000, color: 'elevation' },
  steps: { label: 'Steps', unit: 'count', min: 0, max: 1_000_000, color: 'cadence' },
  flightsClimbed: {
    label: 'Flights climbed',
    unit: 'count',
    min: 0,
    max: 30_000,
    color: 'elevation',
  },
  swimStrokes: { label: 'Strokes', unit: 'count', min: 0, max: 1_000_000, color: 'pace' },
  effortScore: { label: 'Effort', unit: 'score', min: 1, max: 10, color: 'power' },
};

/** Pace is derived from distance and active time, and is never stored. */
export const PACE_DEFINITION: MetricDefinition = {
  label: 'Pace',
  unit: 's/m',
  min: 1 / METRIC_DEFINITIONS.speed.max,
  max: Infinity,
  color: 'pace',
};

export const SERIES_METRIC_KINDS: readonly SeriesMetricKind[] = [
  'heartRate',
  'cadence',
  'power',
  'speed',
  'strideLength',
  'verticalOscillation',
  'groundContactTime',
];

export const TOTAL_METRIC_KINDS: readonly TotalMetricKind[] = [
  'distance',
  'energy',
  'elevation',
  'steps',
  'flightsClimbed',
  'swimStrokes',
];

export const SAMPLED_METRIC_KINDS: readonly SampledMetricKind[] = [
  ...SERIES_METRIC_KINDS,
  ...TOTAL_METRIC_KINDS,
];

export const METRIC_KINDS: readonly MetricKind[] = [...SAMPLED_METRIC_KINDS, 'effortScore'];
