import type { Region } from 'react-native-maps';
import type { MapPadding, MapSize, RouteLines } from '@/types/routeMap';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, wrapLongitude } from '@/utils/geo';
import { fitProjection } from '@/utils/mapProjection';
import { clampValue } from '@/utils/math';

/** Returns the region that a map of `size` shows when `lines` fill it up to `padding`. */
export function fitRegion(lines: RouteLines, size: MapSize, padding: MapPadding): Region | null {
  const anchor = lines.find((line) => line.length > 0)?.[0];
  if (!anchor) return null;
  const { projectPoint, metersPerPixel } = fitProjection(lines, size, padding);
  const { x, y } = projectPoint(anchor);
  const latPerPixel = metersPerPixel / METERS_PER_DEGREE;
  const lonPerPixel = latPerPixel / Math.cos(anchor.lat * RADIANS_PER_DEGREE);
  // MapKit raises an exception for a region outside these limits.
  return {
    latitude: clampValue(anchor.lat + (y - size.height / 2) * latPerPixel, -85, 85),
    longitude: wrapLongitude(anchor.lon - (x - size.width / 2) * lonPerPixel),
    latitudeDelta: Math.min(size.height * latPerPixel, 170),
    longitudeDelta: Math.min(size.width * lonPerPixel, 350),
  };
}
