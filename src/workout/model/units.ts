import type { UnitSystem } from '@/types/settings';
import { ACTIVITY_DEFINITIONS } from './activities';
import type { ActivityType } from './activity';
import type { MetricKind } from './metric';

export const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
export const METERS_PER_YARD = 0.9144;

export interface DisplayUnit {
  label: string;
  /** The size of this unit in the metric's stored unit. */
  factor: number;
  fractionDigits: number;
}

export interface PaceUnit {
  label: string;
  distanceM: number;
}

type UnitPair = Record<UnitSystem, DisplayUnit>;

function createUnit(label: string, factor = 1, fractionDigits = 0): DisplayUnit {
  return { label, factor, fractionDigits };
}

function createUnitPair(metric: DisplayUnit, imperial: DisplayUnit = metric): UnitPair {
  return { metric, imperial };
}

export const LONG_DISTANCE_UNITS = createUnitPair(
  createUnit('km', 1000, 2),
  createUnit('mi', METERS_PER_MILE, 2),
);
export const SHORT_DISTANCE_UNITS = createUnitPair(
  createUnit('m'),
  createUnit('ft', METERS_PER_FOOT),
);
const SWIM_DISTANCE_UNITS = createUnitPair(createUnit('m'), createUnit('yd', METERS_PER_YARD));
const REVOLUTION_UNIT = createUnit('rpm');
const SPEED_UNITS = createUnitPair(
  createUnit('km/h', 1 / 3.6, 1),
  createUnit('mph', METERS_PER_MILE / 3600, 1),
);
const COUNT_UNITS = createUnitPair(createUnit(''));

const UNITS_BY_KIND: Record<MetricKind, UnitPair> = {
  heartRate: createUnitPair(createUnit('bpm')),
  cadence: createUnitPair(createUnit('spm')),
  power: createUnitPair(createUnit('W')),
  speed: SPEED_UNITS,
  strideLength: createUnitPair(createUnit('m', 1, 2), createUnit('ft', METERS_PER_FOOT, 2)),
  verticalOscillation: createUnitPair(createUnit('cm', 0.01, 1), createUnit('in', 0.0254, 1)),
  groundContactTime: createUnitPair(createUnit('ms', 0.001)),
  distance: LONG_DISTANCE_UNITS,
  energy: createUnitPair(createUnit('kcal')),
  elevation: SHORT_DISTANCE_UNITS,
  steps: COUNT_UNITS,
  flightsClimbed: COUNT_UNITS,
  swimStrokes: COUNT_UNITS,
  wheelchairPushes: COUNT_UNITS,
  restingEnergy: createUnitPair(createUnit('kcal')),
  descent: SHORT_DISTANCE_UNITS,
  waterTemperature: createUnitPair(createUnit('°C')),
  underwaterDepth: SHORT_DISTANCE_UNITS,
  footDistance: LONG_DISTANCE_UNITS,
  rideDistance: LONG_DISTANCE_UNITS,
  swimDistance: SWIM_DISTANCE_UNITS,
  runSpeed: SPEED_UNITS,
  rideSpeed: SPEED_UNITS,
  runPower: createUnitPair(createUnit('W')),
  ridePower: createUnitPair(createUnit('W')),
  rideCadence: createUnitPair(REVOLUTION_UNIT),
  effortScore: COUNT_UNITS,
};

export function getDisplayUnit(
  kind: MetricKind,
  activityType: ActivityType,
  units: UnitSystem,
): DisplayUnit {
  const { paceStyle, cadenceBasis } = ACTIVITY_DEFINITIONS[activityType];
  if (kind === 'distance' && paceStyle === 'per100') return SWIM_DISTANCE_UNITS[units];
  if (kind === 'cadence' && cadenceBasis === 'revolutions') return REVOLUTION_UNIT;
  return UNITS_BY_KIND[kind][units];
}

/** Returns null for an activity that shows speed, or neither pace nor speed. */
export function getPaceUnit(activityType: ActivityType, units: UnitSystem): PaceUnit | null {
  const { label, factor } = getDisplayUnit('distance', activityType, units);
  switch (ACTIVITY_DEFINITIONS[activityType].paceStyle) {
    case 'perDistance':
      return { label: `/${label}`, distanceM: factor };
    case 'per100':
      return { label: `/100 ${label}`, distanceM: 100 * factor };
    case 'per500':
      return { label: '/500 m', distanceM: 500 };
    default:
      return null;
  }
}
