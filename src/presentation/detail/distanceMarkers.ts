import type { Coordinate } from '@/types/coordinate';
import type { LabelledMarker } from '@/types/routeMap';
import type { UnitSystem } from '@/types/settings';
import { getDistanceM } from '@/utils/geo';
import { createPlaneProjector, getPlaneBounds } from '@/utils/mapProjection';
import { getRoundStep } from '@/utils/math';
import type { RoutePoint } from '@/workout/model/route';
import { LONG_DISTANCE_UNITS } from '@/workout/model/units';
import { getCoordinateAtTime } from '@/workout/route/routePosition';
import { getTimeAtAmount } from '@/workout/series/curve';
import type { TotalCurve } from '@/workout/series/totalCurve';

/** About the width of a marker, as a fraction of the extent of a route that fills a phone's map. */
const MIN_SPACING_RATIO = 0.08;

/** Keeps the earliest of the markers that would cover each other, as on laps of a track. */
function removeOverlaps(markers: LabelledMarker[], endpoints: Coordinate[]): LabelledMarker[] {
  const bounds = getPlaneBounds([...endpoints, ...markers].map(createPlaneProjector(endpoints[0])));
  const minSpacingM = Math.max(bounds.width, bounds.height) * MIN_SPACING_RATIO;
  const keptMarkers: LabelledMarker[] = [];
  for (const marker of markers) {
    const isApart = (other: Coordinate): boolean => getDistanceM(marker, other) >= minSpacingM;
    if (endpoints.every(isApart) && keptMarkers.every(isApart)) keptMarkers.push(marker);
  }
  return keptMarkers;
}

/** Returns at most `maxCount` markers, at round numbers of kilometers or miles. */
export function listDistanceMarkers(
  route: readonly RoutePoint[],
  distanceCurve: TotalCurve,
  units: UnitSystem,
  maxCount: number,
): LabelledMarker[] {
  if (route.length === 0) return [];
  const { factor } = LONG_DISTANCE_UNITS[units];
  const total = distanceCurve.total / factor;
  const step = getRoundStep(Math.max(total / (maxCount + 1), 1));
  const markers: LabelledMarker[] = [];
  for (let distance = step; distance < total; distance += step) {
    const coordinate = getCoordinateAtTime(
      route,
      getTimeAtAmount(distanceCurve, distance * factor),
    );
    if (coordinate) markers.push({ ...coordinate, label: String(distance) });
  }
  return removeOverlaps(markers, [route[0], route[route.length - 1]]);
}
