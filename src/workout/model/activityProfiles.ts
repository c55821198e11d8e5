import type { ActivityProfile, PaceStyle } from './activity';
import type { MetricKind } from './metric';

const COMMON_KINDS: MetricKind[] = ['heartRate', 'energy', 'effortScore'];
const TRAVEL_KINDS: MetricKind[] = ['distance', 'speed', 'elevation'];
const WALKING_KINDS: MetricKind[] = [...TRAVEL_KINDS, 'cadence', 'steps', 'flightsClimbed'];
const RUNNING_FORM_KINDS: MetricKind[] = [
  'strideLength',
  'verticalOscillation',
  'groundContactTime',
];

function createProfile(
  paceStyle: PaceStyle,
  metricKinds: MetricKind[],
  cadenceBasis: ActivityProfile['cadenceBasis'] = 'steps',
): ActivityProfile {
  return { paceStyle, cadenceBasis, metricKinds: [...COMMON_KINDS, ...metricKinds] };
}

/** The activity-to-metric map: each activity in `ACTIVITY_DEFINITIONS` names one of these. */
export const ACTIVITY_PROFILES = {
  run: createProfile('perDistance', [...WALKING_KINDS, 'power', ...RUNNING_FORM_KINDS]),
  walk: createProfile('perDistance', WALKING_KINDS),
  ride: createProfile('speed', [...TRAVEL_KINDS, 'cadence', 'power'], 'revolutions'),
  swim: createProfile('per100', ['distance', 'speed', 'swimStrokes'], 'strokes'),
  row: createProfile('per500', ['distance', 'speed', 'power'], 'strokes'),
  travel: createProfile('speed', TRAVEL_KINDS),
  boat: createProfile('speed', ['distance', 'speed'], 'strokes'),
  climb: createProfile('none', ['elevation', 'steps', 'flightsClimbed']),
  field: createProfile('none', ['distance', 'steps']),
  stationary: createProfile('none', []),
} satisfies Record<string, ActivityProfile>;
