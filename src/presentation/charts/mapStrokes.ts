import type { ThemeColors } from '@/constants/theme';
import type { Coordinate } from '@/types/coordinate';
import type { RouteMapProps } from '@/types/routeMap';
import { getPaceColor } from './paceScale';

const ROUTE_WIDTH = 4;

/** One line of one color. Widths and dashes are in points. */
export interface MapStroke {
  coordinates: readonly Coordinate[];
  color: string;
  width: number;
  /** The lengths of a dash and of a gap. Absent for a solid line. */
  dashPattern?: number[];
}

export type MapLineProps = Pick<RouteMapProps, 'lines' | 'paceLines' | 'removedLines'>;

/** Returns every line that a route map draws, the topmost last. */
export function listMapStrokes(
  { lines, paceLines = [], removedLines = [] }: MapLineProps,
  colors: ThemeColors,
): MapStroke[] {
  const strokes: MapStroke[] = [
    ...removedLines.map((coordinates) => ({
      coordinates,
      color: colors.secondary,
      width: 2.5,
      dashPattern: [1, 6],
    })),
    ...(paceLines.length > 0 ? [] : lines).map((coordinates) => ({
      coordinates,
      color: colors.distance,
      width: ROUTE_WIDTH,
    })),
    ...paceLines.map(({ coordinates, fraction }) => ({
      coordinates,
      color: getPaceColor(fraction, colors),
      width: ROUTE_WIDTH,
    })),
  ];
  return strokes.filter(({ coordinates }) => coordinates.length > 1);
}
