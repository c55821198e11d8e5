import type { TimeRange } from '@/types/time';
import type { PassthroughFields } from './passthrough';

/** A series that screens show and track files hold. */
export type PrimarySeriesKind =
  | 'heartRate'
  | 'cadence'
  | 'power'
  | 'speed'
  | 'strideLength'
  | 'verticalOscillation'
  | 'groundContactTime';

/** A rate measured over time, summarized by an average and a maximum. */
export type SeriesMetricKind =
  | PrimarySeriesKind
  | 'waterTemperature'
  | 'underwaterDepth'
  | 'runSpeed'
  | 'rideSpeed'
  | 'runPower'
  | 'ridePower'
  | 'rideCadence';

/** An amount that accumulates over time, summarized by a total. */
export type TotalMetricKind =
  | 'distance'
  | 'energy'
  | 'elevation'
  | 'steps'
  | 'flightsClimbed'
  | 'swimStrokes'
  | 'restingEnergy'
  | 'wheelchairPushes'
  | 'descent'
  | 'footDistance'
  | 'rideDistance'
  | 'swimDistance';

export type SampledMetricKind = SeriesMetricKind | TotalMetricKind;

export type MetricKind = SampledMetricKind | 'effortScore';

/**
 * For a `TotalMetricKind`, `value` is the amount gained in the range. For a `SeriesMetricKind` it
 * is the rate, usually at one instant (`startMs === endMs`). `METRIC_DEFINITIONS` gives the unit.
 */
export interface MetricSample extends TimeRange {
  value: number;
}

/** Where a sample came from. */
export interface SampleOrigin {
  /** The store's flag for entered values. It is carried, and does not prove that they were typed. */
  isManual: boolean;
  /** The store's other fields, such as the device. */
  passthrough?: PassthroughFields;
}

/** The most frequent origin in a series, and any others. `isManual` is true only if all are. */
export interface SeriesOrigins extends SampleOrigin {
  /** Each applies to the samples inside its sorted `ranges`, so it outlasts cutting and merging. */
  otherOrigins?: readonly (SampleOrigin & { ranges: readonly TimeRange[] })[];
}

export interface MetricSeries extends SeriesOrigins {
  kind: SampledMetricKind;
  /** Sorted by `startMs` and never empty. */
  samples: readonly MetricSample[];
}

export type SeriesByKind = Partial<Record<SampledMetricKind, MetricSeries>>;

export type TotalsByKind = Partial<Record<TotalMetricKind, number>>;

export interface SeriesStats {
  avg: number;
  max: number;
}

/** A maximum is null where only an average was given. */
export type StatsByKind = Partial<Record<SeriesMetricKind, { avg: number; max: number | null }>>;

/** An average and a maximum without samples: typed, or from a file's summary. Not both are null. */
export interface SummaryStats {
  avg: number | null;
  max: number | null;
}

export type SummaryStatsByKind = Partial<Record<SeriesMetricKind, SummaryStats>>;
