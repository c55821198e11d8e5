import React, { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import MapMarker, { MAP_MARKER_SIZE } from '@/components/MapMarker';
import { useTheme } from '@/context/ThemeContext';
import type { MapSize, RouteLines, RouteMapProps } from '@/types/routeMap';
import { buildGridPath } from '@/utils/mapGrid';
import { listMapMarkers } from '@/utils/mapMarkers';
import { buildSvgPath, DEFAULT_MAP_PADDING, fitProjection } from '@/utils/mapProjection';
import ScaleBar from './ScaleBar';
import type { MapCamera } from './useMapCamera';

const NO_LINES: RouteLines = [];

interface RouteDrawingProps extends RouteMapProps {
  size: MapSize;
  camera: MapCamera;
}

const RouteDrawing: React.FC<RouteDrawingProps> = ({ size, camera, ...mapProps }) => {
  const { colors } = useTheme();
  const { lines, removedLines = NO_LINES, padding = DEFAULT_MAP_PADDING, hasScaleBar } = mapProps;
  const { scale } = camera;
  const markers = listMapMarkers(mapProps);

  const { projection, routePath, removedPath } = useMemo(() => {
    const fitted = fitProjection([...lines, ...removedLines], size, padding);
    return {
      projection: fitted,
      routePath: buildSvgPath(lines, fitted),
      removedPath: buildSvgPath(removedLines, fitted),
    };
  }, [lines, removedLines, size, padding]);

  return (
    <>
      <Svg width={size.width} height={size.height}>
        <Path d={buildGridPath(size, camera)} stroke={colors.mapGrid} />
        <G
          transform={`translate(${camera.x} ${camera.y}) scale(${scale})`}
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
      {markers.map(({ id, kind, coordinate, label }) => {
        const { x, y } = projection.projectPoint(coordinate);
        const position = { left: x * scale + camera.x, top: y * scale + camera.y };
        return (
          <View key={id} style={[styles.marker, position]}>
            <MapMarker kind={kind} label={label} />
          </View>
        );
      })}
      {hasScaleBar && <ScaleBar metersPerPixel={projection.metersPerPixel / scale} />}
    </>
  );
};

const styles = StyleSheet.create({
  marker: { position: 'absolute', margin: -MAP_MARKER_SIZE / 2, pointerEvents: 'none' },
});

export default RouteDrawing;
