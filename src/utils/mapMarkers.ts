import type { Coordinate } from '@/types/coordinate';
import type { RouteMapProps } from '@/types/routeMap';

export interface PositionedMarker {
  id: string;
  kind: 'start' | 'end' | 'highlight' | 'label' | 'anchor' | 'waypoint' | 'selectedWaypoint';
  coordinate: Coordinate;
  label?: string;
}

/** Returns the markers of a route map that cannot be dragged, the topmost last. */
export function listMapMarkers({
  lines,
  markers = [],
  anchors = [],
  highlightedPoint,
  hasEndpoints = true,
  endpoints: { start, end } = { start: lines.at(0)?.at(0), end: lines.at(-1)?.at(-1) },
}: RouteMapProps): PositionedMarker[] {
  const results = markers.map((marker): PositionedMarker => ({
    id: `label-${marker.label}`,
    kind: 'label',
    coordinate: marker,
    label: marker.label,
  }));
  anchors.forEach((coordinate, index) =>
    results.push({ id: `anchor-${index}`, kind: 'anchor', coordinate }),
  );
  if (hasEndpoints && end) results.push({ id: 'end', kind: 'end', coordinate: end });
  if (hasEndpoints && start) results.push({ id: 'start', kind: 'start', coordinate: start });
  if (highlightedPoint)
    results.push({ id: 'highlight', kind: 'highlight', coordinate: highlightedPoint });
  return results;
}
