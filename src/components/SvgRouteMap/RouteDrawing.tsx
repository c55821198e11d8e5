import React, { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import MapMarker, { MAP_MARKER_SIZE } from '@/components/MapMarker';
import { useMapStrokes } from '@/hooks/useMapStrokes';
import type { MapSize, RouteLines, RouteMapProps } from '@/types/routeMap';
import type { PositionedMarker } from '@/utils/mapMarkers';
import { DEFAULT_MAP_PADDING, fitProjection } from '@/utils/mapProjection';
import RouteLayer from './RouteLayer';
import ScaleBar from './ScaleBar';
import type { MapCamera } from './useMapCamera';

const NO_LINES: RouteLines = [];

interface RouteDrawingProps extends Pick<
  RouteMapProps,
  'lines' | 'paceLines' | 'removedLines' | 'padding' | 'hasScaleBar'
> {
  markers: readonly PositionedMarker[];
  size: MapSize;
  camera: MapCamera;
}

const RouteDrawing: React.FC<RouteDrawingProps> = ({
  lines,
  paceLines,
  removedLines = NO_LINES,
  padding = DEFAULT_MAP_PADDING,
  hasScaleBar,
  markers,
  size,
  camera,
}) => {
  const { scale } = camera;
  const strokes = useMapStrokes({ lines, paceLines, removedLines });
  const projection = useMemo(
    () => fitProjection([...lines, ...removedLines], size, padding),
    [lines, removedLines, size, padding],
  );

  return (
    <>
      <RouteLayer strokes={strokes} projection={projection} size={size} camera={camera} />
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
