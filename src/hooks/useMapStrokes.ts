import { useMemo } from 'react';
import { useTheme } from '@/context/ThemeContext';
import {
  listMapStrokes,
  type MapLineProps,
  type MapStroke,
} from '@/presentation/charts/mapStrokes';

/** Memoized, so that a moving marker does not redraw the lines. */
export function useMapStrokes({ lines, paceLines, removedLines }: MapLineProps): MapStroke[] {
  const { colors } = useTheme();
  return useMemo(
    () => listMapStrokes({ lines, paceLines, removedLines }, colors),
    [lines, paceLines, removedLines, colors],
  );
}
