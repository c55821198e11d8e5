import type { ThemeColors } from '@/constants/theme';
import type { Coordinate } from '@/types/coordinate';
import type { RouteLines, RouteMapProps } from '@/types/routeMap';
import { getPaceColor } from './paceScale';

const ROUTE_WIDTH = 4;
const REMOVED_WIDTH = 2.5;
const DOTTED_PATTERN = [1, 6];
const DASHED_PATTERN = [5, 8];

/** One line of one color. Widths and dashes are in points. */
export interface MapStroke {
  coordinates: readonly Coordinate[];
  color: string;
  width: number;
  /** The lengths of a dash and of a gap. Absent for a solid line. */
  dashPattern?: number[];
}

export type MapLineProps = Pick<
  RouteMapProps,
  'lines' | 'paceLines' | 'removedLines' | 'redrawnLines' | 'addedLines'
>;

/** Returns every line that a route map draws, the topmost last. */
export function listMapStrokes(
  { lines, paceLines = [], removedLines = [], redrawnLines = [], addedLines = [] }: MapLineProps,
  colors: ThemeColors,
): MapStroke[] {
  const styleLines = (
    styled: RouteLines,
    color: string,
    dashPattern?: number[],
    width = ROUTE_WIDTH,
  ): MapStroke[] => styled.map((coordinates) => ({ coordinates, color, width, dashPattern }));
  const strokes = [
    ...styleLines(removedLines, colors.secondary, DOTTED_PATTERN, REMOVED_WIDTH),
    ...styleLines(paceLines.length > 0 ? [] : lines, colors.distance),
    ...paceLines.flatMap(({ coordinates, fraction }) =>
      styleLines([coordinates], getPaceColor(fraction, colors)),
    ),
    ...styleLines(redrawnLines, colors.routeEdit),
    ...styleLines(addedLines, colors.routeEdit, DASHED_PATTERN),
  ];
  return strokes.filter(({ coordinates }) => coordinates.length > 1);
}
