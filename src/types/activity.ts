import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import type { ACTIVITY_DEFINITIONS } from '@/constants/activities';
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

export interface ActivityDefinition extends ActivityProfile {
  label: string;
  /** Names one workout in a sentence: "Your run is saved". */
  noun: string;
  icon: MaterialDesignIconsIconName;
  group: ActivityGroup;
}
