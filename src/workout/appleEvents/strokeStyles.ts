import type { SwimStroke } from '../model/laps';

/** Indexed by raw `HKSwimmingStrokeStyle`. A kickboard is the only drill that HealthKit has. */
const STROKES_BY_STYLE: readonly (SwimStroke | null)[] = [
  null,
  'mixed',
  'freestyle',
  'backstroke',
  'breaststroke',
  'butterfly',
  'drill',
];

export function parseStrokeStyle(style: number): SwimStroke | null {
  return STROKES_BY_STYLE[style] ?? null;
}

export function getStrokeStyle(stroke: SwimStroke | null): number {
  return STROKES_BY_STYLE.indexOf(stroke);
}
