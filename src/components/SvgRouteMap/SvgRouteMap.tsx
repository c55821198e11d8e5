import Scan from 'lucide-react-native/icons/scan';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import React, { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import IconButton from '@/components/common/IconButton';
import { SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useMapLines } from '@/hooks/useMapLines';
import type { RouteMapProps } from '@/types/routeMap';
import { listMapMarkers } from '@/utils/mapMarkers';
import { DEFAULT_MAP_PADDING, fitProjection } from '@/utils/mapProjection';
import MarkerLayer from './MarkerLayer';
import RouteLayer from './RouteLayer';
import ScaleBar from './ScaleBar';
import { applyCamera, useMapCamera } from './useMapCamera';

/** The route on a grid, for where the system map is unavailable or must not reveal the location. */
const SvgRouteMap: React.FC<RouteMapProps> = (mapProps) => {
  const { style, isInteractive, drawing, hasScaleBar, padding = DEFAULT_MAP_PADDING } = mapProps;
  const { colors } = useTheme();
  const [size, handleLayout] = useLayoutSize();
  const { camera, gesture, zoomCamera, resetCamera } = useMapCamera(mapProps);
  const { strokes, fittedLines } = useMapLines(mapProps);
  const projection = useMemo(
    () =>
      size && fittedLines.some((line) => line.length > 0)
        ? fitProjection(fittedLines, size, padding)
        : null,
    [fittedLines, size, padding],
  );
  const tap = Gesture.Tap()
    .withTestId('Route map')
    .enabled(drawing !== undefined)
    .runOnJS(true)
    .onEnd((point, isSuccess) => {
      if (isSuccess && projection)
        drawing?.onAdd(applyCamera(projection, camera).unprojectPoint(point));
    });

  const image = (
    <View
      accessible
      role="img"
      aria-label="Route map"
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      {size && projection && (
        <>
          <RouteLayer strokes={strokes} projection={projection} size={size} camera={camera} />
          <MarkerLayer
            markers={listMapMarkers(mapProps)}
            drawing={drawing}
            projection={applyCamera(projection, camera)}
          />
          {hasScaleBar && <ScaleBar metersPerPixel={projection.metersPerPixel / camera.scale} />}
        </>
      )}
    </View>
  );

  return (
    <View
      onLayout={handleLayout}
      style={[styles.map, { backgroundColor: colors.mapGround }, style]}
    >
      {isInteractive ? (
        <GestureDetector gesture={Gesture.Race(gesture, tap)}>{image}</GestureDetector>
      ) : (
        image
      )}
      {isInteractive && size && (
        <View style={styles.controls}>
          <IconButton
            icon={ZoomIn}
            label="Zoom in"
            variant="outlined"
            onPress={() => zoomCamera(2, { x: size.width / 2, y: size.height / 2 })}
          />
          {drawing ? (
            <IconButton
              icon={ZoomOut}
              label="Zoom out"
              variant="outlined"
              onPress={() => zoomCamera(1 / 2, { x: size.width / 2, y: size.height / 2 })}
            />
          ) : (
            <IconButton
              icon={Scan}
              label="Show whole route"
              variant="outlined"
              onPress={resetCamera}
            />
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  controls: {
    position: 'absolute',
    left: SPACE_SCALE.lg,
    bottom: SPACE_SCALE.lg,
    gap: SPACE_SCALE.sm,
  },
});

export default SvgRouteMap;
