import type { Coordinate } from '@/types/coordinate';
import type { MapPadding, MapSize, RouteLines } from '@/types/routeMap';
import { METERS_PER_DEGREE, offsetCoordinate, RADIANS_PER_DEGREE, wrapLongitude } from './geo';

/** Keeps a route that barely moves from being magnified without limit. */
const MIN_SPAN_M = 50;

export const DEFAULT_MAP_PADDING: MapPadding = { top: 20, right: 20, bottom: 20, left: 20 };

export interface PlanePoint {
  x: number;
  y: number;
}

export interface MapProjection {
  projectPoint: (coordinate: Coordinate) => PlanePoint;
  unprojectPoint: (point: PlanePoint) => Coordinate;
  metersPerPixel: number;
}

/** Returns an equirectangular projection to meters east (`x`) and south (`y`) of `origin`. */
export function createPlaneProjector(origin: Coordinate): (coordinate: Coordinate) => PlanePoint {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return ({ lat, lon }) => ({
    x: wrapLongitude(lon - origin.lon) * metersPerLonDegree,
    y: (origin.lat - lat) * METERS_PER_DEGREE,
  });
}

/** Returns the center and size of the bounding box of `points`. */
export function getPlaneBounds(points: readonly PlanePoint[]): PlanePoint & MapSize {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    minX = Math.min(minX, x);
    maxX = Math.max(maxX, x);
    minY = Math.min(minY, y);
    maxY = Math.max(maxY, y);
  }
  return {
    x: (minX + maxX) / 2,
    y: (minY + maxY) / 2,
    width: Math.max(maxX - minX, MIN_SPAN_M),
    height: Math.max(maxY - minY, MIN_SPAN_M),
  };
}

/** Returns the projection that centers `lines` in `size`. `lines` must hold at least one point. */
export function fitProjection(
  lines: RouteLines,
  size: MapSize,
  padding: MapPadding,
): MapProjection {
  const coordinates = lines.flat();
  const projectToPlane = createPlaneProjector(coordinates[0]);
  const bounds = getPlaneBounds(coordinates.map(projectToPlane));
  const innerWidth = Math.max(size.width - padding.left - padding.right, 1);
  const innerHeight = Math.max(size.height - padding.top - padding.bottom, 1);
  const metersPerPixel = Math.max(bounds.width / innerWidth, bounds.height / innerHeight);
  const projectPoint = (coordinate: Coordinate): PlanePoint => {
    const { x, y } = projectToPlane(coordinate);
    return {
      x: padding.left + innerWidth / 2 + (x - bounds.x) / metersPerPixel,
      y: padding.top + innerHeight / 2 + (y - bounds.y) / metersPerPixel,
    };
  };
  const unprojectPoint = ({ x, y }: PlanePoint): Coordinate => {
    const origin = projectPoint(coordinates[0]);
    return offsetCoordinate(
      coordinates[0],
      (x - origin.x) * metersPerPixel,
      (origin.y - y) * metersPerPixel,
    );
  };
  return { projectPoint, unprojectPoint, metersPerPixel };
}

/** Returns SVG path data with one subpath per line. */
export function buildSvgPath(lines: RouteLines, { projectPoint }: MapProjection): string {
  const formatPoint = (coordinate: Coordinate): string => {
    const { x, y } = projectPoint(coordinate);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  };
  return lines
    .filter((line) => line.length > 0)
    .map((line) => `M${line.map(formatPoint).join('L')}`)
    .join('');
}
