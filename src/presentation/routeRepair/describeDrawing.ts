import type { Drawing } from '@/editor/routeRepair/drawing';
import type { Coordinate } from '@/types/coordinate';
import type { DisplayFormat } from '@/types/settings';
import { createPlaneProjector } from '@/utils/mapProjection';
import { getRoundStep } from '@/utils/math';
import { formatDecimal } from '@/utils/numberFormat';
import { SHORT_DISTANCE_UNITS } from '@/workout/model/units';
import type { SectionAnchors } from '@/workout/route/sectionAnchors';

/** Clockwise from north. */
const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];
/** One move is about this fraction of the line's length. */
const STEP_FRACTION = 1 / 40;
const MIN_STEP_M = 5;

export function formatShortDistance(distanceM: number, format: DisplayFormat): string {
  const { factor, label } = SHORT_DISTANCE_UNITS[format.units];
  return `${formatDecimal(distanceM / factor, 0, format)} ${label}`;
}

/** Returns the round distance by which a button moves a waypoint of a line of about `expectedM`. */
export function getWaypointStepM(expectedM: number, format: DisplayFormat): number {
  const { factor } = SHORT_DISTANCE_UNITS[format.units];
  return getRoundStep(Math.max(expectedM * STEP_FRACTION, MIN_STEP_M) / factor) * factor;
}

/** "120 m northeast". */
function describeOffset(from: Coordinate, to: Coordinate, format: DisplayFormat): string {
  const { x, y } = createPlaneProjector(from)(to);
  const index = Math.round((Math.atan2(x, -y) / (2 * Math.PI)) * COMPASS_POINTS.length);
  return `${formatShortDistance(Math.hypot(x, y), format)} ${COMPASS_POINTS.at(index)}`;
}

/** Says where the selected waypoint is, for an athlete who does not see the map. */
export function describeSelectedWaypoint(
  { waypoints, selectedIndex }: Drawing,
  origin: Coordinate,
  format: DisplayFormat,
): { label: string; description: string } {
  if (waypoints.length === 0)
    return { label: 'No points yet', description: 'Add them in the order you passed them' };
  const offsetText = describeOffset(
    waypoints[selectedIndex - 1] ?? origin,
    waypoints[selectedIndex],
    format,
  );
  return {
    label: `Point ${selectedIndex + 1} of ${waypoints.length}`,
    description: `${offsetText} of ${selectedIndex > 0 ? `point ${selectedIndex}` : 'the recorded route'}`,
  };
}

export function describeDrawingStep({ waypoints }: Drawing, { start }: SectionAnchors): string {
  if (waypoints.length > 0) return 'Hold a point to drag it';
  return start ? 'Tap to add a point' : 'Tap where you started';
}
