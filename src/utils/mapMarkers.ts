import type { Coordinate } from '@/types/coordinate';
import type { RouteMapProps } from '@/types/routeMap';

export interface PositionedMarker {
  id: string;
  kind: 'start' | 'end' | 'highlight' | 'label';
  coordinate: Coordinate;
  label?: string;
}

/** Returns every marker of a route map, the topmost last. */
export function listMapMarkers({
  lines,
  markers = [],
  highlightedPoint,
  hasEndpoints = true,
}: RouteMapProps): PositionedMarker[] {
  const results = markers.map((marker): PositionedMarker => ({
    id: `label-${marker.label}`,
    kind: 'label',
    coordinate: marker,
    label: marker.label,
  }));
  const start = lines.at(0)?.at(0);
  const end = lines.at(-1)?.at(-1);
  if (hasEndpoints && end) results.push({ id: 'end', kind: 'end', coordinate: end });
  if (hasEndpoints && start) results.push({ id: 'start', kind: 'start', coordinate: start });
  if (highlightedPoint)
    results.push({ id: 'highlight', kind: 'highlight', coordinate: highlightedPoint });
  return results;
}
