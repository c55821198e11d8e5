import type { Coordinate } from '@/types/coordinate';
import { offsetCoordinate } from '@/utils/geo';
import { interpolateCoordinate } from '@/workout/route/routePosition';
import type { SectionAnchors } from '@/workout/route/sectionAnchors';

/** The points of a line that is being drawn. Immutable: each change returns a new object. */
export interface Drawing {
  waypoints: readonly Coordinate[];
  /** -1 without waypoints. */
  selectedIndex: number;
  /** What Undo returns to. */
  previous: Drawing | null;
}

export const EMPTY_DRAWING: Drawing = { waypoints: [], selectedIndex: -1, previous: null };

/** Inserts `coordinate` after the selected waypoint, and selects it. */
export function addWaypoint(drawing: Drawing, coordinate: Coordinate): Drawing {
  const selectedIndex = drawing.selectedIndex + 1;
  const waypoints = [...drawing.waypoints];
  waypoints.splice(selectedIndex, 0, coordinate);
  return { waypoints, selectedIndex, previous: drawing };
}

/** The selection stays, so that the next tap still continues the line. */
export function moveWaypoint(
  drawing: Drawing,
  movedIndex: number,
  coordinate: Coordinate,
): Drawing {
  const waypoints = drawing.waypoints.map((waypoint, index) =>
    index === movedIndex ? coordinate : waypoint,
  );
  return { ...drawing, waypoints, previous: drawing };
}

export function removeSelectedWaypoint(drawing: Drawing): Drawing {
  const waypoints = drawing.waypoints.filter((_, index) => index !== drawing.selectedIndex);
  const selectedIndex = Math.min(Math.max(drawing.selectedIndex - 1, 0), waypoints.length - 1);
  return { waypoints, selectedIndex, previous: drawing };
}

/**
 * Returns the position of a waypoint that is added without a tap: halfway to the next point, or
 * `stepM` north of the line's free end.
 */
export function getNextPosition(
  { waypoints, selectedIndex }: Drawing,
  anchors: SectionAnchors,
  origin: Coordinate,
  stepM: number,
): Coordinate {
  const from = waypoints[selectedIndex] ?? anchors.start;
  const to = waypoints[selectedIndex + 1] ?? anchors.end;
  return from && to
    ? interpolateCoordinate(from, to, 0.5)
    : offsetCoordinate(from ?? origin, 0, stepM);
}
