import React, { useMemo } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '@/context/ThemeContext';
import { buildGridPath } from '@/presentation/charts/mapGrid';
import type { MapStroke } from '@/presentation/charts/mapStrokes';
import type { MapSize } from '@/types/routeMap';
import { buildSvgPath, type MapProjection } from '@/utils/mapProjection';
import type { MapCamera } from './useMapCamera';

const OUTLINE_WIDTH = 8;

interface RouteLayerProps {
  strokes: readonly MapStroke[];
  projection: MapProjection;
  size: MapSize;
  camera: MapCamera;
}

/** The grid and the lines. It is memoized, so that a moving marker does not redraw them. */
const RouteLayer: React.FC<RouteLayerProps> = ({ strokes, projection, size, camera }) => {
  const { colors } = useTheme();
  const { x, y, scale } = camera;
  const paths = useMemo(
    () => strokes.map(({ coordinates }) => buildSvgPath([coordinates], projection)),
    [strokes, projection],
  );
  const outlinePath = paths.filter((_, index) => !strokes[index].dashPattern).join('');

  return (
    <Svg width={size.width} height={size.height}>
      <Path d={buildGridPath(size, camera)} stroke={colors.mapGrid} />
      <G
        transform={`translate(${x} ${y}) scale(${scale})`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={outlinePath} stroke={colors.surface} strokeWidth={OUTLINE_WIDTH / scale} />
        {strokes.map(({ color, width, dashPattern }, index) => (
          <Path
            key={index}
            d={paths[index]}
            stroke={color}
            strokeWidth={width / scale}
            strokeDasharray={dashPattern?.map((length) => length / scale)}
          />
        ))}
      </G>
    </Svg>
  );
};

export default React.memo(RouteLayer);
