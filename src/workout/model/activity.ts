import type { ACTIVITY_DEFINITIONS } from './activities';
import type { MetricKind } from './metric';

export type ActivityType = keyof typeof ACTIVITY_DEFINITIONS;

export type ActivityGroup =
  'foot' | 'wheels' | 'water' | 'snow' | 'gym' | 'studio' | 'racket' | 'team' | 'other';

/** `perDistance` is per kilometer or mile; `per100` is per 100 meters or yards. */
export type PaceStyle = 'perDistance' | 'per100' | 'per500' | 'speed' | 'none';

/** How a family of activities is measured. */
export interface ActivityProfile {
  paceStyle: PaceStyle;
  /** What one unit of cadence counts. Cadence never converts between these. */
  cadenceBasis: 'steps' | 'revolutions' | 'strokes';
  metricKinds: readonly MetricKind[];
}

/** Activities of one family are variants of one sport, such as an outdoor and a treadmill run. */
export type ActivityFamily = 'run' | 'walk' | 'hike' | 'ride' | 'swim' | 'row' | 'paddle' | 'climb';

export interface ActivityDefinition extends ActivityProfile {
  group: ActivityGroup;
  family: ActivityFamily | null;
}
