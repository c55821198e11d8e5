import React, { useMemo } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '@/context/ThemeContext';
import type { MapSize, RouteLines } from '@/types/routeMap';
import { buildGridPath } from '@/presentation/charts/mapGrid';
import { buildSvgPath, type MapProjection } from '@/utils/mapProjection';
import type { MapCamera } from './useMapCamera';

interface RouteLayerProps {
  lines: RouteLines;
  removedLines: RouteLines;
  projection: MapProjection;
  size: MapSize;
  camera: MapCamera;
}

/** The grid and the lines. It is memoized, so that a moving marker does not redraw them. */
const RouteLayer: React.FC<RouteLayerProps> = ({
  lines,
  removedLines,
  projection,
  size,
  camera,
}) => {
  const { colors } = useTheme();
  const { x, y, scale } = camera;
  const routePath = useMemo(() => buildSvgPath(lines, projection), [lines, projection]);
  const removedPath = useMemo(
    () => buildSvgPath(removedLines, projection),
    [removedLines, projection],
  );

  return (
    <Svg width={size.width} height={size.height}>
      <Path d={buildGridPath(size, camera)} stroke={colors.mapGrid} />
      <G
        transform={`translate(${x} ${y}) scale(${scale})`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d={removedPath}
          stroke={colors.secondary}
          strokeWidth={2.5 / scale}
          strokeDasharray={[1 / scale, 6 / scale]}
        />
        <Path d={routePath} stroke={colors.surface} strokeWidth={8 / scale} />
        <Path d={routePath} stroke={colors.distance} strokeWidth={4 / scale} />
      </G>
    </Svg>
  );
};

export default React.memo(RouteLayer);
