import type { MapSize } from '@/types/routeMap';
import type { DisplayFormat } from '@/types/settings';
import { LONG_DISTANCE_UNITS, SHORT_DISTANCE_UNITS } from '@/workout/model/units';
import type { PlanePoint } from '@/utils/mapProjection';
import { getRoundStep } from '@/utils/math';
import { formatDecimal } from '@/utils/numberFormat';

const CELL_SIZE = 32;
const MIN_SCALE_BAR_WIDTH = 40;

/** Returns SVG path data for the lines of a grid that is shifted by `offset`. */
export function buildGridPath({ width, height }: MapSize, offset: PlanePoint): string {
  let path = '';
  for (let x = offset.x % CELL_SIZE; x < width; x += CELL_SIZE) path += `M${x} 0V${height}`;
  for (let y = offset.y % CELL_SIZE; y < height; y += CELL_SIZE) path += `M0 ${y}H${width}`;
  return path;
}

/** Returns a round distance in the athlete's units, and its width in pixels. */
export function getScaleBar(
  metersPerPixel: number,
  format: DisplayFormat,
): { label: string; width: number } {
  const minLengthM = metersPerPixel * MIN_SCALE_BAR_WIDTH;
  const longUnit = LONG_DISTANCE_UNITS[format.units];
  const unit = minLengthM > longUnit.factor / 2 ? longUnit : SHORT_DISTANCE_UNITS[format.units];
  const length = getRoundStep(Math.max(minLengthM / unit.factor, 1));
  return {
    label: `${formatDecimal(length, 0, format)} ${unit.label}`,
    width: (length * unit.factor) / metersPerPixel,
  };
}
