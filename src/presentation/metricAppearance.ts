import type { ColorToken } from '@/constants/theme';
import type { MetricKind } from '@/workout/model/metric';

/** Pace and time are shown like metrics, though they are derived and never stored. */
export type StatKind = MetricKind | 'pace' | 'time';

export const METRIC_APPEARANCE: Record<StatKind, { label: string; color: ColorToken }> = {
  heartRate: { label: 'Heart rate', color: 'heartRate' },
  cadence: { label: 'Cadence', color: 'cadence' },
  power: { label: 'Power', color: 'power' },
  speed: { label: 'Speed', color: 'pace' },
  strideLength: { label: 'Stride length', color: 'distance' },
  verticalOscillation: { label: 'Vertical oscillation', color: 'energy' },
  groundContactTime: { label: 'Ground contact time', color: 'time' },
  distance: { label: 'Distance', color: 'distance' },
  energy: { label: 'Energy', color: 'energy' },
  elevation: { label: 'Elevation gain', color: 'elevation' },
  steps: { label: 'Steps', color: 'cadence' },
  flightsClimbed: { label: 'Flights climbed', color: 'elevation' },
  swimStrokes: { label: 'Strokes', color: 'pace' },
  restingEnergy: { label: 'Resting energy', color: 'energy' },
  wheelchairPushes: { label: 'Wheelchair pushes', color: 'cadence' },
  descent: { label: 'Descent', color: 'elevation' },
  waterTemperature: { label: 'Water temperature', color: 'pace' },
  underwaterDepth: { label: 'Depth', color: 'elevation' },
  footDistance: { label: 'Distance on foot', color: 'distance' },
  rideDistance: { label: 'Cycling distance', color: 'distance' },
  swimDistance: { label: 'Swimming distance', color: 'distance' },
  runSpeed: { label: 'Running speed', color: 'pace' },
  rideSpeed: { label: 'Cycling speed', color: 'pace' },
  runPower: { label: 'Running power', color: 'power' },
  ridePower: { label: 'Cycling power', color: 'power' },
  rideCadence: { label: 'Cycling cadence', color: 'cadence' },
  effortScore: { label: 'Effort', color: 'power' },
  pace: { label: 'Pace', color: 'pace' },
  time: { label: 'Time', color: 'time' },
};
