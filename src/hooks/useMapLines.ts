import { useMemo } from 'react';
import { useTheme } from '@/context/ThemeContext';
import { listMapStrokes, type MapStroke } from '@/presentation/charts/mapStrokes';
import type { RouteLines, RouteMapProps } from '@/types/routeMap';

interface MapLines {
  strokes: MapStroke[];
  fittedLines: RouteLines;
}

/** What a route map draws and fits. Both are memoized, so a moving marker redraws no line. */
export function useMapLines(mapProps: RouteMapProps): MapLines {
  const { lines, paceLines, removedLines, redrawnLines, addedLines, fittedLines } = mapProps;
  const { colors } = useTheme();
  return useMemo(
    () => ({
      strokes: listMapStrokes({ lines, paceLines, removedLines, redrawnLines, addedLines }, colors),
      fittedLines:
        fittedLines ??
        [lines, removedLines, redrawnLines, addedLines].flatMap((group) => group ?? []),
    }),
    [lines, paceLines, removedLines, redrawnLines, addedLines, fittedLines, colors],
  );
}
